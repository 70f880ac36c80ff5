// Package timesheet totals workers' shifts and stops over a date range, and exports the totals.
package timesheet

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/clock"
	"jornada/internal/shift"
	"jornada/internal/timezone"
	"jornada/internal/worker"
)

const maxRangeDays = 366

// DateRange includes both dates. A shift belongs, with all of its time, to the date on which it started.
type DateRange struct {
	From, To time.Time
}

func (r DateRange) validate() error {
	from, to := r.From.Format(time.DateOnly), r.To.Format(time.DateOnly)
	if r.To.Before(r.From) {
		return apperror.NewInvalid("to", "to must not be before from %s, got %s", from, to)
	}
	if !r.To.Before(r.From.AddDate(0, 0, maxRangeDays)) {
		return apperror.NewInvalid("to", "from and to must span at most %d days, got %s to %s", maxRangeDays, from, to).
			WithLimit(maxRangeDays)
	}
	return nil
}

// getBounds returns the first instant of the range in location, and the first instant after it.
func (r DateRange) getBounds(location *time.Location) (start, end time.Time) {
	start, _ = timezone.GetDayBounds(r.From, location)
	_, end = timezone.GetDayBounds(r.To, location)
	return start, end
}

// Service reads timesheets. The plan's history window does not limit them.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}

// ListRows returns, by name, the totals of every current worker and of each removed worker with work in dates.
func (s *Service) ListRows(ctx context.Context, caller auth.Caller, dates DateRange) ([]api.TimesheetRow, error) {
	if err := dates.validate(); err != nil {
		return nil, err
	}
	workers, err := worker.ListAll(ctx, s.pool, caller.CompanyID)
	if err != nil {
		return nil, err
	}
	totals, err := s.loadTotals(ctx, caller, dates, nil, s.clock.Now())
	if err != nil {
		return nil, err
	}
	rows := make([]api.TimesheetRow, 0, len(workers))
	for _, member := range workers {
		if row := totals.buildRow(member); member.IsActive || row.ShiftCount > 0 || row.StopCount > 0 {
			rows = append(rows, row)
		}
	}
	return rows, nil
}

// GetMemberTimesheet returns one worker's row of ListRows, with the shifts behind it and their corrections.
func (s *Service) GetMemberTimesheet(
	ctx context.Context, caller auth.Caller, membershipID uuid.UUID, dates DateRange,
) (api.MemberTimesheet, error) {
	member, err := worker.Get(ctx, s.pool, caller.CompanyID, membershipID)
	if err != nil {
		return api.MemberTimesheet{}, err
	}
	if err := authorizeMemberTimesheet(caller, membershipID); err != nil {
		return api.MemberTimesheet{}, err
	}
	if err := dates.validate(); err != nil {
		return api.MemberTimesheet{}, err
	}

	now := s.clock.Now()
	totals, err := s.loadTotals(ctx, caller, dates, &membershipID, now)
	if err != nil {
		return api.MemberTimesheet{}, err
	}
	start, end := dates.getBounds(caller.Location)
	shifts, err := shift.ListByMember(ctx, s.pool, caller.CompanyID, membershipID, start, end)
	if err != nil {
		return api.MemberTimesheet{}, err
	}
	result := api.MemberTimesheet{Totals: totals.buildRow(member), Shifts: make([]api.Shift, len(shifts))}
	var correctedShiftIDs []uuid.UUID
	for index, worked := range shifts {
		result.Shifts[index] = worked.ToAPI(now)
		if worked.IsCorrected {
			correctedShiftIDs = append(correctedShiftIDs, worked.ID)
		}
	}
	result.Corrections, err = shift.ListCorrections(ctx, s.pool, caller.CompanyID, correctedShiftIDs)
	return result, err
}

// authorizeMemberTimesheet lets workers read their own hours on every plan.
func authorizeMemberTimesheet(caller auth.Caller, membershipID uuid.UUID) error {
	if caller.IsAdmin() {
		return caller.RequireFeature(api.FeatureTimesheets)
	}
	return caller.RequireSelfOrAdmin(membershipID)
}
