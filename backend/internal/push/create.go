package push

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/timezone"
)

// AlertDetails holds what the notification of an alert says.
type AlertDetails struct {
	AlertID      uuid.UUID
	CompanyID    uuid.UUID
	MembershipID uuid.UUID
	Type         api.AlertType
	OccurredAt   time.Time
	WorkerName   string
	// The remaining fields are zero where they do not apply to Type.
	PlaceName         string
	Date              *time.Time
	DueAt             *time.Time
	DelaySeconds      int
	FailureReason     api.StopFailureReason
	InterruptionCause api.InterruptionCause
	NoPositionSince   *time.Time `db:"-"`
}

// RouteChange describes an edit of one worker's itinerary.
type RouteChange struct {
	MembershipID      uuid.UUID
	Date              time.Time
	PreviousStopCount int
	StopCount         int
}

type notification struct {
	recipient        recipient
	notificationType api.NotificationType
	content          content
	membershipID     uuid.UUID
	alertID          *uuid.UUID
	date             *time.Time
}

// CreateAlertNotifications stores a notification of each alert for each admin of its company. Shift alerts and events
// older than MaxEventAge make none.
func CreateAlertNotifications(ctx context.Context, tx pgx.Tx, now time.Time, alerts []AlertDetails) error {
	alertsByCompany := map[uuid.UUID][]AlertDetails{}
	for _, alert := range alerts {
		if api.NotificationType(alert.Type).Valid() && now.Sub(alert.OccurredAt) <= MaxEventAge {
			alertsByCompany[alert.CompanyID] = append(alertsByCompany[alert.CompanyID], alert)
		}
	}
	if len(alertsByCompany) == 0 {
		return nil
	}
	admins, err := listAdmins(ctx, tx, now, slices.Collect(maps.Keys(alertsByCompany)))
	if err != nil {
		return err
	}
	var notifications []notification
	for _, admin := range admins {
		for _, alert := range alertsByCompany[admin.companyID] {
			notifications = append(notifications, notification{
				recipient:        admin,
				notificationType: api.NotificationType(alert.Type),
				content:          getTranslation(admin.language).formatAlert(alert, admin.location),
				membershipID:     alert.MembershipID,
				alertID:          &alert.AlertID,
				date:             alert.Date,
			})
		}
	}
	return insertNotifications(ctx, tx, now, notifications)
}

// CreateRouteNotifications stores one notification for each worker in changes, however many of their dates changed.
// A change of a past date makes none.
func CreateRouteNotifications(
	ctx context.Context, tx pgx.Tx, now time.Time, companyID uuid.UUID, changes []RouteChange,
) error {
	if len(changes) == 0 {
		return nil
	}
	changesByWorker := map[uuid.UUID][]RouteChange{}
	for _, change := range changes {
		changesByWorker[change.MembershipID] = append(changesByWorker[change.MembershipID], change)
	}
	workers, err := listMembers(ctx, tx, now, companyID, slices.Collect(maps.Keys(changesByWorker)))
	if err != nil {
		return err
	}
	var notifications []notification
	for _, worker := range workers {
		today := timezone.GetLocalDate(now, worker.location)
		workerChanges := slices.DeleteFunc(changesByWorker[worker.membershipID], func(change RouteChange) bool {
			return change.Date.Before(today)
		})
		if len(workerChanges) == 0 {
			continue
		}
		first := slices.MinFunc(workerChanges, func(a, b RouteChange) int { return a.Date.Compare(b.Date) })
		notifications = append(notifications, notification{
			recipient:        worker,
			notificationType: api.NotificationTypeRoute,
			content:          getTranslation(worker.language).formatRouteChange(first, len(workerChanges)),
			membershipID:     worker.membershipID,
			date:             &first.Date,
		})
	}
	return insertNotifications(ctx, tx, now, notifications)
}

// CreateShiftCorrectedNotification tells a worker that an admin changed their hours on shiftDate.
func CreateShiftCorrectedNotification(
	ctx context.Context, tx pgx.Tx, now time.Time, companyID, membershipID uuid.UUID, shiftDate time.Time,
) error {
	workers, err := listMembers(ctx, tx, now, companyID, []uuid.UUID{membershipID})
	if err != nil || len(workers) == 0 {
		return err
	}
	return insertNotifications(ctx, tx, now, []notification{{
		recipient:        workers[0],
		notificationType: api.NotificationTypeShiftCorrected,
		content:          getTranslation(workers[0].language).formatShiftCorrection(shiftDate),
		membershipID:     membershipID,
		date:             &shiftDate,
	}})
}

// insertNotifications stores the notifications that their recipient's plan and settings accept.
func insertNotifications(ctx context.Context, tx pgx.Tx, now time.Time, notifications []notification) error {
	batch := &pgx.Batch{}
	for _, n := range notifications {
		if !n.recipient.acceptsType(n.notificationType) {
			continue
		}
		var emailDueAt *time.Time
		if n.notificationType == api.NotificationTypeLate {
			emailDueAt = new(now.Add(lateEmailDelay))
		}
		batch.Queue(`
			INSERT INTO notifications (company_id, id, recipient_membership_id, membership_id, alert_id, type, title, body,
			                           date, created_at, next_attempt_at, email_due_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10, $11)`,
			n.recipient.companyID, uuid.Must(uuid.NewV7()), n.recipient.membershipID, n.membershipID, n.alertID,
			n.notificationType, n.content.title, n.content.body, n.date, now, emailDueAt)
	}
	if batch.Len() == 0 {
		return nil
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("insert notifications: %w", err)
	}
	return nil
}
