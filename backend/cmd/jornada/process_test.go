package main_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/mail/smtptest"
	"jornada/internal/postgres/postgrestest"
	"jornada/internal/server/servertest"
)

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "jornada-binary")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(outputDirectory)
	binaryPath = filepath.Join(outputDirectory, "jornada")
	if output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("go build: %v\n%s", err, output))
	}
	m.Run()
}

// runBinary runs a command to its end with only variables in its environment, besides PostgreSQL's own.
func runBinary(variables []string, arguments ...string) (string, error) {
	output, err := buildCommand(variables, arguments...).CombinedOutput()
	return string(output), err
}

func buildCommand(variables []string, arguments ...string) *exec.Cmd {
	command := exec.Command(binaryPath, arguments...)
	for _, name := range []string{"HOME", "PGHOST", "PGPORT", "PGUSER", "PGPASSWORD"} {
		command.Env = append(command.Env, name+"="+os.Getenv(name))
	}
	command.Env = append(command.Env, variables...)
	return command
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

// startProductionServer starts the binary on an empty database. When the test ends, SIGTERM must stop it with status 0.
func startProductionServer(t *testing.T) productionServer {
	smtpServer := smtptest.NewServer(t)
	variables := []string{
		"DATABASE_URL=" + createEmptyDatabase(t),
		"HTTP_ADDR=127.0.0.1:0",
		"METRICS_ADDR=127.0.0.1:0",
		"SESSION_SECRET=0123456789abcdef0123456789abcdef",
		"OPERATOR_EMAIL=operator@example.com",
		"SMTP_HOST=127.0.0.1",
		fmt.Sprint("SMTP_PORT=", smtpServer.Port),
		"SMTP_ENCRYPTION=none",
		"SMTP_FROM=jornada@example.com",
	}
	command := buildCommand(variables, "serve")
	command.Stderr = t.Output()
	log, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		assert.NoError(t, command.Process.Signal(syscall.SIGTERM))
		assert.NoError(t, command.Wait())
	})

	addresses := readListenerAddresses(t, log)
	return productionServer{
		Server:     servertest.NewExternal(t, "http://"+addresses["serving API"]),
		smtpServer: smtpServer,
		metricsURL: "http://" + addresses["serving metrics"],
		variables:  variables,
	}
}

// readListenerAddresses returns the addresses of the two listeners by their log message.
func readListenerAddresses(t *testing.T, log io.Reader) map[string]string {
	addresses := map[string]string{}
	for decoder := json.NewDecoder(log); len(addresses) < 2; {
		var record struct{ Msg, Address string }
		require.NoError(t, decoder.Decode(&record))
		if record.Address != "" {
			addresses[record.Msg] = record.Address
		}
	}
	return addresses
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
