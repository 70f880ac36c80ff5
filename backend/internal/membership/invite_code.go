package membership

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"unicode"
)

const (
	// inviteCodeAlphabet omits the look-alike characters 0, O, 1, I and L.
	inviteCodeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
	inviteCodeLength   = 6
)

func generateInviteCode() (string, error) {
	code := make([]byte, inviteCodeLength)
	for index := range code {
		number, err := rand.Int(rand.Reader, big.NewInt(int64(len(inviteCodeAlphabet))))
		if err != nil {
			return "", fmt.Errorf("generate invite code: %w", err)
		}
		code[index] = inviteCodeAlphabet[number.Int64()]
	}
	return string(code), nil
}

// normalizeInviteCode returns code in upper case, without spaces and hyphens.
func normalizeInviteCode(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, code)
}
