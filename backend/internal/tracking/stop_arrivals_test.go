package tracking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

const tomorrow = servertest.Tomorrow

func planShopStops(day *trackingtest.Workday, dueTimes ...string) []api.Stop {
	return day.PlanStops(today, day.CreatePlace("Shop", 0, 150, false), dueTimes...)
}

func listStopStates(day *trackingtest.Workday, date string) []api.StopState {
	var states []api.StopState
	for _, stop := range day.ListStops(date) {
		states = append(states, stop.State)
	}
	return states
}

func TestFirstPointAtStopWithAlertMakesOneArrival(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	stops := day.PlanStops(today, createAlertPlace(day), "10:00")

	day.UploadPoints(newPoint("09:00", 20))

	alerts := day.ListAlerts(api.AlertTypeArrival)
	require.Len(t, alerts, 1)
	assert.Equal(t, &stops[0].ID, alerts[0].StopID)
	assert.Equal(t, []api.StopState{api.StopStateArrived}, listStopStates(day, today))
}

func TestStopAtPlaceWithoutAlertMakesArrival(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	planShopStops(day, "10:00")

	day.UploadPoints(newTrack("09:30", 400, 100)...)

	assert.Equal(t, []string{"09:30:30"}, day.ListAlertTimes(api.AlertTypeArrival))
	assert.Equal(t, new(parseTime("09:30:30")), day.ListStops(today)[0].ArrivedAt)
}

func TestStopOfOtherWorkerMakesNoArrival(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	planShopStops(trackingtest.NewWorkdayIn(day.Admin), "10:00")

	day.UploadPoints(newPoint("09:30", 0))

	assert.Empty(t, day.ListAlerts(api.AlertTypeArrival))
}

func TestLateStopBecomesArrived(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	planShopStops(day, "10:00")
	day.RunJobsAt("10:11")

	day.UploadPoints(newPoint("10:20", 0))

	stop := day.ListStops(today)[0]
	assert.Equal(t, api.StopStateArrived, stop.State)
	assert.Equal(t, new(false), stop.IsOnTime)
}

func TestOneVisitReachesOnlyEarlierOfTwoStops(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	stops := planShopStops(day, "10:00", "11:00")

	day.UploadPoints(newPoint("10:55", 0))
	day.CompleteStop(stops[0], "10:56")
	day.UploadPoints(newPoint("10:57", 0))

	assert.Equal(t, []api.StopState{api.StopStateDone, api.StopStatePending}, listStopStates(day, today))
}

func TestLeavingWithoutFinishingKeepsStopArrived(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	planShopStops(day, "10:00")
	day.UploadPoints(newPoint("09:30", 0))

	day.UploadPoints(newPoint("09:31", 5000))
	day.RunJobsAt("10:30")

	stop := day.ListStops(today)[0]
	assert.Equal(t, api.StopStateArrived, stop.State)
	assert.Equal(t, new(parseTime("09:31")), stop.LeftAt)
}

func TestReturnWithinTwoMinutesClearsDeparture(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	planShopStops(day, "10:00")
	day.UploadPoints(newTrack("09:30", 140, 160)...)

	day.UploadPoints(newPoint("09:31", 140))

	stop := day.ListStops(today)[0]
	assert.Equal(t, new(parseTime("09:30")), stop.ArrivedAt)
	assert.Nil(t, stop.LeftAt)
}

func TestLaterVisitReplacesArrivalOfUnfinishedStop(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	planShopStops(day, "10:00", "15:00")
	day.UploadPoints(newTrack("09:30", 100, 900)...)

	day.UploadPoints(newPoint("09:55", 0))

	stops := day.ListStops(today)
	assert.Equal(t, new(parseTime("09:55")), stops[0].ArrivedAt)
	assert.Nil(t, stops[0].LeftAt)
	assert.Equal(t, api.StopStatePending, stops[1].State)
}

func TestVisitNearSecondDueTimeReachesSecondStop(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	planShopStops(day, "10:00", "12:00")
	day.UploadPoints(newTrack("10:00", 0, 900)...)

	day.UploadPoints(newPoint("11:55", 0))

	stops := day.ListStops(today)
	assert.Equal(t, new(parseTime("10:00")), stops[0].ArrivedAt)
	assert.Equal(t, new(parseTime("11:55")), stops[1].ArrivedAt)
}

