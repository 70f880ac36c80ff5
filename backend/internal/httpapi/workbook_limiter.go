package httpapi

import (
	"context"
	"math"
	"net/http"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"jornada/api"
	"jornada/internal/batcher"
)

const maxRunningWorkbookHandlers = 4

// newWorkbookLimiter queues the handlers that hold a workbook in memory, because memoryBudget counts only request bodies
// and a workbook is far larger than its request. A permit is released before the response is written to a slow client.
func newWorkbookLimiter() api.StrictMiddlewareFunc {
	permits := semaphore.NewWeighted(maxRunningWorkbookHandlers)
	// One permit for each company leaves the others free during a flood. memoryBudget bounds the waiting requests.
	companyPermits := batcher.NewKeyedSemaphore[uuid.UUID](1, math.MaxInt)
	return func(next api.StrictHandlerFunc, operationID string) api.StrictHandlerFunc {
		if operationID != "PreviewImport" && operationID != "ExportTimesheets" {
			return next
		}
		return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
			releaseCompanyPermit, err := companyPermits.Acquire(ctx, getCaller(ctx).CompanyID)
			if err != nil {
				return nil, err
			}
			defer releaseCompanyPermit()
			if err := permits.Acquire(ctx, 1); err != nil {
				return nil, err
			}
			defer permits.Release(1)
			return next(ctx, w, r, request)
		}
	}
}
