// Package oidcissuer is a local OpenID Connect provider that signs in any email address.
package oidcissuer

import (
	_ "embed"
	"fmt"
	"html/template"
	"net/http"
	"sync"

	"github.com/golang-jwt/jwt/v5"
	"github.com/oauth2-proxy/mockoidc"

	"jornada/internal/config"
)

// The values that an app uses with this provider.
const (
	ProviderID = "test"
	ClientID   = "jornada-dev"
	// PathPrefix starts the path of every endpoint.
	PathPrefix = mockoidc.IssuerBase

	phoneRedirectURI = "jornada://oauth"
)

//go:embed sign_in.gohtml
var signInPageSource string

var signInPage = template.Must(template.New("signIn").Parse(signInPageSource))

// Issuer is mockoidc with a sign-in page and support for a public client.
type Issuer struct {
	// mutex serializes requests, because mockoidc's session store is a plain map.
	mutex sync.Mutex
	mock  *mockoidc.MockOIDC
	mux   *http.ServeMux
}

// New returns the handler of a provider that its clients reach at address, a host and port.
func New(address string) (*Issuer, error) {
	mock, err := mockoidc.NewServer(nil)
	if err != nil {
		return nil, fmt.Errorf("create OIDC issuer: %w", err)
	}
	mock.ClientID = ClientID
	// mockoidc derives its URLs from Server.Addr.
	mock.Server = &http.Server{Addr: address}

	issuer := &Issuer{mock: mock, mux: http.NewServeMux()}
	issuer.mux.HandleFunc(mockoidc.DiscoveryEndpoint, mock.Discovery)
	issuer.mux.HandleFunc(mockoidc.JWKSEndpoint, mock.JWKS)
	issuer.mux.HandleFunc(mockoidc.AuthorizationEndpoint, issuer.authorizeUser)
	issuer.mux.HandleFunc(mockoidc.TokenEndpoint, issuer.exchangeCode)
	return issuer, nil
}

// BuildProvider returns the server's configuration for this provider.
func (i *Issuer) BuildProvider(webRedirectURI string) config.Provider {
	phoneClient := config.ProviderClient{ClientID: ClientID, RedirectURI: phoneRedirectURI}
	return config.Provider{
		ID:      ProviderID,
		Name:    "Test provider",
		Issuer:  i.mock.Issuer(),
		IOS:     phoneClient,
		Android: phoneClient,
		Web:     config.ProviderClient{ClientID: ClientID, RedirectURI: webRedirectURI},
	}
}

// SignToken returns an ID token with arbitrary claims.
func (i *Issuer) SignToken(claims jwt.Claims) (string, error) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return i.mock.Keypair.SignJWT(claims)
}

func (i *Issuer) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.mux.ServeHTTP(w, r)
}

// authorizeUser asks for an email address, unless the request has one in login_hint.
func (i *Issuer) authorizeUser(w http.ResponseWriter, r *http.Request) {
	email := r.FormValue("login_hint")
	if email == "" {
		if err := signInPage.Execute(w, nil); err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
		}
		return
	}
	// A new queue drops the user of an earlier request that mockoidc refused.
	i.mock.UserQueue = &mockoidc.UserQueue{}
	i.mock.QueueUser(&mockoidc.MockUser{Subject: email, Email: email, EmailVerified: true})
	i.mock.Authorize(w, r)
}

// exchangeCode supplies the client secret that mockoidc requires. A phone has none: PKCE protects its code.
func (i *Issuer) exchangeCode(w http.ResponseWriter, r *http.Request) {
	if err := r.ParseForm(); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	r.Form.Set("client_secret", i.mock.ClientSecret)
	i.mock.Token(w, r)
}
