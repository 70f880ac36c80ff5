package routing

import (
	"cmp"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
)

const (
	// distanceExponent is below 1 because longer legs use faster roads and detour less.
	distanceExponent = 0.75

	// defaultPace covers 5 km of straight line at about 25 km/h.
	defaultPace        = Pace(210 * time.Second)
	minPace            = Pace(time.Minute)
	maxPace            = Pace(30 * time.Minute)
	defaultServiceTime = 5 * time.Minute

	// A fitted value is blended with its prior as if the prior had this many samples.
	companyPriorWeight = 10
	placePriorWeight   = 2

	// A leg that took longer than this multiple of its estimate is assumed to include a break or a wait.
	maxDurationRatio  = 1.5
	fitIterationCount = 5
)

// Pace is the travel time of a leg with a straight-line length of 1 km.
type Pace time.Duration

// EstimateTravelTime returns the travel time of a leg with the straight-line length distanceM.
func (p Pace) EstimateTravelTime(distanceM float64) time.Duration {
	return time.Duration(float64(p) * scaleDistance(distanceM)).Round(time.Second)
}

// Leg is a past interval from the arrival at one stop to the arrival at the next.
type Leg struct {
	OriginPlaceID uuid.UUID
	DistanceM     float64
	// Duration covers the service at the origin and the travel.
	Duration time.Duration
}

// Estimator holds a company's pace and service times.
type Estimator struct {
	Pace Pace
	// DefaultServiceTime applies to a place that is not in ServiceTimes.
	DefaultServiceTime time.Duration
	ServiceTimes       map[uuid.UUID]time.Duration
}

// NewDefaultEstimator returns the estimator of a company with no history.
func NewDefaultEstimator() Estimator {
	return Estimator{Pace: defaultPace, DefaultServiceTime: defaultServiceTime}
}

// FitEstimator fits an estimator to a company's past legs. With few legs it stays close to the defaults.
func FitEstimator(legs []Leg) Estimator {
	legs = slices.DeleteFunc(slices.Clone(legs), func(leg Leg) bool { return leg.DistanceM <= 0 || leg.Duration < 0 })
	initialFit := fitMedians(legs)
	return fitMedians(slices.DeleteFunc(legs, func(leg Leg) bool {
		estimate := initialFit.EstimateLegDuration(leg.OriginPlaceID, leg.DistanceM)
		return leg.Duration.Seconds() > maxDurationRatio*estimate.Seconds()
	}))
}

// GetServiceTime returns the time that a worker is expected to spend at a place.
func (e Estimator) GetServiceTime(placeID uuid.UUID) time.Duration {
	if serviceTime, exists := e.ServiceTimes[placeID]; exists {
		return serviceTime
	}
	return e.DefaultServiceTime
}

// EstimateLegDuration returns the time from the arrival at a place to the arrival at a stop distanceM away.
func (e Estimator) EstimateLegDuration(originPlaceID uuid.UUID, distanceM float64) time.Duration {
	return e.GetServiceTime(originPlaceID) + e.Pace.EstimateTravelTime(distanceM)
}

// fitMedians alternates between the service times that the pace leaves and the pace that the service times leave.
func fitMedians(legs []Leg) Estimator {
	estimator := NewDefaultEstimator()
	if len(legs) == 0 {
		return estimator
	}
	for range fitIterationCount {
		estimator = fitServiceTimes(legs, fitPace(legs, estimator))
	}
	return estimator
}

// fitPace returns the median pace weighted by distance, since a short leg says little about speed.
func fitPace(legs []Leg, estimator Estimator) Pace {
	type sample struct{ pace, weight float64 }
	samples := make([]sample, len(legs))
	totalWeight := 0.0
	for index, leg := range legs {
		weight := scaleDistance(leg.DistanceM)
		samples[index] = sample{float64(leg.Duration-estimator.GetServiceTime(leg.OriginPlaceID)) / weight, weight}
		totalWeight += weight
	}
	slices.SortFunc(samples, func(left, right sample) int { return cmp.Compare(left.pace, right.pace) })

	medianIndex := 0
	for weight := samples[0].weight; weight < totalWeight/2; weight += samples[medianIndex].weight {
		medianIndex++
	}
	median := min(max(samples[medianIndex].pace, float64(minPace)), float64(maxPace))
	return Pace(blendWithPrior(time.Duration(median), len(legs), time.Duration(defaultPace), companyPriorWeight))
}

func fitServiceTimes(legs []Leg, pace Pace) Estimator {
	samples := make([]time.Duration, len(legs))
	samplesByPlace := map[uuid.UUID][]time.Duration{}
	for index, leg := range legs {
		samples[index] = max(0, leg.Duration-pace.EstimateTravelTime(leg.DistanceM))
		samplesByPlace[leg.OriginPlaceID] = append(samplesByPlace[leg.OriginPlaceID], samples[index])
	}

	companyTime := blendWithPrior(ComputeMedian(samples), len(samples), defaultServiceTime, companyPriorWeight)
	serviceTimes := make(map[uuid.UUID]time.Duration, len(samplesByPlace))
	for placeID, placeSamples := range samplesByPlace {
		serviceTimes[placeID] = blendWithPrior(ComputeMedian(placeSamples), len(placeSamples), companyTime, placePriorWeight)
	}
	return Estimator{Pace: pace, DefaultServiceTime: companyTime, ServiceTimes: serviceTimes}
}

// ComputeMedian returns the median of durations, which must not be empty.
func ComputeMedian(durations []time.Duration) time.Duration {
	sorted := slices.Sorted(slices.Values(durations))
	return (sorted[(len(sorted)-1)/2] + sorted[len(sorted)/2]) / 2
}

func blendWithPrior(value time.Duration, sampleCount int, prior time.Duration, priorWeight int) time.Duration {
	sampleShare := float64(sampleCount) / float64(sampleCount+priorWeight)
	return (prior + time.Duration(float64(value-prior)*sampleShare)).Round(time.Second)
}

func scaleDistance(distanceM float64) float64 {
	return math.Pow(distanceM/1000, distanceExponent)
}
