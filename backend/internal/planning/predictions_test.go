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

// The default pace covers 16 km in 28 minutes.
const distantPositionM = -16_000

// newDelayFixture puts Ana at 09:00 on course to reach two stops over 10 minutes late, the first by 13 minutes.
func newDelayFixture(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t)
	f.saveStops(servertest.NewStopInput(f.place, "09:15"), f.newStopAt(1000, "09:20"), f.newStopAt(2000, "12:00"))
	f.startShift()
	f.recordTrack(distantPositionM)
	return f
}

func listRiskFlags(stops []api.Stop) []bool {
	return mapSlice(stops, func(stop api.Stop) bool { return stop.IsAtRisk })
}

func TestBothRolesSeeEstimateFromWorkerPosition(t *testing.T) {
	f := newDelayFixture(t)

	for _, client := range []*servertest.Client{f.admin, f.worker} {
		assert.Equal(t, new(servertest.GetLocalTime("09:28")), client.GetItinerary(f.worker, today).Stops[0].EstimatedArrivalAt)
	}
}

func TestStopsAreAtRiskBeforeTheirDueTime(t *testing.T) {
	f := newDelayFixture(t)

	assert.Equal(t, []bool{true, true, false}, listRiskFlags(f.listStops()))
}

func TestStopOfAnotherDateHasNoEstimate(t *testing.T) {
	f := newDelayFixture(t)

	f.planStopOn(tomorrow, "09:00")

	assert.Nil(t, f.listStopsOn(tomorrow)[0].EstimatedArrivalAt)
}

func TestDelayMakesOneAlertForAllStopsAtRisk(t *testing.T) {
	f := newDelayFixture(t)

	f.runJobsOnTwoReplicas()
	f.runJobsAt("09:02")

	alerts := f.admin.ListAlerts(api.AlertTypeLatePredicted)
	require.Len(t, alerts, 1)
	assert.Equal(t, new("Bakery"), alerts[0].PlaceName)
	assert.Equal(t, new(13*60), alerts[0].DelaySeconds)
}

func TestDelayThatContinuesAfterFirstStopMakesNoSecondAlert(t *testing.T) {
	f := newDelayFixture(t)
	f.RunJobs()
	f.setLocalTime("09:28")
	f.recordTrack(0)

	f.RunJobs()

	require.Equal(t, []bool{false, true, false}, listRiskFlags(f.listStops()))
	assert.Len(t, f.admin.ListAlerts(api.AlertTypeLatePredicted), 1)
}

func TestDelayAfterRecoveryMakesSecondAlert(t *testing.T) {
	f := newDelayFixture(t)
	f.RunJobs()
	for _, stop := range f.listStops()[:2] {
		f.worker.CompleteStop(stop.ID)
	}
	f.RunJobs()

	f.setLocalTime("11:50")
	f.recordTrack(distantPositionM)
	f.RunJobs()

	assert.Len(t, f.admin.ListAlerts(api.AlertTypeLatePredicted), 2)
}

func TestDelayNotificationIsNotListedOnceStopIsReachedInTime(t *testing.T) {
	f := newDelayFixture(t)
	f.RunJobs()
	f.setLocalTime("09:20")

	f.recordTrack(0)

	assert.Equal(t, []string{"Ana arrived"}, listTitles(f.admin.ListNotifications()))
}

func TestStalePositionMakesNoEstimateOrAlert(t *testing.T) {
	f := newDelayFixture(t)

	f.runJobsAt("09:06")

	assert.Nil(t, f.listStops()[0].EstimatedArrivalAt)
	assert.Empty(t, f.admin.ListAlerts(api.AlertTypeLatePredicted))
}

func TestBreakMakesNoEstimateOrAlert(t *testing.T) {
	f := newDelayFixture(t)
	f.setLocalTime("09:01")
	f.worker.Post(fmt.Sprintf("/shifts/%s/pause", f.shift.ID), nil).RequireStatus(http.StatusOK)

	f.RunJobs()

	assert.Nil(t, f.listStops()[0].EstimatedArrivalAt)
	assert.Empty(t, f.admin.ListAlerts(api.AlertTypeLatePredicted))
}

func TestProgressReportsLargestPredictedDelay(t *testing.T) {
	f := newDelayFixture(t)

	f.RunJobs()

	assert.Equal(t, new(17*60), f.getProgress().PredictedDelaySeconds)
}

func TestPredictedDelayIsClearedOncePositionIsStale(t *testing.T) {
	f := newDelayFixture(t)
	f.RunJobs()

	f.runJobsAt("09:06")

	assert.Nil(t, f.getProgress().PredictedDelaySeconds)
}

func TestEstimatesFollowCompanyHistory(t *testing.T) {
	const legDuration = 12 * time.Minute
	f := newFixture(t)
	// Ana alternates between two places 1 km apart; the default estimate for such a leg is 8.5 minutes.
	roundTrip := []api.StopInput{f.newStopAt(0, "23:00"), f.newStopAt(1000, "23:00")}
	var inputs []api.StopInput
	for range 25 {
		inputs = append(inputs, roundTrip...)
	}
	f.startShift()
	for index, stop := range f.saveStops(inputs...)[:48] {
		f.recordTrack(float64(index%2)*1000, 500, 500, 500, 500, 500, 500)
		f.worker.CompleteStop(stop.ID)
		f.SetTime(servertest.StartTime.Add(time.Duration(index+1) * legDuration))
	}
	f.recordTrack(0)

	f.RunJobs()

	assert.WithinDuration(t, f.Now().Add(legDuration), *f.listStops()[49].EstimatedArrivalAt, time.Minute)
}
