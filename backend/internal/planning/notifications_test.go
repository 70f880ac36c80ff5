package planning_test

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/push"
	"jornada/internal/server"
	"jornada/internal/server/servertest"
)

// interceptingSender calls intercept before each send and fails with its error.
type interceptingSender struct {
	intercept func(ctx context.Context) error
	next      push.Sender
}

func (s interceptingSender) SendMessage(ctx context.Context, message push.Message) error {
	if err := s.intercept(ctx); err != nil {
		return err
	}
	return s.next.SendMessage(ctx, message)
}

func interceptSends(intercept func(ctx context.Context) error) servertest.Option {
	return func(dependencies *server.Dependencies) {
		wrap := dependencies.WrapPushSender
		dependencies.WrapPushSender = func(next push.Sender) push.Sender {
			return interceptingSender{intercept: intercept, next: wrap(next)}
		}
	}
}

func (f *fixture) countPushes(notificationType api.NotificationType) int {
	count := 0
	for _, message := range f.PushLog.ListNotifications() {
		if message.Type == notificationType {
			count++
		}
	}
	return count
}

func acknowledgeNotification(client *servertest.Client, notification api.Notification) {
	client.Server.T.Helper()
	selection := api.NotificationSelection{NotificationIds: []api.ID{notification.ID}}
	client.Post("/notifications/delivered", selection).RequireStatus(http.StatusNoContent)
}

func listTitles(notifications []api.Notification) []string {
	return mapSlice(notifications, func(notification api.Notification) string { return notification.Title })
}

func TestSaveItineraryNotifiesWorker(t *testing.T) {
	f := newFixture(t)

	saved := f.admin.SaveItinerary(f.worker, today, f.newStopAt(0, "10:00"), f.newStopAt(900, "11:00"))

	notifications := f.worker.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, api.Notification{
		ID: notifications[0].ID, Type: api.NotificationTypeRoute, MembershipID: f.worker.MembershipID, Date: &saved.Date,
		Title: "New route", Body: "You have 2 stops on Tuesday, March 10.", CreatedAt: f.Now(),
	}, notifications[0])
}

func TestSaveItineraryWithoutChangeNotifiesNobody(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")

	f.saveStops(editStop(stop, "10:00"))

	assert.Len(t, f.worker.ListNotifications(), 1)
}

func TestEachAdminIsNotifiedInOwnLanguage(t *testing.T) {
	f := newFixture(t)
	spanishAdmin := f.admin.AddAdmin("Sofía")
	spanishAdmin.Patch("/me", api.AccountUpdate{Language: new(api.LanguageEs)}).RequireStatus(http.StatusOK)
	f.planStop("10:00")

	f.runJobsAt("10:11")

	assert.Equal(t, []string{"Ana is late"}, listTitles(f.admin.ListNotifications()))
	assert.Equal(t, []string{"Ana va con retraso"}, listTitles(spanishAdmin.ListNotifications()))
}

func TestAdminOfAnotherCompanyIsNotNotified(t *testing.T) {
	f := newFixture(t)
	otherAdmin := f.CreateCompany(api.PlanPro)
	otherStop := servertest.NewStopInput(otherAdmin.CreatePlace("Depot", 0), "10:00")
	otherAdmin.SaveItinerary(otherAdmin.AddWorker("Bruno"), today, otherStop)
	f.planStop("10:00")

	f.runJobsAt("10:11")

	assert.Equal(t, []string{"Bruno is late"}, listTitles(otherAdmin.ListNotifications()))
}

func TestMutedTypeMakesAlertWithoutNotification(t *testing.T) {
	f := newFixture(t)
	mutedTypes := []api.NotificationType{api.NotificationTypeStopFailed}
	f.admin.Patch("/me", api.AccountUpdate{MutedNotificationTypes: &mutedTypes}).RequireStatus(http.StatusOK)

	f.failStop(f.planStop("10:00"))

	assert.Len(t, f.admin.ListAlerts(api.AlertTypeStopFailed), 1)
	assert.Empty(t, f.admin.ListNotifications())
}

