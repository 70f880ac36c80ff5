package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	publishQueueSize = 16_384
	queryTimeout     = 5 * time.Second
	retryDelay       = 500 * time.Millisecond
)

// Publisher sends events to the Hub of every replica. NOTIFY holds an instance-wide lock through its commit, so one
// goroutine sends it, outside the transactions that cause the events.
type Publisher struct {
	pool          *pgxpool.Pool
	logger        *slog.Logger
	queue         chan Event
	hasLostEvents atomic.Bool
}

// NewPublisher returns a Publisher that sends nothing until Run is called.
func NewPublisher(pool *pgxpool.Pool, logger *slog.Logger) *Publisher {
	return &Publisher{pool: pool, logger: logger, queue: make(chan Event, publishQueueSize)}
}

// Publish queues events without blocking. Call it after the commit of the change that they report.
func (p *Publisher) Publish(events ...Event) {
	for _, event := range events {
		select {
		case p.queue <- event:
		default:
			p.hasLostEvents.Store(true)
		}
	}
}

// RunTransaction calls change in a transaction, and publishes the events that it returns after the commit.
func (p *Publisher) RunTransaction(ctx context.Context, change func(pgx.Tx) ([]Event, error)) error {
	var events []Event
	err := pgx.BeginFunc(ctx, p.pool, func(tx pgx.Tx) (err error) {
		events, err = change(tx)
		return err
	})
	if err != nil {
		return err
	}
	p.Publish(events...)
	return nil
}

// Run sends queued events until ctx ends, and then the ones that are still waiting.
func (p *Publisher) Run(ctx context.Context) {
	sendCtx := context.WithoutCancel(ctx)
	retryTicker := time.NewTicker(retryDelay)
	defer retryTicker.Stop()
	for {
		select {
		case first := <-p.queue:
			p.flushQueue(sendCtx, first)
		case <-retryTicker.C:
			p.flushQueue(sendCtx)
		case <-ctx.Done():
			p.flushQueue(sendCtx)
			return
		}
	}
}

// flushQueue sends events and whatever else is waiting. Lost events are replaced by one snapshotRequired event.
func (p *Publisher) flushQueue(ctx context.Context, events ...Event) {
	for range len(p.queue) {
		events = append(events, <-p.queue)
	}
	if p.hasLostEvents.Swap(false) {
		events = append(events, newSnapshotRequired())
	}
	if len(events) == 0 {
		return
	}
	if err := p.sendEvents(ctx, events); err != nil {
		p.hasLostEvents.Store(true)
		p.logger.WarnContext(ctx, "events were not published", "event_count", len(events), "error", err)
	}
}

func (p *Publisher) sendEvents(ctx context.Context, events []Event) error {
	payloads, err := encodePayloads(events)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	_, err = p.pool.Exec(ctx, `SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload`, channelName, payloads)
	if err != nil {
		return fmt.Errorf("notify channel %s: %w", channelName, err)
	}
	return nil
}
