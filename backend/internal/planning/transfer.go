package planning

import (
	"context"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/itinerary"
	"jornada/internal/worker"
)

// TransferStops moves open stops to another worker's itinerary on the same date and returns the source itinerary.
func (s *Service) TransferStops(
	ctx context.Context, caller auth.Caller, workerID uuid.UUID, date time.Time, transfer api.StopTransfer,
) (api.Itinerary, error) {
	if transfer.MembershipID == workerID {
		return api.Itinerary{}, apperror.NewInvalid("membershipId", "membershipId must name another worker, got %s", workerID)
	}
	if _, err := worker.Get(ctx, s.Pool, caller.CompanyID, workerID); err != nil {
		return api.Itinerary{}, err
	}

	keys := []itinerary.Key{newKey(caller, workerID, date), newKey(caller, transfer.MembershipID, date)}
	moveStops := func(locked []*itinerary.Itinerary) ([]*itinerary.Itinerary, error) {
		source, target := locked[0], locked[1]
		return locked, source.TransferStops(transfer.StopIds, target, s.Clock.Now())
	}
	if err := s.editItineraries(ctx, caller, transfer.MembershipID, keys, moveStops); err != nil {
		return api.Itinerary{}, err
	}
	return s.GetItinerary(ctx, caller, workerID, date)
}
