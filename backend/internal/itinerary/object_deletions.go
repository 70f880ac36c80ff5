package itinerary

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"jornada/internal/postgres"
)

// ScheduleObjectDeletion adds objectKey to the objects that are deleted from storage at dueAt.
func ScheduleObjectDeletion(ctx context.Context, db postgres.Querier, objectKey string, dueAt time.Time) error {
	_, err := db.Exec(ctx, `INSERT INTO object_deletions (object_key, due_at) VALUES ($1, $2)`, objectKey, dueAt)
	if err != nil {
		return fmt.Errorf("schedule deletion of object %s: %w", objectKey, err)
	}
	return nil
}

// ListDueObjectDeletions returns at most limit keys of objects to delete.
func ListDueObjectDeletions(ctx context.Context, db postgres.Querier, now time.Time, limit int) ([]string, error) {
	rows, _ := db.Query(ctx,
		`SELECT object_key FROM object_deletions WHERE due_at <= $1 ORDER BY due_at LIMIT $2`, now, limit)
	objectKeys, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return nil, fmt.Errorf("list object deletions: %w", err)
	}
	return objectKeys, nil
}

// UnscheduleObjectDeletion is the inverse of ScheduleObjectDeletion.
func UnscheduleObjectDeletion(ctx context.Context, db postgres.Querier, objectKey string) error {
	if _, err := db.Exec(ctx, `DELETE FROM object_deletions WHERE object_key = $1`, objectKey); err != nil {
		return fmt.Errorf("unschedule deletion of object %s: %w", objectKey, err)
	}
	return nil
}
