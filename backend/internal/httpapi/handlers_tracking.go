package httpapi

import (
	"jornada/internal/history"
	"jornada/internal/livemap"
	"jornada/internal/timesheet"
	"jornada/internal/tracking"
)

// TrackingHandlers serves shifts, points, the live map, history and timesheets.
type TrackingHandlers struct {
	Tracking   *tracking.Service
	LiveMap    *livemap.Service
	History    *history.Service
	Timesheets *timesheet.Service
}
