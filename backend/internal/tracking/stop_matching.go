package tracking

import (
	"time"

	"jornada/internal/itinerary"
	"jornada/internal/timezone"
)

// matchStop returns the stop that a worker who is at a place at arrivedAt came for, or nil. stops are that place's, in
// order of due time.
//
// It compares times instead of states, so a backlog matches what was open when it was recorded: also a stop that has
// since become missed, or whose outcome was uploaded before the points.
func matchStop(stops []*itinerary.VisitableStop, arrivedAt time.Time, location *time.Location) *itinerary.VisitableStop {
	if len(stops) == 0 {
		return nil
	}
	date := timezone.GetLocalDate(arrivedAt, location)
	var best *itinerary.VisitableStop
	hasUnreachedCandidate := false
	for _, stop := range stops {
		if !stop.Date.Equal(date) || stop.DoneAt != nil && stop.DoneAt.Before(arrivedAt) {
			continue
		}
		// The candidates are the earliest unreached stop and every stop that the worker left without finishing.
		if stop.ArrivedAt == nil {
			if hasUnreachedCandidate {
				continue
			}
			hasUnreachedCandidate = true
		} else if !stop.ArrivedAt.Before(arrivedAt) {
			continue
		}
		// The nearest due time tells a return to an unfinished stop from the visit for the place's next stop.
		if best == nil || stop.DueAt.Sub(arrivedAt).Abs() < best.DueAt.Sub(arrivedAt).Abs() {
			best = stop
		}
	}
	return best
}
