package httpapi

// TrackingHandlers serves shifts, points, the live map, history and timesheets.
type TrackingHandlers struct{}
