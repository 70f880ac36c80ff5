package timesheet_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/postgres/postgrestest"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

func startDayWithTwoStops(t *testing.T) (*trackingtest.Workday, []api.Stop) {
	t.Helper()
	day := trackingtest.StartWorkday(t)
	return day, day.PlanStops(today, day.CreatePlace("Shop", 0, 150, false), "10:00", "15:00")
}

func TestRemovedStopIsNotCounted(t *testing.T) {
	t.Parallel()
	day, stops := startDayWithTwoStops(t)

	day.Admin.SaveItinerary(day.Worker, today, api.StopInput{ID: &stops[0].ID, PlaceID: stops[0].PlaceID, DueAt: stops[0].DueAt})

	assert.Equal(t, 1, day.GetOwnTimesheet().Totals.StopCount)
}

func TestTransferredStopCountsOnlyForItsNewWorker(t *testing.T) {
	t.Parallel()
	day, stops := startDayWithTwoStops(t)
	transfer := api.StopTransfer{MembershipID: day.Admin.AddWorker("Bruno").MembershipID, StopIds: []api.ID{stops[0].ID}}

	day.Admin.Post(servertest.GetItineraryPath(day.Worker, today)+"/transfers", transfer).RequireStatus(http.StatusOK)

	rows := listRows(day.Admin, today, today)
	assert.Equal(t, []int{1, 1}, []int{rows[0].StopCount, rows[1].StopCount})
}

func TestOutcomesOfOverlappingTransactionsAreBothCounted(t *testing.T) {
	t.Parallel()
	day, stops := startDayWithTwoStops(t)
	tx, err := day.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = tx.Rollback(context.Background()) }()
	_, err = tx.Exec(t.Context(), `UPDATE stops SET state = 'done', done_at = due_at WHERE id = $1`, stops[1].ID)
	require.NoError(t, err)

	day.CompleteStop(stops[0], "09:58")
	require.NoError(t, tx.Commit(t.Context()))

	totals := day.GetOwnTimesheet().Totals
	assert.Equal(t, []int{2, 2}, []int{totals.StopCount, totals.DoneStopCount})
}

func TestMigrationCountsStoredStops(t *testing.T) {
	t.Parallel()
	day := playDay(t)
	expected := listRows(day.Admin, today, today)

	postgrestest.ReapplyMigrationsAfter(t, day.Pool, 4)

	assert.Equal(t, expected, listRows(day.Admin, today, today))
}
