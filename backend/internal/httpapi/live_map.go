package httpapi

import (
	"context"

	"jornada/api"
)

// GetMap handles GET /map.
func (h *TrackingHandlers) GetMap(
	ctx context.Context, _ api.GetMapRequestObject,
) (api.GetMapResponseObject, error) {
	snapshot, err := h.LiveMap.GetSnapshot(ctx, getCaller(ctx))
	return api.GetMap200JSONResponse(snapshot), err
}

// GetMapWorker handles GET /map/workers/{membershipId}.
func (h *TrackingHandlers) GetMapWorker(
	ctx context.Context, request api.GetMapWorkerRequestObject,
) (api.GetMapWorkerResponseObject, error) {
	worker, err := h.LiveMap.GetWorker(ctx, getCaller(ctx), request.MembershipID)
	return api.GetMapWorker200JSONResponse(worker), err
}
