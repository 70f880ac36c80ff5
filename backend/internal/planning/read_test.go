package planning_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func TestGetItineraryReturnsVersionZeroForUnplannedDate(t *testing.T) {
	f := newFixture(t)

	actual := f.worker.GetItinerary(f.worker, today)

	assert.Empty(t, actual.Stops)
	assert.Zero(t, actual.Version)
}

func TestGetItineraryForbidsAnotherWorker(t *testing.T) {
	f := newFixture(t)

	f.admin.AddWorker("Bruno").Get(f.getItineraryPath("")).RequireError(api.ErrorCodeRoleForbidden)
}

func TestGetItineraryIsLockedForAdminAfterPlanExpires(t *testing.T) {
	f := newFixture(t)
	f.admin.ExpirePlan()

	f.admin.Get(f.getItineraryPath("")).RequireError(api.ErrorCodeFeatureLocked)
}

func TestGetItineraryHasNoStopsInShiftStartedAfterPlanExpires(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.admin.ExpirePlan()
	f.startShift()

	assert.Empty(t, f.worker.GetItinerary(f.worker, today).Stops)
}

func TestGetItineraryIsKeptByShiftThatOutlastsPlan(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.startShift()
	f.setLocalTime("09:30")
	f.admin.ExpirePlan()

	assert.Len(t, f.worker.GetItinerary(f.worker, today).Stops, 1)
	assert.Len(t, f.admin.GetItinerary(f.worker, today).Stops, 1)
}

func TestListItinerariesIncludesWorkersWithoutStops(t *testing.T) {
	f := newFixture(t)
	other := f.admin.AddWorker("Álvaro")

	assert.Equal(t, []api.ItinerarySummary{
		{MembershipID: other.MembershipID, DisplayName: "Álvaro"},
		{MembershipID: f.worker.MembershipID, DisplayName: "Ana"},
	}, f.listItineraries())
}

func TestListItinerariesReportsProgress(t *testing.T) {
	f := newFixture(t)
	stops := f.planStops("09:10", "09:20", "09:30", "12:00")
	f.worker.CompleteStop(stops[0].ID)
	f.failStop(stops[1])
	f.runJobsAt("09:41")

	assert.Equal(t, &api.ItineraryProgress{
		StopCount: 4, DoneCount: 1, FailedCount: 1, LateCount: 1,
		NextPlaceName: new("Bakery"), NextDueAt: new(servertest.GetLocalTime("09:30")),
	}, f.getProgress())
}

func TestListItinerariesIncludesRemovedWorkerWithOpenStop(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	expected := f.listItineraries()
	expected[0].IsRemoved = new(true)

	f.removeWorker(f.worker)

	assert.Equal(t, expected, f.listItineraries())
}

func TestListItinerariesOmitsRemovedWorkerWithoutOpenStop(t *testing.T) {
	f := newFixture(t)
	f.worker.CompleteStop(f.planStop("10:00").ID)

	f.removeWorker(f.worker)

	assert.Empty(t, f.listItineraries())
}
