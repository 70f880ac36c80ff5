package tracking

import (
	"time"

	"jornada/api"
	"jornada/internal/shift"
)

// reentryDelay is the time outside a zone after which a return is a new visit.
const reentryDelay = 2 * time.Minute

// advanceVisit returns the visit to zone after point: current with an updated LeftAt, a new visit, or nil. current is
// the visit before point, or nil.
func advanceVisit(current *shift.Visit, zone shift.Zone, point api.LocationPoint) *shift.Visit {
	if current != nil && isVisitOver(current, point.RecordedAt) {
		current = nil
	}
	isInside := zone.Area.Contains(shift.GetPosition(point))
	switch {
	case current == nil && isInside:
		return &shift.Visit{Zone: zone, ArrivedAt: point.RecordedAt}
	case current == nil:
		return nil
	case isInside:
		current.LeftAt = nil
	case current.LeftAt == nil:
		current.LeftAt = new(point.RecordedAt)
	}
	return current
}

// findVisits returns every visit of track to zone, in time order.
func findVisits(track []api.LocationPoint, zone shift.Zone) []*shift.Visit {
	var visits []*shift.Visit
	var current *shift.Visit
	for _, point := range track {
		next := advanceVisit(current, zone, point)
		if next != nil && next != current {
			visits = append(visits, next)
		}
		current = next
	}
	return visits
}

// isVisitOver reports whether the worker has been outside for reentryDelay at instant.
func isVisitOver(visit *shift.Visit, instant time.Time) bool {
	return visit.LeftAt != nil && instant.Sub(*visit.LeftAt) >= reentryDelay
}

// isDuringVisit reports whether instant is at or after the arrival and before the departure.
func isDuringVisit(visit *shift.Visit, instant time.Time) bool {
	return !instant.Before(visit.ArrivedAt) && (visit.LeftAt == nil || instant.Before(*visit.LeftAt))
}
