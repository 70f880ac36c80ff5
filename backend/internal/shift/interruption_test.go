package shift_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/shift"
)

var now = time.Date(2026, time.March, 10, 12, 0, 0, 0, time.UTC)

func TestGetInterruptionCauseFollowsDeviceStatus(t *testing.T) {
	faultsByCause := map[api.InterruptionCause]func(*api.DeviceStatus){
		api.InterruptionCausePermissionDenied:            func(s *api.DeviceStatus) { s.Permission = api.LocationPermissionDenied },
		api.InterruptionCauseLocationDisabled:            func(s *api.DeviceStatus) { s.IsLocationEnabled = false },
		api.InterruptionCauseApproximateLocation:         func(s *api.DeviceStatus) { s.IsPrecise = false },
		api.InterruptionCauseMockLocation:                func(s *api.DeviceStatus) { s.IsMocked = true },
		api.InterruptionCauseLowBattery:                  func(s *api.DeviceStatus) { s.BatteryPercent = new(10) },
		api.InterruptionCauseBackgroundPermissionMissing: func(s *api.DeviceStatus) { s.Permission = api.LocationPermissionWhileInUse },
		api.InterruptionCauseNoConnection:                func(s *api.DeviceStatus) { s.BatteryPercent = new(11) },
	}
	for expected, applyFault := range faultsByCause {
		t.Run(string(expected), func(t *testing.T) {
			status := api.DeviceStatus{Permission: api.LocationPermissionAlways, IsPrecise: true, IsLocationEnabled: true}
			applyFault(&status)
			var subject shift.Shift

			subject.RecordUpload(&status, true, now)

			assert.Equal(t, expected, subject.GetInterruptionCause(now))
		})
	}
}

func TestWeakSignalBecomesNoConnectionWhenUploadsStop(t *testing.T) {
	var subject shift.Shift

	subject.RecordUpload(nil, false, now)

	assert.Equal(t, api.InterruptionCauseWeakSignal, subject.GetInterruptionCause(now.Add(5*time.Minute)))
	assert.Equal(t, api.InterruptionCauseNoConnection, subject.GetInterruptionCause(now.Add(6*time.Minute)))
}
