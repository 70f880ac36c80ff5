package planning

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/itinerary"
	"jornada/internal/push"
	"jornada/internal/worker"
)

// A date or time outside these years is a client error.
const (
	minYear = 2000
	maxYear = 2199
)

// editItineraries runs edit on the locked itineraries of keys in one transaction, stores the ones that edit returns and
// notifies their workers. assigneeID is the worker who may gain stops.
func (s *Service) editItineraries(
	ctx context.Context,
	caller auth.Caller,
	assigneeID uuid.UUID,
	keys []itinerary.Key,
	edit func(locked []*itinerary.Itinerary) (edited []*itinerary.Itinerary, err error),
) error {
	var edited []*itinerary.Itinerary
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		locked, err := lockItineraries(ctx, tx, caller, []uuid.UUID{assigneeID}, keys)
		if err != nil {
			return err
		}
		if edited, err = edit(locked); err != nil {
			return err
		}
		return s.saveEdits(ctx, tx, caller, edited)
	})
	// A commit whose response is lost may have succeeded, so the edit is announced also after an error.
	s.AnnounceItineraries(listKeys(edited)...)
	return err
}

// lockItineraries locks the itineraries of keys. Their dates must be supported, and assigneeIDs must be active workers.
func lockItineraries(
	ctx context.Context, tx pgx.Tx, caller auth.Caller, assigneeIDs []uuid.UUID, keys []itinerary.Key,
) ([]*itinerary.Itinerary, error) {
	for _, key := range keys {
		if err := checkYear("date", key.Date); err != nil {
			return nil, err
		}
	}
	if err := worker.LockActive(ctx, tx, caller.CompanyID, assigneeIDs...); err != nil {
		return nil, err
	}
	return itinerary.Lock(ctx, tx, keys, caller.MembershipID)
}

// saveEdits stores itineraries that an admin edited and notifies their workers.
func (s *Service) saveEdits(ctx context.Context, tx pgx.Tx, caller auth.Caller, edited []*itinerary.Itinerary) error {
	if err := itinerary.Save(ctx, tx, edited); err != nil {
		return err
	}
	if err := checkRecurrenceCapacity(ctx, tx, listKeys(edited), caller.Location, s.Clock.Now()); err != nil {
		return err
	}
	return s.notifyWorkers(ctx, tx, caller, edited)
}

// notifyWorkers stores a route notification for each worker whose itinerary changed.
func (s *Service) notifyWorkers(ctx context.Context, tx pgx.Tx, caller auth.Caller, edited []*itinerary.Itinerary) error {
	var changes []push.RouteChange
	for _, changed := range filterChanged(edited) {
		changes = append(changes, push.RouteChange{
			MembershipID:      changed.Key.MembershipID,
			Date:              changed.Key.Date,
			PreviousStopCount: changed.GetStoredStopCount(),
			StopCount:         len(changed.Stops),
		})
	}
	return push.CreateRouteNotifications(ctx, tx, s.Clock.Now(), caller.CompanyID, changes)
}

func checkYear(field string, value time.Time) error {
	if value.Year() < minYear || value.Year() > maxYear {
		return apperror.NewInvalid(field, "%s must be in the years %d to %d, got %d", field, minYear, maxYear, value.Year())
	}
	return nil
}

func filterChanged(itineraries []*itinerary.Itinerary) []*itinerary.Itinerary {
	var changed []*itinerary.Itinerary
	for _, candidate := range itineraries {
		if candidate.IsChanged() {
			changed = append(changed, candidate)
		}
	}
	return changed
}

func listKeys(itineraries []*itinerary.Itinerary) []itinerary.Key {
	keys := make([]itinerary.Key, len(itineraries))
	for index, listed := range itineraries {
		keys[index] = listed.Key
	}
	return keys
}
