// Package account reads, changes and deletes the caller's own account.
package account

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/api"
	"jornada/internal/auth"
	"jornada/internal/clock"
	"jornada/internal/company"
	"jornada/internal/membership"
	"jornada/internal/realtime"
	"jornada/internal/team"
	"jornada/internal/user"
)

// Service owns the transactions on a user's account.
type Service struct {
	pool            *pgxpool.Pool
	clock           clock.Clock
	publisher       *realtime.Publisher
	codes           *auth.Codes
	hasPhotoStorage bool
}

// NewService returns the service.
func NewService(
	pool *pgxpool.Pool, clock clock.Clock, publisher *realtime.Publisher, codes *auth.Codes, hasPhotoStorage bool,
) *Service {
	return &Service{pool: pool, clock: clock, publisher: publisher, codes: codes, hasPhotoStorage: hasPhotoStorage}
}

// GetAccount returns a user with their active membership and its company.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (api.Account, error) {
	account := api.Account{HasPhotoStorage: s.hasPhotoStorage, ServerTime: s.clock.Now()}
	var err error
	if account.User, err = user.Get(ctx, s.pool, userID); err != nil {
		return api.Account{}, err
	}
	if account.Membership, err = membership.FindActive(ctx, s.pool, userID); err != nil {
		return api.Account{}, err
	}
	if account.Membership == nil {
		return account, nil
	}
	summary, err := company.GetSummary(ctx, s.pool, account.Membership.CompanyID, account.ServerTime)
	if err != nil {
		return api.Account{}, err
	}
	account.Company = &summary
	return account, nil
}

// UpdateAccount changes the fields that are present in update. A new name also renames the active membership.
func (s *Service) UpdateAccount(ctx context.Context, caller auth.Caller, update api.AccountUpdate) (api.Account, error) {
	if update.DisplayName != nil {
		update.DisplayName = new(team.NormalizeName(*update.DisplayName))
	}
	isMemberRenamed := update.DisplayName != nil && caller.IsMember()

	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := user.Update(ctx, tx, caller.UserID, update); err != nil {
			return err
		}
		if !isMemberRenamed {
			return nil
		}
		return membership.SetDisplayName(ctx, tx, caller.CompanyID, caller.MembershipID, *update.DisplayName)
	})
	if err != nil {
		return api.Account{}, err
	}
	if isMemberRenamed {
		s.publisher.Publish(realtime.NewTeamChanged(caller.CompanyID))
	}
	return s.GetAccount(ctx, caller.UserID)
}

// SetPushToken stores the push token of the user's device.
func (s *Service) SetPushToken(ctx context.Context, userID uuid.UUID, pushToken string) error {
	return user.SetPushToken(ctx, s.pool, userID, pushToken)
}

// SignOut ends the caller's session, closes its WebSockets and forgets the push token.
func (s *Service) SignOut(ctx context.Context, caller auth.Caller) error {
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := user.ClearPushToken(ctx, tx, caller.UserID); err != nil {
			return err
		}
		return auth.DeleteSession(ctx, tx, caller.SessionID)
	})
	if err != nil {
		return err
	}
	s.publisher.Publish(realtime.NewSessionEnded(caller.SessionID))
	return nil
}
