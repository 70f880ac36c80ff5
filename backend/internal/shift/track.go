package shift

import (
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/geo"
)

// MaxPointCount bounds the memory of operations on a whole track. It exceeds one point a second for MaxDuration.
const MaxPointCount = 60_000

// Zone is the area of a place.
type Zone struct {
	PlaceID   uuid.UUID  `json:"placeId"`
	PlaceName string     `json:"placeName"`
	Area      geo.Circle `json:"area"`
}

// Visit is a stay in a zone that continues, or that ended too recently for a return to count as a new arrival.
type Visit struct {
	Zone      Zone      `json:"zone"`
	ArrivedAt time.Time `json:"arrivedAt"`
	// LeftAt is the time of the first point outside the zone, or nil while the worker is inside.
	LeftAt *time.Time   `json:"leftAt,omitempty"`
	Stop   *VisitedStop `json:"stop,omitempty"`
}

// VisitedStop is the stop that a visit reached.
type VisitedStop struct {
	ID   uuid.UUID `json:"id"`
	Date time.Time `json:"date"`
	// ArrivedAt is later than the visit's if the stop was planned while the worker was in the zone.
	ArrivedAt time.Time `json:"arrivedAt"`
}

// GetPosition returns the coordinates of point.
func GetPosition(point api.LocationPoint) geo.Point {
	return geo.Point{Lat: point.Lat, Lon: point.Lon}
}

// ComparePoints orders points by RecordedAt.
func ComparePoints(a, b api.LocationPoint) int {
	return a.RecordedAt.Compare(b.RecordedAt)
}

// Contains reports whether instant is inside the shift's interval, both ends included.
func (s *Shift) Contains(instant time.Time) bool {
	return !instant.Before(s.StartedAt) && !instant.After(s.GetEnd(s.getEndLimit()))
}

// AppendPoints extends the track summary. The points must be in time order and later than LastPoint. The leg across a
// break adds no distance.
func (s *Shift) AppendPoints(points []api.LocationPoint) {
	for index, point := range points {
		if s.LastPoint != nil && !s.OverlapsBreak(s.LastPoint.RecordedAt, point.RecordedAt) {
			s.DistanceM += geo.DistanceM(GetPosition(*s.LastPoint), GetPosition(point))
		}
		s.LastPoint = &points[index]
	}
	s.PointCount += len(points)
}

// SetTrack recomputes the track summary from every point of the shift, in time order.
func (s *Shift) SetTrack(points []api.LocationPoint) {
	s.DistanceM, s.PointCount, s.LastPoint = 0, 0, nil
	s.AppendPoints(points)
}

// GetCurrentVisit returns the visit to the smallest zone that the worker is in, or nil.
func (s *Shift) GetCurrentVisit() *api.PlaceVisit {
	var current *Visit
	for index, visit := range s.Visits {
		if visit.LeftAt == nil && (current == nil || visit.Zone.Area.RadiusM < current.Zone.Area.RadiusM) {
			current = &s.Visits[index]
		}
	}
	if current == nil {
		return nil
	}
	return &api.PlaceVisit{PlaceName: current.Zone.PlaceName, ArrivedAt: current.ArrivedAt}
}
