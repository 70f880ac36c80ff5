package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/internal/postgres"
	"jornada/internal/timezone"
)

type session struct {
	caller    Caller
	expiresAt time.Time
}

// DeleteSession ends a session.
func DeleteSession(ctx context.Context, tx pgx.Tx, sessionID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, sessionID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// DeleteExpired deletes the sessions, sign-in codes and nonces that expired over a day before now. Until then an
// expired code is reported as expired instead of wrong.
func DeleteExpired(ctx context.Context, db postgres.Querier, now time.Time) error {
	cutoff := now.Add(-24 * time.Hour)
	var batch pgx.Batch
	batch.Queue(`DELETE FROM sign_in_codes WHERE expires_at < $1`, cutoff)
	batch.Queue(`DELETE FROM provider_nonces WHERE expires_at < $1`, cutoff)
	batch.Queue(`DELETE FROM sessions WHERE expires_at < $1`, cutoff)
	if err := db.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("delete expired credentials: %w", err)
	}
	return nil
}

func insertSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID, now time.Time) (Claims, error) {
	claims := Claims{SessionID: uuid.New()}
	err := tx.QueryRow(ctx, `
		INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES ($1, $2, $3, $4)
		RETURNING (SELECT auth_subject FROM users WHERE id = $2)`,
		claims.SessionID, userID, now, now.Add(sessionIdleTimeout)).Scan(&claims.Subject)
	if err != nil {
		return Claims{}, fmt.Errorf("insert session: %w", err)
	}
	return claims, nil
}

// listSessions returns those of sessionIDs that are valid at now.
func listSessions(ctx context.Context, db postgres.Querier, sessionIDs []uuid.UUID, now time.Time) ([]*session, error) {
	var sessions []*session
	batch := postgres.NewLookupBatch()
	// LIMIT makes each session a lookup by key. With a join the planner scans a table of a few thousand sessions.
	batch.Queue(`
		SELECT found.* FROM unnest($1::uuid[]) AS session_id, LATERAL (
			SELECT s.id, s.expires_at, u.id, u.language, u.distance_unit,
				m.id, coalesce(m.role, ''), coalesce(m.display_name, ''), c.id, coalesce(c.time_zone, ''),
				coalesce(c.plan, ''), c.plan_expires_at, coalesce(c.grace_plan, ''), c.grace_ends_at
			FROM sessions s
			JOIN users u ON u.id = s.user_id
			LEFT JOIN memberships m ON m.user_id = s.user_id AND m.status = 'active'
			LEFT JOIN companies c ON c.id = m.company_id
			WHERE s.id = session_id
			LIMIT 1
		) found
		WHERE found.expires_at > $2`,
		sessionIDs, now,
	).Query(func(rows pgx.Rows) (err error) {
		sessions, err = pgx.CollectRows(rows, func(row pgx.CollectableRow) (*session, error) { return scanSession(row, now) })
		return err
	})
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("list sessions: %w", err)
	}
	return sessions, nil
}

func scanSession(row pgx.CollectableRow, now time.Time) (*session, error) {
	var result session
	var timeZone string
	caller, subscription := &result.caller, &result.caller.Subscription
	err := row.Scan(&caller.SessionID, &result.expiresAt, &caller.UserID, &caller.Language, &caller.DistanceUnit,
		&caller.MembershipID, &caller.Role, &caller.DisplayName, &caller.CompanyID, &timeZone,
		&subscription.Plan, &subscription.ExpiresAt, &subscription.GracePlan, &subscription.GraceEndsAt)
	if err != nil {
		return nil, err
	}
	if caller.IsMember() {
		caller.Plan = subscription.GetEffectivePlan(now)
		if caller.Location, err = timezone.Load(timeZone); err != nil {
			return nil, err
		}
	}
	return &result, nil
}

// renewSessions skips locked rows, so that two lookups cannot deadlock; the lock holder renews or deletes them.
func renewSessions(ctx context.Context, db postgres.Querier, sessionIDs []uuid.UUID, now time.Time) error {
	_, err := db.Exec(ctx, `
		UPDATE sessions SET expires_at = $2
		WHERE id IN (SELECT id FROM sessions WHERE id = ANY($1) FOR UPDATE SKIP LOCKED)`,
		sessionIDs, now.Add(sessionIdleTimeout))
	if err != nil {
		return fmt.Errorf("renew sessions: %w", err)
	}
	return nil
}
