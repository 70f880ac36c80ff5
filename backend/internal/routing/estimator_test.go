package routing_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jornada/internal/routing"
)

const bicyclePace = routing.Pace(7 * time.Minute)

func newLegs(placeID uuid.UUID, count int, serviceTime time.Duration) []routing.Leg {
	legs := make([]routing.Leg, count)
	for index := range legs {
		distanceM := float64(int(100) << (index % 7))
		legs[index] = routing.Leg{
			OriginPlaceID: placeID,
			DistanceM:     distanceM,
			Duration:      serviceTime + bicyclePace.EstimateTravelTime(distanceM),
		}
	}
	return legs
}

func TestFitEstimatorReturnsDefaultsWithoutHistory(t *testing.T) {
	assert.Equal(t, routing.NewDefaultEstimator(), routing.FitEstimator(nil))
}

func TestFitEstimatorIgnoresLegsWithoutDistance(t *testing.T) {
	legs := []routing.Leg{{OriginPlaceID: uuid.New(), Duration: time.Minute}}

	assert.Equal(t, routing.NewDefaultEstimator(), routing.FitEstimator(legs))
}

func TestFitEstimatorSeparatesPaceFromServiceTime(t *testing.T) {
	estimator := routing.FitEstimator(newLegs(uuid.New(), 700, 12*time.Minute))

	assert.InDelta(t, 7, estimator.Pace.EstimateTravelTime(1000).Minutes(), 0.3)
	assert.InDelta(t, 12, estimator.GetServiceTime(uuid.New()).Minutes(), 0.3)
}

func TestFitEstimatorLearnsServiceTimeOfSlowPlace(t *testing.T) {
	slowPlaceID := uuid.New()
	legs := append(newLegs(uuid.New(), 700, 4*time.Minute), newLegs(slowPlaceID, 20, 40*time.Minute)...)

	assert.InDelta(t, 40, routing.FitEstimator(legs).GetServiceTime(slowPlaceID).Minutes(), 4)
}

func TestFitEstimatorIgnoresLegThatIncludesBreak(t *testing.T) {
	lunchPlaceID := uuid.New()
	legs := append(newLegs(uuid.New(), 700, 4*time.Minute), newLegs(lunchPlaceID, 1, time.Hour)...)

	assert.InDelta(t, 4, routing.FitEstimator(legs).GetServiceTime(lunchPlaceID).Minutes(), 0.3)
}

func TestFitEstimatorStaysNearDefaultsAfterOneLeg(t *testing.T) {
	legs := []routing.Leg{{OriginPlaceID: uuid.New(), DistanceM: 1000, Duration: 15 * time.Minute}}

	expected := routing.NewDefaultEstimator().EstimateLegDuration(uuid.New(), 3000)
	actual := routing.FitEstimator(legs).EstimateLegDuration(uuid.New(), 3000)

	assert.InDelta(t, expected.Minutes(), actual.Minutes(), 2)
}
