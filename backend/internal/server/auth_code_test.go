package server_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
)

const (
	signInEmail = "ana@example.com"
	// wrongSignInCode never matches, because a code has only digits.
	wrongSignInCode = "wrong!"
)

func postSignInCodeRequest(s *servertest.Server, email string) *servertest.Response {
	return s.NewClient().Post("/auth/code", api.SignInCodeRequest{Email: email})
}

func postSignInCode(s *servertest.Server, email, code string) *servertest.Response {
	return s.NewClient().Post("/auth/verify", api.SignInCodeVerification{Email: email, Code: code})
}

func TestSignInIgnoresCaseAndSurroundingSpacesOfEmail(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	expected := s.SignIn(signInEmail).GetAccount().User

	actual := s.SignIn("  Ana@Example.COM ").GetAccount().User

	assert.Equal(t, expected, actual)
}

func TestSendSignInCodeRejectsMalformedEmail(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	for _, email := range []string{"ana", "ana@example", "Ana <ana@example.com>", "ana@example.com\r\nBcc: b@example.com"} {
		problem := postSignInCodeRequest(s, email).RequireError(api.ErrorCodeInvalidRequest)
		assert.Equal(t, new("email"), problem.Field, email)
	}
}

func TestSendSignInCodeWritesInRequestedLanguage(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	s.NewClient().Post("/auth/code", api.SignInCodeRequest{Email: signInEmail, Language: new(api.LanguageEs)})

	assert.Regexp(t, `^\d{6} es tu código de Jornada$`, s.Mailbox.ListMessages(signInEmail)[0].Subject)
}

func TestNewUserTakesLanguageOfSignInCode(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	client := s.NewClient()
	client.Post("/auth/code", api.SignInCodeRequest{Email: signInEmail, Language: new(api.LanguageEs)})

	response := postSignInCode(s, signInEmail, s.Mailbox.FindLatestCode(signInEmail))

	client.Token = servertest.Decode[api.SessionToken](response).Token
	assert.Equal(t, api.LanguageEs, client.GetAccount().User.Language)
}

func TestSignInCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	firstCode, secondCode := s.RequestCode("first@example.com"), s.RequestCode("second@example.com")

	s.AdvanceTime(10*time.Minute - time.Second)
	postSignInCode(s, "first@example.com", firstCode).RequireStatus(http.StatusOK)
	s.AdvanceTime(time.Second)
	postSignInCode(s, "second@example.com", secondCode).RequireError(api.ErrorCodeSignInCodeExpired)
}

func TestSignInCodeWorksOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	code := s.RequestCode(signInEmail)

	actual := servertest.CountStatuses(8, func(int) *servertest.Response { return postSignInCode(s, signInEmail, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusGone: 7}, actual)
}

func TestSignInCodeWorksOnFifthAttempt(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	code := s.RequestCode(signInEmail)
	for range 4 {
		postSignInCode(s, signInEmail, wrongSignInCode).RequireError(api.ErrorCodeSignInCodeInvalid)
	}

	postSignInCode(s, signInEmail, code).RequireStatus(http.StatusOK)
}

func TestSignInCodeAllowsFiveAttemptsUnderConcurrency(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	code := s.RequestCode(signInEmail)

	actual := servertest.CountStatuses(8, func(int) *servertest.Response {
		return postSignInCode(s, signInEmail, wrongSignInCode)
	})

	assert.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusGone: 3}, actual)
	postSignInCode(s, signInEmail, code).RequireError(api.ErrorCodeSignInCodeExpired)
}

func TestSignInCodeIsBoundToItsEmail(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	postSignInCode(s, "other@example.com", s.RequestCode(signInEmail)).RequireError(api.ErrorCodeSignInCodeInvalid)
}

func TestSignInCodeHashDependsOnSessionSecret(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	code := s.RequestCode(signInEmail)
	s.Dependencies.Settings.SessionSecret = "another session secret"

	postSignInCode(s.StartReplica(), signInEmail, code).RequireError(api.ErrorCodeSignInCodeInvalid)
}

func TestWrongSignInCodeDoesNotRevealAccount(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.SignIn(signInEmail)
	s.AdvanceTime(time.Hour)

	withAccount := postSignInCode(s, signInEmail, wrongSignInCode)
	withoutAccount := postSignInCode(s, "unknown@example.com", wrongSignInCode)

	assert.JSONEq(t, string(withoutAccount.Body), string(withAccount.Body))
}

func TestSendSignInCodeReportsMailOutageAsRetryable(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, servertest.DiscardLogs)
	s.Mailbox.SetSendError(errors.New("connection refused"))

	response := postSignInCodeRequest(s, signInEmail)

	response.RequireError(api.ErrorCodeServiceUnavailable)
	assert.Equal(t, "5", response.Header.Get("Retry-After"))
}

func TestCleanupJobDeletesExpiredCredentials(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.SignIn(signInEmail).Post("/auth/nonce", nil).RequireStatus(http.StatusOK)
	s.SetTime(servertest.StartTime.AddDate(1, 0, 0))

	s.RunJobs()

	for _, table := range []string{"sessions", "sign_in_codes", "provider_nonces", "rate_limits"} {
		assert.Zero(t, s.CountRows(table), table)
	}
}
