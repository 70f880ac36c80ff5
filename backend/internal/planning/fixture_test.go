package planning_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

const (
	today    = servertest.Today
	tomorrow = servertest.Tomorrow
)

// fixture is a Pro company at 09:00 with the worker Ana and the place Bakery at 0 m.
type fixture struct {
	*servertest.Server
	admin  *servertest.Client
	worker *servertest.Client
	place  api.Place
	shift  api.Shift
}

// newFixture also marks the test as parallel.
func newFixture(t *testing.T, options ...servertest.Option) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{Server: servertest.New(t, options...)}
	f.admin = f.CreateCompany(api.PlanPro)
	f.worker = f.admin.AddWorker("Ana")
	f.place = f.admin.CreatePlace("Bakery", 0)
	return f
}

// planStops replaces today's itinerary with one stop at the place for each due time.
func (f *fixture) planStops(dueTimes ...string) []api.Stop {
	f.T.Helper()
	inputs := make([]api.StopInput, len(dueTimes))
	for index, dueTime := range dueTimes {
		inputs[index] = servertest.NewStopInput(f.place, dueTime)
	}
	return f.saveStops(inputs...)
}

func (f *fixture) planStop(dueTime string) api.Stop {
	f.T.Helper()
	return f.planStops(dueTime)[0]
}

func (f *fixture) saveStops(inputs ...api.StopInput) []api.Stop {
	f.T.Helper()
	return f.admin.SaveItinerary(f.worker, today, inputs...).Stops
}

// newStopAt creates a place northM meters north of Bakery and returns a stop at it.
func (f *fixture) newStopAt(northM float64, dueTime string) api.StopInput {
	f.T.Helper()
	return servertest.NewStopInput(f.admin.CreatePlace(fmt.Sprintf("%.0f m", northM), northM), dueTime)
}

func (f *fixture) listStops() []api.Stop {
	f.T.Helper()
	return f.listStopsOn(today)
}

func (f *fixture) listStopsOn(date string) []api.Stop {
	f.T.Helper()
	return f.admin.GetItinerary(f.worker, date).Stops
}

func (f *fixture) listItineraries() []api.ItinerarySummary {
	f.T.Helper()
	return servertest.Decode[api.ItinerarySummaryList](f.admin.Get("/itineraries?date=" + today)).Itineraries
}

func (f *fixture) getProgress() *api.ItineraryProgress {
	f.T.Helper()
	return f.listItineraries()[0].Progress
}

func (f *fixture) getItineraryPath(suffix string) string {
	return servertest.GetItineraryPath(f.worker, today) + suffix
}

func (f *fixture) transferStop(stop api.Stop, target *servertest.Client) *servertest.Response {
	f.T.Helper()
	transfer := api.StopTransfer{MembershipID: target.MembershipID, StopIds: []api.ID{stop.ID}}
	return f.admin.Post(f.getItineraryPath("/transfers"), transfer)
}

func (f *fixture) removeWorker(worker *servertest.Client) {
	f.T.Helper()
	f.admin.Delete("/members/" + worker.MembershipID.String()).RequireStatus(http.StatusNoContent)
}

func (f *fixture) failStop(stop api.Stop) api.Stop {
	f.T.Helper()
	failure := api.StopFailure{Reason: api.StopFailureReasonClosed}
	return servertest.Decode[api.Stop](f.worker.Post(getStopPath(stop, "fail"), failure))
}

func (f *fixture) reopenStop(stop api.Stop) api.Stop {
	f.T.Helper()
	return servertest.Decode[api.Stop](f.worker.Post(getStopPath(stop, "reopen"), nil))
}

func (f *fixture) setLocalTime(timeOfDay string) {
	f.SetTime(servertest.GetLocalTime(timeOfDay))
}

func (f *fixture) runJobsAt(timeOfDay string) {
	f.T.Helper()
	f.runJobsOn(today, timeOfDay)
}

func (f *fixture) runJobsOn(date, timeOfDay string) {
	f.T.Helper()
	f.SetTime(servertest.GetLocalTimeOn(date, timeOfDay))
	f.RunJobs()
}

func (f *fixture) runJobsOnTwoReplicas() {
	f.T.Helper()
	replica := f.StartReplica()
	var group sync.WaitGroup
	group.Go(f.RunJobs)
	group.Go(replica.RunJobs)
	group.Wait()
}

func (f *fixture) startShift() {
	f.T.Helper()
	f.shift = servertest.Decode[api.Shift](f.worker.Post("/shifts", nil))
}

// uploadTrack uploads points that are 30 s apart from startAt, each the given meters north of Bakery.
func (f *fixture) uploadTrack(startAt time.Time, northMeters ...float64) {
	f.T.Helper()
	batch := api.PointBatch{ShiftID: f.shift.ID}
	for index, northM := range northMeters {
		recordedAt := startAt.Add(time.Duration(index) * 30 * time.Second)
		batch.Points = append(batch.Points, trackingtest.NewPointAt(recordedAt, northM))
	}
	servertest.Decode[api.PointBatchResult](f.worker.Post("/points/batch", batch))
}

// recordTrack uploads a track that starts now, and moves the clock to its last point.
func (f *fixture) recordTrack(northMeters ...float64) {
	f.T.Helper()
	startAt := f.Now()
	f.AdvanceTime(time.Duration(len(northMeters)-1) * 30 * time.Second)
	f.uploadTrack(startAt, northMeters...)
}

func getStopPath(stop api.Stop, action string) string {
	return fmt.Sprintf("/stops/%s/%s", stop.ID, action)
}

func getPlacePath(place api.Place) string {
	return "/places/" + place.ID.String()
}

// editStop returns the input that keeps stop, due at dueTime.
func editStop(stop api.Stop, dueTime string) api.StopInput {
	return api.StopInput{ID: &stop.ID, PlaceID: stop.PlaceID, DueAt: servertest.GetLocalTime(dueTime)}
}

func mapSlice[T, R any](values []T, convert func(T) R) []R {
	results := make([]R, len(values))
	for index, value := range values {
		results[index] = convert(value)
	}
	return results
}

func listStates(stops []api.Stop) []api.StopState {
	return mapSlice(stops, func(stop api.Stop) api.StopState { return stop.State })
}

func listDueTimes(stops []api.Stop) []string {
	return mapSlice(stops, func(stop api.Stop) string { return formatLocalTime(stop.DueAt) })
}

func formatLocalTime(instant time.Time) string {
	return instant.In(time.FixedZone(servertest.TimeZone, -3*60*60)).Format("15:04")
}
