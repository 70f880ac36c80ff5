// Package worker reads the memberships that have joined a company with the role worker.
package worker

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/internal/apperror"
	"jornada/internal/postgres"
)

const selectWorkers = `
	SELECT id, display_name, status = 'active' FROM memberships
	WHERE company_id = $1 AND role = 'worker' AND joined_at IS NOT NULL `

// Worker is a current or a removed worker. The shifts of a removed worker stay readable.
type Worker struct {
	MembershipID uuid.UUID
	DisplayName  string
	IsActive     bool
}

// Get returns a worker, or a notFound error.
func Get(ctx context.Context, db postgres.Querier, companyID, membershipID uuid.UUID) (Worker, error) {
	return queryWorker(ctx, db, selectWorkers+`AND id = $2`, companyID, membershipID)
}

// Lock returns a worker, or a notFound error, and locks the membership until tx ends.
func Lock(ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID) (Worker, error) {
	return queryWorker(ctx, tx, selectWorkers+`AND id = $2 FOR NO KEY UPDATE`, companyID, membershipID)
}

// LockActive returns a notFound error unless each ID is an active worker, and delays their removal until tx ends.
func LockActive(ctx context.Context, tx pgx.Tx, companyID uuid.UUID, membershipIDs ...uuid.UUID) error {
	rows, _ := tx.Query(ctx, `
		WITH workers AS (
			SELECT id FROM memberships
			WHERE company_id = $1 AND id = ANY($2) AND role = 'worker' AND status = 'active'
			ORDER BY id
			FOR NO KEY UPDATE
		)
		SELECT unnest($2) EXCEPT SELECT id FROM workers`,
		companyID, membershipIDs)
	missingIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("lock workers: %w", err)
	}
	if len(missingIDs) > 0 {
		return apperror.NewNotFound("worker", missingIDs[0])
	}
	return nil
}

// ListActive returns the company's current workers by name.
func ListActive(ctx context.Context, db postgres.Querier, companyID uuid.UUID) ([]Worker, error) {
	return queryWorkers(ctx, db, selectWorkers+`AND status = 'active' ORDER BY folded_name, id`, companyID)
}

// ListAll returns the company's current and removed workers by name.
func ListAll(ctx context.Context, db postgres.Querier, companyID uuid.UUID) ([]Worker, error) {
	return queryWorkers(ctx, db, selectWorkers+`ORDER BY folded_name, id`, companyID)
}

func queryWorker(ctx context.Context, db postgres.Querier, sql string, companyID, membershipID uuid.UUID) (Worker, error) {
	rows, _ := db.Query(ctx, sql, companyID, membershipID)
	worker, err := pgx.CollectOneRow(rows, pgx.RowToStructByPos[Worker])
	if errors.Is(err, pgx.ErrNoRows) {
		return Worker{}, apperror.NewNotFound("worker", membershipID)
	}
	if err != nil {
		return Worker{}, fmt.Errorf("read worker %s: %w", membershipID, err)
	}
	return worker, nil
}

func queryWorkers(ctx context.Context, db postgres.Querier, sql string, companyID uuid.UUID) ([]Worker, error) {
	rows, _ := db.Query(ctx, sql, companyID)
	workers, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Worker])
	if err != nil {
		return nil, fmt.Errorf("list workers: %w", err)
	}
	return workers, nil
}
