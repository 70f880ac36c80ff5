package auth

import (
	"context"
	"fmt"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/batcher"
	"jornada/internal/clock"
)

const (
	// sessionIdleTimeout counts from the last use, so a session in regular use never expires.
	sessionIdleTimeout = 180 * 24 * time.Hour
	// sessionRenewalInterval keeps the write that moves the expiry off nearly every request.
	sessionRenewalInterval = 24 * time.Hour
)

// A lookup waits for no lock and no commit, so a second worker would only halve the groups.
var lookupOptions = batcher.Options{WorkerCount: 1, QueueSize: 8192, MaxGroupSize: 500, Timeout: 10 * time.Second}

// Sessions issues session tokens and checks them against the database. Concurrent checks share one query.
type Sessions struct {
	pool    *pgxpool.Pool
	clock   clock.Clock
	secret  []byte
	lookups *batcher.Batcher[uuid.UUID, *Caller]

	claimsByToken      sync.Map
	verifiedTokenCount atomic.Int64
}

// NewSessions returns a service whose lookups wait until Run is called.
func NewSessions(pool *pgxpool.Pool, clock clock.Clock, secret string) *Sessions {
	sessions := &Sessions{pool: pool, clock: clock, secret: []byte(secret)}
	sessions.lookups = batcher.New(lookupOptions, sessions.loadCallers)
	return sessions
}

// Run serves lookups until ctx ends.
func (s *Sessions) Run(ctx context.Context) {
	s.lookups.Run(ctx)
}

// AuthenticateToken is ParseToken followed by GetCaller.
func (s *Sessions) AuthenticateToken(ctx context.Context, token string) (Caller, error) {
	claims, err := s.ParseToken(token)
	if err != nil {
		return Caller{}, err
	}
	return s.GetCaller(ctx, claims.SessionID)
}

// GetCaller returns the current state of a session's user, or an unauthenticated error if the session has ended.
func (s *Sessions) GetCaller(ctx context.Context, sessionID uuid.UUID) (Caller, error) {
	caller, err := s.lookups.Submit(ctx, sessionID)
	if err != nil {
		return Caller{}, fmt.Errorf("look up session: %w", err)
	}
	if caller == nil {
		return Caller{}, apperror.New(api.ErrorCodeUnauthenticated, "the session has ended")
	}
	return *caller, nil
}

// createSession returns the token of a new session.
func (s *Sessions) createSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID, now time.Time) (string, error) {
	claims, err := insertSession(ctx, tx, userID, now)
	if err != nil {
		return "", err
	}
	return s.signToken(claims)
}

// loadCallers returns one element for each of sessionIDs: nil for a session that has ended.
func (s *Sessions) loadCallers(ctx context.Context, sessionIDs []uuid.UUID) ([]*Caller, error) {
	now := s.clock.Now()
	sessions, err := listSessions(ctx, s.pool, sessionIDs, now)
	if err != nil {
		return nil, err
	}

	callersBySessionID := make(map[uuid.UUID]*Caller, len(sessions))
	var renewalIDs []uuid.UUID
	for _, session := range sessions {
		callersBySessionID[session.caller.SessionID] = &session.caller
		if session.expiresAt.Sub(now) < sessionIdleTimeout-sessionRenewalInterval {
			renewalIDs = append(renewalIDs, session.caller.SessionID)
		}
	}
	if len(renewalIDs) > 0 {
		if err := renewSessions(ctx, s.pool, renewalIDs, now); err != nil {
			return nil, err
		}
	}

	callers := make([]*Caller, len(sessionIDs))
	for index, sessionID := range sessionIDs {
		callers[index] = callersBySessionID[sessionID]
	}
	return callers, nil
}
