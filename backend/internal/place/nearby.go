package place

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/postgres"
)

// maxBoundsHeight exceeds north minus south of every place, in degrees. It gives the index scan its lower limit.
const maxBoundsHeight = (2*MaxRadiusM + 1) / geo.MetersPerDegree

// Area is the bounding box of the points of one upload.
type Area struct {
	CompanyID uuid.UUID
	Bounds    geo.Bounds
}

// QueueListNearby queues one query for the places with an arrival alert whose bounding box overlaps each area. Once the
// batch has run, element i of the result holds the places of areas[i].
func QueueListNearby(batch *pgx.Batch, areas []Area) [][]api.Place {
	if len(areas) == 0 {
		return nil
	}
	areaColumns := postgres.BuildColumns(areas, func(area Area) []any {
		return []any{area.CompanyID, area.Bounds.South, area.Bounds.West, area.Bounds.North, area.Bounds.East}
	})
	placesByArea := make([][]api.Place, len(areas))
	// ORDER BY makes the planner use places_with_alert_by_bounds for each area, also before the table is analyzed.
	batch.Queue(`
		SELECT p.*, area.ordinal - 1
		FROM unnest($1::uuid[], $2::float8[], $3::float8[], $4::float8[], $5::float8[])
		     WITH ORDINALITY AS area (company_id, south, west, north, east, ordinal),
		LATERAL (
			SELECT `+columns+` FROM places
			WHERE company_id = area.company_id AND alert_on_arrival AND archived_at IS NULL
			  AND south BETWEEN area.south - $6 AND area.north AND north >= area.south
			  AND west <= area.east AND east >= area.west
			ORDER BY south
		) p`,
		append(areaColumns, maxBoundsHeight)...,
	).Query(func(rows pgx.Rows) error {
		var place api.Place
		var areaIndex int
		_, err := pgx.ForEachRow(rows, append(getScanTargets(&place), &areaIndex), func() error {
			placesByArea[areaIndex] = append(placesByArea[areaIndex], place)
			return nil
		})
		return err
	})
	return placesByArea
}
