package server_test

import (
	"errors"
	"fmt"
	"net/http"
	"net/netip"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server"
	"jornada/internal/server/servertest"
)

func allowTwoPendingSignIns(dependencies *server.Dependencies) {
	dependencies.Settings.MaxPendingSignInsPerIP = 2
}

func failSignInTenTimes(s *servertest.Server) {
	for range 2 {
		s.RequestCode(signInEmail)
		for range 5 {
			postSignInCode(s, signInEmail, wrongSignInCode).RequireError(api.ErrorCodeSignInCodeInvalid)
		}
	}
}

func postForwardedCodeRequest(s *servertest.Server, forwardedFor string) *servertest.Response {
	client := s.NewClient()
	body := fmt.Sprintf(`{"email": %q}`, servertest.GenerateEmail())
	request := client.NewRequest(http.MethodPost, "/auth/code", strings.NewReader(body))
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return client.SendRequest(request)
}

func TestResendDoesNotResetSignInFailureLimit(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	failSignInTenTimes(s)

	response := postSignInCode(s, signInEmail, s.RequestCode(signInEmail))

	response.RequireError(api.ErrorCodeRateLimited)
	assert.Equal(t, "3600", response.Header.Get("Retry-After"))
}

func TestSignInFailureLimitEndsAfterOneHour(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	failSignInTenTimes(s)

	s.AdvanceTime(time.Hour)

	postSignInCode(s, signInEmail, s.RequestCode(signInEmail)).RequireStatus(http.StatusOK)
}

func TestSignInFailuresAreLimitedByIPAddress(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	for range 200 {
		postSignInCode(s, servertest.GenerateEmail(), wrongSignInCode).RequireError(api.ErrorCodeSignInCodeInvalid)
	}

	postSignInCode(s, servertest.GenerateEmail(), wrongSignInCode).RequireError(api.ErrorCodeRateLimited)
}

func TestRefusedResendKeepsPreviousCodeValid(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	for range 10 {
		s.RequestCode(signInEmail)
	}

	postSignInCodeRequest(s, signInEmail).RequireError(api.ErrorCodeRateLimited)

	postSignInCode(s, signInEmail, s.Mailbox.FindLatestCode(signInEmail)).RequireStatus(http.StatusOK)
}

func TestCompletedSignInsCountTowardNoLimit(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, allowTwoPendingSignIns)

	for range 25 {
		s.SignIn(signInEmail)
	}

	assert.Equal(t, 25, s.CountRows("sessions"))
}

func TestRetriesDuringMailOutageCountTowardNoLimit(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, allowTwoPendingSignIns, servertest.DiscardLogs)
	s.Mailbox.SetSendError(errors.New("connection refused"))
	for range 12 {
		postSignInCodeRequest(s, signInEmail).RequireError(api.ErrorCodeServiceUnavailable)
	}

	s.Mailbox.SetSendError(nil)

	postSignInCodeRequest(s, signInEmail).RequireStatus(http.StatusNoContent)
}

func TestForwardedForHeaderIsIgnoredByDefault(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, allowTwoPendingSignIns)
	postForwardedCodeRequest(s, "192.0.2.1").RequireStatus(http.StatusNoContent)
	postForwardedCodeRequest(s, "192.0.2.2").RequireStatus(http.StatusNoContent)

	postForwardedCodeRequest(s, "192.0.2.3").RequireError(api.ErrorCodeRateLimited)
}

func TestClientsBehindTrustedProxyHaveSeparateLimits(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, allowTwoPendingSignIns, func(dependencies *server.Dependencies) {
		dependencies.Settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
	})
	for range 2 {
		postForwardedCodeRequest(s, "192.0.2.1").RequireStatus(http.StatusNoContent)
	}

	postForwardedCodeRequest(s, "192.0.2.1").RequireError(api.ErrorCodeRateLimited)
	postForwardedCodeRequest(s, "192.0.2.2").RequireStatus(http.StatusNoContent)
}
