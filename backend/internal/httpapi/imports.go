package httpapi

import (
	"context"
	"fmt"
	"io"

	"jornada/api"
)

// PreviewImport serves POST /imports/preview.
func (h *DataHandlers) PreviewImport(
	ctx context.Context, request api.PreviewImportRequestObject,
) (api.PreviewImportResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("read import file: %w", err)
	}
	preview, err := h.Importing.PreviewImport(ctx, getCaller(ctx), content, request.Params)
	return api.PreviewImport200JSONResponse(preview), err
}

// ConfirmImport serves POST /imports.
func (h *DataHandlers) ConfirmImport(
	ctx context.Context, request api.ConfirmImportRequestObject,
) (api.ConfirmImportResponseObject, error) {
	result, err := h.Importing.ConfirmImport(ctx, getCaller(ctx), *request.Body)
	return api.ConfirmImport200JSONResponse(result), err
}
