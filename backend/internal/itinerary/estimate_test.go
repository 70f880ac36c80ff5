package itinerary_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/itinerary"
	"jornada/internal/routing"
)

// estimator takes 4 minutes for a leg of 1 km and 5 minutes at a stop.
var estimator = routing.Estimator{Pace: routing.Pace(4 * time.Minute), DefaultServiceTime: 5 * time.Minute}

// estimateTimeTo returns the time until a worker at 0 m reaches target, which is one of stops.
func estimateTimeTo(target *itinerary.Stop, stops ...*itinerary.Stop) time.Duration {
	itinerary.AddArrivalEstimates(stops, estimator, getPoint(0), startTime)
	return target.EstimatedArrivalAt.Sub(startTime)
}

func newArrivedStop(northM float64, elapsed time.Duration) *itinerary.Stop {
	stop := newStop(northM, 0)
	stop.State, stop.ArrivedAt = api.StopStateArrived, new(startTime.Add(-elapsed))
	return stop
}

func newLateStop(northM float64) *itinerary.Stop {
	stop := newStop(northM, -time.Hour)
	stop.State = api.StopStateLate
	return stop
}

func TestEstimateIncludesRemainingServiceAtCurrentStop(t *testing.T) {
	next := newStop(1000, time.Hour)

	assert.Equal(t, 7*time.Minute, estimateTimeTo(next, newArrivedStop(0, 2*time.Minute), next))
}

func TestEstimateStartsNowAfterServiceTimeHasElapsed(t *testing.T) {
	next := newStop(1000, time.Hour)

	assert.Equal(t, 4*time.Minute, estimateTimeTo(next, newArrivedStop(0, time.Hour), next))
}

func TestEstimateExcludesServiceAtStopThatWorkerLeft(t *testing.T) {
	next := newStop(1000, time.Hour)

	assert.Equal(t, 4*time.Minute, estimateTimeTo(next, newArrivedStop(-500, time.Minute), next))
}

func TestEstimateIncludesLateStopThatIsNext(t *testing.T) {
	last := newStop(2000, time.Hour)

	assert.Equal(t, 13*time.Minute, estimateTimeTo(last, newLateStop(1000), last))
}

func TestEstimateExcludesReturnToSkippedLateStop(t *testing.T) {
	done, next := newStop(0, 0), newStop(1000, time.Hour)
	done.Complete(workerID, startTime)

	assert.Equal(t, 4*time.Minute, estimateTimeTo(next, newLateStop(-9000), done, next))
}

func TestStopIsAtRiskOnlyBeyondTenMinutes(t *testing.T) {
	for dueIn, expected := range map[time.Duration]bool{-6 * time.Minute: false, -6*time.Minute - time.Second: true} {
		stop := newStop(1000, dueIn)

		estimateTimeTo(stop, stop)

		assert.Equal(t, expected, stop.IsAtRisk, "due in %s", dueIn)
	}
}

func TestLateStopIsNotAtRisk(t *testing.T) {
	stop := newLateStop(1000)

	estimateTimeTo(stop, stop)

	assert.False(t, stop.IsAtRisk)
}

func TestPredictionAlertsAgainOnlyAfterDelayFallsToFiveMinutes(t *testing.T) {
	var prediction itinerary.Prediction
	var alertedDelays []int

	for _, delayMinutes := range []int{8, 11, 9, 12, 5, 13} {
		stop := newStop(0, -time.Duration(delayMinutes)*time.Minute)
		estimateTimeTo(stop, stop)
		if prediction.ApplyEstimates([]*itinerary.Stop{stop}) != nil {
			alertedDelays = append(alertedDelays, delayMinutes)
		}
	}

	assert.Equal(t, []int{11, 13}, alertedDelays)
}
