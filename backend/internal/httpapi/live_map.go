package httpapi

import (
	"context"

	"jornada/api"
)

func (h *Handlers) GetMap(
	ctx context.Context, _ api.GetMapRequestObject,
) (api.GetMapResponseObject, error) {
	snapshot, err := h.LiveMap.GetSnapshot(ctx, getCaller(ctx))
	return api.GetMap200JSONResponse(snapshot), err
}

func (h *Handlers) GetMapWorker(
	ctx context.Context, request api.GetMapWorkerRequestObject,
) (api.GetMapWorkerResponseObject, error) {
	worker, err := h.LiveMap.GetWorker(ctx, getCaller(ctx), request.MembershipID)
	return api.GetMapWorker200JSONResponse(worker), err
}
