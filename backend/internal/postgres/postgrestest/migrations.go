package postgrestest

import (
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"

	"jornada/internal/postgres"
	"jornada/migrations"
)

// ReapplyMigrationsAfter rolls the schema back to version and migrates it again, so that the later migrations run on the
// test's data.
func ReapplyMigrationsAfter(t testing.TB, pool *pgxpool.Pool, version int64) {
	t.Helper()
	db := stdlib.OpenDBFromPool(pool)
	defer db.Close()
	provider, err := goose.NewProvider(goose.DialectPostgres, db, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), version)
	require.NoError(t, err)
	require.NoError(t, postgres.ApplyMigrations(t.Context(), pool))
}
