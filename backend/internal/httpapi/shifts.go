package httpapi

import (
	"context"

	"jornada/api"
)

func (h *Handlers) StartShift(
	ctx context.Context, request api.StartShiftRequestObject,
) (api.StartShiftResponseObject, error) {
	shift, err := h.Tracking.StartShift(ctx, getCaller(ctx), getValueOrZero(request.Body))
	return api.StartShift200JSONResponse(shift), err
}

func (h *Handlers) GetLatestShift(
	ctx context.Context, _ api.GetLatestShiftRequestObject,
) (api.GetLatestShiftResponseObject, error) {
	latest, err := h.Tracking.GetLatestShift(ctx, getCaller(ctx))
	return api.GetLatestShift200JSONResponse(latest), err
}

func (h *Handlers) EndShift(
	ctx context.Context, request api.EndShiftRequestObject,
) (api.EndShiftResponseObject, error) {
	shift, err := h.Tracking.EndShift(ctx, getCaller(ctx), request.ShiftID, getValueOrZero(request.Body))
	return api.EndShift200JSONResponse(shift), err
}

func (h *Handlers) PauseShift(
	ctx context.Context, request api.PauseShiftRequestObject,
) (api.PauseShiftResponseObject, error) {
	shift, err := h.Tracking.PauseShift(ctx, getCaller(ctx), request.ShiftID, getValueOrZero(request.Body))
	return api.PauseShift200JSONResponse(shift), err
}

func (h *Handlers) ResumeShift(
	ctx context.Context, request api.ResumeShiftRequestObject,
) (api.ResumeShiftResponseObject, error) {
	shift, err := h.Tracking.ResumeShift(ctx, getCaller(ctx), request.ShiftID, getValueOrZero(request.Body))
	return api.ResumeShift200JSONResponse(shift), err
}

func (h *Handlers) AddShift(
	ctx context.Context, request api.AddShiftRequestObject,
) (api.AddShiftResponseObject, error) {
	shift, err := h.Tracking.AddShift(ctx, getCaller(ctx), request.MembershipID, *request.Body)
	return api.AddShift200JSONResponse(shift), err
}

func (h *Handlers) CorrectShift(
	ctx context.Context, request api.CorrectShiftRequestObject,
) (api.CorrectShiftResponseObject, error) {
	shift, err := h.Tracking.CorrectShift(ctx, getCaller(ctx), request.ShiftID, *request.Body)
	return api.CorrectShift200JSONResponse(shift), err
}
