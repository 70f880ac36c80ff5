package entitlement_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/entitlement"
)

var (
	changedAt   = time.Date(2026, time.March, 10, 12, 0, 0, 0, time.UTC)
	graceEndsAt = changedAt.AddDate(0, 0, 7)
)

func TestEffectivePlanIsFreeFromExpiry(t *testing.T) {
	subscription := entitlement.Subscription{Plan: api.PlanPro, ExpiresAt: &changedAt}

	assert.Equal(t, api.PlanPro, subscription.GetEffectivePlan(changedAt.Add(-time.Second)))
	assert.Equal(t, api.PlanFree, subscription.GetEffectivePlan(changedAt))
}

func TestRetentionPlanLastsSevenDaysAfterExpiry(t *testing.T) {
	subscription := entitlement.Subscription{Plan: api.PlanPro, ExpiresAt: &changedAt}

	assert.Equal(t, api.PlanPro, subscription.GetRetentionPlan(graceEndsAt.Add(-time.Second)))
	assert.Equal(t, api.PlanFree, subscription.GetRetentionPlan(graceEndsAt))
}

func TestRetentionPlanLastsSevenDaysAfterDowngrade(t *testing.T) {
	subscription := entitlement.Subscription{Plan: api.PlanEnterprise}.ChangePlan(api.PlanPro, nil, changedAt)

	assert.Equal(t, api.PlanEnterprise, subscription.GetRetentionPlan(graceEndsAt.Add(-time.Second)))
	assert.Equal(t, api.PlanPro, subscription.GetRetentionPlan(graceEndsAt))
}

func TestLaterPlanChangeDoesNotShortenGracePeriod(t *testing.T) {
	downgraded := entitlement.Subscription{Plan: api.PlanEnterprise}.ChangePlan(api.PlanPro, nil, changedAt)
	expired := entitlement.Subscription{Plan: api.PlanEnterprise, ExpiresAt: &changedAt}

	for _, subscription := range []entitlement.Subscription{downgraded, expired} {
		for _, plan := range []api.Plan{api.PlanFree, api.PlanPro} {
			changed := subscription.ChangePlan(plan, nil, changedAt.AddDate(0, 0, 1))
			assert.Equal(t, api.PlanEnterprise, changed.GetRetentionPlan(graceEndsAt.Add(-time.Second)))
		}
	}
}

func TestUpgradeExtendsRetentionAtOnce(t *testing.T) {
	subscription := entitlement.Subscription{Plan: api.PlanFree}.ChangePlan(api.PlanPro, &graceEndsAt, changedAt)

	assert.Equal(t, api.PlanPro, subscription.GetRetentionPlan(changedAt))
}
