// Package billing changes a company's plan, from a store receipt or at the operator's command.
package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/clock"
	"jornada/internal/company"
	"jornada/internal/entitlement"
	"jornada/internal/realtime"
)

// Service changes plans.
type Service struct {
	pool      *pgxpool.Pool
	clock     clock.Clock
	verifier  Verifier
	publisher *realtime.Publisher
}

// NewService returns the service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, verifier Verifier, publisher *realtime.Publisher) *Service {
	return &Service{pool: pool, clock: clock, verifier: verifier, publisher: publisher}
}

// RecordPurchase verifies a receipt, binds it to the company and applies its plan. Repeating it renews.
func (s *Service) RecordPurchase(
	ctx context.Context, companyID uuid.UUID, input api.PurchaseInput,
) (api.Company, error) {
	if err := entitlement.RequirePaidPlan(input.Plan); err != nil {
		return api.Company{}, err
	}
	purchase, err := s.verifier.VerifyReceipt(ctx, input.Plan, input.Receipt)
	if err != nil {
		return api.Company{}, err
	}
	now := s.clock.Now()
	if !purchase.ExpiresAt.After(now) {
		return api.Company{}, apperror.New(api.ErrorCodeReceiptInvalid,
			"receipt expired at %s", purchase.ExpiresAt.Format(time.RFC3339)).WithField("receipt")
	}

	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		tenant, err := company.Lock(ctx, tx, companyID)
		if err != nil {
			return err
		}
		isNewReceipt, err := claimReceipt(ctx, tx, companyID, purchase.SubscriptionID, now)
		if err != nil {
			return err
		}
		if !isNewReceipt && isSuperseded(purchase, tenant.Subscription, now) {
			return nil
		}
		tenant.Subscription = tenant.Subscription.ChangePlan(purchase.Plan, &purchase.ExpiresAt, now)
		return company.Update(ctx, tx, tenant)
	})
	if err != nil {
		return api.Company{}, err
	}
	s.publisher.Publish(realtime.NewCompanyChanged(companyID))
	return company.GetSummary(ctx, s.pool, companyID, now)
}

// SetPlan applies a plan without a receipt. A nil expiresAt means no expiry.
func (s *Service) SetPlan(
	ctx context.Context, companyID uuid.UUID, plan api.Plan, expiresAt *time.Time,
) (api.Company, error) {
	now := s.clock.Now()
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		tenant, err := company.Lock(ctx, tx, companyID)
		if err != nil {
			return err
		}
		tenant.Subscription = tenant.Subscription.ChangePlan(plan, expiresAt, now)
		return company.Update(ctx, tx, tenant)
	})
	if err != nil {
		return api.Company{}, err
	}
	s.publisher.Publish(realtime.NewCompanyChanged(companyID))
	return company.GetSummary(ctx, s.pool, companyID, now)
}

// isSuperseded reports whether the company already has more than purchase gives. Phones resend their receipts to renew,
// so an old receipt must neither lower nor shorten the plan.
func isSuperseded(purchase Purchase, current entitlement.Subscription, now time.Time) bool {
	currentPlan := current.GetEffectivePlan(now)
	if currentPlan != purchase.Plan {
		return entitlement.GetRank(currentPlan) > entitlement.GetRank(purchase.Plan)
	}
	return current.ExpiresAt == nil || current.ExpiresAt.After(purchase.ExpiresAt)
}

// claimReceipt binds a subscription to a company, and reports whether this is its first use.
func claimReceipt(
	ctx context.Context, tx pgx.Tx, companyID uuid.UUID, subscriptionID string, now time.Time,
) (bool, error) {
	result, err := tx.Exec(ctx,
		`INSERT INTO receipts (subscription_id, company_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
		subscriptionID, companyID, now)
	if err != nil {
		return false, fmt.Errorf("insert receipt: %w", err)
	}
	if result.RowsAffected() == 1 {
		return true, nil
	}

	var ownerID uuid.UUID
	err = tx.QueryRow(ctx, `SELECT company_id FROM receipts WHERE subscription_id = $1`, subscriptionID).Scan(&ownerID)
	if err != nil {
		return false, fmt.Errorf("read receipt: %w", err)
	}
	if ownerID != companyID {
		return false, apperror.New(api.ErrorCodeReceiptAlreadyUsed, "receipt belongs to another company").
			WithField("receipt")
	}
	return false, nil
}
