package shift

import (
	"time"

	"github.com/jackc/pgx/v5"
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

// QueueUpdate adds the update of a shift, which the transaction has locked, to batch.
func QueueUpdate(batch *pgx.Batch, s *Shift) {
	var recordedAt *time.Time
	var lat, lon, accuracyM, speedMps *float64
	if last := s.LastPoint; last != nil {
		recordedAt, lat, lon, accuracyM, speedMps = &last.RecordedAt, &last.Lat, &last.Lon, &last.AccuracyM, last.SpeedMps
	}
	workedSeconds, breakSeconds := s.getFinalSeconds()
	batch.Queue(`
		UPDATE shifts SET
			started_at = $3, ended_at = $4, end_reason = $5, breaks = $6, is_corrected = $7,
			distance_m = $8, point_count = $9, visits = $10,
			last_recorded_at = $11, last_lat = $12, last_lon = $13, last_accuracy_m = $14, last_speed_mps = $15,
			device_status = $16, empty_upload_at = $17, is_interruption_reported = $18,
			last_activity_at = $19, is_on_break = $20, worked_seconds = $21, break_seconds = $22
		WHERE company_id = $1 AND id = $2`,
		[16]byte(s.CompanyID), [16]byte(s.ID), // pgx would encode a uuid.UUID through its text form.
		s.StartedAt, s.EndedAt, s.EndReason, s.Breaks, s.IsCorrected,
		s.DistanceM, s.PointCount, s.Visits,
		recordedAt, lat, lon, accuracyM, speedMps,
		s.DeviceStatus, s.EmptyUploadAt, s.IsInterruptionReported,
		s.GetLastActivityAt(), s.IsOnBreak(), workedSeconds, breakSeconds)
}

// getFinalSeconds returns GetTotalSeconds of an ended shift, and nil for an active one.
func (s *Shift) getFinalSeconds() (workedSeconds, breakSeconds *int) {
	if s.IsActive() {
		return nil, nil
	}
	worked, paused := s.GetTotalSeconds(*s.EndedAt)
	return &worked, &paused
}
