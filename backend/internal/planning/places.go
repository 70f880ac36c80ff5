package planning

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/auth"
	"jornada/internal/place"
)

// ListPlaces returns one page of the company's saved places.
func (s *Service) ListPlaces(ctx context.Context, caller auth.Caller, params api.ListPlacesParams) (api.PlacePage, error) {
	return place.ListPage(ctx, s.Pool, caller.CompanyID, params)
}

// GetPlace returns one of the company's places.
func (s *Service) GetPlace(ctx context.Context, caller auth.Caller, placeID uuid.UUID) (api.Place, error) {
	return place.Get(ctx, s.Pool, caller.CompanyID, placeID)
}

// CreatePlace adds a place to the company's list.
func (s *Service) CreatePlace(ctx context.Context, caller auth.Caller, input api.PlaceInput) (api.Place, error) {
	created := place.New(caller.CompanyID, input)
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := place.LockCatalog(ctx, tx, caller.CompanyID); err != nil {
			return err
		}
		return place.Insert(ctx, tx, caller.CompanyID, []api.Place{created}, true)
	})
	if err != nil {
		return api.Place{}, err
	}
	s.AnnouncePlaces(caller.CompanyID)
	return created, nil
}

// UpdatePlace changes the fields that are present in update.
func (s *Service) UpdatePlace(
	ctx context.Context, caller auth.Caller, placeID uuid.UUID, update api.PlaceUpdate,
) (api.Place, error) {
	var updated api.Place
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		stored, err := place.Lock(ctx, tx, caller.CompanyID, placeID)
		if err != nil {
			return err
		}
		updated = place.ApplyUpdate(stored, update)
		return place.Update(ctx, tx, updated)
	})
	if err != nil {
		return api.Place{}, err
	}
	s.AnnouncePlaces(caller.CompanyID)
	return updated, nil
}

// ArchivePlace removes a place from the company's list.
func (s *Service) ArchivePlace(ctx context.Context, caller auth.Caller, placeID uuid.UUID) error {
	if err := place.Archive(ctx, s.Pool, caller.CompanyID, placeID, s.Clock.Now()); err != nil {
		return err
	}
	s.AnnouncePlaces(caller.CompanyID)
	return nil
}
