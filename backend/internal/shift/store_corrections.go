package shift

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/postgres"
)

// QueueInsertCorrection adds the insertion of correction to batch.
func QueueInsertCorrection(batch *pgx.Batch, correction Correction) {
	batch.Queue(`
		INSERT INTO shift_corrections (company_id, shift_id, id, author_id, previous_started_at, previous_ended_at,
			started_at, ended_at, reason, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		correction.ShiftKey.CompanyID, correction.ShiftKey.ID, uuid.New(), correction.AuthorID,
		correction.PreviousStartedAt, correction.PreviousEndedAt,
		correction.StartedAt, correction.EndedAt, correction.Reason, correction.CreatedAt)
}

// ListCorrections returns the corrections of the shifts with shiftIDs, oldest first.
func ListCorrections(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, shiftIDs []uuid.UUID,
) ([]api.ShiftCorrection, error) {
	rows, _ := db.Query(ctx, `
		SELECT c.id, c.shift_id, m.display_name AS author_name, m.role AS author_role,
			c.previous_started_at, c.previous_ended_at, c.started_at, c.ended_at, c.reason, c.created_at
		FROM shift_corrections c
		JOIN memberships m ON m.company_id = c.company_id AND m.id = c.author_id
		WHERE c.company_id = $1 AND c.shift_id = ANY($2)
		ORDER BY c.created_at`,
		companyID, shiftIDs)
	corrections, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.ShiftCorrection])
	if err != nil {
		return nil, fmt.Errorf("list corrections of %d shifts: %w", len(shiftIDs), err)
	}
	return corrections, nil
}
