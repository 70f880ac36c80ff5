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
	"strings"
	"syscall"

	"golang.org/x/sync/errgroup"

	"jornada/dev/demo"
	"jornada/internal/postgres"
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
	app, err := newDevServer(options, address, storage, logger)
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.Serve(ctx, listener) })
	group.Go(func() error { return app.Scheduler.Run(ctx) })
	var fleet *demo.Fleet
	if options.shouldSeed {
		// The demo company is editable, so a failed seed leaves the server running.
		if fleet, err = app.seedDemo(ctx, address); err != nil && ctx.Err() == nil {
			logger.Error("the demo company is incomplete", "error", err)
		}
	}
	fmt.Printf("Dev server listening on http://%s\n", address)
	if fleet != nil {
		fmt.Println("Test logins:", strings.Join(demo.ListTestLogins(), ", "))
		fleet.Run(ctx, logger)
	}
	return group.Wait()
}
