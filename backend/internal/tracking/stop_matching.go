package tracking

import (
	"time"

	"jornada/internal/itinerary"
	"jornada/internal/shift"
	"jornada/internal/timezone"
)

// matchStop returns the stop that a worker who is at a place at arrivedAt came for, or nil. stops are that place's, in
// order of due time.
//
// It compares times instead of states, so a backlog matches what was open when it was recorded: also a stop that has
// since become missed, or whose outcome was uploaded before the points.
func matchStop(stops []*itinerary.VisitableStop, arrivedAt time.Time, location *time.Location) *itinerary.VisitableStop {
	var best *itinerary.VisitableStop
	hasUnreachedCandidate := false
	for _, stop := range stops {
		if !isOpenAt(stop, arrivedAt, location) {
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

// matchStopDuringVisit returns the stop that a continuing visit reaches at instant, or nil. Such a stop would otherwise
// become late while the worker is at its place.
//
// A visit without a stop reaches one that was planned meanwhile. A visit whose stop was finished, removed or
// transferred reaches the next one at its due time, and no earlier, since that stop may stand for a later return.
func matchStopDuringVisit(
	stops []*itinerary.VisitableStop, visit *shift.Visit, instant time.Time, location *time.Location,
) *itinerary.VisitableStop {
	if visit.Stop == nil {
		return matchStop(stops, instant, location)
	}
	var next *itinerary.VisitableStop
	for _, stop := range stops {
		if !isOpenAt(stop, instant, location) {
			continue
		}
		if stop.ID == visit.Stop.ID && stop.ArrivedAt != nil {
			return nil
		}
		if next == nil && stop.ArrivedAt == nil && !stop.DueAt.After(instant) {
			next = stop
		}
	}
	return next
}

// isOpenAt reports whether instant falls on the stop's date and not after its outcome.
func isOpenAt(stop *itinerary.VisitableStop, instant time.Time, location *time.Location) bool {
	return stop.Date.Equal(timezone.GetLocalDate(instant, location)) && (stop.DoneAt == nil || !stop.DoneAt.Before(instant))
}
