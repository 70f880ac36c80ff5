package faults_test

import (
	"context"
	"log/slog"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server"
	"jornada/internal/server/servertest"
)

// logOnlyErrors omits the warnings that a fault causes.
func logOnlyErrors(t testing.TB) servertest.Option {
	return func(dependencies *server.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	}
}

// acquireLock runs sql in a transaction outside the server's pool, which stays open until release is called.
func acquireLock(s *servertest.Server, sql string, args ...any) (release func()) {
	conn, err := pgx.ConnectConfig(s.T.Context(), s.Pool.Config().ConnConfig)
	require.NoError(s.T, err)
	release = func() { _ = conn.Close(context.Background()) }
	s.T.Cleanup(release)
	tx, err := conn.Begin(s.T.Context())
	require.NoError(s.T, err)
	_, err = tx.Exec(s.T.Context(), sql, args...)
	require.NoError(s.T, err)
	return release
}

// planStop gives worker one stop, due at 10:00, at a place that no phone of a fleet passes.
func planStop(admin, worker *servertest.Client) api.Stop {
	stop := servertest.NewStopInput(admin.CreatePlace("Farmacia Central", -5000), "10:00")
	return admin.SaveItinerary(worker, servertest.Today, stop).Stops[0]
}

func countPushes(s *servertest.Server, notificationType api.NotificationType) int {
	pushCount := 0
	for _, message := range s.PushLog.ListNotifications() {
		if message.Type == notificationType {
			pushCount++
		}
	}
	return pushCount
}

// startRequests calls send from requestCount goroutines, and delivers the responses as they arrive.
func startRequests(s *servertest.Server, requestCount int, send func() *servertest.Response) <-chan *servertest.Response {
	responses := make(chan *servertest.Response, requestCount)
	var requests sync.WaitGroup
	for range requestCount {
		requests.Go(func() { responses <- send() })
	}
	s.T.Cleanup(requests.Wait)
	go func() {
		requests.Wait()
		close(responses)
	}()
	return responses
}
