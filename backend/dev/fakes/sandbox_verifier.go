package fakes

import (
	"context"
	"crypto/sha256"
	"fmt"
	"strings"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/billing"
	"jornada/internal/clock"
)

const sandboxReceiptPrefix = "sandbox-"

// SandboxVerifier is a billing.Verifier for which every sandbox receipt is a subscription that was just renewed.
type SandboxVerifier struct {
	Clock clock.Clock
}

// VerifyReceipt implements billing.Verifier.
func (v SandboxVerifier) VerifyReceipt(_ context.Context, plan api.Plan, receipt string) (billing.Purchase, error) {
	if !strings.HasPrefix(receipt, sandboxReceiptPrefix) {
		return billing.Purchase{}, apperror.New(api.ErrorCodeReceiptInvalid,
			"receipt must start with %q, got %.40q", sandboxReceiptPrefix, receipt).WithField("receipt")
	}
	return billing.Purchase{
		SubscriptionID: fmt.Sprintf("%x", sha256.Sum256([]byte(receipt))),
		Plan:           plan,
		ExpiresAt:      v.Clock.Now().AddDate(0, 1, 0),
	}, nil
}
