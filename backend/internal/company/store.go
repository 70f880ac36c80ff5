package company

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/internal/apperror"
	"jornada/internal/postgres"
	"jornada/internal/timezone"
)

const (
	pageSize        = 500
	selectCompanies = `
		SELECT id, name, time_zone, plan, plan_expires_at, grace_plan, grace_ends_at, created_at FROM companies`
)

// Get returns a company, or a notFound error.
func Get(ctx context.Context, db postgres.Querier, companyID uuid.UUID) (Company, error) {
	return queryCompany(ctx, db, selectCompanies+` WHERE id = $1`, companyID)
}

// Lock returns a company and serializes changes to its team and plan until tx ends. The lock does not block inserts
// that reference the company.
func Lock(ctx context.Context, tx pgx.Tx, companyID uuid.UUID) (Company, error) {
	return queryCompany(ctx, tx, selectCompanies+` WHERE id = $1 FOR NO KEY UPDATE`, companyID)
}

// VisitAll calls visit for every company, holding no connection during the call. A failure of visit does not skip the
// remaining companies; the result joins the failures.
func VisitAll(ctx context.Context, db postgres.Querier, visit func(Company) error) error {
	var visitErrors []error
	for afterID := uuid.Nil; ; {
		rows, _ := db.Query(ctx, selectCompanies+` WHERE id > $1 ORDER BY id LIMIT $2`, afterID, pageSize)
		companies, err := pgx.CollectRows(rows, scanCompany)
		if err != nil {
			return fmt.Errorf("list companies: %w", err)
		}
		for _, company := range companies {
			if err := visit(company); err != nil {
				visitErrors = append(visitErrors, fmt.Errorf("company %s: %w", company.ID, err))
			}
			afterID = company.ID
		}
		if len(companies) < pageSize {
			return errors.Join(visitErrors...)
		}
	}
}

// Insert stores a new company.
func Insert(ctx context.Context, tx pgx.Tx, company Company) error {
	_, err := tx.Exec(ctx, `INSERT INTO companies (id, name, time_zone, plan, created_at) VALUES ($1, $2, $3, $4, $5)`,
		company.ID, company.Name, company.Location.String(), company.Subscription.Plan, company.CreatedAt)
	if err != nil {
		return fmt.Errorf("insert company: %w", err)
	}
	return nil
}

// Update stores a company that tx read with Lock.
func Update(ctx context.Context, tx pgx.Tx, company Company) error {
	subscription := company.Subscription
	_, err := tx.Exec(ctx, `
		UPDATE companies
		SET name = $2, time_zone = $3, plan = $4, plan_expires_at = $5, grace_plan = $6, grace_ends_at = $7
		WHERE id = $1`,
		company.ID, company.Name, company.Location.String(),
		subscription.Plan, subscription.ExpiresAt, subscription.GracePlan, subscription.GraceEndsAt)
	if err != nil {
		return fmt.Errorf("update company: %w", err)
	}
	return nil
}

// Delete deletes a company and, by cascade, every row that belongs to it.
func Delete(ctx context.Context, tx pgx.Tx, companyID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM companies WHERE id = $1`, companyID); err != nil {
		return fmt.Errorf("delete company: %w", err)
	}
	return nil
}

func queryCompany(ctx context.Context, db postgres.Querier, sql string, companyID uuid.UUID) (Company, error) {
	rows, _ := db.Query(ctx, sql, companyID)
	company, err := pgx.CollectOneRow(rows, scanCompany)
	if errors.Is(err, pgx.ErrNoRows) {
		return Company{}, apperror.NewNotFound("company", companyID)
	}
	if err != nil {
		return Company{}, fmt.Errorf("read company: %w", err)
	}
	return company, nil
}

func scanCompany(row pgx.CollectableRow) (Company, error) {
	var company Company
	var timeZone string
	subscription := &company.Subscription
	err := row.Scan(&company.ID, &company.Name, &timeZone,
		&subscription.Plan, &subscription.ExpiresAt, &subscription.GracePlan, &subscription.GraceEndsAt,
		&company.CreatedAt)
	if err != nil {
		return Company{}, err
	}
	company.Location, err = timezone.Load(timeZone)
	return company, err
}
