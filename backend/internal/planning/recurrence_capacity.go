package planning

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"jornada/internal/company"
	"jornada/internal/itinerary"
	"jornada/internal/place"
)

// CheckTimeZoneChange returns a stopLimitExceeded error if a recurrence would overfill a planned date in the new
// Location of tenant. Planned stops keep their instant and recurrences their local time, so they stop being duplicates.
func CheckTimeZoneChange(ctx context.Context, tx pgx.Tx, tenant company.Company, now time.Time) error {
	keys, err := itinerary.ListUngeneratedKeys(ctx, tx, tenant.ID)
	if err != nil {
		return err
	}
	return checkRecurrenceCapacity(ctx, tx, keys, tenant.Location, now)
}

// checkRecurrenceCapacity returns a stopLimitExceeded error if one of keys, which belong to one company, cannot take the
// stops that a recurrence will add to it. The job that adds them has no caller to report that to.
func checkRecurrenceCapacity(
	ctx context.Context, tx pgx.Tx, keys []itinerary.Key, location *time.Location, now time.Time,
) error {
	templatesByKey, err := itinerary.ListUngeneratedTemplates(ctx, tx, keys)
	if err != nil || len(templatesByKey) == 0 {
		return err
	}
	allTemplates := slices.Concat(slices.Collect(maps.Values(templatesByKey))...)
	places, err := place.FindByIDs(ctx, tx, keys[0].CompanyID, itinerary.ListPlaceIDs(allTemplates))
	if err != nil {
		return err
	}
	stopsByKey, err := itinerary.ListStopsByKey(ctx, tx, slices.Collect(maps.Keys(templatesByKey)))
	if err != nil {
		return err
	}
	for key, templates := range templatesByKey {
		added := itinerary.BuildRecurringStops(templates, places, key.Date, location, now)
		added = itinerary.ExcludeDuplicates(added, stopsByKey[key])
		if err := itinerary.CheckCapacity(key, len(stopsByKey[key]), len(added)); err != nil {
			return err
		}
	}
	return nil
}
