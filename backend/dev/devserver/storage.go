package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"
)

// storage is the database and the object directory of one run.
type storage struct {
	pool            *pgxpool.Pool
	objectDirectory string
	isTemporary     bool
}

// openStorage uses the database of databaseURL or, if isTemporary, a new one on the same server.
func openStorage(ctx context.Context, databaseURL url.URL, isTemporary bool) (*storage, error) {
	if isTemporary {
		databaseURL.Path = "/jornada_test_" + strings.ToLower(rand.Text())
	}
	pool, err := openDatabase(ctx, databaseURL.String())
	if err != nil {
		return nil, fmt.Errorf("start PostgreSQL and set DATABASE_URL to a role with CREATEDB, "+
			"such as postgres://user:password@localhost/jornada_dev\n%w", err)
	}
	objectDirectory := filepath.Join(os.TempDir(), pool.Config().ConnConfig.Database+"_objects")
	return &storage{pool: pool, objectDirectory: objectDirectory, isTemporary: isTemporary}, nil
}

// Close closes the pool and deletes temporary storage.
func (s *storage) Close() error {
	s.pool.Close()
	if !s.isTemporary {
		return nil
	}
	return errors.Join(dropDatabase(context.Background(), s.pool.Config().ConnString()), os.RemoveAll(s.objectDirectory))
}
