package httpapi

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// statusClientClosedRequest is nginx's label for a request that its client abandoned. No response carries it.
const statusClientClosedRequest = 499

// observeRequests creates the requestState, turns a panic into a 500, and measures and logs each request.
func observeRequests(logger *slog.Logger, metrics prometheus.Registerer) func(http.Handler) http.Handler {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "jornada_http_request_duration_seconds",
		Help:    "Duration of HTTP requests.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2.5, 12),
	}, []string{"route", "status"})

	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startedAt := time.Now()
			state := &requestState{}
			r = r.WithContext(context.WithValue(r.Context(), requestStateKey{}, state))
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)

			serveWithRecovery(next, recorder, r)

			route, status, duration := getRoute(r), getStatus(recorder, r), time.Since(startedAt)
			durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
			if level := getLogLevel(status); logger.Enabled(r.Context(), level) {
				logger.LogAttrs(r.Context(), level, "request", buildLogAttributes(route, status, duration, state)...)
			}
		})
	}
}

func serveWithRecovery(next http.Handler, w http.ResponseWriter, r *http.Request) {
	defer func() {
		if value := recover(); value != nil {
			writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	next.ServeHTTP(w, r)
}

// getRoute returns the method and the route pattern, such as "GET /places/{placeId}".
func getRoute(r *http.Request) string {
	pattern := chi.RouteContext(r.Context()).RoutePattern()
	if pattern == "" {
		return "unmatched"
	}
	return r.Method + " " + pattern
}

func getStatus(recorder middleware.WrapResponseWriter, r *http.Request) int {
	if recorder.Status() == http.StatusServiceUnavailable && r.Context().Err() != nil {
		return statusClientClosedRequest
	}
	// A hijacked WebSocket connection records no status.
	return cmp.Or(recorder.Status(), http.StatusSwitchingProtocols)
}

func getLogLevel(status int) slog.Level {
	switch {
	case status == http.StatusServiceUnavailable:
		return slog.LevelWarn
	case status >= http.StatusInternalServerError:
		return slog.LevelError
	// A flood of requests must not become a flood of log records.
	case status >= http.StatusBadRequest && status != http.StatusTooManyRequests:
		return slog.LevelInfo
	default:
		return slog.LevelDebug
	}
}

// buildLogAttributes omits the URL, the IP address and the error's detail, each of which can hold personal data.
func buildLogAttributes(route string, status int, duration time.Duration, state *requestState) []slog.Attr {
	attributes := []slog.Attr{
		slog.String("route", route), slog.Int("status", status), slog.Int64("duration_ms", duration.Milliseconds()),
	}
	if state.caller.IsMember() {
		attributes = append(attributes, slog.String("company_id", state.caller.CompanyID.String()))
	}
	if state.err != nil {
		attributes = append(attributes, slog.String("code", string(state.err.Code)))
		if state.err.Cause != nil {
			attributes = append(attributes, slog.String("error", state.err.Cause.Error()))
		}
	}
	return attributes
}
