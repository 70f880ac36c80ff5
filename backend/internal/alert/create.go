// Package alert stores the events that admins are alerted to, each once, and reads their feed.
package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/push"
)

// Event is something that happened to a worker. The JSON names are the columns of the alerts table.
type Event struct {
	CompanyID    uuid.UUID     `json:"company_id"`
	MembershipID uuid.UUID     `json:"membership_id"`
	Type         api.AlertType `json:"type"`
	// DeduplicationKey identifies the event among the worker's events of this Type.
	DeduplicationKey  string                 `json:"deduplication_key"`
	OccurredAt        time.Time              `json:"created_at"`
	ShiftID           *uuid.UUID             `json:"shift_id,omitempty"`
	PlaceID           *uuid.UUID             `json:"place_id,omitempty"`
	StopID            *uuid.UUID             `json:"stop_id,omitempty"`
	DueAt             *time.Time             `json:"due_at,omitempty"`
	DelaySeconds      *int                   `json:"delay_seconds,omitempty"`
	FailureReason     *api.StopFailureReason `json:"failure_reason,omitempty"`
	InterruptionCause *api.InterruptionCause `json:"interruption_cause,omitempty"`

	// NoPositionSince qualifies the notification of a late event whose worker is stale, and so may have arrived offline.
	NoPositionSince *time.Time `json:"-"`
}

// Create stores an alert, and the admins' notifications, for each event that has none yet. It returns those events, to
// be passed to Announcer.Announce after the commit. The events may belong to different companies.
func Create(ctx context.Context, tx pgx.Tx, now time.Time, events []Event) ([]Event, error) {
	if len(events) == 0 {
		return nil, nil
	}
	// Version 7 IDs ascend, which MarkAllRead needs, and which keeps simultaneous events in their given order.
	eventsByID := make(map[uuid.UUID]Event, len(events))
	for _, event := range events {
		eventsByID[uuid.Must(uuid.NewV7())] = event
	}
	rows, _ := tx.Query(ctx, `
		INSERT INTO alerts AS a (id, company_id, membership_id, type, deduplication_key, created_at, shift_id, place_id,
		                         stop_id, due_at, delay_seconds, failure_reason, interruption_cause)
		SELECT entry.key::uuid, company_id, membership_id, type, deduplication_key, created_at, shift_id, place_id,
		       stop_id, due_at, delay_seconds, failure_reason, interruption_cause
		FROM jsonb_each($1) entry, jsonb_populate_record(NULL::alerts, entry.value)
		ON CONFLICT (company_id, membership_id, type, deduplication_key) DO NOTHING
		RETURNING a.id, a.company_id, a.membership_id, a.type, a.created_at,
		          (SELECT display_name FROM memberships WHERE company_id = a.company_id AND id = a.membership_id),
		          COALESCE((SELECT name FROM places WHERE company_id = a.company_id AND id = a.place_id), ''),
		          (SELECT date FROM stops WHERE company_id = a.company_id AND id = a.stop_id),
		          a.due_at, COALESCE(a.delay_seconds, 0), COALESCE(a.failure_reason, ''), COALESCE(a.interruption_cause, '')`,
		eventsByID)
	inserted, err := pgx.CollectRows(rows, pgx.RowToStructByPos[push.AlertDetails])
	if err != nil {
		return nil, fmt.Errorf("insert alerts: %w", err)
	}
	created := make([]Event, len(inserted))
	for index, details := range inserted {
		created[index] = eventsByID[details.AlertID]
		inserted[index].NoPositionSince = created[index].NoPositionSince
	}
	return created, push.CreateAlertNotifications(ctx, tx, now, inserted)
}
