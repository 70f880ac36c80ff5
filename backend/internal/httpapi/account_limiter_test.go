package httpapi

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/apperror"
)

func acquireForAccount(limiter *accountLimiter, account string) (func(), error) {
	return limiter.admitRequest(httptest.NewRecorder(), httptest.NewRequest(http.MethodGet, "/me", nil), account)
}

// fillAccountQueue starts as many requests as an account may have, none of which ends before the test does. It returns
// how many of them run.
func fillAccountQueue(t *testing.T, limiter *accountLimiter, account string) int {
	var runningCount atomic.Int32
	for range maxPendingRequestsPerAccount {
		go func() {
			if release, err := acquireForAccount(limiter, account); err == nil {
				runningCount.Add(1)
				<-t.Context().Done()
				release()
			}
		}()
	}
	synctest.Wait()
	return int(runningCount.Load())
}

func TestAccountLimiterBoundsRunningRequests(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		assert.Equal(t, maxRunningRequestsPerAccount, fillAccountQueue(t, newAccountLimiter(1000), "ana"))
	})
}

func TestAccountLimiterRefusesOnlyAccountWithFullQueue(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := newAccountLimiter(1000)
		fillAccountQueue(t, limiter, "ana")

		_, sameAccountErr := acquireForAccount(limiter, "ana")
		_, otherAccountErr := acquireForAccount(limiter, "bruno")

		assert.True(t, apperror.HasCode(sameAccountErr, api.ErrorCodeRateLimited))
		assert.NoError(t, otherAccountErr)
	})
}
