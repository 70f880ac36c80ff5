// Package ratelimit counts events in fixed windows in PostgreSQL, so a limit holds across replicas and restarts.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/postgres"
)

// Rule allows MaxEvents for each key in a window that starts with the key's first event.
type Rule struct {
	// Name is a unique plural noun phrase; it appears in the error.
	Name      string
	MaxEvents int
	Window    time.Duration
}

// AdmitEvent counts one event, and returns a rateLimited error if that exceeds the limit. It is atomic.
func (r Rule) AdmitEvent(ctx context.Context, db postgres.Querier, key string, now time.Time) error {
	var eventCount int
	var expiresAt time.Time
	err := db.QueryRow(ctx, `
		INSERT INTO rate_limits AS stored (key_hash, event_count, expires_at) VALUES ($1, 1, $3)
		ON CONFLICT (key_hash) DO UPDATE SET
			event_count = CASE WHEN stored.expires_at > $2 THEN stored.event_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
		RETURNING event_count, expires_at`,
		r.hashKey(key), now, now.Add(r.Window)).Scan(&eventCount, &expiresAt)
	if err != nil {
		return fmt.Errorf("count %s: %w", r.Name, err)
	}
	if eventCount > r.MaxEvents {
		return r.newLimitError(expiresAt.Sub(now))
	}
	return nil
}

// CountEvent counts one event that has already happened, whatever the limit. CheckLimit refuses the next one.
func (r Rule) CountEvent(ctx context.Context, db postgres.Querier, key string, now time.Time) error {
	if err := r.AdmitEvent(ctx, db, key, now); !apperror.HasCode(err, api.ErrorCodeRateLimited) {
		return err
	}
	return nil
}

// CancelEvent reverts one AdmitEvent, for an attempt that turned out to be legitimate.
func (r Rule) CancelEvent(ctx context.Context, db postgres.Querier, key string) error {
	_, err := db.Exec(ctx,
		`UPDATE rate_limits SET event_count = event_count - 1 WHERE key_hash = $1 AND event_count > 0`, r.hashKey(key))
	if err != nil {
		return fmt.Errorf("decrement %s: %w", r.Name, err)
	}
	return nil
}

// CheckLimit returns a rateLimited error if key has reached the limit. It writes nothing.
func (r Rule) CheckLimit(ctx context.Context, db postgres.Querier, key string, now time.Time) error {
	var expiresAt time.Time
	err := db.QueryRow(ctx,
		`SELECT expires_at FROM rate_limits WHERE key_hash = $1 AND event_count >= $2 AND expires_at > $3`,
		r.hashKey(key), r.MaxEvents, now).Scan(&expiresAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read %s: %w", r.Name, err)
	}
	return r.newLimitError(expiresAt.Sub(now))
}

// DeleteExpired deletes the counters whose window has ended.
func DeleteExpired(ctx context.Context, db postgres.Querier, now time.Time) error {
	if _, err := db.Exec(ctx, `DELETE FROM rate_limits WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("delete expired rate limits: %w", err)
	}
	return nil
}

func (r Rule) hashKey(key string) []byte {
	hash := sha256.Sum256([]byte(r.Name + "\n" + key))
	return hash[:]
}

func (r Rule) newLimitError(retryAfter time.Duration) error {
	return apperror.New(api.ErrorCodeRateLimited, "%s are limited to %d in %s", r.Name, r.MaxEvents, r.Window).
		WithLimit(r.MaxEvents).WithRetryAfter(retryAfter)
}
