package httpapi

import "jornada/internal/planning"

// PlanningHandlers serves places, itineraries, stops, alerts and notifications.
type PlanningHandlers struct {
	Planning *planning.Service
}
