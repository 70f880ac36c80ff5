package httpapi

import (
	"context"

	"jornada/api"
)

// StartShift handles POST /shifts.
func (h *TrackingHandlers) StartShift(
	ctx context.Context, request api.StartShiftRequestObject,
) (api.StartShiftResponseObject, error) {
	shift, err := h.Tracking.StartShift(ctx, getCaller(ctx), getValueOrZero(request.Body))
	return api.StartShift200JSONResponse(shift), err
}

// GetLatestShift handles GET /me/shift.
func (h *TrackingHandlers) GetLatestShift(
	ctx context.Context, _ api.GetLatestShiftRequestObject,
) (api.GetLatestShiftResponseObject, error) {
	latest, err := h.Tracking.GetLatestShift(ctx, getCaller(ctx))
	return api.GetLatestShift200JSONResponse(latest), err
}

// EndShift handles POST /shifts/{shiftId}/end.
func (h *TrackingHandlers) EndShift(
	ctx context.Context, request api.EndShiftRequestObject,
) (api.EndShiftResponseObject, error) {
	shift, err := h.Tracking.EndShift(ctx, getCaller(ctx), request.ShiftID, getValueOrZero(request.Body))
	return api.EndShift200JSONResponse(shift), err
}

// PauseShift handles POST /shifts/{shiftId}/pause.
func (h *TrackingHandlers) PauseShift(
	ctx context.Context, request api.PauseShiftRequestObject,
) (api.PauseShiftResponseObject, error) {
	shift, err := h.Tracking.PauseShift(ctx, getCaller(ctx), request.ShiftID, getValueOrZero(request.Body))
	return api.PauseShift200JSONResponse(shift), err
}

// ResumeShift handles POST /shifts/{shiftId}/resume.
func (h *TrackingHandlers) ResumeShift(
	ctx context.Context, request api.ResumeShiftRequestObject,
) (api.ResumeShiftResponseObject, error) {
	shift, err := h.Tracking.ResumeShift(ctx, getCaller(ctx), request.ShiftID, getValueOrZero(request.Body))
	return api.ResumeShift200JSONResponse(shift), err
}

// AddShift handles POST /members/{membershipId}/shifts.
func (h *TrackingHandlers) AddShift(
	ctx context.Context, request api.AddShiftRequestObject,
) (api.AddShiftResponseObject, error) {
	shift, err := h.Tracking.AddShift(ctx, getCaller(ctx), request.MembershipID, *request.Body)
	return api.AddShift200JSONResponse(shift), err
}

// CorrectShift handles POST /shifts/{shiftId}/corrections.
func (h *TrackingHandlers) CorrectShift(
	ctx context.Context, request api.CorrectShiftRequestObject,
) (api.CorrectShiftResponseObject, error) {
	shift, err := h.Tracking.CorrectShift(ctx, getCaller(ctx), request.ShiftID, *request.Body)
	return api.CorrectShift200JSONResponse(shift), err
}
