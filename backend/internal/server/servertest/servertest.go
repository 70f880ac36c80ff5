// Package servertest runs the whole server on its own database, for tests that go through HTTP.
package servertest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/dev/directorystore"
	"jornada/dev/fakes"
	"jornada/dev/pushlog"
	"jornada/internal/config"
	"jornada/internal/postgres/postgrestest"
	"jornada/internal/server"
)

// OperatorEmail receives support tickets and upgrade requests.
const OperatorEmail = "operator@example.com"

const responseTimeout = time.Minute

// StartTime is the initial time of the clock: Tuesday 2026-03-10 at 09:00 in Montevideo.
var StartTime = time.Date(2026, time.March, 10, 12, 0, 0, 0, time.UTC)

// Option changes the dependencies of a Server before it starts.
type Option func(dependencies *server.Dependencies)

// DiscardLogs is an Option for a test that expects warnings or errors.
func DiscardLogs(dependencies *server.Dependencies) {
	dependencies.Logger = slog.New(slog.DiscardHandler)
}

// Server is one running replica. Its clock moves only when the test moves it, and its jobs run only in RunJobs.
type Server struct {
	T testing.TB
	// URL has the form http://127.0.0.1:port.
	URL string
	// EventsURL is the ws:// address of GET /events.
	EventsURL   string
	DatabaseURL string
	Pool        *pgxpool.Pool
	Clock       *fakes.FrozenClock
	Mailbox     *fakes.Mailbox
	PushLog     *pushlog.Log
	// Dependencies holds the values that the server was built with.
	Dependencies server.Dependencies
	// App gives access to the router and the scheduler.
	App *server.Server
	// Stop shuts the replica down gracefully. It also runs when the test ends.
	Stop func()

	httpClient *http.Client
}

// New starts a server on a new database. A parallel test must call t.Parallel first.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	s := &Server{
		T:           t,
		DatabaseURL: postgrestest.CreateDatabase(t),
		Clock:       &fakes.FrozenClock{},
		Mailbox:     &fakes.Mailbox{},
		PushLog:     pushlog.New(),
	}
	s.Clock.SetTime(StartTime)
	objectStore, err := directorystore.New(t.TempDir())
	require.NoError(t, err)

	s.Dependencies = server.Dependencies{
		Settings: config.Settings{
			SessionSecret:               "the session secret of the test suite",
			OperatorName:                "Example Operator",
			OperatorEmail:               OperatorEmail,
			MaxAccountRequestsPerMinute: 30_000,
			MaxPendingSignInsPerIP:      1000,
		},
		Clock:            s.Clock,
		Logger:           slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		MailSender:       s.Mailbox,
		PurchaseVerifier: fakes.SandboxVerifier{Clock: s.Clock},
		ObjectStore:      objectStore,
		WrapPushSender:   s.PushLog.Wrap,
	}
	s.startServing(options)
	return s
}

// NewExternal returns a Server for a process that already listens at url. It supports only requests.
func NewExternal(t testing.TB, url string) *Server {
	httpClient := newHTTPClient()
	t.Cleanup(httpClient.CloseIdleConnections)
	return &Server{T: t, URL: url, httpClient: httpClient}
}

// StartReplica starts another server with the same database, clock and, unless options replace them, stand-ins.
func (s *Server) StartReplica(options ...Option) *Server {
	s.T.Helper()
	replica := *s
	replica.startServing(options)
	return &replica
}

// Now returns the time of the server's clock.
func (s *Server) Now() time.Time {
	return s.Clock.Now()
}

// SetTime sets the server's clock.
func (s *Server) SetTime(now time.Time) {
	s.Clock.SetTime(now)
}

// AdvanceTime moves the server's clock forward.
func (s *Server) AdvanceTime(duration time.Duration) {
	s.Clock.SetTime(s.Clock.Now().Add(duration))
}

// RunJobs runs every scheduled job once, in table order. It may be called from any goroutine.
func (s *Server) RunJobs() {
	s.T.Helper()
	assert.NoError(s.T, s.App.Scheduler.RunAllJobs(s.T.Context()))
}

// CountRows returns the result of "SELECT count(*) FROM " + source, where source is a table with optional conditions.
func (s *Server) CountRows(source string, args ...any) int {
	s.T.Helper()
	var rowCount int
	require.NoError(s.T, s.Pool.QueryRow(s.T.Context(), "SELECT count(*) FROM "+source, args...).Scan(&rowCount))
	return rowCount
}

func (s *Server) startServing(options []Option) {
	for _, applyOption := range options {
		applyOption(&s.Dependencies)
	}
	s.Pool = postgrestest.OpenPool(s.T, s.DatabaseURL)
	s.Dependencies.Pool = s.Pool
	var err error
	s.App, err = server.New(s.Dependencies)
	require.NoError(s.T, err)

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.T, err)
	s.URL = "http://" + listener.Addr().String()
	s.EventsURL = "ws://" + listener.Addr().String() + "/events"
	s.httpClient = newHTTPClient()

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- s.App.Serve(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		s.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(s.T, <-result)
	})
	s.T.Cleanup(s.Stop)
}

func newHTTPClient() *http.Client {
	return &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 32}, Timeout: responseTimeout}
}
