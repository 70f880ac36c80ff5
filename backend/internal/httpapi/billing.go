package httpapi

import (
	"context"

	"jornada/api"
	"jornada/internal/billing"
	"jornada/internal/entitlement"
)

// BillingHandlers serves plans, purchases and messages to the operator.
type BillingHandlers struct {
	Billing *billing.Service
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
