package main

import (
	"cmp"
	"flag"
	"log/slog"
	"net"
	"net/url"
	"strconv"

	"github.com/caarlos0/env/v11"

	"jornada/internal/config"
)

type options struct {
	DatabaseURL url.URL    `env:"DATABASE_URL" envDefault:"postgres:///jornada_dev"`
	HTTPAddress string     `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
	// PublicHost is this machine's address on the local network, for a phone.
	PublicHost string `env:"PUBLIC_HOST"`
	// PreviewURL is where the OIDC issuer redirects the browser preview.
	PreviewURL   string   `env:"PREVIEW_URL"`
	AddressFiles []string `env:"ADDRESS_FILES"`

	shouldSeed          bool
	isDatabaseTemporary bool
}

func parseOptions() (options, error) {
	parsed, err := env.ParseAs[options]()
	flag.BoolVar(&parsed.shouldSeed, "seed", true, "create the demo company and simulate its workers")
	flag.BoolVar(&parsed.isDatabaseTemporary, "temporary-database", false,
		"use a new database on the server of DATABASE_URL, and drop it on exit")
	flag.Parse()
	return parsed, err
}

// getPublicAddress returns the host and port at which an app reaches listener.
func (o options) getPublicAddress(listener net.Listener) string {
	port := listener.Addr().(*net.TCPAddr).Port
	return net.JoinHostPort(cmp.Or(o.PublicHost, "127.0.0.1"), strconv.Itoa(port))
}

func (o options) getPreviewURL() string {
	return cmp.Or(o.PreviewURL, "http://"+net.JoinHostPort(cmp.Or(o.PublicHost, "localhost"), "8082"))
}

func (o options) buildSettings(provider config.Provider) config.Settings {
	allowedOrigins := []string{"http://localhost:*", "http://127.0.0.1:*"}
	if o.PublicHost != "" {
		allowedOrigins = append(allowedOrigins, "http://"+net.JoinHostPort(o.PublicHost, "*"))
	}
	return config.Settings{
		SessionSecret:  "the session secret of the dev server",
		OperatorName:   "Jornada",
		OperatorEmail:  "operator@example.com",
		AllowedOrigins: allowedOrigins,
		AddressFiles:   o.AddressFiles,
		Providers:      []config.Provider{provider},
		// A load test requests thousands of codes from one address before it redeems them.
		MaxPendingSignInsPerIP:      100_000,
		MaxAccountRequestsPerMinute: 30_000,
	}
}
