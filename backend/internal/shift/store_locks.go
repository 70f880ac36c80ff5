package shift

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/entitlement"
	"jornada/internal/postgres"
)

// Lock returns a shift, or a notFound error, and locks it until tx ends.
func Lock(ctx context.Context, tx pgx.Tx, key Key) (*Shift, error) {
	locked, err := queryByKey(ctx, tx, selectShifts+`WHERE company_id = $1 AND id = $2 FOR NO KEY UPDATE`, key)
	if err != nil {
		return nil, err
	}
	return locked, LoadNextStart(ctx, tx, locked)
}

// QueueLock locks the shifts with keys in ID order. The result holds the ones that exist once batch is closed.
func QueueLock(batch *pgx.Batch, keys []Key) map[Key]*Shift {
	shiftsByKey := make(map[Key]*Shift, len(keys))
	batch.Queue(`
		SELECT locked.*
		FROM (SELECT * FROM unnest($1::uuid[], $2::uuid[]) AS keys (company_id, id) ORDER BY id, company_id) AS keys,
			LATERAL (`+selectShifts+`WHERE company_id = keys.company_id AND id = keys.id FOR NO KEY UPDATE) AS locked`,
		postgres.BuildColumns(keys, func(key Key) []any { return []any{key.CompanyID, key.ID} })...,
	).Query(func(rows pgx.Rows) error {
		shifts, err := pgx.CollectRows(rows, scanShift)
		for _, locked := range shifts {
			shiftsByKey[locked.Key] = locked
		}
		return err
	})
	return shiftsByKey
}

// LockNearby locks the member's active shift and every shift that can reach the interval from from to to. It returns
// them in ID order.
func LockNearby(ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID, from, to time.Time) ([]*Shift, error) {
	return queryShifts(ctx, tx, selectShifts+`
		WHERE company_id = $1 AND membership_id = $2 AND (ended_at IS NULL OR started_at BETWEEN $3 AND $4)
		ORDER BY id FOR NO KEY UPDATE`,
		companyID, membershipID, from.Add(-MaxDuration), to)
}

// LockDueForAutoEnd locks at most limit shifts that ApplyAutoEnd ends at now. It skips shifts that are locked already.
func LockDueForAutoEnd(ctx context.Context, tx pgx.Tx, now time.Time, limit int) ([]*Shift, error) {
	return queryShifts(ctx, tx, selectShifts+`
		WHERE ended_at IS NULL AND (started_at <= $1 OR last_activity_at <= $2)
		LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED`,
		now.Add(-MaxDuration), now.Add(-InactivityTimeout), limit)
}

// LockInterrupted locks at most limit shifts with an interruption that is unreported at now, in companies whose plan
// includes interruption alerts. It skips shifts that are locked already.
func LockInterrupted(ctx context.Context, tx pgx.Tx, now time.Time, limit int) ([]*Shift, error) {
	return queryShifts(ctx, tx, selectShifts+`
		WHERE ended_at IS NULL AND NOT is_on_break AND NOT is_interruption_reported AND last_activity_at <= $1
			AND company_id IN (SELECT id FROM companies WHERE get_effective_plan(plan, plan_expires_at, $2) = ANY($3))
		LIMIT $4 FOR NO KEY UPDATE SKIP LOCKED`,
		now.Add(-InterruptionTimeout), now, entitlement.ListPlansWithFeature(api.FeatureInterruptionCauses), limit)
}
