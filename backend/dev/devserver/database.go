package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/internal/postgres"
)

const unknownDatabaseCode = "3D000"

// prepareDatabase returns a pool on the migrated database of databaseURL, which it creates if necessary.
func prepareDatabase(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := openOrCreateDatabase(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("start PostgreSQL and set DATABASE_URL to a role with CREATEDB, "+
			"such as postgres://user:password@localhost/jornada_dev\n%w", err)
	}
	if err := postgres.ApplyMigrations(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

func openOrCreateDatabase(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := postgres.OpenPool(ctx, databaseURL)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != unknownDatabaseCode {
		return pool, err
	}
	if err := createDatabase(ctx, databaseURL); err != nil {
		return nil, err
	}
	return postgres.OpenPool(ctx, databaseURL)
}

func createDatabase(ctx context.Context, databaseURL string) error {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	name := pgx.Identifier{config.ConnConfig.Database}.Sanitize()
	config.ConnConfig.Database = "postgres"
	conn, err := pgx.ConnectConfig(ctx, config.ConnConfig)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, "CREATE DATABASE "+name+" TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return nil
}
