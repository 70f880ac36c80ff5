package tracking_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func assertEnd(t *testing.T, actual api.Shift, expectedLocalTime string, expectedReason api.ShiftEndReason) {
	t.Helper()
	assert.Equal(t, new(parseTime(expectedLocalTime)), actual.EndedAt)
	assert.Equal(t, &expectedReason, actual.EndReason)
}

func TestEndShiftKeepsOfflineTapTime(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.SetLocalTime("11:30")

	ended := day.EndShift("11:00")

	assertEnd(t, ended, "11:00", api.ShiftEndReasonWorker)
	assert.Equal(t, api.ShiftStateEnded, ended.State)
	assert.Equal(t, 2*3600, ended.WorkedSeconds)
	assert.Equal(t, []string{"11:00:00"}, day.ListAlertTimes(api.AlertTypeShiftEnd))
}

func TestEndShiftReplacesFutureTimeWithNow(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.SetLocalTime("10:00")

	response := day.Worker.Post(day.GetShiftPath("end"), api.ShiftEnd{EndedAt: new(parseTime("15:00"))})

	assertEnd(t, servertest.Decode[api.Shift](response), "10:00", api.ShiftEndReasonWorker)
}

func TestEndShiftNeverPrecedesStart(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)

	assertEnd(t, day.EndShift("08:00"), "09:00", api.ShiftEndReasonWorker)
}

func TestRepeatedEndChangesNothing(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	expected := day.EndShift("10:00")

	actual := day.EndShift("11:00")

	assert.Equal(t, expected, actual)
	assert.Len(t, day.ListAlerts(api.AlertTypeShiftEnd), 1)
}

func TestLateEndDeletesPointsRecordedAfterIt(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.UploadPoints(newPoint("09:01", 0), newPoint("09:02", 300), newPoint("09:03", 900))

	ended := day.EndShift("09:02")

	assert.Equal(t, 2, day.CountRows("location_points"))
	assert.Equal(t, 300, ended.DistanceM)
}

func TestLateEndRetractsArrivalAfterIt(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PlanStops(today, createAlertPlace(day), "10:00")
	day.UploadPoints(newPoint("09:01", 900), newPoint("09:03", 0))

	day.EndShift("09:02")

	assert.Empty(t, day.ListAlerts(api.AlertTypeArrival))
	assert.Equal(t, api.StopStatePending, day.ListStops(today)[0].State)
}

func TestOfflineEndShortensReplacedShift(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	firstPhone := *day
	day.StartShift("11:00")

	assertEnd(t, firstPhone.EndShift("10:00"), "10:00", api.ShiftEndReasonWorker)
}

func TestRemovalEndsShift(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.SetLocalTime("11:00")

	day.Admin.Delete("/members/" + day.Worker.MembershipID.String()).RequireStatus(http.StatusNoContent)

	assertEnd(t, day.GetHistory(today).Shifts[0], "11:00", api.ShiftEndReasonMemberRemoved)
}

func TestRemovedWorkerCannotUpload(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.SetLocalTime("11:00")
	day.Admin.Delete("/members/" + day.Worker.MembershipID.String()).RequireStatus(http.StatusNoContent)
	day.SetLocalTime("11:01")

	day.PostPoints(newPoint("11:01", 0)).RequireError(api.ErrorCodeMembershipRequired)

	assert.Zero(t, day.CountRows("location_points"))
}

func TestEndDuringUploadsLeavesNoPointAfterIt(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.SetLocalTime("10:00")

	var requests sync.WaitGroup
	for _, point := range newStationaryTrack("09:00", "09:20", 0) {
		requests.Go(func() { assert.Equal(t, http.StatusOK, day.PostPoints(point).Status) })
	}
	day.EndShift("09:10")
	requests.Wait()

	assert.Equal(t, 21, day.CountRows("location_points"))
}
