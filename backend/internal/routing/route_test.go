package routing_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/routing"
)

const fourMinutePace = routing.Pace(4 * time.Minute)

var startAt = time.Date(2027, 1, 12, 9, 0, 0, 0, time.UTC)

func offsetPoint(northM, eastM float64) geo.Point {
	return geo.Point{Lat: northM / geo.MetersPerDegree, Lon: 10 + eastM/geo.MetersPerDegree}
}

func newLinearRoute(northDistancesM ...float64) routing.Route {
	route := routing.Route{Origin: new(offsetPoint(0, 0)), StartAt: startAt, Pace: fourMinutePace}
	for _, northM := range northDistancesM {
		route.Stops = append(route.Stops, routing.Stop{Position: offsetPoint(northM, 0), ServiceTime: 5 * time.Minute})
	}
	return route
}

// newRandomRoute spreads the due times over dueWindow, or sets none if it is 0.
func newRandomRoute(seed uint64, stopCount int, dueWindow time.Duration) routing.Route {
	random := rand.New(rand.NewPCG(seed, 0))
	route := newLinearRoute(make([]float64, stopCount)...)
	for index := range route.Stops {
		route.Stops[index].Position = offsetPoint(random.Float64()*8000, random.Float64()*8000)
		if dueWindow > 0 {
			route.Stops[index].DueAt = new(startAt.Add(time.Duration(random.Int64N(int64(dueWindow)))))
		}
	}
	if seed%2 == 0 {
		route.Destination = route.Origin
	}
	if seed%5 == 0 {
		route.Origin = nil
	}
	return route
}

func measureOrder(route routing.Route, stopIndexes []int) []int {
	stops := make([]routing.Stop, 0, len(stopIndexes))
	for _, stopIndex := range stopIndexes {
		stops = append(stops, route.Stops[stopIndex])
	}
	route.Stops = stops
	cost := routing.EstimateSchedule(route).Cost
	return []int{cost.LateSeconds, cost.DistanceM}
}

func searchExhaustively(route routing.Route, prefix []int) []int {
	if len(prefix) == len(route.Stops) {
		return measureOrder(route, prefix)
	}
	var costs [][]int
	for stopIndex := range route.Stops {
		if !slices.Contains(prefix, stopIndex) {
			costs = append(costs, searchExhaustively(route, append(prefix, stopIndex)))
		}
	}
	return slices.MinFunc(costs, slices.Compare)
}

func TestEstimateScheduleAddsTravelAndServiceTimes(t *testing.T) {
	actual := routing.EstimateSchedule(newLinearRoute(1000, 2000))

	assert.Equal(t, routing.Schedule{
		ArrivalTimes: []time.Time{startAt.Add(4 * time.Minute), startAt.Add(13 * time.Minute)},
		Cost:         api.RouteCost{DistanceM: 2000, DurationSeconds: 18 * 60},
	}, actual)
}

func TestEstimateScheduleStartsAtFirstStopWithoutOrigin(t *testing.T) {
	route := newLinearRoute(1000, 2000)
	route.Origin = nil

	assert.Equal(t, []time.Time{startAt, startAt.Add(9 * time.Minute)}, routing.EstimateSchedule(route).ArrivalTimes)
}

func TestEstimateScheduleIncludesLegToDestination(t *testing.T) {
	route := newLinearRoute(1000)
	route.Destination = route.Origin

	assert.Equal(t, api.RouteCost{DistanceM: 2000, DurationSeconds: 13 * 60}, routing.EstimateSchedule(route).Cost)
}

func TestEstimateScheduleSumsLateness(t *testing.T) {
	route := newLinearRoute(1000, 2000)
	route.Stops[0].DueAt = new(startAt.Add(4 * time.Minute))
	route.Stops[1].DueAt = new(startAt.Add(10 * time.Minute))

	cost := routing.EstimateSchedule(route).Cost

	assert.Equal(t, 180, cost.LateSeconds)
	assert.Equal(t, 1, cost.LateStopCount)
}

func TestOptimizeOrderShortensRoute(t *testing.T) {
	assert.Equal(t, []int{1, 2, 0}, routing.OptimizeOrder(newLinearRoute(3000, 1000, 2000)))
}

func TestOptimizeOrderPrefersPunctualityToDistance(t *testing.T) {
	route := newLinearRoute(1000, 2000, 3000)
	route.Stops[2].DueAt = new(startAt.Add(10 * time.Minute))

	assert.Equal(t, []int{2, 1, 0}, routing.OptimizeOrder(route))
}

func TestOptimizeOrderEndsNearDestination(t *testing.T) {
	route := newLinearRoute(1000, -1500)
	route.Destination = new(offsetPoint(5000, 0))

	assert.Equal(t, []int{1, 0}, routing.OptimizeOrder(route))
}

func TestOptimizeOrderKeepsGivenOrderOnTie(t *testing.T) {
	assert.Equal(t, []int{0, 1, 2, 3}, routing.OptimizeOrder(newLinearRoute(500, 500, 500, 500)))
}

func TestOptimizeOrderAcceptsFewerThanTwoStops(t *testing.T) {
	assert.Empty(t, routing.OptimizeOrder(newLinearRoute()))
	assert.Equal(t, []int{0}, routing.OptimizeOrder(newLinearRoute(1000)))
}

func TestOptimizeOrderIsDeterministic(t *testing.T) {
	route := newRandomRoute(1, 50, 8*time.Hour)
	expected := routing.OptimizeOrder(route)

	assert.Equal(t, expected, routing.OptimizeOrder(route))
}

func TestOptimizeOrderEqualsExhaustiveSearch(t *testing.T) {
	for seed := range 35 {
		for _, dueWindow := range []time.Duration{0, time.Hour, 3 * time.Hour} {
			route := newRandomRoute(uint64(seed), 1+seed%7, dueWindow)

			actual := measureOrder(route, routing.OptimizeOrder(route))

			assert.Equal(t, searchExhaustively(route, nil), actual, "seed %d, dueWindow %s", seed, dueWindow)
		}
	}
}

func BenchmarkOptimizeOrder(b *testing.B) {
	for _, dueWindow := range []time.Duration{0, 2 * time.Hour, 8 * time.Hour, 14 * time.Hour} {
		b.Run("dueWindow="+dueWindow.String(), func(b *testing.B) {
			route := newRandomRoute(1, 50, dueWindow)
			for b.Loop() {
				routing.OptimizeOrder(route)
			}
		})
	}
}
