package importing_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

// bakeryFile puts the bakery far from where address search finds its address.
const bakeryFile = "name,address,lat,lon\nPanadería del Sol,Maldonado 1345,-34.8,-56.1\n"

func createProAdmin(t *testing.T) *servertest.Client {
	t.Helper()
	t.Parallel()
	return servertest.New(t).CreateCompany(api.PlanPro)
}

func assertUnlocated(t *testing.T, expected api.ImportErrorCode, row api.ImportPreviewRow) {
	t.Helper()
	require.Len(t, row.Errors, 1)
	assert.Equal(t, expected, row.Errors[0].Code)
	assert.Nil(t, row.Lat)
}

func TestPreviewImportReadsEveryField(t *testing.T) {
	admin := createProAdmin(t)
	worker := admin.AddWorker("Mateo Silva")

	rows := admin.PreviewImport(api.ImportKindStops, "Entregas\n\n"+
		"Cliente;Dirección;Latitud;Longitud;Radio;Teléfono;Notas;Chofer;Hora\n"+
		"Óptica;Durazno 1902;-34,91;-56,17;80;099 123 456;=1+1;mateo;2:15 PM\n")

	assert.Equal(t, []api.ImportPreviewRow{{
		RowNumber: 4, Name: "Óptica", Address: "Durazno 1902", Lat: new(-34.91), Lon: new(-56.17),
		LocationSource: new(api.ImportLocationSourceFile), RadiusM: new(80), ContactPhone: "099 123 456", Notes: "=1+1",
		WorkerName: new("mateo"), MembershipID: &worker.MembershipID, DueTime: new("14:15"),
		Errors: []api.ImportError{}, Candidates: []api.AddressMatch{},
	}}, rows)
}

func TestPreviewImportSavesNothing(t *testing.T) {
	admin := createProAdmin(t)

	admin.PreviewImport(api.ImportKindPlaces, bakeryFile)

	assert.Zero(t, admin.Server.CountRows("places"))
}

func TestPreviewImportNamesProblemWithRowAndValue(t *testing.T) {
	rows := createProAdmin(t).PreviewImport(api.ImportKindPlaces, "name,lat,lon,radius\nA,-34.9,-56.1,20\n")

	assert.Equal(t, []api.ImportError{{
		Code: api.ImportErrorCodeRadiusInvalid, Field: api.ImportFieldRadius, Value: "20",
		Detail: `row 2: radius must be between 50 and 2000 metres, got "20"`,
	}}, rows[0].Errors)
}

func TestPreviewImportAppliesReassignedColumns(t *testing.T) {
	response := createProAdmin(t).UploadImport("kind=places&fields=notes,name,lat,lon", bakeryFile)

	assert.Equal(t, "Maldonado 1345", servertest.Decode[api.ImportPreview](response).Rows[0].Name)
}

func TestPreviewImportSwapsCoordinatesOnlyOnRequest(t *testing.T) {
	admin := createProAdmin(t)
	const content = "name,lat,lon\nA,-56.1,-34.9\n"

	assert.True(t, servertest.Decode[api.ImportPreview](admin.UploadImport("kind=places", content)).HasSwappedCoordinates)
	corrected := servertest.Decode[api.ImportPreview](admin.UploadImport("kind=places&swapCoordinates=true", content))
	assert.Equal(t, new(-34.9), corrected.Rows[0].Lat)
}

func TestPreviewImportReadsWindows1252OnlyOnRequest(t *testing.T) {
	admin := createProAdmin(t)
	const content = "name,lat,lon\nPe\xf1a,-34.9,-56.1\n"

	admin.UploadImport("kind=places", content).RequireError(api.ErrorCodeImportEncodingAmbiguous)
	decoded := servertest.Decode[api.ImportPreview](admin.UploadImport("kind=places&encoding=windows-1252", content))
	assert.Equal(t, "Peña", decoded.Rows[0].Name)
}

