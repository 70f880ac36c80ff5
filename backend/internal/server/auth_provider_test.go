package server_test

import (
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"jornada/api"
	"jornada/dev/oidcissuer"
	"jornada/internal/config"
	"jornada/internal/server"
	"jornada/internal/server/servertest"
)

const androidClientID = "jornada-android"

// providerFixture is a server with one provider, which has clients for Android and the web.
type providerFixture struct {
	*servertest.Server
	issuer       *oidcissuer.Issuer
	issuerServer *httptest.Server
	provider     config.Provider
}

func newProviderFixture(t *testing.T) providerFixture {
	issuerServer := httptest.NewUnstartedServer(nil)
	issuer, err := oidcissuer.New(issuerServer.Listener.Addr().String())
	require.NoError(t, err)
	issuerServer.Config.Handler = issuer
	issuerServer.Start()
	t.Cleanup(issuerServer.Close)

	provider := issuer.BuildProvider(issuerServer.URL + "/callback")
	provider.IOS, provider.Android.ClientID = config.ProviderClient{}, androidClientID
	s := servertest.New(t, servertest.DiscardLogs, func(dependencies *server.Dependencies) {
		dependencies.Settings.Providers = []config.Provider{provider}
	})
	return providerFixture{Server: s, issuer: issuer, issuerServer: issuerServer, provider: provider}
}

func (f providerFixture) createNonce() string {
	return servertest.Decode[api.AuthNonce](f.NewClient().Post("/auth/nonce", nil)).Nonce
}

// buildVerification returns a request whose ID token is valid except for overrides.
func (f providerFixture) buildVerification(overrides jwt.MapClaims) api.ProviderTokenVerification {
	nonce := f.createNonce()
	claims := jwt.MapClaims{
		"iss": f.provider.Issuer, "aud": androidClientID, "sub": "subject-1", "nonce": nonce,
		"exp": time.Now().Add(time.Hour).Unix(), "email": signInEmail, "email_verified": true,
	}
	maps.Copy(claims, overrides)
	idToken, err := f.issuer.SignToken(claims)
	require.NoError(f.T, err)
	return api.ProviderTokenVerification{ProviderID: f.provider.ID, IDToken: idToken, Nonce: nonce}
}

func (f providerFixture) postVerification(verification api.ProviderTokenVerification) *servertest.Response {
	return f.NewClient().Post("/auth/provider", verification)
}

func (f providerFixture) signInUser(verification api.ProviderTokenVerification) api.User {
	client := f.NewClient()
	client.Token = servertest.Decode[api.SessionToken](f.postVerification(verification)).Token
	return client.GetAccount().User
}

func TestProviderSignInCompletesCodeFlowWithPKCE(t *testing.T) {
	t.Parallel()
	f := newProviderFixture(t)
	listed := servertest.Decode[api.AuthProviderList](f.NewClient().Get("/auth/providers?platform=web")).Providers[0]
	discovered, err := oidc.NewProvider(t.Context(), listed.Issuer)
	require.NoError(t, err)
	app := oauth2.Config{
		ClientID: listed.ClientID, RedirectURL: listed.RedirectURI,
		Endpoint: discovered.Endpoint(), Scopes: []string{"openid", "email"},
	}
	nonce, codeVerifier := f.createNonce(), oauth2.GenerateVerifier()

	authorization := httptest.NewRecorder()
	f.issuer.ServeHTTP(authorization, httptest.NewRequest(http.MethodGet, app.AuthCodeURL("state",
		oidc.Nonce(nonce), oauth2.S256ChallengeOption(codeVerifier), oauth2.SetAuthURLParam("login_hint", signInEmail)), nil))
	redirect, err := authorization.Result().Location()
	require.NoError(t, err)
	tokens, err := app.Exchange(t.Context(), redirect.Query().Get("code"), oauth2.VerifierOption(codeVerifier))
	require.NoError(t, err)
	user := f.signInUser(api.ProviderTokenVerification{
		ProviderID: listed.ID, IDToken: tokens.Extra("id_token").(string), Nonce: nonce,
	})

	assert.Equal(t, signInEmail, user.Email)
}

func TestListAuthProvidersOmitsProviderWithoutClientForPlatform(t *testing.T) {
	t.Parallel()
	f := newProviderFixture(t)

	list := servertest.Decode[api.AuthProviderList](f.NewClient().Get("/auth/providers?platform=ios"))

	assert.Empty(t, list.Providers)
}

