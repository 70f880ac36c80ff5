// Command devserver runs the server with stand-ins for mail, push, purchases, object storage, OIDC and the clock.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"jornada/dev/directorystore"
	"jornada/dev/fakes"
	"jornada/dev/pushlog"
	"jornada/internal/config"
	"jornada/internal/mail"
	"jornada/internal/server"
)

type environment struct {
	DatabaseURL string     `env:"DATABASE_URL" envDefault:"postgres:///jornada_dev"`
	HTTPAddress string     `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
	// AllowedOrigins defaults to a browser preview on any loopback port.
	AllowedOrigins []string `env:"ALLOWED_ORIGINS" envDefault:"http://localhost:*,http://127.0.0.1:*"`
	AddressFiles   []string `env:"ADDRESS_FILES"`
}

func main() {
	shouldSeed := flag.Bool("seed", true, "create the demo company and simulate its workers")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *shouldSeed)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "devserver:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, _ bool) error {
	variables, err := env.ParseAs[environment]()
	if err != nil {
		return err
	}
	pool, err := prepareDatabase(ctx, variables.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	listener, err := net.Listen("tcp", variables.HTTPAddress)
	if err != nil {
		return fmt.Errorf("set HTTP_ADDR to a free address: %w", err)
	}
	defer listener.Close()

	objectStore, err := directorystore.New(filepath.Join(os.TempDir(), "jornada-dev-objects"))
	if err != nil {
		return err
	}
	routes := devRoutes{clock: &fakes.RunningClock{}, mailbox: &fakes.Mailbox{OnMessage: printMessage}, pushLog: pushlog.New()}
	app, err := server.New(server.Dependencies{
		Settings: config.Settings{
			SessionSecret:  "the session secret of the dev server",
			OperatorName:   "Jornada",
			OperatorEmail:  "operator@example.com",
			AllowedOrigins: variables.AllowedOrigins,
			AddressFiles:   variables.AddressFiles,
			// A load test requests thousands of codes from one address before it redeems them.
			MaxPendingSignInsPerIP:      100_000,
			MaxAccountRequestsPerMinute: 30_000,
		},
		Pool:             pool,
		Clock:            routes.clock,
		Logger:           slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: variables.LogLevel})),
		MailSender:       routes.mailbox,
		PurchaseVerifier: fakes.SandboxVerifier{Clock: routes.clock},
		ObjectStore:      objectStore,
		WrapPushSender:   routes.pushLog.Wrap,
	})
	if err != nil {
		return err
	}
	routes.scheduler = app.Scheduler
	routes.register(app.Router)

	fmt.Printf("Dev server listening on http://%s\n", listener.Addr())
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.Serve(ctx, listener) })
	group.Go(func() error { return app.Scheduler.Run(ctx) })
	return group.Wait()
}

// printMessage shows sign-in codes, which are in the subject.
func printMessage(message mail.Message) {
	fmt.Printf("Email to %s: %s\n", message.To, message.Subject)
}
