package shift

import (
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/apperror"
)

// minStartedAt excludes the times of an unset clock.
var minStartedAt = time.Date(2000, time.January, 1, 0, 0, 0, 0, time.UTC)

// Correction records who set a shift's times, and the times that it had before.
type Correction struct {
	ShiftKey Key
	AuthorID uuid.UUID
	// PreviousStartedAt is nil for an added shift, PreviousEndedAt also for a shift that was active.
	PreviousStartedAt *time.Time
	PreviousEndedAt   *time.Time
	StartedAt         time.Time
	EndedAt           time.Time
	Reason            string
	CreatedAt         time.Time
}

// ValidateStart returns a shiftIntervalInvalid error for an implausibly early startedAt.
func ValidateStart(startedAt time.Time) error {
	if startedAt.Before(minStartedAt) {
		return newIntervalError("startedAt", "at or after", minStartedAt, startedAt)
	}
	return nil
}

// Validate returns a shiftIntervalInvalid error unless the corrected interval is a possible shift in the past.
func (c Correction) Validate() error {
	switch {
	case c.EndedAt.After(c.CreatedAt):
		return newIntervalError("endedAt", "at or before the current time", c.CreatedAt, c.EndedAt)
	case !c.EndedAt.After(c.StartedAt):
		return newIntervalError("endedAt", "after startedAt", c.StartedAt, c.EndedAt)
	case c.EndedAt.Sub(c.StartedAt) > MaxDuration:
		return newIntervalError("endedAt", "at most 14 hours after startedAt", c.StartedAt, c.EndedAt)
	default:
		return ValidateStart(c.StartedAt)
	}
}

// ValidateEarlierEnd returns an error unless correction only moves the end earlier, which is all that a worker may do.
func (s *Shift) ValidateEarlierEnd(correction Correction) error {
	if !correction.StartedAt.Equal(s.StartedAt) {
		return apperror.New(api.ErrorCodeRoleForbidden, "role worker cannot change startedAt").WithField("startedAt")
	}
	if end := s.GetEnd(correction.CreatedAt); correction.EndedAt.After(end) {
		return newIntervalError("endedAt", "at or before the shift's end", end, correction.EndedAt)
	}
	return nil
}

// ApplyCorrection sets the shift's times and reports whether they changed. A changed end gets endReason.
func (s *Shift) ApplyCorrection(correction Correction, endReason api.ShiftEndReason) bool {
	isEndChanged := s.IsActive() || !correction.EndedAt.Equal(*s.EndedAt)
	if !isEndChanged && correction.StartedAt.Equal(s.StartedAt) {
		return false
	}
	if isEndChanged {
		// The time that a later end adds is worked time, also if the shift had ended during a break.
		if openBreak := s.GetOpenBreak(); openBreak != nil && !s.IsActive() {
			openBreak.EndedAt = new(maxTime(*s.EndedAt, openBreak.StartedAt))
		}
		s.EndedAt, s.EndReason = &correction.EndedAt, &endReason
	}
	s.StartedAt, s.IsCorrected = correction.StartedAt, true
	return true
}

// Overlaps reports whether the shift shares more than an instant with the interval from from to to.
func (s *Shift) Overlaps(from, to time.Time) bool {
	end := s.GetEnd(s.GetAutoEndAt())
	return s.StartedAt.Before(end) && s.StartedAt.Before(to) && from.Before(end)
}

func newIntervalError(field, relation string, bound, value time.Time) error {
	return apperror.New(api.ErrorCodeShiftIntervalInvalid, "%s must be %s %s, got %s",
		field, relation, bound.Format(time.RFC3339), value.Format(time.RFC3339)).WithField(field)
}
