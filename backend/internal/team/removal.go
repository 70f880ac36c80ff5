package team

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/company"
	"jornada/internal/itinerary"
	"jornada/internal/membership"
	"jornada/internal/realtime"
	"jornada/internal/tracking"
)

// RemoveMember revokes an invite or ends a membership, the caller's own included. Repeating it changes nothing.
func (s *Service) RemoveMember(ctx context.Context, companyID, membershipID uuid.UUID) error {
	return s.publisher.RunTransaction(ctx, func(tx pgx.Tx) ([]realtime.Event, error) {
		return EndMembership(ctx, tx, companyID, membershipID, s.clock.Now())
	})
}

// EndMembership is RemoveMember inside the caller's transaction. It returns the events to publish after the commit. For
// a company's only admin it changes nothing and returns a lastAdmin error.
func EndMembership(
	ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID, now time.Time,
) ([]realtime.Event, error) {
	// Without this lock, two admins who remove each other would each see the other one remain.
	if _, err := company.Lock(ctx, tx, companyID); err != nil {
		return nil, err
	}
	member, err := membership.Get(ctx, tx, companyID, membershipID)
	if err != nil {
		return nil, err
	}
	events := []realtime.Event{realtime.NewMembershipEnded(companyID, membershipID), realtime.NewTeamChanged(companyID)}
	if member.Status == api.MembershipStatusRemoved {
		// An earlier attempt that lost the response to its commit published nothing.
		return events, nil
	}
	isLastAdmin, err := membership.IsLastAdmin(ctx, tx, member)
	if err != nil {
		return nil, err
	}
	if isLastAdmin {
		return nil, apperror.New(api.ErrorCodeLastAdmin, "membership %s is the company's last admin", membershipID)
	}

	if err := membership.MarkRemoved(ctx, tx, companyID, membershipID, now); err != nil {
		return nil, err
	}
	shiftEvents, err := tracking.EndMemberShift(ctx, tx, companyID, membershipID, now)
	if err != nil {
		return nil, err
	}
	if err := itinerary.RemoveFuturePlans(ctx, tx, companyID, membershipID, now); err != nil {
		return nil, err
	}
	return append(shiftEvents, events...), nil
}
