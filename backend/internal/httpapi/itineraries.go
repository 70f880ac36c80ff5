package httpapi

import (
	"context"

	"jornada/api"
)

func (h *Handlers) ListItineraries(
	ctx context.Context, request api.ListItinerariesRequestObject,
) (api.ListItinerariesResponseObject, error) {
	summaries, err := h.Planning.ListItineraries(ctx, getCaller(ctx), request.Params.Date.Time)
	return api.ListItineraries200JSONResponse{Itineraries: summaries}, err
}

func (h *Handlers) GetItinerary(
	ctx context.Context, request api.GetItineraryRequestObject,
) (api.GetItineraryResponseObject, error) {
	itinerary, err := h.Planning.GetItinerary(ctx, getCaller(ctx), request.MembershipID, request.Date.Time)
	return api.GetItinerary200JSONResponse(itinerary), err
}

func (h *Handlers) SaveItinerary(
	ctx context.Context, request api.SaveItineraryRequestObject,
) (api.SaveItineraryResponseObject, error) {
	itinerary, err := h.Planning.SaveItinerary(
		ctx, getCaller(ctx), request.MembershipID, request.Date.Time, *request.Body)
	return api.SaveItinerary200JSONResponse(itinerary), err
}

func (h *Handlers) CopyItinerary(
	ctx context.Context, request api.CopyItineraryRequestObject,
) (api.CopyItineraryResponseObject, error) {
	count, err := h.Planning.CopyItinerary(ctx, getCaller(ctx), request.MembershipID, request.Date.Time, *request.Body)
	return api.CopyItinerary200JSONResponse{CreatedStopCount: count}, err
}

func (h *Handlers) SetItineraryRecurrence(
	ctx context.Context, request api.SetItineraryRecurrenceRequestObject,
) (api.SetItineraryRecurrenceResponseObject, error) {
	itinerary, err := h.Planning.SetRecurrence(
		ctx, getCaller(ctx), request.MembershipID, request.Date.Time, request.Body.Weekdays)
	return api.SetItineraryRecurrence200JSONResponse(itinerary), err
}

func (h *Handlers) TransferStops(
	ctx context.Context, request api.TransferStopsRequestObject,
) (api.TransferStopsResponseObject, error) {
	itinerary, err := h.Planning.TransferStops(
		ctx, getCaller(ctx), request.MembershipID, request.Date.Time, *request.Body)
	return api.TransferStops200JSONResponse(itinerary), err
}

func (h *Handlers) OptimizeStopOrder(
	ctx context.Context, request api.OptimizeStopOrderRequestObject,
) (api.OptimizeStopOrderResponseObject, error) {
	order, err := h.Planning.OptimizeStopOrder(
		ctx, getCaller(ctx), request.MembershipID, request.Date.Time, *request.Body)
	return api.OptimizeStopOrder200JSONResponse(order), err
}

func (h *Handlers) EstimateDueTimes(
	ctx context.Context, request api.EstimateDueTimesRequestObject,
) (api.EstimateDueTimesResponseObject, error) {
	estimate, err := h.Planning.EstimateDueTimes(
		ctx, getCaller(ctx), request.MembershipID, request.Date.Time, *request.Body)
	return api.EstimateDueTimes200JSONResponse(estimate), err
}
