package shift

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Totals sums a worker's shifts. An active shift counts up to the current time.
type Totals struct {
	ShiftCount     int
	WorkedSeconds  int
	BreakSeconds   int
	DistanceM      int
	AutoEndedCount int
	CorrectedCount int
	HasActiveShift bool
}

// GetTotalsByWorker sums the shifts that started at or after from and before to, of one worker or, if membershipID is
// nil, of every worker. tx must be REPEATABLE READ, or a shift that ends between the two queries is not counted.
func GetTotalsByWorker(
	ctx context.Context, tx pgx.Tx, companyID uuid.UUID, from, to time.Time, membershipID *uuid.UUID, now time.Time,
) (map[uuid.UUID]Totals, error) {
	condition, args := `WHERE company_id = $1 AND started_at >= $2 AND started_at < $3`, []any{companyID, from, to}
	if membershipID != nil {
		condition, args = condition+` AND membership_id = $4`, append(args, *membershipID)
	}
	rows, _ := tx.Query(ctx, `
		SELECT membership_id, count(*), coalesce(sum(worked_seconds), 0), coalesce(sum(break_seconds), 0),
			sum(round(distance_m))::bigint, count(*) FILTER (WHERE state = 'autoEnded'),
			count(*) FILTER (WHERE is_corrected), bool_or(ended_at IS NULL)
		FROM shifts `+condition+` GROUP BY membership_id`,
		args...)
	totalsByWorker := map[uuid.UUID]Totals{}
	var workerID uuid.UUID
	var t Totals
	targets := []any{
		&workerID, &t.ShiftCount, &t.WorkedSeconds, &t.BreakSeconds, &t.DistanceM,
		&t.AutoEndedCount, &t.CorrectedCount, &t.HasActiveShift,
	}
	_, err := pgx.ForEachRow(rows, targets, func() error {
		totalsByWorker[workerID] = t
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("sum shifts: %w", err)
	}

	activeShifts, err := queryShifts(ctx, tx, selectShifts+condition+` AND ended_at IS NULL`, args...)
	for _, active := range activeShifts {
		workedSeconds, breakSeconds := active.GetTotalSeconds(now)
		totals := totalsByWorker[active.MembershipID]
		totals.WorkedSeconds += workedSeconds
		totals.BreakSeconds += breakSeconds
		totalsByWorker[active.MembershipID] = totals
	}
	return totalsByWorker, err
}
