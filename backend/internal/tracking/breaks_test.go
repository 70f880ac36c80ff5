package tracking_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/shift"
)

func TestBreakIsNotWorkedTime(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PauseShift("10:00")
	day.ResumeShift("10:30")

	ended := day.EndShift("11:00")

	assert.Equal(t, 90*60, ended.WorkedSeconds)
	assert.Equal(t, []api.ShiftBreak{{StartedAt: parseTime("10:00"), EndedAt: new(parseTime("10:30"))}}, ended.Breaks)
}

func TestEndDuringBreakClosesBreak(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PauseShift("10:00")

	ended := day.EndShift("11:00")

	assert.Equal(t, 3600, ended.WorkedSeconds)
	assert.Equal(t, new(parseTime("11:00")), ended.Breaks[0].EndedAt)
}

func TestPointDuringOpenBreakIsRejected(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PauseShift("10:00")

	result := day.UploadPoints(newPoint("09:59", 0), newPoint("10:01", 100))

	assert.Equal(t, []api.RejectedPoint{{Index: 1, Reason: api.PointRejectionReasonDuringBreak}}, result.RejectedPoints)
}

func TestPointDuringPastBreakIsRejected(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PauseShift("10:00")
	day.ResumeShift("10:30")

	result := day.UploadPoints(newPoint("10:15", 0), newPoint("10:30", 100))

	assert.Equal(t, []api.RejectedPoint{{Index: 0, Reason: api.PointRejectionReasonDuringBreak}}, result.RejectedPoints)
}

func TestLatePauseDeletesPointsRecordedAfterIt(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.UploadPoints(newPoint("09:59", 0), newPoint("10:01", 100))

	paused := day.PauseShift("10:00")

	assert.Equal(t, 1, day.CountRows("location_points"))
	assert.Zero(t, paused.DistanceM)
}

func TestLegAcrossBreakAddsNoDistance(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.UploadPoints(newTrack("09:59", 0, 100)...)
	day.PauseShift("10:00")
	day.ResumeShift("10:30")

	result := day.UploadPoints(newTrack("10:30", 5000, 5200)...)

	assert.Equal(t, 300, result.Shift.DistanceM)
}

func TestRepeatedPauseAfterResumeChangesNothing(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PauseShift("10:00")
	expected := day.ResumeShift("10:30")

	assert.Equal(t, expected, day.PauseShift("10:00"))
}

func TestRepeatedResumeDoesNotEndLaterBreak(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PauseShift("10:00")
	day.ResumeShift("10:30")
	expected := day.PauseShift("11:00")

	assert.Equal(t, expected, day.ResumeShift("10:30"))
}

func TestPauseAfterWorkerEndChangesNothing(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	expected := day.EndShift("11:00")

	assert.Equal(t, expected, day.PauseShift("10:00"))
}

func TestPauseIsNotRefusedForPlan(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.Admin.ExpirePlan()

	assert.Len(t, day.PauseShift("10:00").Breaks, 1)
}

func TestLongBreakAutoEndsShiftAtPause(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PauseShift("10:00")

	day.RunJobsAt("13:00")

	assertEnd(t, day.GetLatestShift(), "10:00", api.ShiftEndReasonInactivity)
}

func TestResumeOfAutoEndedBreakStartsNewShiftOnce(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PauseShift("10:00")
	day.RunJobsAt("13:00")

	started := day.ResumeShift("13:30")
	repeated := day.ResumeShift("13:30")

	assert.NotEqual(t, day.ShiftID, started.ID)
	assert.Equal(t, api.ShiftStateActive, started.State)
	assert.Equal(t, parseTime("13:30"), started.StartedAt)
	assert.Equal(t, started, repeated)
}

func TestResumePastMaxDurationStartsNewShift(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PauseShift("22:30")

	started := day.ResumeShift("23:15")

	assert.Equal(t, parseTime("23:15"), started.StartedAt)
	assertEnd(t, day.GetHistory(today).Shifts[0], "23:00", api.ShiftEndReasonMaxDuration)
}

func TestOfflineResumeBeforeAutoEndReopensShift(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PauseShift("10:00")
	day.RunJobsAt("13:00")

	resumed := day.ResumeShift("10:30")

	assert.Equal(t, day.ShiftID, resumed.ID)
	assert.Equal(t, api.ShiftStateActive, resumed.State)
}

func TestBacklogWithBreakSurvivesAutoEnd(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)
	day.SetLocalTime("33:00")

	day.PauseShift("10:01")
	day.ResumeShift("11:01")
	day.UploadPoints(newTrack("11:02", 1000, 1400)...)
	ended := day.EndShift("12:00")

	assert.Equal(t, 2*3600, ended.WorkedSeconds)
	assert.Equal(t, 400, ended.DistanceM)
}

func TestPauseOverBreakLimitIsRefused(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	for minute := range shift.MaxBreakCount {
		day.PauseShift(fmt.Sprintf("10:%02d", minute))
		day.ResumeShift(fmt.Sprintf("10:%02d:30", minute))
	}

	problem := day.Worker.Post(day.GetShiftPath("pause"), nil).RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, new(shift.MaxBreakCount), problem.Limit)
}
