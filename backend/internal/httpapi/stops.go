package httpapi

import (
	"bytes"
	"context"

	"jornada/api"
)

func (h *Handlers) CompleteStop(
	ctx context.Context, request api.CompleteStopRequestObject,
) (api.CompleteStopResponseObject, error) {
	stop, err := h.Planning.CompleteStop(ctx, getCaller(ctx), request.StopID, getValueOrZero(request.Body))
	return api.CompleteStop200JSONResponse(stop), err
}

func (h *Handlers) FailStop(
	ctx context.Context, request api.FailStopRequestObject,
) (api.FailStopResponseObject, error) {
	stop, err := h.Planning.FailStop(ctx, getCaller(ctx), request.StopID, *request.Body)
	return api.FailStop200JSONResponse(stop), err
}

func (h *Handlers) ReopenStop(
	ctx context.Context, request api.ReopenStopRequestObject,
) (api.ReopenStopResponseObject, error) {
	stop, err := h.Planning.ReopenStop(ctx, getCaller(ctx), request.StopID)
	return api.ReopenStop200JSONResponse(stop), err
}

func (h *Handlers) SetStopNote(
	ctx context.Context, request api.SetStopNoteRequestObject,
) (api.SetStopNoteResponseObject, error) {
	stop, err := h.Planning.SetStopNote(ctx, getCaller(ctx), request.StopID, request.Body.Note)
	return api.SetStopNote200JSONResponse(stop), err
}

func (h *Handlers) UploadStopPhoto(
	ctx context.Context, request api.UploadStopPhotoRequestObject,
) (api.UploadStopPhotoResponseObject, error) {
	stop, err := h.Planning.UploadStopPhoto(ctx, getCaller(ctx), request.StopID, request.Body)
	return api.UploadStopPhoto200JSONResponse(stop), err
}

func (h *Handlers) GetStopPhoto(
	ctx context.Context, request api.GetStopPhotoRequestObject,
) (api.GetStopPhotoResponseObject, error) {
	content, err := h.Planning.GetStopPhoto(ctx, getCaller(ctx), request.StopID)
	return api.GetStopPhoto200ImageJpegResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}
