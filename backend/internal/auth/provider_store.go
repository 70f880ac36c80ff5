package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/internal/postgres"
)

func insertNonce(ctx context.Context, db postgres.Querier, nonce string, expiresAt time.Time) error {
	_, err := db.Exec(ctx, `INSERT INTO provider_nonces (nonce, expires_at) VALUES ($1, $2)`, nonce, expiresAt)
	if err != nil {
		return fmt.Errorf("insert nonce: %w", err)
	}
	return nil
}

func redeemNonce(ctx context.Context, tx pgx.Tx, nonce string, now time.Time) error {
	result, err := tx.Exec(ctx, `DELETE FROM provider_nonces WHERE nonce = $1 AND expires_at > $2`, nonce, now)
	if err != nil {
		return fmt.Errorf("redeem nonce: %w", err)
	}
	if result.RowsAffected() == 0 {
		return newProviderTokenError("nonce is unknown, was used, or is older than %s", nonceLifetime)
	}
	return nil
}

// findUserIDByIdentity returns uuid.Nil for a new identity.
func findUserIDByIdentity(ctx context.Context, tx pgx.Tx, verified identity) (uuid.UUID, error) {
	var userID uuid.UUID
	err := tx.QueryRow(ctx, `SELECT user_id FROM provider_identities WHERE issuer = $1 AND subject = $2`,
		verified.issuer, verified.subject).Scan(&userID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, fmt.Errorf("find provider identity: %w", err)
	}
	return userID, nil
}

func insertIdentity(ctx context.Context, tx pgx.Tx, verified identity, userID uuid.UUID) error {
	_, err := tx.Exec(ctx,
		`INSERT INTO provider_identities (issuer, subject, user_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
		verified.issuer, verified.subject, userID)
	if err != nil {
		return fmt.Errorf("insert provider identity: %w", err)
	}
	return nil
}
