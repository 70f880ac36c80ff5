package httpapi

import (
	"net/http"
	"sync"
	"time"

	"github.com/go-chi/httprate"

	"jornada/api"
	"jornada/internal/apperror"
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

	mutex  sync.Mutex
	queues map[string]*accountQueue
}

type accountQueue struct {
	semaphore chan struct{}
	// pendingCount counts running and waiting requests.
	pendingCount int
}

func newAccountLimiter(maxRequestsPerMinute int) *accountLimiter {
	withoutHeaders := httprate.WithResponseHeaders(httprate.ResponseHeaders{})
	return &accountLimiter{
		maxRequestsPerMinute: maxRequestsPerMinute,
		rateLimiter:          httprate.NewRateLimiter(maxRequestsPerMinute, time.Minute, withoutHeaders),
		queues:               map[string]*accountQueue{},
	}
}

// admitRequest waits until the account may run another request. A nil result needs a call of finishRequest.
func (l *accountLimiter) admitRequest(w http.ResponseWriter, r *http.Request, account string) error {
	if l.rateLimiter.OnLimit(w, r, account) {
		return apperror.New(api.ErrorCodeRateLimited, "an account is limited to %d requests a minute",
			l.maxRequestsPerMinute).WithLimit(l.maxRequestsPerMinute)
	}
	queue := l.enqueueRequest(account)
	if queue == nil {
		return apperror.New(api.ErrorCodeRateLimited, "an account is limited to %d concurrent requests",
			maxPendingRequestsPerAccount).WithLimit(maxPendingRequestsPerAccount)
	}
	queue.semaphore <- struct{}{}
	return nil
}

func (l *accountLimiter) finishRequest(account string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	queue := l.queues[account]
	<-queue.semaphore
	queue.pendingCount--
	if queue.pendingCount == 0 {
		delete(l.queues, account)
	}
}

// enqueueRequest returns nil if the account's queue is full.
func (l *accountLimiter) enqueueRequest(account string) *accountQueue {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	queue := l.queues[account]
	if queue == nil {
		queue = &accountQueue{semaphore: make(chan struct{}, maxRunningRequestsPerAccount)}
		l.queues[account] = queue
	}
	if queue.pendingCount == maxPendingRequestsPerAccount {
		return nil
	}
	queue.pendingCount++
	return queue
}
