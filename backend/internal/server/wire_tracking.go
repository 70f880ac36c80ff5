package server

import (
	"jornada/internal/history"
	"jornada/internal/httpapi"
	"jornada/internal/livemap"
	"jornada/internal/scheduler"
	"jornada/internal/timesheet"
	"jornada/internal/tracking"
)

func (w *wiring) wireTracking() error {
	service := tracking.NewService(w.Pool, w.Clock, w.publisher, w.announcer)
	w.backgroundTasks = append(w.backgroundTasks, service.Run)
	w.jobs = append(w.jobs,
		scheduler.Job{Name: "check_active_shifts", Schedule: scheduler.EveryMinute, Run: service.CheckActiveShifts},
		scheduler.Job{Name: "delete_expired_points", Schedule: scheduler.Nightly, Run: service.DeleteExpiredPoints},
	)
	w.handlers.TrackingHandlers = httpapi.TrackingHandlers{
		Tracking:   service,
		LiveMap:    livemap.NewService(w.Pool, w.Clock),
		History:    history.NewService(w.Pool, w.Clock),
		Timesheets: timesheet.NewService(w.Pool, w.Clock),
	}
	return nil
}
