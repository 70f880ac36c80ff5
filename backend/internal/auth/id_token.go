package auth

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/config"
)

// keyFetchErrorPrefix identifies a failure to fetch the provider's keys, which go-oidc reports only as text.
const keyFetchErrorPrefix = "failed to verify signature: fetching keys"

// go-oidc's default HTTP client has no timeout.
var providerHTTPClient = &http.Client{Timeout: 10 * time.Second}

// identity is what a valid ID token says about its user.
type identity struct {
	issuer          string
	subject         string
	email           string
	isEmailVerified bool
}

// idTokenVerifier checks the ID tokens of one provider.
type idTokenVerifier struct {
	provider config.Provider
	// discovered is set on first use, so an outage of the provider cannot stop the server from starting.
	discovered atomic.Pointer[oidc.IDTokenVerifier]
}

func (v *idTokenVerifier) verifyToken(ctx context.Context, rawToken, nonce string) (identity, error) {
	verifier, err := v.discoverProvider(ctx)
	if err != nil {
		return identity{}, err
	}
	token, err := verifier.Verify(ctx, rawToken)
	if err != nil && strings.HasPrefix(err.Error(), keyFetchErrorPrefix) {
		return identity{}, apperror.NewUnavailable("provider "+v.provider.ID, err)
	}
	if err != nil {
		return identity{}, newProviderTokenError("idToken is invalid: %.200s", err)
	}
	isOwnClientID := func(audience string) bool { return slices.Contains(v.provider.ListClientIDs(), audience) }
	if !slices.ContainsFunc(token.Audience, isOwnClientID) {
		return identity{}, newProviderTokenError("idToken has the audience of another app: %.200q", token.Audience)
	}
	if token.Nonce != nonce {
		return identity{}, newProviderTokenError("idToken was issued for another nonce")
	}

	var claims struct {
		Email string `json:"email"`
		// Apple may send this claim as a string.
		EmailVerified any `json:"email_verified"`
	}
	if err := token.Claims(&claims); err != nil || token.Subject == "" {
		return identity{}, newProviderTokenError("idToken has no subject or a malformed email")
	}
	return identity{
		issuer:          v.provider.Issuer,
		subject:         token.Subject,
		email:           claims.Email,
		isEmailVerified: claims.EmailVerified == true || claims.EmailVerified == "true",
	}, nil
}

func (v *idTokenVerifier) discoverProvider(ctx context.Context) (*oidc.IDTokenVerifier, error) {
	if verifier := v.discovered.Load(); verifier != nil {
		return verifier, nil
	}
	provider, err := oidc.NewProvider(oidc.ClientContext(ctx, providerHTTPClient), v.provider.Issuer)
	if err != nil {
		return nil, apperror.NewUnavailable("provider "+v.provider.ID, err)
	}
	// go-oidc accepts one audience and each platform has its own, so verifyToken checks the audience.
	verifier := provider.Verifier(&oidc.Config{SkipClientIDCheck: true})
	v.discovered.Store(verifier)
	return verifier, nil
}

func newProviderTokenError(format string, args ...any) error {
	return apperror.New(api.ErrorCodeProviderTokenInvalid, format, args...)
}
