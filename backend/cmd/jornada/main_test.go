package main_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/postgres/postgrestest"
	"jornada/internal/server/processtest"
	"jornada/internal/server/servertest"
)

func TestServeTracksShiftAfterSignInByEmail(t *testing.T) {
	t.Parallel()
	s := startProductionServer(t)
	admin, worker := s.createAdmin(), s.signInBySMTP("ana@example.com")
	worker.JoinCompany(admin.CreateInvite("Ana", api.RoleWorker).Code)
	shift := servertest.Decode[api.Shift](worker.Post("/shifts", nil))
	point := api.LocationPoint{RecordedAt: shift.StartedAt, Lat: -34.9, Lon: -56.16, AccuracyM: 10}

	worker.Post("/points/batch", map[string]any{"shiftId": shift.ID, "points": []api.LocationPoint{point}}).
		RequireStatus(http.StatusOK)

	workers := servertest.Decode[api.MapSnapshot](admin.Get("/map")).Workers
	require.Len(t, workers, 1)
	assert.Equal(t, &point, workers[0].LastPoint)
}

func TestServeHasNoDevRoutes(t *testing.T) {
	t.Parallel()
	client := startProductionServer(t).NewClient()

	client.Get("/dev/mail?to=ana@example.com").RequireError(api.ErrorCodeNotFound)
	client.Get("/dev/push").RequireError(api.ErrorCodeNotFound)
	client.Put("/dev/clock", map[string]any{"now": time.Now()}).RequireError(api.ErrorCodeNotFound)
	client.Post("/dev/jobs/run", nil).RequireError(api.ErrorCodeNotFound)
	client.Get("/oidc/.well-known/openid-configuration").RequireError(api.ErrorCodeNotFound)
}

func TestServeRefusesSandboxReceipt(t *testing.T) {
	t.Parallel()
	admin := startProductionServer(t).createAdmin()

	response := admin.Post("/billing/purchases", api.PurchaseInput{Plan: api.PlanPro, Receipt: "sandbox-1"})

	response.RequireError(api.ErrorCodeReceiptInvalid)
}

func TestServeExposesMetricsOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	s := startProductionServer(t)
	s.NewClient().Get("/readyz").RequireStatus(http.StatusOK)

	s.NewClient().Get("/metrics").RequireError(api.ErrorCodeNotFound)
	metrics := servertest.NewExternal(t, s.metricsURL).NewClient().Get("/metrics")

	assert.Contains(t, string(metrics.Body), `jornada_http_request_duration_seconds_count{route="GET /readyz",status="200"} 1`)
}

func TestServeExitsAndNamesMissingSetting(t *testing.T) {
	t.Parallel()

	output, err := processtest.RunCommand(nil, "serve")

	assert.EqualError(t, err, "exit status 1")
	assert.Contains(t, output, "SESSION_SECRET")
}

func TestMigrateCreatesSchema(t *testing.T) {
	t.Parallel()
	databaseURL := createEmptyDatabase(t)

	output, err := processtest.RunCommand([]string{"DATABASE_URL=" + databaseURL}, "migrate")

	require.NoError(t, err, output)
	_, err = postgrestest.OpenPool(t, databaseURL).Exec(t.Context(), "SELECT FROM companies")
	assert.NoError(t, err)
}

func TestSetPlanChangesPlanOfRunningServer(t *testing.T) {
	t.Parallel()
	s := startProductionServer(t)
	admin := s.createAdmin()
	companyID := admin.GetAccount().Company.ID.String()

	output, err := processtest.RunCommand(s.variables, "set-plan", "-company", companyID, "-plan", "enterprise", "-expires", "2999-01-31")

	require.NoError(t, err, output)
	assert.Equal(t, "\"Ruta Norte\" is on the enterprise plan until 2999-01-31T00:00:00Z.\n", output)
	assert.Equal(t, api.PlanEnterprise, admin.GetAccount().Company.Plan)
}

func TestSetPlanNamesInvalidArgument(t *testing.T) {
	t.Parallel()
	variables := []string{"DATABASE_URL=" + postgrestest.CreateDatabase(t)}
	companyID := uuid.NewString()

	for expected, arguments := range map[string][]string{
		`-company must be a UUID, got "Ruta"`:   {"set-plan", "-company", "Ruta", "-plan", "pro"},
		`-plan must be free, pro or enterprise`: {"set-plan", "-company", companyID, "-plan", "gold"},
		`-expires must be a future date`:        {"set-plan", "-company", companyID, "-plan", "pro", "-expires", "2020-01-01"},
		companyID + " not found":                {"set-plan", "-company", companyID, "-plan", "pro"},
	} {
		output, err := processtest.RunCommand(variables, arguments...)
		assert.Error(t, err)
		assert.Contains(t, output, expected)
	}
}
