package httpapi

import (
	"context"

	"jornada/api"
	"jornada/internal/apperror"
)

func (h *Handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h *Handlers) GetReadiness(
	ctx context.Context, _ api.GetReadinessRequestObject,
) (api.GetReadinessResponseObject, error) {
	if err := h.CheckReadiness(ctx); err != nil {
		return nil, apperror.NewUnavailable("the service", err)
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
