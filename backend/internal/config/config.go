// Package config reads the server's configuration from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	netmail "net/mail"

	"github.com/caarlos0/env/v11"

	"jornada/internal/mail"
)

const minSessionSecretLength = 32

// Database is the configuration of the commands that need only PostgreSQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config is the configuration of the production server.
type Config struct {
	Database
	Settings
	HTTPAddress string `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	// MetricsAddress is empty when metrics are not served.
	MetricsAddress string          `env:"METRICS_ADDR"`
	LogLevel       slog.Level      `env:"LOG_LEVEL" envDefault:"info"`
	SMTP           mail.SMTPConfig `envPrefix:"SMTP_"`
	S3             S3              `envPrefix:"S3_"`
}

// S3 names the bucket for photos. An empty Bucket turns photos off.
type S3 struct {
	Endpoint        string `env:"ENDPOINT"`
	Region          string `env:"REGION"`
	Bucket          string `env:"BUCKET"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

// Load parses variables in the form of os.Environ. Its error names every variable that is missing.
func Load(variables []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(variables)})
	if err != nil {
		return Config{}, err
	}
	err = errors.Join(validateSettings(config.Settings), validateS3(config.S3), validateProviders(config.Providers))
	return config, err
}

// LoadDatabase is Load for DATABASE_URL alone.
func LoadDatabase(variables []string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: env.ToMap(variables)})
}

func validateSettings(settings Settings) error {
	if len(settings.SessionSecret) < minSessionSecretLength {
		return fmt.Errorf("SESSION_SECRET must have at least %d characters, got %d",
			minSessionSecretLength, len(settings.SessionSecret))
	}
	address, err := netmail.ParseAddress(settings.OperatorEmail)
	if err != nil || address.Address != settings.OperatorEmail {
		return fmt.Errorf("OPERATOR_EMAIL must be an address such as name@example.com, got %q", settings.OperatorEmail)
	}
	if settings.MaxAccountRequestsPerMinute < 1 {
		return fmt.Errorf("MAX_ACCOUNT_REQUESTS_PER_MINUTE must be positive, got %d", settings.MaxAccountRequestsPerMinute)
	}
	if settings.MaxPendingSignInsPerIP < 1 {
		return fmt.Errorf("MAX_PENDING_SIGN_INS_PER_IP must be positive, got %d", settings.MaxPendingSignInsPerIP)
	}
	return nil
}

func validateS3(s3 S3) error {
	isComplete := s3.Bucket != "" && s3.Region != "" && s3.AccessKeyID != "" && s3.SecretAccessKey != ""
	if s3 != (S3{}) && !isComplete {
		return errors.New("S3_BUCKET, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together")
	}
	return nil
}

func validateProviders(providers []Provider) error {
	for index, provider := range providers {
		for _, client := range []ProviderClient{provider.IOS, provider.Android, provider.Web} {
			if (client.ClientID == "") != (client.RedirectURI == "") {
				return fmt.Errorf("OIDC_%d_<PLATFORM>_CLIENT_ID and its REDIRECT_URI must be set together", index)
			}
		}
		if len(provider.ListClientIDs()) == 0 {
			return fmt.Errorf("OIDC_%d_<PLATFORM>_CLIENT_ID must be set for IOS, ANDROID or WEB", index)
		}
	}
	return nil
}
