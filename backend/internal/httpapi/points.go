package httpapi

import (
	"context"

	"jornada/api"
)

func (h *Handlers) IngestPointBatch(
	ctx context.Context, request api.IngestPointBatchRequestObject,
) (api.IngestPointBatchResponseObject, error) {
	result, err := h.Tracking.IngestPointBatch(ctx, &getRequestState(ctx).caller, request.Body)
	return (*api.IngestPointBatch200JSONResponse)(result), err
}

func (h *Handlers) ListShiftPoints(
	ctx context.Context, request api.ListShiftPointsRequestObject,
) (api.ListShiftPointsResponseObject, error) {
	points, err := h.History.ListShiftPoints(ctx, getCaller(ctx), request.ShiftID)
	return api.ListShiftPoints200JSONResponse{Points: points}, err
}
