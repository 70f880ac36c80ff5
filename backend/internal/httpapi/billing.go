package httpapi

import (
	"context"

	"jornada/api"
	"jornada/internal/entitlement"
)

func (h *Handlers) ListPlans(context.Context, api.ListPlansRequestObject) (api.ListPlansResponseObject, error) {
	return api.ListPlans200JSONResponse{Plans: entitlement.ListPlans()}, nil
}

func (h *Handlers) RecordPurchase(
	ctx context.Context, request api.RecordPurchaseRequestObject,
) (api.RecordPurchaseResponseObject, error) {
	company, err := h.Billing.RecordPurchase(ctx, getCaller(ctx).CompanyID, *request.Body)
	return api.RecordPurchase200JSONResponse(company), err
}

func (h *Handlers) RequestUpgrade(
	ctx context.Context, request api.RequestUpgradeRequestObject,
) (api.RequestUpgradeResponseObject, error) {
	return api.RequestUpgrade204Response{}, h.Support.RequestUpgrade(ctx, getCaller(ctx), request.Body.Plan)
}

func (h *Handlers) CreateSupportTicket(
	ctx context.Context, request api.CreateSupportTicketRequestObject,
) (api.CreateSupportTicketResponseObject, error) {
	ticket, err := h.Support.CreateTicket(ctx, getCaller(ctx), *request.Body)
	return api.CreateSupportTicket200JSONResponse(ticket), err
}
