package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/cursor"
	"jornada/internal/postgres"
	"jornada/internal/timezone"
)

const (
	pageSize = 50

	// isStopOfAlert matches stop s to alert a only while s has the alert's worker and due time. Otherwise a late alert
	// would read as on time after an admin postponed or transferred its stop.
	isStopOfAlert = `s.company_id = a.company_id AND s.id = a.stop_id
		AND s.membership_id = a.membership_id AND (a.due_at IS NULL OR a.due_at = s.due_at)`
)

// ListPage returns one page of a company's alerts, newest first. location is the company's time zone.
func ListPage(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, location *time.Location, params api.ListAlertsParams,
) (api.AlertPage, error) {
	conditions := `company_id = @companyID`
	args := pgx.NamedArgs{"companyID": companyID, "limit": pageSize + 1}
	if params.Category != nil {
		conditions += ` AND category = @category`
		args["category"] = *params.Category
	}
	if params.Cursor != nil && *params.Cursor != "" {
		createdAt, id, err := cursor.DecodeTime(*params.Cursor)
		if err != nil {
			return api.AlertPage{}, err
		}
		conditions += ` AND (created_at, id) < (@createdAt, @id)`
		args["createdAt"], args["id"] = createdAt, id
	}
	alerts, err := queryAlerts(ctx, db, conditions, args)
	if err != nil {
		return api.AlertPage{}, err
	}
	page := api.AlertPage{Alerts: alerts}
	if len(alerts) > pageSize {
		last := alerts[pageSize-1]
		page = api.AlertPage{Alerts: alerts[:pageSize], NextCursor: new(cursor.EncodeTime(last.CreatedAt, last.ID))}
	}
	return page, addPlannedStopCounts(ctx, db, location, page.Alerts)
}

func queryAlerts(ctx context.Context, db postgres.Querier, conditions string, args pgx.NamedArgs) ([]api.Alert, error) {
	rows, _ := db.Query(ctx, `
		SELECT a.id, a.company_id, a.membership_id, m.display_name, a.type, a.created_at, `+firstReadTime+`,
		       a.place_id, p.name, a.stop_id, COALESCE(a.due_at, s.due_at),
		       CASE WHEN s.is_on_time IS NOT NULL THEN LEAST(s.arrived_at, s.done_at) END, s.is_on_time,
		       COALESCE(s.failure_reason, a.failure_reason), a.delay_seconds, a.interruption_cause,
		       a.shift_id, sh.end_reason, sh.worked_seconds, round(sh.distance_m)::bigint
		FROM (SELECT * FROM alerts WHERE `+conditions+` ORDER BY created_at DESC, id DESC LIMIT @limit) a
		JOIN memberships m ON m.company_id = a.company_id AND m.id = a.membership_id
		LEFT JOIN places p ON p.company_id = a.company_id AND p.id = a.place_id
		LEFT JOIN shifts sh ON sh.company_id = a.company_id AND sh.id = a.shift_id
		LEFT JOIN stops s ON `+isStopOfAlert+`
		ORDER BY a.created_at DESC, a.id DESC`,
		args)
	alerts, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (a api.Alert, err error) {
		err = row.Scan(&a.ID, &a.CompanyID, &a.MembershipID, &a.DisplayName, &a.Type, &a.CreatedAt, &a.ReadAt,
			&a.PlaceID, &a.PlaceName, &a.StopID, &a.DueAt, &a.ReachedAt, &a.IsOnTime, &a.FailureReason,
			&a.DelaySeconds, &a.InterruptionCause, &a.ShiftID, &a.ShiftEndReason, &a.WorkedSeconds, &a.DistanceM)
		return a, err
	})
	if err != nil {
		return nil, fmt.Errorf("list alerts: %w", err)
	}
	return alerts, nil
}

// addPlannedStopCounts sets PlannedStopCount on each shiftStart alert whose worker has stops on that date.
func addPlannedStopCounts(ctx context.Context, db postgres.Querier, location *time.Location, alerts []api.Alert) error {
	var shiftStarts []*api.Alert
	var membershipIDs []uuid.UUID
	var dates []time.Time
	for index, alert := range alerts {
		if alert.Type == api.AlertTypeShiftStart {
			shiftStarts = append(shiftStarts, &alerts[index])
			membershipIDs = append(membershipIDs, alert.MembershipID)
			dates = append(dates, timezone.GetLocalDate(alert.CreatedAt, location))
		}
	}
	if len(shiftStarts) == 0 {
		return nil
	}
	rows, _ := db.Query(ctx, `
		SELECT (SELECT NULLIF(count(*), 0) FROM stops
		        WHERE company_id = $1 AND membership_id = k.membership_id AND date = k.date AND is_visible)
		FROM unnest($2::uuid[], $3::date[]) WITH ORDINALITY AS k (membership_id, date, ordinal)
		ORDER BY ordinal`,
		shiftStarts[0].CompanyID, membershipIDs, dates)
	counts, err := pgx.CollectRows(rows, pgx.RowTo[*int])
	if err != nil {
		return fmt.Errorf("count planned stops: %w", err)
	}
	for index, count := range counts {
		shiftStarts[index].PlannedStopCount = count
	}
	return nil
}
