package importing_test

import (
	"fmt"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

const stopsFile = "name,lat,lon,worker,time,notes\nFarmacia,-34.90,-56.19,Mateo,9:30,Frágil\nÓptica,-34.91,-56.17,Mateo,,\n"

func listImportedStops(worker *servertest.Client) []api.Stop {
	return servertest.Decode[api.Itinerary](worker.Get(fmt.Sprintf("/itineraries/%s/2026-03-11", worker.MembershipID))).Stops
}

func listPlaces(admin *servertest.Client) []api.Place {
	return servertest.Decode[api.PlacePage](admin.Get("/places")).Places
}

func TestConfirmImportCreatesPlaces(t *testing.T) {
	admin := createProAdmin(t)

	admin.ImportFile(api.ImportKindPlaces,
		"name,address,lat,lon,radius,phone,notes\nA,Colonia 1680,-34.9,-56.1,80,099,Portón\n")

	places := listPlaces(admin)
	require.Len(t, places, 1)
	assert.Equal(t, api.Place{
		ID: places[0].ID, CompanyID: admin.CompanyID, Name: "A", Address: "Colonia 1680", Lat: -34.9, Lon: -56.1,
		RadiusM: 80, ContactPhone: "099", AccessNotes: "Portón",
	}, places[0])
}

func TestConfirmImportSkipsPlacesOfEarlierImport(t *testing.T) {
	admin := createProAdmin(t)
	admin.ImportFile(api.ImportKindPlaces, bakeryFile)

	assert.Equal(t, api.ImportResult{DuplicateRowCount: 1}, admin.ImportFile(api.ImportKindPlaces, bakeryFile))
}

func TestConfirmImportTellsRepeatedRowsFromBranches(t *testing.T) {
	result := createProAdmin(t).ImportFile(api.ImportKindPlaces, bakeryFile+
		"PANADERIA DEL SOL,Calle Maldonado 1345,-34.80001,-56.1\n"+
		"Panadería del Sol,Maldonado 1351,-34.8001,-56.1\n"+
		"Panadería del Sol,,-34.9,-56.1\n")

	assert.Equal(t, api.ImportResult{CreatedPlaceCount: 3, DuplicateRowCount: 1}, result)
}

func TestConfirmImportCreatesStopsInCompanyTimeZone(t *testing.T) {
	admin := createProAdmin(t)
	worker := admin.AddWorker("Mateo")

	admin.ImportFile(api.ImportKindStops, stopsFile)

	stops := listImportedStops(worker)
	require.Len(t, stops, 2)
	assert.Equal(t, time.Date(2026, 3, 11, 12, 30, 0, 0, time.UTC), stops[0].DueAt)
	assert.Equal(t, "Frágil", stops[0].Instructions)
}

func TestConfirmImportKeepsPlacesOfStopsOutOfList(t *testing.T) {
	admin := createProAdmin(t)
	admin.AddWorker("Mateo")

	admin.ImportFile(api.ImportKindStops, stopsFile)

	assert.Empty(t, listPlaces(admin))
}

func TestConfirmImportListsPlacesOfEarlierStopImport(t *testing.T) {
	admin := createProAdmin(t)
	admin.AddWorker("Mateo")
	admin.ImportFile(api.ImportKindStops, stopsFile)

	admin.ImportFile(api.ImportKindPlaces, stopsFile)

	assert.Len(t, listPlaces(admin), 2)
	assert.Equal(t, 2, admin.Server.CountRows("places"))
}

func TestConfirmImportSkipsStopsOfEarlierImport(t *testing.T) {
	admin := createProAdmin(t)
	admin.AddWorker("Mateo")
	admin.ImportFile(api.ImportKindStops, stopsFile)

	assert.Equal(t, api.ImportResult{DuplicateRowCount: 2}, admin.ImportFile(api.ImportKindStops, stopsFile))
}

func TestConfirmImportCreatesNoDuplicatesConcurrently(t *testing.T) {
	admin := createProAdmin(t)
	admin.AddWorker("Mateo")
	confirmation := admin.PrepareImport(api.ImportKindStops, stopsFile)

	var requests sync.WaitGroup
	for range 3 {
		requests.Go(func() { assert.Equal(t, 200, admin.Post("/imports", confirmation).Status) })
	}
	requests.Wait()

	assert.Equal(t, 2, admin.Server.CountRows("places"))
	assert.Equal(t, 2, admin.Server.CountRows("stops"))
}

func TestConfirmImportRemembersPinnedRow(t *testing.T) {
	admin := createProAdmin(t)
	admin.AddWorker("Mateo")
	confirmation := admin.PrepareImport(api.ImportKindStops, stopsFile)
	confirmation.Rows[0].Address, confirmation.Rows[0].Lat = "Frente al molino", -34.75
	admin.ConfirmImport(confirmation)

	row := admin.PreviewImport(api.ImportKindStops, "name,address,worker\nFarmacia,Frente al molino,Mateo\n")[0]

	assert.Equal(t, new(-34.75), row.Lat)
}

func TestConfirmImportSavesNothingForWorkerOfOtherCompany(t *testing.T) {
	admin := createProAdmin(t)
	admin.AddWorker("Mateo")
	confirmation := admin.PrepareImport(api.ImportKindStops, stopsFile)
	confirmation.Rows[1].MembershipID = &admin.Server.CreateCompany(api.PlanPro).AddWorker("Ana").MembershipID

	admin.Post("/imports", confirmation).RequireError(api.ErrorCodeNotFound)

	assert.Zero(t, admin.Server.CountRows("places"))
}

func TestConfirmImportRefusesPlaceOfOtherCompany(t *testing.T) {
	admin := createProAdmin(t)
	otherAdmin := admin.Server.CreateCompany(api.PlanPro)
	otherAdmin.ImportFile(api.ImportKindPlaces, bakeryFile)

	admin.Post("/imports", otherAdmin.PrepareImport(api.ImportKindPlaces, bakeryFile)).RequireError(api.ErrorCodeNotFound)
}

func TestConfirmImportRequiresWorkerOfStop(t *testing.T) {
	admin := createProAdmin(t)
	confirmation := admin.PrepareImport(api.ImportKindPlaces, bakeryFile)
	confirmation.Kind = api.ImportKindStops

	problem := admin.Post("/imports", confirmation).RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, new("rows.0.membershipId"), problem.Field)
}

