package itinerary

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/postgres"
)

// StopTotals counts a worker's stops in a date range.
type StopTotals struct {
	StopCount   int
	DoneCount   int
	FailedCount int
	OnTimeCount int
	// SettledCount counts the stops that are no longer pending.
	SettledCount int
}

// GetProgress returns the progress of one itinerary, or nil if it has no stops.
func GetProgress(ctx context.Context, db postgres.Querier, key Key) (*api.ItineraryProgress, error) {
	progressByWorker, err := queryProgress(ctx, db, `AND membership_id = $3`, key.CompanyID, key.Date, key.MembershipID)
	return progressByWorker[key.MembershipID], err
}

// GetProgressByWorker returns the progress of each worker who has stops on date.
func GetProgressByWorker(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, date time.Time,
) (map[uuid.UUID]*api.ItineraryProgress, error) {
	return queryProgress(ctx, db, "", companyID, date)
}

func queryProgress(
	ctx context.Context, db postgres.Querier, workerCondition string, args ...any,
) (map[uuid.UUID]*api.ItineraryProgress, error) {
	rows, _ := db.Query(ctx, `
		SELECT membership_id, stop_count, done_count, failed_count, late_count, missed_count,
		       (SELECT name FROM places WHERE company_id = $1 AND id = place_ids[next_index]), due_times[next_index],
		       (SELECT predicted_delay_seconds FROM itineraries i
		        WHERE i.company_id = $1 AND i.membership_id = totals.membership_id AND i.date = $2 AND pending_count > 0)
		FROM (
			SELECT membership_id, count(*) AS stop_count,
			       count(*) FILTER (WHERE state = 'pending') AS pending_count,
			       count(*) FILTER (WHERE state = 'done') AS done_count,
			       count(*) FILTER (WHERE state = 'failed') AS failed_count,
			       count(*) FILTER (WHERE state = 'late') AS late_count,
			       count(*) FILTER (WHERE state = 'missed') AS missed_count,
			       array_agg(place_id) AS place_ids, array_agg(due_at) AS due_times,
			       array_position(array_agg(seq), min(seq) FILTER (WHERE state IN ('pending', 'late', 'arrived'))) AS next_index
			FROM stops
			WHERE company_id = $1 AND date = $2 AND is_visible `+workerCondition+`
			GROUP BY membership_id
		) totals`,
		args...)
	progressByWorker := map[uuid.UUID]*api.ItineraryProgress{}
	var membershipID uuid.UUID
	var p api.ItineraryProgress
	targets := []any{
		&membershipID, &p.StopCount, &p.DoneCount, &p.FailedCount, &p.LateCount, &p.MissedCount,
		&p.NextPlaceName, &p.NextDueAt, &p.PredictedDelaySeconds,
	}
	_, err := pgx.ForEachRow(rows, targets, func() error {
		progressByWorker[membershipID] = new(p)
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("read itinerary progress: %w", err)
	}
	return progressByWorker, nil
}

// GetStopTotalsByWorker counts the stops from fromDate to toDate, inclusive, of one worker or, if membershipID is nil,
// of every worker.
func GetStopTotalsByWorker(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, fromDate, toDate time.Time, membershipID *uuid.UUID,
) (map[uuid.UUID]StopTotals, error) {
	// The best plan depends on the length of the range, and this mode never uses a generic plan.
	workerCondition, args := "", []any{pgx.QueryExecModeCacheDescribe, companyID, fromDate, toDate}
	if membershipID != nil {
		workerCondition, args = `AND membership_id = $4`, append(args, *membershipID)
	}
	rows, _ := db.Query(ctx, `
		SELECT membership_id, sum(stop_count), sum(done_count), sum(failed_count), sum(on_time_count), sum(settled_count)
		FROM stop_totals
		WHERE company_id = $1 AND date BETWEEN $2 AND $3 `+workerCondition+`
		GROUP BY membership_id`,
		args...)
	totalsByWorker := map[uuid.UUID]StopTotals{}
	var workerID uuid.UUID
	var t StopTotals
	targets := []any{&workerID, &t.StopCount, &t.DoneCount, &t.FailedCount, &t.OnTimeCount, &t.SettledCount}
	_, err := pgx.ForEachRow(rows, targets, func() error {
		totalsByWorker[workerID] = t
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("sum stop totals: %w", err)
	}
	return totalsByWorker, nil
}
