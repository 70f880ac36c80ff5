package importing

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/place"
)

// savePlaces returns the place of each row, and creates the missing ones. Only an import of places lists them; it
// also lists, and counts as created, a place that an earlier import of stops created.
func savePlaces(
	ctx context.Context, tx pgx.Tx, companyID uuid.UUID, kind api.ImportKind, rows []api.ImportRow,
) (rowPlaces []api.Place, createdCount int, err error) {
	if err := place.LockCatalog(ctx, tx, companyID); err != nil {
		return nil, 0, err
	}
	existingPlaces, err := loadConfirmationCatalog(ctx, tx, companyID, rows)
	if err != nil {
		return nil, 0, err
	}

	isListed := kind == api.ImportKindPlaces
	var newPlaces []api.Place
	var newlyListedIDs []uuid.UUID
	for _, row := range rows {
		match := existingPlaces.findDuplicate(row.Name, row.Address, geo.Point{Lat: row.Lat, Lon: row.Lon})
		if row.PlaceID != nil {
			match = existingPlaces.placesByID[*row.PlaceID]
		}
		if match == nil {
			match = existingPlaces.addPlace(place.Match{Place: newRowPlace(companyID, kind, row), IsListed: isListed})
			newPlaces = append(newPlaces, match.Place)
		}
		if isListed && !match.IsListed {
			match.IsListed = true
			newlyListedIDs = append(newlyListedIDs, match.ID)
		}
		rowPlaces = append(rowPlaces, match.Place)
	}

	if err := place.Insert(ctx, tx, companyID, newPlaces, isListed); err != nil {
		return nil, 0, err
	}
	return rowPlaces, len(newPlaces) + len(newlyListedIDs), place.MarkListed(ctx, tx, companyID, newlyListedIDs)
}

// loadConfirmationCatalog loads the places that rows name or refer to by ID. An unknown ID gives a notFound error.
func loadConfirmationCatalog(ctx context.Context, tx pgx.Tx, companyID uuid.UUID, rows []api.ImportRow) (catalog, error) {
	var names []string
	var placeIDs []uuid.UUID
	for _, row := range rows {
		names = append(names, row.Name)
		if row.PlaceID != nil {
			placeIDs = append(placeIDs, *row.PlaceID)
		}
	}
	referencedPlaces, err := place.GetByIDs(ctx, tx, companyID, placeIDs)
	if err != nil {
		return catalog{}, err
	}
	for _, referenced := range referencedPlaces {
		names = append(names, referenced.Name)
	}
	return loadCatalog(ctx, tx, companyID, names, nil)
}

func newRowPlace(companyID uuid.UUID, kind api.ImportKind, row api.ImportRow) api.Place {
	input := api.PlaceInput{
		Name: row.Name, Address: row.Address, Lat: row.Lat, Lon: row.Lon,
		RadiusM: row.RadiusM, ContactPhone: row.ContactPhone,
	}
	if kind == api.ImportKindPlaces {
		input.AccessNotes = row.Notes
	}
	return place.New(companyID, input)
}
