package tracking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
)

func TestStopPlannedDuringVisitIsReachedWithoutSecondAlert(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	depot := createAlertPlace(day)
	day.UploadPoints(newPoint("09:01", 0))
	day.PlanStops(today, depot, "09:15")

	day.UploadPoints(newPoint("09:02", 0))

	assert.Equal(t, new(parseTime("09:02")), day.ListStops(today)[0].ArrivedAt)
	assert.Len(t, day.ListAlerts(api.AlertTypeArrival), 1)
}

func TestNextStopAtSamePlaceIsReachedAtDueTimeWithoutAlert(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	stops := planShopStops(day, "09:10", "09:15")
	day.UploadPoints(newPoint("09:05", 0))
	day.CompleteStop(stops[0], "09:07")

	day.UploadPoints(newStationaryTrack("09:08", "09:30", 0)...)
	day.RunJobs()

	assert.Equal(t, new(parseTime("09:15")), day.ListStops(today)[1].ArrivedAt)
	assert.Empty(t, day.ListAlerts(api.AlertTypeLate))
	assert.Len(t, day.ListAlerts(api.AlertTypeArrival), 1)
}

func TestNextStopAtSamePlaceIsNotReachedWhileFirstIsUnfinished(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	planShopStops(day, "09:10", "09:15")

	day.UploadPoints(newStationaryTrack("09:05", "09:20", 0)...)

	assert.Equal(t, []api.StopState{api.StopStateArrived, api.StopStatePending}, listStopStates(day, today))
}

func TestStopReplacedDuringVisitMakesNoLateAlert(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	shop := planShopStops(day, "09:10")[0].Place
	day.UploadPoints(newPoint("09:05", 0))
	day.PlanStops(today, shop, "09:15")

	day.UploadPoints(newStationaryTrack("09:06", "09:30", 0)...)
	day.RunJobs()

	assert.Empty(t, day.ListAlerts(api.AlertTypeLate))
}
