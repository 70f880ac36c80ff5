package server

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"

	"jornada/internal/billing"
	"jornada/internal/clock"
	"jornada/internal/config"
	"jornada/internal/mail"
	"jornada/internal/objectstore"
	"jornada/internal/push"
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
