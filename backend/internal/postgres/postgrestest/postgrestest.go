// Package postgrestest gives each test its own migrated database on the server that DATABASE_URL names.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"hash/crc32"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"jornada/internal/postgres"
	"jornada/migrations"
)

// These two limits keep the suite under PostgreSQL's default of 100 connections on a machine with many cores.
const (
	maxConcurrentTests = 6
	maxPoolConnections = "5"
)

// The first key of each advisory lock. The second key is the hash of the migrations, or the index of a permit.
const (
	templateUsageLock    = 1
	templateCreationLock = 2
	permitLock           = 3
)

// NewPool returns a pool on a new database. A parallel test must call t.Parallel first.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	return OpenPool(t, CreateDatabase(t))
}

// OpenPool returns a pool that is closed when the test ends.
func OpenPool(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := postgres.OpenPool(context.Background(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// CreateDatabase clones the migrated template and returns the URL of the clone, which is dropped when the test ends.
// Tests of all processes share the template, and the last one to end drops it.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	conn := connectWithPermit(t)
	templateName := acquireTemplate(t, conn)
	name := "jornada_test_" + strings.ToLower(rand.Text())
	execute(t, conn, fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s", name, templateName))
	t.Cleanup(func() { dropDatabase(t, conn, name) })

	databaseURL := buildURL(t, name)
	query := databaseURL.Query()
	query.Set("pool_max_conns", maxPoolConnections)
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String()
}

// dropDatabase avoids WITH (FORCE), which fails for a role that is not a superuser while autovacuum is connected.
func dropDatabase(t testing.TB, conn *pgx.Conn, name string) {
	execute(t, conn, `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user`, name)
	execute(t, conn, "DROP DATABASE "+name)
}

func acquireTemplate(t testing.TB, conn *pgx.Conn) string {
	hash := hashMigrations(t)
	name := fmt.Sprintf("jornada_test_template_%x", hash)

	execute(t, conn, "SELECT pg_advisory_lock_shared($1, $2)", templateUsageLock, hash)
	t.Cleanup(func() {
		execute(t, conn, "SELECT pg_advisory_unlock_shared($1, $2)", templateUsageLock, hash)
		if queryBool(t, conn, "SELECT pg_try_advisory_lock($1, $2)", templateUsageLock, hash) {
			execute(t, conn, "DROP DATABASE IF EXISTS "+name)
		}
	})

	execute(t, conn, "SELECT pg_advisory_lock($1, $2)", templateCreationLock, hash)
	defer execute(t, conn, "SELECT pg_advisory_unlock($1, $2)", templateCreationLock, hash)
	if !queryBool(t, conn, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name) {
		createTemplate(t, conn, name)
	}
	return name
}

// createTemplate migrates under a temporary name, so an interrupted run leaves no incomplete template.
func createTemplate(t testing.TB, conn *pgx.Conn, name string) {
	temporaryName := name + "_incomplete"
	execute(t, conn, "DROP DATABASE IF EXISTS "+temporaryName)
	execute(t, conn, "CREATE DATABASE "+temporaryName+" TEMPLATE template0 ENCODING 'UTF8'")
	defer execute(t, conn, "DROP DATABASE IF EXISTS "+temporaryName)

	pool, err := postgres.OpenPool(context.Background(), buildURL(t, temporaryName).String())
	require.NoError(t, err)
	err = postgres.ApplyMigrations(context.Background(), pool)
	pool.Close()
	require.NoError(t, err)
	execute(t, conn, fmt.Sprintf("ALTER DATABASE %s RENAME TO %s", temporaryName, name))
}

// hashMigrations returns a value that fits the signed 32-bit key of an advisory lock.
func hashMigrations(t testing.TB) uint32 {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	hash := crc32.NewIEEE()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		hash.Write(content)
	}
	return hash.Sum32() >> 1
}

func buildURL(t testing.TB, databaseName string) *url.URL {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///"))
	require.NoError(t, err, "DATABASE_URL must be a postgres:// URL")
	databaseURL.Path = "/" + databaseName
	return databaseURL
}

func execute(t testing.TB, conn *pgx.Conn, sql string, args ...any) {
	t.Helper()
	_, err := conn.Exec(context.Background(), sql, args...)
	require.NoError(t, err, sql)
}

func queryBool(t testing.TB, conn *pgx.Conn, sql string, args ...any) bool {
	t.Helper()
	var result bool
	require.NoError(t, conn.QueryRow(context.Background(), sql, args...).Scan(&result), sql)
	return result
}
