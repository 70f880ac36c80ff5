package httpapi

import (
	"context"

	"jornada/api"
)

func (h *Handlers) ListPlaces(
	ctx context.Context, request api.ListPlacesRequestObject,
) (api.ListPlacesResponseObject, error) {
	page, err := h.Planning.ListPlaces(ctx, getCaller(ctx), request.Params)
	return api.ListPlaces200JSONResponse(page), err
}

func (h *Handlers) CreatePlace(
	ctx context.Context, request api.CreatePlaceRequestObject,
) (api.CreatePlaceResponseObject, error) {
	place, err := h.Planning.CreatePlace(ctx, getCaller(ctx), *request.Body)
	return api.CreatePlace200JSONResponse(place), err
}

func (h *Handlers) GetPlace(
	ctx context.Context, request api.GetPlaceRequestObject,
) (api.GetPlaceResponseObject, error) {
	place, err := h.Planning.GetPlace(ctx, getCaller(ctx), request.PlaceID)
	return api.GetPlace200JSONResponse(place), err
}

func (h *Handlers) UpdatePlace(
	ctx context.Context, request api.UpdatePlaceRequestObject,
) (api.UpdatePlaceResponseObject, error) {
	place, err := h.Planning.UpdatePlace(ctx, getCaller(ctx), request.PlaceID, *request.Body)
	return api.UpdatePlace200JSONResponse(place), err
}

func (h *Handlers) ArchivePlace(
	ctx context.Context, request api.ArchivePlaceRequestObject,
) (api.ArchivePlaceResponseObject, error) {
	err := h.Planning.ArchivePlace(ctx, getCaller(ctx), request.PlaceID)
	return api.ArchivePlace204Response{}, err
}
