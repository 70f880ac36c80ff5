package tracking_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

func newCorrection(startedAt, endedAt string) api.ShiftCorrectionInput {
	return api.ShiftCorrectionInput{
		StartedAt: new(parseTime(startedAt)), EndedAt: parseTime(endedAt), Reason: new("Forgot"),
	}
}

func postAdminCorrection(day *trackingtest.Workday, startedAt, endedAt string) *servertest.Response {
	return day.Admin.Post(day.GetShiftPath("corrections"), newCorrection(startedAt, endedAt))
}

func postManualShift(day *trackingtest.Workday, startedAt, endedAt string) *servertest.Response {
	return day.Admin.Post(fmt.Sprintf("/members/%s/shifts", day.Worker.MembershipID), newCorrection(startedAt, endedAt))
}

// finishWorkday returns a day at 12:00 with a shift from 09:00 to 12:00 and 900 m.
func finishWorkday(t *testing.T) *trackingtest.Workday {
	t.Helper()
	day := startWorkday(t)
	day.UploadPoints(newPoint("09:30", 0), newPoint("10:30", 300), newPoint("11:30", 900))
	day.EndShift("12:00")
	return day
}

func TestAdminCorrectionEndsForgottenShift(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.SetLocalTime("11:30")

	corrected := servertest.Decode[api.Shift](postAdminCorrection(day, "09:00", "11:00"))

	assertEnd(t, corrected, "11:00", api.ShiftEndReasonAdmin)
	assert.Equal(t, []string{"11:00:00"}, day.ListAlertTimes(api.AlertTypeShiftEnd))
}

func TestWorkerSeesAdminCorrectionWithOriginalTimes(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)

	postAdminCorrection(day, "08:30", "11:00").RequireStatus(http.StatusOK)

	corrections := day.GetOwnTimesheet().Corrections
	require.Len(t, corrections, 1)
	assert.Equal(t, api.ShiftCorrection{
		ID: corrections[0].ID, ShiftID: day.ShiftID, AuthorName: "Marta", AuthorRole: api.RoleAdmin,
		PreviousStartedAt: new(parseTime("09:00")), PreviousEndedAt: new(parseTime("12:00")),
		StartedAt: parseTime("08:30"), EndedAt: parseTime("11:00"), Reason: "Forgot", CreatedAt: parseTime("12:00"),
	}, corrections[0])
}

func TestRepeatedAdminCorrectionNotifiesWorkerOnce(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)

	postAdminCorrection(day, "09:00", "11:00").RequireStatus(http.StatusOK)
	postAdminCorrection(day, "09:00", "11:00").RequireStatus(http.StatusOK)

	notifications := day.Worker.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, api.NotificationTypeShiftCorrected, notifications[0].Type)
}

func TestAdminCorrectionHidesPointsOutsideNewTimes(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)

	corrected := servertest.Decode[api.Shift](postAdminCorrection(day, "09:00", "11:00"))

	assert.Equal(t, []float64{0, 300}, day.ListNorthMs())
	assert.Equal(t, 300, corrected.DistanceM)
}

func TestSecondAdminCorrectionRestoresHiddenPoints(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)
	postAdminCorrection(day, "10:00", "11:00").RequireStatus(http.StatusOK)

	corrected := servertest.Decode[api.Shift](postAdminCorrection(day, "09:00", "12:00"))

	assert.Equal(t, 900, corrected.DistanceM)
}

func TestAdminCorrectionKeepsDistanceOfExpiredTrack(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)
	day.AdvanceTime(31 * 24 * time.Hour)
	day.RunJobs()

	corrected := servertest.Decode[api.Shift](postAdminCorrection(day, "09:00", "13:00"))

	assert.Equal(t, 900, corrected.DistanceM)
}

func TestAdminCorrectionAddsWorkedTimeAfterAutoEndedBreak(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PauseShift("10:00")
	day.RunJobsAt("13:00")

	corrected := servertest.Decode[api.Shift](postAdminCorrection(day, "09:00", "12:00"))

	assert.Equal(t, 3*3600, corrected.WorkedSeconds)
}

func TestWorkerEndDoesNotReplaceAdminCorrection(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.SetLocalTime("11:30")
	postAdminCorrection(day, "09:00", "11:00").RequireStatus(http.StatusOK)

	assertEnd(t, day.EndShift("11:30"), "11:00", api.ShiftEndReasonAdmin)
}

func TestAdminCorrectionRequiresReason(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)

	response := day.Admin.Post(day.GetShiftPath("corrections"), api.ShiftCorrectionInput{EndedAt: parseTime("11:00")})

	assert.Equal(t, new("reason"), response.RequireError(api.ErrorCodeInvalidRequest).Field)
}

func TestAdminCorrectionRequiresTimesheetsFeature(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)
	day.Admin.ExpirePlan()

	postAdminCorrection(day, "09:00", "11:00").RequireError(api.ErrorCodeFeatureLocked)
}

func TestAdminCorrectionRejectsImpossibleInterval(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)
	day.SetLocalTime("20:00")

	postAdminCorrection(day, "11:00", "10:00").RequireError(api.ErrorCodeShiftIntervalInvalid)
	postAdminCorrection(day, "09:00", "20:03").RequireError(api.ErrorCodeShiftIntervalInvalid)
	postAdminCorrection(day, "01:00", "15:01").RequireError(api.ErrorCodeShiftIntervalInvalid)
}

func TestAdminCorrectionRejectsOverlap(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)
	morning := *day
	day.StartShift("13:00")
	day.SetLocalTime("15:00")

	postAdminCorrection(&morning, "09:00", "13:01").RequireError(api.ErrorCodeShiftOverlap)
}

func TestAddShiftCountsAsCorrectedWorkedTime(t *testing.T) {
	t.Parallel()
	day := newWorkday(t)

	postManualShift(day, "06:00", "08:00").RequireStatus(http.StatusOK)

	timesheet := day.GetOwnTimesheet()
	assert.Equal(t, 2*3600, timesheet.Totals.WorkedSeconds)
	assert.Equal(t, 1, timesheet.Totals.CorrectedShiftCount)
	assert.Nil(t, timesheet.Corrections[0].PreviousStartedAt)
}

func TestAddShiftMayTouchButNotOverlapOtherShift(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)

	postManualShift(day, "08:00", "09:01").RequireError(api.ErrorCodeShiftOverlap)
	postManualShift(day, "08:00", "09:00").RequireStatus(http.StatusOK)
}

func TestLateEndDoesNotGrowIntoAddedShift(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.RunJobsAt("12:00")
	postManualShift(day, "08:00", "11:00").RequireStatus(http.StatusOK)

	day.EndShift("11:00")

	assert.Equal(t, 3*3600, day.GetOwnTimesheet().Totals.WorkedSeconds)
}
