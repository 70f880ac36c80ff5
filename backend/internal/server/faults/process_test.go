package faults_test

import (
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/internal/mail/smtptest"
	"jornada/internal/server/processtest"
	"jornada/internal/server/servertest"
)

func TestMain(m *testing.M) {
	processtest.RunTests(m)
}

// newProductionFleet returns a fleet on the system clock, and the environment of a production server for it.
func newProductionFleet(t *testing.T) (*fleet, []string) {
	s := servertest.New(t)
	s.SetTime(time.Now())
	sessionSecret := s.Dependencies.Settings.SessionSecret
	return newFleet(s), processtest.BuildVariables(s.DatabaseURL, sessionSecret, smtptest.NewServer(t).Port)
}

func TestSIGKILLUnderLoadLosesNothing(t *testing.T) {
	t.Parallel()
	f, variables := newProductionFleet(t)
	process := processtest.StartServer(t, variables)
	f.startUploads(process.URL)

	for range 5 {
		f.waitForAcknowledgements(20)
		f.setReplicaURLs()
		require.EqualError(t, process.StopWithSignal(syscall.SIGKILL), "signal: killed")
		process = processtest.StartServer(t, variables)
		f.setReplicaURLs(process.URL)
	}
	f.waitForEmptyOutboxes()

	f.assertStoredOnce()
}

func TestRollingRestartFinishesEveryAcceptedRequest(t *testing.T) {
	t.Parallel()
	f, variables := newProductionFleet(t)
	replicas := []*processtest.Process{processtest.StartServer(t, variables), processtest.StartServer(t, variables)}
	f.startUploads(replicas[0].URL, replicas[1].URL)

	for index := range replicas {
		f.waitForAcknowledgements(40)
		f.setReplicaURLs(replicas[1-index].URL)
		require.NoError(t, replicas[index].StopWithSignal(syscall.SIGTERM))
		replicas[index] = processtest.StartServer(t, variables)
		f.setReplicaURLs(replicas[0].URL, replicas[1].URL)
	}
	f.waitForEmptyOutboxes()

	assert.Zero(t, f.unavailableCount.Load())
	f.assertStoredOnce()
}
