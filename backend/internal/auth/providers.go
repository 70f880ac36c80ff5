package auth

import (
	"context"
	"crypto/rand"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/clock"
	"jornada/internal/config"
	"jornada/internal/ratelimit"
	"jornada/internal/user"
)

const nonceLifetime = 10 * time.Minute

// Providers signs users in with the ID token of an OpenID Connect provider.
type Providers struct {
	pool           *pgxpool.Pool
	clock          clock.Clock
	sessions       *Sessions
	verifiers      []*idTokenVerifier
	pendingSignIns ratelimit.Rule
}

// NewProviders returns the service.
func NewProviders(pool *pgxpool.Pool, clock clock.Clock, sessions *Sessions, settings config.Settings) *Providers {
	verifiers := make([]*idTokenVerifier, len(settings.Providers))
	for index, provider := range settings.Providers {
		verifiers[index] = &idTokenVerifier{provider: provider}
	}
	return &Providers{
		pool:           pool,
		clock:          clock,
		sessions:       sessions,
		verifiers:      verifiers,
		pendingSignIns: newPendingSignInRule(settings.MaxPendingSignInsPerIP),
	}
}

// ListProviders returns the providers that have a client ID for platform.
func (p *Providers) ListProviders(platform api.ClientPlatform) []api.AuthProvider {
	providers := []api.AuthProvider{}
	for _, verifier := range p.verifiers {
		if client := verifier.provider.GetClient(platform); client.ClientID != "" {
			providers = append(providers, api.AuthProvider{
				ID:          verifier.provider.ID,
				Name:        verifier.provider.Name,
				Issuer:      verifier.provider.Issuer,
				ClientID:    client.ClientID,
				RedirectURI: client.RedirectURI,
			})
		}
	}
	return providers
}

// CreateNonce returns a value that SignIn accepts once, so an ID token cannot be replayed.
func (p *Providers) CreateNonce(ctx context.Context, clientIP string) (string, error) {
	now := p.clock.Now()
	if err := p.pendingSignIns.AdmitEvent(ctx, p.pool, clientIP, now); err != nil {
		return "", err
	}
	nonce := rand.Text()
	return nonce, insertNonce(ctx, p.pool, nonce, now.Add(nonceLifetime))
}

// SignIn verifies an ID token and returns a session token.
func (p *Providers) SignIn(ctx context.Context, input api.ProviderTokenVerification, clientIP string) (string, error) {
	index := slices.IndexFunc(p.verifiers, func(v *idTokenVerifier) bool { return v.provider.ID == input.ProviderID })
	if index < 0 {
		return "", apperror.NewInvalid("providerId", "providerId must name a configured provider, got %q", input.ProviderID)
	}
	verified, err := p.verifiers[index].verifyToken(ctx, input.IDToken, input.Nonce)
	if err != nil {
		return "", err
	}

	language := api.LanguageEn
	if input.Language != nil {
		language = *input.Language
	}
	now := p.clock.Now()
	var token string
	err = pgx.BeginFunc(ctx, p.pool, func(tx pgx.Tx) error {
		if err := redeemNonce(ctx, tx, input.Nonce, now); err != nil {
			return err
		}
		userID, err := resolveUser(ctx, tx, verified, language, now)
		if err != nil {
			return err
		}
		token, err = p.sessions.createSession(ctx, tx, userID, now)
		return err
	})
	if err != nil {
		return "", err
	}
	return token, p.pendingSignIns.CancelEvent(ctx, p.pool, clientIP)
}

// resolveUser returns the user of a known identity. A new identity is linked to the user with its email, but only if the
// provider verified that email: otherwise anyone could claim another person's account.
func resolveUser(
	ctx context.Context, tx pgx.Tx, verified identity, language api.Language, now time.Time,
) (uuid.UUID, error) {
	userID, err := findUserIDByIdentity(ctx, tx, verified)
	if err != nil || userID != uuid.Nil {
		return userID, err
	}
	email, err := user.NormalizeEmail(verified.email)
	if err != nil || !verified.isEmailVerified {
		return uuid.Nil, apperror.New(api.ErrorCodeProviderEmailUnverified, "idToken has no verified email")
	}
	if userID, err = user.GetOrCreate(ctx, tx, email, language, now); err != nil {
		return uuid.Nil, err
	}
	return userID, insertIdentity(ctx, tx, verified, userID)
}
