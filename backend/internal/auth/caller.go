// Package auth signs users in and resolves session tokens to callers.
package auth

import (
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/entitlement"
)

// Caller is the authenticated user of one request, as read from the database for that request.
type Caller struct {
	SessionID    uuid.UUID
	UserID       uuid.UUID
	Language     api.Language
	DistanceUnit api.DistanceUnit

	// The remaining fields are zero unless the user has an active membership.
	MembershipID uuid.UUID
	Role         api.Role
	DisplayName  string
	CompanyID    uuid.UUID
	// Location is the company's time zone.
	Location *time.Location
	// Plan is the plan in force at the time of the request.
	Plan         api.Plan
	Subscription entitlement.Subscription
}

// IsMember reports whether the caller has an active membership.
func (c Caller) IsMember() bool {
	return c.MembershipID != uuid.Nil
}

// IsAdmin reports whether the caller is an admin of a company.
func (c Caller) IsAdmin() bool {
	return c.Role == api.RoleAdmin
}

// HasFeature reports whether the plan of the caller's company includes feature.
func (c Caller) HasFeature(feature api.Feature) bool {
	return entitlement.HasFeature(c.Plan, feature)
}

// RequireFeature returns a featureLocked error unless the plan of the caller's company includes feature.
func (c Caller) RequireFeature(feature api.Feature) error {
	return entitlement.RequireFeature(c.Plan, feature)
}

// RequireSelfOrAdmin returns a roleForbidden error when a worker asks for the data of another membership.
func (c Caller) RequireSelfOrAdmin(membershipID uuid.UUID) error {
	if !c.IsAdmin() && membershipID != c.MembershipID {
		return apperror.New(api.ErrorCodeRoleForbidden, "role worker cannot access membershipId %s", membershipID)
	}
	return nil
}
