package place

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/postgres"
	"jornada/internal/textmatch"
)

const (
	columns = `id, company_id, name, address, lat, lon, radius_m, alert_on_arrival, contact_phone, access_notes`

	selectUnarchived = `SELECT ` + columns + ` FROM places WHERE company_id = $1 AND archived_at IS NULL`
)

// Match is a place that an import row may refer to.
type Match struct {
	api.Place
	IsListed bool
}

// Get returns an unarchived place, or a notFound error.
func Get(ctx context.Context, db postgres.Querier, companyID, placeID uuid.UUID) (api.Place, error) {
	return queryPlace(ctx, db, selectUnarchived+` AND id = $2`, companyID, placeID)
}

// Lock is Get with a row lock until tx ends.
func Lock(ctx context.Context, tx pgx.Tx, companyID, placeID uuid.UUID) (api.Place, error) {
	return queryPlace(ctx, tx, selectUnarchived+` AND id = $2 FOR NO KEY UPDATE`, companyID, placeID)
}

// FindByIDs returns the unarchived places among ids.
func FindByIDs(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, ids []uuid.UUID,
) (map[uuid.UUID]api.Place, error) {
	places, err := queryPlaces(ctx, db, selectUnarchived+` AND id = ANY($2)`, companyID, ids)
	placesByID := make(map[uuid.UUID]api.Place, len(places))
	for _, place := range places {
		placesByID[place.ID] = place
	}
	return placesByID, err
}

// GetByIDs is FindByIDs with a notFound error for the first ID that has no place.
func GetByIDs(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, ids []uuid.UUID,
) (map[uuid.UUID]api.Place, error) {
	placesByID, err := FindByIDs(ctx, db, companyID, ids)
	if err != nil {
		return nil, err
	}
	for _, id := range ids {
		if _, isFound := placesByID[id]; !isFound {
			return nil, apperror.NewNotFound("place", id)
		}
	}
	return placesByID, nil
}

// ListByFoldedText returns the unarchived places, listed ones first, whose name is in names or whose address is in
// addresses. The comparison is that of textmatch.NormalizeWords.
func ListByFoldedText(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, names, addresses []string,
) ([]Match, error) {
	// Naming both values of is_listed lets the name condition use places_by_name.
	rows, _ := db.Query(ctx, `
		SELECT `+columns+`, is_listed FROM places
		WHERE company_id = $1 AND archived_at IS NULL
		  AND (is_listed IN (true, false) AND folded_name = ANY($2) OR folded_address = ANY(array_remove($3::text[], '')))
		ORDER BY is_listed DESC, id`,
		companyID, normalizeAll(names), normalizeAll(addresses))
	matches, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (match Match, err error) {
		err = row.Scan(append(getScanTargets(&match.Place), &match.IsListed)...)
		return match, err
	})
	if err != nil {
		return nil, fmt.Errorf("match places by text: %w", err)
	}
	return matches, nil
}

func normalizeAll(texts []string) []string {
	normalized := make([]string, len(texts))
	for index, text := range texts {
		normalized[index] = textmatch.NormalizeWords(text)
	}
	return normalized
}

func queryPlace(ctx context.Context, db postgres.Querier, sql string, companyID, placeID uuid.UUID) (api.Place, error) {
	var place api.Place
	err := db.QueryRow(ctx, sql, companyID, placeID).Scan(getScanTargets(&place)...)
	if errors.Is(err, pgx.ErrNoRows) {
		return place, apperror.NewNotFound("place", placeID)
	}
	if err != nil {
		return place, fmt.Errorf("read place %s: %w", placeID, err)
	}
	return place, nil
}

func queryPlaces(ctx context.Context, db postgres.Querier, sql string, args ...any) ([]api.Place, error) {
	rows, _ := db.Query(ctx, sql, args...)
	places, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (place api.Place, err error) {
		err = row.Scan(getScanTargets(&place)...)
		return place, err
	})
	if err != nil {
		return nil, fmt.Errorf("read places: %w", err)
	}
	return places, nil
}

// getScanTargets returns the fields of p in the order of columns.
func getScanTargets(p *api.Place) []any {
	return []any{
		&p.ID, &p.CompanyID, &p.Name, &p.Address, &p.Lat, &p.Lon, &p.RadiusM, &p.AlertOnArrival, &p.ContactPhone,
		&p.AccessNotes,
	}
}
