package itinerary

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Lock returns the itinerary of each distinct key, in the order of keys, and locks them and their stops until tx ends.
// It creates the missing ones with version 0, on behalf of the admin createdBy.
func Lock(ctx context.Context, tx pgx.Tx, keys []Key, createdBy uuid.UUID) ([]*Itinerary, error) {
	// The update changes nothing: it makes one statement lock existing and new rows in the same order.
	rows, _ := tx.Query(ctx, `
		INSERT INTO itineraries (company_id, membership_id, date, created_by)
		SELECT k.*, $4 FROM `+keysTable+` ORDER BY 1, 2, 3
		ON CONFLICT (company_id, membership_id, date) DO UPDATE SET version = itineraries.version
		RETURNING company_id, membership_id, date, version`,
		append(getKeyColumns(keys), createdBy)...)
	versions := make(map[Key]int, len(keys))
	var key Key
	var version int
	_, err := pgx.ForEachRow(rows, []any{&key.CompanyID, &key.MembershipID, &key.Date, &version}, func() error {
		versions[key] = version
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("lock itineraries: %w", err)
	}
	stopsByKey, err := queryStopsByKey(ctx, tx, selectVisibleStops+` ORDER BY s.id FOR NO KEY UPDATE OF s`, keys)
	if err != nil {
		return nil, err
	}
	itineraries := make([]*Itinerary, len(keys))
	for index, key := range keys {
		itinerary := &Itinerary{Key: key, Version: versions[key], Stops: stopsByKey[key]}
		for _, stop := range itinerary.Stops {
			itinerary.storedStops = append(itinerary.storedStops, *stop)
		}
		itineraries[index] = itinerary
	}
	return itineraries, nil
}

// Save stores itineraries that tx read with Lock, and increments their versions.
func Save(ctx context.Context, tx pgx.Tx, itineraries []*Itinerary) error {
	var keys []Key
	var stops []*Stop
	for _, itinerary := range itineraries {
		for index, stop := range itinerary.Stops {
			stop.Seq = index + 1
		}
		keys = append(keys, itinerary.Key)
		stops = append(append(stops, itinerary.Stops...), itinerary.removedStops...)
	}
	if err := SaveStops(ctx, tx, stops...); err != nil {
		return err
	}
	return IncrementVersions(ctx, tx, keys)
}

// IncrementVersions makes drafts of the itineraries outdated. It also discards their predicted delays, which
// described the previous plan.
func IncrementVersions(ctx context.Context, tx pgx.Tx, keys []Key) error {
	_, err := tx.Exec(ctx, `
		UPDATE itineraries SET version = version + 1, predicted_delay_seconds = NULL
		WHERE (company_id, membership_id, date) IN (SELECT * FROM `+keysTable+`)`,
		getKeyColumns(keys)...)
	if err != nil {
		return fmt.Errorf("increment itinerary versions: %w", err)
	}
	return nil
}

// LockAssignedStop is GetAssignedStop with locks on the stop and, before it, on the itineraries that an outcome can move
// it between.
func LockAssignedStop(ctx context.Context, tx pgx.Tx, companyID, workerID, stopID uuid.UUID) (*Stop, error) {
	_, err := tx.Exec(ctx, `
		SELECT FROM stops s
		JOIN itineraries i
		  ON i.company_id = s.company_id AND i.membership_id = ANY(s.assigned_membership_ids) AND i.date = s.date
		WHERE`+isAssignedStop+`ORDER BY i.membership_id FOR NO KEY UPDATE OF i`,
		companyID, stopID, workerID)
	if err != nil {
		return nil, fmt.Errorf("lock itineraries of stop %s: %w", stopID, err)
	}
	return queryAssignedStop(ctx, tx, `FOR NO KEY UPDATE OF s`, companyID, workerID, stopID)
}

// SaveStops inserts new stops and overwrites the ones that tx has locked.
func SaveStops(ctx context.Context, tx pgx.Tx, stops ...*Stop) error {
	records := make([]map[string]any, len(stops))
	for index, stop := range stops {
		records[index] = map[string]any{
			"company_id":              stop.Key.CompanyID,
			"id":                      stop.ID,
			"membership_id":           stop.Key.MembershipID,
			"date":                    stop.Key.Date,
			"place_id":                stop.PlaceID,
			"seq":                     stop.Seq,
			"due_at":                  stop.DueAt,
			"state":                   stop.State,
			"arrived_at":              stop.ArrivedAt,
			"left_at":                 stop.LeftAt,
			"done_at":                 stop.DoneAt,
			"failure_reason":          stop.FailureReason,
			"instructions":            stop.Instructions,
			"note":                    stop.Note,
			"assigned_membership_ids": stop.AssignedMembershipIDs,
			"is_recurring":            stop.IsRecurring,
			"is_removed":              stop.IsRemoved,
		}
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO stops (company_id, id, membership_id, date, place_id, seq, due_at, state, arrived_at, left_at, done_at,
		                   failure_reason, instructions, note, assigned_membership_ids, is_recurring, is_removed)
		SELECT company_id, id, membership_id, date, place_id, seq, due_at, state, arrived_at, left_at, done_at,
		       failure_reason, instructions, note, assigned_membership_ids, is_recurring, is_removed
		FROM jsonb_populate_recordset(NULL::stops, $1)
		ON CONFLICT (company_id, id) DO UPDATE SET
			membership_id = excluded.membership_id, seq = excluded.seq, due_at = excluded.due_at, state = excluded.state,
			arrived_at = excluded.arrived_at, left_at = excluded.left_at, done_at = excluded.done_at,
			failure_reason = excluded.failure_reason, instructions = excluded.instructions, note = excluded.note,
			assigned_membership_ids = excluded.assigned_membership_ids, is_recurring = excluded.is_recurring,
			is_removed = excluded.is_removed`,
		records)
	if err != nil {
		return fmt.Errorf("store %d stops: %w", len(stops), err)
	}
	return nil
}
