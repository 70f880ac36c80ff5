package planning_test

import (
	"errors"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/internal/mail"
	"jornada/internal/push"
	"jornada/internal/server/servertest"
)

// listLateEmails omits the admin's sign-in email. The newest message is first.
func (f *fixture) listLateEmails(admin *servertest.Client) []mail.Message {
	return slices.DeleteFunc(f.Mailbox.ListMessages(admin.Email), func(message mail.Message) bool {
		return !strings.HasPrefix(message.Subject, "Jornada: ")
	})
}

func TestLateAlertIsNotEmailedWithinTwoMinutes(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")

	f.runJobsAt("10:11")
	f.runJobsAt("10:12")

	assert.Empty(t, f.listLateEmails(f.admin))
}

func TestUnfetchedLateAlertIsEmailedOnce(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")

	for _, timeOfDay := range []string{"10:11", "10:13", "10:30"} {
		f.runJobsAt(timeOfDay)
	}

	emails := f.listLateEmails(f.admin)
	require.Len(t, emails, 1)
	assert.Equal(t, "Jornada: Ana is late", emails[0].Subject)
	assert.Contains(t, emails[0].Body, "Bakery · due 10:00")
}

func TestLateAlertFetchedByOneAdminIsEmailedToNone(t *testing.T) {
	f := newFixture(t)
	otherAdmin := f.admin.AddAdmin("Sofía")
	f.planStop("10:00")
	f.runJobsAt("10:11")

	otherAdmin.ListNotifications()
	f.runJobsAt("10:13")

	assert.Empty(t, f.listLateEmails(f.admin))
	assert.Empty(t, f.listLateEmails(otherAdmin))
}

func TestLateAlertsWithinTenMinutesOfAnEmailShareTheNextOne(t *testing.T) {
	f := newFixture(t)
	f.planStops("10:00", "10:02", "10:05")

	for _, timeOfDay := range []string{"10:11", "10:13", "10:16", "10:22"} {
		f.runJobsAt(timeOfDay)
	}
	require.Len(t, f.listLateEmails(f.admin), 1)
	f.runJobsAt("10:23")

	assert.Equal(t, "Jornada: 2 stops are late", f.listLateEmails(f.admin)[0].Subject)
}

func TestTwoReplicasSendOneLateEmail(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.runJobsAt("10:11")
	f.setLocalTime("10:13")

	f.runJobsOnTwoReplicas()

	assert.Len(t, f.listLateEmails(f.admin), 1)
}

func TestLateEmailIsRetriedAfterMailFailure(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.runJobsAt("10:11")
	f.Mailbox.SetSendError(errors.New("connection refused"))
	require.Error(t, push.SendLateEmails(t.Context(), f.Pool, f.Mailbox, servertest.GetLocalTime("10:13")))

	f.Mailbox.SetSendError(nil)
	f.runJobsAt("10:23")

	assert.Len(t, f.listLateEmails(f.admin), 1)
}

func TestLateAlertIsNeitherEmailedNorListedOnceBacklogShowsArrivalInTime(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.setLocalTime("10:00")
	f.startShift()
	f.runJobsAt("10:11")

	f.uploadTrack(servertest.GetLocalTime("10:05"), 20)
	f.runJobsAt("10:13")

	assert.Empty(t, f.listLateEmails(f.admin))
	assert.Equal(t, []string{"Ana arrived"}, listTitles(f.admin.ListNotifications()))
}
