// Package shift holds a worker's shift with its breaks, points and corrections: the pure rules and the SQL.
package shift

import (
	"math"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/entitlement"
)

const (
	// MaxDuration is the length at which a shift is auto-ended.
	MaxDuration = 14 * time.Hour
	// InactivityTimeout is the time without a point after which a shift is auto-ended.
	InactivityTimeout = 3 * time.Hour
	// MaxClockSkew is how far in the future a time from a phone may be.
	MaxClockSkew = 2 * time.Minute
)

// Key identifies a shift. Phones choose the ID, so it is unique only within a company.
type Key struct {
	CompanyID uuid.UUID
	ID        uuid.UUID
}

// Shift is one workday of a worker. Its times are in UTC with microsecond precision.
type Shift struct {
	Key
	MembershipID uuid.UUID
	StartedAt    time.Time
	// EndedAt and EndReason are nil while the shift is active.
	EndedAt   *time.Time
	EndReason *api.ShiftEndReason
	// Breaks are in time order and as the worker reported them: they may extend beyond a corrected interval, and the
	// last one stays open if the shift ends during it.
	Breaks      []api.ShiftBreak
	IsCorrected bool

	// These fields summarize the track, so that an upload in time order reads no stored point.
	DistanceM  float64
	PointCount int
	LastPoint  *api.LocationPoint
	Visits     []Visit
	// IsTrackExpired means that the points are deleted or scheduled for deletion. DistanceM is then final.
	IsTrackExpired bool

	DeviceStatus *api.DeviceStatus
	// EmptyUploadAt is the time of the latest upload if it had no usable point, and otherwise nil.
	EmptyUploadAt          *time.Time
	IsInterruptionReported bool

	// NextStartedAt is the start of the member's next shift. It is not a column: LoadNextStart sets it.
	NextStartedAt *time.Time
}

// IsActive reports whether the shift has not ended.
func (s *Shift) IsActive() bool {
	return s.EndedAt == nil
}

// HasEndReason reports whether the shift ended for reason.
func (s *Shift) HasEndReason(reason api.ShiftEndReason) bool {
	return s.EndReason != nil && *s.EndReason == reason
}

// IsAutoEnded reports whether the server, not a person, ended the shift.
func (s *Shift) IsAutoEnded() bool {
	return s.HasEndReason(api.ShiftEndReasonInactivity) || s.HasEndReason(api.ShiftEndReasonMaxDuration)
}

// HasItinerary reports whether the plan included routes at the start, since a running shift keeps its itinerary when
// the plan expires.
func (s *Shift) HasItinerary(subscription entitlement.Subscription) bool {
	return entitlement.HasFeature(subscription.GetEffectivePlan(s.StartedAt), api.FeatureRoutes)
}

// GetAutoEndAt returns the time at which the shift reaches MaxDuration.
func (s *Shift) GetAutoEndAt() time.Time {
	return s.StartedAt.Add(MaxDuration)
}

// GetEnd returns EndedAt. For an active shift it returns now, limited to the shift's possible interval.
func (s *Shift) GetEnd(now time.Time) time.Time {
	if s.EndedAt != nil {
		return *s.EndedAt
	}
	return clampTime(now, s.StartedAt, s.GetAutoEndAt())
}

// GetLastActivityAt returns the latest of the start, the last point and the last pause or resume.
func (s *Shift) GetLastActivityAt() time.Time {
	lastActivityAt := s.getLastCommandAt()
	if s.LastPoint != nil {
		return maxTime(lastActivityAt, s.LastPoint.RecordedAt)
	}
	return lastActivityAt
}

// GetTotalSeconds returns the worked time and the break time up to GetEnd.
func (s *Shift) GetTotalSeconds(now time.Time) (workedSeconds, breakSeconds int) {
	end := s.GetEnd(now)
	var breakDuration time.Duration
	for _, shiftBreak := range s.Breaks {
		from, to := s.clipBreak(shiftBreak, end)
		breakDuration += to.Sub(from)
	}
	return roundToSeconds(end.Sub(s.StartedAt) - breakDuration), roundToSeconds(breakDuration)
}

// GetRoundedDistanceM returns DistanceM in whole meters.
func (s *Shift) GetRoundedDistanceM() int {
	return int(math.Round(s.DistanceM))
}

// ToAPI returns the shift as clients see it at now.
func (s *Shift) ToAPI(now time.Time) api.Shift {
	workedSeconds, _ := s.GetTotalSeconds(now)
	return api.Shift{
		ID:            s.ID,
		MembershipID:  s.MembershipID,
		StartedAt:     s.StartedAt,
		EndedAt:       s.EndedAt,
		State:         s.getState(),
		EndReason:     s.EndReason,
		DistanceM:     s.GetRoundedDistanceM(),
		WorkedSeconds: workedSeconds,
		Breaks:        s.ListEffectiveBreaks(),
		AutoEndAt:     s.GetAutoEndAt(),
	}
}

func (s *Shift) getState() api.ShiftState {
	switch {
	case s.IsActive():
		return api.ShiftStateActive
	case s.IsAutoEnded():
		return api.ShiftStateAutoEnded
	default:
		return api.ShiftStateEnded
	}
}
