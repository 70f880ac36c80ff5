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
	// maxPendingUploads is the memory budget of 64 MiB over the lowest cost of a request, 8 KiB.
	maxPendingUploads   = 8192
	overloadWorkerCount = 8300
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

type uploadResponse struct {
	*httptest.ResponseRecorder
	shiftID uuid.UUID
}

// startConcurrentUploads calls the router directly, so that it needs no socket for each request.
func startConcurrentUploads(s *servertest.Server, workerIDs []uuid.UUID) <-chan uploadResponse {
	responses := make(chan uploadResponse, len(workerIDs))
	for _, workerID := range workerIDs {
		request, recorder := newUploadRequest(s, workerID), httptest.NewRecorder()
		go func() {
			s.App.Router.ServeHTTP(recorder, request)
			responses <- uploadResponse{ResponseRecorder: recorder, shiftID: workerID}
		}()
	}
	return responses
}

func TestOverloadRefusesUploadsBeyondMemoryBudget(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, logOnlyErrors(t))
	workerIDs := insertWorkersOnShift(s, s.CreateCompany(api.PlanEnterprise).CompanyID, overloadWorkerCount)
	releaseLock := acquireLock(s, "LOCK TABLE location_points")

	responses := startConcurrentUploads(s, workerIDs)

	for range overloadWorkerCount - maxPendingUploads {
		refusal := <-responses
		require.Equal(t, http.StatusServiceUnavailable, refusal.Code)
		require.Equal(t, "5", refusal.Header().Get("Retry-After"))
	}
	releaseLock()
	var acknowledgedShiftIDs []uuid.UUID
	for range maxPendingUploads {
		if response := <-responses; response.Code != http.StatusServiceUnavailable {
			require.Equal(t, http.StatusOK, response.Code)
			acknowledgedShiftIDs = append(acknowledgedShiftIDs, response.shiftID)
		}
	}
	assert.NotEmpty(t, acknowledgedShiftIDs)
	assert.Equal(t, len(acknowledgedShiftIDs), s.CountRows("location_points WHERE shift_id = ANY($1)", acknowledgedShiftIDs))
	assert.Zero(t, s.CountRows("alerts"))
}
