package tracking_test

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/shift"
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
	day := finishWorkday(t)
	_, err := day.Pool.Exec(t.Context(), `
		WITH copies AS (
			INSERT INTO shifts (company_id, id, membership_id, started_at, ended_at, last_activity_at)
			SELECT company_id, gen_random_uuid(), membership_id, started_at, ended_at, last_activity_at
			FROM shifts, generate_series(1, 450)
			RETURNING company_id, id, started_at
		)
		INSERT INTO location_points (company_id, shift_id, recorded_at, lat, lon, accuracy_m, uploaded_at)
		SELECT company_id, id, started_at, 40, -3, 10, started_at FROM copies`)
	require.NoError(t, err)

	runJobsAfterDays(day, 31)

	assert.Zero(t, day.CountRows("location_points"))
}

func TestRetentionKeepsSimultaneousPointsOfCompanyWithLongerWindow(t *testing.T) {
	t.Parallel()
	expired := trackingtest.StartWorkday(t)
	retained := trackingtest.NewWorkdayIn(expired.CreateCompany(api.PlanEnterprise))
	retained.StartShift("09:00")
	expired.UploadPoints(newPoint("09:01", 0), newPoint("09:31", 300))
	retained.UploadPoints(newPoint("09:01", 0), newPoint("09:31", 300))

	runJobsAfterDays(expired, 31)

	assert.Zero(t, expired.CountRows("location_points WHERE company_id = $1", expired.Admin.CompanyID))
	assert.Equal(t, 2, retained.CountRows("location_points WHERE company_id = $1", retained.Admin.CompanyID))
}

func TestRetentionContinuesInterruptedDeletion(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)
	require.NoError(t, pgx.BeginFunc(t.Context(), day.Pool, func(tx pgx.Tx) error {
		_, err := shift.ExpireTracks(t.Context(), tx, day.Admin.CompanyID, day.Now(), 1)
		return err
	}))

	day.RunJobs()

	assert.Zero(t, day.CountRows("location_points"))
	assert.Zero(t, day.CountRows("track_deletions"))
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
