package httpapi

import (
	"context"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"jornada/internal/apperror"
	"jornada/internal/auth"
)

type requestStateKey struct{}

// requestState is shared by the middleware and the handler of one request.
type requestState struct {
	caller auth.Caller
	// err is the error of the response, for the request's log record.
	err *apperror.Error
}

func getRequestState(ctx context.Context) *requestState {
	return ctx.Value(requestStateKey{}).(*requestState)
}

// getCaller returns the caller, who has already passed the operation's x-access and x-feature checks.
func getCaller(ctx context.Context) auth.Caller {
	return getRequestState(ctx).caller
}

// getClientIP returns the rate-limit key of the client's address: an IPv4 address or an IPv6 /64 prefix.
func getClientIP(ctx context.Context) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
}

// getValueOrZero dereferences an optional parameter or body.
func getValueOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}
