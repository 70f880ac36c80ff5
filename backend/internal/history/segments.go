package history

import (
	"slices"
	"time"

	"jornada/api"
	"jornada/internal/shift"
)

// splitTrack starts a new segment after each gap and each break, so that no line is drawn where nothing was recorded.
func splitTrack(worked *shift.Shift, track []api.LocationPoint) []api.TrackSegment {
	var segments []api.TrackSegment
	var previousAt time.Time
	for index, point := range track {
		if index == 0 || isGap(previousAt, point.RecordedAt) || worked.OverlapsBreak(previousAt, point.RecordedAt) {
			segments = append(segments, api.TrackSegment{ShiftID: worked.ID})
		}
		segment := &segments[len(segments)-1]
		segment.Points = append(segment.Points, api.TrackPoint{RecordedAt: point.RecordedAt, Lat: point.Lat, Lon: point.Lon})
		previousAt = point.RecordedAt
	}
	return segments
}

// findGaps returns the long intervals of worked time without a point, also at the start and at the end of the shift.
func findGaps(worked *shift.Shift, track []api.LocationPoint, now time.Time) []api.TrackGap {
	instants := []time.Time{worked.StartedAt}
	for _, point := range track {
		instants = append(instants, point.RecordedAt)
	}
	for _, shiftBreak := range worked.ListEffectiveBreaks() {
		instants = append(instants, shiftBreak.StartedAt)
		if shiftBreak.EndedAt != nil {
			instants = append(instants, *shiftBreak.EndedAt)
		}
	}
	instants = append(instants, worked.GetEnd(now))
	slices.SortFunc(instants, time.Time.Compare)

	var gaps []api.TrackGap
	for index := 1; index < len(instants); index++ {
		if from, to := instants[index-1], instants[index]; isGap(from, to) && !worked.OverlapsBreak(from, to) {
			gaps = append(gaps, api.TrackGap{ShiftID: worked.ID, StartedAt: from, EndedAt: to})
		}
	}
	return gaps
}

func isGap(from, to time.Time) bool {
	return to.Sub(from) > shift.StaleTimeout
}
