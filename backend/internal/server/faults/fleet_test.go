package faults_test

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

const (
	phoneCount = 6
	// waitTimeout ends a test whose server does not recover. No test measures speed with it.
	waitTimeout  = 2 * time.Minute
	pollInterval = 10 * time.Millisecond
)

// placeNorthMs holds the position of each place that every phone passes.
var placeNorthMs = []float64{1000, 2500, 4000, 5500}

// fleet is a company whose phones each have a whole workday in their outbox.
type fleet struct {
	// server is free of faults. It creates the company and reads the results.
	server     *servertest.Server
	admin      *servertest.Client
	phones     []*phone
	httpClient *http.Client
	// replicaURLs holds the targets of the load balancer.
	replicaURLs atomic.Pointer[[]string]
	// acknowledgements is unbuffered, so the phones cannot finish before the test has injected its faults.
	acknowledgements chan struct{}

	unavailableCount    atomic.Int64
	duplicatePointCount atomic.Int64
}

// newFleet returns a fleet whose workday ended at the server's current time.
func newFleet(s *servertest.Server) *fleet {
	f := &fleet{
		server:           s,
		admin:            s.CreateCompany(api.PlanPro),
		httpClient:       &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: phoneCount}},
		acknowledgements: make(chan struct{}),
	}
	for index, northM := range placeNorthMs {
		f.admin.CreatePlace(fmt.Sprint("Place ", index), northM)
	}
	for index := range phoneCount {
		f.phones = append(f.phones, newPhone(f, f.admin.AddWorker(fmt.Sprint("Worker ", index))))
	}
	return f
}

// setReplicaURLs applies to new requests. Remove a replica before stopping it, since another process may reuse its port.
func (f *fleet) setReplicaURLs(replicaURLs ...string) {
	f.replicaURLs.Store(&replicaURLs)
}

func (f *fleet) selectReplicaURL() (string, error) {
	replicaURLs := *f.replicaURLs.Load()
	if len(replicaURLs) == 0 {
		return "", fmt.Errorf("%w: no replica is running", errRetryable)
	}
	return replicaURLs[rand.N(len(replicaURLs))], nil
}

// startUploads makes every phone flush its outbox to replicaURLs.
func (f *fleet) startUploads(replicaURLs ...string) {
	t := f.server.T
	f.setReplicaURLs(replicaURLs...)
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	var uploads sync.WaitGroup
	for _, phone := range f.phones {
		uploads.Go(func() { assert.NoError(t, phone.flushOutbox(ctx)) })
	}
	t.Cleanup(uploads.Wait)
	go func() {
		uploads.Wait()
		cancel()
		f.httpClient.CloseIdleConnections()
		close(f.acknowledgements)
	}()
}

// waitForAcknowledgements returns after requestCount more requests have succeeded, while the next ones are in flight.
func (f *fleet) waitForAcknowledgements(requestCount int) {
	for range requestCount {
		_, isOpen := <-f.acknowledgements
		require.True(f.server.T, isOpen, "every phone has stopped")
	}
}

// continueUntil lets the phones upload until isDone returns true.
func (f *fleet) continueUntil(isDone func() bool) {
	for !isDone() {
		select {
		case _, isOpen := <-f.acknowledgements:
			require.True(f.server.T, isOpen, "every phone has stopped")
		case <-time.After(pollInterval):
		}
	}
}

func (f *fleet) waitForEmptyOutboxes() {
	for range f.acknowledgements {
	}
}

func (f *fleet) uploadWorkday(replicaURL string) {
	f.startUploads(replicaURL)
	f.waitForEmptyOutboxes()
}

// assertStoredOnce checks that every acknowledged point, and every alert that the workday implies, is stored once.
func (f *fleet) assertStoredOnce() {
	t := f.server.T
	t.Helper()
	for _, phone := range f.phones {
		assert.Len(t, phone.acknowledgedTimes, pointsPerShift)
		assert.Equal(t, phone.acknowledgedTimes, phone.listStoredTimes())

		shift := servertest.Decode[api.LatestShift](phone.worker.Get("/me/shift")).Shift
		assert.Equal(t, api.ShiftStateEnded, shift.State)
		assert.Equal(t, (pointsPerShift-1)*pointSpacingM, shift.DistanceM)

		expectedAlertCounts := map[api.AlertType]int{
			api.AlertTypeShiftStart: 1, api.AlertTypeArrival: len(placeNorthMs), api.AlertTypeShiftEnd: 1,
		}
		assert.Equal(t, expectedAlertCounts, f.countAlerts(phone.worker))
	}
}

func (f *fleet) countAlerts(worker *servertest.Client) map[api.AlertType]int {
	var counts map[api.AlertType]int
	err := f.server.Pool.QueryRow(f.server.T.Context(), `
		SELECT json_object_agg(type, count)
		FROM (SELECT type, count(*) FROM alerts WHERE membership_id = $1 GROUP BY type) AS counts`,
		worker.MembershipID).Scan(&counts)
	require.NoError(f.server.T, err)
	return counts
}
