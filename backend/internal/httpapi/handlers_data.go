package httpapi

import (
	"jornada/internal/geocode"
	"jornada/internal/importing"
)

// DataHandlers serves address search and imports.
type DataHandlers struct {
	Geocoder  *geocode.Geocoder
	Importing *importing.Service
}