func TestVisitAfterOutcomeLeavesStopUnchanged(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	stops := planShopStops(day, "10:00")
	day.UploadPoints(newPoint("09:30", 0))
	day.CompleteStop(stops[0], "09:31")

	day.UploadPoints(newPoint("09:32", 900), newPoint("09:50", 0))

	assert.Equal(t, new(parseTime("09:30")), day.ListStops(today)[0].ArrivedAt)
	assert.Len(t, day.ListAlerts(api.AlertTypeArrival), 1)
}

func TestBacklogShowsLateStopAsOnTime(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	stops := planShopStops(day, "10:00")
	day.RunJobsAt("10:20")

	day.UploadPoints(newPoint("09:50", 900), newPoint("09:55", 0))
	day.CompleteStop(stops[0], "09:58")

	stop := day.GetHistory(today).Stops[0]
	assert.Equal(t, new(parseTime("09:55")), stop.ArrivedAt)
	assert.Equal(t, new(parseTime("09:58")), stop.DoneAt)
	assert.Equal(t, new(true), stop.IsOnTime)
	assert.Equal(t, new(true), day.ListAlerts(api.AlertTypeLate)[0].IsOnTime)
}

func TestPointsUploadedAfterOutcomeSetArrival(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	stops := planShopStops(day, "10:00")
	day.CompleteStop(stops[0], "09:58")

	day.UploadPoints(newPoint("09:55", 0))

	stop := day.ListStops(today)[0]
	assert.Equal(t, api.StopStateDone, stop.State)
	assert.Equal(t, new(parseTime("09:55")), stop.ArrivedAt)
}

func TestBacklogReachesMissedStop(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	planShopStops(day, "10:00")
	day.RunJobsAt("25:00")
	require.Equal(t, []api.StopState{api.StopStateMissed}, listStopStates(day, today))

	day.UploadPoints(newPoint("09:55", 0))

	assert.Equal(t, new(true), day.ListStops(today)[0].IsOnTime)
}

func TestOlderPointMovesArrivalEarlier(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	planShopStops(day, "10:00")
	day.UploadPoints(newPoint("10:20", 0))

	day.UploadPoints(newPoint("09:55", 0))

	assert.Equal(t, new(parseTime("09:55")), day.ListStops(today)[0].ArrivedAt)
}

func TestShiftAcrossMidnightReachesStopOfEachDate(t *testing.T) {
	t.Parallel()
	day := newWorkday(t)
	shop := day.CreatePlace("Shop", 0, 150, false)
	day.PlanStops(today, shop, "23:30")
	day.PlanStops(tomorrow, shop, "24:30")
	day.StartShift("22:00")

	day.UploadPoints(newPoint("23:25", 0), newPoint("23:30", 900), newPoint("24:25", 0))

	assert.Equal(t, new(parseTime("23:25")), day.ListStops(today)[0].ArrivedAt)
	assert.Equal(t, new(parseTime("24:25")), day.ListStops(tomorrow)[0].ArrivedAt)
}

func TestVisitDoesNotReachStopOfTomorrow(t *testing.T) {
	t.Parallel()
	day := newWorkday(t)
	day.PlanStops(tomorrow, day.CreatePlace("Shop", 0, 150, false), "24:30")
	day.StartShift("22:00")

	day.UploadPoints(newPoint("23:25", 0))

	assert.Equal(t, []api.StopState{api.StopStatePending}, listStopStates(day, tomorrow))
}

func TestRunningShiftReachesStopsAfterPlanExpires(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	planShopStops(day, "10:00")
	day.SetLocalTime("09:30")
	day.Admin.ExpirePlan()

	day.UploadPoints(newPoint("09:55", 0))

	assert.Equal(t, []api.StopState{api.StopStateArrived}, listStopStates(day, today))
}

func TestShiftStartedAfterPlanExpiredReachesNoStop(t *testing.T) {
	t.Parallel()
	day := newWorkday(t)
	planShopStops(day, "10:00")
	day.Admin.ExpirePlan()
	day.StartShift("09:30")

	day.UploadPoints(newPoint("09:55", 0))

	assert.Zero(t, day.CountRows("stops WHERE arrived_at IS NOT NULL"))
}
