package httpapi

import (
	"context"

	"jornada/api"
)

func (h *Handlers) GetHistory(
	ctx context.Context, request api.GetHistoryRequestObject,
) (api.GetHistoryResponseObject, error) {
	day, err := h.History.GetDay(ctx, getCaller(ctx), request.Params.MembershipID, request.Params.Date.Time)
	return api.GetHistory200JSONResponse(day), err
}
