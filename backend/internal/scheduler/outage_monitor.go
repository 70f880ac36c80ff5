package scheduler

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"
)

const (
	pingInterval = 5 * time.Second
	pingTimeout  = 10 * time.Second
)

// outageMonitor records when the database was last unreachable, since no phone could upload at that time.
type outageMonitor struct {
	pingDatabase func(ctx context.Context) error
	logger       *slog.Logger
	// lastFailureAt is nil until a ping fails.
	lastFailureAt atomic.Pointer[time.Time]
}

// pollDatabase pings the database until ctx ends.
func (m *outageMonitor) pollDatabase(ctx context.Context) {
	for sleepWithContext(ctx, pingInterval) == nil {
		pingCtx, cancel := context.WithTimeout(ctx, pingTimeout)
		err := m.pingDatabase(pingCtx)
		cancel()
		if err != nil && ctx.Err() == nil {
			m.lastFailureAt.Store(new(time.Now()))
			m.logger.Warn("jobs are postponed because the database ping failed", "error", err)
		}
	}
}

// waitForBacklog returns once no ping has failed for backlogDelay, or when ctx ends.
func (m *outageMonitor) waitForBacklog(ctx context.Context) error {
	for {
		failedAt := m.lastFailureAt.Load()
		if failedAt == nil || time.Since(*failedAt) >= backlogDelay {
			return nil
		}
		if err := sleepWithContext(ctx, backlogDelay-time.Since(*failedAt)); err != nil {
			return err
		}
	}
}

// sleepWithContext is time.Sleep that ends early with the error of ctx.
func sleepWithContext(ctx context.Context, duration time.Duration) error {
	select {
	case <-time.After(duration):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
