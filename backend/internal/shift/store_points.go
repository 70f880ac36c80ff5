package shift

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/postgres"
)

// PointGroup is a list of points of one shift.
type PointGroup struct {
	Key    Key
	Points []api.LocationPoint
}

// InsertPoints stores the points of groups. COPY cannot skip duplicates, so tx must hold the lock of each shift and have
// removed the points that are stored already.
func InsertPoints(ctx context.Context, tx pgx.Tx, groups []PointGroup, uploadedAt time.Time) error {
	var keys []*Key
	var points []*api.LocationPoint
	for _, group := range groups {
		for index := range group.Points {
			keys, points = append(keys, &group.Key), append(points, &group.Points[index])
		}
	}
	if len(points) == 0 {
		return nil
	}
	columns := []string{"company_id", "shift_id", "recorded_at", "lat", "lon", "accuracy_m", "speed_mps", "uploaded_at"}
	rows := pgx.CopyFromSlice(len(points), func(index int) ([]any, error) {
		key, p := keys[index], points[index]
		return []any{key.CompanyID, key.ID, p.RecordedAt, p.Lat, p.Lon, p.AccuracyM, p.SpeedMps, uploadedAt}, nil
	})
	if _, err := tx.CopyFrom(ctx, pgx.Identifier{"location_points"}, columns, rows); err != nil {
		return fmt.Errorf("insert %d points: %w", len(points), err)
	}
	return nil
}

// ListTrack returns the points inside the shift's interval, in time order. It omits the points that an admin's
// correction left outside.
func ListTrack(ctx context.Context, db postgres.Querier, tracked *Shift) ([]api.LocationPoint, error) {
	return ListPoints(ctx, db, tracked.Key, tracked.StartedAt, tracked.GetEnd(tracked.GetAutoEndAt()))
}

// ListPoints returns the shift's points from from to to, both included, in time order.
func ListPoints(ctx context.Context, db postgres.Querier, key Key, from, to time.Time) ([]api.LocationPoint, error) {
	rows, _ := db.Query(ctx, `
		SELECT recorded_at, lat, lon, accuracy_m, speed_mps FROM location_points
		WHERE company_id = $1 AND shift_id = $2 AND recorded_at BETWEEN $3 AND $4
		ORDER BY recorded_at`,
		key.CompanyID, key.ID, from, to)
	points, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (api.LocationPoint, error) {
		var point api.LocationPoint
		err := row.Scan(&point.RecordedAt, &point.Lat, &point.Lon, &point.AccuracyM, &point.SpeedMps)
		return point, err
	})
	if err != nil {
		return nil, fmt.Errorf("list points of shift %s: %w", key.ID, err)
	}
	return points, nil
}

// DeletePointsAfter deletes the shift's points recorded after cutoff and returns their number.
func DeletePointsAfter(ctx context.Context, tx pgx.Tx, key Key, cutoff time.Time) (int64, error) {
	result, err := tx.Exec(ctx, `DELETE FROM location_points WHERE company_id = $1 AND shift_id = $2 AND recorded_at > $3`,
		key.CompanyID, key.ID, cutoff)
	if err != nil {
		return 0, fmt.Errorf("delete points of shift %s: %w", key.ID, err)
	}
	return result.RowsAffected(), nil
}
