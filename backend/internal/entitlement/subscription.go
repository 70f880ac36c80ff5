package entitlement

import (
	"time"

	"jornada/api"
)

// deletionGracePeriod delays deletion under a shorter history window, so that a failed payment destroys nothing.
const deletionGracePeriod = 7 * 24 * time.Hour

// Subscription is the stored plan of a company.
type Subscription struct {
	Plan api.Plan
	// ExpiresAt is nil for a plan that does not expire.
	ExpiresAt *time.Time
	// GracePlan is an earlier plan whose history window limits deletion until GraceEndsAt.
	GracePlan   api.Plan
	GraceEndsAt *time.Time
}

// GetEffectivePlan returns the plan in force: Free once ExpiresAt has passed.
func (s Subscription) GetEffectivePlan(now time.Time) api.Plan {
	if s.isExpired(now) {
		return api.PlanFree
	}
	return s.Plan
}

// GetRetentionPlan returns the plan whose history window limits deletion. For 7 days after an expiry or a downgrade it
// is the earlier plan.
func (s Subscription) GetRetentionPlan(now time.Time) api.Plan {
	plan := s.GetEffectivePlan(now.Add(-deletionGracePeriod))
	if s.GraceEndsAt != nil && now.Before(*s.GraceEndsAt) && GetRank(s.GracePlan) > GetRank(plan) {
		return s.GracePlan
	}
	return plan
}

// ChangePlan returns the subscription after a change to plan at now. A change that ends the current plan starts a grace
// period.
func (s Subscription) ChangePlan(plan api.Plan, expiresAt *time.Time, now time.Time) Subscription {
	changed := s
	changed.Plan, changed.ExpiresAt = plan, expiresAt
	if GetRank(changed.GetEffectivePlan(now)) >= GetRank(s.Plan) {
		return changed
	}
	changed.GracePlan = s.GetRetentionPlan(now)
	changed.GraceEndsAt = new(now.Add(deletionGracePeriod))
	return changed
}

func (s Subscription) isExpired(now time.Time) bool {
	return s.ExpiresAt != nil && !now.Before(*s.ExpiresAt)
}
