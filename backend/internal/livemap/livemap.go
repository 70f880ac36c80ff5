// Package livemap builds the snapshot that the admin's map loads before it follows events.
package livemap

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/clock"
	"jornada/internal/itinerary"
	"jornada/internal/place"
	"jornada/internal/shift"
	"jornada/internal/timezone"
	"jornada/internal/worker"
)

// Service reads the live map.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}

// GetSnapshot returns every active worker of the caller's company and the zones to draw.
func (s *Service) GetSnapshot(ctx context.Context, caller auth.Caller) (api.MapSnapshot, error) {
	now := s.clock.Now()
	today := timezone.GetLocalDate(now, caller.Location)
	workers, err := worker.ListActive(ctx, s.pool, caller.CompanyID)
	if err != nil {
		return api.MapSnapshot{}, err
	}
	shifts, err := shift.ListActive(ctx, s.pool, caller.CompanyID)
	if err != nil {
		return api.MapSnapshot{}, err
	}
	progressByWorker, err := itinerary.GetProgressByWorker(ctx, s.pool, caller.CompanyID, today)
	if err != nil {
		return api.MapSnapshot{}, err
	}

	shiftsByWorker := make(map[uuid.UUID]*shift.Shift, len(shifts))
	for _, active := range shifts {
		shiftsByWorker[active.MembershipID] = active
	}
	snapshot := api.MapSnapshot{Workers: make([]api.MapWorker, len(workers)), Places: []api.Place{}, ServerTime: now}
	for index, member := range workers {
		id := member.MembershipID
		snapshot.Workers[index] = buildMapWorker(caller, member, shiftsByWorker[id], progressByWorker[id], now)
	}
	if caller.HasFeature(api.FeaturePlaces) {
		snapshot.Places, snapshot.HasMorePlaces, err = place.ListZones(ctx, s.pool, caller.CompanyID, today)
	}
	return snapshot, err
}

// GetWorker returns one worker of GetSnapshot.
func (s *Service) GetWorker(ctx context.Context, caller auth.Caller, membershipID uuid.UUID) (api.MapWorker, error) {
	now := s.clock.Now()
	member, err := worker.Get(ctx, s.pool, caller.CompanyID, membershipID)
	if err != nil {
		return api.MapWorker{}, err
	}
	if !member.IsActive {
		return api.MapWorker{}, apperror.NewNotFound("active worker", membershipID)
	}
	active, err := shift.GetActive(ctx, s.pool, caller.CompanyID, membershipID)
	if err != nil {
		return api.MapWorker{}, err
	}
	key := itinerary.Key{
		CompanyID: caller.CompanyID, MembershipID: membershipID, Date: timezone.GetLocalDate(now, caller.Location),
	}
	progress, err := itinerary.GetProgress(ctx, s.pool, key)
	if err != nil {
		return api.MapWorker{}, err
	}
	return buildMapWorker(caller, member, active, progress, now), nil
}

// buildMapWorker reveals a position only during worked time. active and progress may be nil.
func buildMapWorker(
	caller auth.Caller, member worker.Worker, active *shift.Shift, progress *api.ItineraryProgress, now time.Time,
) api.MapWorker {
	row := api.MapWorker{
		MembershipID: member.MembershipID, DisplayName: member.DisplayName, Status: api.WorkerStatusOffShift,
	}
	if caller.HasFeature(api.FeatureRoutes) || active != nil && active.HasItinerary(caller.Subscription) {
		row.Progress = progress
	}
	if active == nil {
		return row
	}
	row.ShiftID, row.ShiftStartedAt, row.DistanceM = &active.ID, &active.StartedAt, new(active.GetRoundedDistanceM())
	if openBreak := active.GetOpenBreak(); openBreak != nil {
		row.Status, row.BreakStartedAt = api.WorkerStatusOnBreak, &openBreak.StartedAt
		return row
	}

	row.Status = api.WorkerStatusOnShift
	if now.After(active.GetStaleAt()) {
		row.Status = api.WorkerStatusStale
	}
	row.LastPoint, row.StaleAt, row.CurrentVisit = active.LastPoint, new(active.GetStaleAt()), active.GetCurrentVisit()
	if caller.HasFeature(api.FeatureInterruptionCauses) {
		row.BatteryPercent, row.InterruptionCause = active.GetBatteryPercent(), new(active.GetInterruptionCause(now))
	}
	return row
}
