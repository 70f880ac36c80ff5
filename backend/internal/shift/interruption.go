package shift

import (
	"time"

	"jornada/api"
)

const (
	// StaleTimeout is the time without a point after which a worker is stale and a track has a gap.
	StaleTimeout = 5 * time.Minute
	// InterruptionTimeout is the time without a point after which the admins are alerted.
	InterruptionTimeout = 15 * time.Minute

	lowBatteryPercent = 10
)

// GetStaleAt returns the time after which the worker is stale unless a newer point arrives.
func (s *Shift) GetStaleAt() time.Time {
	return s.GetLastActivityAt().Add(StaleTimeout)
}

// GetInterruptedAt returns the time from which tracking counts as interrupted unless a newer point arrives.
func (s *Shift) GetInterruptedAt() time.Time {
	return s.GetLastActivityAt().Add(InterruptionTimeout)
}

// RecordUpload stores what an upload says about the phone. Call it after adding the upload's points. status may be nil.
func (s *Shift) RecordUpload(status *api.DeviceStatus, hasUsablePoint bool, now time.Time) {
	if status != nil && !s.IsTrackExpired {
		s.DeviceStatus = status
	}
	s.EmptyUploadAt = nil
	if !hasUsablePoint {
		s.EmptyUploadAt = &now
	}
	s.clearInterruption(now)
}

// clearInterruption allows another interruption alert once the track is current again. The first batches of a long
// backlog are still old, so they do not.
func (s *Shift) clearInterruption(now time.Time) {
	if now.Before(s.GetInterruptedAt()) {
		s.IsInterruptionReported = false
	}
}

// GetBatteryPercent returns the last reported battery level, or nil.
func (s *Shift) GetBatteryPercent() *int {
	if s.DeviceStatus == nil {
		return nil
	}
	return s.DeviceStatus.BatteryPercent
}

// GetInterruptionCause returns the most likely reason for points to be missing at now.
func (s *Shift) GetInterruptionCause(now time.Time) api.InterruptionCause {
	if status := s.DeviceStatus; status != nil {
		switch {
		case status.Permission == api.LocationPermissionDenied:
			return api.InterruptionCausePermissionDenied
		case !status.IsLocationEnabled:
			return api.InterruptionCauseLocationDisabled
		case !status.IsPrecise:
			return api.InterruptionCauseApproximateLocation
		case status.IsMocked:
			return api.InterruptionCauseMockLocation
		case status.BatteryPercent != nil && *status.BatteryPercent <= lowBatteryPercent:
			return api.InterruptionCauseLowBattery
		case status.Permission == api.LocationPermissionWhileInUse:
			return api.InterruptionCauseBackgroundPermissionMissing
		}
	}
	if s.EmptyUploadAt != nil && now.Sub(*s.EmptyUploadAt) <= StaleTimeout {
		return api.InterruptionCauseWeakSignal
	}
	return api.InterruptionCauseNoConnection
}
