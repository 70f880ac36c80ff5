package config

import (
	"net/netip"
	"slices"
	"time"

	"jornada/api"
)

// Settings holds the values that every entry point passes to the server.
type Settings struct {
	// SessionSecret signs session tokens and keys the hash of sign-in codes.
	SessionSecret string `env:"SESSION_SECRET,notEmpty"`
	// OperatorName is the organization that the terms and privacy pages name.
	OperatorName string `env:"OPERATOR_NAME" envDefault:"Jornada"`
	// OperatorEmail receives support tickets and upgrade requests, and appears on the public pages.
	OperatorEmail string `env:"OPERATOR_EMAIL,notEmpty"`
	// AllowedOrigins lists the browser origins that may call the API. The phone app needs none.
	AllowedOrigins []string `env:"ALLOWED_ORIGINS"`
	// TrustedProxies lists the ranges whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	// AddressFiles lists OpenAddresses CSV files that extend the bundled places file.
	AddressFiles []string `env:"ADDRESS_FILES"`
	// MaxAccountRequestsPerMinute limits one account on one replica.
	MaxAccountRequestsPerMinute int `env:"MAX_ACCOUNT_REQUESTS_PER_MINUTE" envDefault:"30000"`
	// MaxPendingSignInsPerIP limits the sign-ins that one IP address starts and does not complete in an hour.
	MaxPendingSignInsPerIP int `env:"MAX_PENDING_SIGN_INS_PER_IP" envDefault:"1000"`
	// ShutdownDelay is the time between failing the readiness probe and closing the listener.
	ShutdownDelay time.Duration `env:"SHUTDOWN_DELAY"`

	Providers []Provider `envPrefix:"OIDC"`
}

// Provider is one OpenID Connect provider.
type Provider struct {
	ID      string         `env:"ID,notEmpty"`
	Name    string         `env:"NAME,notEmpty"`
	Issuer  string         `env:"ISSUER,notEmpty"`
	IOS     ProviderClient `envPrefix:"IOS_"`
	Android ProviderClient `envPrefix:"ANDROID_"`
	Web     ProviderClient `envPrefix:"WEB_"`
}

// ProviderClient is the app's registration with a provider on one platform. An empty ClientID means none.
type ProviderClient struct {
	ClientID    string `env:"CLIENT_ID"`
	RedirectURI string `env:"REDIRECT_URI"`
}

// GetClient returns the registration for platform.
func (p Provider) GetClient(platform api.ClientPlatform) ProviderClient {
	switch platform {
	case api.ClientPlatformIos:
		return p.IOS
	case api.ClientPlatformAndroid:
		return p.Android
	default:
		return p.Web
	}
}

// ListClientIDs returns the client IDs of every platform.
func (p Provider) ListClientIDs() []string {
	clientIDs := []string{p.IOS.ClientID, p.Android.ClientID, p.Web.ClientID}
	return slices.DeleteFunc(clientIDs, func(clientID string) bool { return clientID == "" })
}
