package server

import (
	"context"
	"errors"
	"time"

	"jornada/internal/auth"
	"jornada/internal/membership"
	"jornada/internal/push"
	"jornada/internal/ratelimit"
	"jornada/internal/scheduler"
)

// listJobs returns the cron table. RunAllJobs follows its order, so a job precedes those that consume its rows.
func listJobs(d Dependencies, s *services) []scheduler.Job {
	sendNotifications := func(ctx context.Context, _ time.Time) error {
		return s.dispatcher.SendDue(ctx)
	}
	sendLateEmails := func(ctx context.Context, now time.Time) error {
		return push.SendLateEmails(ctx, d.Pool, d.MailSender, now)
	}
	deleteExpiredNotifications := func(ctx context.Context, now time.Time) error {
		return push.DeleteExpired(ctx, d.Pool, now)
	}
	deleteExpiredCredentials := func(ctx context.Context, now time.Time) error {
		return errors.Join(
			auth.DeleteExpired(ctx, d.Pool, now),
			ratelimit.DeleteExpired(ctx, d.Pool, now),
			membership.ReleaseExpiredCodes(ctx, d.Pool, now),
		)
	}

	return []scheduler.Job{
		{Name: "generate_recurring_stops", Schedule: scheduler.EveryMinute, Run: s.Planning.GenerateRecurringStops},
		{Name: "mark_late_stops", Schedule: scheduler.EveryMinute, Run: s.Planning.MarkLateStops},
		{Name: "mark_missed_stops", Schedule: scheduler.EveryMinute, Run: s.Planning.MarkMissedStops},
		{Name: "fit_estimators", Schedule: scheduler.Nightly, Run: s.Planning.FitEstimators},
		{Name: "predict_delays", Schedule: scheduler.EveryMinute, Run: s.Planning.PredictDelays},
		{Name: "check_active_shifts", Schedule: scheduler.EveryMinute, Run: s.Tracking.CheckActiveShifts},

		{Name: "send_notifications", Schedule: scheduler.EveryMinute, Run: sendNotifications},
		{Name: "send_late_emails", Schedule: scheduler.EveryMinute, Run: sendLateEmails},
		{Name: "mail_support_tickets", Schedule: scheduler.EveryMinute, Run: s.Support.MailDueTickets},

		{Name: "delete_expired_credentials", Schedule: scheduler.Hourly, Run: deleteExpiredCredentials},
		{Name: "delete_expired_notifications", Schedule: scheduler.Hourly, Run: deleteExpiredNotifications},
		{Name: "delete_expired_points", Schedule: scheduler.Nightly, Run: s.Tracking.DeleteExpiredPoints},
		{Name: "delete_expired_photos", Schedule: scheduler.Nightly, Run: s.Planning.DeleteExpiredPhotos},
		{Name: "delete_scheduled_objects", Schedule: scheduler.EveryMinute, Run: s.Planning.DeleteScheduledObjects},
	}
}
