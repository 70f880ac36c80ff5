package itinerary

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/internal/geo"
	"jornada/internal/postgres"
)

// VisitScope selects the stops that the points of one upload can arrive at or leave.
type VisitScope struct {
	CompanyID    uuid.UUID
	MembershipID uuid.UUID
	// FromDate and ToDate are inclusive.
	FromDate time.Time
	ToDate   time.Time
	// Since excludes the stops that were finished before it.
	Since  time.Time
	Bounds geo.Bounds
}

// VisitableStop is what arrival detection needs of a stop.
type VisitableStop struct {
	ID        uuid.UUID
	Date      time.Time
	DueAt     time.Time
	ArrivedAt *time.Time
	DoneAt    *time.Time
	PlaceID   uuid.UUID
	PlaceName string
	Lat       float64
	Lon       float64
	RadiusM   int
}

// Visit is a worker's presence at a stop. LeftAt is nil while the worker is inside.
type Visit struct {
	CompanyID    uuid.UUID
	MembershipID uuid.UUID
	StopID       uuid.UUID
	ArrivedAt    time.Time
	LeftAt       *time.Time
}

// QueueListVisitableStops queues one query for the stops whose place's bounding box overlaps each scope. Once the batch
// has run, element i of the result holds the stops of scopes[i] by due time.
func QueueListVisitableStops(batch *pgx.Batch, scopes []VisitScope) [][]VisitableStop {
	if len(scopes) == 0 {
		return nil
	}
	scopeColumns := postgres.BuildColumns(scopes, func(s VisitScope) []any {
		return []any{
			s.CompanyID, s.MembershipID, s.FromDate, s.ToDate, s.Since,
			s.Bounds.South, s.Bounds.West, s.Bounds.North, s.Bounds.East,
		}
	})
	stopsByScope := make([][]VisitableStop, len(scopes))
	// LIMIT makes each place a lookup by key. With a join, outdated statistics can cause a scan of the company's places.
	batch.Queue(`
		SELECT scope.ordinal - 1, stop.*
		FROM unnest($1::uuid[], $2::uuid[], $3::date[], $4::date[], $5::timestamptz[],
		            $6::float8[], $7::float8[], $8::float8[], $9::float8[])
		     WITH ORDINALITY AS scope (company_id, membership_id, from_date, to_date, since, south, west, north, east, ordinal),
		LATERAL (
			SELECT s.id, s.date, s.due_at, s.arrived_at, s.done_at, s.place_id, p.name, p.lat, p.lon, p.radius_m
			FROM stops s, LATERAL (SELECT * FROM places WHERE company_id = s.company_id AND id = s.place_id LIMIT 1) p
			WHERE s.company_id = scope.company_id AND s.membership_id = scope.membership_id
			  AND s.date BETWEEN scope.from_date AND scope.to_date
			  AND s.is_visible AND (s.done_at IS NULL OR s.done_at >= scope.since)
			  AND p.south <= scope.north AND p.north >= scope.south AND p.west <= scope.east AND p.east >= scope.west
			ORDER BY s.due_at, s.seq
		) stop`,
		scopeColumns...,
	).Query(func(rows pgx.Rows) error {
		var scopeIndex int
		var s VisitableStop
		targets := []any{
			&scopeIndex, &s.ID, &s.Date, &s.DueAt, &s.ArrivedAt, &s.DoneAt,
			&s.PlaceID, &s.PlaceName, &s.Lat, &s.Lon, &s.RadiusM,
		}
		_, err := pgx.ForEachRow(rows, targets, func() error {
			stopsByScope[scopeIndex] = append(stopsByScope[scopeIndex], s)
			return nil
		})
		return err
	})
	return stopsByScope
}

// QueueSaveVisits queues the update of each visited stop, in ID order. A finished stop keeps its state, and a stop that
// has meanwhile moved to another worker is left alone.
func QueueSaveVisits(batch *pgx.Batch, visits []Visit) {
	compareStopIDs := func(a, b Visit) int { return slices.Compare(a.StopID[:], b.StopID[:]) }
	for _, visit := range slices.SortedStableFunc(slices.Values(visits), compareStopIDs) {
		batch.Queue(`
			UPDATE stops
			SET arrived_at = $4, left_at = $5, state = CASE WHEN done_at IS NULL THEN 'arrived' ELSE state END
			WHERE company_id = $1 AND id = $2 AND membership_id = $3`,
			visit.CompanyID, visit.StopID, visit.MembershipID, visit.ArrivedAt, visit.LeftAt)
	}
}

// DeleteVisits discards a worker's arrivals and departures in the interval (after, until]. It accompanies the deletion
// of the points that they were derived from. A stop returns to its previous visit, whose time only that visit's arrival
// alert holds. Without one, an arrived stop becomes pending again.
func DeleteVisits(ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID, after, until time.Time) error {
	// The date range only narrows the index scan: a local date differs from the UTC date by at most one day.
	_, err := tx.Exec(ctx, `
		WITH revised AS (
			SELECT id, CASE WHEN arrived_at <= $3 THEN arrived_at ELSE (
				SELECT max(created_at) FROM alerts
				WHERE company_id = $1 AND membership_id = $2 AND type = 'arrival' AND stop_id = stops.id AND created_at <= $3
			) END AS arrived_at
			FROM stops
			WHERE company_id = $1 AND membership_id = $2 AND date BETWEEN $5 AND $6
			  AND GREATEST(arrived_at, left_at) > $3 AND arrived_at <= $4
			ORDER BY id
			FOR NO KEY UPDATE
		)
		UPDATE stops s
		SET arrived_at = revised.arrived_at, left_at = NULL,
		    state = CASE WHEN state = 'arrived' AND revised.arrived_at IS NULL THEN 'pending' ELSE state END
		FROM revised
		WHERE s.company_id = $1 AND s.id = revised.id`,
		companyID, membershipID, after, until, after.UTC().AddDate(0, 0, -1), until.UTC().AddDate(0, 0, 1))
	if err != nil {
		return fmt.Errorf("delete visits of membership %s: %w", membershipID, err)
	}
	return nil
}
