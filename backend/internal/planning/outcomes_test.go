package planning_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func (f *fixture) completeStopAt(stop api.Stop, doneAt time.Time) *servertest.Response {
	f.T.Helper()
	return f.worker.Post(getStopPath(stop, "complete"), api.StopCompletion{DoneAt: &doneAt})
}

// planTransferredStop returns a stop that an admin moved from Ana to the returned worker.
func (f *fixture) planTransferredStop() (api.Stop, *servertest.Client) {
	f.T.Helper()
	stop, target := f.planStop("10:00"), f.admin.AddWorker("Bruno")
	f.transferStop(stop, target).RequireStatus(http.StatusOK)
	return stop, target
}

func TestCompleteStopKeepsFirstTimeWhenRepeated(t *testing.T) {
	f := newFixture(t)
	expected := f.worker.CompleteStop(f.planStop("10:00").ID)
	f.AdvanceTime(time.Hour)

	assert.Equal(t, expected, f.worker.CompleteStop(expected.ID))
}

func TestCompleteStopReplacesFutureTimeWithNow(t *testing.T) {
	f := newFixture(t)

	stop := servertest.Decode[api.Stop](f.completeStopAt(f.planStop("10:00"), f.Now().Add(time.Hour)))

	assert.Equal(t, new(f.Now()), stop.DoneAt)
}

func TestCompleteStopRejectsZeroTime(t *testing.T) {
	f := newFixture(t)

	problem := f.completeStopAt(f.planStop("10:00"), time.Time{}).RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, new("doneAt"), problem.Field)
}

func TestCompleteStopIsOnTimeUpToTenMinutesAfterDueTime(t *testing.T) {
	f := newFixture(t)
	stops := f.planStops("10:00", "09:59")
	f.setLocalTime("10:10")

	assert.Equal(t, new(true), f.worker.CompleteStop(stops[0].ID).IsOnTime)
	assert.Equal(t, new(false), f.worker.CompleteStop(stops[1].ID).IsOnTime)
}

func TestCompleteStopRejectsStopOfAnotherWorker(t *testing.T) {
	f := newFixture(t)

	f.admin.AddWorker("Bruno").Post(getStopPath(f.planStop("10:00"), "complete"), nil).RequireError(api.ErrorCodeNotFound)
}

func TestCompleteStopIsAcceptedAfterPlanExpires(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.admin.ExpirePlan()

	assert.Equal(t, api.StopStateDone, f.worker.CompleteStop(stop.ID).State)
}

func TestOfflineOutcomeCountsForMissedStop(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.runJobsOn(tomorrow, "08:00")

	f.completeStopAt(stop, servertest.GetLocalTime("09:58")).RequireStatus(http.StatusOK)

	actual := f.listStops()[0]
	assert.Equal(t, api.StopStateDone, actual.State)
	assert.Equal(t, new(true), actual.IsOnTime)
}

func TestOfflineOutcomeCountsForRemovedStop(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.planStop("11:00")

	f.worker.CompleteStop(stop.ID)

	assert.Equal(t, []api.StopState{api.StopStateDone, api.StopStatePending}, listStates(f.listStops()))
}

func TestOfflineOutcomeReturnsTransferredStopToItsAuthor(t *testing.T) {
	f := newFixture(t)
	stop, target := f.planTransferredStop()

	f.worker.CompleteStop(stop.ID)

	assert.Equal(t, []api.StopState{api.StopStateDone}, listStates(f.listStops()))
	assert.Empty(t, f.admin.GetItinerary(target, today).Stops)
}

func TestOfflineOutcomeNotifiesWorkerWhoLosesTransferredStop(t *testing.T) {
	f := newFixture(t)
	stop, target := f.planTransferredStop()

	f.worker.CompleteStop(stop.ID)

	assert.Equal(t, []string{"New route", "Your route was cleared"}, listTitles(target.ListNotifications()))
}

func TestOutcomeCountsDuringConcurrentTransfer(t *testing.T) {
	f := newFixture(t)
	target := f.admin.AddWorker("Bruno")

	for _, stop := range f.planStops(slices.Repeat([]string{"10:00"}, 10)...) {
		var group sync.WaitGroup
		group.Go(func() { f.transferStop(stop, target) })
		group.Go(func() { f.worker.Post(getStopPath(stop, "complete"), nil) })
		group.Wait()
	}

	assert.Equal(t, slices.Repeat([]api.StopState{api.StopStateDone}, 10), listStates(f.listStops()))
}

func TestOfflineFailureDoesNotReplaceDeliveryOfAnotherWorker(t *testing.T) {
	f := newFixture(t)
	stop, target := f.planTransferredStop()
	expected := target.CompleteStop(stop.ID)

	f.failStop(stop)

	assert.Equal(t, []api.Stop{expected}, f.admin.GetItinerary(target, today).Stops)
}

