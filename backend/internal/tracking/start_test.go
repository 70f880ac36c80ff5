package tracking_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func TestStartShiftCreatesActiveShiftAndAlert(t *testing.T) {
	t.Parallel()
	day := newWorkday(t)

	started := servertest.Decode[api.Shift](day.Worker.Post("/shifts", nil))

	assert.Equal(t, api.ShiftStateActive, started.State)
	assert.Equal(t, parseTime("09:00"), started.StartedAt)
	assert.Equal(t, parseTime("23:00"), started.AutoEndAt)
	assert.Equal(t, []string{"09:00:00"}, day.ListAlertTimes(api.AlertTypeShiftStart))
}

func TestStartShiftKeepsOfflineTapTime(t *testing.T) {
	t.Parallel()
	day := newWorkday(t)

	started := day.StartShift("08:15")

	assert.Equal(t, parseTime("08:15"), started.StartedAt)
	assert.Equal(t, []string{"08:15:00"}, day.ListAlertTimes(api.AlertTypeShiftStart))
}

func TestStartShiftReplacesFutureTimeWithNow(t *testing.T) {
	t.Parallel()
	day := newWorkday(t)

	started := servertest.Decode[api.Shift](day.Worker.Post("/shifts", api.ShiftStart{StartedAt: new(parseTime("10:00"))}))

	assert.Equal(t, parseTime("09:00"), started.StartedAt)
}

func TestStartShiftRejectsTimeOfUnsetClock(t *testing.T) {
	t.Parallel()
	day := newWorkday(t)

	day.Worker.Post(
		"/shifts", api.ShiftStart{StartedAt: new(time.Unix(0, 0))},
	).RequireError(api.ErrorCodeShiftIntervalInvalid)
}

func TestStartShiftWithoutIDReturnsActiveShift(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.SetLocalTime("10:00")

	started := servertest.Decode[api.Shift](day.Worker.Post("/shifts", api.ShiftStart{}))

	assert.Equal(t, day.ShiftID, started.ID)
}

func TestRepeatedStartDoesNotReopenEndedShift(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	expected := day.EndShift("10:00")

	actual := servertest.Decode[api.Shift](day.Worker.Post("/shifts", api.ShiftStart{ID: &day.ShiftID}))

	assert.Equal(t, expected, actual)
	assert.Len(t, day.ListAlerts(api.AlertTypeShiftStart), 1)
}

func TestConcurrentStartsCreateOneShift(t *testing.T) {
	t.Parallel()
	day := newWorkday(t)

	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, day.Worker.Post("/shifts", nil).Status) })
	}
	requests.Wait()

	assert.Len(t, day.GetHistory(today).Shifts, 1)
}

func TestStartWithNewIDEndsActiveShiftAtNewStart(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.SetLocalTime("11:00")

	day.StartShift("10:30")

	shifts := day.GetHistory(today).Shifts
	require.Len(t, shifts, 2)
	assertEnd(t, shifts[0], "10:30", api.ShiftEndReasonReplaced)
	assert.Equal(t, api.ShiftStateActive, shifts[1].State)
}

func TestStartWithNewIDAtSameInstantReplacesActiveShift(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)

	started := day.StartShift("09:00")

	assert.Equal(t, api.ShiftStateActive, started.State)
	assert.Equal(t, started.ID, day.GetLatestShift().ID)
}

func TestStartAutoEndsShiftThatIsPastMaxDuration(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.UploadPoints(newPoint("10:00", 0))

	day.StartShift("33:00")

	assertEnd(t, day.GetHistory(today).Shifts[0], "10:00", api.ShiftEndReasonInactivity)
}

func TestStartInsideEndedShiftBeginsAtItsEnd(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.EndShift("12:00")

	started := day.StartShift("11:59")

	assert.Equal(t, parseTime("12:00"), started.StartedAt)
}

func TestLateStartOfEarlierShiftLeavesLaterShiftActive(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	laterShiftID := day.ShiftID

	day.StartShift("07:00")
	result := day.UploadPoints(newPoint("07:10", 0), newPoint("08:50", 100), newPoint("09:01", 200))

	assert.Equal(t, []float64{0, 100}, day.ListNorthMs())
	assertEnd(t, result.Shift, "08:50", api.ShiftEndReasonInactivity)
	assert.Equal(t, &laterShiftID, day.GetMapWorker().ShiftID)
}

func TestShiftCommandsRejectShiftOfOtherWorker(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	colleague := day.Admin.AddWorker("Bruno")

	colleague.Post("/shifts", api.ShiftStart{ID: &day.ShiftID}).RequireError(api.ErrorCodeNotFound)
	for _, operation := range []string{"end", "pause", "resume"} {
		colleague.Post(day.GetShiftPath(operation), nil).RequireError(api.ErrorCodeNotFound)
	}
}

func TestGetLatestShiftOmitsShiftBeforeFirstStart(t *testing.T) {
	t.Parallel()
	day := newWorkday(t)

	latest := servertest.Decode[api.LatestShift](day.Worker.Get("/me/shift"))

	assert.Equal(t, api.LatestShift{ServerTime: parseTime("09:00")}, latest)
}
