package httpapi

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
)

func countRunningHandlers(t *testing.T, operationID string, requestCount int) (runningCount int) {
	synctest.Test(t, func(t *testing.T) {
		var startedCount atomic.Int32
		handler := newWorkbookLimiter()(func(ctx context.Context, _ http.ResponseWriter, _ *http.Request, _ any) (any, error) {
			startedCount.Add(1)
			<-ctx.Done()
			return nil, ctx.Err()
		}, operationID)
		for range requestCount {
			go func() { _, _ = handler(t.Context(), nil, nil, nil) }()
		}
		synctest.Wait()
		runningCount = int(startedCount.Load())
	})
	return runningCount
}

func TestWorkbookLimiterBoundsOnlyWorkbookHandlers(t *testing.T) {
	assert.Equal(t, 4, countRunningHandlers(t, "PreviewImport", 10))
	assert.Equal(t, 10, countRunningHandlers(t, "GetMap", 10))
}
