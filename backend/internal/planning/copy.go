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
	"jornada/internal/worker"
)

// CopyItinerary appends the stops of a worker's date to other itineraries and returns the number of new stops. It skips
// stops at archived places and stops that a target already has.
func (s *Service) CopyItinerary(
	ctx context.Context, caller auth.Caller, workerID uuid.UUID, date time.Time, request api.ItineraryCopyRequest,
) (int, error) {
	if _, err := worker.Get(ctx, s.Pool, caller.CompanyID, workerID); err != nil {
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
	appendCopies := func(targets []*itinerary.Itinerary) ([]*itinerary.Itinerary, error) {
		for _, target := range targets {
			stops := itinerary.BuildStops(templates, places, target.Key.Date, caller.Location)
			stops = itinerary.ExcludeDuplicates(stops, target.Stops)
			if err := target.AppendStops(stops, s.Clock.Now()); err != nil {
				return nil, err
			}
			createdCount += len(stops)
		}
		return filterChanged(targets), nil
	}
	err = s.editItineraries(ctx, caller, request.MembershipID, keys, appendCopies)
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
