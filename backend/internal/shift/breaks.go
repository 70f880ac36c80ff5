package shift

import (
	"slices"
	"time"

	"jornada/api"
)

// MaxBreakCount bounds the size of a shift's row.
const MaxBreakCount = 100

// GetOpenBreak returns the break that the worker has not ended, or nil.
func (s *Shift) GetOpenBreak() *api.ShiftBreak {
	if len(s.Breaks) == 0 || s.Breaks[len(s.Breaks)-1].EndedAt != nil {
		return nil
	}
	return &s.Breaks[len(s.Breaks)-1]
}

// IsOnBreak reports whether the shift is active and paused.
func (s *Shift) IsOnBreak() bool {
	return s.IsActive() && s.GetOpenBreak() != nil
}

// Pause starts a break and reports whether it did. It ignores a repeated command and one outside the shift.
func (s *Shift) Pause(pausedAt, now time.Time) bool {
	isRepeated := s.GetOpenBreak() != nil || slices.ContainsFunc(s.Breaks, func(earlier api.ShiftBreak) bool {
		return pausedAt.Equal(earlier.StartedAt) || pausedAt.Before(*earlier.EndedAt)
	})
	if isRepeated || s.HasEndReason(api.ShiftEndReasonWorker) {
		return false
	}
	pausedAt = maxTime(pausedAt, s.StartedAt)
	isReopened := s.Reopen(pausedAt)
	if !s.Contains(pausedAt) {
		return false
	}
	s.Breaks = append(s.Breaks, api.ShiftBreak{StartedAt: pausedAt})
	if isReopened {
		s.EnforceEndLimit(now)
	}
	return true
}

// Resume ends the open break. It reports whether the shift was auto-ended during that break, in which case the worker
// needs a new shift.
func (s *Shift) Resume(resumedAt, now time.Time) (needsNewShift bool) {
	openBreak := s.GetOpenBreak()
	isRepeated := openBreak == nil || len(s.Breaks) > 1 && !resumedAt.After(*s.Breaks[len(s.Breaks)-2].EndedAt)
	if isRepeated {
		return false
	}
	resumedAt = maxTime(resumedAt, openBreak.StartedAt)
	s.EnforceEndLimit(resumedAt)
	isReopened := s.Reopen(resumedAt)
	if !s.IsActive() && resumedAt.After(*s.EndedAt) {
		return s.IsAutoEnded()
	}
	openBreak.EndedAt = &resumedAt
	s.clearInterruption(now)
	if isReopened {
		s.EnforceEndLimit(now)
	}
	return false
}

// ListEffectiveBreaks returns the parts of the breaks inside the shift. Only an active shift has an open break.
func (s *Shift) ListEffectiveBreaks() []api.ShiftBreak {
	breaks := make([]api.ShiftBreak, 0, len(s.Breaks))
	for _, shiftBreak := range s.Breaks {
		from, to := s.clipBreak(shiftBreak, s.GetEnd(s.GetAutoEndAt()))
		switch {
		case s.IsActive() && shiftBreak.EndedAt == nil:
			breaks = append(breaks, shiftBreak)
		case from.Before(to):
			breaks = append(breaks, api.ShiftBreak{StartedAt: from, EndedAt: &to})
		}
	}
	return breaks
}

// OverlapsBreak reports whether a break starts before to and ends after from. The instants of the pause and the resume
// belong to the worked time.
func (s *Shift) OverlapsBreak(from, to time.Time) bool {
	return slices.ContainsFunc(s.Breaks, func(shiftBreak api.ShiftBreak) bool {
		return shiftBreak.StartedAt.Before(to) && (shiftBreak.EndedAt == nil || shiftBreak.EndedAt.After(from))
	})
}

// clipBreak returns the part of shiftBreak between StartedAt and end.
func (s *Shift) clipBreak(shiftBreak api.ShiftBreak, end time.Time) (from, to time.Time) {
	from, to = clampTime(shiftBreak.StartedAt, s.StartedAt, end), end
	if shiftBreak.EndedAt != nil {
		to = clampTime(*shiftBreak.EndedAt, s.StartedAt, end)
	}
	return from, to
}

// getLastCommandAt returns the time of the worker's latest start, pause or resume.
func (s *Shift) getLastCommandAt() time.Time {
	if len(s.Breaks) == 0 {
		return s.StartedAt
	}
	lastBreak := s.Breaks[len(s.Breaks)-1]
	if lastBreak.EndedAt == nil {
		return lastBreak.StartedAt
	}
	return *lastBreak.EndedAt
}
