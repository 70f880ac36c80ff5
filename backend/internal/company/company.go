// Package company stores companies and derives their history window and retention cut-off.
package company

import (
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/entitlement"
	"jornada/internal/timezone"
)

// Company is one tenant.
type Company struct {
	ID           uuid.UUID
	Name         string
	Location     *time.Location
	Subscription entitlement.Subscription
	CreatedAt    time.Time
}

// GetEarliestHistoryDate returns the first date whose tracks and photos plan can read.
func GetEarliestHistoryDate(plan api.Plan, location *time.Location, now time.Time) time.Time {
	return timezone.GetLocalDate(now, location).AddDate(0, 0, -entitlement.GetLimits(plan).HistoryDays)
}

// GetHistoryStart returns the first instant of GetEarliestHistoryDate.
func GetHistoryStart(plan api.Plan, location *time.Location, now time.Time) time.Time {
	start, _ := timezone.GetDayBounds(GetEarliestHistoryDate(plan, location, now), location)
	return start
}

// GetRetentionCutoff returns the instant before which the company's points and photos are deleted. It includes the
// grace period after a downgrade.
func (c Company) GetRetentionCutoff(now time.Time) time.Time {
	return GetHistoryStart(c.Subscription.GetRetentionPlan(now), c.Location, now)
}
