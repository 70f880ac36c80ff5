// Package httpapi maps HTTP to the services: routing, access control, validation and error responses. It has no SQL.
package httpapi

import (
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/prometheus/client_golang/prometheus"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/config"
	"jornada/internal/realtime"
)

// Options holds what the router needs besides the handlers.
type Options struct {
	Settings config.Settings
	Sessions *auth.Sessions
	Hub      *realtime.Hub
	Logger   *slog.Logger
	Metrics  prometheus.Registerer
}

// NewRouter returns a router with every operation of the OpenAPI file.
func NewRouter(handlers *Handlers, options Options) (chi.Router, error) {
	guard, err := newGuard(options.Sessions, options.Settings.MaxAccountRequestsPerMinute)
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.Use(observeRequests(options.Logger, options.Metrics), resolveClientIP(options.Settings.TrustedProxies))
	// go-chi/cors allows every origin when its list is empty.
	if len(options.Settings.AllowedOrigins) > 0 {
		router.Use(allowOrigins(options.Settings.AllowedOrigins))
	}
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		writeError(w, r, apperror.New(api.ErrorCodeNotFound, "path %.200q not found", r.URL.Path))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		writeError(w, r, apperror.New(api.ErrorCodeMethodNotAllowed,
			"path %.200q has no method %.20s", r.URL.Path, r.Method))
	})

	pages := pageHandlers{settings: options.Settings, codes: handlers.Codes, accounts: handlers.Accounts}
	router.Group(pages.registerRoutes)
	router.Method(http.MethodGet, "/events", newEventsHandler(options))
	strictMiddlewares := []api.StrictMiddlewareFunc{newWorkbookLimiter()}
	strictHandler := api.NewStrictHandlerWithOptions(handlers, strictMiddlewares, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		ResponseErrorHandlerFunc: writeError,
	})
	// As inline middleware the guard runs after routing and before the generated code parses parameters.
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{
		BaseRouter:       router.With(guard.wrapHandler),
		ErrorHandlerFunc: writeDecodingError,
	})
	return router, nil
}

func resolveClientIP(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(trustedProxies))
	for index, prefix := range trustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}

func allowOrigins(origins []string) func(http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		AllowedOrigins: origins,
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"Authorization", "Content-Type"},
		ExposedHeaders: []string{"Content-Disposition", "Retry-After"},
		MaxAge:         3600,
	})
}
