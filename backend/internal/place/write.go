package place

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/company"
	"jornada/internal/geo"
	"jornada/internal/postgres"
	"jornada/internal/textmatch"
)

// LockCatalog serializes additions to a company's places until tx ends, so that their limit and duplicate checks hold.
func LockCatalog(ctx context.Context, tx pgx.Tx, companyID uuid.UUID) error {
	_, err := company.Lock(ctx, tx, companyID)
	return err
}

// Insert stores new places. Unlisted places stay out of the Places list and its limit. The caller holds LockCatalog.
func Insert(ctx context.Context, tx pgx.Tx, companyID uuid.UUID, places []api.Place, isListed bool) error {
	if len(places) == 0 {
		return nil
	}
	if err := upsertPlaces(ctx, tx, companyID, places, isListed); err != nil || !isListed {
		return err
	}
	return checkListedCount(ctx, tx, companyID)
}

// Update stores the fields of a place that tx read with Lock. An unlisted place stays unlisted.
func Update(ctx context.Context, tx pgx.Tx, place api.Place) error {
	return upsertPlaces(ctx, tx, place.CompanyID, []api.Place{place}, true)
}

// MarkListed adds unlisted places to the Places list. The caller holds LockCatalog.
func MarkListed(ctx context.Context, tx pgx.Tx, companyID uuid.UUID, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	_, err := tx.Exec(ctx, `UPDATE places SET is_listed = true WHERE company_id = $1 AND id = ANY($2)`, companyID, ids)
	if err != nil {
		return fmt.Errorf("mark places listed: %w", err)
	}
	return checkListedCount(ctx, tx, companyID)
}

// Archive hides a place from every list and ends its arrival alerts. Its stops still refer to it.
func Archive(ctx context.Context, db postgres.Querier, companyID, placeID uuid.UUID, now time.Time) error {
	result, err := db.Exec(ctx,
		`UPDATE places SET archived_at = COALESCE(archived_at, $3) WHERE company_id = $1 AND id = $2`,
		companyID, placeID, now)
	if err != nil {
		return fmt.Errorf("archive place %s: %w", placeID, err)
	}
	if result.RowsAffected() == 0 {
		return apperror.NewNotFound("place", placeID)
	}
	return nil
}

// checkListedCount runs after the write, so its error rolls the write back.
func checkListedCount(ctx context.Context, tx pgx.Tx, companyID uuid.UUID) error {
	count, err := countListed(ctx, tx, companyID)
	if err != nil || count <= MaxListedCount {
		return err
	}
	return apperror.New(api.ErrorCodePlaceLimitExceeded, "a company has at most %d places, got %d", MaxListedCount, count).
		WithLimit(MaxListedCount)
}

// upsertPlaces is the only writer of the derived columns. isListed applies to new rows only.
func upsertPlaces(ctx context.Context, tx pgx.Tx, companyID uuid.UUID, places []api.Place, isListed bool) error {
	records := make([]map[string]any, len(places))
	for index, place := range places {
		if GetCenter(place) == (geo.Point{}) {
			return apperror.NewInvalid("lat", "lat and lon of place %q must not both be 0, which means unknown", place.Name)
		}
		bounds := geo.Circle{Center: GetCenter(place), RadiusM: float64(place.RadiusM)}.Bounds()
		records[index] = map[string]any{
			"id":               place.ID,
			"name":             place.Name,
			"address":          place.Address,
			"folded_name":      textmatch.NormalizeWords(place.Name),
			"folded_address":   textmatch.NormalizeWords(place.Address),
			"lat":              place.Lat,
			"lon":              place.Lon,
			"radius_m":         place.RadiusM,
			"south":            bounds.South,
			"west":             bounds.West,
			"north":            bounds.North,
			"east":             bounds.East,
			"alert_on_arrival": place.AlertOnArrival,
			"contact_phone":    place.ContactPhone,
			"access_notes":     place.AccessNotes,
		}
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO places (company_id, is_listed, id, name, address, folded_name, folded_address, lat, lon, radius_m,
		                    south, west, north, east, alert_on_arrival, contact_phone, access_notes)
		SELECT $1, $2, id, name, address, folded_name, folded_address, lat, lon, radius_m,
		       south, west, north, east, alert_on_arrival, contact_phone, access_notes
		FROM jsonb_populate_recordset(NULL::places, $3)
		ON CONFLICT (company_id, id) DO UPDATE SET
			name = excluded.name, address = excluded.address,
			folded_name = excluded.folded_name, folded_address = excluded.folded_address,
			lat = excluded.lat, lon = excluded.lon, radius_m = excluded.radius_m,
			south = excluded.south, west = excluded.west, north = excluded.north, east = excluded.east,
			alert_on_arrival = excluded.alert_on_arrival,
			contact_phone = excluded.contact_phone, access_notes = excluded.access_notes`,
		companyID, isListed, records)
	if err != nil {
		return fmt.Errorf("store %d places: %w", len(places), err)
	}
	return nil
}
