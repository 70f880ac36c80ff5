package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/postgres"
)

const (
	// maxUnreadCount bounds the cost of counting in a company whose admins read no alerts.
	maxUnreadCount = 100

	// firstReadTime is the time at which MarkRead or MarkAllRead first covered alert a, or null.
	firstReadTime = `LEAST(a.read_at, (
		SELECT read_at FROM alert_read_marks
		WHERE company_id = a.company_id AND last_alert_id >= a.id
		ORDER BY last_alert_id LIMIT 1))`
)

// CountUnread counts a company's unread alerts, and those among them that report a problem. A late alert whose stop
// turned out to be on time reports none.
func CountUnread(ctx context.Context, db postgres.Querier, companyID uuid.UUID) (api.UnreadAlertCounts, error) {
	const selectUnread = `
		SELECT FROM alerts a
		WHERE company_id = $1 AND read_at IS NULL AND id > COALESCE((SELECT last_alert_id FROM last_mark), $2)`
	const isProblem = `
		category = 'problems' AND (type <> 'late' OR (SELECT is_on_time FROM stops s WHERE ` + isStopOfAlert + `) IS NOT TRUE)`
	var counts api.UnreadAlertCounts
	// Without ORDER BY the planner expects to reach LIMIT early, and scans the table.
	err := db.QueryRow(ctx, `
		WITH last_mark AS (
			SELECT last_alert_id FROM alert_read_marks WHERE company_id = $1 ORDER BY last_alert_id DESC LIMIT 1
		)
		SELECT (SELECT count(*) FROM (`+selectUnread+` ORDER BY id LIMIT $3) unread),
		       (SELECT count(*) FROM (`+selectUnread+` AND `+isProblem+` ORDER BY id LIMIT $3) unread)`,
		companyID, uuid.Nil, maxUnreadCount).Scan(&counts.UnreadCount, &counts.UnreadProblemCount)
	if err != nil {
		return counts, fmt.Errorf("count unread alerts: %w", err)
	}
	return counts, nil
}

// MarkRead marks alerts as read, for every admin of the company. It skips the alerts that another transaction is
// retracting or marking.
func MarkRead(ctx context.Context, db postgres.Querier, companyID uuid.UUID, alertIDs []uuid.UUID, now time.Time) error {
	_, err := db.Exec(ctx, `
		UPDATE alerts SET read_at = $3
		WHERE company_id = $1 AND id = ANY(ARRAY(
			SELECT id FROM alerts WHERE company_id = $1 AND id = ANY($2) AND read_at IS NULL FOR NO KEY UPDATE SKIP LOCKED))`,
		companyID, alertIDs, now)
	if err != nil {
		return fmt.Errorf("mark alerts read: %w", err)
	}
	return nil
}

// MarkAllRead is MarkRead for every stored alert. It writes one row, whatever their number.
func MarkAllRead(ctx context.Context, db postgres.Querier, companyID uuid.UUID, now time.Time) error {
	_, err := db.Exec(ctx, `
		INSERT INTO alert_read_marks (company_id, last_alert_id, read_at)
		SELECT company_id, id, $2 FROM alerts WHERE company_id = $1 ORDER BY id DESC LIMIT 1
		ON CONFLICT DO NOTHING`,
		companyID, now)
	if err != nil {
		return fmt.Errorf("mark all alerts read: %w", err)
	}
	return nil
}
