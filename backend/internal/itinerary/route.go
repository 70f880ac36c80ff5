package itinerary

import (
	"slices"
	"time"

	"jornada/internal/geo"
	"jornada/internal/routing"
)

// dueTimeStep is the multiple that estimated due times are rounded up to.
const dueTimeStep = 5 * time.Minute

// Route applies package routing to the unreached stops of a list. The other stops keep their index and due time.
type Route struct {
	// Origin is the position at StartAt, or nil to start at the first unreached stop.
	Origin  *geo.Point
	StartAt time.Time
	// Stops may have a zero DueAt, for a stop that has no due time yet.
	Stops []*Stop
	// Destination is the position after the last stop, or nil.
	Destination *geo.Point
	Estimator   routing.Estimator
}

// EstimateSchedule returns the cost of the route and the arrival time of each unreached stop.
func (r Route) EstimateSchedule() routing.Schedule {
	converted, _ := r.convertUnreachedStops()
	return routing.EstimateSchedule(converted)
}

// OptimizeOrder reorders Stops in place and returns the previous index of each.
func (r Route) OptimizeOrder() []int {
	previousStops := slices.Clone(r.Stops)
	previousIndexes := make([]int, len(r.Stops))
	for index := range previousIndexes {
		previousIndexes[index] = index
	}
	converted, stopIndexes := r.convertUnreachedStops()
	for to, from := range routing.OptimizeOrder(converted) {
		previousIndexes[stopIndexes[to]] = stopIndexes[from]
		r.Stops[stopIndexes[to]] = previousStops[stopIndexes[from]]
	}
	return previousIndexes
}

// PreferDueTimeOrder sorts the unreached stops that have a due time by it, in place, unless that adds lateness or more
// than maxExtraDistanceM.
func (r Route) PreferDueTimeOrder(maxExtraDistanceM int) {
	var timedStops []*Stop
	var stopIndexes []int
	for index, stop := range r.Stops {
		if !stop.IsReached() && !stop.DueAt.IsZero() {
			timedStops, stopIndexes = append(timedStops, stop), append(stopIndexes, index)
		}
	}
	slices.SortStableFunc(timedStops, func(a, b *Stop) int { return a.DueAt.Compare(b.DueAt) })

	sorted := r
	sorted.Stops = slices.Clone(r.Stops)
	for index, stop := range timedStops {
		sorted.Stops[stopIndexes[index]] = stop
	}
	cost, sortedCost := r.EstimateSchedule().Cost, sorted.EstimateSchedule().Cost
	if sortedCost.LateSeconds <= cost.LateSeconds && sortedCost.DistanceM <= cost.DistanceM+maxExtraDistanceM {
		copy(r.Stops, sorted.Stops)
	}
}

// FillDueTimes sets each zero DueAt to the stop's estimated arrival, or to the last minute before dayEnd if that is
// earlier. The worker is expected to wait for an existing due time, which postpones the stops after it.
func (r Route) FillDueTimes(dayEnd time.Time) {
	converted, stopIndexes := r.convertUnreachedStops()
	var waitDuration time.Duration
	for index, arrivalAt := range routing.EstimateSchedule(converted).ArrivalTimes {
		stop := r.Stops[stopIndexes[index]]
		if !stop.DueAt.IsZero() {
			waitDuration = max(waitDuration, stop.DueAt.Sub(arrivalAt))
			continue
		}
		stop.DueAt = arrivalAt.Add(waitDuration + dueTimeStep - time.Nanosecond).Truncate(dueTimeStep).UTC()
		if !stop.DueAt.Before(dayEnd) {
			stop.DueAt = dayEnd.Add(-time.Minute)
		}
	}
}

// GetEarliestDueTime returns the earliest due time of the unreached stops, or the zero time if they have none.
func (r Route) GetEarliestDueTime() time.Time {
	var earliest time.Time
	for _, stop := range r.Stops {
		if !stop.IsReached() && !stop.DueAt.IsZero() && (earliest.IsZero() || stop.DueAt.Before(earliest)) {
			earliest = stop.DueAt
		}
	}
	return earliest
}

// convertUnreachedStops also returns the index in Stops of each stop of the result.
func (r Route) convertUnreachedStops() (routing.Route, []int) {
	converted := routing.Route{Origin: r.Origin, StartAt: r.StartAt, Destination: r.Destination, Pace: r.Estimator.Pace}
	var stopIndexes []int
	for index, stop := range r.Stops {
		if stop.IsReached() {
			continue
		}
		routeStop := routing.Stop{Position: stop.GetPosition(), ServiceTime: r.Estimator.GetServiceTime(stop.PlaceID)}
		if !stop.DueAt.IsZero() {
			routeStop.DueAt = new(stop.DueAt)
		}
		converted.Stops = append(converted.Stops, routeStop)
		stopIndexes = append(stopIndexes, index)
	}
	return converted, stopIndexes
}
