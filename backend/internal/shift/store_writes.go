package shift

import (
	"time"

	"github.com/jackc/pgx/v5"

	"jornada/api"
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

// QueueUpdate adds one statement to batch that stores shifts, which the transaction has locked.
func QueueUpdate(batch *pgx.Batch, shifts []*Shift) {
	if len(shifts) == 0 {
		return
	}
	rows := make([]updatedRow, len(shifts))
	for index, updated := range shifts {
		rows[index] = newUpdatedRow(updated)
	}
	batch.Queue(`
		UPDATE shifts SET
			started_at = new.started_at, ended_at = new.ended_at, end_reason = new.end_reason, breaks = new.breaks,
			is_corrected = new.is_corrected, distance_m = new.distance_m, point_count = new.point_count,
			last_recorded_at = new.last_recorded_at, last_lat = new.last_lat, last_lon = new.last_lon,
			last_accuracy_m = new.last_accuracy_m, last_speed_mps = new.last_speed_mps, visits = new.visits,
			device_status = new.device_status, empty_upload_at = new.empty_upload_at,
			is_interruption_reported = new.is_interruption_reported, last_activity_at = new.last_activity_at,
			is_on_break = new.is_on_break, worked_seconds = new.worked_seconds, break_seconds = new.break_seconds
		FROM unnest($1::json[]) AS document, json_populate_record(NULL::shifts, document) AS new
		WHERE shifts.company_id = new.company_id AND shifts.id = new.id`,
		rows)
}

// updatedRow holds the columns of QueueUpdate under their names. An omitted field is NULL.
type updatedRow struct {
	CompanyID              api.ID              `json:"company_id"`
	ID                     api.ID              `json:"id"`
	StartedAt              time.Time           `json:"started_at"`
	EndedAt                *time.Time          `json:"ended_at,omitempty"`
	EndReason              *api.ShiftEndReason `json:"end_reason,omitempty"`
	Breaks                 []api.ShiftBreak    `json:"breaks,omitempty"`
	IsCorrected            bool                `json:"is_corrected"`
	DistanceM              float64             `json:"distance_m"`
	PointCount             int                 `json:"point_count"`
	LastRecordedAt         *time.Time          `json:"last_recorded_at,omitempty"`
	LastLat                *float64            `json:"last_lat,omitempty"`
	LastLon                *float64            `json:"last_lon,omitempty"`
	LastAccuracyM          *float64            `json:"last_accuracy_m,omitempty"`
	LastSpeedMps           *float64            `json:"last_speed_mps,omitempty"`
	Visits                 []Visit             `json:"visits,omitempty"`
	DeviceStatus           *api.DeviceStatus   `json:"device_status,omitempty"`
	EmptyUploadAt          *time.Time          `json:"empty_upload_at,omitempty"`
	IsInterruptionReported bool                `json:"is_interruption_reported"`
	LastActivityAt         time.Time           `json:"last_activity_at"`
	IsOnBreak              bool                `json:"is_on_break"`
	WorkedSeconds          *int                `json:"worked_seconds,omitempty"`
	BreakSeconds           *int                `json:"break_seconds,omitempty"`
}

func newUpdatedRow(s *Shift) updatedRow {
	row := updatedRow{
		CompanyID:              s.CompanyID,
		ID:                     s.ID,
		StartedAt:              s.StartedAt,
		EndedAt:                s.EndedAt,
		EndReason:              s.EndReason,
		Breaks:                 s.Breaks,
		IsCorrected:            s.IsCorrected,
		DistanceM:              s.DistanceM,
		PointCount:             s.PointCount,
		Visits:                 s.Visits,
		DeviceStatus:           s.DeviceStatus,
		EmptyUploadAt:          s.EmptyUploadAt,
		IsInterruptionReported: s.IsInterruptionReported,
		LastActivityAt:         s.GetLastActivityAt(),
		IsOnBreak:              s.IsOnBreak(),
	}
	row.WorkedSeconds, row.BreakSeconds = s.getFinalSeconds()
	if last := s.LastPoint; last != nil {
		row.LastRecordedAt, row.LastLat, row.LastLon = &last.RecordedAt, &last.Lat, &last.Lon
		row.LastAccuracyM, row.LastSpeedMps = &last.AccuracyM, last.SpeedMps
	}
	return row
}

// getFinalSeconds returns GetTotalSeconds of an ended shift, and nil for an active one.
func (s *Shift) getFinalSeconds() (workedSeconds, breakSeconds *int) {
	if s.IsActive() {
		return nil, nil
	}
	worked, paused := s.GetTotalSeconds(*s.EndedAt)
	return &worked, &paused
}
