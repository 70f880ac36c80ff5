package config_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/internal/config"
)

var requiredVariables = []string{
	"DATABASE_URL=postgres:///jornada",
	"SESSION_SECRET=0123456789abcdef0123456789abcdef",
	"OPERATOR_EMAIL=operator@example.com",
	"SMTP_HOST=smtp.example.com",
	"SMTP_FROM=jornada@example.com",
}

func loadConfig(variables ...string) (config.Config, error) {
	return config.Load(slices.Concat(requiredVariables, variables))
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load([]string{"SESSION_SECRET="})

	for _, variable := range requiredVariables {
		name, _, _ := strings.Cut(variable, "=")
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadHasSafeDefaults(t *testing.T) {
	actual, err := loadConfig()

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", actual.HTTPAddress)
	assert.Equal(t, "starttls", actual.SMTP.Encryption)
	assert.Empty(t, actual.MetricsAddress)
	assert.Empty(t, actual.AllowedOrigins)
	assert.Empty(t, actual.TrustedProxies)
}

func TestLoadReadsNumberedProviders(t *testing.T) {
	actual, err := loadConfig("OIDC_0_ID=example", "OIDC_0_NAME=Example", "OIDC_0_ISSUER=https://id.example.com",
		"OIDC_0_IOS_CLIENT_ID=ios-client", "OIDC_0_IOS_REDIRECT_URI=jornada://oauth")

	require.NoError(t, err)
	assert.Equal(t, []config.Provider{{
		ID: "example", Name: "Example", Issuer: "https://id.example.com",
		IOS: config.ProviderClient{ClientID: "ios-client", RedirectURI: "jornada://oauth"},
	}}, actual.Providers)
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	provider := []string{"OIDC_0_ID=example", "OIDC_0_NAME=Example", "OIDC_0_ISSUER=https://id.example.com"}

	for expected, variables := range map[string][]string{
		"SESSION_SECRET must have at least 32 characters, got 5": {"SESSION_SECRET=short"},
		"OPERATOR_EMAIL":                  {"OPERATOR_EMAIL=operator"},
		"MAX_ACCOUNT_REQUESTS_PER_MINUTE": {"MAX_ACCOUNT_REQUESTS_PER_MINUTE=0"},
		"MAX_PENDING_SIGN_INS_PER_IP":     {"MAX_PENDING_SIGN_INS_PER_IP=0"},
		"S3_ACCESS_KEY_ID":                {"S3_BUCKET=photos"},
		"OIDC_0_ISSUER":                   provider[:2],
		"OIDC_0_<PLATFORM>_CLIENT_ID":     provider,
		"REDIRECT_URI":                    append(provider, "OIDC_0_IOS_CLIENT_ID=ios-client"),
	} {
		_, err := loadConfig(variables...)
		assert.ErrorContains(t, err, expected)
	}
}
