package server

import "jornada/internal/httpapi"

// dataServices holds the services that later wiring steps use.
type dataServices struct{}

func (w *wiring) wireData() error {
	w.handlers.DataHandlers = httpapi.DataHandlers{}
	return nil
}
