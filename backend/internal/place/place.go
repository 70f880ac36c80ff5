// Package place stores a company's places and finds them by name, position or ID.
package place

import (
	"strings"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/geo"
)

const (
	// DefaultRadiusM is the radius of a place that is created without one.
	DefaultRadiusM = 150
	// MaxListedCount limits the Places list of a company.
	MaxListedCount = 20000
	// MinRadiusM and MaxRadiusM are the limits of the RadiusM schema.
	MinRadiusM, MaxRadiusM = 50, 2000
)

// New returns a place with a new ID.
func New(companyID uuid.UUID, input api.PlaceInput) api.Place {
	return ApplyUpdate(api.Place{ID: uuid.New(), CompanyID: companyID, RadiusM: DefaultRadiusM}, api.PlaceUpdate{
		Name:           &input.Name,
		Address:        &input.Address,
		Lat:            &input.Lat,
		Lon:            &input.Lon,
		RadiusM:        input.RadiusM,
		AlertOnArrival: &input.AlertOnArrival,
		ContactPhone:   input.ContactPhone,
		AccessNotes:    input.AccessNotes,
	})
}

// ApplyUpdate returns place with the fields that are present in update.
func ApplyUpdate(place api.Place, update api.PlaceUpdate) api.Place {
	place.Name = strings.TrimSpace(getValueOr(update.Name, place.Name))
	place.Address = strings.TrimSpace(getValueOr(update.Address, place.Address))
	place.Lat = getValueOr(update.Lat, place.Lat)
	place.Lon = getValueOr(update.Lon, place.Lon)
	place.RadiusM = getValueOr(update.RadiusM, place.RadiusM)
	place.AlertOnArrival = getValueOr(update.AlertOnArrival, place.AlertOnArrival)
	place.ContactPhone = strings.TrimSpace(getValueOr(update.ContactPhone, place.ContactPhone))
	place.AccessNotes = strings.TrimSpace(getValueOr(update.AccessNotes, place.AccessNotes))
	return place
}

// GetCenter returns the position of place.
func GetCenter(place api.Place) geo.Point {
	return geo.Point{Lat: place.Lat, Lon: place.Lon}
}

func getValueOr[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}
