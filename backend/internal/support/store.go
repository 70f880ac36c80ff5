package support

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/postgres"
)

const (
	// mailRetryDelay exceeds the time that claimBatchSize emails can take, so two replicas never send the same ticket.
	mailRetryDelay = 5 * time.Minute
	claimBatchSize = 10
)

type ticket struct {
	api.SupportTicket
	authorID uuid.UUID
}

func insertTicket(ctx context.Context, db postgres.Querier, created ticket) error {
	_, err := db.Exec(ctx, `
		INSERT INTO support_tickets (company_id, id, author_id, subject, body, created_at, mail_due_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		created.CompanyID, created.ID, created.authorID, created.Subject, created.Body, created.CreatedAt,
		created.CreatedAt.Add(mailRetryDelay))
	if err != nil {
		return fmt.Errorf("insert support ticket: %w", err)
	}
	return nil
}

// claimDueTickets returns tickets to email and postpones their next attempt.
func claimDueTickets(ctx context.Context, db postgres.Querier, now time.Time) ([]ticket, error) {
	rows, _ := db.Query(ctx, `
		UPDATE support_tickets SET mail_due_at = $2
		WHERE (company_id, id) IN (
			SELECT company_id, id FROM support_tickets WHERE mail_due_at <= $1
			ORDER BY mail_due_at LIMIT $3 FOR UPDATE SKIP LOCKED)
		RETURNING company_id, id, author_id, subject, body, created_at`,
		now, now.Add(mailRetryDelay), claimBatchSize)
	tickets, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (ticket, error) {
		var due ticket
		err := row.Scan(&due.CompanyID, &due.ID, &due.authorID, &due.Subject, &due.Body, &due.CreatedAt)
		return due, err
	})
	if err != nil {
		return nil, fmt.Errorf("claim support tickets: %w", err)
	}
	return tickets, nil
}

func markTicketMailed(ctx context.Context, db postgres.Querier, mailed ticket) error {
	_, err := db.Exec(ctx, `UPDATE support_tickets SET mail_due_at = NULL WHERE company_id = $1 AND id = $2`,
		mailed.CompanyID, mailed.ID)
	if err != nil {
		return fmt.Errorf("mark support ticket as emailed: %w", err)
	}
	return nil
}
