package planning

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/auth"
	"jornada/internal/itinerary"
	"jornada/internal/place"
	"jornada/internal/shift"
	"jornada/internal/timezone"
	"jornada/internal/worker"
)

// defaultStartTimeOfDay starts a draft that has neither a start time nor a due time.
const defaultStartTimeOfDay = 9 * time.Hour

// OptimizeStopOrder returns the best order of a draft's unreached stops, with its cost before and after.
func (s *Service) OptimizeStopOrder(
	ctx context.Context, caller auth.Caller, workerID uuid.UUID, date time.Time, draft api.ItineraryDraft,
) (api.StopOrder, error) {
	route, err := s.buildDraftRoute(ctx, newKey(caller, workerID, date), draft, caller.Location)
	if err != nil {
		return api.StopOrder{}, err
	}
	before := route.EstimateSchedule().Cost
	stopIndexes := route.OptimizeOrder()
	return api.StopOrder{StopIndexes: stopIndexes, Before: before, After: route.EstimateSchedule().Cost}, nil
}

// EstimateDueTimes returns a new due time for each unreached stop of a draft, and the present one for the others.
func (s *Service) EstimateDueTimes(
	ctx context.Context, caller auth.Caller, workerID uuid.UUID, date time.Time, draft api.ItineraryDraft,
) (api.DueTimeEstimate, error) {
	route, err := s.buildDraftRoute(ctx, newKey(caller, workerID, date), draft, caller.Location)
	if err != nil {
		return api.DueTimeEstimate{}, err
	}
	for _, stop := range route.Stops {
		if !stop.IsReached() {
			stop.DueAt = time.Time{}
		}
	}
	_, dayEnd := timezone.GetDayBounds(date, caller.Location)
	route.FillDueTimes(dayEnd)
	estimate := api.DueTimeEstimate{Cost: route.EstimateSchedule().Cost}
	for _, stop := range route.Stops {
		estimate.DueTimes = append(estimate.DueTimes, stop.DueAt)
	}
	return estimate, nil
}

func (s *Service) buildDraftRoute(
	ctx context.Context, key itinerary.Key, draft api.ItineraryDraft, location *time.Location,
) (route itinerary.Route, err error) {
	if _, err := worker.Get(ctx, s.Pool, key.CompanyID, key.MembershipID); err != nil {
		return route, err
	}
	if err := checkDraftTimes(draft, key.Date, location); err != nil {
		return route, err
	}
	if route.Stops, err = s.loadDraftStops(ctx, key, draft.Stops); err != nil {
		return route, err
	}
	if route.Estimator, err = itinerary.LoadEstimator(ctx, s.Pool, key.CompanyID, route.Stops); err != nil {
		return route, err
	}
	if draft.EndPlaceID != nil {
		endPlace, err := place.Get(ctx, s.Pool, key.CompanyID, *draft.EndPlaceID)
		if err != nil {
			return route, err
		}
		route.Destination = new(place.GetCenter(endPlace))
	}
	activeShift, err := shift.GetActive(ctx, s.Pool, key.CompanyID, key.MembershipID)
	if err != nil {
		return route, err
	}
	now := s.Clock.Now()
	route.Origin = getCurrentPosition(activeShift, key.Date, location, now)
	switch earliestDueAt := route.GetEarliestDueTime(); {
	case draft.StartAt != nil:
		route.StartAt = *draft.StartAt
	case activeShift != nil && key.Date.Equal(timezone.GetLocalDate(now, location)):
		route.StartAt = now
	case !earliestDueAt.IsZero():
		route.StartAt = earliestDueAt
	default:
		route.StartAt = timezone.ResolveLocalTime(key.Date, defaultStartTimeOfDay, location)
	}
	return route, nil
}

func checkDraftTimes(draft api.ItineraryDraft, date time.Time, location *time.Location) error {
	if err := checkYear("date", date); err != nil {
		return err
	}
	for index, stop := range draft.Stops {
		if stop.DueAt == nil {
			continue
		}
		if err := itinerary.CheckTimeOnDate(fmt.Sprintf("stops.%d.dueAt", index), *stop.DueAt, date, location); err != nil {
			return err
		}
	}
	if draft.StartAt == nil {
		return nil
	}
	return itinerary.CheckTimeOnDate("startAt", *draft.StartAt, date, location)
}

// loadDraftStops returns a copy of the saved stop for each draft stop that names one, and a new stop for the others.
// An unreached stop takes the draft's due time, which is zero if the draft has none.
func (s *Service) loadDraftStops(
	ctx context.Context, key itinerary.Key, draftStops []api.DraftStop,
) ([]*itinerary.Stop, error) {
	savedStops, err := itinerary.ListStops(ctx, s.Pool, key)
	if err != nil {
		return nil, err
	}
	stops := make([]*itinerary.Stop, len(draftStops))
	var newPlaceIDs []uuid.UUID
	for index, draftStop := range draftStops {
		savedIndex := slices.IndexFunc(savedStops, func(saved api.Stop) bool {
			return draftStop.ID != nil && saved.ID == *draftStop.ID && saved.PlaceID == draftStop.PlaceID
		})
		if savedIndex >= 0 {
			stops[index] = &itinerary.Stop{Stop: savedStops[savedIndex]}
		} else {
			newPlaceIDs = append(newPlaceIDs, draftStop.PlaceID)
		}
	}
	places, err := place.GetByIDs(ctx, s.Pool, key.CompanyID, newPlaceIDs)
	if err != nil {
		return nil, err
	}
	for index, draftStop := range draftStops {
		var dueAt time.Time
		if draftStop.DueAt != nil {
			dueAt = *draftStop.DueAt
		}
		if stops[index] == nil {
			stops[index] = itinerary.NewStop(places[draftStop.PlaceID], dueAt, "")
		} else if !stops[index].IsReached() {
			stops[index].DueAt = dueAt
		}
	}
	return stops, nil
}
