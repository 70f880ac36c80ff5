package httpapi

import (
	"errors"
	"net/http"
	"time"

	"github.com/go-chi/httprate"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/batcher"
)

const (
	maxRunningRequestsPerAccount = 8
	maxPendingRequestsPerAccount = 256
)

// accountLimiter keeps one account from delaying others. The concurrency limit leaves most database connections to
// other accounts; requests beyond it wait. The rate limit stops a sustained flood before it reaches the database.
type accountLimiter struct {
	maxRequestsPerMinute int
	rateLimiter          *httprate.RateLimiter
	semaphore            *batcher.KeyedSemaphore[string]
}

func newAccountLimiter(maxRequestsPerMinute int) *accountLimiter {
	withoutHeaders := httprate.WithResponseHeaders(httprate.ResponseHeaders{})
	return &accountLimiter{
		maxRequestsPerMinute: maxRequestsPerMinute,
		rateLimiter:          httprate.NewRateLimiter(maxRequestsPerMinute, time.Minute, withoutHeaders),
		semaphore:            batcher.NewKeyedSemaphore[string](maxRunningRequestsPerAccount, maxPendingRequestsPerAccount),
	}
}

// admitRequest waits until account may run another request. The caller calls release when the request ends.
func (l *accountLimiter) admitRequest(
	w http.ResponseWriter, r *http.Request, account string,
) (release func(), err error) {
	if l.rateLimiter.OnLimit(w, r, account) {
		return nil, apperror.New(api.ErrorCodeRateLimited, "an account is limited to %d requests a minute",
			l.maxRequestsPerMinute).WithLimit(l.maxRequestsPerMinute)
	}
	release, err = l.semaphore.Acquire(r.Context(), account)
	if errors.Is(err, batcher.ErrCallerLimit) {
		return nil, apperror.New(api.ErrorCodeRateLimited, "an account is limited to %d concurrent requests",
			maxPendingRequestsPerAccount).WithLimit(maxPendingRequestsPerAccount)
	}
	return release, err
}
