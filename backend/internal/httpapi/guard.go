package httpapi

import (
	"compress/gzip"
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"golang.org/x/sync/semaphore"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
)

const (
	// handlerTimeout starts once the request body has arrived.
	handlerTimeout = 30 * time.Second
	// Each operation has its own budget for requests in flight, so an overload of one leaves room for the others.
	operationBudgetBytes = 64 * mebibyte
	requestOverheadBytes = 8 << 10
)

var errBudgetExhausted = errors.New("too many requests in flight")

// guard applies an operation's rules before its handler runs.
type guard struct {
	operations     map[string]operation
	budgets        map[string]*semaphore.Weighted
	sessions       *auth.Sessions
	accountLimiter *accountLimiter
}

func newGuard(sessions *auth.Sessions, maxAccountRequestsPerMinute int) (*guard, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	budgets := make(map[string]*semaphore.Weighted, len(operations))
	for route := range operations {
		budgets[route] = semaphore.NewWeighted(operationBudgetBytes)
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

		state := getRequestState(r.Context())
		if state.caller, err = g.sessions.GetCaller(r.Context(), claims.SessionID); err != nil {
			return err
		}
		if err := authorizeCaller(state.caller, operation); err != nil {
			return err
		}
	}

	if r.ContentLength > operation.maxBodyBytes {
		return newTooLargeError(operation.maxBodyBytes)
	}
	costBytes := estimateRequestBytes(r, operation)
	if !g.budgets[route].TryAcquire(costBytes) {
		return apperror.NewUnavailable("the service", errBudgetExhausted)
	}
	defer g.budgets[route].Release(costBytes)
	body, err := bufferBody(w, r, operation.maxBodyBytes)
	if err != nil {
		return err
	}

	ctx, cancel := context.WithTimeout(r.Context(), handlerTimeout)
	defer cancel()
	r = r.WithContext(ctx)
	if operation.isHotPath {
		// The handler validates the body, and the response is too small to compress.
		next.ServeHTTP(w, r)
		return nil
	}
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

func estimateRequestBytes(r *http.Request, operation operation) int64 {
	if isLengthUnknown := r.ContentLength < 0; isLengthUnknown {
		return requestOverheadBytes + operation.maxBodyBytes
	}
	return requestOverheadBytes + r.ContentLength
}
