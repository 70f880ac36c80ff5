package main_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/mail/smtptest"
	"jornada/internal/postgres/postgrestest"
	"jornada/internal/server/processtest"
	"jornada/internal/server/servertest"
)

func TestMain(m *testing.M) {
	processtest.RunTests(m)
}

// createEmptyDatabase returns the URL of a database without migrations.
func createEmptyDatabase(t *testing.T) string {
	databaseURL := postgrestest.CreateDatabase(t)
	_, err := postgrestest.OpenPool(t, databaseURL).Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)
	return databaseURL
}

// productionServer is a running "jornada serve".
type productionServer struct {
	*servertest.Server
	smtpServer *smtptest.Server
	metricsURL string
	variables  []string
}

// startProductionServer starts the binary on an empty database.
func startProductionServer(t *testing.T) productionServer {
	smtpServer := smtptest.NewServer(t)
	variables := processtest.BuildVariables(createEmptyDatabase(t), strings.Repeat("s", 32), smtpServer.Port)
	process := processtest.StartServer(t, variables)
	return productionServer{
		Server:     servertest.NewExternal(t, process.URL),
		smtpServer: smtpServer,
		metricsURL: process.MetricsURL,
		variables:  variables,
	}
}

func (s productionServer) signInBySMTP(email string) *servertest.Client {
	client := s.NewClient()
	client.Post("/auth/code", api.SignInCodeRequest{Email: email}).RequireStatus(http.StatusNoContent)
	code := s.smtpServer.ReceiveMessage().Header.Get("Subject")[:6]
	response := client.Post("/auth/verify", api.SignInCodeVerification{Email: email, Code: code})
	client.Token = servertest.Decode[api.SessionToken](response).Token
	return client
}

func (s productionServer) createAdmin() *servertest.Client {
	admin := s.signInBySMTP("marta@example.com")
	admin.Post("/companies", api.CompanyInput{Name: "Ruta Norte", TimeZone: servertest.TimeZone}).RequireStatus(http.StatusOK)
	return admin
}
