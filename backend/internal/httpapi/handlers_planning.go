package httpapi

// PlanningHandlers serves places, itineraries, stops, alerts and notifications.
type PlanningHandlers struct{}
