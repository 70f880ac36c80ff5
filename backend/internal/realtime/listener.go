package realtime

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// idlePingInterval bounds the time to detect a LISTEN connection that the network dropped silently.
const idlePingInterval = 20 * time.Second

// Run forwards the events of every replica to this replica's clients, and reconnects after an error. When ctx ends, it
// closes the clients' connections, which http.Server.Shutdown leaves open.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)
	for {
		err := h.forwardEvents(ctx)
		if ctx.Err() != nil {
			return
		}
		h.logger.WarnContext(ctx, "LISTEN connection was interrupted", "error", err)
		select {
		case <-time.After(retryDelay):
		case <-ctx.Done():
			return
		}
	}
}

// forwardEvents listens on a connection outside the pool until that connection fails.
func (h *Hub) forwardEvents(ctx context.Context) error {
	connectCtx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	conn, err := pgx.ConnectConfig(connectCtx, h.connConfig)
	if err != nil {
		return fmt.Errorf("open the LISTEN connection: %w", err)
	}
	defer func() { _ = conn.Close(ctx) }()
	if _, err := conn.Exec(connectCtx, "LISTEN "+channelName); err != nil {
		return fmt.Errorf("listen on channel %s: %w", channelName, err)
	}

	h.reportLostEvents()
	h.startOnce.Do(func() { close(h.started) })
	for {
		if err := h.forwardNotification(ctx, conn); err != nil {
			return err
		}
	}
}

// forwardNotification dispatches the next notification, or pings conn if none arrives within idlePingInterval.
func (h *Hub) forwardNotification(ctx context.Context, conn *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, idlePingInterval)
	defer cancelWait()
	notification, err := conn.WaitForNotification(waitCtx)
	if pgconn.Timeout(err) {
		pingCtx, cancelPing := context.WithTimeout(ctx, queryTimeout)
		defer cancelPing()
		return conn.Ping(pingCtx)
	}
	if err != nil {
		return fmt.Errorf("wait on channel %s: %w", channelName, err)
	}
	for line := range strings.Lines(notification.Payload) {
		h.dispatchMessage(decodeLine(line))
	}
	return nil
}
