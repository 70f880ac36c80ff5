package httpapi

import (
	"context"

	"jornada/api"
	"jornada/internal/billing"
	"jornada/internal/entitlement"
	"jornada/internal/support"
)

// BillingHandlers serves plans, purchases and messages to the operator.
type BillingHandlers struct {
	Billing *billing.Service
	Support *support.Service
}

func (h *BillingHandlers) ListPlans(context.Context, api.ListPlansRequestObject) (api.ListPlansResponseObject, error) {
	return api.ListPlans200JSONResponse{Plans: entitlement.ListPlans()}, nil
}

func (h *BillingHandlers) RecordPurchase(
	ctx context.Context, request api.RecordPurchaseRequestObject,
) (api.RecordPurchaseResponseObject, error) {
	company, err := h.Billing.RecordPurchase(ctx, getCaller(ctx).CompanyID, *request.Body)
	return api.RecordPurchase200JSONResponse(company), err
}

func (h *BillingHandlers) RequestUpgrade(
	ctx context.Context, request api.RequestUpgradeRequestObject,
) (api.RequestUpgradeResponseObject, error) {
	return api.RequestUpgrade204Response{}, h.Support.RequestUpgrade(ctx, getCaller(ctx), request.Body.Plan)
}

func (h *BillingHandlers) CreateSupportTicket(
	ctx context.Context, request api.CreateSupportTicketRequestObject,
) (api.CreateSupportTicketResponseObject, error) {
	ticket, err := h.Support.CreateTicket(ctx, getCaller(ctx), *request.Body)
	return api.CreateSupportTicket200JSONResponse(ticket), err
}
