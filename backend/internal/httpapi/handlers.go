package httpapi

import (
	"context"

	"jornada/internal/account"
	"jornada/internal/auth"
	"jornada/internal/billing"
	"jornada/internal/geocode"
	"jornada/internal/history"
	"jornada/internal/importing"
	"jornada/internal/livemap"
	"jornada/internal/planning"
	"jornada/internal/support"
	"jornada/internal/team"
	"jornada/internal/timesheet"
	"jornada/internal/tracking"
)

// Handlers implements api.StrictServerInterface, with one file for each resource. The OpenAPI file documents each method
// under its operationId.
type Handlers struct {
	CheckReadiness func(ctx context.Context) error

	Codes     *auth.Codes
	Providers *auth.Providers
	Accounts  *account.Service
	Team      *team.Service
	Billing   *billing.Service
	Support   *support.Service

	Tracking   *tracking.Service
	LiveMap    *livemap.Service
	History    *history.Service
	Timesheets *timesheet.Service

	Planning  *planning.Service
	Importing *importing.Service
	Geocoder  *geocode.Geocoder
}
