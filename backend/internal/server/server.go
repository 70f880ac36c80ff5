// Package server wires the services together and runs them. Both entry points and the tests share it.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/go-chi/chi/v5"

	"jornada/internal/httpapi"
	"jornada/internal/scheduler"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout allows a photo on a slow mobile connection.
	transferTimeout  = 3 * time.Minute
	idleTimeout      = 2 * time.Minute
	maxHeaderBytes   = 64 << 10
	readinessTimeout = 2 * time.Second
	shutdownTimeout  = 20 * time.Second
)

// Server is one replica.
type Server struct {
	// Router accepts further routes until Serve is called.
	Router chi.Router
	// Scheduler is idle until the entry point runs it.
	Scheduler *scheduler.Scheduler

	dependencies    Dependencies
	backgroundTasks []func(ctx context.Context)
	isShuttingDown  atomic.Bool
}

// New builds a server. It starts no goroutine.
func New(dependencies Dependencies) (*Server, error) {
	services, err := newServices(dependencies)
	if err != nil {
		return nil, err
	}
	server := &Server{dependencies: dependencies, backgroundTasks: services.listBackgroundTasks()}
	server.Scheduler = scheduler.New(listJobs(dependencies, services), scheduler.Options{
		Clock:        dependencies.Clock,
		PingDatabase: dependencies.Pool.Ping,
		Logger:       dependencies.Logger,
		Metrics:      dependencies.Metrics,
	})
	services.CheckReadiness = server.checkReadiness
	server.Router, err = httpapi.NewRouter(&services.Handlers, httpapi.Options{
		Settings: dependencies.Settings,
		Sessions: services.sessions,
		Hub:      services.hub,
		Logger:   dependencies.Logger,
		Metrics:  dependencies.Metrics,
	})
	if err != nil {
		return nil, err
	}
	return server, nil
}

// Serve answers requests on listener until ctx ends. It then fails the readiness probe, finishes the requests in
// flight, and stops the background tasks last, because those requests need them.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	backgroundCtx, stopBackgroundTasks := context.WithCancel(context.WithoutCancel(ctx))
	var backgroundTasks sync.WaitGroup
	defer backgroundTasks.Wait()
	defer stopBackgroundTasks()
	for _, task := range s.backgroundTasks {
		backgroundTasks.Go(func() { task(backgroundCtx) })
	}

	httpServer := &http.Server{
		Handler:           s.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      2 * transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(s.dependencies.Logger.Handler(), slog.LevelWarn),
	}
	defer httpServer.Close()
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpServer.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	s.isShuttingDown.Store(true)
	time.Sleep(s.dependencies.Settings.ShutdownDelay)
	shutdownCtx, cancel := context.WithTimeout(backgroundCtx, shutdownTimeout)
	defer cancel()
	if err := httpServer.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("finish requests within %s: %w", shutdownTimeout, err)
	}
	return nil
}

func (s *Server) checkReadiness(ctx context.Context) error {
	if s.isShuttingDown.Load() {
		return errors.New("the server is shutting down")
	}
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	return s.dependencies.Pool.Ping(ctx)
}
