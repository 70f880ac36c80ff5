package server

import (
	"fmt"

	"jornada/internal/geocode"
	"jornada/internal/httpapi"
	"jornada/internal/importing"
)

func (w *wiring) wireData() error {
	geocoder, err := geocode.Load(w.Settings.AddressFiles)
	if err != nil {
		return fmt.Errorf("load ADDRESS_FILES: %w", err)
	}
	w.handlers.DataHandlers = httpapi.DataHandlers{
		Geocoder:  geocoder,
		Importing: &importing.Service{Pool: w.Pool, Geocoder: geocoder, Planning: w.planning},
	}
	return nil
}
