package itinerary

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/postgres"
)

const (
	// LIMIT makes each place a lookup by key. With a join, a few hundred stops cause a scan of every place.
	selectStops = `
		SELECT s.company_id, s.membership_id, s.date, s.assigned_membership_ids, s.is_recurring, s.is_removed,
		       s.id, s.place_id, s.seq, s.due_at, s.state, s.arrived_at, s.left_at, s.done_at, s.is_on_time,
		       s.failure_reason, s.instructions, s.note,
		       (SELECT id FROM itineraries WHERE (company_id, membership_id, date) = (s.company_id, s.membership_id, s.date)),
		       (SELECT true FROM stop_photos WHERE company_id = s.company_id AND stop_id = s.id) IS TRUE,
		       p.name, p.address, p.lat, p.lon, p.radius_m, p.alert_on_arrival, p.contact_phone, p.access_notes
		FROM stops s, LATERAL (SELECT * FROM places WHERE company_id = s.company_id AND id = s.place_id LIMIT 1) p`

	// isAssignedStop selects stop $2 of company $1 if it is or was assigned to worker $3.
	isAssignedStop = ` s.company_id = $1 AND s.id = $2 AND $3 = ANY(s.assigned_membership_ids) `

	// keysTable turns the result of getKeyColumns into rows.
	keysTable = `unnest($1::uuid[], $2::uuid[], $3::date[]) AS k (company_id, membership_id, date)`

	selectVisibleStops = selectStops + `
		WHERE s.is_visible AND (s.company_id, s.membership_id, s.date) IN (SELECT * FROM ` + keysTable + `)`
)

// ListStops returns the stops of one itinerary in planned order.
func ListStops(ctx context.Context, db postgres.Querier, key Key) ([]api.Stop, error) {
	stopsByKey, err := ListStopsByKey(ctx, db, []Key{key})
	return ConvertStops(stopsByKey[key]), err
}

// ListStopsByKey returns the stops of each itinerary in planned order.
func ListStopsByKey(ctx context.Context, db postgres.Querier, keys []Key) (map[Key][]*Stop, error) {
	return queryStopsByKey(ctx, db, selectVisibleStops, keys)
}

// ListTransferredStops returns, for each worker, the stops on date that were assigned to them and are now another's.
func ListTransferredStops(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, date time.Time,
) (map[uuid.UUID][]*Stop, error) {
	rows, _ := db.Query(ctx, selectStops+`
		WHERE s.company_id = $1 AND s.date = $2 AND s.is_visible AND cardinality(s.assigned_membership_ids) > 1`,
		companyID, date)
	stops, err := pgx.CollectRows(rows, scanStop)
	if err != nil {
		return nil, fmt.Errorf("read transferred stops: %w", err)
	}
	stopsByWorker := map[uuid.UUID][]*Stop{}
	for _, stop := range stops {
		for _, workerID := range stop.AssignedMembershipIDs {
			if workerID != stop.Key.MembershipID {
				stopsByWorker[workerID] = append(stopsByWorker[workerID], stop)
			}
		}
	}
	return stopsByWorker, nil
}

// ListLaterKeys returns the itineraries of the worker of key after its date.
func ListLaterKeys(ctx context.Context, db postgres.Querier, key Key) ([]Key, error) {
	rows, _ := db.Query(ctx, `
		SELECT company_id, membership_id, date FROM itineraries WHERE company_id = $1 AND membership_id = $2 AND date > $3`,
		key.CompanyID, key.MembershipID, key.Date)
	keys, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Key])
	if err != nil {
		return nil, fmt.Errorf("list itineraries after %s: %w", key.Date.Format(time.DateOnly), err)
	}
	return keys, nil
}

// ConvertStops returns the API form of stops, never nil.
func ConvertStops(stops []*Stop) []api.Stop {
	converted := make([]api.Stop, len(stops))
	for index, stop := range stops {
		converted[index] = stop.Stop
	}
	return converted
}

