package tracking_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/shift"
	"jornada/internal/tracking/trackingtest"
)

func TestIngestPointBatchStoresEveryField(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	point := newPoint("09:00:30.123", 0)
	point.AccuracyM, point.SpeedMps = new(12.3), new(4.7)

	day.UploadPoints(point)

	expected := api.LocationPoint{
		RecordedAt: parseTime("09:00:30.123"), Lat: 40, Lon: -3, AccuracyM: 12.3, SpeedMps: new(4.7),
	}
	assert.Equal(t, []api.LocationPoint{expected}, day.ListPoints())
}

func TestIngestPointBatchReadsNegativeSpeedAsUnknown(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	point := newPoint("09:01", 0)
	point.SpeedMps = new(-1.0)

	day.UploadPoints(point)

	assert.Nil(t, day.ListPoints()[0].SpeedMps)
}

func TestIngestPointBatchIgnoresDuplicates(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.UploadPoints(newTrack("09:01", 0, 100)...)

	result := day.UploadPoints(newTrack("09:01", 0, 100, 300)...)

	assert.Equal(t, 1, result.AcceptedCount)
	assert.Equal(t, 2, result.DuplicateCount)
	assert.Equal(t, 300, result.Shift.DistanceM)
}

func TestIngestPointBatchKeepsFirstPointOfOneMicrosecond(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)

	result := day.UploadPoints(newPoint("09:01:00.0000001", 100), newPoint("09:01:00.0000002", 200))

	assert.Equal(t, 1, result.DuplicateCount)
	assert.Equal(t, []float64{100}, day.ListNorthMs())
}

func TestConcurrentRepeatsOfBatchCountOnce(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(day)
	day.SetLocalTime("09:05")
	onReplica := *day
	onReplica.Worker = day.Worker.ConnectTo(day.StartReplica())
	batch := newTrack("09:01", 400, 100)

	var uploads sync.WaitGroup
	for _, phone := range []*trackingtest.Workday{day, day, &onReplica} {
		uploads.Go(func() { assert.Equal(t, http.StatusOK, phone.PostPoints(batch...).Status) })
	}
	uploads.Wait()
	result := day.UploadPoints(batch...)

	assert.Equal(t, 2, day.CountRows("location_points"))
	assert.Equal(t, 300, result.Shift.DistanceM)
	assert.Len(t, day.ListAlerts(api.AlertTypeArrival), 1)
}

func TestConcurrentUploadsOfSeveralCompaniesStaySeparate(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	days := make([]*trackingtest.Workday, 12)
	for index := range days {
		days[index] = trackingtest.NewWorkdayIn(server.CreateCompany(api.PlanPro))
		days[index].StartShift("09:00")
		createAlertPlace(days[index])
	}
	server.SetTime(parseTime("10:00"))

	var uploads sync.WaitGroup
	for index, day := range days {
		uploads.Go(func() {
			for _, point := range newTrack("09:01", float64(1000+index), 800, 600, 400, 0) {
				assert.Equal(t, http.StatusOK, day.PostPoints(point).Status)
			}
		})
	}
	uploads.Wait()

	for index, day := range days {
		assert.Equal(t, 1000+index, day.GetLatestShift().DistanceM)
		assert.Len(t, day.ListAlerts(api.AlertTypeArrival), 1)
	}
}

func TestDistanceFollowsTimeOrderAcrossUploads(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.UploadPoints(newPoint("09:01", 0), newPoint("09:04", 900))

	result := day.UploadPoints(newPoint("09:02", 300), newPoint("09:03", 600))

	assert.Equal(t, 900, result.Shift.DistanceM)
}

func TestDistanceFollowsTimeOrderWithinUpload(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)

	result := day.UploadPoints(newPoint("09:02", 300), newPoint("09:01", 0), newPoint("09:03", 600))

	assert.Equal(t, 600, result.Shift.DistanceM)
}

func TestOlderPointsNeitherMovePinNorRepeatAlert(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	createAlertPlace(day)

	day.UploadPoints(newPoint("09:10", 0))
	day.UploadPoints(newPoint("09:30", 3000))
	day.UploadPoints(newPoint("09:11", 10))
	day.UploadPoints(newPoint("09:33", 3900))
	day.UploadPoints(newPoint("09:12", 20))

	assert.Equal(t, parseTime("09:33"), day.GetMapWorker().LastPoint.RecordedAt)
	assert.Equal(t, []string{"09:10:00"}, day.ListAlertTimes(api.AlertTypeArrival))
	assert.Equal(t, []float64{0, 10, 20, 3000, 3900}, day.ListNorthMs())
}

func TestUploadInTimeOrderReadsNoStoredPoint(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.UploadPoints(newTrack("09:01", 0, 100)...)
	_, err := day.Pool.Exec(t.Context(), `DELETE FROM location_points`)
	require.NoError(t, err)

	result := day.UploadPoints(newPoint("09:02", 300))

	assert.Equal(t, 300, result.Shift.DistanceM)
}

func TestEndedShiftAcceptsOnlyPointsInsideItsInterval(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.EndShift("10:00")

	result := day.UploadPoints(newPoint("08:59", 1), newPoint("09:00", 2), newPoint("10:00", 3), newPoint("10:01", 4))

	assert.Equal(t, []float64{2, 3}, day.ListNorthMs())
	assert.Equal(t, []api.RejectedPoint{
		{Index: 0, Reason: api.PointRejectionReasonOutsideShift},
		{Index: 3, Reason: api.PointRejectionReasonOutsideShift},
	}, result.RejectedPoints)
	assert.Equal(t, api.ShiftStateEnded, result.Shift.State)
}

func TestIngestPointBatchRejectsShiftOfOtherWorker(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	day.Worker = day.Admin.AddWorker("Bruno")

	day.PostPoints(newPoint("09:00", 0)).RequireError(api.ErrorCodeNotFound)
}

func TestIngestPointBatchRejectsUnknownShift(t *testing.T) {
	t.Parallel()
	day := newWorkday(t)
	day.ShiftID = uuid.New()

	day.PostPoints(newPoint("09:00", 0)).RequireError(api.ErrorCodeNotFound)
}

func TestIngestPointBatchRejectsShiftAtPointLimit(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	_, err := day.Pool.Exec(t.Context(), `UPDATE shifts SET point_count = $1`, shift.MaxPointCount)
	require.NoError(t, err)

	problem := day.PostPoints(newPoint("09:00", 0)).RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, new(shift.MaxPointCount), problem.Limit)
}

func TestIngestPointBatchFailsRetryablyWhileShiftStaysLocked(t *testing.T) {
	t.Parallel()
	day := startWorkday(t)
	tx, err := day.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { assert.NoError(t, tx.Rollback(t.Context())) }()
	_, err = shift.Lock(t.Context(), tx, shift.Key{CompanyID: day.Admin.CompanyID, ID: day.ShiftID})
	require.NoError(t, err)

	day.PostPoints(newPoint("09:00:30", 0)).RequireError(api.ErrorCodeServiceUnavailable)
}
