package server

import (
	"context"
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"

	"jornada/internal/auth"
	"jornada/internal/billing"
	"jornada/internal/clock"
	"jornada/internal/config"
	"jornada/internal/httpapi"
	"jornada/internal/mail"
	"jornada/internal/objectstore"
	"jornada/internal/push"
	"jornada/internal/realtime"
	"jornada/internal/scheduler"
)

// Dependencies holds everything that differs between the production server, the dev server and the tests.
type Dependencies struct {
	Settings         config.Settings
	Pool             *pgxpool.Pool
	Clock            clock.Clock
	Logger           *slog.Logger
	MailSender       mail.Sender
	PurchaseVerifier billing.Verifier
	// ObjectStore is nil when no bucket is configured, which turns photos off.
	ObjectStore objectstore.Store
	// WrapPushSender, if set, decorates or replaces the sender that publishes on the WebSocket.
	WrapPushSender func(sender push.Sender) push.Sender
	// Metrics is nil when nothing collects metrics.
	Metrics prometheus.Registerer
}

// wiring collects the results of the wire methods.
type wiring struct {
	Dependencies
	publisher *realtime.Publisher
	hub       *realtime.Hub
	sessions  *auth.Sessions
	planningServices

	handlers httpapi.Handlers
	jobs     []scheduler.Job
	// backgroundTasks run until their context ends, which is after the last request has been answered.
	backgroundTasks []func(ctx context.Context)
}

func wireServices(dependencies Dependencies) (*wiring, error) {
	w := &wiring{Dependencies: dependencies}
	w.publisher = realtime.NewPublisher(w.Pool, w.Logger)
	w.hub = realtime.NewHub(w.Pool, w.Logger)
	w.sessions = auth.NewSessions(w.Pool, w.Clock, w.Settings.SessionSecret)
	w.backgroundTasks = append(w.backgroundTasks, w.publisher.Run, w.hub.Run, w.sessions.Run)

	w.wireAccounts()
	for _, wireArea := range []func() error{w.wirePlanning, w.wireTracking, w.wireData} {
		if err := wireArea(); err != nil {
			return nil, err
		}
	}
	return w, nil
}
