package tracking_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

func runJobsAfterDays(day *trackingtest.Workday, dayCount int) {
	day.SetTime(servertest.StartTime.AddDate(0, 0, dayCount))
	day.RunJobs()
}

func TestRetentionDeletesPointsAfterWindowOfPlan(t *testing.T) {
	t.Parallel()
	for plan, historyDays := range map[api.Plan]int{api.PlanFree: 1, api.PlanPro: 30, api.PlanEnterprise: 90} {
		t.Run(string(plan), func(t *testing.T) {
			day := trackingtest.NewWorkdayIn(servertest.New(t).CreateCompany(plan))
			day.StartShift("09:00")
			day.UploadPoints(newPoint("09:01", 0))

			runJobsAfterDays(day, historyDays)
			assert.Equal(t, 1, day.CountRows("location_points"))

			runJobsAfterDays(day, historyDays+1)
			assert.Zero(t, day.CountRows("location_points"))
		})
	}
}

func TestRetentionKeepsTotalsButNoPosition(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)

	runJobsAfterDays(day, 31)

	totals := day.GetOwnTimesheet().Totals
	assert.Equal(t, 3*3600, totals.WorkedSeconds)
	assert.Equal(t, 900, totals.DistanceM)
	assert.Zero(t, day.CountRows("shifts WHERE last_lat IS NOT NULL"))
}

func TestRetentionWaitsSevenDaysAfterPlanExpires(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)
	day.Admin.ExpirePlan()

	runJobsAfterDays(day, 7)
	assert.Equal(t, 3, day.CountRows("location_points"))

	runJobsAfterDays(day, 8)
	assert.Zero(t, day.CountRows("location_points"))
}

func TestRetentionProcessesMoreShiftsThanOneBatch(t *testing.T) {
	t.Parallel()
	day := newWorkday(t)
	for minute := range 25 {
		localTime := fmt.Sprintf("09:%02d", minute)
		day.StartShift(localTime)
		day.UploadPoints(newPoint(localTime, 0))
	}

	runJobsAfterDays(day, 31)

	assert.Zero(t, day.CountRows("location_points"))
}

func TestRepeatedUploadDoesNotRestoreExpiredTrack(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)
	runJobsAfterDays(day, 31)

	result := day.UploadPoints(newPoint("09:30", 0), newPoint("10:30", 300))

	assert.Zero(t, result.AcceptedCount)
	assert.Equal(t, 900, result.Shift.DistanceM)
}

func TestCompanyDeletionDeletesPoints(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)

	day.Admin.Delete("/me?deleteCompany=true").RequireStatus(http.StatusNoContent)

	assert.Zero(t, day.CountRows("location_points"))
}
