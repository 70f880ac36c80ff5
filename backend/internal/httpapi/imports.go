package httpapi

import (
	"context"
	"fmt"
	"io"

	"jornada/api"
)

func (h *Handlers) PreviewImport(
	ctx context.Context, request api.PreviewImportRequestObject,
) (api.PreviewImportResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("read import file: %w", err)
	}
	preview, err := h.Importing.PreviewImport(ctx, getCaller(ctx), content, request.Params)
	return api.PreviewImport200JSONResponse(preview), err
}

func (h *Handlers) ConfirmImport(
	ctx context.Context, request api.ConfirmImportRequestObject,
) (api.ConfirmImportResponseObject, error) {
	result, err := h.Importing.ConfirmImport(ctx, getCaller(ctx), *request.Body)
	return api.ConfirmImport200JSONResponse(result), err
}
