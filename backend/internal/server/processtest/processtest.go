// Package processtest runs the production binary in tests.
package processtest

import (
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var binaryPath string

// RunTests builds the binary and runs the tests of a package. Call it from TestMain.
func RunTests(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "jornada-binary")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(outputDirectory)
	binaryPath = filepath.Join(outputDirectory, "jornada")
	output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binaryPath, "jornada/cmd/jornada").CombinedOutput()
	if err != nil {
		panic(fmt.Sprintf("go build: %v\n%s", err, output))
	}
	m.Run()
}

// RunCommand runs the binary to its end and returns its output.
func RunCommand(variables []string, arguments ...string) (string, error) {
	output, err := buildCommand(variables, arguments...).CombinedOutput()
	return string(output), err
}

// BuildVariables returns the environment of a server that listens on free loopback ports.
func BuildVariables(databaseURL, sessionSecret string, smtpPort int) []string {
	return []string{
		"DATABASE_URL=" + databaseURL,
		"HTTP_ADDR=127.0.0.1:0",
		"METRICS_ADDR=127.0.0.1:0",
		"SESSION_SECRET=" + sessionSecret,
		"OPERATOR_EMAIL=operator@example.com",
		"SMTP_HOST=127.0.0.1",
		fmt.Sprint("SMTP_PORT=", smtpPort),
		"SMTP_ENCRYPTION=none",
		"SMTP_FROM=jornada@example.com",
	}
}

// Process is a running "jornada serve".
type Process struct {
	URL        string
	MetricsURL string
	command    *exec.Cmd
}

// StartServer returns once the server listens. Unless the test stops it, SIGTERM must end it with status 0.
func StartServer(t testing.TB, variables []string) *Process {
	t.Helper()
	logReader, logWriter, err := os.Pipe()
	require.NoError(t, err)
	process := &Process{command: buildCommand(variables, "serve")}
	process.command.Stdout, process.command.Stderr = logWriter, t.Output()
	require.NoError(t, process.command.Start())

	var logCopier sync.WaitGroup
	t.Cleanup(func() {
		if isRunning := process.command.ProcessState == nil; isRunning {
			assert.NoError(t, process.StopWithSignal(syscall.SIGTERM))
		}
		logCopier.Wait()
		logReader.Close()
	})
	require.NoError(t, logWriter.Close())
	process.readURLs(t, logReader)
	// A full pipe would block the server's logger.
	logCopier.Go(func() { _, _ = io.Copy(t.Output(), logReader) })
	return process
}

// StopWithSignal sends signal and waits for the process. It returns nil for exit status 0.
func (p *Process) StopWithSignal(signal syscall.Signal) error {
	if err := p.command.Process.Signal(signal); err != nil {
		return err
	}
	return p.command.Wait()
}

func (p *Process) readURLs(t testing.TB, log io.Reader) {
	for decoder := json.NewDecoder(log); p.URL == "" || p.MetricsURL == ""; {
		var record struct{ Msg, Address string }
		require.NoError(t, decoder.Decode(&record))
		switch record.Msg {
		case "serving API":
			p.URL = "http://" + record.Address
		case "serving metrics":
			p.MetricsURL = "http://" + record.Address
		}
	}
}

// buildCommand returns a command whose environment holds only variables and PostgreSQL's own.
func buildCommand(variables []string, arguments ...string) *exec.Cmd {
	command := exec.Command(binaryPath, arguments...)
	for _, name := range []string{"HOME", "PGHOST", "PGPORT", "PGUSER", "PGPASSWORD"} {
		command.Env = append(command.Env, name+"="+os.Getenv(name))
	}
	command.Env = append(command.Env, variables...)
	return command
}
