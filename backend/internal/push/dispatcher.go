package push

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/internal/clock"
)

const (
	sendBatchSize = 50
	sendTimeout   = 5 * time.Second
	// firstRetryDelay doubles with each attempt. It exceeds sendTimeout, so no replica claims a message in flight.
	firstRetryDelay = 15 * time.Second
	// maxAttemptCount places the last attempt about 10 minutes after the first.
	maxAttemptCount = 6
)

// Dispatcher passes stored notifications to a Sender. Any number of replicas can run one.
type Dispatcher struct {
	pool   *pgxpool.Pool
	clock  clock.Clock
	sender Sender
	logger *slog.Logger
	wakeup chan struct{}
	// mutex makes SendDue wait for the messages that this process has in flight.
	mutex sync.Mutex
}

// NewDispatcher returns a dispatcher that is idle until Run or SendDue is called.
func NewDispatcher(pool *pgxpool.Pool, clock clock.Clock, sender Sender, logger *slog.Logger) *Dispatcher {
	return &Dispatcher{pool: pool, clock: clock, sender: sender, logger: logger, wakeup: make(chan struct{}, 1)}
}

// Wake makes Run look for notifications now. Call it after the commit that stored them. It never blocks.
func (d *Dispatcher) Wake() {
	select {
	case d.wakeup <- struct{}{}:
	default:
	}
}

// Run sends notifications after each Wake, until ctx ends.
func (d *Dispatcher) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-d.wakeup:
		}
		if err := d.SendDue(ctx); err != nil && ctx.Err() == nil {
			d.logger.ErrorContext(ctx, "notification dispatch failed", "error", err)
		}
	}
}

// SendDue makes one attempt for each notification that is due. As a scheduled job it makes the retries, and sends the
// notifications of a replica that stopped after its commit.
func (d *Dispatcher) SendDue(ctx context.Context) error {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	for {
		messages, err := d.claimMessages(ctx)
		if err != nil || len(messages) == 0 {
			return err
		}
		if err := d.sendMessages(ctx, messages); err != nil || len(messages) < sendBatchSize {
			return err
		}
	}
}

// claimMessages schedules the next attempt before this one is made, so a crash during a send loses nothing and no
// connection is held while the sender works.
func (d *Dispatcher) claimMessages(ctx context.Context) ([]Message, error) {
	rows, _ := d.pool.Query(ctx, `
		WITH due AS (
			SELECT company_id, recipient_membership_id, id FROM notifications
			WHERE next_attempt_at <= $1
			ORDER BY next_attempt_at
			LIMIT $2
			FOR UPDATE SKIP LOCKED
		)
		UPDATE notifications n
		SET attempt_count = n.attempt_count + 1,
		    next_attempt_at = CASE WHEN n.attempt_count + 1 < $3 THEN $1 + $4::interval * 2 ^ n.attempt_count END
		FROM due
		JOIN memberships m ON m.company_id = due.company_id AND m.id = due.recipient_membership_id
		LEFT JOIN users u ON u.id = m.user_id AND m.status = 'active'
		WHERE (n.company_id, n.recipient_membership_id, n.id) = (due.company_id, due.recipient_membership_id, due.id)
		RETURNING n.id, n.type, n.title, n.body, n.membership_id, n.date, n.created_at,
		          n.company_id, n.recipient_membership_id, COALESCE(u.push_token, '')`,
		d.clock.Now(), sendBatchSize, maxAttemptCount, firstRetryDelay)
	messages, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (m Message, err error) {
		m.Notification, err = scanNotification(row, &m.CompanyID, &m.RecipientMembershipID, &m.PushToken)
		return m, err
	})
	if err != nil {
		return nil, fmt.Errorf("claim notifications: %w", err)
	}
	return messages, nil
}

// sendMessages sends concurrently, so one batch takes at most sendTimeout, and cancels the retries of what was sent.
func (d *Dispatcher) sendMessages(ctx context.Context, messages []Message) error {
	sendCtx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	sendErrors := make([]error, len(messages))
	var group sync.WaitGroup
	for index, message := range messages {
		group.Go(func() { sendErrors[index] = d.sender.SendMessage(sendCtx, message) })
	}
	group.Wait()

	batch := &pgx.Batch{}
	for index, message := range messages {
		if err := sendErrors[index]; err != nil {
			d.logger.WarnContext(ctx, "notification was not sent", "notification_id", message.ID, "error", err)
			continue
		}
		batch.Queue(`
			UPDATE notifications SET next_attempt_at = NULL
			WHERE company_id = $1 AND recipient_membership_id = $2 AND id = $3`,
			message.CompanyID, message.RecipientMembershipID, message.ID)
	}
	if err := d.pool.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("mark notifications sent: %w", err)
	}
	return nil
}
