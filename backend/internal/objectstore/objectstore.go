// Package objectstore stores files under keys that the server generates.
package objectstore

import (
	"context"
	"errors"
)

// ErrNotFound is returned by GetObject for a key that has no object.
var ErrNotFound = errors.New("object not found")

// Store is a bucket of objects. Each method returns within a bounded time, also when the storage server hangs.
type Store interface {
	PutObject(ctx context.Context, key, contentType string, content []byte) error
	GetObject(ctx context.Context, key string) ([]byte, error)
	// DeleteObject also succeeds for a key that has no object.
	DeleteObject(ctx context.Context, key string) error
}
