// Package routing estimates arrival times and orders stops. It does no I/O, and its distances are straight lines.
package routing

import (
	"math"
	"time"

	"jornada/api"
	"jornada/internal/geo"
)

// Stop is one visit of a Route.
type Stop struct {
	Position geo.Point
	// DueAt is nil for a stop that cannot be late.
	DueAt       *time.Time
	ServiceTime time.Duration
}

// Route is a list of stops to visit. A worker who arrives before a due time does not wait for it.
type Route struct {
	// Origin is the position at StartAt. If it is nil, the route reaches whichever stop is first at StartAt.
	Origin  *geo.Point
	StartAt time.Time
	Stops   []Stop
	// Destination is the position after the last stop, or nil.
	Destination *geo.Point
	Pace        Pace
}

// Schedule is the estimate for a Route in its given order.
type Schedule struct {
	// ArrivalTimes has one element for each stop.
	ArrivalTimes []time.Time
	Cost         api.RouteCost
}

// EstimateSchedule returns the arrival times and the cost of route in its given order.
func EstimateSchedule(route Route) Schedule {
	schedule := Schedule{ArrivalTimes: make([]time.Time, len(route.Stops))}
	cost := &schedule.Cost
	positions := route.listPositions()
	for index := range len(positions) - 1 {
		edge := measureEdge(positions[index], positions[index+1], route.Pace)
		cost.DistanceM += edge.Distance
		cost.DurationSeconds += edge.Seconds
		if index == len(route.Stops) {
			break
		}
		stop := route.Stops[index]
		schedule.ArrivalTimes[index] = route.StartAt.Add(time.Duration(cost.DurationSeconds) * time.Second)
		if lateSeconds := cost.DurationSeconds - route.getDeadline(stop); lateSeconds > 0 {
			cost.LateSeconds += lateSeconds
			cost.LateStopCount++
		}
		cost.DurationSeconds += int(stop.ServiceTime.Seconds())
	}
	return schedule
}

// OptimizeOrder returns the permutation of the indexes of route.Stops that minimises lateness and then distance.
// It is deterministic, and returns the given order unless it finds a better one.
func OptimizeOrder(route Route) []int {
	positions := route.listPositions()
	problem := NewProblem(len(route.Stops), func(from, to int) Edge {
		edge := measureEdge(positions[from], positions[to], route.Pace)
		if from >= 1 && from <= len(route.Stops) {
			edge.Seconds += int(route.Stops[from-1].ServiceTime.Seconds())
		}
		return edge
	})
	for index, stop := range route.Stops {
		problem.deadlines[index+1] = route.getDeadline(stop)
	}

	path := problem.FindBestPath()
	stopIndexes := make([]int, len(route.Stops))
	for index := range stopIndexes {
		stopIndexes[index] = path[index+1] - 1
	}
	return stopIndexes
}

// listPositions returns the origin, the stops and the destination, numbered like the nodes of a Problem.
func (r Route) listPositions() []*geo.Point {
	positions := []*geo.Point{r.Origin}
	for _, stop := range r.Stops {
		positions = append(positions, &stop.Position)
	}
	return append(positions, r.Destination)
}

// getDeadline returns the due time of stop in seconds after the start.
func (r Route) getDeadline(stop Stop) int {
	if stop.DueAt == nil {
		return noDeadline
	}
	return int(stop.DueAt.Sub(r.StartAt).Seconds())
}

func measureEdge(from, to *geo.Point, pace Pace) Edge {
	if from == nil || to == nil {
		return Edge{}
	}
	distanceM := math.Round(geo.DistanceM(*from, *to))
	return Edge{Distance: int(distanceM), Seconds: int(pace.EstimateTravelTime(distanceM).Seconds())}
}
