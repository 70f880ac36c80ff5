// Package entitlement defines the limits and features of each plan, and the rules for expiry and downgrade.
package entitlement

import (
	"slices"

	"jornada/api"
	"jornada/internal/apperror"
)

var proFeatures = []api.Feature{
	api.FeaturePlaces,
	api.FeatureRoutes,
	api.FeatureNotifications,
	api.FeatureBreaks,
	api.FeatureInterruptionCauses,
	api.FeatureTimesheets,
	api.FeatureAdFree,
}

var enterpriseFeatures = slices.Concat(proFeatures, []api.Feature{api.FeaturePrioritySupport})

// planDefinitions is in ascending order.
var planDefinitions = []api.PlanDefinition{
	{Plan: api.PlanFree, Limits: api.PlanLimits{MaxWorkers: new(3), HistoryDays: 1, Features: []api.Feature{}}},
	{Plan: api.PlanPro, Limits: api.PlanLimits{MaxWorkers: new(20), HistoryDays: 30, Features: proFeatures}},
	{Plan: api.PlanEnterprise, Limits: api.PlanLimits{HistoryDays: 90, Features: enterpriseFeatures}},
}

// ListPlans returns every plan in ascending order. The caller must not modify the result.
func ListPlans() []api.PlanDefinition {
	return planDefinitions
}

// GetLimits returns the limits of plan. An unknown plan has the limits of Free.
func GetLimits(plan api.Plan) api.PlanLimits {
	return planDefinitions[GetRank(plan)].Limits
}

// GetRank returns the index of plan in ascending order.
func GetRank(plan api.Plan) int {
	index := slices.IndexFunc(planDefinitions, func(definition api.PlanDefinition) bool { return definition.Plan == plan })
	return max(index, 0)
}

// HasFeature reports whether plan includes feature.
func HasFeature(plan api.Plan, feature api.Feature) bool {
	return slices.Contains(GetLimits(plan).Features, feature)
}

// RequireFeature returns a featureLocked error unless plan includes feature.
func RequireFeature(plan api.Plan, feature api.Feature) error {
	if !HasFeature(plan, feature) {
		return apperror.New(api.ErrorCodeFeatureLocked, "plan %s does not include feature %s", plan, feature)
	}
	return nil
}

// ListPlansWithFeature returns the argument for a SQL condition of the form
// get_effective_plan(plan, plan_expires_at, $1) = ANY($2).
func ListPlansWithFeature(feature api.Feature) []string {
	var plans []string
	for _, definition := range planDefinitions {
		if HasFeature(definition.Plan, feature) {
			plans = append(plans, string(definition.Plan))
		}
	}
	return plans
}

// RequirePaidPlan returns an invalidRequest error for the Free plan.
func RequirePaidPlan(plan api.Plan) error {
	if plan == api.PlanFree {
		return apperror.NewInvalid("plan", "plan must be pro or enterprise, got %s", plan)
	}
	return nil
}
