package timesheet_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

const today = trackingtest.Today

func listRows(admin *servertest.Client, from, to string) []api.TimesheetRow {
	return servertest.Decode[api.TimesheetList](admin.Get("/timesheets?from=" + from + "&to=" + to)).Rows
}

// playDay returns a day from 09:00 to 17:00 with a 30-minute break and 12 km. Of its two stops, one is done on time and
// one is failed.
func playDay(t *testing.T) *trackingtest.Workday {
	t.Helper()
	day, stops := startDayWithTwoStops(t)
	day.UploadPoints(trackingtest.NewPoint("09:30", 12_000), trackingtest.NewPoint("09:55", 0))
	day.CompleteStop(stops[0], "09:58")
	day.PauseShift("12:00")
	day.ResumeShift("12:30")
	failure := api.StopFailure{Reason: api.StopFailureReasonClosed}
	day.Worker.Post(fmt.Sprintf("/stops/%s/fail", stops[1].ID), failure).RequireStatus(http.StatusOK)
	day.EndShift("17:00")
	return day
}

func TestTimesheetTotalsDay(t *testing.T) {
	t.Parallel()
	day := playDay(t)

	assert.Equal(t, []api.TimesheetRow{{
		MembershipID: day.Worker.MembershipID, DisplayName: "Ana",
		ShiftCount: 1, WorkedSeconds: 450 * 60, BreakSeconds: 30 * 60, DistanceM: 12_000,
		StopCount: 2, DoneStopCount: 1, FailedStopCount: 1, OnTimeStopCount: 1, OnTimeRate: new(0.5),
	}}, listRows(day.Admin, today, today))
}

func TestWorkerSeesSameTotalsAsAdminOnEveryPlan(t *testing.T) {
	t.Parallel()
	day := playDay(t)
	expected := listRows(day.Admin, today, today)[0]

	day.Admin.ExpirePlan()

	assert.Equal(t, expected, day.GetOwnTimesheet().Totals)
}

func TestActiveShiftCountsUpToNow(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.PauseShift("10:00")
	day.SetLocalTime("10:15")

	row := listRows(day.Admin, today, today)[0]

	assert.True(t, row.HasActiveShift)
	assert.Equal(t, 60*60, row.WorkedSeconds)
	assert.Equal(t, 15*60, row.BreakSeconds)
}

func TestAutoEndedShiftIsFlagged(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)

	day.RunJobsAt("12:00")

	assert.Equal(t, 1, listRows(day.Admin, today, today)[0].AutoEndedShiftCount)
}

func TestShiftAcrossMidnightCountsOnItsStartDate(t *testing.T) {
	t.Parallel()
	day := trackingtest.NewWorkday(t)
	day.StartShift("22:00")
	day.EndShift("30:00")

	assert.Equal(t, 8*3600, listRows(day.Admin, today, today)[0].WorkedSeconds)
	assert.Zero(t, listRows(day.Admin, "2026-03-11", "2026-03-11")[0].WorkedSeconds)
}

// playDaylightSavingNight returns a day with a shift from 22:00 to 06:00 in New York, while clocks moved forward.
func playDaylightSavingNight(t *testing.T) *trackingtest.Workday {
	t.Helper()
	day := trackingtest.NewWorkdayIn(servertest.New(t).CreateCompanyInZone(api.PlanPro, "America/New_York"))
	start := map[string]string{"startedAt": "2026-03-07T22:00:00-05:00"}
	end := map[string]string{"endedAt": "2026-03-08T06:00:00-04:00"}
	day.ShiftID = servertest.Decode[api.Shift](day.Worker.Post("/shifts", start)).ID
	day.Worker.Post(day.GetShiftPath("end"), end).RequireStatus(http.StatusOK)
	return day
}

func TestShiftAcrossDaylightSavingChangeCountsElapsedTime(t *testing.T) {
	t.Parallel()
	day := playDaylightSavingNight(t)

	assert.Equal(t, 7*3600, listRows(day.Admin, "2026-03-07", "2026-03-07")[0].WorkedSeconds)
}

func TestRemovedWorkerAppearsOnlyWithWorkInRange(t *testing.T) {
	t.Parallel()
	day := playDay(t)

	day.Admin.Delete("/members/" + day.Worker.MembershipID.String()).RequireStatus(http.StatusNoContent)

	assert.Len(t, listRows(day.Admin, today, today), 1)
	assert.Empty(t, listRows(day.Admin, "2026-03-01", "2026-03-09"))
}

func TestRangeMustNotBeReversed(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanPro)

	problem := admin.Get("/timesheets?from=2026-03-10&to=2026-03-09").RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, new("to"), problem.Field)
}

func TestRangeIsLimitedTo366Days(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanPro)

	admin.Get("/timesheets?from=2024-01-01&to=2024-12-31").RequireStatus(http.StatusOK)
	problem := admin.Get("/timesheets?from=2024-01-01&to=2025-01-01").RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, new(366), problem.Limit)
}

func getMemberTimesheetPath(day *trackingtest.Workday) string {
	return fmt.Sprintf("/members/%s/timesheet?from=%s&to=%s", day.Worker.MembershipID, today, today)
}

func TestWorkerCannotReadTimesheetOfOtherWorker(t *testing.T) {
	t.Parallel()
	day := trackingtest.NewWorkday(t)

	day.Admin.AddWorker("Bruno").Get(getMemberTimesheetPath(day)).RequireError(api.ErrorCodeRoleForbidden)
}

func TestAdminNeedsTimesheetsFeatureForMemberTimesheet(t *testing.T) {
	t.Parallel()
	day := trackingtest.NewWorkday(t)
	day.Admin.ExpirePlan()

	day.Admin.Get(getMemberTimesheetPath(day)).RequireError(api.ErrorCodeFeatureLocked)
}

func TestTimesheetOmitsStopsOfFutureDates(t *testing.T) {
	t.Parallel()
	day := playDay(t)
	const tomorrow = "2026-03-11"

	day.PlanStops(tomorrow, day.CreatePlace("Depot", 900, 150, false), "34:00")

	assert.Equal(t, 2, listRows(day.Admin, today, tomorrow)[0].StopCount)
}
