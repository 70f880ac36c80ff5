package shift

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/internal/postgres"
)

// RetentionCutoff is the time before which a company's shifts must have started for their tracks to expire.
type RetentionCutoff struct {
	CompanyID     uuid.UUID
	StartedBefore time.Time
}

// ExpireTracks deletes the location data of at most limit ended shifts that precede their company's cutoff, and returns
// their number. It skips shifts that are locked already. cutoffs must not be empty.
func ExpireTracks(ctx context.Context, tx pgx.Tx, cutoffs []RetentionCutoff, limit int) (int, error) {
	columns := postgres.BuildColumns(cutoffs, func(c RetentionCutoff) []any { return []any{c.CompanyID, c.StartedBefore} })
	// Shifts that ran at the same time share the pages of location_points, whatever their company.
	rows, _ := tx.Query(ctx, `
		SELECT company_id, id
		FROM shifts JOIN unnest($1::uuid[], $2::timestamptz[]) AS cutoffs (company_id, started_before) USING (company_id)
		WHERE NOT is_track_expired AND started_at < started_before AND ended_at IS NOT NULL
		ORDER BY started_at LIMIT $3 FOR NO KEY UPDATE OF shifts SKIP LOCKED`,
		append(columns, limit)...)
	keys, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Key])
	if err != nil {
		return 0, fmt.Errorf("lock expired shifts: %w", err)
	}
	return len(keys), deleteTracks(ctx, tx, keys)
}

// DeleteMemberTracks deletes the location data of every shift of a member. Times and distances remain.
func DeleteMemberTracks(ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID) error {
	rows, _ := tx.Query(ctx, `
		SELECT company_id, id FROM shifts WHERE company_id = $1 AND membership_id = $2 AND NOT is_track_expired
		ORDER BY id FOR NO KEY UPDATE`,
		companyID, membershipID)
	keys, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Key])
	if err != nil {
		return fmt.Errorf("lock shifts of membership %s: %w", membershipID, err)
	}
	return deleteTracks(ctx, tx, keys)
}

func deleteTracks(ctx context.Context, tx pgx.Tx, keys []Key) error {
	if len(keys) == 0 {
		return nil
	}
	// Deleting by ctid visits each page once, in physical order. By key it would read and write a page for each point.
	_, err := tx.Exec(ctx, `
		WITH keys (company_id, shift_id) AS (
			SELECT * FROM unnest($1::uuid[], $2::uuid[])
		), deleted AS (
			DELETE FROM location_points
			WHERE ctid = ANY (ARRAY(SELECT p.ctid FROM keys JOIN location_points p USING (company_id, shift_id)))
		)
		UPDATE shifts
		SET is_track_expired = true, point_count = 0, last_recorded_at = NULL, last_lat = NULL, last_lon = NULL,
			last_accuracy_m = NULL, last_speed_mps = NULL, visits = NULL, device_status = NULL
		WHERE (company_id, id) IN (SELECT * FROM keys)`,
		buildKeyColumns(keys)...)
	if err != nil {
		return fmt.Errorf("delete the tracks of %d shifts: %w", len(keys), err)
	}
	return nil
}