func TestConfirmImportRequiresDateOfStops(t *testing.T) {
	admin := createProAdmin(t)
	confirmation := admin.PrepareImport(api.ImportKindPlaces, bakeryFile)
	confirmation.Kind, confirmation.Date = api.ImportKindStops, nil

	problem := admin.Post("/imports", confirmation).RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, new("date"), problem.Field)
}

func TestConfirmImportLimitsRowCount(t *testing.T) {
	admin := createProAdmin(t)
	confirmation := admin.PrepareImport(api.ImportKindPlaces, bakeryFile)
	confirmation.Rows = slices.Repeat(confirmation.Rows[:1], 5001)

	problem := admin.Post("/imports", confirmation).RequireError(api.ErrorCodeImportRowLimitExceeded)

	assert.Equal(t, new(5000), problem.Limit)
}

// importFleet imports 30 stops for each of 12 workers, in their best order.
func importFleet(t *testing.T) (api.ImportResult, []*servertest.Client) {
	t.Helper()
	admin := createProAdmin(t)
	lines := []string{"name,lat,lon,worker"}
	workers := make([]*servertest.Client, 12)
	for workerIndex := range workers {
		workers[workerIndex] = admin.AddWorker(fmt.Sprint("Courier ", workerIndex))
		for stopIndex := range 30 {
			// Each worker's stops lie on one meridian, in shuffled order.
			lat, lon := -34.9+float64(stopIndex*7%30)/500, -56.2+float64(workerIndex)/100
			lines = append(lines, fmt.Sprintf("Shop %d,%f,%f,Courier %d", len(lines), lat, lon, workerIndex))
		}
	}
	confirmation := admin.PrepareImport(api.ImportKindStops, strings.Join(lines, "\n"))
	confirmation.OptimizeOrder = new(true)
	return admin.ConfirmImport(confirmation), workers
}

func TestConfirmImportOrdersEveryRoute(t *testing.T) {
	result, workers := importFleet(t)

	require.Equal(t, 360, result.CreatedStopCount)
	assert.Positive(t, result.SavedDistanceM)
	for _, worker := range workers {
		var latitudes []float64
		for _, stop := range listImportedStops(worker) {
			latitudes = append(latitudes, stop.Place.Lat)
		}
		if latitudes[0] > latitudes[1] {
			slices.Reverse(latitudes)
		}
		assert.IsIncreasing(t, latitudes)
	}
}

func TestConfirmImportNotifiesEveryWorkerOnce(t *testing.T) {
	result, workers := importFleet(t)

	assert.Equal(t, 12, result.NotifiedWorkerCount)
	for _, worker := range workers {
		assert.Len(t, worker.ListNotifications(), 1)
	}
}
