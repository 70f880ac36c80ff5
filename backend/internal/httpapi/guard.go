package httpapi

import (
	"compress/gzip"
	"context"
	"io"
	"net"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
)

// handlerTimeout starts once the request body has arrived.
const handlerTimeout = 30 * time.Second

// guard applies an operation's rules before its handler runs.
type guard struct {
	operations     map[string]operation
	budgets        map[string]memoryBudget
	sessions       *auth.Sessions
	accountLimiter *accountLimiter
}

func newGuard(sessions *auth.Sessions, maxAccountRequestsPerMinute int) (*guard, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	budgets := make(map[string]memoryBudget, len(operations))
	for route, operation := range operations {
		budgets[route] = newMemoryBudget(operation.maxBodyBytes)
	}
	return &guard{
		operations:     operations,
		budgets:        budgets,
		sessions:       sessions,
		accountLimiter: newAccountLimiter(maxAccountRequestsPerMinute),
	}, nil
}

var compressResponse = middleware.Compress(gzip.BestSpeed, "application/json", "text/csv")

func (g *guard) wrapHandler(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := g.serveRequest(w, r, next); err != nil {
			writeError(w, r, err)
		}
	})
}

// serveRequest runs the checks from the cheapest to the most expensive, then next.
func (g *guard) serveRequest(w http.ResponseWriter, r *http.Request, next http.Handler) error {
	route := getRoute(r)
	operation := g.operations[route]

	if operation.access != accessPublic {
		claims, err := g.sessions.ParseToken(getBearerToken(r))
		if err != nil {
			return err
		}
		release, err := g.accountLimiter.admitRequest(w, r, claims.Subject)
		if err != nil {
			return err
		}
		defer release()
		if err := g.authorizeSession(r.Context(), claims.SessionID, operation); err != nil {
			return err
		}
	}

	body, releaseMemory, err := g.budgets[route].readBody(w, r)
	if err != nil {
		return err
	}
	defer releaseMemory()

	// Unlike bytes.Reader, net.Buffers drops what has been read, so a queued upload does not retain its JSON.
	r.Body = io.NopCloser(&net.Buffers{body})
	if operation.isHotPath {
		// The handler validates the body and has its own timeout, and the response is too small to compress.
		next.ServeHTTP(w, r)
		return nil
	}
	return serveValidatedRequest(w, r, next, body, operation)
}

// authorizeSession stores the session's caller in the requestState and checks that it may use operation.
func (g *guard) authorizeSession(ctx context.Context, sessionID uuid.UUID, operation operation) (err error) {
	state := getRequestState(ctx)
	if state.caller, err = g.sessions.GetCaller(ctx, sessionID); err != nil {
		return err
	}
	return authorizeCaller(state.caller, operation)
}

func serveValidatedRequest(
	w http.ResponseWriter, r *http.Request, next http.Handler, body []byte, operation operation,
) error {
	ctx, cancel := context.WithTimeout(r.Context(), handlerTimeout)
	defer cancel()
	r = r.WithContext(ctx)
	if err := validateRequest(r, body, operation); err != nil {
		return err
	}
	w.Header().Set("Cache-Control", "no-store")
	w.Header().Set("X-Content-Type-Options", "nosniff")
	compressResponse(next).ServeHTTP(w, r)
	return nil
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func authorizeCaller(caller auth.Caller, operation operation) error {
	if operation.access == accessUser {
		return nil
	}
	if !caller.IsMember() {
		return apperror.New(api.ErrorCodeMembershipRequired, "the user has no active membership")
	}
	if operation.access != accessMember && api.Role(operation.access) != caller.Role {
		return apperror.New(api.ErrorCodeRoleForbidden, "role must be %s, got %s", operation.access, caller.Role)
	}
	if operation.feature != "" {
		return caller.RequireFeature(operation.feature)
	}
	return nil
}
