package itinerary

import (
	"slices"
	"time"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/routing"
)

// recoveryTolerance is below LateTolerance, so that an estimate that oscillates around the limit is one delay.
const recoveryTolerance = 5 * time.Minute

// Prediction is the stored result of the latest arrival estimates of an itinerary.
type Prediction struct {
	Key
	// DelaySeconds is the largest delay among the stops at risk, in whole minutes, or 0.
	DelaySeconds int
	// IsAlerted is true from a latePredicted alert until the worker is back on schedule.
	IsAlerted bool
}

// AddArrivalEstimates sets EstimatedArrivalAt and IsAtRisk on the stops that await arrival, for a worker who is at
// position at now. stops is in planned order.
func AddArrivalEstimates(stops []*Stop, estimator routing.Estimator, position geo.Point, now time.Time) {
	remaining := listRemainingStops(stops)
	route := Route{
		Origin: &position, StartAt: estimateDeparture(stops, estimator, position, now), Stops: remaining, Estimator: estimator,
	}
	for index, arrivalAt := range route.EstimateSchedule().ArrivalTimes {
		stop := remaining[index]
		stop.EstimatedArrivalAt = &arrivalAt
		stop.IsAtRisk = stop.State == api.StopStatePending && stop.IsOverdue(arrivalAt)
	}
}

// listRemainingStops returns the stops that await arrival, in the order in which the worker is expected to visit them.
// A late stop before a finished one was skipped and goes last; a return to it would put the other stops at risk.
func listRemainingStops(stops []*Stop) []*Stop {
	var remaining, skipped []*Stop
	for index, stop := range stops {
		switch {
		case stop.State == api.StopStateLate && slices.ContainsFunc(stops[index:], (*Stop).IsFinished):
			skipped = append(skipped, stop)
		case stop.IsAwaitingArrival():
			remaining = append(remaining, stop)
		}
	}
	return append(remaining, skipped...)
}

// estimateDeparture returns the end of the service at the stop where the worker is, or now.
func estimateDeparture(stops []*Stop, estimator routing.Estimator, position geo.Point, now time.Time) time.Time {
	departureAt := now
	for _, stop := range stops {
		area := geo.Circle{Center: stop.GetPosition(), RadiusM: float64(stop.Place.RadiusM)}
		if stop.State != api.StopStateArrived || !area.Contains(position) {
			continue
		}
		if serviceEndAt := stop.ArrivedAt.Add(estimator.GetServiceTime(stop.PlaceID)); serviceEndAt.After(departureAt) {
			departureAt = serviceEndAt
		}
	}
	return departureAt
}

// GetEstimatedDelay returns the time from the due time to the estimated arrival, or 0 without an estimate.
func (s *Stop) GetEstimatedDelay() time.Duration {
	if s.EstimatedArrivalAt == nil {
		return 0
	}
	return s.EstimatedArrivalAt.Sub(s.DueAt)
}

// ApplyEstimates updates the prediction from stops that have arrival estimates. At the start of a delay it returns the
// first stop at risk, and otherwise nil.
func (p *Prediction) ApplyEstimates(stops []*Stop) *Stop {
	var stopToAlert *Stop
	isBehindSchedule := false
	p.DelaySeconds = 0
	for _, stop := range stops {
		delay := stop.GetEstimatedDelay()
		isBehindSchedule = isBehindSchedule || delay > recoveryTolerance
		if !stop.IsAtRisk {
			continue
		}
		p.DelaySeconds = max(p.DelaySeconds, int(delay.Round(time.Minute).Seconds()))
		if !p.IsAlerted {
			p.IsAlerted, stopToAlert = true, stop
		}
	}
	p.IsAlerted = p.IsAlerted && isBehindSchedule
	return stopToAlert
}
