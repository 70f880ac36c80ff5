package planning_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func TestStopIsPendingTenMinutesAfterDueTime(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")

	f.runJobsAt("10:10")

	assert.Equal(t, api.StopStatePending, f.listStops()[0].State)
}

func TestStopIsLateElevenMinutesAfterDueTime(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")

	f.runJobsAt("10:11")

	assert.Equal(t, api.StopStateLate, f.listStops()[0].State)
}

func TestLateAlertIsCreatedOnceWithEventTime(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")

	f.runJobsAt("10:14")
	f.runJobsAt("10:15")

	alerts := f.admin.ListAlerts(api.AlertTypeLate)
	require.Len(t, alerts, 1)
	assert.Equal(t, api.Alert{
		ID: alerts[0].ID, CompanyID: f.admin.CompanyID, MembershipID: f.worker.MembershipID, DisplayName: "Ana",
		Type: api.AlertTypeLate, CreatedAt: servertest.GetLocalTime("10:10"),
		PlaceID: &f.place.ID, PlaceName: new("Bakery"), StopID: &stop.ID, DueAt: &stop.DueAt,
	}, alerts[0])
}

func TestLateNotificationSaysSinceWhenWorkerIsStale(t *testing.T) {
	for lastPointTime, expected := range map[string]string{
		"10:00": "Bakery · due 10:00 · no position since 10:00",
		"10:08": "Bakery · due 10:00",
	} {
		t.Run(lastPointTime, func(t *testing.T) {
			f := newFixture(t)
			f.planStop("10:00")
			f.startShift()
			f.setLocalTime(lastPointTime)
			f.recordTrack(5000)

			f.runJobsAt("10:11")

			assert.Equal(t, expected, f.admin.ListNotifications()[0].Body)
		})
	}
}

func TestTwoReplicasAlertAndPushEachLateStopOnce(t *testing.T) {
	f := newFixture(t)
	stops := slices.Repeat([]api.StopInput{servertest.NewStopInput(f.place, "10:00")}, 50)
	for index := range 12 {
		f.admin.SaveItinerary(f.admin.AddWorker(fmt.Sprint("Worker ", index)), today, stops...)
	}
	f.setLocalTime("10:11")

	f.runJobsOnTwoReplicas()

	assert.Equal(t, 600, f.CountRows("alerts WHERE type = 'late'"))
	assert.Equal(t, 600, f.countPushes(api.NotificationTypeLate))
}

func TestPostponedStopCanBeLateAgain(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.runJobsAt("10:11")
	f.saveStops(editStop(stop, "11:00"))

	f.runJobsAt("11:11")

	assert.Len(t, f.admin.ListAlerts(api.AlertTypeLate), 2)
}

func TestLateAlertKeepsItsDueTimeAfterStopIsPostponed(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.runJobsAt("10:11")
	expected := f.admin.ListAlerts(api.AlertTypeLate)

	f.saveStops(editStop(stop, "11:00"))
	f.worker.CompleteStop(stop.ID)

	assert.Equal(t, expected, f.admin.ListAlerts(api.AlertTypeLate))
}

func TestRemovedStopMakesNoLateAlert(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.saveStops()

	f.runJobsAt("10:11")

	assert.Empty(t, f.admin.ListAlerts(api.AlertTypeLate))
}

func TestRemovedWorkerMakesNoLateAlert(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.removeWorker(f.worker)

	f.runJobsAt("10:11")

	assert.Empty(t, f.admin.ListAlerts(api.AlertTypeLate))
}

func TestExpiredPlanMakesNoLateAlert(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.admin.ExpirePlan()

	f.runJobsAt("10:11")

	assert.Empty(t, f.admin.ListAlerts(api.AlertTypeLate))
}

func TestStopIsNotMissedBeforeLocalMidnight(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")

	f.runJobsAt("23:59")

	assert.Equal(t, api.StopStateLate, f.listStops()[0].State)
}

func TestPendingAndLateStopsAreMissedAtLocalMidnight(t *testing.T) {
	f := newFixture(t)
	stops := f.planStops("09:30", "10:00", "23:55")
	f.worker.CompleteStop(stops[0].ID)

	f.runJobsOn(tomorrow, "00:00")

	assert.Equal(t, []api.StopState{api.StopStateDone, api.StopStateMissed, api.StopStateMissed}, listStates(f.listStops()))
}
