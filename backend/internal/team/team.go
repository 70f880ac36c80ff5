// Package team creates companies and changes who belongs to them.
package team

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/clock"
	"jornada/internal/company"
	"jornada/internal/entitlement"
	"jornada/internal/membership"
	"jornada/internal/planning"
	"jornada/internal/realtime"
	"jornada/internal/timezone"
	"jornada/internal/user"
)

// Service owns the transactions that change a company or its memberships.
type Service struct {
	pool      *pgxpool.Pool
	clock     clock.Clock
	publisher *realtime.Publisher
}

// NewService returns the service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, publisher *realtime.Publisher) *Service {
	return &Service{pool: pool, clock: clock, publisher: publisher}
}

// CreateCompany creates a company on the Free plan with the user as its admin.
func (s *Service) CreateCompany(ctx context.Context, userID uuid.UUID, input api.CompanyInput) error {
	location, err := loadTimeZone(input.TimeZone)
	if err != nil {
		return err
	}
	tenant := company.Company{
		ID:           uuid.New(),
		Name:         NormalizeName(input.Name),
		Location:     location,
		Subscription: entitlement.Subscription{Plan: api.PlanFree},
		CreatedAt:    s.clock.Now(),
	}

	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		admin, err := lockUserWithoutMembership(ctx, tx, userID)
		if err != nil {
			return err
		}
		if input.AdminName != nil {
			admin.DisplayName = NormalizeName(*input.AdminName)
			if err := user.Update(ctx, tx, userID, api.AccountUpdate{DisplayName: &admin.DisplayName}); err != nil {
				return err
			}
		}
		if err := company.Insert(ctx, tx, tenant); err != nil {
			return err
		}
		return membership.InsertFirstAdmin(ctx, tx, tenant.ID, userID, admin.DisplayName, tenant.CreatedAt)
	})
}

// UpdateCompany changes the fields that are present in update.
func (s *Service) UpdateCompany(
	ctx context.Context, companyID uuid.UUID, update api.CompanyUpdate,
) (api.Company, error) {
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		tenant, err := company.Lock(ctx, tx, companyID)
		if err != nil {
			return err
		}
		if update.Name != nil {
			tenant.Name = NormalizeName(*update.Name)
		}
		if update.TimeZone != nil {
			if tenant.Location, err = loadTimeZone(*update.TimeZone); err != nil {
				return err
			}
			if err := planning.CheckTimeZoneChange(ctx, tx, tenant, s.clock.Now()); err != nil {
				return err
			}
		}
		return company.Update(ctx, tx, tenant)
	})
	if err != nil {
		return api.Company{}, err
	}
	s.publisher.Publish(realtime.NewCompanyChanged(companyID))
	return company.GetSummary(ctx, s.pool, companyID, s.clock.Now())
}

// ListMembers returns one page of a company's invites and active members.
func (s *Service) ListMembers(ctx context.Context, companyID uuid.UUID, query, cursor string) (api.MemberPage, error) {
	return membership.ListPage(ctx, s.pool, companyID, query, cursor)
}

// NormalizeName returns the name of a person or a company on one line, with single spaces between its words.
func NormalizeName(name string) string {
	return strings.Join(strings.Fields(name), " ")
}

func loadTimeZone(name string) (*time.Location, error) {
	location, err := timezone.Load(name)
	if err != nil {
		return nil, apperror.NewInvalid("timeZone", "%v", err)
	}
	return location, nil
}

// lockUserWithoutMembership serializes a user's attempts to create or join a company, so only one succeeds.
func lockUserWithoutMembership(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (api.User, error) {
	lockedUser, err := user.Lock(ctx, tx, userID)
	if err != nil {
		return api.User{}, err
	}
	active, err := membership.FindActive(ctx, tx, userID)
	if err != nil {
		return api.User{}, err
	}
	if active != nil {
		return api.User{}, apperror.New(api.ErrorCodeAlreadyMember, "the user is a member of company %s", active.CompanyID)
	}
	return lockedUser, nil
}
