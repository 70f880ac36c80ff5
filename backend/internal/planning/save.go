package planning

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/itinerary"
	"jornada/internal/place"
	"jornada/internal/timezone"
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
	err = s.editItineraries(ctx, caller, keys, func(locked []*itinerary.Itinerary) ([]*itinerary.Itinerary, error) {
		if version := locked[0].Version; input.Version != nil && *input.Version != version {
			return nil, apperror.New(api.ErrorCodeVersionConflict, "version must be %d, got %d", version, *input.Version)
		}
		return locked, locked[0].ReplaceStops(input.Stops, places, caller.Location, s.Clock.Now())
	})
	if err != nil {
		return api.Itinerary{}, err
	}
	return s.GetItinerary(ctx, caller, workerID, date)
}

// CopyItinerary appends the stops of a worker's date to other itineraries and returns the number of new stops. It skips
// stops at archived places and stops that a target already has.
func (s *Service) CopyItinerary(
	ctx context.Context, caller auth.Caller, workerID uuid.UUID, date time.Time, request api.ItineraryCopyRequest,
) (int, error) {
	if err := requireWorker(ctx, s.Pool, caller.CompanyID, workerID); err != nil {
		return 0, err
	}
	keys, err := s.listCopyTargets(caller, request)
	if err != nil {
		return 0, err
	}
	sourceStops, err := itinerary.ListStops(ctx, s.Pool, newKey(caller, workerID, date))
	if err != nil {
		return 0, err
	}
	templates := itinerary.NewStopTemplates(sourceStops, caller.Location)
	places, err := place.FindByIDs(ctx, s.Pool, caller.CompanyID, itinerary.ListPlaceIDs(templates))
	if err != nil {
		return 0, err
	}
	createdCount := 0
	err = s.editItineraries(ctx, caller, keys, func(targets []*itinerary.Itinerary) ([]*itinerary.Itinerary, error) {
		for _, target := range targets {
			stops := target.ExcludeDuplicates(itinerary.BuildStops(templates, places, target.Key.Date, caller.Location))
			if err := target.AppendStops(stops); err != nil {
				return nil, err
			}
			createdCount += len(stops)
		}
		return filterChanged(targets), nil
	})
	return createdCount, err
}

func (s *Service) listCopyTargets(caller auth.Caller, request api.ItineraryCopyRequest) ([]itinerary.Key, error) {
	today := timezone.GetLocalDate(s.Clock.Now(), caller.Location)
	keys := make([]itinerary.Key, len(request.Dates))
	for index, date := range request.Dates {
		if date.Before(today) {
			field := fmt.Sprintf("dates.%d", index)
			return nil, apperror.NewInvalid(field, "%s must be %s or later, got %s", field, today.Format(time.DateOnly), date)
		}
		keys[index] = newKey(caller, request.MembershipID, date.Time)
	}
	return keys, nil
}

// TransferStops moves open stops to another worker's itinerary on the same date and returns the source itinerary.
func (s *Service) TransferStops(
	ctx context.Context, caller auth.Caller, workerID uuid.UUID, date time.Time, transfer api.StopTransfer,
) (api.Itinerary, error) {
	if err := requireWorker(ctx, s.Pool, caller.CompanyID, workerID); err != nil {
		return api.Itinerary{}, err
	}
	if transfer.MembershipID == workerID {
		return api.Itinerary{}, apperror.NewInvalid("membershipId", "membershipId must name another worker, got %s", workerID)
	}
	keys := []itinerary.Key{newKey(caller, workerID, date), newKey(caller, transfer.MembershipID, date)}
	err := s.editItineraries(ctx, caller, keys, func(locked []*itinerary.Itinerary) ([]*itinerary.Itinerary, error) {
		source, target := locked[0], locked[1]
		return locked, source.TransferStops(transfer.StopIds, target)
	})
	if err != nil {
		return api.Itinerary{}, err
	}
	return s.GetItinerary(ctx, caller, workerID, date)
}
