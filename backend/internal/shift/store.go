package shift

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/postgres"
)

const selectShifts = `
	SELECT company_id, id, membership_id, started_at, ended_at, end_reason, breaks, is_corrected,
		distance_m, point_count, last_recorded_at, last_lat, last_lon, last_accuracy_m, last_speed_mps,
		visits, is_track_expired, device_status, empty_upload_at, is_interruption_reported
	FROM shifts `

// Get returns a shift, or a notFound error.
func Get(ctx context.Context, db postgres.Querier, key Key) (*Shift, error) {
	return queryByKey(ctx, db, selectShifts+`WHERE company_id = $1 AND id = $2`, key)
}

// GetLatest returns the member's most recently started shift, or nil.
func GetLatest(ctx context.Context, db postgres.Querier, companyID, membershipID uuid.UUID) (*Shift, error) {
	return queryOptional(ctx, db, selectShifts+`
		WHERE company_id = $1 AND membership_id = $2
		ORDER BY started_at DESC, ended_at DESC NULLS FIRST LIMIT 1`,
		companyID, membershipID)
}

// GetActive returns the member's active shift, or nil.
func GetActive(ctx context.Context, db postgres.Querier, companyID, membershipID uuid.UUID) (*Shift, error) {
	return queryOptional(ctx, db, selectShifts+`WHERE company_id = $1 AND membership_id = $2 AND ended_at IS NULL`,
		companyID, membershipID)
}

// ListActive returns the company's active shifts.
func ListActive(ctx context.Context, db postgres.Querier, companyID uuid.UUID) ([]*Shift, error) {
	return queryShifts(ctx, db, selectShifts+`WHERE company_id = $1 AND ended_at IS NULL`, companyID)
}

// ListByCompany returns the shifts that started at or after from and before to, in time order.
func ListByCompany(ctx context.Context, db postgres.Querier, companyID uuid.UUID, from, to time.Time) ([]*Shift, error) {
	return queryShifts(ctx, db, selectShifts+`
		WHERE company_id = $1 AND started_at >= $2 AND started_at < $3 ORDER BY started_at, ended_at`,
		companyID, from, to)
}

// ListByMember returns the member's shifts that started at or after from and before to, in time order.
func ListByMember(
	ctx context.Context, db postgres.Querier, companyID, membershipID uuid.UUID, from, to time.Time,
) ([]*Shift, error) {
	return queryShifts(ctx, db, selectShifts+`
		WHERE company_id = $1 AND membership_id = $2 AND started_at >= $3 AND started_at < $4
		ORDER BY started_at, ended_at`,
		companyID, membershipID, from, to)
}

// LoadNextStart sets NextStartedAt of a locked shift if it was auto-ended, since no other shift can grow into the next
// one. Whoever adds a shift locks the one before it, so the value holds until the transaction ends.
func LoadNextStart(ctx context.Context, tx pgx.Tx, locked *Shift) error {
	if !locked.IsAutoEnded() {
		return nil
	}
	var err error
	locked.NextStartedAt, err = GetNextStart(ctx, tx, locked, locked.StartedAt.Add(-MaxDuration))
	return err
}

// GetNextStart returns the first instant from the start of current at which another shift of the member runs, or nil.
// It ignores the shifts that started before from. An earlier shift counts if an admin extended it over an empty current.
func GetNextStart(ctx context.Context, db postgres.Querier, current *Shift, from time.Time) (*time.Time, error) {
	var nextStartedAt *time.Time
	err := db.QueryRow(ctx, `
		SELECT min(greatest(started_at, $5)) FROM shifts
		WHERE company_id = $1 AND membership_id = $2 AND id <> $3
			AND started_at >= $4 AND (ended_at IS NULL OR ended_at > $5)`,
		current.CompanyID, current.MembershipID, current.ID, from, current.StartedAt).Scan(&nextStartedAt)
	if err != nil {
		return nil, fmt.Errorf("read the shift after %s: %w", current.ID, err)
	}
	return nextStartedAt, nil
}

func queryByKey(ctx context.Context, db postgres.Querier, sql string, key Key) (*Shift, error) {
	found, err := queryOptional(ctx, db, sql, key.CompanyID, key.ID)
	if err == nil && found == nil {
		return nil, apperror.NewNotFound("shift", key.ID)
	}
	return found, err
}

func queryOptional(ctx context.Context, db postgres.Querier, sql string, args ...any) (*Shift, error) {
	shifts, err := queryShifts(ctx, db, sql, args...)
	if len(shifts) == 0 {
		return nil, err
	}
	return shifts[0], nil
}

func queryShifts(ctx context.Context, db postgres.Querier, sql string, args ...any) ([]*Shift, error) {
	rows, _ := db.Query(ctx, sql, args...)
	shifts, err := pgx.CollectRows(rows, scanShift)
	if err != nil {
		return nil, fmt.Errorf("read shifts: %w", err)
	}
	return shifts, nil
}

func scanShift(row pgx.CollectableRow) (*Shift, error) {
	var s Shift
	var recordedAt pgtype.Timestamptz
	var lat, lon, accuracyM pgtype.Float8
	var speedMps *float64
	err := row.Scan(&s.CompanyID, &s.ID, &s.MembershipID, &s.StartedAt, &s.EndedAt, &s.EndReason, &s.Breaks, &s.IsCorrected,
		&s.DistanceM, &s.PointCount, &recordedAt, &lat, &lon, &accuracyM, &speedMps,
		&s.Visits, &s.IsTrackExpired, &s.DeviceStatus, &s.EmptyUploadAt, &s.IsInterruptionReported)
	if recordedAt.Valid {
		s.LastPoint = &api.LocationPoint{
			RecordedAt: recordedAt.Time, Lat: lat.Float64, Lon: lon.Float64, AccuracyM: accuracyM.Float64, SpeedMps: speedMps,
		}
	}
	return &s, err
}
