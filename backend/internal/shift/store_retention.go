package shift

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/internal/postgres"
)

// deletionInterval is the span of recorded time that one statement deletes from every expired track.
const deletionInterval = 10 * time.Minute

// ExpireTracks expires the tracks of at most limit ended shifts that started before cutoff, schedules their points for
// DeleteScheduledPoints, and returns the number of shifts. It skips shifts that are locked already.
func ExpireTracks(ctx context.Context, tx pgx.Tx, companyID uuid.UUID, cutoff time.Time, limit int) (int, error) {
	rows, _ := tx.Query(ctx, `
		INSERT INTO track_deletions (company_id, shift_id, next_recorded_at)
		SELECT $1, id, (
			SELECT recorded_at FROM location_points WHERE company_id = $1 AND shift_id = expired.id ORDER BY recorded_at LIMIT 1
		)
		FROM (
			SELECT id FROM shifts
			WHERE company_id = $1 AND NOT is_track_expired AND started_at < $2 AND ended_at IS NOT NULL
			ORDER BY started_at LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED
		) AS expired
		RETURNING shift_id`,
		companyID, cutoff, limit)
	shiftIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return 0, fmt.Errorf("schedule the deletion of expired tracks: %w", err)
	}
	return len(shiftIDs), markTracksExpired(ctx, tx, companyID, shiftIDs)
}

// DeleteScheduledPoints deletes the points of every expired track, and continues an interrupted call. It goes through
// all tracks together in time order, which is the order of the table's pages. One track at a time would rewrite a page
// for each point.
func DeleteScheduledPoints(ctx context.Context, db postgres.Querier) error {
	for {
		trackCount, err := deleteOldestScheduledPoints(ctx, db)
		if err != nil {
			return err
		}
		if trackCount == 0 {
			break
		}
	}
	if _, err := db.Exec(ctx, `DELETE FROM track_deletions WHERE next_recorded_at IS NULL`); err != nil {
		return fmt.Errorf("remove finished track deletions: %w", err)
	}
	return nil
}

// deleteOldestScheduledPoints deletes one deletionInterval and returns the number of tracks that had points in it.
func deleteOldestScheduledPoints(ctx context.Context, db postgres.Querier) (int64, error) {
	// ORDER BY makes each track an index range. The mode plans each statement again, since track_deletions changes size.
	result, err := db.Exec(ctx, `
		WITH due AS (
			SELECT * FROM track_deletions, (SELECT min(next_recorded_at) + $1::interval FROM track_deletions) AS slice (end_at)
			WHERE next_recorded_at < end_at
			FOR UPDATE OF track_deletions SKIP LOCKED
		), deleted AS (
			DELETE FROM location_points WHERE ctid = ANY (ARRAY(
				SELECT points.ctid FROM due, LATERAL (
					SELECT ctid FROM location_points
					WHERE company_id = due.company_id AND shift_id = due.shift_id
						AND recorded_at >= due.next_recorded_at AND recorded_at < due.end_at
					ORDER BY recorded_at
				) AS points
			))
		)
		UPDATE track_deletions SET next_recorded_at = (
			SELECT recorded_at FROM location_points
			WHERE company_id = due.company_id AND shift_id = due.shift_id AND recorded_at >= due.end_at
			ORDER BY recorded_at LIMIT 1
		)
		FROM due
		WHERE track_deletions.company_id = due.company_id AND track_deletions.shift_id = due.shift_id`,
		pgx.QueryExecModeCacheDescribe, deletionInterval)
	if err != nil {
		return 0, fmt.Errorf("delete the points of expired tracks: %w", err)
	}
	return result.RowsAffected(), nil
}

// DeleteMemberTracks deletes the location data of every shift of a member. Times and distances remain.
func DeleteMemberTracks(ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID) error {
	rows, _ := tx.Query(ctx, `
		SELECT id FROM shifts WHERE company_id = $1 AND membership_id = $2 ORDER BY id FOR NO KEY UPDATE`,
		companyID, membershipID)
	shiftIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("lock shifts of membership %s: %w", membershipID, err)
	}
	_, err = tx.Exec(ctx, `DELETE FROM location_points WHERE company_id = $1 AND shift_id = ANY($2)`, companyID, shiftIDs)
	if err != nil {
		return fmt.Errorf("delete the points of membership %s: %w", membershipID, err)
	}
	return markTracksExpired(ctx, tx, companyID, shiftIDs)
}

// markTracksExpired makes the shifts' distances final and clears the positions in their rows.
func markTracksExpired(ctx context.Context, tx pgx.Tx, companyID uuid.UUID, shiftIDs []uuid.UUID) error {
	if len(shiftIDs) == 0 {
		return nil
	}
	_, err := tx.Exec(ctx, `
		UPDATE shifts
		SET is_track_expired = true, point_count = 0, last_recorded_at = NULL, last_lat = NULL, last_lon = NULL,
			last_accuracy_m = NULL, last_speed_mps = NULL, visits = NULL, device_status = NULL
		WHERE company_id = $1 AND id = ANY($2)`,
		companyID, shiftIDs)
	if err != nil {
		return fmt.Errorf("mark the tracks of %d shifts expired: %w", len(shiftIDs), err)
	}
	return nil
}
