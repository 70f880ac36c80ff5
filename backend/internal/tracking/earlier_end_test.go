package tracking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

func postEarlierEnd(day *trackingtest.Workday, endedAt string) *servertest.Response {
	return day.Worker.Post(day.GetShiftPath("corrections"), api.ShiftCorrectionInput{EndedAt: parseTime(endedAt)})
}

func TestWorkerEarlierEndDeletesPointsOnEveryPlan(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)
	day.Admin.ExpirePlan()

	corrected := servertest.Decode[api.Shift](postEarlierEnd(day, "11:00"))

	assertEnd(t, corrected, "11:00", api.ShiftEndReasonWorker)
	assert.Equal(t, 300, corrected.DistanceM)
	assert.Equal(t, 2, day.CountRows("location_points"))
}

func TestWorkerCannotMoveEndLater(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)
	day.SetLocalTime("15:00")

	postEarlierEnd(day, "13:00").RequireError(api.ErrorCodeShiftIntervalInvalid)
}

func TestWorkerCannotChangeStart(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)

	day.Worker.Post(
		day.GetShiftPath("corrections"), newCorrection("08:00", "11:00"),
	).RequireError(api.ErrorCodeRoleForbidden)
}

func TestWorkerCannotCorrectShiftOfOtherWorker(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)
	day.Worker = day.Admin.AddWorker("Bruno")

	postEarlierEnd(day, "11:00").RequireError(api.ErrorCodeNotFound)
}

func TestWorkerEarlierEndMovesShiftEndAlert(t *testing.T) {
	t.Parallel()
	day := finishWorkday(t)

	postEarlierEnd(day, "11:00").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"11:00:00"}, day.ListAlertTimes(api.AlertTypeShiftEnd))
}

func TestWorkerEarlierEndRestoresArrivalThatDeletedVisitReplaced(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	planShopStops(day, "10:00")
	day.UploadPoints(newPoint("09:55", 0), newPoint("10:05", 900), newPoint("11:30", 0))

	postEarlierEnd(day, "11:00").RequireStatus(http.StatusOK)
	day.RunJobs()

	assert.Equal(t, new(parseTime("09:55")), day.ListStops(today)[0].ArrivedAt)
	assert.Empty(t, day.ListAlerts(api.AlertTypeLate))
}

func TestWorkerEarlierEndDeletesDepartureAfterIt(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	planShopStops(day, "11:00")
	day.UploadPoints(newPoint("10:55", 0), newPoint("11:30", 900))

	postEarlierEnd(day, "11:00").RequireStatus(http.StatusOK)

	stop := day.ListStops(today)[0]
	assert.Equal(t, new(parseTime("10:55")), stop.ArrivedAt)
	assert.Nil(t, stop.LeftAt)
}
