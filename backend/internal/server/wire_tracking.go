package server

import "jornada/internal/httpapi"

// trackingServices holds the services that later wiring steps use.
type trackingServices struct{}

func (w *wiring) wireTracking() error {
	w.handlers.TrackingHandlers = httpapi.TrackingHandlers{}
	return nil
}