func TestShiftThatOutlastsPlanMakesLateAlertWithoutNotification(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.startShift()
	f.setLocalTime("09:30")
	f.admin.ExpirePlan()

	f.runJobsAt("10:11")

	assert.Len(t, f.admin.ListAlerts(api.AlertTypeLate), 1)
	assert.Empty(t, f.admin.ListNotifications())
}

func TestOnlyEventsUpTo15MinutesOldMakeNotification(t *testing.T) {
	f := newFixture(t)
	f.planStops("09:59", "10:00")

	f.runJobsAt("10:25")

	notifications := f.admin.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, "Bakery · due 10:00", notifications[0].Body)
}

func TestShiftStartMakesNoNotification(t *testing.T) {
	f := newFixture(t)

	f.startShift()

	assert.Empty(t, f.admin.ListNotifications())
}

func TestAcknowledgedNotificationIsNotListedAgain(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")

	acknowledgeNotification(f.worker, f.worker.ListNotifications()[0])

	assert.Empty(t, f.worker.ListNotifications())
}

func TestAcknowledgementByAnotherMemberIsIgnored(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")

	acknowledgeNotification(f.admin, f.worker.ListNotifications()[0])

	assert.Len(t, f.worker.ListNotifications(), 1)
}

func TestArrivalNotificationIsListedFor15Minutes(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(api.AlertTypeArrival, 1)
	f.setLocalTime("09:15")
	require.Len(t, f.admin.ListNotifications(), 1)

	f.setLocalTime("09:16")

	assert.Empty(t, f.admin.ListNotifications())
}

func TestNotificationExpiresAfterFourDays(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")

	f.runJobsOn("2026-03-14", "09:01")

	assert.Empty(t, f.worker.ListNotifications())
}

func TestSenderReceivesPushTokenOfRecipient(t *testing.T) {
	f := newFixture(t)
	f.worker.Put("/me/push-token", api.PushTokenUpdate{PushToken: "device-1"}).RequireStatus(http.StatusNoContent)

	f.planStop("10:00")
	f.RunJobs()

	assert.Equal(t, "device-1", f.PushLog.ListNotifications()[0].PushToken)
}

func TestFailedSendIsRetriedUntilFirstSuccess(t *testing.T) {
	var attemptCount atomic.Int32
	f := newFixture(t, interceptSends(func(context.Context) error {
		if attemptCount.Add(1) <= 2 {
			return errors.New("sender is unavailable")
		}
		return nil
	}))
	f.planStop("18:00")

	for _, timeOfDay := range []string{"09:00", "09:01", "09:02", "09:10", "09:30"} {
		f.runJobsAt(timeOfDay)
	}

	assert.EqualValues(t, 3, attemptCount.Load())
	assert.Equal(t, 1, f.countPushes(api.NotificationTypeRoute))
}

func TestNotificationStaysListedAfterSixFailedSends(t *testing.T) {
	var attemptCount atomic.Int32
	f := newFixture(t, interceptSends(func(context.Context) error {
		attemptCount.Add(1)
		return errors.New("sender is unavailable")
	}))
	f.planStop("18:00")

	for range 8 {
		f.RunJobs()
		f.AdvanceTime(10 * time.Minute)
	}

	assert.EqualValues(t, 6, attemptCount.Load())
	assert.Len(t, f.worker.ListNotifications(), 1)
}

func TestSenderReceivesContextWithDeadline(t *testing.T) {
	var hasDeadline atomic.Bool
	f := newFixture(t, interceptSends(func(ctx context.Context) error {
		_, isSet := ctx.Deadline()
		hasDeadline.Store(isSet)
		return nil
	}))

	f.planStop("10:00")
	f.RunJobs()

	assert.True(t, hasDeadline.Load())
}

func TestAlertIsListedWhileSenderHangs(t *testing.T) {
	f := newFixture(t, interceptSends(func(context.Context) error {
		<-t.Context().Done()
		return nil
	}))

	f.failStop(f.planStop("10:00"))

	assert.Len(t, f.admin.ListAlerts(api.AlertTypeStopFailed), 1)
}
