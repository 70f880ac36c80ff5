package company

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/entitlement"
	"jornada/internal/postgres"
	"jornada/internal/timezone"
)

// WorkerCounts holds what counts toward a plan's worker limit. Admins do not count.
type WorkerCounts struct {
	ActiveCount int
	// InvitedCount excludes expired invites.
	InvitedCount int
}

// CountWorkers counts a company's workers and worker invites.
func CountWorkers(ctx context.Context, db postgres.Querier, companyID uuid.UUID, now time.Time) (WorkerCounts, error) {
	var counts WorkerCounts
	err := db.QueryRow(ctx, `
		SELECT
			count(*) FILTER (WHERE status = 'active'),
			count(*) FILTER (WHERE status = 'invited' AND invite_expires_at > $2)
		FROM memberships
		WHERE company_id = $1 AND status IN ('active', 'invited') AND role = 'worker'`,
		companyID, now).Scan(&counts.ActiveCount, &counts.InvitedCount)
	if err != nil {
		return WorkerCounts{}, fmt.Errorf("count workers: %w", err)
	}
	return counts, nil
}

// GetSummary returns a company as the API shows it at now.
func GetSummary(ctx context.Context, db postgres.Querier, companyID uuid.UUID, now time.Time) (api.Company, error) {
	company, err := Get(ctx, db, companyID)
	if err != nil {
		return api.Company{}, err
	}
	counts, err := CountWorkers(ctx, db, companyID, now)
	if err != nil {
		return api.Company{}, err
	}
	plan := company.Subscription.GetEffectivePlan(now)
	return api.Company{
		ID:              company.ID,
		Name:            company.Name,
		TimeZone:        company.Location.String(),
		Plan:            plan,
		PlanExpiresAt:   company.Subscription.ExpiresAt,
		Limits:          entitlement.GetLimits(plan),
		WorkerSeatCount: counts.ActiveCount + counts.InvitedCount,
		MapCenter:       timezone.GetCityCenter(company.Location.String()),
		CreatedAt:       company.CreatedAt,
	}, nil
}
