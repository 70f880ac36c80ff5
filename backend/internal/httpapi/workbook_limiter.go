package httpapi

import (
	"context"
	"net/http"

	"golang.org/x/sync/semaphore"

	"jornada/api"
)

const maxRunningWorkbookHandlers = 4

// newWorkbookLimiter queues the handlers that hold a workbook in memory, because memoryBudget counts only request bodies
// and a workbook is far larger than its request. A permit is released before the response is written to a slow client.
func newWorkbookLimiter() api.StrictMiddlewareFunc {
	permits := semaphore.NewWeighted(maxRunningWorkbookHandlers)
	return func(next api.StrictHandlerFunc, operationID string) api.StrictHandlerFunc {
		if operationID != "PreviewImport" && operationID != "ExportTimesheets" {
			return next
		}
		return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
			if err := permits.Acquire(ctx, 1); err != nil {
				return nil, err
			}
			defer permits.Release(1)
			return next(ctx, w, r, request)
		}
	}
}
