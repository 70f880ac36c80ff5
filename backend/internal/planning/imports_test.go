package planning_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/auth"
	"jornada/internal/planning"
	"jornada/internal/server/servertest"
	"jornada/internal/timezone"
)

// newImport returns Ana's stops for today, without due times, the given meters north of Bakery.
func (f *fixture) newImport(northMeters ...float64) planning.StopImport {
	f.T.Helper()
	return planning.StopImport{
		Date:    f.admin.GetItinerary(f.worker, today).Date,
		StartAt: servertest.GetLocalTime("10:00"),
		Stops: mapSlice(northMeters, func(northM float64) planning.ImportedStop {
			place := f.admin.CreatePlace(fmt.Sprint(northM), northM)
			return planning.ImportedStop{MembershipID: f.worker.MembershipID, Place: place}
		}),
	}
}

func (f *fixture) appendImportedStops(stopImport planning.StopImport) (result planning.StopImportResult) {
	f.T.Helper()
	location, err := timezone.Load(servertest.TimeZone)
	require.NoError(f.T, err)
	caller := auth.Caller{CompanyID: f.admin.CompanyID, MembershipID: f.admin.MembershipID, Location: location}
	service := planning.Service{Clock: f.Clock}
	require.NoError(f.T, pgx.BeginFunc(f.T.Context(), f.Pool, func(tx pgx.Tx) error {
		result, err = service.AppendImportedStops(f.T.Context(), tx, caller, stopImport)
		return err
	}))
	return result
}

func TestImportEstimatesMissingDueTimesFromStart(t *testing.T) {
	f := newFixture(t)

	f.appendImportedStops(f.newImport(0, 1000))

	assert.Equal(t, []string{"10:00", "10:10"}, listDueTimes(f.listStops()))
}

func TestImportEstimatesNoDueTimeInThePast(t *testing.T) {
	f := newFixture(t)
	f.setLocalTime("14:00")

	f.appendImportedStops(f.newImport(0, 1000))

	assert.Equal(t, []string{"14:00", "14:10"}, listDueTimes(f.listStops()))
}

func TestImportEstimatesDueTimeAfterGivenOne(t *testing.T) {
	f := newFixture(t)
	stopImport := f.newImport(0, 1000, 2000)
	stopImport.Stops[1].DueAt = new(servertest.GetLocalTime("15:00"))

	f.appendImportedStops(stopImport)

	assert.Equal(t, []string{"10:00", "15:00", "15:10"}, listDueTimes(f.listStops()))
}

func TestImportStoresBestOrder(t *testing.T) {
	f := newFixture(t)
	f.startShift()
	f.recordTrack(500)
	stopImport := f.newImport(1000, 3000, 2000)
	stopImport.OptimizeOrder = true

	result := f.appendImportedStops(stopImport)

	placeNames := mapSlice(f.listStops(), func(stop api.Stop) string { return stop.Place.Name })
	assert.Equal(t, 1000, result.SavedDistanceM)
	assert.Equal(t, []string{"1000", "2000", "3000"}, placeNames)
}

// importHourlyStops imports three stops, due at 10:00, 11:00 and 12:00, in their best order.
func (f *fixture) importHourlyStops(northMeters ...float64) {
	f.T.Helper()
	stopImport := f.newImport(northMeters...)
	stopImport.OptimizeOrder = true
	for index, dueTime := range []string{"10:00", "11:00", "12:00"} {
		stopImport.Stops[index].DueAt = new(servertest.GetLocalTime(dueTime))
	}
	f.appendImportedStops(stopImport)
}

func TestImportKeepsDueTimeOrderOverSmallSaving(t *testing.T) {
	f := newFixture(t)

	f.importHourlyStops(0, 1070, 1000)

	assert.Equal(t, []string{"10:00", "11:00", "12:00"}, listDueTimes(f.listStops()))
}

func TestImportLeavesDueTimeOrderForLargeSaving(t *testing.T) {
	f := newFixture(t)

	f.importHourlyStops(0, 5000, 1000)

	assert.Equal(t, []string{"10:00", "12:00", "11:00"}, listDueTimes(f.listStops()))
}

func TestImportOfOverdueStopMakesNoLateAlert(t *testing.T) {
	f := newFixture(t)
	stopImport := f.newImport(0)
	stopImport.Stops[0].DueAt = new(servertest.GetLocalTime("08:00"))

	f.appendImportedStops(stopImport)
	f.RunJobs()

	assert.Equal(t, api.StopStateLate, f.listStops()[0].State)
	assert.Empty(t, f.admin.ListAlerts(api.AlertTypeLate))
}

func TestRepeatedImportChangesNothing(t *testing.T) {
	f := newFixture(t)
	stopImport := f.newImport(0, 1000)
	stopImport.Stops = append(stopImport.Stops, stopImport.Stops[0])
	stopImport.Stops[2].DueAt = new(servertest.GetLocalTime("15:00"))
	require.Equal(t, 3, f.appendImportedStops(stopImport).CreatedStopCount)

	result := f.appendImportedStops(stopImport)

	assert.Equal(t, 3, result.DuplicateCount)
	assert.Empty(t, result.ChangedKeys)
}

func TestRepeatedImportSkipsTransferredStop(t *testing.T) {
	f := newFixture(t)
	stopImport := f.newImport(0, 1000)
	f.appendImportedStops(stopImport)
	f.transferStop(f.listStops()[0], f.admin.AddWorker("Bruno")).RequireStatus(http.StatusOK)

	assert.Zero(t, f.appendImportedStops(stopImport).CreatedStopCount)
}
