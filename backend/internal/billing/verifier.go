package billing

import (
	"context"
	"time"

	"jornada/api"
	"jornada/internal/apperror"
)

// Purchase is what a store attests about a receipt.
type Purchase struct {
	// SubscriptionID is the same for every renewal of one subscription.
	SubscriptionID string
	Plan           api.Plan
	ExpiresAt      time.Time
}

// Verifier checks a receipt with the store that issued it.
type Verifier interface {
	// VerifyReceipt returns a receiptInvalid error unless receipt proves a purchase of plan.
	VerifyReceipt(ctx context.Context, plan api.Plan, receipt string) (Purchase, error)
}

// DisabledVerifier refuses every receipt. It serves a deployment without store billing, whose operator sets plans.
type DisabledVerifier struct{}

// VerifyReceipt implements Verifier.
func (DisabledVerifier) VerifyReceipt(context.Context, api.Plan, string) (Purchase, error) {
	return Purchase{}, apperror.New(api.ErrorCodeReceiptInvalid,
		"receipt cannot be verified, because this server has no store billing").WithField("receipt")
}