// GetVersion returns the number of edits of an itinerary, which is 0 for an unplanned date.
func GetVersion(ctx context.Context, db postgres.Querier, key Key) (int, error) {
	var version int
	err := db.QueryRow(ctx, `
		SELECT COALESCE(max(version), 0) FROM itineraries WHERE company_id = $1 AND membership_id = $2 AND date = $3`,
		key.CompanyID, key.MembershipID, key.Date).Scan(&version)
	if err != nil {
		return 0, fmt.Errorf("read itinerary version: %w", err)
	}
	return version, nil
}

// GetAssignedStop returns a stop that is or was assigned to workerID, also a removed one, or a notFound error.
func GetAssignedStop(ctx context.Context, db postgres.Querier, companyID, workerID, stopID uuid.UUID) (*Stop, error) {
	return queryAssignedStop(ctx, db, "", companyID, workerID, stopID)
}

func queryAssignedStop(
	ctx context.Context, db postgres.Querier, lockingClause string, companyID, workerID, stopID uuid.UUID,
) (*Stop, error) {
	rows, _ := db.Query(ctx, selectStops+` WHERE`+isAssignedStop+lockingClause, companyID, stopID, workerID)
	stop, err := pgx.CollectOneRow(rows, scanStop)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apperror.NewNotFound("stop", stopID)
	}
	if err != nil {
		return nil, fmt.Errorf("read stop %s: %w", stopID, err)
	}
	return stop, nil
}

func queryStopsByKey(ctx context.Context, db postgres.Querier, sql string, keys []Key) (map[Key][]*Stop, error) {
	rows, _ := db.Query(ctx, sql, getKeyColumns(keys)...)
	stops, err := pgx.CollectRows(rows, scanStop)
	if err != nil {
		return nil, fmt.Errorf("read stops: %w", err)
	}
	// A stop that an offline outcome restored shares its stored seq with another stop, so Seq is renumbered.
	slices.SortFunc(stops, func(a, b *Stop) int {
		return cmp.Or(cmp.Compare(a.Seq, b.Seq), a.DueAt.Compare(b.DueAt), slices.Compare(a.ID[:], b.ID[:]))
	})
	stopsByKey := make(map[Key][]*Stop, len(keys))
	for _, stop := range stops {
		stopsByKey[stop.Key] = append(stopsByKey[stop.Key], stop)
		stop.Seq = len(stopsByKey[stop.Key])
	}
	return stopsByKey, nil
}

func scanStop(row pgx.CollectableRow) (*Stop, error) {
	s := &Stop{}
	p := &s.Place
	err := row.Scan(
		&s.Key.CompanyID, &s.Key.MembershipID, &s.Key.Date, &s.AssignedMembershipIDs, &s.IsRecurring, &s.IsRemoved,
		&s.ID, &s.PlaceID, &s.Seq, &s.DueAt, &s.State, &s.ArrivedAt, &s.LeftAt, &s.DoneAt, &s.IsOnTime,
		&s.FailureReason, &s.Instructions, &s.Note, &s.ItineraryID, &s.HasPhoto,
		&p.Name, &p.Address, &p.Lat, &p.Lon, &p.RadiusM, &p.AlertOnArrival, &p.ContactPhone, &p.AccessNotes)
	p.ID, p.CompanyID = s.PlaceID, s.Key.CompanyID
	return s, err
}

// getKeyColumns returns the arguments $1 to $3 of keysTable.
func getKeyColumns(keys []Key) []any {
	var companyIDs, membershipIDs []uuid.UUID
	var dates []time.Time
	for _, key := range keys {
		companyIDs = append(companyIDs, key.CompanyID)
		membershipIDs = append(membershipIDs, key.MembershipID)
		dates = append(dates, key.Date)
	}
	return []any{companyIDs, membershipIDs, dates}
}
