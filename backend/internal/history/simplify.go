package history

import (
	"math"
	"slices"

	"jornada/api"
	"jornada/internal/geo"
)

const (
	// minToleranceM is below the position error of a phone, so it loses nothing visible.
	minToleranceM = 5.0
	// maxPointCount keeps a long day quick to transfer and to draw. The tolerance grows until the day fits.
	maxPointCount = 2000
	// windowSize bounds the quadratic worst case of the Douglas-Peucker algorithm.
	windowSize = 256
)

// simplifySegments applies the Douglas-Peucker algorithm with the time-synchronized distance: it drops a point only if
// a replay of the remaining ones is within the tolerance of it at that point's time. The first and the last point of a
// halt therefore remain, even on a straight road.
func simplifySegments(segments []api.TrackSegment) []api.TrackSegment {
	significances := make([][]float64, len(segments))
	for index, segment := range segments {
		significances[index] = computeSignificances(segment.Points)
	}
	toleranceM := chooseToleranceM(slices.Concat(significances...))

	simplified := make([]api.TrackSegment, len(segments))
	for index, segment := range segments {
		simplified[index].ShiftID = segment.ShiftID
		for pointIndex, significanceM := range significances[index] {
			if significanceM > toleranceM || math.IsInf(significanceM, 1) {
				simplified[index].Points = append(simplified[index].Points, segment.Points[pointIndex])
			}
		}
	}
	return simplified
}

func chooseToleranceM(significances []float64) float64 {
	if len(significances) <= maxPointCount {
		return minToleranceM
	}
	slices.Sort(significances)
	return max(significances[len(significances)-maxPointCount-1], minToleranceM)
}

// computeSignificances returns, for each point, the tolerance in meters from which it can be dropped.
func computeSignificances(points []api.TrackPoint) []float64 {
	significances := make([]float64, len(points))
	for first := 0; first < len(points); first += windowSize {
		last := min(first+windowSize, len(points)-1)
		significances[first], significances[last] = math.Inf(1), math.Inf(1)
		rateInnerPoints(points[first:last+1], significances[first:last+1], math.Inf(1))
	}
	return significances
}

// rateInnerPoints splits points at the one that deviates most. No point is rated above limitM, the significance of the
// split that produced this range.
func rateInnerPoints(points []api.TrackPoint, significances []float64, limitM float64) {
	splitIndex, maxDeviationM := 0, minToleranceM
	for index := 1; index < len(points)-1; index++ {
		if deviationM := getDeviationM(points[0], points[len(points)-1], points[index]); deviationM > maxDeviationM {
			splitIndex, maxDeviationM = index, deviationM
		}
	}
	if splitIndex == 0 {
		return
	}
	significanceM := min(maxDeviationM, limitM)
	significances[splitIndex] = significanceM
	rateInnerPoints(points[:splitIndex+1], significances[:splitIndex+1], significanceM)
	rateInnerPoints(points[splitIndex:], significances[splitIndex:], significanceM)
}

// getDeviationM returns the distance from point to the position at its time when moving from from to to at constant speed.
func getDeviationM(from, to, point api.TrackPoint) float64 {
	fraction := float64(point.RecordedAt.Sub(from.RecordedAt)) / float64(to.RecordedAt.Sub(from.RecordedAt))
	interpolated := geo.Point{Lat: from.Lat + fraction*(to.Lat-from.Lat), Lon: from.Lon + fraction*(to.Lon-from.Lon)}
	return geo.DistanceM(interpolated, geo.Point{Lat: point.Lat, Lon: point.Lon})
}
