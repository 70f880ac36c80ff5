package faults_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

const (
	// maxPendingUploads is the capacity of the ingest queue and its workers, rounded up.
	maxPendingUploads   = 2700
	overloadWorkerCount = 3000
)

// insertWorkersOnShift uses SQL, because thousands of sign-ins take too long. Each returned ID is that of a user, a
// session, a membership and a shift.
func insertWorkersOnShift(s *servertest.Server, companyID uuid.UUID, workerCount int) []uuid.UUID {
	rows, _ := s.Pool.Query(s.T.Context(), `
		WITH workers AS (
			SELECT gen_random_uuid() AS id FROM generate_series(1, $3)
		), new_users AS (
			INSERT INTO users (id, auth_subject, email, display_name, created_at)
			SELECT id, id, id || '@example.com', 'Ana', $2 FROM workers
		), new_sessions AS (
			INSERT INTO sessions (id, user_id, created_at, expires_at)
			SELECT id, id, $2, $2 + interval '180 days' FROM workers
		), new_memberships AS (
			INSERT INTO memberships (company_id, id, user_id, role, status, display_name)
			SELECT $1, id, id, 'worker', 'active', 'Ana' FROM workers
		)
		INSERT INTO shifts (company_id, id, membership_id, started_at, last_activity_at)
		SELECT $1, id, id, $2, $2 FROM workers
		RETURNING id`,
		companyID, s.Now(), workerCount)
	workerIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	require.NoError(s.T, err)
	return workerIDs
}

func newUploadRequest(s *servertest.Server, workerID uuid.UUID) *http.Request {
	claims := jwt.RegisteredClaims{ID: workerID.String(), Subject: workerID.String()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.Dependencies.Settings.SessionSecret))
	require.NoError(s.T, err)
	body, err := json.Marshal(api.PointBatch{ShiftID: workerID, Points: []api.PointInput{trackingtest.NewPointAt(s.Now(), 0)}})
	require.NoError(s.T, err)
	request := httptest.NewRequestWithContext(s.T.Context(), http.MethodPost, "/points/batch", bytes.NewReader(body))
	request.Header.Set("Authorization", "Bearer "+token)
	return request
}

func TestOverloadRefusesUploadsBeyondQueueCapacity(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, logOnlyErrors(t))
	var requests []*http.Request
	for _, workerID := range insertWorkersOnShift(s, s.CreateCompany(api.PlanEnterprise).CompanyID, overloadWorkerCount) {
		requests = append(requests, newUploadRequest(s, workerID))
	}
	releaseLock := acquireLock(s, "LOCK TABLE location_points")

	// The router is called directly, so the test needs no socket for each request.
	responses := make(chan *httptest.ResponseRecorder, len(requests))
	for _, request := range requests {
		go func() {
			response := httptest.NewRecorder()
			s.App.Router.ServeHTTP(response, request)
			responses <- response
		}()
	}
	for range len(requests) - maxPendingUploads {
		refusal := <-responses
		require.Equal(t, http.StatusServiceUnavailable, refusal.Code)
		require.Equal(t, "5", refusal.Header().Get("Retry-After"))
	}
	releaseLock()
	statusCounts := map[int]int{}
	for range maxPendingUploads {
		statusCounts[(<-responses).Code]++
	}

	acknowledgedCount := statusCounts[http.StatusOK]
	assert.Positive(t, acknowledgedCount)
	assert.Equal(t, maxPendingUploads-acknowledgedCount, statusCounts[http.StatusServiceUnavailable])
	assert.Equal(t, acknowledgedCount, s.CountRows("location_points"))
	assert.Zero(t, s.CountRows("alerts"))
}