func TestPreviewImportRefusesFileWithoutDataRows(t *testing.T) {
	admin := createProAdmin(t)

	admin.UploadImport("kind=places", "").RequireError(api.ErrorCodeImportEmpty)
	admin.UploadImport("kind=places", "name,address\n").RequireError(api.ErrorCodeImportEmpty)
}

func TestPreviewImportLimitsRowCount(t *testing.T) {
	admin := createProAdmin(t)
	const row = "A,-34.9,-56.1\n"
	content := "name,lat,lon\n" + strings.Repeat(row, 5000)

	assert.Len(t, admin.PreviewImport(api.ImportKindPlaces, content), 5000)
	problem := admin.UploadImport("kind=places", content+row).RequireError(api.ErrorCodeImportRowLimitExceeded)
	assert.Equal(t, new(5000), problem.Limit)
}

func TestPreviewImportPrefersSavedPlaceToAddressSearch(t *testing.T) {
	admin := createProAdmin(t)
	admin.ImportFile(api.ImportKindPlaces, bakeryFile)

	rows := admin.PreviewImport(api.ImportKindPlaces,
		"name;address\nPANADERIA DEL SOL;\nPanadería del Sol;Maldonado 1345, Montevideo\n;maldonado 1345\n")

	require.Len(t, rows, 3)
	for _, row := range rows {
		assert.Equal(t, new(-34.8), row.Lat, "row %d", row.RowNumber)
		assert.NotNil(t, row.PlaceID, "row %d", row.RowNumber)
	}
}

func TestPreviewImportKeepsAnotherCustomerAtSavedAddressSeparate(t *testing.T) {
	admin := createProAdmin(t)
	admin.ImportFile(api.ImportKindPlaces, bakeryFile)

	row := admin.PreviewImport(api.ImportKindPlaces, "name,address\nDentista,Maldonado 1345\n")[0]

	assert.Equal(t, new(-34.8), row.Lat)
	assert.Nil(t, row.PlaceID)
}

func TestPreviewImportOnlySuggestsSavedPlaceWithOtherAddress(t *testing.T) {
	admin := createProAdmin(t)
	admin.ImportFile(api.ImportKindPlaces, bakeryFile)

	row := admin.PreviewImport(api.ImportKindPlaces, "name,address\nPanadería del Sol,Qxz 77\n")[0]

	assertUnlocated(t, api.ImportErrorCodeLocationUncertain, row)
	assert.Equal(t, "Maldonado 1345", row.Candidates[0].Address)
}

func TestPreviewImportDoesNotChooseBetweenBranches(t *testing.T) {
	admin := createProAdmin(t)
	admin.ImportFile(api.ImportKindPlaces, bakeryFile+"Panadería del Sol,Colonia 1680,-34.9,-56.18\n")

	row := admin.PreviewImport(api.ImportKindPlaces, "name\nPanadería del Sol\n")[0]

	assertUnlocated(t, api.ImportErrorCodeLocationUncertain, row)
}

func TestPreviewImportIgnoresPlacesOfOtherCompany(t *testing.T) {
	admin := createProAdmin(t)
	admin.Server.CreateCompany(api.PlanPro).ImportFile(api.ImportKindPlaces, "name,lat,lon\nQxz,-34.9,-56.1\n")

	assertUnlocated(t, api.ImportErrorCodeLocationNotFound, admin.PreviewImport(api.ImportKindPlaces, "name\nQxz\n")[0])
}

func TestPreviewImportLocatesExactAddress(t *testing.T) {
	row := createProAdmin(t).PreviewImport(api.ImportKindPlaces, "name,address\nA,Maldonado 1345\n")[0]

	require.Equal(t, new(api.ImportLocationSourceAddressSearch), row.LocationSource)
	assert.InDelta(t, -34.909, *row.Lat, 0.002)
}

func TestPreviewImportOnlySuggestsInexactAddress(t *testing.T) {
	row := createProAdmin(t).PreviewImport(api.ImportKindPlaces, "name,address\nA,Maldonado 9999\n")[0]

	assertUnlocated(t, api.ImportErrorCodeLocationUncertain, row)
	assert.NotEmpty(t, row.Candidates)
}
