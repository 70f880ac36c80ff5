package server_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server"
	"jornada/internal/server/servertest"
)

func getResponseHeader(client *servertest.Client, path, requestHeader, value, responseHeader string) string {
	request := client.NewRequest(http.MethodGet, path, nil)
	request.Header.Set(requestHeader, value)
	response, err := http.DefaultClient.Do(request)
	require.NoError(client.Server.T, err)
	defer response.Body.Close()
	return response.Header.Get(responseHeader)
}

func getAllowedOrigin(s *servertest.Server, origin string) string {
	return getResponseHeader(s.NewClient(), "/healthz", "Origin", origin, "Access-Control-Allow-Origin")
}

func TestNoBrowserOriginIsAllowedByDefault(t *testing.T) {
	t.Parallel()

	assert.Empty(t, getAllowedOrigin(servertest.New(t), "http://localhost:8082"))
}

func TestOnlyConfiguredBrowserOriginsAreAllowed(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, func(dependencies *server.Dependencies) {
		dependencies.Settings.AllowedOrigins = []string{"http://localhost:*"}
	})

	assert.Equal(t, "http://localhost:8082", getAllowedOrigin(s, "http://localhost:8082"))
	assert.Empty(t, getAllowedOrigin(s, "https://example.com"))
}

func TestJSONResponseIsCompressed(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	assert.Equal(t, "gzip", getResponseHeader(admin, "/members", "Accept-Encoding", "gzip", "Content-Encoding"))
}

func TestUnexpectedErrorIsHiddenFromClient(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, servertest.DiscardLogs)
	_, err := s.Pool.Exec(t.Context(), "DROP TABLE sign_in_codes")
	require.NoError(t, err)

	problem := postSignInCodeRequest(s, signInEmail).RequireError(api.ErrorCodeInternalError)

	assert.NotContains(t, problem.Detail, "sign_in_codes")
}

func TestLogHoldsNoPersonalData(t *testing.T) {
	t.Parallel()
	var log bytes.Buffer
	s := servertest.New(t, func(dependencies *server.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(&log, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})
	admin := s.CreateCompany(api.PlanFree)
	admin.Get("/members?query=Gutierrez").RequireStatus(http.StatusOK)
	admin.Get("/Gutierrez").RequireError(api.ErrorCodeNotFound)
	postSignInCodeRequest(s, "Gutierrez").RequireError(api.ErrorCodeInvalidRequest)

	s.Stop()

	assert.Contains(t, log.String(), `"route":"GET /members"`)
	for _, personalData := range []string{"Gutierrez", "Marta", admin.Email, admin.Token, "127.0.0.1"} {
		assert.NotContains(t, log.String(), personalData)
	}
}
