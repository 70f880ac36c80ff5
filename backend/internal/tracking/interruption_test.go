package tracking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
)

func TestInterruptionAlertsOnceAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.UploadPoints(newPoint("09:10", 0))

	day.RunJobsAt("09:24")
	assert.Empty(t, day.ListAlerts(api.AlertTypeTrackingInterrupted))

	day.RunJobsAt("09:26")
	day.RunJobsAt("09:50")
	assert.Equal(t, []string{"09:25:00"}, day.ListAlertTimes(api.AlertTypeTrackingInterrupted))
}

func TestInterruptionAlertNamesLastKnownCause(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.UploadStatus(api.DeviceStatus{Permission: api.LocationPermissionAlways, IsPrecise: true})

	day.RunJobsAt("09:15")

	alerts := day.ListAlerts(api.AlertTypeTrackingInterrupted)
	require.Len(t, alerts, 1)
	assert.Equal(t, new(api.InterruptionCauseLocationDisabled), alerts[0].InterruptionCause)
}

func TestSecondInterruptionAlertsAgain(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.RunJobsAt("09:15")
	day.UploadPoints(newPoint("09:30", 0))

	day.RunJobsAt("09:45")

	assert.Equal(t, []string{"09:15:00", "09:45:00"}, day.ListAlertTimes(api.AlertTypeTrackingInterrupted))
}

func TestPartlyUploadedBacklogRepeatsNoInterruptionAlert(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.RunJobsAt("11:00")
	day.UploadPoints(newPoint("10:00", 0))

	day.RunJobs()

	assert.Len(t, day.ListAlerts(api.AlertTypeTrackingInterrupted), 1)
}

func TestPartlyUploadedBacklogAfterAutoEndMakesNoInterruptionAlert(t *testing.T) {
	t.Parallel()
	day := startAutoEndedWorkday(t)
	day.UploadPoints(newPoint("11:40", 0))

	day.RunJobs()

	assert.Empty(t, day.ListAlerts(api.AlertTypeTrackingInterrupted))
}

func TestBreakIsNoInterruption(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PauseShift("09:10")

	day.RunJobsAt("10:00")
	day.ResumeShift("10:00")
	day.RunJobsAt("10:14")

	assert.Empty(t, day.ListAlerts(api.AlertTypeTrackingInterrupted))
}

func TestOfflineEndRetractsInterruptionAlert(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.RunJobsAt("09:20")

	day.EndShift("09:05")

	assert.Empty(t, day.ListAlerts(api.AlertTypeTrackingInterrupted))
}

func TestFreePlanHasNoInterruptionAlert(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.Admin.ExpirePlan()

	day.RunJobsAt("09:30")

	assert.Zero(t, day.CountRows("alerts WHERE type = 'trackingInterrupted'"))
}
