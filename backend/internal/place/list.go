package place

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/cursor"
	"jornada/internal/postgres"
	"jornada/internal/textmatch"
)

const (
	pageSize     = 100
	maxZoneCount = 300
)

// ListPage returns one page of the listed places that match params, by name.
func ListPage(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, params api.ListPlacesParams,
) (api.PlacePage, error) {
	args := pgx.NamedArgs{"companyID": companyID, "limit": pageSize + 1}
	conditions, err := buildConditions(params, args)
	if err != nil {
		return api.PlacePage{}, err
	}
	places, err := queryPlaces(ctx, db,
		`SELECT `+columns+` FROM places WHERE `+conditions+` ORDER BY folded_name, id LIMIT @limit`, args)
	if err != nil {
		return api.PlacePage{}, err
	}
	page := api.PlacePage{Places: places}
	if len(places) > pageSize {
		last := places[pageSize-1]
		page.Places = places[:pageSize]
		page.NextCursor = new(cursor.Encode(textmatch.NormalizeWords(last.Name), last.ID))
	}
	page.TotalCount, err = countListed(ctx, db, companyID)
	return page, err
}

// buildConditions returns the WHERE clause for params and adds its values to args.
func buildConditions(params api.ListPlacesParams, args pgx.NamedArgs) (string, error) {
	conditions := []string{`company_id = @companyID AND is_listed AND archived_at IS NULL`}
	if encoded := getValueOr(params.Cursor, ""); encoded != "" {
		name, id, err := cursor.Decode(encoded)
		if err != nil {
			return "", err
		}
		args["name"], args["id"] = name, id
		conditions = append(conditions, `(folded_name, id) > (@name, @id)`)
	}
	query := strings.TrimSpace(getValueOr(params.Query, ""))
	if words := textmatch.SplitWords(query); len(words) > 0 {
		for index, word := range words {
			words[index] = "%" + word + "%"
		}
		args["patterns"] = words
		conditions = append(conditions, `folded_name || ' ' || folded_address LIKE ALL(@patterns)`)
	} else if query != "" {
		// The folded columns hold no symbols, so a query of only symbols is compared with the name itself.
		args["symbols"] = query
		conditions = append(conditions, `strpos(name, @symbols) > 0`)
	}
	if params.South != nil && params.West != nil && params.North != nil && params.East != nil {
		args["south"], args["west"], args["north"], args["east"] = *params.South, *params.West, *params.North, *params.East
		longitudeCondition := `lon BETWEEN @west AND @east`
		if crossesAntimeridian := *params.West > *params.East; crossesAntimeridian {
			longitudeCondition = `(lon >= @west OR lon <= @east)`
		}
		conditions = append(conditions, `lat BETWEEN @south AND @north`, longitudeCondition)
	}
	return strings.Join(conditions, " AND "), nil
}

// ListZones returns the places that the map draws: the unlisted places of today's stops, then the listed places.
// Unlisted places come first because ListPage, which serves the remainder when hasMore is true, excludes them.
func ListZones(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, today time.Time,
) (zones []api.Place, hasMore bool, err error) {
	zones, err = queryPlaces(ctx, db, `
		(`+selectUnarchived+` AND NOT is_listed
		 AND id IN (SELECT place_id FROM stops WHERE company_id = $1 AND date = $2 AND is_visible))
		UNION ALL
		(`+selectUnarchived+` AND is_listed ORDER BY folded_name, id LIMIT $3)
		LIMIT $3`,
		companyID, today, maxZoneCount+1)
	if len(zones) > maxZoneCount {
		return zones[:maxZoneCount], true, nil
	}
	return zones, false, err
}

func countListed(ctx context.Context, db postgres.Querier, companyID uuid.UUID) (int, error) {
	var count int
	err := db.QueryRow(ctx, `SELECT count(*) FROM places WHERE company_id = $1 AND is_listed AND archived_at IS NULL`,
		companyID).Scan(&count)
	if err != nil {
		return 0, fmt.Errorf("count places: %w", err)
	}
	return count, nil
}
