package planning

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/itinerary"
	"jornada/internal/worker"
)

// maxRecurrenceLeadDays bounds the occurrences that SetRecurrence generates up to its date.
const maxRecurrenceLeadDays = 366

// SetRecurrence makes the stops of a worker's date the route that repeats on weekdays after that date. It replaces the
// repeating route that the date belongs to, and any other on those weekdays. Empty weekdays only ends that route.
func (s *Service) SetRecurrence(
	ctx context.Context, caller auth.Caller, workerID uuid.UUID, date time.Time, weekdays []int,
) (api.Itinerary, error) {
	if err := checkYear("date", date); err != nil {
		return api.Itinerary{}, err
	}
	if date.After(s.Clock.Now().AddDate(0, 0, maxRecurrenceLeadDays)) {
		return api.Itinerary{}, apperror.NewInvalid("date", "date must be within the next %d days, got %s",
			maxRecurrenceLeadDays, date.Format(time.DateOnly)).WithLimit(maxRecurrenceLeadDays)
	}
	key := newKey(caller, workerID, date)
	var changed []*itinerary.Itinerary
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := worker.LockActive(ctx, tx, caller.CompanyID, workerID); err != nil {
			return err
		}
		cleared, err := s.endRecurrences(ctx, tx, caller, key, weekdays)
		if err != nil {
			return err
		}
		if changed, err = s.startRecurrences(ctx, tx, caller, key, weekdays); err != nil {
			return err
		}
		generatedKeys := listKeys(changed)
		for _, candidate := range cleared {
			if !slices.Contains(generatedKeys, candidate.Key) {
				changed = append(changed, candidate)
			}
		}
		return s.notifyWorkers(ctx, tx, caller, changed)
	})
	if err != nil {
		return api.Itinerary{}, err
	}
	s.AnnounceItineraries(append(listKeys(changed), key)...)
	return s.GetItinerary(ctx, caller, workerID, date)
}

// endRecurrences ends, after the date of key, the recurrences on extraWeekdays and those of the route that key belongs
// to. It returns the itineraries that lost generated stops.
func (s *Service) endRecurrences(
	ctx context.Context, tx pgx.Tx, caller auth.Caller, key itinerary.Key, extraWeekdays []int,
) ([]*itinerary.Itinerary, error) {
	recurrences, err := itinerary.LockWorkerRecurrences(ctx, tx, key.CompanyID, key.MembershipID)
	if err != nil {
		return nil, err
	}
	// The occurrences up to the date remain, also the ones beyond the horizon.
	if _, err := s.generateOccurrences(ctx, tx, recurrences, caller.Location, key.Date); err != nil {
		return nil, err
	}
	weekdays, err := itinerary.GetRepeatWeekdays(ctx, tx, key)
	if err != nil {
		return nil, err
	}
	keys, err := itinerary.DeleteRecurrences(ctx, tx, key, slices.Concat(weekdays, extraWeekdays))
	if err != nil {
		return nil, err
	}
	occurrences, err := itinerary.Lock(ctx, tx, keys, caller.MembershipID)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	for _, occurrence := range occurrences {
		occurrence.RemoveStops(func(stop *itinerary.Stop) bool {
			return stop.IsRecurring && stop.State == api.StopStatePending && !stop.DueAt.Before(now)
		})
	}
	cleared := filterChanged(occurrences)
	return cleared, itinerary.Save(ctx, tx, cleared)
}

// startRecurrences stores a recurrence of the stops of key for each weekday, and returns the itineraries that gained
// stops.
func (s *Service) startRecurrences(
	ctx context.Context, tx pgx.Tx, caller auth.Caller, key itinerary.Key, weekdays []int,
) ([]*itinerary.Itinerary, error) {
	stops, err := itinerary.ListStops(ctx, tx, key)
	if err != nil {
		return nil, err
	}
	if len(stops) == 0 && len(weekdays) > 0 {
		return nil, apperror.NewInvalid("weekdays", "weekdays must be empty for an itinerary without stops, got %v", weekdays)
	}
	templates := itinerary.NewStopTemplates(stops, caller.Location)
	recurrences := make([]*itinerary.Recurrence, len(weekdays))
	for index, weekday := range weekdays {
		recurrences[index] = itinerary.NewRecurrence(key, weekday, templates, caller.MembershipID)
	}
	if err := itinerary.SaveRecurrences(ctx, tx, recurrences); err != nil {
		return nil, err
	}
	plannedKeys, err := itinerary.ListLaterKeys(ctx, tx, key)
	if err != nil {
		return nil, err
	}
	if err := checkRecurrenceCapacity(ctx, tx, plannedKeys, caller.Location, s.Clock.Now()); err != nil {
		return nil, err
	}
	return s.generateOccurrences(ctx, tx, recurrences, caller.Location, getHorizonDate(s.Clock.Now()))
}
