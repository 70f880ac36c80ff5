package importing

import (
	"cmp"
	"slices"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/geocode"
	"jornada/internal/place"
)

const maxSavedCandidateCount = 3

// locator finds the position of rows, and the existing places that they repeat.
type locator struct {
	places   catalog
	geocoder *geocode.Geocoder
	center   geo.Point
}

func (l locator) locateRow(row *draftRow) {
	if row.coordinatesText == "" && row.Name != "" && !l.locateBySavedPlace(row) {
		l.locateByAddressSearch(row)
	}
	if row.Lat != nil && row.PlaceID == nil {
		position := geo.Point{Lat: *row.Lat, Lon: *row.Lon}
		if existing := l.places.findDuplicate(row.Name, row.Address, position); existing != nil {
			row.PlaceID = &existing.ID
		}
	}
}

func (l locator) locateBySavedPlace(row *draftRow) bool {
	if existing := l.places.findByText(row.Name, row.Address); existing != nil {
		row.setPosition(place.GetCenter(existing.Place), api.ImportLocationSourceSavedPlace)
		row.PlaceID, row.Address = &existing.ID, cmp.Or(row.Address, existing.Address)
		return true
	}
	existing := selectUnambiguous(l.places.listByAddress(row.Address))
	if existing == nil {
		return false
	}
	// A row with another name is another customer in the same building, so it takes only the position.
	row.setPosition(place.GetCenter(existing.Place), api.ImportLocationSourceSavedPlace)
	if !row.hasOwnName && existing.IsListed {
		row.PlaceID, row.Name = &existing.ID, existing.Name
	}
	return true
}

func (l locator) locateByAddressSearch(row *draftRow) {
	query := cmp.Or(row.Address, row.Name)
	matches, isCertain := l.geocoder.ResolveAddress(query, l.center)
	if isCertain {
		row.setPosition(geo.Point{Lat: matches[0].Lat, Lon: matches[0].Lon}, api.ImportLocationSourceAddressSearch)
		return
	}

	row.Candidates = append(l.listSavedCandidates(row), matches...)
	if len(row.Candidates) == 0 {
		row.addError(api.ImportErrorCodeLocationNotFound, api.ImportFieldAddress, query,
			"must match a saved place or a known address when the row has no coordinates")
	} else {
		row.addError(api.ImportErrorCodeLocationUncertain, api.ImportFieldAddress, query,
			"must match exactly one saved place or known address when the row has no coordinates")
	}
}

func (l locator) listSavedCandidates(row *draftRow) []api.AddressMatch {
	candidates := []api.AddressMatch{}
	for _, places := range [][]*catalogPlace{l.places.listByAddress(row.Address), l.places.listByName(row.Name)} {
		for _, existing := range places[:min(len(places), maxSavedCandidateCount-len(candidates))] {
			candidate := api.AddressMatch{
				Kind: api.AddressKindBusiness, Name: existing.Name, Address: existing.Address,
				Lat: existing.Lat, Lon: existing.Lon,
			}
			if !slices.Contains(candidates, candidate) {
				candidates = append(candidates, candidate)
			}
		}
	}
	return candidates
}
