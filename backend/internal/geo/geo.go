// Package geo computes distances and areas on a spherical Earth.
package geo

import "math"

const (
	earthRadiusM     = 6_371_000.0
	radiansPerDegree = math.Pi / 180

	// MetersPerDegree is the length of one degree of latitude.
	MetersPerDegree = earthRadiusM * radiansPerDegree
)

// Point is a position in degrees.
type Point struct {
	Lat float64 `json:"lat"`
	Lon float64 `json:"lon"`
}

// IsValid reports whether Lat and Lon are within their ranges.
func (p Point) IsValid() bool {
	return math.Abs(p.Lat) <= 90 && math.Abs(p.Lon) <= 180
}

// DistanceM returns the haversine distance between a and b in meters.
func DistanceM(a, b Point) float64 {
	sinHalfLat := math.Sin((b.Lat - a.Lat) * radiansPerDegree / 2)
	sinHalfLon := math.Sin((b.Lon - a.Lon) * radiansPerDegree / 2)
	haversine := sinHalfLat*sinHalfLat +
		math.Cos(a.Lat*radiansPerDegree)*math.Cos(b.Lat*radiansPerDegree)*sinHalfLon*sinHalfLon
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}

// Circle is the area within RadiusM meters of Center.
type Circle struct {
	Center  Point   `json:"center"`
	RadiusM float64 `json:"radiusM"`
}

// Contains reports whether point is inside the circle or on its edge.
func (c Circle) Contains(point Point) bool {
	// The latitude difference alone excludes most points, without trigonometry.
	if math.Abs(point.Lat-c.Center.Lat)*MetersPerDegree > c.RadiusM {
		return false
	}
	return DistanceM(c.Center, point) <= c.RadiusM
}

// Bounds returns a box that contains the circle.
func (c Circle) Bounds() Bounds {
	return NewBounds(c.Center).Pad(c.RadiusM)
}

// Bounds is a box in degrees, with West <= East.
type Bounds struct {
	South, West, North, East float64
}

// NewBounds returns the box that contains only point.
func NewBounds(point Point) Bounds {
	return Bounds{South: point.Lat, West: point.Lon, North: point.Lat, East: point.Lon}
}

// Extend returns the smallest box that contains b and point.
func (b Bounds) Extend(point Point) Bounds {
	return Bounds{
		South: min(b.South, point.Lat),
		West:  min(b.West, point.Lon),
		North: max(b.North, point.Lat),
		East:  max(b.East, point.Lon),
	}
}

// Pad returns a box that contains every point within paddingM meters of b. A box that would cross the antimeridian or
// a pole spans every longitude.
func (b Bounds) Pad(paddingM float64) Bounds {
	latPadding := paddingM / MetersPerDegree
	south, north := max(b.South-latPadding, -90), min(b.North+latPadding, 90)
	lonPadding := latPadding / math.Cos(max(-south, north)*radiansPerDegree)
	west, east := b.West-lonPadding, b.East+lonPadding
	if west < -180 || east > 180 {
		west, east = -180, 180
	}
	return Bounds{South: south, West: west, North: north, East: east}
}
