package demo

import (
	"fmt"

	"github.com/google/uuid"

	"jornada/internal/geo"
	"jornada/internal/geocode"
	"jornada/internal/timezone"
)

const (
	depotRadiusM    = 200
	customerRadiusM = 100
)

// site is a sample place on the street map.
type site struct {
	samplePlace

	zone        geo.Circle
	parkingNode int
	paths       pathTree
	// placeID is set once the company has the place.
	placeID uuid.UUID
}

// city holds the streets and the sites that workdays are generated from.
type city struct {
	streets   *streetMap
	depot     *site
	customers []*site
}

func loadCity() (*city, error) {
	geocoder, err := geocode.Load(nil)
	if err != nil {
		return nil, err
	}
	loaded := &city{depot: &site{samplePlace: sampleDepot, zone: geo.Circle{RadiusM: depotRadiusM}}}
	for _, customer := range sampleCustomers {
		loaded.customers = append(loaded.customers, &site{samplePlace: customer, zone: geo.Circle{RadiusM: customerRadiusM}})
	}

	var zones []geo.Circle
	for _, current := range loaded.listSites() {
		matches := geocoder.SearchAddresses(current.address, geo.Point(timezone.GetCityCenter(timeZone)))
		if len(matches) == 0 {
			return nil, fmt.Errorf("address %q is not in the bundled places file", current.address)
		}
		current.zone.Center = geo.Point{Lat: matches[0].Lat, Lon: matches[0].Lon}
		zones = append(zones, current.zone)
	}

	if loaded.streets, err = loadStreetMap(zones); err != nil {
		return nil, err
	}
	for _, current := range loaded.listSites() {
		current.parkingNode = loaded.streets.findNearestIntersection(current.zone.Center)
		current.paths = loaded.streets.buildPathTree(current.parkingNode)
	}
	return loaded, nil
}

func (c *city) listSites() []*site {
	return append([]*site{c.depot}, c.customers...)
}
