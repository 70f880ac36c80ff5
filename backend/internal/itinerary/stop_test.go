package itinerary_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/itinerary"
)

var (
	tuesday   = time.Date(2026, time.March, 10, 0, 0, 0, 0, time.UTC)
	startTime = tuesday.Add(9 * time.Hour)
	workerID  = uuid.New()
)

func getPoint(northM float64) geo.Point {
	return geo.Point{Lat: 40 + northM/geo.MetersPerDegree, Lon: -3}
}

// newStop returns a pending stop of workerID that is due dueIn after startTime.
func newStop(northM float64, dueIn time.Duration) *itinerary.Stop {
	position := getPoint(northM)
	place := api.Place{ID: uuid.New(), Lat: position.Lat, Lon: position.Lon, RadiusM: 150}
	stop := itinerary.NewStop(place, startTime.Add(dueIn), "")
	stop.Key = itinerary.Key{MembershipID: workerID, Date: tuesday}
	stop.AssignedMembershipIDs = []uuid.UUID{workerID}
	return stop
}

func TestReopenRestoresStateWithoutOutcome(t *testing.T) {
	for expected, testCase := range map[api.StopState]struct {
		arrivedAt *time.Time
		now       time.Time
	}{
		api.StopStatePending: {now: startTime.Add(10 * time.Minute)},
		api.StopStateLate:    {now: startTime.Add(11 * time.Minute)},
		api.StopStateMissed:  {now: startTime.Add(24 * time.Hour)},
		api.StopStateArrived: {now: startTime.Add(24 * time.Hour), arrivedAt: &startTime},
	} {
		t.Run(string(expected), func(t *testing.T) {
			stop := newStop(0, 0)
			stop.ArrivedAt = testCase.arrivedAt
			stop.Complete(workerID, startTime)

			stop.Reopen(workerID, testCase.now, testCase.now.Truncate(24*time.Hour))

			assert.Equal(t, expected, stop.State)
		})
	}
}

func TestReopenKeepsOutcomeOfAnotherWorker(t *testing.T) {
	stop := newStop(0, 0)
	stop.Complete(workerID, startTime)

	stop.Reopen(uuid.New(), startTime, tuesday)

	assert.Equal(t, api.StopStateDone, stop.State)
}

func TestCompleteReplacesFailureOfAnotherWorker(t *testing.T) {
	stop, otherWorkerID := newStop(0, 0), uuid.New()
	stop.Fail(workerID, startTime, api.StopFailureReasonClosed)

	stop.Complete(otherWorkerID, startTime)

	assert.Equal(t, api.StopStateDone, stop.State)
	assert.Equal(t, otherWorkerID, stop.Key.MembershipID)
	assert.Nil(t, stop.FailureReason)
}

func TestFailKeepsFirstTimeWhenRepeated(t *testing.T) {
	stop := newStop(0, 0)
	stop.Fail(workerID, startTime, api.StopFailureReasonClosed)

	stop.Fail(workerID, startTime.Add(time.Hour), api.StopFailureReasonClosed)

	assert.Equal(t, &startTime, stop.DoneAt)
}

func TestSetNoteKeepsNoteOfAnotherWorkersOutcome(t *testing.T) {
	stop := newStop(0, 0)
	stop.Complete(workerID, startTime)
	stop.SetNote(workerID, "Left at reception")

	stop.SetNote(uuid.New(), "Nobody there")

	assert.Equal(t, "Left at reception", stop.Note)
}
