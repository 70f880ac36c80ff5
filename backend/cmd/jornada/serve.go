package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"

	"golang.org/x/sync/errgroup"

	"jornada/internal/billing"
	"jornada/internal/clock"
	"jornada/internal/config"
	"jornada/internal/mail"
	"jornada/internal/objectstore"
	"jornada/internal/postgres"
	"jornada/internal/server"
)

func runServer(ctx context.Context) error {
	configuration, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: configuration.LogLevel}))
	mailSender, err := mail.NewSMTPSender(configuration.SMTP)
	if err != nil {
		return err
	}
	pool, err := postgres.OpenPool(ctx, configuration.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.ApplyMigrations(ctx, pool); err != nil {
		return err
	}

	metrics := newMetricsRegistry(pool)
	app, err := server.New(server.Dependencies{
		Settings:         configuration.Settings,
		Pool:             pool,
		Clock:            clock.System{},
		Logger:           logger,
		MailSender:       mailSender,
		PurchaseVerifier: billing.DisabledVerifier{},
		ObjectStore:      newObjectStore(configuration.S3),
		Metrics:          metrics,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", configuration.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	logger.Info("serving API", "address", listener.Addr().String())
	defer logger.Info("stopped")

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.Serve(ctx, listener) })
	group.Go(func() error { return app.Scheduler.Run(ctx) })
	if configuration.MetricsAddress != "" {
		group.Go(func() error { return serveMetrics(ctx, configuration.MetricsAddress, metrics, logger) })
	}
	return group.Wait()
}

// newObjectStore returns nil when no bucket is configured.
func newObjectStore(s3 config.S3) objectstore.Store {
	if s3.Bucket == "" {
		return nil
	}
	return objectstore.NewS3(objectstore.S3Config(s3))
}
