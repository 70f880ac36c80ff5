package itinerary

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/internal/geo"
	"jornada/internal/postgres"
	"jornada/internal/routing"
)

// ListLegs returns the intervals between consecutive arrivals of one worker on one date, among a company's latest
// maxArrivalCount arrivals since fromDate.
func ListLegs(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, fromDate time.Time, maxArrivalCount int,
) ([]routing.Leg, error) {
	type arrival struct {
		Key
		geo.Point
		PlaceID   uuid.UUID
		ArrivedAt time.Time
	}
	rows, _ := db.Query(ctx, `
		SELECT s.company_id, s.membership_id, s.date, p.lat, p.lon, s.place_id, s.arrived_at
		FROM stops s
		JOIN places p ON p.company_id = s.company_id AND p.id = s.place_id
		WHERE s.company_id = $1 AND s.date >= $2 AND s.arrived_at IS NOT NULL AND s.is_visible
		ORDER BY s.date DESC, s.membership_id, s.arrived_at
		LIMIT $3`,
		companyID, fromDate, maxArrivalCount)
	arrivals, err := pgx.CollectRows(rows, pgx.RowToStructByPos[arrival])
	if err != nil {
		return nil, fmt.Errorf("list arrivals: %w", err)
	}
	var legs []routing.Leg
	for index := 1; index < len(arrivals); index++ {
		if origin, destination := arrivals[index-1], arrivals[index]; origin.Key == destination.Key {
			legs = append(legs, routing.Leg{
				OriginPlaceID: origin.PlaceID,
				DistanceM:     geo.DistanceM(origin.Point, destination.Point),
				Duration:      destination.ArrivedAt.Sub(origin.ArrivedAt),
			})
		}
	}
	return legs, nil
}

// SaveEstimator replaces a company's estimator.
func SaveEstimator(ctx context.Context, db postgres.Querier, companyID uuid.UUID, estimator routing.Estimator) error {
	var placeIDs []uuid.UUID
	var serviceTimes []time.Duration
	for placeID, serviceTime := range estimator.ServiceTimes {
		placeIDs, serviceTimes = append(placeIDs, placeID), append(serviceTimes, serviceTime)
	}
	// A batch is one transaction, and the row lock of its first statement serializes replicas.
	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO estimators (company_id, pace, default_service_time) VALUES ($1, $2, $3)
		ON CONFLICT (company_id) DO UPDATE SET pace = $2, default_service_time = $3`,
		companyID, time.Duration(estimator.Pace), estimator.DefaultServiceTime)
	batch.Queue(`DELETE FROM service_times WHERE company_id = $1`, companyID)
	batch.Queue(`
		INSERT INTO service_times (company_id, place_id, service_time) SELECT $1, * FROM unnest($2::uuid[], $3::interval[])`,
		companyID, placeIDs, serviceTimes)
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("store estimator: %w", err)
	}
	return nil
}

// LoadEstimator returns a company's estimator with the service times of the places of stops, or the default estimator.
func LoadEstimator(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, stops []*Stop,
) (routing.Estimator, error) {
	placeIDs := make([]uuid.UUID, len(stops))
	for index, stop := range stops {
		placeIDs[index] = stop.PlaceID
	}
	// A plan that was cached while service_times was empty would scan that table once for each place.
	rows, _ := db.Query(ctx, `
		SELECT e.pace, e.default_service_time, p.id,
		       (SELECT service_time FROM service_times WHERE company_id = $1 AND place_id = p.id)
		FROM estimators e
		LEFT JOIN unnest($2::uuid[]) AS p (id) ON true
		WHERE e.company_id = $1`,
		pgx.QueryExecModeCacheDescribe, companyID, placeIDs)
	estimator := routing.NewDefaultEstimator()
	estimator.ServiceTimes = map[uuid.UUID]time.Duration{}
	var placeID *uuid.UUID
	var serviceTime *time.Duration
	targets := []any{(*time.Duration)(&estimator.Pace), &estimator.DefaultServiceTime, &placeID, &serviceTime}
	_, err := pgx.ForEachRow(rows, targets, func() error {
		if serviceTime != nil {
			estimator.ServiceTimes[*placeID] = *serviceTime
		}
		return nil
	})
	if err != nil {
		return estimator, fmt.Errorf("read estimator: %w", err)
	}
	return estimator, nil
}
