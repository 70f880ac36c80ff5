package planning_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

// visitAndDeparture enters Bakery with its first point and stays outside for over 2 minutes.
var visitAndDeparture = []float64{20, 400, 500, 600, 700, 800, 900}

func (f *fixture) listHistoryStops() []api.Stop {
	f.T.Helper()
	path := fmt.Sprintf("/history?membershipId=%s&date=%s", f.worker.MembershipID, today)
	return servertest.Decode[api.History](f.admin.Get(path)).Stops
}

func TestFirstPointInsidePlaceArrivesAtPendingStop(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.startShift()

	f.recordTrack(20)

	assert.Equal(t, api.StopStateArrived, f.listStops()[0].State)
}

func TestArrivalMatchesLateStop(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.runJobsAt("10:11")
	f.startShift()

	f.recordTrack(400, 20)

	stop := f.listStops()[0]
	assert.Equal(t, api.StopStateArrived, stop.State)
	assert.Equal(t, new(false), stop.IsOnTime)
}

func TestArrivalMatchesOnlyEarlierOfTwoStopsAtPlace(t *testing.T) {
	f := newFixture(t)
	f.planStops("15:00", "10:00")
	f.startShift()

	f.recordTrack(400, 20, 10, 0)

	assert.Equal(t, []api.StopState{api.StopStatePending, api.StopStateArrived}, listStates(f.listStops()))
}

func TestVisitToPlaceWithAlertAndStopMakesOneAlertAndOnePush(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.startShift()

	f.recordTrack(400, 20, 10)
	f.recordTrack(10, 0, 30)
	f.RunJobs()

	alerts := f.admin.ListAlerts(api.AlertTypeArrival)
	require.Len(t, alerts, 1)
	assert.Equal(t, &stop.ID, alerts[0].StopID)
	assert.Equal(t, 1, f.countPushes(api.NotificationTypeArrival))
}

func TestStopLeftWithoutFinishingStaysArrivedForBothRoles(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.startShift()

	f.recordTrack(visitAndDeparture...)

	for _, client := range []*servertest.Client{f.admin, f.worker} {
		stop := client.GetItinerary(f.worker, today).Stops[0]
		assert.Equal(t, api.StopStateArrived, stop.State)
		assert.Equal(t, new(servertest.StartTime.Add(30*time.Second)), stop.LeftAt)
	}
}

func TestStopLeftWithoutFinishingIsNeitherLateNorMissed(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.startShift()
	f.recordTrack(visitAndDeparture...)

	f.runJobsOn(tomorrow, "00:00")

	assert.Equal(t, api.StopStateArrived, f.listStops()[0].State)
}

func TestLaterVisitReplacesArrivalTimeOfUnfinishedStop(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.startShift()
	f.recordTrack(visitAndDeparture...)
	f.setLocalTime("09:50")

	f.recordTrack(20)

	stop := f.listStops()[0]
	assert.Equal(t, new(servertest.GetLocalTime("09:50")), stop.ArrivedAt)
	assert.Nil(t, stop.LeftAt)
}

func TestLaterVisitKeepsArrivalTimeOfDoneStop(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.startShift()
	f.recordTrack(visitAndDeparture...)
	f.worker.CompleteStop(stop.ID)
	f.setLocalTime("09:50")

	f.recordTrack(20)

	assert.Equal(t, &servertest.StartTime, f.listStops()[0].ArrivedAt)
}

func TestBacklogStoresEventTimesOfLateStop(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.startShift()
	f.runJobsAt("10:20")
	arrivedAt, doneAt := servertest.GetLocalTime("09:55"), servertest.GetLocalTime("09:58")

	f.uploadTrack(arrivedAt, 20)
	f.worker.Post(getStopPath(stop, "complete"), api.StopCompletion{DoneAt: &doneAt}).RequireStatus(http.StatusOK)

	actual := f.listHistoryStops()[0]
	assert.Equal(t, &arrivedAt, actual.ArrivedAt)
	assert.Equal(t, &doneAt, actual.DoneAt)
	assert.Equal(t, new(true), actual.IsOnTime)
}

func TestBacklogMarksLateAlertAsOnTime(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.startShift()
	f.runJobsAt("10:20")

	f.uploadTrack(servertest.GetLocalTime("09:55"), 20)

	lateAlert := f.admin.ListAlerts(api.AlertTypeLate)[0]
	assert.Equal(t, new(true), lateAlert.IsOnTime)
	assert.Equal(t, new(servertest.GetLocalTime("09:55")), lateAlert.ReachedAt)
}

func TestBacklogMarksMissedStopAsOnTime(t *testing.T) {
	f := newFixture(t)
	f.planStop("23:00")
	f.setLocalTime("22:30")
	f.startShift()
	f.runJobsOn(tomorrow, "00:30")
	require.Equal(t, api.StopStateMissed, f.listStops()[0].State)

	f.uploadTrack(servertest.GetLocalTime("22:55"), 20)

	assert.Equal(t, new(true), f.listHistoryStops()[0].IsOnTime)
}

func TestArrivalOver15MinutesOldMakesAlertWithoutPush(t *testing.T) {
	f := newFixture(t)
	f.startShift()
	f.setLocalTime("09:21")

	f.uploadTrack(servertest.GetLocalTime("09:05"), 20)
	f.RunJobs()

	assert.Equal(t, servertest.GetLocalTime("09:05"), f.admin.ListAlerts(api.AlertTypeArrival)[0].CreatedAt)
	assert.Zero(t, f.countPushes(api.NotificationTypeArrival))
}
