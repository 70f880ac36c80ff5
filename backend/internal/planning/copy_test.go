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

func (f *fixture) copyItinerary(target *servertest.Client, dates ...string) *servertest.Response {
	f.T.Helper()
	return f.admin.Post(f.getItineraryPath("/copies"), map[string]any{"membershipId": target.MembershipID, "dates": dates})
}

func (f *fixture) fillItinerary(worker *servertest.Client, date string) {
	f.T.Helper()
	stop := api.StopInput{PlaceID: f.place.ID, DueAt: servertest.GetLocalTimeOn(date, "18:00")}
	f.admin.SaveItinerary(worker, date, slices.Repeat([]api.StopInput{stop}, 50)...)
}

func TestCopyItineraryCreatesPendingStopsWithInstructions(t *testing.T) {
	f := newFixture(t)
	input := servertest.NewStopInput(f.place, "10:00")
	input.Instructions = new("Ring twice")
	f.worker.CompleteStop(f.saveStops(input)[0].ID)

	f.copyItinerary(f.worker, tomorrow).RequireStatus(http.StatusOK)

	copied := f.listStopsOn(tomorrow)[0]
	assert.Equal(t, api.Stop{
		ID: copied.ID, ItineraryID: copied.ItineraryID, PlaceID: f.place.ID, Place: f.place, Seq: 1,
		DueAt: servertest.GetLocalTimeOn(tomorrow, "10:00"), State: api.StopStatePending, Instructions: "Ring twice",
	}, copied)
}

func TestCopyItineraryKeepsLocalTimeAcrossDaylightSavingChange(t *testing.T) {
	f := newFixture(t)
	f.admin.Patch("/company", api.CompanyUpdate{TimeZone: new("Europe/Madrid")}).RequireStatus(http.StatusOK)
	f.saveStops(api.StopInput{PlaceID: f.place.ID, DueAt: time.Date(2026, 3, 10, 15, 0, 0, 0, time.UTC)})

	f.copyItinerary(f.worker, "2026-03-29").RequireStatus(http.StatusOK)

	assert.Equal(t, time.Date(2026, 3, 29, 14, 0, 0, 0, time.UTC), f.listStopsOn("2026-03-29")[0].DueAt)
}

func TestCopyItinerarySkipsStopsThatTargetHas(t *testing.T) {
	f := newFixture(t)
	target := f.admin.AddWorker("Bruno")
	f.admin.SaveItinerary(target, today, servertest.NewStopInput(f.place, "11:00"))
	f.planStops("10:00", "11:00")

	result := servertest.Decode[api.ItineraryCopyResult](f.copyItinerary(target, today))

	assert.Equal(t, 1, result.CreatedStopCount)
	assert.Equal(t, []string{"11:00", "10:00"}, listDueTimes(f.admin.GetItinerary(target, today).Stops))
}

func TestCopyItinerarySkipsArchivedPlace(t *testing.T) {
	f := newFixture(t)
	f.saveStops(servertest.NewStopInput(f.place, "10:00"), f.newStopAt(900, "11:00"))
	f.admin.Delete(getPlacePath(f.place)).RequireStatus(http.StatusNoContent)

	f.copyItinerary(f.worker, tomorrow).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"11:00"}, listDueTimes(f.listStopsOn(tomorrow)))
}

func TestCopyItineraryToSeveralDatesNotifiesOnce(t *testing.T) {
	f := newFixture(t)
	target := f.admin.AddWorker("Bruno")
	f.planStop("10:00")

	f.copyItinerary(target, "2026-03-13", tomorrow).RequireStatus(http.StatusOK)

	notifications := target.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, "2 days were updated, starting Wednesday, March 11.", notifications[0].Body)
}

func TestCopyItineraryStoresNothingIfOneDateIsFull(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.fillItinerary(f.worker, "2026-03-12")

	f.copyItinerary(f.worker, tomorrow, "2026-03-12").RequireError(api.ErrorCodeStopLimitExceeded)

	assert.Empty(t, f.listStopsOn(tomorrow))
}

func TestCopyItineraryRejectsPastDate(t *testing.T) {
	f := newFixture(t)

	problem := f.copyItinerary(f.worker, tomorrow, "2026-03-09").RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, new("dates.1"), problem.Field)
}

func TestCopyOfOverdueStopMakesNoLateAlert(t *testing.T) {
	f := newFixture(t)
	target := f.admin.AddWorker("Bruno")
	f.worker.CompleteStop(f.planStop("10:00").ID)
	f.setLocalTime("11:00")

	f.copyItinerary(target, today).RequireStatus(http.StatusOK)
	f.RunJobs()

	assert.Equal(t, api.StopStateLate, target.GetItinerary(target, today).Stops[0].State)
	assert.Empty(t, f.admin.ListAlerts(api.AlertTypeLate))
}
