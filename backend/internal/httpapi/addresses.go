package httpapi

import (
	"context"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/timezone"
)

// SearchAddresses ranks from the city of the company's time zone unless lat and lon are both present.
func (h *Handlers) SearchAddresses(
	ctx context.Context, request api.SearchAddressesRequestObject,
) (api.SearchAddressesResponseObject, error) {
	center := geo.Point(timezone.GetCityCenter(getCaller(ctx).Location.String()))
	if lat, lon := request.Params.Lat, request.Params.Lon; lat != nil && lon != nil {
		center = geo.Point{Lat: *lat, Lon: *lon}
	}
	return api.SearchAddresses200JSONResponse{Matches: h.Geocoder.SearchAddresses(request.Params.Query, center)}, nil
}