func TestProviderSignInRejectsInvalidToken(t *testing.T) {
	t.Parallel()
	f := newProviderFixture(t)

	for expectedDetail, overrides := range map[string]jwt.MapClaims{
		"audience":           {"aud": "another-app"},
		"expired":            {"exp": time.Now().Add(-time.Minute).Unix()},
		"another nonce":      {"nonce": f.createNonce()},
		"different provider": {"iss": "https://issuer.example.com"},
		"no subject":         {"sub": ""},
	} {
		problem := f.postVerification(f.buildVerification(overrides)).RequireError(api.ErrorCodeProviderTokenInvalid)
		assert.Contains(t, problem.Detail, expectedDetail)
	}
}

func TestProviderSignInRejectsAlteredSignature(t *testing.T) {
	t.Parallel()
	f := newProviderFixture(t)
	verification := f.buildVerification(nil)

	verification.IDToken = verification.IDToken[:len(verification.IDToken)-10] + "AAAAAAAAAA"

	f.postVerification(verification).RequireError(api.ErrorCodeProviderTokenInvalid)
}

func TestProviderSignInRejectsReplayedToken(t *testing.T) {
	t.Parallel()
	f := newProviderFixture(t)
	verification := f.buildVerification(nil)
	f.signInUser(verification)

	f.postVerification(verification).RequireError(api.ErrorCodeProviderTokenInvalid)
}

func TestProviderSignInRejectsExpiredNonce(t *testing.T) {
	t.Parallel()
	f := newProviderFixture(t)
	verification := f.buildVerification(nil)

	f.AdvanceTime(10 * time.Minute)

	f.postVerification(verification).RequireError(api.ErrorCodeProviderTokenInvalid)
}

func TestProviderSignInRejectsUnknownProvider(t *testing.T) {
	t.Parallel()
	f := newProviderFixture(t)
	verification := f.buildVerification(nil)

	verification.ProviderID = "unknown"

	f.postVerification(verification).RequireError(api.ErrorCodeInvalidRequest)
}

func TestProviderSignInRejectsUnverifiedEmail(t *testing.T) {
	t.Parallel()
	f := newProviderFixture(t)
	f.SignIn(signInEmail)

	for _, claim := range []any{false, "false", nil} {
		verification := f.buildVerification(jwt.MapClaims{"email_verified": claim})
		f.postVerification(verification).RequireError(api.ErrorCodeProviderEmailUnverified)
	}
}

func TestProviderSignInLinksVerifiedEmailToExistingAccount(t *testing.T) {
	t.Parallel()
	f := newProviderFixture(t)
	expected := f.SignIn(signInEmail).GetAccount().User

	actual := f.signInUser(f.buildVerification(jwt.MapClaims{"email": "ANA@example.com", "email_verified": "true"}))

	assert.Equal(t, expected.ID, actual.ID)
}

func TestProviderSignInGivesNewUserRequestedLanguage(t *testing.T) {
	t.Parallel()
	f := newProviderFixture(t)
	verification := f.buildVerification(nil)

	verification.Language = new(api.LanguageEs)

	assert.Equal(t, api.LanguageEs, f.signInUser(verification).Language)
}

func TestProviderIdentityKeepsItsAccountAfterEmailChange(t *testing.T) {
	t.Parallel()
	f := newProviderFixture(t)
	expected := f.signInUser(f.buildVerification(nil))

	actual := f.signInUser(f.buildVerification(jwt.MapClaims{"email": "changed@example.com"}))

	assert.Equal(t, expected.ID, actual.ID)
}

func TestProviderSignInReportsUnreachableIssuerAsRetryable(t *testing.T) {
	t.Parallel()
	f := newProviderFixture(t)
	verification := f.buildVerification(nil)

	f.issuerServer.Close()

	f.postVerification(verification).RequireError(api.ErrorCodeServiceUnavailable)
}

func TestProviderSignInReportsUnreachableKeysAsRetryable(t *testing.T) {
	t.Parallel()
	f := newProviderFixture(t)
	verification := f.buildVerification(nil)
	// A malformed token makes the server read the discovery document, but not the keys.
	malformed := verification
	malformed.IDToken = "malformed"
	f.postVerification(malformed).RequireError(api.ErrorCodeProviderTokenInvalid)

	f.issuerServer.Close()

	f.postVerification(verification).RequireError(api.ErrorCodeServiceUnavailable)
}
