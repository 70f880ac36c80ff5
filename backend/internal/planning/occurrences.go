package planning

import (
	"context"
	"errors"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/internal/company"
	"jornada/internal/itinerary"
	"jornada/internal/place"
	"jornada/internal/timezone"
)

const (
	// horizonDays is how far ahead the stops of a recurrence exist.
	horizonDays         = 28
	recurrenceBatchSize = 50
)

// GenerateRecurringStops is the job that extends every recurrence to the horizon. Its workers were notified when the
// recurrence was set, so it stores no notification.
func (s *Service) GenerateRecurringStops(ctx context.Context, now time.Time) error {
	authors, err := itinerary.ListDueRecurrenceAuthors(ctx, s.Pool, getHorizonDate(now), now)
	if err != nil {
		return err
	}
	var failures []error
	for _, author := range authors {
		failures = append(failures, s.extendRecurrences(ctx, author, getHorizonDate(now)))
	}
	return errors.Join(failures...)
}

func (s *Service) extendRecurrences(ctx context.Context, author itinerary.RecurrenceAuthor, toDate time.Time) error {
	tenant, err := company.Get(ctx, s.Pool, author.CompanyID)
	if err != nil {
		return err
	}
	for hasMore := true; hasMore; {
		var generated []*itinerary.Itinerary
		err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
			recurrences, err := itinerary.LockDueRecurrences(ctx, tx, author, toDate, recurrenceBatchSize)
			if err != nil {
				return err
			}
			hasMore = len(recurrences) == recurrenceBatchSize
			generated, err = s.generateOccurrences(ctx, tx, recurrences, tenant.Location, toDate)
			return err
		})
		if err != nil {
			return err
		}
		s.publishItineraries(listKeys(generated)...)
	}
	return nil
}

// generateOccurrences appends the stops of one company's recurrences to their itineraries up to toDate, stores the
// recurrences, and returns the itineraries that gained stops.
func (s *Service) generateOccurrences(
	ctx context.Context, tx pgx.Tx, recurrences []*itinerary.Recurrence, location *time.Location, toDate time.Time,
) ([]*itinerary.Itinerary, error) {
	now := s.Clock.Now()
	templatesByKey := map[itinerary.Key][]itinerary.StopTemplate{}
	var placeIDs []uuid.UUID
	for _, recurrence := range recurrences {
		for _, key := range recurrence.TakeOccurrences(timezone.GetLocalDate(now, location), toDate) {
			templatesByKey[key] = recurrence.StopTemplates
		}
		placeIDs = append(placeIDs, itinerary.ListPlaceIDs(recurrence.StopTemplates)...)
	}
	if err := itinerary.SaveRecurrences(ctx, tx, recurrences); err != nil || len(templatesByKey) == 0 {
		return nil, err
	}
	places, err := place.FindByIDs(ctx, tx, recurrences[0].CompanyID, placeIDs)
	if err != nil {
		return nil, err
	}
	occurrences, err := itinerary.Lock(ctx, tx, slices.Collect(maps.Keys(templatesByKey)), recurrences[0].CreatedBy)
	if err != nil {
		return nil, err
	}
	for _, occurrence := range occurrences {
		stops := itinerary.BuildRecurringStops(templatesByKey[occurrence.Key], places, occurrence.Key.Date, location, now)
		// checkRecurrenceCapacity prevents this error, unless an edit ran concurrently with a change of time zone. The
		// date then keeps the stops that an admin planned and does not block later dates.
		if err := occurrence.AppendStops(itinerary.ExcludeDuplicates(stops, occurrence.Stops), now); err != nil {
			s.Logger.WarnContext(ctx, "recurrence skipped a date", "error", err)
		}
	}
	generated := filterChanged(occurrences)
	return generated, itinerary.Save(ctx, tx, generated)
}

func getHorizonDate(now time.Time) time.Time {
	return timezone.GetLocalDate(now, time.UTC).AddDate(0, 0, horizonDays)
}
