package tracking

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/batcher"
	"jornada/internal/entitlement"
	"jornada/internal/geo"
	"jornada/internal/itinerary"
	"jornada/internal/place"
	"jornada/internal/postgres"
	"jornada/internal/shift"
	"jornada/internal/timezone"
)

// maxConcurrentUploads limits the requests of one member on one replica. A phone sends one at a time.
const maxConcurrentUploads = 32

// upload is one POST /points/batch request.
type upload struct {
	caller       *auth.Caller
	shiftKey     shift.Key
	points       []indexedPoint
	rejected     []api.RejectedPoint
	deviceStatus *api.DeviceStatus
}

// uploadResult holds the response, or an error that concerns only this upload and leaves its group unaffected.
type uploadResult struct {
	response *api.PointBatchResult
	err      error
}

// loadedUpload is an upload with the data that its transaction read for it.
type loadedUpload struct {
	*upload
	// shift is nil if no shift has shiftKey.
	shift       *shift.Shift
	alertPlaces []api.Place
	stops       []itinerary.VisitableStop
}

// IngestPointBatch stores an upload together with whatever others are waiting, and returns after their commit. It takes
// and returns pointers, because copies would double the stack of every waiting request.
func (s *Service) IngestPointBatch(
	ctx context.Context, caller *auth.Caller, batch *api.PointBatch,
) (*api.PointBatchResult, error) {
	if err := validateBatch(batch); err != nil {
		return nil, err
	}
	request := &upload{
		caller:       caller,
		shiftKey:     shift.Key{CompanyID: caller.CompanyID, ID: batch.ShiftID},
		deviceStatus: batch.DeviceStatus,
	}
	request.points, request.rejected = parsePoints(batch.Points, s.clock.Now())

	release, err := s.memberPermits.Acquire(ctx, caller.MembershipID)
	if errors.Is(err, batcher.ErrCallerLimit) {
		return nil, apperror.New(api.ErrorCodeRateLimited,
			"membership %s has %d uploads in progress", caller.MembershipID, maxConcurrentUploads).WithLimit(maxConcurrentUploads)
	}
	if err != nil {
		return nil, err
	}
	defer release()
	result, err := s.uploads.Submit(ctx, request)
	if err != nil {
		return nil, err
	}
	return result.response, result.err
}

// ingestPointBatches loads, applies and writes uploads in one transaction. memberPermits ensures that no two of them
// belong to the same member.
func (s *Service) ingestPointBatches(ctx context.Context, uploads []*upload) ([]uploadResult, error) {
	results := make([]uploadResult, len(uploads))
	err := s.runTransaction(ctx, s.clock.Now(), func(tx pgx.Tx, changes *changeSet) error {
		loaded, err := loadUploads(ctx, tx, uploads)
		if err != nil {
			return err
		}
		for index, current := range loaded {
			if results[index].err = current.validateShift(); results[index].err != nil {
				continue
			}
			if results[index].response, err = applyUpload(ctx, tx, changes, current); err != nil {
				return err
			}
		}
		return nil
	})
	return results, err
}

// loadUploads locks the shifts of uploads and reads the places and stops near their points, in one round trip.
func loadUploads(ctx context.Context, tx pgx.Tx, uploads []*upload) ([]*loadedUpload, error) {
	loaded := make([]*loadedUpload, len(uploads))
	keys := make([]shift.Key, len(uploads))
	var uploadsWithPlaces, uploadsWithStops []*loadedUpload
	var areas []place.Area
	var scopes []itinerary.VisitScope
	for index, current := range uploads {
		loaded[index], keys[index] = &loadedUpload{upload: current}, current.shiftKey
		if len(current.points) == 0 {
			continue
		}
		bounds := current.getBounds()
		if current.caller.HasFeature(api.FeaturePlaces) {
			uploadsWithPlaces = append(uploadsWithPlaces, loaded[index])
			areas = append(areas, place.Area{CompanyID: current.caller.CompanyID, Bounds: bounds})
		}
		if entitlement.HasFeature(current.caller.Subscription.Plan, api.FeatureRoutes) {
			uploadsWithStops = append(uploadsWithStops, loaded[index])
			scopes = append(scopes, current.getVisitScope(bounds))
		}
	}

	batch := postgres.NewLookupBatch()
	// One shift that stays locked must not hold up the other uploads of its group for long.
	batch.Queue(`SET LOCAL lock_timeout = '2s'`)
	shiftsByKey := shift.QueueLock(batch, keys)
	places := place.QueueListNearby(batch, areas)
	stops := itinerary.QueueListVisitableStops(batch, scopes)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("read shifts, places and stops of %d uploads: %w", len(uploads), err)
	}

	for _, current := range loaded {
		current.shift = shiftsByKey[current.shiftKey]
	}
	for index, current := range uploadsWithPlaces {
		current.alertPlaces = places[index]
	}
	for index, current := range uploadsWithStops {
		if current.shift != nil && current.shift.HasItinerary(current.caller.Subscription) {
			current.stops = stops[index]
		}
	}
	return loaded, nil
}

func (u *upload) getBounds() geo.Bounds {
	bounds := geo.NewBounds(shift.GetPosition(u.points[0].LocationPoint))
	for _, point := range u.points[1:] {
		bounds = bounds.Extend(shift.GetPosition(point.LocationPoint))
	}
	return bounds
}

func (u *upload) getVisitScope(bounds geo.Bounds) itinerary.VisitScope {
	from, to := u.points[0].RecordedAt, u.points[len(u.points)-1].RecordedAt
	return itinerary.VisitScope{
		CompanyID:    u.caller.CompanyID,
		MembershipID: u.caller.MembershipID,
		FromDate:     timezone.GetLocalDate(from, u.caller.Location),
		ToDate:       timezone.GetLocalDate(to, u.caller.Location),
		Since:        from,
		Bounds:       bounds,
	}
}

func (u *loadedUpload) validateShift() error {
	if u.shift == nil {
		return apperror.NewNotFound("shift", u.shiftKey.ID)
	}
	if err := requireOwnShift(*u.caller, u.shift); err != nil {
		return err
	}
	if u.shift.PointCount >= shift.MaxPointCount {
		return apperror.NewInvalid("points", "shift %s has reached the limit of %d points", u.shift.ID, shift.MaxPointCount).
			WithLimit(shift.MaxPointCount)
	}
	return nil
}
