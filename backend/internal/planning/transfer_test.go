package planning_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func TestTransferStopsInsertsByDueTime(t *testing.T) {
	f := newFixture(t)
	target := f.admin.AddWorker("Bruno")
	f.admin.SaveItinerary(target, today, f.newStopAt(900, "09:30"), f.newStopAt(1800, "12:00"))

	source := servertest.Decode[api.Itinerary](f.transferStop(f.planStops("10:00", "11:00")[0], target))

	assert.Equal(t, []string{"11:00"}, listDueTimes(source.Stops))
	assert.Equal(t, []string{"09:30", "10:00", "12:00"}, listDueTimes(target.GetItinerary(target, today).Stops))
}

func TestTransferStopsNotifiesBothWorkers(t *testing.T) {
	f := newFixture(t)
	target := f.admin.AddWorker("Bruno")

	f.transferStop(f.planStops("10:00", "11:00")[0], target).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"New route", "Your route changed"}, listTitles(f.worker.ListNotifications()))
	assert.Equal(t, []string{"New route"}, listTitles(target.ListNotifications()))
}

func TestTransferStopsDiscardsVisitOfPreviousWorker(t *testing.T) {
	f := newFixture(t)
	stop, target := f.planStop("10:00"), f.admin.AddWorker("Bruno")
	f.startShift()
	f.recordTrack(visitAndDeparture...)

	f.transferStop(stop, target).RequireStatus(http.StatusOK)

	transferred := target.GetItinerary(target, today).Stops[0]
	stop.ItineraryID = transferred.ItineraryID
	assert.Equal(t, stop, transferred)
}

func TestTransferStopsRepeatsNoLateAlert(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.runJobsAt("10:11")

	f.transferStop(stop, f.admin.AddWorker("Bruno")).RequireStatus(http.StatusOK)
	f.runJobsAt("10:12")

	assert.Len(t, f.admin.ListAlerts(api.AlertTypeLate), 1)
}

func TestTransferOfOverdueArrivedStopMakesNoLateAlert(t *testing.T) {
	f := newFixture(t)
	stop, target := f.planStop("10:00"), f.admin.AddWorker("Bruno")
	f.startShift()
	f.recordTrack(visitAndDeparture...)
	f.setLocalTime("11:00")

	f.transferStop(stop, target).RequireStatus(http.StatusOK)
	f.RunJobs()

	assert.Equal(t, api.StopStateLate, target.GetItinerary(target, today).Stops[0].State)
	assert.Empty(t, f.admin.ListAlerts(api.AlertTypeLate))
}

func TestTransferStopsRejectsFinishedStop(t *testing.T) {
	f := newFixture(t)
	stop := f.worker.CompleteStop(f.planStop("10:00").ID)

	f.transferStop(stop, f.admin.AddWorker("Bruno")).RequireError(api.ErrorCodeVersionConflict)
}

func TestTransferStopsRejectsFullTarget(t *testing.T) {
	f := newFixture(t)
	target := f.admin.AddWorker("Bruno")
	f.fillItinerary(target, today)

	f.transferStop(f.planStop("10:00"), target).RequireError(api.ErrorCodeStopLimitExceeded)
}

func TestTransferStopsRejectsSameWorker(t *testing.T) {
	f := newFixture(t)

	f.transferStop(f.planStop("10:00"), f.worker).RequireError(api.ErrorCodeInvalidRequest)
}

func TestTransferStopsRejectsWorkerOfAnotherCompany(t *testing.T) {
	f := newFixture(t)

	f.transferStop(f.planStop("10:00"), f.CreateCompany(api.PlanPro).AddWorker("Bruno")).RequireError(api.ErrorCodeNotFound)
}

func TestTransferStopsAcceptsRemovedSource(t *testing.T) {
	f := newFixture(t)
	stop, target := f.planStop("10:00"), f.admin.AddWorker("Bruno")
	f.removeWorker(f.worker)

	f.transferStop(stop, target).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"10:00"}, listDueTimes(target.GetItinerary(target, today).Stops))
}

func TestTransferStopsRejectsRemovedTarget(t *testing.T) {
	f := newFixture(t)
	target := f.admin.AddWorker("Bruno")
	f.removeWorker(target)

	f.transferStop(f.planStop("10:00"), target).RequireError(api.ErrorCodeNotFound)
}

func TestTransferStopsRejectsSourceOfAnotherCompany(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.admin = f.CreateCompany(api.PlanPro)

	f.transferStop(stop, f.admin.AddWorker("Bruno")).RequireError(api.ErrorCodeNotFound)
}
