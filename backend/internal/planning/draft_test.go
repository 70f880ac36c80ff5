package planning_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
)

// newDraft returns a draft without due times whose stops are the given meters north of Bakery.
func (f *fixture) newDraft(northMeters ...float64) api.ItineraryDraft {
	f.T.Helper()
	return api.ItineraryDraft{Stops: mapSlice(northMeters, func(northM float64) api.DraftStop {
		return api.DraftStop{PlaceID: f.admin.CreatePlace("Shop", northM).ID}
	})}
}

func (f *fixture) optimizeOrder(draft api.ItineraryDraft) api.StopOrder {
	f.T.Helper()
	return servertest.Decode[api.StopOrder](f.admin.Post(f.getItineraryPath("/best-order"), draft))
}

func (f *fixture) estimateDueTimes(draft api.ItineraryDraft, startTime string) []string {
	f.T.Helper()
	draft.StartAt = new(servertest.GetLocalTime(startTime))
	estimate := servertest.Decode[api.DueTimeEstimate](f.admin.Post(f.getItineraryPath("/due-times"), draft))
	return mapSlice(estimate.DueTimes, formatLocalTime)
}

func TestBestOrderReportsSavedDistance(t *testing.T) {
	f := newFixture(t)

	order := f.optimizeOrder(f.newDraft(1000, 3000, 2000, 4000))

	assert.Equal(t, 5000, order.Before.DistanceM)
	assert.Equal(t, 3000, order.After.DistanceM)
}

func TestBestOrderEndsAtChosenPlace(t *testing.T) {
	f := newFixture(t)
	draft := f.newDraft(1000, 3000, 2000)
	draft.EndPlaceID = &f.place.ID

	assert.Equal(t, []int{1, 2, 0}, f.optimizeOrder(draft).StopIndexes)
}

func TestBestOrderStartsAtWorkerPosition(t *testing.T) {
	f := newFixture(t)
	f.startShift()
	f.recordTrack(5000)

	assert.Equal(t, []int{2, 1, 0}, f.optimizeOrder(f.newDraft(1000, 2000, 3000)).StopIndexes)
}

func TestBestOrderPrefersPunctualityToDistance(t *testing.T) {
	f := newFixture(t)
	draft := f.newDraft(1000, 2000, 4000)
	draft.Stops[1].DueAt = new(servertest.GetLocalTime("10:00"))

	order := f.optimizeOrder(draft)

	assert.Equal(t, []int{1, 0, 2}, order.StopIndexes)
	assert.Zero(t, order.After.LateStopCount)
}

func TestBestOrderKeepsIndexOfFinishedStop(t *testing.T) {
	f := newFixture(t)
	doneStop := f.worker.CompleteStop(f.planStop("10:00").ID)
	draft := f.newDraft(1000, 0, 2000)
	draft.Stops[1], draft.EndPlaceID = api.DraftStop{ID: &doneStop.ID, PlaceID: f.place.ID}, &f.place.ID

	assert.Equal(t, []int{2, 1, 0}, f.optimizeOrder(draft).StopIndexes)
}

func TestBestOrderAcceptsDraftOfOnlyFinishedStops(t *testing.T) {
	f := newFixture(t)
	doneStop := f.worker.CompleteStop(f.planStop("10:00").ID)

	order := f.optimizeOrder(api.ItineraryDraft{Stops: []api.DraftStop{{ID: &doneStop.ID, PlaceID: f.place.ID}}})

	assert.Equal(t, api.StopOrder{StopIndexes: []int{0}}, order)
}

func TestBestOrderRejectsPlaceOfAnotherCompany(t *testing.T) {
	f := newFixture(t)
	draft := api.ItineraryDraft{Stops: []api.DraftStop{{PlaceID: f.CreateCompany(api.PlanPro).CreatePlace("Foreign", 0).ID}}}

	f.admin.Post(f.getItineraryPath("/best-order"), draft).RequireError(api.ErrorCodeNotFound)
}

func TestDueTimesAreRoundedUpToFiveMinutes(t *testing.T) {
	f := newFixture(t)

	// With the default estimator, each leg takes 5 minutes of service and 3.5 minutes of travel.
	assert.Equal(t, []string{"14:00", "14:10", "14:20"}, f.estimateDueTimes(f.newDraft(0, 1000, 2000), "14:00"))
}

func TestDueTimesKeepTimeOfFinishedStop(t *testing.T) {
	f := newFixture(t)
	doneStop := f.worker.CompleteStop(f.planStop("10:00").ID)
	draft := f.newDraft(0, 1000)
	draft.Stops[0] = api.DraftStop{ID: &doneStop.ID, PlaceID: f.place.ID}

	assert.Equal(t, []string{"10:00", "14:00"}, f.estimateDueTimes(draft, "14:00"))
}

func TestDueTimesStayOnItineraryDate(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, []string{"23:50", "23:59"}, f.estimateDueTimes(f.newDraft(0, 9000), "23:50"))
}

func TestDueTimesRejectStartOnAnotherDate(t *testing.T) {
	f := newFixture(t)
	draft := f.newDraft(0)
	draft.StartAt = new(servertest.GetLocalTimeOn(tomorrow, "09:00"))

	problem := f.admin.Post(f.getItineraryPath("/due-times"), draft).RequireError(api.ErrorCodeDueAtOutsideDate)

	assert.Equal(t, new("startAt"), problem.Field)
}
