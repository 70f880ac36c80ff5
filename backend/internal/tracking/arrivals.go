package tracking

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/itinerary"
	"jornada/internal/shift"
)

// arrivalDetector derives arrivals and departures from a shift's previous visits and the points of one upload. It does
// no I/O and changes none of its inputs.
type arrivalDetector struct {
	location *time.Location
	zones    []*zoneState

	// arrivals holds the new visits, each of which makes one alert.
	arrivals []shift.Visit
	// stopVisits holds the latest visit of each stop whose arrival or departure changed.
	stopVisits []shift.Visit
}

// zoneState is a zone near the upload's points, or one that the worker was visiting before them.
type zoneState struct {
	zone     shift.Zone
	hasAlert bool
	stops    []*itinerary.VisitableStop
	visit    *shift.Visit
}

func newArrivalDetector(
	visits []shift.Visit, alertPlaces []api.Place, stops []itinerary.VisitableStop, location *time.Location,
) *arrivalDetector {
	detector := &arrivalDetector{location: location}
	statesByPlace := map[uuid.UUID]*zoneState{}
	getState := func(zone shift.Zone) *zoneState {
		if statesByPlace[zone.PlaceID] == nil {
			statesByPlace[zone.PlaceID] = &zoneState{zone: zone}
			detector.zones = append(detector.zones, statesByPlace[zone.PlaceID])
		}
		return statesByPlace[zone.PlaceID]
	}
	for _, place := range alertPlaces {
		getState(newZone(place.ID, place.Name, geo.Point{Lat: place.Lat, Lon: place.Lon}, place.RadiusM)).hasAlert = true
	}
	for _, stop := range stops {
		state := getState(newZone(stop.PlaceID, stop.PlaceName, geo.Point{Lat: stop.Lat, Lon: stop.Lon}, stop.RadiusM))
		state.stops = append(state.stops, &stop)
	}
	for _, visit := range visits {
		state := getState(visit.Zone)
		visit.Zone = state.zone // An admin may have edited the place during the visit.
		state.visit = &visit
	}
	// One point can enter nested zones. The feed then shows the outer arrival before the inner one.
	slices.SortStableFunc(detector.zones, func(a, b *zoneState) int {
		return cmp.Compare(b.zone.Area.RadiusM, a.zone.Area.RadiusM)
	})
	return detector
}

func newZone(placeID uuid.UUID, name string, center geo.Point, radiusM int) shift.Zone {
	return shift.Zone{PlaceID: placeID, PlaceName: name, Area: geo.Circle{Center: center, RadiusM: float64(radiusM)}}
}

// appendPoints processes points that follow every stored point, in time order.
func (d *arrivalDetector) appendPoints(points []api.LocationPoint) {
	for _, state := range d.zones {
		for _, point := range points {
			d.appendPoint(state, point)
		}
	}
}

func (d *arrivalDetector) appendPoint(state *zoneState, point api.LocationPoint) {
	previous := state.visit
	wasInside := previous != nil && previous.LeftAt == nil
	visit := advanceVisit(previous, state.zone, point)
	isInside := visit != nil && visit.LeftAt == nil
	state.visit = visit
	switch {
	case visit == nil:
	case visit != previous:
		if !d.recordArrival(state, visit) {
			state.visit = nil
		}
	default:
		if visit.Stop != nil && isInside != wasInside {
			d.recordStopVisit(visit)
		}
		if isInside {
			d.assignStop(visit, matchStopDuringVisit(state.stops, visit, point.RecordedAt, d.location), point.RecordedAt)
		}
	}
}

// insertPoints processes points that precede the last stored point. mergedTrack is storedTrack with them.
func (d *arrivalDetector) insertPoints(points, storedTrack, mergedTrack []api.LocationPoint) {
	for _, state := range d.zones {
		if len(findVisits(points, state.zone)) > 0 {
			d.replayTrack(state, storedTrack, mergedTrack)
		}
	}
}

// replayTrack counts a visit of mergedTrack as an arrival only if no visit of storedTrack began during it, so old points
// never repeat an alert.
func (d *arrivalDetector) replayTrack(state *zoneState, storedTrack, mergedTrack []api.LocationPoint) {
	knownVisits := findVisits(storedTrack, state.zone)
	for _, visit := range findVisits(mergedTrack, state.zone) {
		isSameStay := func(known *shift.Visit) bool { return isDuringVisit(visit, known.ArrivedAt) }
		if slices.ContainsFunc(knownVisits, isSameStay) {
			d.reviseVisit(state, visit)
		} else if !d.recordArrival(state, visit) {
			continue
		}
		if !isVisitOver(visit, mergedTrack[len(mergedTrack)-1].RecordedAt) {
			state.visit = visit
		}
	}
}

// listVisits returns the visits that the next upload continues from.
func (d *arrivalDetector) listVisits() []shift.Visit {
	var visits []shift.Visit
	for _, state := range d.zones {
		if state.visit != nil {
			visits = append(visits, *state.visit)
		}
	}
	return visits
}

// recordArrival reports whether a new visit counts as an arrival: its place has an alert or a matching stop.
func (d *arrivalDetector) recordArrival(state *zoneState, visit *shift.Visit) bool {
	d.assignStop(visit, matchStop(state.stops, visit.ArrivedAt, d.location), visit.ArrivedAt)
	isArrival := state.hasAlert || visit.Stop != nil
	if isArrival {
		d.arrivals = append(d.arrivals, *visit)
	}
	return isArrival
}

// reviseVisit passes the times of a known visit, which old points may have extended, to the stop that it reached.
func (d *arrivalDetector) reviseVisit(state *zoneState, visit *shift.Visit) {
	if state.visit != nil && isDuringVisit(visit, state.visit.ArrivedAt) {
		visit.Stop = state.visit.Stop
	}
	for _, stop := range state.stops {
		if stop.ArrivedAt != nil && isDuringVisit(visit, *stop.ArrivedAt) {
			d.assignStop(visit, stop, visit.ArrivedAt)
			return
		}
	}
}

// assignStop makes visit the one that reached stop, unless stop is nil.
func (d *arrivalDetector) assignStop(visit *shift.Visit, stop *itinerary.VisitableStop, arrivedAt time.Time) {
	if stop == nil {
		return
	}
	stop.ArrivedAt = &arrivedAt
	visit.Stop = &shift.VisitedStop{ID: stop.ID, Date: stop.Date, ArrivedAt: arrivedAt}
	d.recordStopVisit(visit)
}

func (d *arrivalDetector) recordStopVisit(visit *shift.Visit) {
	d.stopVisits = slices.DeleteFunc(d.stopVisits, func(earlier shift.Visit) bool {
		return earlier.Stop.ID == visit.Stop.ID
	})
	d.stopVisits = append(d.stopVisits, *visit)
}
