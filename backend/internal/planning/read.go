package planning

import (
	"context"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/auth"
	"jornada/internal/geo"
	"jornada/internal/itinerary"
	"jornada/internal/shift"
	"jornada/internal/timezone"
	"jornada/internal/worker"
)

// ListItineraries returns the workers, by name, with their progress on date. It includes a removed worker only while
// they have open stops to transfer.
func (s *Service) ListItineraries(ctx context.Context, caller auth.Caller, date time.Time) ([]api.ItinerarySummary, error) {
	progressByWorker, err := itinerary.GetProgressByWorker(ctx, s.Pool, caller.CompanyID, date)
	if err != nil {
		return nil, err
	}
	workers, err := worker.ListAll(ctx, s.Pool, caller.CompanyID)
	if err != nil {
		return nil, err
	}
	summaries := make([]api.ItinerarySummary, 0, len(workers))
	for _, member := range workers {
		summary := api.ItinerarySummary{
			MembershipID: member.MembershipID, DisplayName: member.DisplayName, Progress: progressByWorker[member.MembershipID],
		}
		if !member.IsActive {
			summary.IsRemoved = new(true)
		}
		if hasOpenStop := summary.Progress != nil && summary.Progress.NextDueAt != nil; member.IsActive || hasOpenStop {
			summaries = append(summaries, summary)
		}
	}
	return summaries, nil
}

// GetItinerary returns a worker's itinerary on date, with arrival estimates while the worker is on shift.
func (s *Service) GetItinerary(
	ctx context.Context, caller auth.Caller, workerID uuid.UUID, date time.Time,
) (api.Itinerary, error) {
	if err := caller.RequireSelfOrAdmin(workerID); err != nil {
		return api.Itinerary{}, err
	}
	if _, err := worker.Get(ctx, s.Pool, caller.CompanyID, workerID); err != nil {
		return api.Itinerary{}, err
	}
	activeShift, err := shift.GetActive(ctx, s.Pool, caller.CompanyID, workerID)
	if err != nil {
		return api.Itinerary{}, err
	}
	if err := caller.RequireFeature(api.FeatureRoutes); err != nil && !s.isKeptByShift(caller, activeShift, date) {
		if caller.IsAdmin() {
			return api.Itinerary{}, err
		}
		return api.Itinerary{
			MembershipID: workerID, Date: api.Date{Time: date}, Stops: []api.Stop{}, RepeatWeekdays: []int{},
		}, nil
	}
	position := getCurrentPosition(activeShift, date, caller.Location, s.Clock.Now())
	return s.readItinerary(ctx, newKey(caller, workerID, date), position)
}

// isKeptByShift reports whether date belongs to an active shift that started while the plan included routes.
func (s *Service) isKeptByShift(caller auth.Caller, activeShift *shift.Shift, date time.Time) bool {
	return activeShift != nil && activeShift.HasItinerary(caller.Subscription) &&
		!date.Before(timezone.GetLocalDate(activeShift.StartedAt, caller.Location)) &&
		!date.After(timezone.GetLocalDate(s.Clock.Now(), caller.Location))
}

// readItinerary adds arrival estimates unless position is nil.
func (s *Service) readItinerary(ctx context.Context, key itinerary.Key, position *geo.Point) (api.Itinerary, error) {
	// The version is read before the stops, so an edit between the two reads causes a conflict, not a lost update.
	version, err := itinerary.GetVersion(ctx, s.Pool, key)
	if err != nil {
		return api.Itinerary{}, err
	}
	stopsByKey, err := itinerary.ListStopsByKey(ctx, s.Pool, []itinerary.Key{key})
	if err != nil {
		return api.Itinerary{}, err
	}
	weekdays, err := itinerary.GetRepeatWeekdays(ctx, s.Pool, key)
	if err != nil {
		return api.Itinerary{}, err
	}
	stops := stopsByKey[key]
	if position != nil && len(stops) > 0 {
		estimator, err := itinerary.LoadEstimator(ctx, s.Pool, key.CompanyID, stops)
		if err != nil {
			return api.Itinerary{}, err
		}
		itinerary.AddArrivalEstimates(stops, estimator, *position, s.Clock.Now())
	}
	return api.Itinerary{
		MembershipID:   key.MembershipID,
		Date:           api.Date{Time: key.Date},
		Stops:          itinerary.ConvertStops(stops),
		Version:        version,
		RepeatWeekdays: weekdays,
	}, nil
}
