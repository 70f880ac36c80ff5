package tracking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/tracking/trackingtest"
)

func createAlertPlace(day *trackingtest.Workday) api.Place {
	return day.CreatePlace("Depot", 0, 150, true)
}

func TestJitterAtZoneEdgeMakesOneArrival(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(day)

	day.UploadPoints(newTrack("09:00", 400, 140, 160, 140, 160, 140)...)

	assert.Equal(t, []string{"09:00:30"}, day.ListAlertTimes(api.AlertTypeArrival))
}

func TestReturnAfterSixPointsOutsideIsSecondArrival(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(day)
	day.UploadPoints(newTrack("09:00", 400, 140, 160, 140, 160, 140)...)

	day.UploadPoints(newTrack("09:03", 400, 400, 400, 400, 400, 400)...)
	day.UploadPoints(newPoint("09:06", 100))

	assert.Equal(t, []string{"09:00:30", "09:06:00"}, day.ListAlertTimes(api.AlertTypeArrival))
}

func TestReentryCountsFromTwoMinutesOutside(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(day)

	day.UploadPoints(newPoint("09:00", 0), newPoint("09:01", 400), newPoint("09:02:59", 0))
	day.UploadPoints(newPoint("09:03", 400), newPoint("09:05", 0))

	assert.Equal(t, []string{"09:00:00", "09:05:00"}, day.ListAlertTimes(api.AlertTypeArrival))
}

func TestGapInsideZoneMakesNoSecondArrival(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(day)

	day.UploadPoints(newPoint("09:01", 0))
	day.UploadPoints(newPoint("10:00", 10))

	assert.Len(t, day.ListAlerts(api.AlertTypeArrival), 1)
}

func TestNestedZonesMakeOneArrivalEach(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(day)
	day.CreatePlace("District", 0, 500, true)

	day.UploadPoints(newTrack("09:00", 800, 20)...)

	alerts := day.ListAlerts(api.AlertTypeArrival)
	require.Len(t, alerts, 2)
	assert.ElementsMatch(t, []string{"Depot", "District"}, []string{*alerts[0].PlaceName, *alerts[1].PlaceName})
}

func TestPlaceWithoutAlertOrStopMakesNoArrival(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.CreatePlace("Shop", 0, 150, false)

	day.UploadPoints(newPoint("09:01", 0))

	assert.Empty(t, day.ListAlerts(api.AlertTypeArrival))
}

func TestPlaceOfOtherCompanyMakesNoArrival(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(trackingtest.NewWorkdayIn(day.CreateCompany(api.PlanPro)))

	day.UploadPoints(newPoint("09:01", 0))

	assert.Zero(t, day.CountRows("alerts WHERE type = 'arrival'"))
}

func TestExpiredPlanStoresPointsWithoutZoneArrival(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(day)
	day.SetLocalTime("09:30")
	day.Admin.ExpirePlan()

	result := day.UploadPoints(newPoint("09:31", 0))

	assert.Equal(t, 1, result.AcceptedCount)
	assert.Zero(t, day.CountRows("alerts WHERE type = 'arrival'"))
}

func TestRecentArrivalNotifiesAdminOnce(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(day)

	day.UploadPoints(newPoint("09:01", 0))
	day.UploadPoints(newPoint("09:02", 10))

	assert.Len(t, day.Admin.ListNotifications(), 1)
}

func TestOldArrivalInBacklogAlertsWithoutNotification(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(day)
	day.SetLocalTime("09:30")

	day.UploadPoints(newPoint("09:01", 0))

	assert.Equal(t, []string{"09:01:00"}, day.ListAlertTimes(api.AlertTypeArrival))
	assert.Empty(t, day.Admin.ListNotifications())
}

func TestOlderPointsRevealUnknownVisit(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(day)
	day.UploadPoints(newPoint("09:01", 900), newPoint("09:30", 900))

	day.UploadPoints(newTrack("09:10", 400, 100, 0, 400)...)

	assert.Equal(t, []string{"09:10:30"}, day.ListAlertTimes(api.AlertTypeArrival))
}

func TestOlderPointsBeforeKnownArrivalRepeatNoAlert(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(day)
	day.UploadPoints(newPoint("09:10", 0))

	day.UploadPoints(newPoint("09:09", 100))
	day.UploadPoints(newPoint("09:11", 0))

	assert.Len(t, day.ListAlerts(api.AlertTypeArrival), 1)
}

func TestReturnToVisitRevealedByOlderPointRepeatsNoAlert(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(day)
	day.UploadPoints(newPoint("09:10", 160))

	day.UploadPoints(newPoint("09:09:30", 140))
	day.UploadPoints(newPoint("09:10:30", 140))

	assert.Equal(t, []string{"09:09:30"}, day.ListAlertTimes(api.AlertTypeArrival))
}
