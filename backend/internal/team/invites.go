package team

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/company"
	"jornada/internal/entitlement"
	"jornada/internal/membership"
	"jornada/internal/ratelimit"
	"jornada/internal/realtime"
	"jornada/internal/user"
)

// Only unknown codes count, so any number of workers can join from one IP address.
var (
	guessesByUser = ratelimit.Rule{Name: "unknown invite codes from one user", MaxEvents: 10, Window: time.Hour}
	guessesByIP   = ratelimit.Rule{Name: "unknown invite codes from one IP address", MaxEvents: 100, Window: time.Hour}
)

// CreateInvite creates a single-use code. An unexpired worker invite counts toward the plan's worker limit.
func (s *Service) CreateInvite(ctx context.Context, companyID uuid.UUID, input api.InviteInput) (api.Invite, error) {
	role := api.RoleWorker
	if input.Role != nil {
		role = *input.Role
	}
	now := s.clock.Now()

	var invite api.Invite
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		tenant, err := company.Lock(ctx, tx, companyID)
		if err != nil {
			return err
		}
		if maxWorkers := getWorkerLimit(tenant, role, now); maxWorkers != nil {
			counts, err := company.CountWorkers(ctx, tx, companyID, now)
			if err != nil {
				return err
			}
			if seatCount := counts.ActiveCount + counts.InvitedCount; seatCount >= *maxWorkers {
				return newWorkerLimitError(*maxWorkers, seatCount)
			}
		}
		invite, err = membership.InsertInvite(ctx, tx, companyID, role, NormalizeName(input.DisplayName), now)
		return err
	})
	if err != nil {
		return api.Invite{}, err
	}
	s.publisher.Publish(realtime.NewTeamChanged(companyID))
	return invite, nil
}

// JoinCompany redeems an invite code. The user takes the name that the admin gave the invite.
func (s *Service) JoinCompany(ctx context.Context, userID uuid.UUID, code, clientIP string) error {
	now := s.clock.Now()
	invite, err := s.findInvite(ctx, userID, code, clientIP, now)
	if err != nil {
		return err
	}
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		return acceptInvite(ctx, tx, invite.CompanyID, invite.ID, userID, now)
	})
	if err != nil {
		return err
	}
	s.publisher.Publish(realtime.NewTeamChanged(invite.CompanyID))
	return nil
}

// findInvite looks up a code under the guessing limits.
func (s *Service) findInvite(
	ctx context.Context, userID uuid.UUID, code, clientIP string, now time.Time,
) (api.Membership, error) {
	if err := guessesByIP.CheckLimit(ctx, s.pool, clientIP, now); err != nil {
		return api.Membership{}, err
	}
	// Counting before the lookup keeps concurrent guesses within the limit.
	if err := guessesByUser.AdmitEvent(ctx, s.pool, userID.String(), now); err != nil {
		return api.Membership{}, err
	}
	invite, err := membership.FindByInviteCode(ctx, s.pool, code)
	if err != nil {
		return api.Membership{}, err
	}
	if invite != nil {
		return *invite, guessesByUser.CancelEvent(ctx, s.pool, userID.String())
	}
	if err := guessesByIP.CountEvent(ctx, s.pool, clientIP, now); err != nil {
		return api.Membership{}, err
	}
	return api.Membership{}, apperror.New(api.ErrorCodeInviteCodeInvalid, "code %q matches no invite", code).
		WithField("code")
}

func acceptInvite(ctx context.Context, tx pgx.Tx, companyID, membershipID, userID uuid.UUID, now time.Time) error {
	if _, err := lockUserWithoutMembership(ctx, tx, userID); err != nil {
		return err
	}
	tenant, err := company.Lock(ctx, tx, companyID)
	if err != nil {
		return err
	}
	invite, err := membership.Get(ctx, tx, companyID, membershipID)
	if err != nil {
		return err
	}
	if invite.Status != api.MembershipStatusInvited || !now.Before(*invite.InviteExpiresAt) {
		return apperror.New(api.ErrorCodeInviteCodeExpired, "code has expired, was used or was revoked").WithField("code")
	}

	// The plan may have changed since the invite was created.
	if maxWorkers := getWorkerLimit(tenant, invite.Role, now); maxWorkers != nil {
		counts, err := company.CountWorkers(ctx, tx, companyID, now)
		if err != nil {
			return err
		}
		if counts.ActiveCount >= *maxWorkers {
			return newWorkerLimitError(*maxWorkers, counts.ActiveCount)
		}
	}

	if err := membership.AcceptInvite(ctx, tx, invite, userID, now); err != nil {
		return err
	}
	return user.Update(ctx, tx, userID, api.AccountUpdate{DisplayName: &invite.DisplayName})
}

// getWorkerLimit returns nil when the plan does not limit new members with role.
func getWorkerLimit(tenant company.Company, role api.Role, now time.Time) *int {
	if role != api.RoleWorker {
		return nil
	}
	return entitlement.GetLimits(tenant.Subscription.GetEffectivePlan(now)).MaxWorkers
}

func newWorkerLimitError(maxWorkers, workerCount int) error {
	return apperror.New(api.ErrorCodeWorkerLimitReached,
		"the plan allows %d workers and the company has %d", maxWorkers, workerCount).WithLimit(maxWorkers)
}
