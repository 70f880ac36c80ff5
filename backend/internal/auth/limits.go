package auth

import (
	"time"

	"jornada/internal/ratelimit"
)

// No rule counts a completed sign-in, so any number of people can sign in from one IP address.
var (
	unusedCodesByEmail = ratelimit.Rule{Name: "unused codes for one email", MaxEvents: 10, Window: time.Hour}
	failuresByEmail    = ratelimit.Rule{Name: "wrong codes for one email", MaxEvents: 10, Window: time.Hour}
	failuresByIP       = ratelimit.Rule{Name: "wrong codes from one IP address", MaxEvents: 200, Window: 15 * time.Minute}
)

func newPendingSignInRule(maxEvents int) ratelimit.Rule {
	return ratelimit.Rule{Name: "incomplete sign-ins from one IP address", MaxEvents: maxEvents, Window: time.Hour}
}
