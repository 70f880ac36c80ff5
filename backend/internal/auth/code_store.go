package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"jornada/api"
)

type storedCode struct {
	hash         []byte
	language     api.Language
	attemptCount int
	isUsed       bool
	expiresAt    time.Time
}

// DeleteCode deletes the code of a normalized email, which is the last row that holds a deleted user's address.
func DeleteCode(ctx context.Context, tx pgx.Tx, email string) error {
	if _, err := tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE email = $1`, email); err != nil {
		return fmt.Errorf("delete sign-in code: %w", err)
	}
	return nil
}

func saveCode(
	ctx context.Context, tx pgx.Tx, email string, hash []byte, language api.Language, expiresAt time.Time,
) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO sign_in_codes (email, code_hash, language, expires_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (email) DO UPDATE
		SET code_hash = $2, language = $3, expires_at = $4, attempt_count = 0, is_used = false`,
		email, hash, language, expiresAt)
	if err != nil {
		return fmt.Errorf("save sign-in code: %w", err)
	}
	return nil
}

// lockCode returns nil if email has no code.
func lockCode(ctx context.Context, tx pgx.Tx, email string) (*storedCode, error) {
	var code storedCode
	err := tx.QueryRow(ctx,
		`SELECT code_hash, language, attempt_count, is_used, expires_at FROM sign_in_codes WHERE email = $1 FOR UPDATE`,
		email).Scan(&code.hash, &code.language, &code.attemptCount, &code.isUsed, &code.expiresAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read sign-in code: %w", err)
	}
	return &code, nil
}

func incrementAttemptCount(ctx context.Context, tx pgx.Tx, email string) error {
	_, err := tx.Exec(ctx, `UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1`, email)
	if err != nil {
		return fmt.Errorf("count sign-in attempt: %w", err)
	}
	return nil
}

func markCodeUsed(ctx context.Context, tx pgx.Tx, email string) error {
	if _, err := tx.Exec(ctx, `UPDATE sign_in_codes SET is_used = true WHERE email = $1`, email); err != nil {
		return fmt.Errorf("mark sign-in code as used: %w", err)
	}
	return nil
}
