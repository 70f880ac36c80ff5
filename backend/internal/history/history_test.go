package history_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

const today = trackingtest.Today

var (
	parseTime = trackingtest.ParseTime
	newPoint  = trackingtest.NewPoint
	newTrack  = trackingtest.NewTrack
)

func newGap(day *trackingtest.Workday, from, to string) api.TrackGap {
	return api.TrackGap{ShiftID: day.ShiftID, StartedAt: parseTime(from), EndedAt: parseTime(to)}
}

func TestDayWithoutShiftsHasEmptyLists(t *testing.T) {
	t.Parallel()
	day := trackingtest.NewWorkday(t)

	expected := api.History{
		DisplayName: "Ana", Shifts: []api.Shift{},
		Stops: []api.Stop{}, Segments: []api.TrackSegment{}, Gaps: []api.TrackGap{},
	}
	assert.Equal(t, expected, day.GetHistory(today))
}

func TestGapSplitsTrack(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.UploadPoints(newPoint("09:01", 0), newPoint("09:06", 100), newPoint("09:11:01", 200))

	actual := day.GetHistory(today)

	assert.Len(t, actual.Segments, 2)
	assert.Equal(t, []api.TrackGap{newGap(day, "09:06", "09:11:01")}, actual.Gaps)
}

func TestBacklogClosesGap(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.UploadPoints(newPoint("09:01", 0), newPoint("09:11", 200))

	day.UploadPoints(newPoint("09:06", 100))

	actual := day.GetHistory(today)
	assert.Len(t, actual.Segments, 1)
	assert.Empty(t, actual.Gaps)
}

func TestGapsIncludeStartAndEndOfShift(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.UploadPoints(newPoint("09:30", 0))
	day.EndShift("10:00")

	assert.Equal(
		t, []api.TrackGap{newGap(day, "09:00", "09:30"), newGap(day, "09:30", "10:00")}, day.GetHistory(today).Gaps,
	)
}

func TestShortBreakSplitsTrack(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.PauseShift("09:01")
	day.ResumeShift("09:02")
	day.UploadPoints(newPoint("09:00", 0), newPoint("09:03", 100))

	assert.Len(t, day.GetHistory(today).Segments, 2)
}

func TestGapExcludesBreak(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.PauseShift("09:01")
	day.ResumeShift("10:00")
	day.UploadPoints(newPoint("09:00", 0), newPoint("10:20", 100))

	assert.Equal(t, []api.TrackGap{newGap(day, "10:00", "10:20")}, day.GetHistory(today).Gaps)
}

func TestShiftBelongsToItsStartDate(t *testing.T) {
	t.Parallel()
	day := trackingtest.NewWorkday(t)
	day.StartShift("23:58")
	day.UploadPoints(newTrack("23:59:30", 0, 100, 200)...)

	points := day.GetHistory(today).Segments[0].Points

	assert.Equal(t, parseTime("24:00:30"), points[len(points)-1].RecordedAt)
	assert.Empty(t, day.GetHistory("2026-03-11").Shifts)
}

func TestDateWithSkippedMidnightCoversTwentyThreeHours(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	dayStart := time.Date(2026, time.September, 6, 4, 0, 0, 0, time.UTC)
	server.SetTime(dayStart)
	day := trackingtest.NewWorkdayIn(server.CreateCompanyInZone(api.PlanPro, "America/Santiago"))
	for _, offset := range []time.Duration{-time.Second, 0, 23*time.Hour - time.Second, 23 * time.Hour} {
		server.SetTime(dayStart.Add(offset))
		day.Worker.Post("/shifts", api.ShiftStart{ID: new(uuid.New())}).RequireStatus(http.StatusOK)
	}

	shifts := day.GetHistory("2026-09-06").Shifts

	require.Len(t, shifts, 2)
	assert.Equal(t, dayStart, shifts[0].StartedAt)
	assert.Equal(t, dayStart.Add(23*time.Hour-time.Second), shifts[1].StartedAt)
}

func TestHistoryWindowIsThirtyDaysOnPro(t *testing.T) {
	t.Parallel()
	day := trackingtest.NewWorkday(t)

	day.Admin.Get(day.GetHistoryPath("2026-02-08")).RequireStatus(http.StatusOK)
	problem := day.Admin.Get(day.GetHistoryPath("2026-02-07")).RequireError(api.ErrorCodeHistoryWindowExceeded)

	assert.Equal(t, new(30), problem.Limit)
}

func TestExpiredPlanShrinksVisibleHistoryAtOnce(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.UploadPoints(newPoint("09:01", 0))
	day.AdvanceTime(48 * time.Hour)

	day.Admin.ExpirePlan()

	day.Admin.Get(day.GetHistoryPath(today)).RequireError(api.ErrorCodeHistoryWindowExceeded)
	assert.Empty(t, day.ListPoints())
}

func TestExpiredPlanHidesStops(t *testing.T) {
	t.Parallel()
	day := trackingtest.NewWorkday(t)
	day.PlanStops(today, day.CreatePlace("Shop", 0, 150, false), "10:00")
	require.Len(t, day.GetHistory(today).Stops, 1)

	day.Admin.ExpirePlan()

	assert.Empty(t, day.GetHistory(today).Stops)
}

func TestWorkerSeesSameHistoryAsAdmin(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	day.UploadPoints(newTrack("09:00", 0, 100)...)

	assert.Equal(t, day.GetHistory(today), servertest.Decode[api.History](day.Worker.Get(day.GetHistoryPath(today))))
}

func TestWorkerCannotReadTrackOfOtherWorker(t *testing.T) {
	t.Parallel()
	day := trackingtest.StartWorkday(t)
	colleague := day.Admin.AddWorker("Bruno")

	colleague.Get(day.GetHistoryPath(today)).RequireError(api.ErrorCodeRoleForbidden)
	colleague.Get(day.GetShiftPath("points")).RequireError(api.ErrorCodeRoleForbidden)
}
