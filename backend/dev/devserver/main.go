// Command devserver runs the server with stand-ins for mail, push, purchases, object storage, OIDC and the clock.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"golang.org/x/sync/errgroup"

	"jornada/dev/directorystore"
	"jornada/dev/fakes"
	"jornada/dev/oidcissuer"
	"jornada/dev/pushlog"
	"jornada/internal/mail"
	"jornada/internal/postgres"
	"jornada/internal/server"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "devserver:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) (err error) {
	options, err := parseOptions()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: options.LogLevel}))
	storage, err := openStorage(ctx, options.DatabaseURL, options.isDatabaseTemporary)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, storage.Close()) }()
	if err := postgres.ApplyMigrations(ctx, storage.pool); err != nil {
		return err
	}

	listener, err := net.Listen("tcp", options.HTTPAddress)
	if err != nil {
		return fmt.Errorf("set HTTP_ADDR to a free address: %w", err)
	}
	address := options.getPublicAddress(listener)
	app, err := buildServer(options, address, storage, logger)
	if err != nil {
		return err
	}
	fmt.Printf("Dev server listening on http://%s\n", address)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.Serve(ctx, listener) })
	group.Go(func() error { return app.Scheduler.Run(ctx) })
	return group.Wait()
}

func buildServer(options options, address string, storage *storage, logger *slog.Logger) (*server.Server, error) {
	objectStore, err := directorystore.New(storage.objectDirectory)
	if err != nil {
		return nil, err
	}
	issuer, err := oidcissuer.New(address)
	if err != nil {
		return nil, err
	}
	clock, mailbox, pushLog := &fakes.RunningClock{}, &fakes.Mailbox{OnMessage: printMessage}, pushlog.New()

	app, err := server.New(server.Dependencies{
		Settings:         options.buildSettings(issuer.BuildProvider(options.getPreviewURL())),
		Pool:             storage.pool,
		Clock:            clock,
		Logger:           logger,
		MailSender:       mailbox,
		PurchaseVerifier: fakes.SandboxVerifier{Clock: clock},
		ObjectStore:      objectStore,
		WrapPushSender:   pushLog.Wrap,
	})
	if err != nil {
		return nil, err
	}
	routes := devRoutes{clock: clock, mailbox: mailbox, pushLog: pushLog, scheduler: app.Scheduler}
	app.Router.Route("/dev", routes.registerRoutes)
	app.Router.Mount(oidcissuer.PathPrefix, issuer)
	return app, nil
}

// printMessage shows sign-in codes, which are in the subject.
func printMessage(message mail.Message) {
	fmt.Printf("Email to %s: %s\n", message.To, message.Subject)
}
