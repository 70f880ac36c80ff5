package httpapi

import (
	"context"

	"jornada/api"
)

// IngestPointBatch handles POST /points/batch.
func (h *TrackingHandlers) IngestPointBatch(
	ctx context.Context, request api.IngestPointBatchRequestObject,
) (api.IngestPointBatchResponseObject, error) {
	result, err := h.Tracking.IngestPointBatch(ctx, getCaller(ctx), *request.Body)
	return api.IngestPointBatch200JSONResponse(result), err
}

// ListShiftPoints handles GET /shifts/{shiftId}/points.
func (h *TrackingHandlers) ListShiftPoints(
	ctx context.Context, request api.ListShiftPointsRequestObject,
) (api.ListShiftPointsResponseObject, error) {
	points, err := h.History.ListShiftPoints(ctx, getCaller(ctx), request.ShiftID)
	return api.ListShiftPoints200JSONResponse{Points: points}, err
}
