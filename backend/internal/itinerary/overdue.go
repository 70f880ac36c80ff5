package itinerary

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/entitlement"
	"jornada/internal/postgres"
	"jornada/internal/timezone"
)

// LateStop is a stop that has just become late.
type LateStop struct {
	Key
	ID      uuid.UUID
	PlaceID uuid.UUID
	DueAt   time.Time
	// IsReadableByWorker is false if the worker was removed or the plan locks the itinerary.
	IsReadableByWorker bool
	// LastActivityAt is the time of the worker's latest point, start or resume. It is nil off shift and during a break.
	LastActivityAt *time.Time
}

// MarkLateStops moves at most limit overdue stops from pending to late. It skips stops that another transaction has
// locked, so two replicas never return the same stop.
func MarkLateStops(ctx context.Context, tx pgx.Tx, now time.Time, limit int) ([]LateStop, error) {
	// A running shift keeps its itinerary, so the plan is evaluated at the shift's start.
	rows, _ := tx.Query(ctx, `
		WITH overdue AS (
			SELECT company_id, id, membership_id FROM stops
			WHERE state = 'pending' AND is_visible AND due_at < $1
			ORDER BY due_at
			LIMIT $2
			FOR NO KEY UPDATE SKIP LOCKED
		)
		UPDATE stops s SET state = 'late'
		FROM overdue
		JOIN companies c ON c.id = overdue.company_id
		JOIN memberships m ON m.company_id = overdue.company_id AND m.id = overdue.membership_id
		LEFT JOIN shifts sh ON sh.company_id = m.company_id AND sh.membership_id = m.id AND sh.ended_at IS NULL
		WHERE s.company_id = overdue.company_id AND s.id = overdue.id
		RETURNING s.company_id, s.membership_id, s.date, s.id, s.place_id, s.due_at,
		          m.status = 'active' AND get_effective_plan(c.plan, c.plan_expires_at, COALESCE(sh.started_at, $3)) = ANY($4),
		          CASE WHEN NOT sh.is_on_break THEN sh.last_activity_at END`,
		now.Add(-LateTolerance), limit, now, entitlement.ListPlansWithFeature(api.FeatureRoutes))
	stops, err := pgx.CollectRows(rows, pgx.RowToStructByPos[LateStop])
	if err != nil {
		return nil, fmt.Errorf("mark late stops: %w", err)
	}
	return stops, nil
}

// ListEndedWithUnreachedStops returns the itineraries whose date has ended and that have a pending or late stop.
func ListEndedWithUnreachedStops(ctx context.Context, db postgres.Querier, now time.Time) ([]Key, error) {
	rows, _ := db.Query(ctx, `
		SELECT DISTINCT s.company_id, s.membership_id, s.date, c.time_zone
		FROM stops s
		JOIN companies c ON c.id = s.company_id
		WHERE s.state IN ('pending', 'late') AND s.is_visible AND s.due_at < $1`,
		now)
	// Dates are compared in Go, because PostgreSQL's zone database may lack a zone that the server's has.
	var keys []Key
	var key Key
	var timeZone string
	_, err := pgx.ForEachRow(rows, []any{&key.CompanyID, &key.MembershipID, &key.Date, &timeZone}, func() error {
		location, err := timezone.Load(timeZone)
		if err == nil && key.Date.Before(timezone.GetLocalDate(now, location)) {
			keys = append(keys, key)
		}
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("list ended itineraries: %w", err)
	}
	return keys, nil
}

// MarkMissedStops moves the pending and late stops of the itineraries to missed. A stop that another transaction has
// locked is left for the next call.
func MarkMissedStops(ctx context.Context, db postgres.Querier, keys []Key) error {
	_, err := db.Exec(ctx, `
		UPDATE stops SET state = 'missed'
		WHERE (company_id, id) IN (
			SELECT company_id, id FROM stops
			WHERE state IN ('pending', 'late') AND is_visible
			  AND (company_id, membership_id, date) IN (SELECT * FROM `+keysTable+`)
			FOR NO KEY UPDATE SKIP LOCKED)`,
		getKeyColumns(keys)...)
	if err != nil {
		return fmt.Errorf("mark missed stops: %w", err)
	}
	return nil
}
