package httpapi

import (
	"context"

	"jornada/api"
	"jornada/internal/apperror"
)

// HealthHandlers serves the probes of a load balancer.
type HealthHandlers struct {
	CheckReadiness func(ctx context.Context) error
}

func (h *HealthHandlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h *HealthHandlers) GetReadiness(
	ctx context.Context, _ api.GetReadinessRequestObject,
) (api.GetReadinessResponseObject, error) {
	if err := h.CheckReadiness(ctx); err != nil {
		return nil, apperror.NewUnavailable("the service", err)
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
