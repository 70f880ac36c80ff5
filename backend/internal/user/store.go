package user

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/postgres"
)

const selectUser = `
	SELECT id, email, display_name, language, distance_unit, muted_notification_types, created_at
	FROM users WHERE id = $1`

// Get returns the user of a session, or an unauthenticated error if the account was deleted meanwhile.
func Get(ctx context.Context, db postgres.Querier, userID uuid.UUID) (api.User, error) {
	return scanUser(db.QueryRow(ctx, selectUser, userID))
}

// Lock is Get with a row lock until tx ends. A transaction locks the user before the company.
func Lock(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (api.User, error) {
	return scanUser(tx.QueryRow(ctx, selectUser+` FOR NO KEY UPDATE`, userID))
}

// GetOrCreate returns the ID of the user with a normalized email. language applies only to a new user.
func GetOrCreate(
	ctx context.Context, tx pgx.Tx, email string, language api.Language, now time.Time,
) (uuid.UUID, error) {
	var userID uuid.UUID
	// DO NOTHING would return no row for an existing user.
	err := tx.QueryRow(ctx, `
		INSERT INTO users (id, auth_subject, email, display_name, language, created_at) VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (email) DO UPDATE SET language = users.language
		RETURNING id`,
		uuid.New(), rand.Text(), email, buildDefaultName(email), language, now).Scan(&userID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("create user: %w", err)
	}
	return userID, nil
}

// FindIDByEmail returns the ID of the user with a normalized email, or uuid.Nil.
func FindIDByEmail(ctx context.Context, db postgres.Querier, email string) (uuid.UUID, error) {
	var userID uuid.UUID
	err := db.QueryRow(ctx, `SELECT id FROM users WHERE email = $1`, email).Scan(&userID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, fmt.Errorf("find user: %w", err)
	}
	return userID, nil
}

// Update changes the fields that are present in update.
func Update(ctx context.Context, tx pgx.Tx, userID uuid.UUID, update api.AccountUpdate) error {
	_, err := tx.Exec(ctx, `
		UPDATE users SET
			display_name = coalesce($2, display_name),
			language = coalesce($3, language),
			distance_unit = coalesce($4, distance_unit),
			muted_notification_types = coalesce($5, muted_notification_types)
		WHERE id = $1`,
		userID, update.DisplayName, update.Language, update.DistanceUnit, update.MutedNotificationTypes)
	if err != nil {
		return fmt.Errorf("update user: %w", err)
	}
	return nil
}

// SetPushToken stores pushToken for one user only, so a shared phone stops receiving its previous user's notifications.
func SetPushToken(ctx context.Context, db postgres.Querier, userID uuid.UUID, pushToken string) error {
	_, err := db.Exec(ctx,
		`UPDATE users SET push_token = CASE WHEN id = $1 THEN $2 END WHERE id = $1 OR push_token = $2`, userID, pushToken)
	if err != nil {
		return fmt.Errorf("set push token: %w", err)
	}
	return nil
}

// ClearPushToken removes the user's push token.
func ClearPushToken(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE users SET push_token = NULL WHERE id = $1`, userID); err != nil {
		return fmt.Errorf("clear push token: %w", err)
	}
	return nil
}

// Delete deletes a user and, by cascade, their sessions, provider identities and support tickets.
func Delete(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM users WHERE id = $1`, userID); err != nil {
		return fmt.Errorf("delete user: %w", err)
	}
	return nil
}

func scanUser(row pgx.Row) (api.User, error) {
	var user api.User
	err := row.Scan(&user.ID, &user.Email, &user.DisplayName, &user.Language, &user.DistanceUnit,
		&user.MutedNotificationTypes, &user.CreatedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.User{}, apperror.New(api.ErrorCodeUnauthenticated, "the account was deleted")
	}
	if err != nil {
		return api.User{}, fmt.Errorf("read user: %w", err)
	}
	return user, nil
}