func TestFailStopStoresReasonNoteAndTapTime(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	failure := api.StopFailure{Reason: api.StopFailureReasonNoAccess, Note: new("Gate locked"), FailedAt: new(f.Now())}
	f.AdvanceTime(time.Hour)

	f.worker.Post(getStopPath(stop, "fail"), failure).RequireStatus(http.StatusOK)

	stop.State, stop.FailureReason = api.StopStateFailed, &failure.Reason
	stop.Note, stop.DoneAt = "Gate locked", failure.FailedAt
	assert.Equal(t, []api.Stop{stop}, f.listStops())
}

func TestFailStopAlertsOnceWhenRepeated(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")

	f.failStop(stop)
	f.failStop(stop)

	assert.Len(t, f.admin.ListAlerts(api.AlertTypeStopFailed), 1)
}

func TestFailureAlertKeepsReasonAfterLaterDelivery(t *testing.T) {
	f := newFixture(t)
	stop := f.failStop(f.planStop("10:00"))

	require.Equal(t, api.StopStateDone, f.worker.CompleteStop(stop.ID).State)

	assert.Equal(t, new(api.StopFailureReasonClosed), f.admin.ListAlerts(api.AlertTypeStopFailed)[0].FailureReason)
}

func TestReopenStopRestoresPendingStop(t *testing.T) {
	f := newFixture(t)
	expected := f.planStop("10:00")
	f.worker.CompleteStop(expected.ID)

	assert.Equal(t, expected, f.reopenStop(expected))
}

func TestReopenStopRetractsFailureAlertAndNotification(t *testing.T) {
	f := newFixture(t)

	f.reopenStop(f.failStop(f.planStop("10:00")))

	assert.Empty(t, f.admin.ListAlerts(api.AlertTypeStopFailed))
	assert.Empty(t, f.admin.ListNotifications())
}

func TestReopenStopRepeatsNoLateAlert(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.runJobsAt("10:11")
	f.worker.CompleteStop(stop.ID)

	f.reopenStop(stop)
	f.runJobsAt("10:12")

	assert.Len(t, f.admin.ListAlerts(api.AlertTypeLate), 1)
}

func TestReopenStopRepeatsNoLateAlertOfPreviousWorker(t *testing.T) {
	f := newFixture(t)
	stop, target := f.planStop("10:00"), f.admin.AddWorker("Bruno")
	f.runJobsAt("10:11")
	f.transferStop(stop, target).RequireStatus(http.StatusOK)
	target.CompleteStop(stop.ID)

	target.Post(getStopPath(stop, "reopen"), nil).RequireStatus(http.StatusOK)

	assert.Len(t, f.admin.ListAlerts(api.AlertTypeLate), 1)
}

func TestReopenStopRepeatsNoLateAlertForNextWorker(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.runJobsAt("10:11")
	f.transferStop(stop, f.admin.AddWorker("Bruno")).RequireStatus(http.StatusOK)
	f.worker.Post(getStopPath(stop, "complete"), api.StopCompletion{DoneAt: &stop.DueAt}).RequireStatus(http.StatusOK)

	f.reopenStop(stop)

	assert.Len(t, f.admin.ListAlerts(api.AlertTypeLate), 1)
}

func TestReopenStopAlertsIfOnlyItsOutcomeKeptTransferredStopOnTime(t *testing.T) {
	f := newFixture(t)
	stop, target := f.planStop("10:00"), f.admin.AddWorker("Bruno")
	f.transferStop(stop, target).RequireStatus(http.StatusOK)
	target.CompleteStop(stop.ID)
	f.runJobsAt("10:11")

	target.Post(getStopPath(stop, "reopen"), nil).RequireStatus(http.StatusOK)

	assert.Len(t, f.admin.ListAlerts(api.AlertTypeLate), 1)
}

func TestReopenStopRestoresRemoval(t *testing.T) {
	f := newFixture(t)
	stop := f.planStop("10:00")
	f.saveStops()
	f.worker.CompleteStop(stop.ID)

	f.reopenStop(stop)

	assert.Empty(t, f.listStops())
}

func TestReopenStopRestoresTransfer(t *testing.T) {
	f := newFixture(t)
	stop, target := f.planTransferredStop()
	expected := f.admin.GetItinerary(target, today).Stops
	f.worker.CompleteStop(stop.ID)

	f.reopenStop(stop)

	assert.Equal(t, expected, f.admin.GetItinerary(target, today).Stops)
}

func TestSetStopNoteShowsNoteToAdmin(t *testing.T) {
	f := newFixture(t)
	update := api.StopNoteUpdate{Note: `Left with "Ñato" at 2\B`}

	f.worker.Put(getStopPath(f.planStop("10:00"), "note"), update).RequireStatus(http.StatusOK)

	assert.Equal(t, update.Note, f.listStops()[0].Note)
}
