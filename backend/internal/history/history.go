// Package history reads past tracks within the plan's history window.
package history

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/clock"
	"jornada/internal/company"
	"jornada/internal/entitlement"
	"jornada/internal/itinerary"
	"jornada/internal/shift"
	"jornada/internal/timezone"
	"jornada/internal/worker"
)

// Service reads history.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}

// GetDay returns the worker's shifts that started on date, their simplified tracks and gaps, and that date's stops.
func (s *Service) GetDay(
	ctx context.Context, caller auth.Caller, membershipID uuid.UUID, date time.Time,
) (api.History, error) {
	now := s.clock.Now()
	member, err := worker.Get(ctx, s.pool, caller.CompanyID, membershipID)
	if err != nil {
		return api.History{}, err
	}
	if err := caller.RequireSelfOrAdmin(membershipID); err != nil {
		return api.History{}, err
	}
	if err := requireDateInWindow(caller, date, now); err != nil {
		return api.History{}, err
	}
	from, to := timezone.GetDayBounds(date, caller.Location)
	shifts, err := shift.ListByMember(ctx, s.pool, caller.CompanyID, membershipID, from, to)
	if err != nil {
		return api.History{}, err
	}

	day := api.History{DisplayName: member.DisplayName, Shifts: []api.Shift{}, Stops: []api.Stop{}, Gaps: []api.TrackGap{}}
	for _, worked := range shifts {
		track, err := shift.ListTrack(ctx, s.pool, worked)
		if err != nil {
			return api.History{}, err
		}
		day.Shifts = append(day.Shifts, worked.ToAPI(now))
		day.Segments = append(day.Segments, splitTrack(worked, track)...)
		day.Gaps = append(day.Gaps, findGaps(worked, track, now)...)
	}
	day.Segments = simplifySegments(day.Segments)

	keepsItinerary := func(worked *shift.Shift) bool {
		return worked.IsActive() && worked.HasItinerary(caller.Subscription)
	}
	if caller.HasFeature(api.FeatureRoutes) || slices.ContainsFunc(shifts, keepsItinerary) {
		key := itinerary.Key{CompanyID: caller.CompanyID, MembershipID: membershipID, Date: date}
		day.Stops, err = itinerary.ListStops(ctx, s.pool, key)
	}
	return day, err
}

// ListShiftPoints returns every point of a shift in time order, or none if the shift started before the window.
func (s *Service) ListShiftPoints(
	ctx context.Context, caller auth.Caller, shiftID uuid.UUID,
) ([]api.LocationPoint, error) {
	worked, err := shift.Get(ctx, s.pool, shift.Key{CompanyID: caller.CompanyID, ID: shiftID})
	if err != nil {
		return nil, err
	}
	if err := caller.RequireSelfOrAdmin(worked.MembershipID); err != nil {
		return nil, err
	}
	if worked.StartedAt.Before(company.GetHistoryStart(caller.Plan, caller.Location, s.clock.Now())) {
		return []api.LocationPoint{}, nil
	}
	return shift.ListTrack(ctx, s.pool, worked)
}

func requireDateInWindow(caller auth.Caller, date, now time.Time) error {
	earliestDate := company.GetEarliestHistoryDate(caller.Plan, caller.Location, now)
	if date.Before(earliestDate) {
		return apperror.New(api.ErrorCodeHistoryWindowExceeded, "date must be %s or later on plan %s, got %s",
			earliestDate.Format(time.DateOnly), caller.Plan, date.Format(time.DateOnly)).
			WithField("date").WithLimit(entitlement.GetLimits(caller.Plan).HistoryDays)
	}
	return nil
}
