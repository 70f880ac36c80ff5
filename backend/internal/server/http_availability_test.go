package server_test

import (
	"fmt"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/config"
	"jornada/internal/server"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

// setDatabaseAvailability ends the connections to the test's own database, and allows or refuses new ones.
func setDatabaseAvailability(t *testing.T, s *servertest.Server, isAvailable bool) {
	connConfig := s.Pool.Config().ConnConfig
	name := connConfig.Database
	connConfig.Database = "postgres"
	conn, err := pgx.ConnectConfig(t.Context(), connConfig)
	require.NoError(t, err)
	defer conn.Close(t.Context())

	_, err = conn.Exec(t.Context(), fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", name, isAvailable))
	require.NoError(t, err)
	_, err = conn.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
		WHERE datname = $1 AND backend_type = 'client backend'`, name)
	require.NoError(t, err)
}

func TestDatabaseOutageGives503WithRetryAfter(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, servertest.DiscardLogs)
	worker := s.CreateCompany(api.PlanFree).AddWorker("Ana")

	setDatabaseAvailability(t, s, false)

	// The first rounds meet broken connections, and the later ones refused connections.
	for range 3 {
		for _, response := range []*servertest.Response{
			worker.Post("/shifts", nil), worker.Get("/readyz"), postSignInCodeRequest(s, signInEmail),
		} {
			response.RequireError(api.ErrorCodeServiceUnavailable)
			assert.Equal(t, "5", response.Header.Get("Retry-After"))
		}
	}
}

func TestHealthProbeIgnoresDatabaseOutage(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, servertest.DiscardLogs)

	setDatabaseAvailability(t, s, false)

	s.NewClient().Get("/healthz").RequireStatus(http.StatusOK)
}

func TestServerRecoversAfterDatabaseOutage(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, servertest.DiscardLogs)
	client := s.SignIn(signInEmail)
	setDatabaseAvailability(t, s, false)
	client.Get("/me").RequireError(api.ErrorCodeServiceUnavailable)

	setDatabaseAvailability(t, s, true)

	assert.Eventually(t, func() bool { return client.Get("/me").Status == http.StatusOK }, time.Minute, 10*time.Millisecond)
}

func TestTruncatedPointUploadIsRetryable(t *testing.T) {
	t.Parallel()
	worker := servertest.New(t).CreateCompany(api.PlanFree).AddWorker("Ana")
	upload := worker.StartUpload(http.MethodPost, "/points/batch", 1000)
	upload.ReadResponse().RequireStatus(http.StatusContinue)

	upload.WriteBody(`{"points": [`)
	upload.TruncateBody()

	upload.ReadResponse().RequireError(api.ErrorCodeServiceUnavailable)
}

func TestStalledUploadsDoNotLockOutSignIn(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, servertest.DiscardLogs)
	for range 70 {
		s.NewClient().StartUpload(http.MethodPost, "/auth/code", 1<<20).ReadResponse().RequireStatus(http.StatusContinue)
	}

	postSignInCodeRequest(s, signInEmail).RequireStatus(http.StatusNoContent)
}

func TestRequestRateLimitCoversEverySessionOfOneAccount(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, func(dependencies *server.Dependencies) { dependencies.Settings.MaxAccountRequestsPerMinute = 5 })
	client, secondSession := s.SignIn(signInEmail), s.SignIn(signInEmail)
	for range 5 {
		client.Get("/me").RequireStatus(http.StatusOK)
	}

	secondSession.Get("/me").RequireError(api.ErrorCodeRateLimited)
	s.SignIn("other@example.com").Get("/me").RequireStatus(http.StatusOK)
}

func TestFourteenHourBacklogMeetsNoDefaultLimit(t *testing.T) {
	t.Parallel()
	defaults, err := config.Load([]string{
		"DATABASE_URL=postgres:///jornada", "SESSION_SECRET=" + strings.Repeat("s", 32),
		"OPERATOR_EMAIL=operator@example.com", "SMTP_HOST=smtp.example.com", "SMTP_FROM=jornada@example.com",
	})
	require.NoError(t, err)
	s := servertest.New(t, func(dependencies *server.Dependencies) { dependencies.Settings = defaults.Settings })
	worker := s.CreateCompany(api.PlanFree).AddWorker("Ana")
	shift := servertest.Decode[api.Shift](worker.Post("/shifts", nil))
	s.AdvanceTime(14 * time.Hour)
	// At 90 km/h a phone records a point every 2 s.
	points := make([]api.PointInput, 14*time.Hour/(2*time.Second))
	for index := range points {
		points[index] = trackingtest.NewPointAt(shift.StartedAt.Add(time.Duration(index)*2*time.Second), float64(index)*50)
	}

	for batch := range slices.Chunk(points, 200) {
		worker.Post("/points/batch", api.PointBatch{ShiftID: shift.ID, Points: batch}).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, len(points), s.CountRows("location_points"))
}

func TestShutdownFinishesRequestInFlight(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	body := `{"displayName": "Ana"}`
	upload := s.CreateCompany(api.PlanFree).StartUpload(http.MethodPost, "/invites", len(body))
	upload.ReadResponse().RequireStatus(http.StatusContinue)

	go s.Stop()
	require.Eventually(t, func() bool { return !isListening(s) }, time.Minute, 10*time.Millisecond)
	upload.WriteBody(body)

	upload.ReadResponse().RequireStatus(http.StatusOK)
}

func isListening(s *servertest.Server) bool {
	conn, err := net.Dial("tcp", strings.TrimPrefix(s.URL, "http://"))
	if err != nil {
		return false
	}
	conn.Close()
	return true
}
