package planning

import (
	"context"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/itinerary"
	"jornada/internal/place"
)

// SaveItinerary replaces the stops of a worker's date.
func (s *Service) SaveItinerary(
	ctx context.Context, caller auth.Caller, workerID uuid.UUID, date time.Time, input api.ItineraryInput,
) (api.Itinerary, error) {
	placeIDs := make([]uuid.UUID, len(input.Stops))
	for index, stop := range input.Stops {
		placeIDs[index] = stop.PlaceID
	}
	places, err := place.FindByIDs(ctx, s.Pool, caller.CompanyID, placeIDs)
	if err != nil {
		return api.Itinerary{}, err
	}
	keys := []itinerary.Key{newKey(caller, workerID, date)}
	replaceStops := func(locked []*itinerary.Itinerary) ([]*itinerary.Itinerary, error) {
		if version := locked[0].Version; input.Version != nil && *input.Version != version {
			return nil, apperror.New(api.ErrorCodeVersionConflict, "version must be %d, got %d", version, *input.Version)
		}
		return locked, locked[0].ReplaceStops(input.Stops, places, caller.Location, s.Clock.Now())
	}
	if err := s.editItineraries(ctx, caller, workerID, keys, replaceStops); err != nil {
		return api.Itinerary{}, err
	}
	return s.GetItinerary(ctx, caller, workerID, date)
}
