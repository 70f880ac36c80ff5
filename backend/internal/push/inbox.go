package push

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/postgres"
)

const (
	maxPageSize       = 100
	deletionBatchSize = 5000
	// retentionPeriod spans a long weekend, so a route that was planned on Friday is still announced on Tuesday.
	retentionPeriod = 4 * 24 * time.Hour

	// isStillAccurate excludes a late or latePredicted notification n once its stop is known to be on time.
	isStillAccurate = `(n.type NOT IN ('late', 'latePredicted') OR (
		SELECT s.is_on_time FROM alerts a
		JOIN stops s ON s.company_id = a.company_id AND s.id = a.stop_id
		WHERE a.company_id = n.company_id AND a.id = n.alert_id) IS NOT TRUE)`
)

// ListUndelivered returns a member's undelivered notifications, oldest first, and cancels the emails of the late alerts
// among them. It omits arrivals older than MaxEventAge, or an admin who opens the app would get a day's worth at once.
func ListUndelivered(
	ctx context.Context, db postgres.Querier, now time.Time, companyID, membershipID uuid.UUID,
) ([]api.Notification, error) {
	// The subquery hides LIMIT from the planner, which would otherwise read through every old arrival in time order.
	rows, _ := db.Query(ctx, `
		SELECT id, type, title, body, membership_id, date, created_at
		FROM (
			SELECT * FROM notifications
			WHERE company_id = $1 AND recipient_membership_id = $2 AND delivered_at IS NULL
			  AND (type <> 'arrival' OR type = 'arrival' AND created_at >= $4)
			ORDER BY created_at, id
		) n
		WHERE `+isStillAccurate+`
		ORDER BY created_at, id
		LIMIT $3`,
		companyID, membershipID, maxPageSize, now.Add(-MaxEventAge))
	notifications, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (api.Notification, error) {
		return scanNotification(row)
	})
	if err != nil {
		return nil, fmt.Errorf("list notifications: %w", err)
	}
	var lateIDs []uuid.UUID
	for _, n := range notifications {
		if n.Type == api.NotificationTypeLate {
			lateIDs = append(lateIDs, n.ID)
		}
	}
	return notifications, cancelLateEmails(ctx, db, companyID, membershipID, lateIDs)
}

// MarkDelivered records that a member's device showed the notifications. IDs of other recipients are ignored.
func MarkDelivered(
	ctx context.Context, db postgres.Querier, now time.Time, companyID, membershipID uuid.UUID, ids []uuid.UUID,
) error {
	_, err := db.Exec(ctx, `
		UPDATE notifications SET delivered_at = $4
		WHERE company_id = $1 AND recipient_membership_id = $2 AND id = ANY($3) AND delivered_at IS NULL`,
		companyID, membershipID, ids, now)
	if err != nil {
		return fmt.Errorf("mark notifications delivered: %w", err)
	}
	return cancelLateEmails(ctx, db, companyID, membershipID, ids)
}

// DeleteMemberNotifications deletes the notifications to a member and those that name the member.
func DeleteMemberNotifications(ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		DELETE FROM notifications WHERE company_id = $1 AND $2 IN (recipient_membership_id, membership_id)`,
		companyID, membershipID)
	if err != nil {
		return fmt.Errorf("delete notifications of membership %s: %w", membershipID, err)
	}
	return nil
}

// DeleteExpired deletes the notifications that are older than retentionPeriod. Their alerts stay in the feed.
func DeleteExpired(ctx context.Context, db postgres.Querier, now time.Time) error {
	for {
		result, err := db.Exec(ctx, `
			DELETE FROM notifications
			WHERE (company_id, recipient_membership_id, id) IN (
				SELECT company_id, recipient_membership_id, id FROM notifications
				WHERE created_at < $1
				LIMIT $2
				FOR UPDATE SKIP LOCKED)`,
			now.Add(-retentionPeriod), deletionBatchSize)
		if err != nil {
			return fmt.Errorf("delete expired notifications: %w", err)
		}
		if result.RowsAffected() < deletionBatchSize {
			return nil
		}
	}
}

// scanNotification reads id, type, title, body, membership_id, date and created_at, and then extraTargets.
func scanNotification(row pgx.Row, extraTargets ...any) (api.Notification, error) {
	var n api.Notification
	var date *time.Time
	targets := []any{&n.ID, &n.Type, &n.Title, &n.Body, &n.MembershipID, &date, &n.CreatedAt}
	err := row.Scan(append(targets, extraTargets...)...)
	if date != nil {
		n.Date = &api.Date{Time: *date}
	}
	return n, err
}
