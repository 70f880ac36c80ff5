// Package directorystore is the development stand-in for object storage.
package directorystore

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"

	"jornada/internal/objectstore"
)

// Store keeps each object as a file in one directory.
type Store struct {
	directory string
}

// New creates directory if it does not exist.
func New(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create object directory: %w", err)
	}
	return &Store{directory: directory}, nil
}

// PutObject implements objectstore.Store.
func (s *Store) PutObject(_ context.Context, key, _ string, content []byte) error {
	return os.WriteFile(s.getPath(key), content, 0o600)
}

// GetObject implements objectstore.Store.
func (s *Store) GetObject(_ context.Context, key string) ([]byte, error) {
	content, err := os.ReadFile(s.getPath(key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, objectstore.ErrNotFound
	}
	return content, err
}

// DeleteObject implements objectstore.Store.
func (s *Store) DeleteObject(_ context.Context, key string) error {
	if err := os.Remove(s.getPath(key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func (s *Store) getPath(key string) string {
	return filepath.Join(s.directory, url.PathEscape(key))
}
