package planning_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
)

func TestRecurrenceIsRejectedIfLaterDateIsFull(t *testing.T) {
	for _, fullDate := range []string{secondTuesday, tuesdayBeyondHorizon} {
		t.Run(fullDate, func(t *testing.T) {
			f := newFixture(t)
			f.planStop("10:00")
			f.fillItinerary(f.worker, fullDate)

			response := f.admin.Put(f.getItineraryPath("/recurrence"), api.Recurrence{Weekdays: []int{tuesday}})

			assert.Contains(t, response.RequireError(api.ErrorCodeStopLimitExceeded).Detail, fullDate)
			assert.Empty(t, f.listStopsOn(nextTuesday))
		})
	}
}

func TestEditCannotFillDateThatRecurrenceWillExtend(t *testing.T) {
	f := newRecurrenceFixture(t)
	f.fillItinerary(f.worker, today)

	f.copyItinerary(f.worker, tuesdayBeyondHorizon).RequireError(api.ErrorCodeStopLimitExceeded)
}

func TestStopsThatRecurrenceRepeatsCountOnceTowardLimit(t *testing.T) {
	f := newFixture(t)
	f.fillItinerary(f.worker, today)
	f.copyItinerary(f.worker, nextTuesday).RequireStatus(http.StatusOK)

	f.setRecurrence(today, tuesday)

	assert.Len(t, f.listStopsOn(nextTuesday), 50)
}

func TestTimeZoneChangeCannotOverfillDateThatRecurrenceWillExtend(t *testing.T) {
	f := newFixture(t)
	f.fillItinerary(f.worker, today)
	f.copyItinerary(f.worker, tuesdayBeyondHorizon).RequireStatus(http.StatusOK)
	f.setRecurrence(today, tuesday)

	response := f.admin.Patch("/company", api.CompanyUpdate{TimeZone: new("America/Lima")})

	assert.Contains(t, response.RequireError(api.ErrorCodeStopLimitExceeded).Detail, tuesdayBeyondHorizon)
}
