package planning_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func (f *fixture) putItinerary(version *int, stops ...api.StopInput) *servertest.Response {
	f.T.Helper()
	return f.admin.Put(f.getItineraryPath(""), api.ItineraryInput{Stops: stops, Version: version})
}

func TestSaveItineraryNumbersStopsInGivenOrder(t *testing.T) {
	f := newFixture(t)

	stops := f.planStops("12:00", "10:00")

	assert.Equal(t, []string{"12:00", "10:00"}, listDueTimes(stops))
	assert.Equal(t, []int{1, 2}, []int{stops[0].Seq, stops[1].Seq})
}

func TestSaveItineraryKeepsStateOfExistingStops(t *testing.T) {
	f := newFixture(t)
	stops := f.planStops("09:30", "10:00")
	f.worker.CompleteStop(stops[0].ID)
	f.runJobsAt("10:11")

	edited := f.saveStops(editStop(stops[1], "10:00"), f.newStopAt(900, "11:00"), editStop(stops[0], "09:30"))

	assert.Equal(t, []api.StopState{api.StopStateLate, api.StopStatePending, api.StopStateDone}, listStates(edited))
}

func TestSaveItineraryMakesPostponedLateStopPending(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.runJobsAt("10:11")

	assert.Equal(t, api.StopStatePending, f.saveStops(editStop(stop, "11:00"))[0].State)
}

func TestSaveItineraryRemovesOmittedStop(t *testing.T) {
	f := newFixture(t)
	stops := f.planStops("10:00", "11:00")

	assert.Equal(t, []string{"11:00"}, listDueTimes(f.saveStops(editStop(stops[1], "11:00"))))
}

func TestSaveItineraryKeepsOmittedStopThatIsDone(t *testing.T) {
	f := newFixture(t)
	stops := f.planStops("10:00", "11:00")
	f.worker.CompleteStop(stops[0].ID)

	assert.Equal(t, []string{"10:00", "11:00"}, listDueTimes(f.saveStops(editStop(stops[1], "11:00"))))
}

func TestSaveItineraryKeepsStopIDsWhenRepeated(t *testing.T) {
	f := newFixture(t)
	expected := f.planStops("10:00", "10:00")

	assert.Equal(t, expected, f.planStops("10:00", "10:00"))
}

func TestSaveItineraryKeepsInstructionsThatInputOmits(t *testing.T) {
	f := newFixture(t)
	input := servertest.NewStopInput(f.place, "10:00")
	input.Instructions = new("Ring twice")
	stop := f.saveStops(input)[0]

	assert.Equal(t, "Ring twice", f.saveStops(editStop(stop, "11:00"))[0].Instructions)
}

func TestSaveItineraryKeepsExistingStopAtArchivedPlace(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.admin.Delete(getPlacePath(f.place)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, stop.ID, f.saveStops(editStop(stop, "11:00"))[0].ID)
}

func TestSaveItineraryRejectsOutdatedVersion(t *testing.T) {
	f := newFixture(t)
	expected := f.planStops("10:00")

	f.putItinerary(new(0), servertest.NewStopInput(f.place, "11:00")).RequireError(api.ErrorCodeVersionConflict)

	assert.Equal(t, expected, f.listStops())
}

func TestSaveItineraryAcceptsVersionAfterChangeOfStopState(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.worker.CompleteStop(stop.ID)

	saved := servertest.Decode[api.Itinerary](f.putItinerary(new(1), editStop(stop, "10:00")))

	assert.Equal(t, 2, saved.Version)
}

func TestSaveItineraryAcceptsOneOfConcurrentEdits(t *testing.T) {
	f := newFixture(t)

	counts := servertest.CountStatuses(3, func(int) *servertest.Response {
		return f.putItinerary(new(0), servertest.NewStopInput(f.place, "10:00"))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, counts)
}

func TestSaveItineraryNamesDueTimeOutsideDate(t *testing.T) {
	f := newFixture(t)
	nextDayStop := api.StopInput{PlaceID: f.place.ID, DueAt: servertest.GetLocalTimeOn(tomorrow, "00:00")}

	problem := f.putItinerary(nil, servertest.NewStopInput(f.place, "23:59"), nextDayStop).
		RequireError(api.ErrorCodeDueAtOutsideDate)

	assert.Equal(t, new("stops.1.dueAt"), problem.Field)
}

func TestSaveItineraryUsesBoundsOfDateThatSkipsMidnight(t *testing.T) {
	f := newFixture(t)
	f.admin.Patch("/company", api.CompanyUpdate{TimeZone: new("America/Santiago")}).RequireStatus(http.StatusOK)

	for timestamp, expected := range map[string]int{
		"2026-09-06T03:59:59Z": http.StatusBadRequest,
		"2026-09-06T04:00:00Z": http.StatusOK,
		"2026-09-07T02:59:59Z": http.StatusOK,
		"2026-09-07T03:00:00Z": http.StatusBadRequest,
	} {
		dueAt, err := time.Parse(time.RFC3339, timestamp)
		require.NoError(t, err)
		input := api.ItineraryInput{Stops: []api.StopInput{{PlaceID: f.place.ID, DueAt: dueAt}}}
		assert.Equal(t, expected, f.admin.Put(servertest.GetItineraryPath(f.worker, "2026-09-06"), input).Status, timestamp)
	}
}

func TestSaveItineraryNamesLimitOf50Stops(t *testing.T) {
	f := newFixture(t)
	stops := slices.Repeat([]api.StopInput{servertest.NewStopInput(f.place, "10:00")}, 51)

	problem := f.putItinerary(nil, stops...).RequireError(api.ErrorCodeStopLimitExceeded)

	assert.Equal(t, new(50), problem.Limit)
}

func TestSaveItineraryRejectsRepeatedStopID(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")

	problem := f.putItinerary(nil, editStop(stop, "10:00"), editStop(stop, "11:00")).
		RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, new("stops.1.id"), problem.Field)
}

func TestSaveItineraryRejectsPlaceOfAnotherCompany(t *testing.T) {
	f := newFixture(t)
	foreignPlace := f.CreateCompany(api.PlanPro).CreatePlace("Foreign", 0)

	f.putItinerary(nil, servertest.NewStopInput(foreignPlace, "10:00")).RequireError(api.ErrorCodeNotFound)
}

func TestSaveItineraryRejectsRemovedWorker(t *testing.T) {
	f := newFixture(t)
	f.removeWorker(f.worker)

	f.putItinerary(nil, servertest.NewStopInput(f.place, "10:00")).RequireError(api.ErrorCodeNotFound)
}

func TestSaveItineraryRejectsYearZero(t *testing.T) {
	f := newFixture(t)

	response := f.admin.Put(servertest.GetItineraryPath(f.worker, "0000-01-01"), api.ItineraryInput{Stops: []api.StopInput{}})

	response.RequireError(api.ErrorCodeInvalidRequest)
}
