package tracking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

func TestInvalidPointIsRejectedAlone(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	cases := []struct {
		modify   func(*api.PointInput)
		expected api.PointRejectionReason
	}{
		{func(p *api.PointInput) { p.RecordedAt = nil }, api.PointRejectionReasonInvalidTime},
		{func(p *api.PointInput) { p.RecordedAt = new("yesterday") }, api.PointRejectionReasonInvalidTime},
		{func(p *api.PointInput) { p.Lat = nil }, api.PointRejectionReasonInvalidCoordinates},
		{func(p *api.PointInput) { p.Lat = new(95.0) }, api.PointRejectionReasonInvalidCoordinates},
		{func(p *api.PointInput) { p.Lon = new(-181.0) }, api.PointRejectionReasonInvalidCoordinates},
		{func(p *api.PointInput) { p.AccuracyM = nil }, api.PointRejectionReasonInvalidAccuracy},
		{func(p *api.PointInput) { p.AccuracyM = new(-1.0) }, api.PointRejectionReasonInvalidAccuracy},
		{func(p *api.PointInput) { p.AccuracyM = new(100.1) }, api.PointRejectionReasonInvalidAccuracy},
	}
	var points []api.PointInput
	var expected []api.RejectedPoint
	for index, testCase := range cases {
		points = append(points, newPoint("09:00", 0))
		testCase.modify(&points[index])
		expected = append(expected, api.RejectedPoint{Index: index, Reason: testCase.expected})
	}

	result := day.UploadPoints(append(points, newPoint("09:01", 50))...)

	assert.Equal(t, expected, result.RejectedPoints)
	assert.Equal(t, []float64{50}, day.ListNorthMs())
}

func TestPointsAtZeroZeroAddNoDistance(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	points := newTrack("09:01", 0, 0, 0, 0, 300)
	for index := 1; index <= 3; index++ {
		points[index].Lat, points[index].Lon = new(0.0), new(0.0)
	}

	result := day.UploadPoints(points...)

	assert.Len(t, result.RejectedPoints, 3)
	assert.Equal(t, 300, result.Shift.DistanceM)
}

func TestPointMayBeTwoMinutesInFuture(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)

	result := servertest.Decode[api.PointBatchResult](day.PostPoints(newPoint("09:02", 0), newPoint("09:02:01", 0)))

	assert.Equal(t, []api.RejectedPoint{{Index: 1, Reason: api.PointRejectionReasonFutureTime}}, result.RejectedPoints)
}

func TestFuturePointDoesNotKeepWorkerFresh(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	futurePoint := trackingtest.NewPointAt(time.Date(2035, time.January, 1, 0, 0, 0, 0, time.UTC), 0)
	result := day.UploadPoints(futurePoint, newPoint("09:05", 300))

	day.SetLocalTime("09:11")

	assert.Equal(t, []api.RejectedPoint{{Index: 0, Reason: api.PointRejectionReasonFutureTime}}, result.RejectedPoints)
	assert.Equal(t, api.WorkerStatusStale, day.GetMapWorker().Status)
}

func TestBatchOverLimitIsRefusedWithLimit(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)

	problem := day.PostPoints(newTrack("09:00", make([]float64, 201)...)...).RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, "points must have at most 200 items, got 201", problem.Detail)
	assert.Equal(t, new(200), problem.Limit)
}

func TestMalformedBatchIsRefusedWithField(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	noPoints := []api.PointInput{}
	batchesByField := map[string]api.PointBatch{
		"shiftId": {Points: noPoints},
		"points":  {ShiftID: day.ShiftID},
		"deviceStatus.permission": {
			ShiftID: day.ShiftID, Points: noPoints, DeviceStatus: &api.DeviceStatus{Permission: "sometimes"},
		},
		"deviceStatus.batteryPercent": {
			ShiftID: day.ShiftID, Points: noPoints,
			DeviceStatus: &api.DeviceStatus{Permission: "always", BatteryPercent: new(101)},
		},
	}

	for field, batch := range batchesByField {
		problem := day.Worker.Post("/points/batch", batch).RequireError(api.ErrorCodeInvalidRequest)

		assert.Equal(t, &field, problem.Field)
	}
}
