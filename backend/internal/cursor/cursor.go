// Package cursor encodes the sort key of a page's last row as an opaque string, for keyset pagination.
package cursor

import (
	"encoding/base64"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"jornada/internal/apperror"
)

// Encode returns the cursor of a row in a list that is ordered by a text value and then by ID.
func Encode(sortValue string, id uuid.UUID) string {
	return base64.RawURLEncoding.EncodeToString(append(id[:], sortValue...))
}

// Decode is the inverse of Encode. The returned sortValue is valid PostgreSQL text.
func Decode(encoded string) (sortValue string, id uuid.UUID, err error) {
	decoded, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil || len(decoded) < len(id) {
		return "", uuid.Nil, newInvalidCursorError(encoded)
	}
	sortValue = string(decoded[len(id):])
	if !utf8.ValidString(sortValue) || strings.ContainsRune(sortValue, 0) {
		return "", uuid.Nil, newInvalidCursorError(encoded)
	}
	return sortValue, uuid.UUID(decoded[:len(id)]), nil
}

// EncodeTime returns the cursor of a row in a list that is ordered by time and then by ID.
func EncodeTime(sortTime time.Time, id uuid.UUID) string {
	return Encode(sortTime.UTC().Format(time.RFC3339Nano), id)
}

// DecodeTime is the inverse of EncodeTime.
func DecodeTime(encoded string) (time.Time, uuid.UUID, error) {
	sortValue, id, err := Decode(encoded)
	if err != nil {
		return time.Time{}, uuid.Nil, err
	}
	sortTime, err := time.Parse(time.RFC3339Nano, sortValue)
	if err != nil {
		return time.Time{}, uuid.Nil, newInvalidCursorError(encoded)
	}
	return sortTime, id, nil
}

func newInvalidCursorError(encoded string) error {
	return apperror.NewInvalid("cursor", "cursor must be the nextCursor of a previous page, got %q", encoded)
}
