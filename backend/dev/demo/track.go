package demo

import (
	"math"
	"time"

	"jornada/internal/geo"
)

const (
	drivingPointInterval = 5 * time.Second
	parkedPointInterval  = 30 * time.Second
	keyPointInterval     = time.Minute
	// A node is a corner if the straight line that skips it is this much shorter than the path.
	minCornerDetourM = 2
)

type trackPoint struct {
	offset   time.Duration
	position geo.Point
	speedMps float64
	// isKey marks corners and one point a minute. Past tracks are uploaded with only these, to keep seeding short.
	isKey bool
}

// trackRecorder generates the points of a vehicle that drives between sites and parks.
type trackRecorder struct {
	streets *streetMap
	site    *site
	// offset is the current time, from the start of the workday.
	offset        time.Duration
	lastKeyOffset time.Duration
	points        []trackPoint
}

func (r *trackRecorder) parkFor(duration time.Duration) {
	for end := r.offset + duration; r.offset < end; {
		isLast := r.offset+parkedPointInterval >= end
		r.addPoint(parkedPointInterval, r.streets.positions[r.site.parkingNode], 0, isLast)
	}
}

func (r *trackRecorder) driveTo(destination *site, speedMps float64) {
	path := r.streets.listPath(r.site.parkingNode, destination.paths)
	from := r.streets.positions[r.site.parkingNode]
	for index, to := range path {
		lengthM := geo.DistanceM(from, to)
		isCorner := index == len(path)-1 ||
			lengthM+geo.DistanceM(to, path[index+1])-geo.DistanceM(from, path[index+1]) > minCornerDetourM
		stepCount := math.Ceil(lengthM / speedMps / drivingPointInterval.Seconds())
		stepDuration := time.Duration(lengthM / speedMps / stepCount * float64(time.Second)).Round(time.Millisecond)
		for step := 1.0; step <= stepCount; step++ {
			r.addPoint(stepDuration, interpolatePosition(from, to, step/stepCount), speedMps, isCorner && step == stepCount)
		}
		from = to
	}
	r.site = destination
}

func (r *trackRecorder) addPoint(elapsed time.Duration, position geo.Point, speedMps float64, isKey bool) {
	r.offset += elapsed
	if isKey = isKey || r.offset-r.lastKeyOffset >= keyPointInterval; isKey {
		r.lastKeyOffset = r.offset
	}
	r.points = append(r.points, trackPoint{r.offset, position, speedMps, isKey})
}
