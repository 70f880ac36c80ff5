package shift

import (
	"time"

	"github.com/jackc/pgx/v5"

	"jornada/internal/postgres"
)

// QueueInsert adds the insertion of a shift without breaks or points to batch.
func QueueInsert(batch *pgx.Batch, added *Shift) {
	workedSeconds, breakSeconds := added.getFinalSeconds()
	batch.Queue(`
		INSERT INTO shifts (company_id, id, membership_id, started_at, ended_at, end_reason, is_corrected,
			last_activity_at, worked_seconds, break_seconds)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		added.CompanyID, added.ID, added.MembershipID, added.StartedAt, added.EndedAt, added.EndReason, added.IsCorrected,
		added.GetLastActivityAt(), workedSeconds, breakSeconds)
}

// QueueUpdate adds one statement to batch that updates shifts, in order. They must be distinct and locked.
func QueueUpdate(batch *pgx.Batch, shifts []*Shift) {
	if len(shifts) == 0 {
		return
	}
	// Every row conflicts. Unlike UPDATE with a join, ON CONFLICT uses the primary key whatever the statistics say.
	batch.Queue(`
		INSERT INTO shifts (company_id, id, membership_id, started_at, ended_at, end_reason, breaks, is_corrected,
			distance_m, point_count, visits, last_recorded_at, last_lat, last_lon, last_accuracy_m, last_speed_mps,
			device_status, empty_upload_at, is_interruption_reported,
			last_activity_at, is_on_break, worked_seconds, break_seconds)
		SELECT * FROM unnest(
			$1::uuid[], $2::uuid[], $3::uuid[], $4::timestamptz[], $5::timestamptz[], $6::text[], $7::jsonb[], $8::bool[],
			$9::float8[], $10::int[], $11::jsonb[], $12::timestamptz[], $13::float8[], $14::float8[], $15::float8[],
			$16::float8[], $17::jsonb[], $18::timestamptz[], $19::bool[],
			$20::timestamptz[], $21::bool[], $22::int[], $23::int[])
		ON CONFLICT (company_id, id) DO UPDATE SET
			started_at = excluded.started_at, ended_at = excluded.ended_at, end_reason = excluded.end_reason,
			breaks = excluded.breaks, is_corrected = excluded.is_corrected,
			distance_m = excluded.distance_m, point_count = excluded.point_count, visits = excluded.visits,
			last_recorded_at = excluded.last_recorded_at, last_lat = excluded.last_lat, last_lon = excluded.last_lon,
			last_accuracy_m = excluded.last_accuracy_m, last_speed_mps = excluded.last_speed_mps,
			device_status = excluded.device_status, empty_upload_at = excluded.empty_upload_at,
			is_interruption_reported = excluded.is_interruption_reported,
			last_activity_at = excluded.last_activity_at, is_on_break = excluded.is_on_break,
			worked_seconds = excluded.worked_seconds, break_seconds = excluded.break_seconds`,
		postgres.BuildColumns(shifts, (*Shift).listColumnValues)...)
}

func (s *Shift) listColumnValues() []any {
	var recordedAt *time.Time
	var lat, lon, accuracyM, speedMps *float64
	if last := s.LastPoint; last != nil {
		recordedAt, lat, lon, accuracyM, speedMps = &last.RecordedAt, &last.Lat, &last.Lon, &last.AccuracyM, last.SpeedMps
	}
	workedSeconds, breakSeconds := s.getFinalSeconds()
	return []any{
		s.CompanyID, s.ID, s.MembershipID, s.StartedAt, s.EndedAt, s.EndReason, s.Breaks, s.IsCorrected,
		s.DistanceM, s.PointCount, s.Visits, recordedAt, lat, lon, accuracyM, speedMps,
		s.DeviceStatus, s.EmptyUploadAt, s.IsInterruptionReported,
		s.GetLastActivityAt(), s.IsOnBreak(), workedSeconds, breakSeconds,
	}
}

// getFinalSeconds returns GetTotalSeconds of an ended shift, and nil for an active one.
func (s *Shift) getFinalSeconds() (workedSeconds, breakSeconds *int) {
	if s.IsActive() {
		return nil, nil
	}
	worked, paused := s.GetTotalSeconds(*s.EndedAt)
	return &worked, &paused
}
