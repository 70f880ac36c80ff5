package server

import "jornada/internal/httpapi"

// planningServices holds the services that later wiring steps use.
type planningServices struct{}

func (w *wiring) wirePlanning() error {
	w.handlers.PlanningHandlers = httpapi.PlanningHandlers{}
	return nil
}
