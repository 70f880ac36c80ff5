// Package user stores user accounts.
package user

import (
	"net/mail"
	"strings"

	"jornada/internal/apperror"
)

const (
	maxEmailLength = 254
	maxNameLength  = 60
)

// NormalizeEmail returns email trimmed and in lower case, or an invalidRequest error.
func NormalizeEmail(email string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(email))
	address, err := mail.ParseAddress(normalized)
	_, domain, _ := strings.Cut(normalized, "@")
	// ParseAddress also accepts forms such as "Name <address>".
	if err != nil || address.Address != normalized || !strings.Contains(domain, ".") || len(normalized) > maxEmailLength {
		return "", apperror.NewInvalid("email", "email must be an address such as name@example.com, got %.100q", email)
	}
	return normalized, nil
}

// buildDefaultName returns the local part of email, which names the user until they create or join a company.
func buildDefaultName(email string) string {
	localPart, _, _ := strings.Cut(email, "@")
	characters := []rune(localPart)
	return string(characters[:min(len(characters), maxNameLength)])
}
