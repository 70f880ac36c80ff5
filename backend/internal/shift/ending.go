package shift

import (
	"time"

	"jornada/api"
)

// End sets the end of the shift, at the latest at MaxDuration or at NextStartedAt.
func (s *Shift) End(endedAt time.Time, reason api.ShiftEndReason) {
	endedAt = clampTime(endedAt, s.StartedAt, s.getEndLimit())
	if endedAt.Equal(s.GetAutoEndAt()) {
		reason = api.ShiftEndReasonMaxDuration
	}
	s.EndedAt, s.EndReason = &endedAt, &reason
}

// EndByWorker applies the worker's End and reports whether it did. The command replaces an auto-end, and shortens a
// shift that ended only because another phone started the next one. Any other end is final.
func (s *Shift) EndByWorker(endedAt time.Time) bool {
	// An offline phone applies the inactivity rule too, and sends its result as an End. The shift stays auto-ended.
	if s.HasEndReason(api.ShiftEndReasonInactivity) && endedAt.Equal(*s.EndedAt) {
		return false
	}
	isApplied := s.IsActive() || s.IsAutoEnded() || s.HasEndReason(api.ShiftEndReasonReplaced) && endedAt.Before(*s.EndedAt)
	if isApplied {
		s.End(endedAt, api.ShiftEndReasonWorker)
	}
	return isApplied
}

// ForceEnd ends a shift without the worker's End. An active shift that is past MaxDuration is auto-ended instead.
func (s *Shift) ForceEnd(endedAt time.Time, reason api.ShiftEndReason) {
	if s.IsActive() && !endedAt.Before(s.GetAutoEndAt()) {
		s.ApplyAutoEnd(endedAt)
		return
	}
	s.End(endedAt, reason)
}

// ApplyAutoEnd ends an active shift by the rule that became due first, if one is due at now.
func (s *Shift) ApplyAutoEnd(now time.Time) {
	if !s.IsActive() {
		return
	}
	inactiveAt := s.GetLastActivityAt().Add(InactivityTimeout)
	switch {
	case !now.Before(inactiveAt) && !inactiveAt.After(s.GetAutoEndAt()):
		s.End(s.GetLastActivityAt(), api.ShiftEndReasonInactivity)
	case !now.Before(s.GetAutoEndAt()):
		s.End(s.GetAutoEndAt(), api.ShiftEndReasonMaxDuration)
	}
}

// Reopen undoes an auto-end for inactivity if activity at activityAt shows that the phone was only offline. It reports
// whether it did. The caller then records the activity and calls EnforceEndLimit.
func (s *Shift) Reopen(activityAt time.Time) bool {
	if !s.HasEndReason(api.ShiftEndReasonInactivity) || activityAt.After(s.getEndLimit()) {
		return false
	}
	if gap := activityAt.Sub(*s.EndedAt); gap < 0 || gap >= InactivityTimeout {
		return false
	}
	s.EndedAt, s.EndReason = nil, nil
	// The auto-end reported the missing points, so the rest of the backlog is not a new interruption.
	s.IsInterruptionReported = true
	return true
}

// EnforceEndLimit auto-ends an active shift that cannot continue at now, because it has reached MaxDuration or the
// member has a later shift. Unlike ApplyAutoEnd it ignores inactivity alone, since more of a backlog may follow.
func (s *Shift) EnforceEndLimit(now time.Time) {
	switch {
	case s.IsActive() && s.NextStartedAt != nil:
		s.End(s.GetLastActivityAt(), api.ShiftEndReasonInactivity)
	case !now.Before(s.GetAutoEndAt()):
		s.ApplyAutoEnd(now)
	}
}

func (s *Shift) getEndLimit() time.Time {
	if s.NextStartedAt != nil && s.NextStartedAt.Before(s.GetAutoEndAt()) {
		return *s.NextStartedAt
	}
	return s.GetAutoEndAt()
}
