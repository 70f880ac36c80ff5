package tracking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
)

func TestUploadPublishesPositionToAdminOnOtherReplica(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	stream := day.Admin.ConnectTo(day.StartReplica()).SubscribeEvents()
	day.SetLocalTime("09:02")

	day.UploadStatus(
		api.DeviceStatus{Permission: api.LocationPermissionAlways, BatteryPercent: new(64)}, newTrack("09:01", 300, 0)...,
	)

	assert.Equal(t, api.PositionEvent{
		Type:           api.PositionEventTypePosition,
		MembershipID:   day.Worker.MembershipID,
		ShiftID:        day.ShiftID,
		LastPoint:      api.LocationPoint{RecordedAt: parseTime("09:01:30"), Lat: 40, Lon: -3, AccuracyM: 10},
		AcceptedCount:  2,
		StaleAt:        parseTime("09:06:30"),
		DistanceM:      300,
		BatteryPercent: new(64),
	}, stream.WaitForPosition())
}

func TestPositionEventOfOlderPointCarriesNewestPoint(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	stream := day.Admin.SubscribeEvents()
	day.UploadPoints(newPoint("09:10", 0))
	stream.WaitForPosition()

	day.UploadPoints(newPoint("09:05", 500))

	assert.Equal(t, parseTime("09:10"), stream.WaitForPosition().LastPoint.RecordedAt)
}

func TestBacklogDuringBreakPublishesNoPosition(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.PauseShift("09:10")
	stream := day.Admin.SubscribeEvents()

	day.UploadPoints(newPoint("09:05", 0))
	day.ResumeShift("09:20")
	day.UploadPoints(newPoint("09:21", 0))

	assert.Equal(t, parseTime("09:21"), stream.WaitForPosition().LastPoint.RecordedAt)
}

func TestShiftStartPublishesWorkerAndAlertChanges(t *testing.T) {
	t.Parallel()
	day := newWorkday(t)
	stream := day.Admin.SubscribeEvents()

	day.StartShift("09:00")

	assert.Equal(t, &day.Worker.MembershipID, stream.WaitForChange(api.ChangeTypeWorkerChanged).MembershipID)
	stream.WaitForChange(api.ChangeTypeAlertsChanged)
}

func TestStopArrivalPublishesItineraryChangeToWorker(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	stream := day.Worker.SubscribeEvents()
	planShopStops(day, "10:00")
	stream.WaitForChange(api.ChangeTypeItineraryChanged)

	day.UploadPoints(newPoint("09:30", 0))

	assert.Equal(t, today, stream.WaitForChange(api.ChangeTypeItineraryChanged).Date.String())
}
