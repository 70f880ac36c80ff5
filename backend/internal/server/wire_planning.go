package server

import (
	"context"
	"time"

	"jornada/internal/alert"
	"jornada/internal/httpapi"
	"jornada/internal/planning"
	"jornada/internal/push"
	"jornada/internal/scheduler"
)

// planningServices holds the services that later wiring steps use.
type planningServices struct {
	announcer *alert.Announcer
	planning  *planning.Service
}

func (w *wiring) wirePlanning() error {
	sender := push.NewWebSocketSender(w.publisher)
	if w.WrapPushSender != nil {
		sender = w.WrapPushSender(sender)
	}
	dispatcher := push.NewDispatcher(w.Pool, w.Clock, sender, w.Logger)
	w.backgroundTasks = append(w.backgroundTasks, dispatcher.Run)
	w.announcer = alert.NewAnnouncer(w.publisher, dispatcher)
	w.planning = &planning.Service{
		Pool:        w.Pool,
		Clock:       w.Clock,
		Logger:      w.Logger,
		Publisher:   w.publisher,
		Announcer:   w.announcer,
		ObjectStore: w.ObjectStore,
	}
	w.handlers.PlanningHandlers = httpapi.PlanningHandlers{Planning: w.planning}

	sendNotifications := func(ctx context.Context, _ time.Time) error { return dispatcher.SendDue(ctx) }
	sendLateEmails := func(ctx context.Context, now time.Time) error {
		return push.SendLateEmails(ctx, w.Pool, w.MailSender, now)
	}
	deleteNotifications := func(ctx context.Context, now time.Time) error { return push.DeleteExpired(ctx, w.Pool, now) }
	w.jobs = append(w.jobs, []scheduler.Job{
		{Name: "generate_recurring_stops", Schedule: scheduler.EveryMinute, Run: w.planning.GenerateRecurringStops},
		{Name: "mark_late_stops", Schedule: scheduler.EveryMinute, Run: w.planning.MarkLateStops},
		{Name: "mark_missed_stops", Schedule: scheduler.EveryMinute, Run: w.planning.MarkMissedStops},
		{Name: "fit_estimators", Schedule: scheduler.Nightly, Run: w.planning.FitEstimators},
		{Name: "predict_delays", Schedule: scheduler.EveryMinute, Run: w.planning.PredictDelays},
		{Name: "send_notifications", Schedule: scheduler.EveryMinute, Run: sendNotifications},
		{Name: "send_late_emails", Schedule: scheduler.EveryMinute, Run: sendLateEmails},
		{Name: "delete_expired_notifications", Schedule: scheduler.Hourly, Run: deleteNotifications},
		{Name: "delete_expired_photos", Schedule: scheduler.Nightly, Run: w.planning.DeleteExpiredPhotos},
		{Name: "delete_scheduled_objects", Schedule: scheduler.EveryMinute, Run: w.planning.DeleteScheduledObjects},
	}...)
	return nil
}
