package httpapi

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jornada/internal/auth"
)

// countRunningHandlers sends 5 requests that never end from each of companyCount companies.
func countRunningHandlers(t *testing.T, operationID string, companyCount int) (runningCount int) {
	synctest.Test(t, func(t *testing.T) {
		var startedCount atomic.Int32
		handler := newWorkbookLimiter()(func(ctx context.Context, _ http.ResponseWriter, _ *http.Request, _ any) (any, error) {
			startedCount.Add(1)
			<-ctx.Done()
			return nil, ctx.Err()
		}, operationID)
		for range companyCount {
			ctx := context.WithValue(t.Context(), requestStateKey{}, &requestState{caller: auth.Caller{CompanyID: uuid.New()}})
			for range 5 {
				go func() { _, _ = handler(ctx, nil, nil, nil) }()
			}
		}
		synctest.Wait()
		runningCount = int(startedCount.Load())
	})
	return runningCount
}

func TestWorkbookLimiterBoundsRunningHandlers(t *testing.T) {
	assert.Equal(t, 4, countRunningHandlers(t, "PreviewImport", 10))
}

func TestWorkbookLimiterRunsOneHandlerForEachCompany(t *testing.T) {
	assert.Equal(t, 2, countRunningHandlers(t, "PreviewImport", 2))
}

func TestWorkbookLimiterIgnoresOtherOperations(t *testing.T) {
	assert.Equal(t, 10, countRunningHandlers(t, "GetMap", 2))
}
