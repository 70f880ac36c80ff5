package tracking_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/tracking/trackingtest"
)

// startAutoEndedWorkday returns a day at 13:00 whose shift was auto-ended at its last point, at 10:00.
func startAutoEndedWorkday(t *testing.T) *trackingtest.Workday {
	t.Helper()
	day := startWorkday(t)
	day.UploadPoints(newPoint("10:00", 0))
	day.RunJobsAt("13:00")
	return day
}

func TestAutoEndForInactivityEndsAtLastPoint(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)

	ended := day.GetLatestShift()

	assert.Equal(t, api.ShiftStateAutoEnded, ended.State)
	assertEnd(t, ended, "10:00", api.ShiftEndReasonInactivity)
	assert.Len(t, day.ListAlerts(api.AlertTypeShiftEnd), 1)
}

func TestAutoEndWithoutPointEndsAtStart(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)

	day.RunJobsAt("12:00")

	assertEnd(t, day.GetLatestShift(), "09:00", api.ShiftEndReasonInactivity)
}

func TestAutoEndWaitsThreeHours(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)

	day.RunJobsAt("11:59:59")

	assert.Equal(t, api.ShiftStateActive, day.GetLatestShift().State)
}

func TestAutoEndAfterFourteenHours(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.UploadPoints(newPoint("22:59", 0))

	day.RunJobsAt("23:01")

	assertEnd(t, day.GetLatestShift(), "23:00", api.ShiftEndReasonMaxDuration)
}

func TestAutoEndAfterOutageAppliesRuleThatWasDueFirst(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.UploadPoints(newPoint("10:00", 0))

	day.RunJobsAt("30:00")

	assertEnd(t, day.GetLatestShift(), "10:00", api.ShiftEndReasonInactivity)
}

func TestAutoEndOnTwoReplicasAlertsOnce(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	replica := day.StartReplica()
	day.SetLocalTime("12:00")

	var jobs sync.WaitGroup
	jobs.Go(day.RunJobs)
	jobs.Go(replica.RunJobs)
	jobs.Wait()

	assert.Len(t, day.ListAlerts(api.AlertTypeShiftEnd), 1)
}

func TestBacklogReopensAutoEndedShift(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)

	result := day.UploadPoints(newStationaryTrack("10:00:30", "13:30", 0)...)

	assert.Equal(t, api.ShiftStateActive, result.Shift.State)
	assert.Len(t, day.ListPoints(), 421)
	assert.Len(t, day.GetHistory(today).Shifts, 1)
	assert.Equal(t, api.WorkerStatusOnShift, day.GetMapWorker().Status)
}

func TestFirstBatchOfLongBacklogAnswersActive(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)
	day.SetLocalTime("18:00")

	result := day.UploadPoints(newPoint("10:01", 0))

	assert.Equal(t, api.ShiftStateActive, result.Shift.State)
}

func TestReopenedShiftHasOneStartAlertAndNoEndAlert(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)

	day.UploadPoints(newPoint("12:59", 0))

	assert.Len(t, day.ListAlerts(api.AlertTypeShiftStart), 1)
	assert.Empty(t, day.ListAlerts(api.AlertTypeShiftEnd))
}

func TestPointThreeHoursAfterAutoEndDoesNotReopen(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)

	result := day.UploadPoints(newPoint("13:00", 0))

	assert.Equal(t, []api.RejectedPoint{{Index: 0, Reason: api.PointRejectionReasonOutsideShift}}, result.RejectedPoints)
	assert.Equal(t, api.ShiftStateAutoEnded, result.Shift.State)
}

func TestRepeatedUploadDoesNotReopen(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)

	result := day.UploadPoints(newPoint("10:00", 0))

	assert.Equal(t, api.ShiftStateAutoEnded, result.Shift.State)
}

func TestBacklogStopsAtFourteenHours(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)

	result := day.UploadPoints(newStationaryTrack("10:00:30", "23:10", 0)...)

	points := day.ListPoints()
	assert.Equal(t, parseTime("23:00"), points[len(points)-1].RecordedAt)
	assertEnd(t, result.Shift, "23:00", api.ShiftEndReasonMaxDuration)
	assert.Equal(t, []string{"23:00:00"}, day.ListAlertTimes(api.AlertTypeShiftEnd))
}

func TestBacklogStopsAtNextShift(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)
	firstPhone := *day
	day.StartShift("13:00")

	result := firstPhone.UploadPoints(newPoint("12:00", 100), newPoint("13:01", 200))

	assert.Equal(t, []float64{0, 100}, firstPhone.ListNorthMs())
	assertEnd(t, result.Shift, "12:00", api.ShiftEndReasonInactivity)
	assert.Equal(t, api.ShiftStateActive, day.GetLatestShift().State)
}

func TestWorkerEndReplacesAutoEnd(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)

	ended := day.EndShift("14:00")

	assertEnd(t, ended, "14:00", api.ShiftEndReasonWorker)
	assert.Equal(t, []string{"14:00:00"}, day.ListAlertTimes(api.AlertTypeShiftEnd))
}

func TestWorkerEndStopsAtFourteenHours(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)

	assertEnd(t, day.EndShift("30:00"), "23:00", api.ShiftEndReasonMaxDuration)
}

func TestWorkerEndStopsAtNextShift(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)
	firstPhone := *day
	day.StartShift("13:00")

	assertEnd(t, firstPhone.EndShift("15:00"), "13:00", api.ShiftEndReasonWorker)
}

func TestWorkerEndAtTimeOfAutoEndKeepsAutoEnd(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)

	ended := day.EndShift("10:00")

	assertEnd(t, ended, "10:00", api.ShiftEndReasonInactivity)
}
