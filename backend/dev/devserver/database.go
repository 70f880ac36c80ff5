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

// openDatabase returns a pool on the database of databaseURL, which it creates if necessary.
func openDatabase(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := postgres.OpenPool(ctx, databaseURL)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != unknownDatabaseCode {
		return pool, err
	}
	if err := executeOnServer(ctx, databaseURL, "CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return nil, err
	}
	return postgres.OpenPool(ctx, databaseURL)
}

func dropDatabase(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s")
}

// executeOnServer runs sqlFormat, with the database's name in place of %s, from the server's maintenance database.
func executeOnServer(ctx context.Context, databaseURL, sqlFormat string) error {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	sql := fmt.Sprintf(sqlFormat, pgx.Identifier{config.ConnConfig.Database}.Sanitize())
	config.ConnConfig.Database = "postgres"
	conn, err := pgx.ConnectConfig(ctx, config.ConnConfig)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, sql); err != nil {
		return fmt.Errorf("%s: %w", sql, err)
	}
	return nil
}
