// Package importing turns spreadsheet rows into places and stops: a preview that saves nothing, then a confirmation.
package importing

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/internal/geocode"
	"jornada/internal/planning"
)

// Service previews and confirms imports.
type Service struct {
	Pool     *pgxpool.Pool
	Geocoder *geocode.Geocoder
	Planning *planning.Service
}
