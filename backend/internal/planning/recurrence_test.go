package planning_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
)

const (
	tuesday   = 2
	wednesday = 3
	sunday    = 7

	nextTuesday          = "2026-03-17"
	secondTuesday        = "2026-03-24"
	tuesdayBeyondHorizon = "2026-05-12"
)

func (f *fixture) setRecurrence(date string, weekdays ...int) api.Itinerary {
	f.T.Helper()
	recurrence := api.Recurrence{Weekdays: append([]int{}, weekdays...)}
	path := servertest.GetItineraryPath(f.worker, date) + "/recurrence"
	return servertest.Decode[api.Itinerary](f.admin.Put(path, recurrence))
}

func (f *fixture) planStopOn(date, dueTime string) {
	f.T.Helper()
	f.admin.SaveItinerary(f.worker, date, api.StopInput{PlaceID: f.place.ID, DueAt: servertest.GetLocalTimeOn(date, dueTime)})
}

// newRecurrenceFixture repeats a stop at 10:00 every Tuesday.
func newRecurrenceFixture(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t)
	f.planStop("10:00")
	f.setRecurrence(today, tuesday)
	return f
}

func TestRecurrenceRepeatsStopsOnChosenWeekdays(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")

	f.setRecurrence(today, tuesday, sunday)

	for date, expected := range map[string][]string{
		today: {"10:00"}, tomorrow: {}, "2026-03-15": {"10:00"}, "2026-03-16": {}, nextTuesday: {"10:00"},
	} {
		assert.Equal(t, expected, listDueTimes(f.listStopsOn(date)), date)
	}
}

func TestRecurrenceWeekdaysAppearOnSourceAndOccurrences(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")

	f.setRecurrence(today, sunday, wednesday)

	for date, expected := range map[string][]int{
		"2026-03-08": {}, today: {wednesday, sunday}, tomorrow: {wednesday, sunday}, nextTuesday: {},
	} {
		assert.Equal(t, expected, f.admin.GetItinerary(f.worker, date).RepeatWeekdays, date)
	}
}

func TestRecurrenceNotifiesWorkerOnlyWhenItIsSet(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")

	f.setRecurrence(today, wednesday)
	f.runJobsOn(tomorrow, "08:00")

	assert.Equal(t, []string{"New route", "Your routes changed"}, listTitles(f.worker.ListNotifications()))
}

func TestTwoReplicasExtendRecurrenceOnce(t *testing.T) {
	f := newRecurrenceFixture(t)
	f.SetTime(servertest.GetLocalTimeOn("2026-04-14", "08:00"))

	f.runJobsOnTwoReplicas()

	assert.Equal(t, 1, f.CountRows("stops WHERE date = $1", tuesdayBeyondHorizon))
}

func TestRecurrenceGeneratesNoStopThatIsAlreadyDue(t *testing.T) {
	f := newRecurrenceFixture(t)

	f.runJobsOn(tuesdayBeyondHorizon, "15:00")

	assert.Zero(t, f.CountRows("stops WHERE date BETWEEN '2026-04-08' AND $1", tuesdayBeyondHorizon))
}

func TestRecurrenceIsNotExtendedAfterPlanExpires(t *testing.T) {
	f := newRecurrenceFixture(t)
	f.admin.ExpirePlan()

	f.runJobsOn("2026-04-14", "08:00")

	assert.Zero(t, f.CountRows("stops WHERE date = $1", tuesdayBeyondHorizon))
}

func TestRecurrenceDoesNotRefillClearedDate(t *testing.T) {
	f := newRecurrenceFixture(t)

	f.admin.SaveItinerary(f.worker, nextTuesday)
	f.runJobsOn(nextTuesday, "08:00")

	assert.Empty(t, f.listStopsOn(nextTuesday))
}

func TestRecurrenceIgnoresLaterEditOfSourceDate(t *testing.T) {
	f := newRecurrenceFixture(t)

	f.planStop("15:00")
	f.runJobsOn(nextTuesday, "08:00")

	assert.Equal(t, []string{"10:00"}, listDueTimes(f.listStopsOn("2026-04-14")))
}

func TestRecurrenceSetFromEditedOccurrenceReplacesLaterOnes(t *testing.T) {
	f := newRecurrenceFixture(t)
	f.planStopOn(nextTuesday, "15:00")

	f.setRecurrence(nextTuesday, tuesday)

	assert.Equal(t, []string{"15:00"}, listDueTimes(f.listStopsOn(secondTuesday)))
}

func TestRecurrencesOnDifferentWeekdaysCoexist(t *testing.T) {
	f := newRecurrenceFixture(t)
	f.planStopOn(tomorrow, "15:00")

	f.setRecurrence(tomorrow, wednesday)

	assert.Equal(t, []string{"10:00"}, listDueTimes(f.listStopsOn(nextTuesday)))
	assert.Equal(t, []string{"15:00"}, listDueTimes(f.listStopsOn("2026-03-18")))
}

func TestRecurrenceReplacesEarlierOneOnSameWeekday(t *testing.T) {
	f := newRecurrenceFixture(t)
	f.planStopOn(tomorrow, "15:00")

	f.setRecurrence(tomorrow, tuesday)

	assert.Equal(t, []string{"15:00"}, listDueTimes(f.listStopsOn(nextTuesday)))
}

func TestEndingRecurrenceKeepsStopsPlannedByHand(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	f.planStopOn(nextTuesday, "15:00")
	f.setRecurrence(today, tuesday)

	ended := f.setRecurrence(today)

	assert.Empty(t, ended.RepeatWeekdays)
	assert.Equal(t, []string{"15:00"}, listDueTimes(f.listStopsOn(nextTuesday)))
}

func TestEndingRecurrenceBeyondHorizonKeepsOccurrencesUpToThatDate(t *testing.T) {
	f := newRecurrenceFixture(t)

	f.setRecurrence(tuesdayBeyondHorizon)
	f.runJobsOn("2026-05-11", "08:00")

	assert.Equal(t, 1, f.CountRows("stops WHERE date >= $1", tuesdayBeyondHorizon))
}

func TestRemovingWorkerEndsRecurrence(t *testing.T) {
	f := newRecurrenceFixture(t)

	f.removeWorker(f.worker)
	f.runJobsOn(nextTuesday, "08:00")

	assert.Zero(t, f.CountRows("stops WHERE date > $1 AND is_visible", today))
}

func TestRecurrenceRejectsItineraryWithoutStops(t *testing.T) {
	f := newFixture(t)

	response := f.admin.Put(f.getItineraryPath("/recurrence"), api.Recurrence{Weekdays: []int{tuesday}})

	response.RequireError(api.ErrorCodeInvalidRequest)
}
