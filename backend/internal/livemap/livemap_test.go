package livemap_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

var healthyStatus = api.DeviceStatus{
	Permission: api.LocationPermissionAlways, IsPrecise: true, IsLocationEnabled: true, BatteryPercent: new(80),
}

func getSnapshot(day *trackingtest.Workday) api.MapSnapshot {
	return servertest.Decode[api.MapSnapshot](day.Admin.Get("/map"))
}

func TestMapListsOnlyActiveWorkersByName(t *testing.T) {
	t.Parallel()
	day := trackingtest.NewWorkday(t)
	day.Admin.AddWorker("Álvaro")
	day.Admin.CreateInvite("Invited", api.RoleWorker)
	day.Admin.Delete("/members/" + day.Admin.AddWorker("Removed").MembershipID.String()).RequireStatus(http.StatusNoContent)

	workers := getSnapshot(day).Workers

	require.Len(t, workers, 2)
	assert.Equal(t, []string{"Álvaro", "Ana"}, []string{workers[0].DisplayName, workers[1].DisplayName})
}

func TestMapWorkerEqualsRowOfSnapshot(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.PlanStops(trackingtest.Today, day.CreatePlace("Shop", 0, 150, true), "10:00")
	day.UploadStatus(healthyStatus, trackingtest.NewTrack("09:00", 300, 0)...)

	row := day.GetMapWorker()

	assert.Equal(t, []api.MapWorker{row}, getSnapshot(day).Workers)
	assert.Equal(t, new(300), row.DistanceM)
	assert.Equal(t, new(80), row.BatteryPercent)
	assert.Equal(t, 1, row.Progress.StopCount)
}

func TestShiftWithoutPointIsStaleAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)

	day.SetLocalTime("09:05")
	assert.Equal(t, api.WorkerStatusOnShift, day.GetMapWorker().Status)

	day.SetLocalTime("09:05:01")
	assert.Equal(t, api.WorkerStatusStale, day.GetMapWorker().Status)
}

func TestStaleWorkerKeepsLastPoint(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.UploadPoints(trackingtest.NewPoint("09:10", 0))
	day.SetLocalTime("09:16")

	row := day.GetMapWorker()

	assert.Equal(t, api.WorkerStatusStale, row.Status)
	assert.Equal(t, trackingtest.ParseTime("09:10"), row.LastPoint.RecordedAt)
}

func TestOffShiftWorkerHasNoPosition(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.UploadPoints(trackingtest.NewPoint("09:10", 0))

	day.EndShift("09:11")

	expected := api.MapWorker{MembershipID: day.Worker.MembershipID, DisplayName: "Ana", Status: api.WorkerStatusOffShift}
	assert.Equal(t, expected, day.GetMapWorker())
}

func TestWorkerOnBreakHasNoPosition(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.CreatePlace("Depot", 0, 150, true)
	day.UploadPoints(trackingtest.NewPoint("09:10", 0))

	day.PauseShift("09:11")

	row := day.GetMapWorker()
	assert.Equal(t, api.WorkerStatusOnBreak, row.Status)
	assert.Equal(t, new(trackingtest.ParseTime("09:11")), row.BreakStartedAt)
	assert.Nil(t, row.LastPoint)
	assert.Nil(t, row.CurrentVisit)
}

func TestResumedWorkerIsNotStale(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.PauseShift("09:10")

	day.ResumeShift("10:00")

	assert.Equal(t, api.WorkerStatusOnShift, day.GetMapWorker().Status)
}

func TestCurrentVisitIsSmallestZone(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.CreatePlace("Depot", 0, 150, true)
	day.CreatePlace("District", 0, 500, true)

	day.UploadPoints(trackingtest.NewTrack("09:10", 400, 0)...)

	assert.Equal(
		t, &api.PlaceVisit{PlaceName: "Depot", ArrivedAt: trackingtest.ParseTime("09:10:30")}, day.GetMapWorker().CurrentVisit,
	)
}

func TestUploadsWithoutPointsMeanWeakSignal(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.SetLocalTime("09:06")

	day.UploadStatus(healthyStatus)

	row := day.GetMapWorker()
	assert.Equal(t, api.WorkerStatusStale, row.Status)
	assert.Equal(t, new(api.InterruptionCauseWeakSignal), row.InterruptionCause)
}

func TestExpiredPlanHidesZones(t *testing.T) {
	t.Parallel()
	day := trackingtest.NewWorkday(t)
	day.CreatePlace("Depot", 0, 150, true)
	require.Len(t, getSnapshot(day).Places, 1)

	day.Admin.ExpirePlan()

	assert.Empty(t, getSnapshot(day).Places)
}

func TestExpiredPlanHidesDeviceStatus(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.UploadStatus(healthyStatus)

	day.Admin.ExpirePlan()

	row := day.GetMapWorker()
	assert.Nil(t, row.BatteryPercent)
	assert.Nil(t, row.InterruptionCause)
}
