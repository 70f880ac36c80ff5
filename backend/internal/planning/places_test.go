package planning_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/place"
	"jornada/internal/server/servertest"
)

func (f *fixture) insertPlaces(count int, isListed bool) []api.Place {
	f.T.Helper()
	places := make([]api.Place, count)
	for index := range places {
		places[index] = place.New(f.admin.CompanyID, api.PlaceInput{Name: fmt.Sprintf("Shop %05d", index), Lat: 41, Lon: -3})
	}
	require.NoError(f.T, pgx.BeginFunc(f.T.Context(), f.Pool, func(tx pgx.Tx) error {
		return place.Insert(f.T.Context(), tx, f.admin.CompanyID, places, isListed)
	}))
	return places
}

func (f *fixture) listPlaces(query string) api.PlacePage {
	f.T.Helper()
	return servertest.Decode[api.PlacePage](f.admin.Get("/places?" + query))
}

func (f *fixture) getMap() api.MapSnapshot {
	f.T.Helper()
	return servertest.Decode[api.MapSnapshot](f.admin.Get("/map"))
}

func listNames(places []api.Place) []string {
	return mapSlice(places, func(place api.Place) string { return place.Name })
}

func TestCreatePlaceDefaultsRadiusTo150(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, 150, servertest.Decode[api.Place](f.admin.Get(getPlacePath(f.place))).RadiusM)
}

func TestCreatePlaceRejectsMissingCoordinates(t *testing.T) {
	f := newFixture(t)

	response := f.admin.Post("/places", map[string]any{"name": "Depot", "address": "", "alertOnArrival": true})

	response.RequireError(api.ErrorCodeInvalidRequest)
}

func TestCreatePlaceRejectsZeroCoordinates(t *testing.T) {
	f := newFixture(t)

	problem := f.admin.Post("/places", api.PlaceInput{Name: "Depot"}).RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, new("lat"), problem.Field)
}

func TestUpdatePlaceRejectsZeroCoordinates(t *testing.T) {
	f := newFixture(t)

	response := f.admin.Patch(getPlacePath(f.place), api.PlaceUpdate{Lat: new(0.0), Lon: new(0.0)})

	response.RequireError(api.ErrorCodeInvalidRequest)
}

func TestCreatePlaceRejectsRadiusOutOfRange(t *testing.T) {
	f := newFixture(t)

	problem := f.admin.Post("/places", api.PlaceInput{Name: "Depot", RadiusM: new(20)}).
		RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, new("radiusM"), problem.Field)
}

func TestCreatePlaceRejectsNameOfUnicodeSpaces(t *testing.T) {
	f := newFixture(t)

	problem := f.admin.Post("/places", api.PlaceInput{Name: "\u00a0\u2003"}).RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, new("name"), problem.Field)
}

func TestCreatePlaceCountsOnlyListedPlacesTowardLimit(t *testing.T) {
	f := newFixture(t)
	f.insertPlaces(place.MaxListedCount-2, true)
	f.insertPlaces(5, false)
	f.admin.CreatePlace("Last", 0)

	problem := f.admin.Post("/places", api.PlaceInput{Name: "Excess", Lat: 40, Lon: -3}).RequireError(api.ErrorCodePlaceLimitExceeded)

	assert.Equal(t, new(20000), problem.Limit)
	assert.Equal(t, 20000, f.listPlaces("").TotalCount)
}

func TestUpdatePlaceKeepsPositionOnRename(t *testing.T) {
	f := newFixture(t)
	expected := f.place
	expected.Name = "Panadería"

	f.admin.Patch(getPlacePath(f.place), api.PlaceUpdate{Name: new(" Panadería ")}).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Place{expected}, f.listPlaces("query=panaderia").Places)
}

func TestUpdatePlaceMovesArrivalZone(t *testing.T) {
	f := newFixture(t)
	f.startShift()
	f.admin.Patch(getPlacePath(f.place), api.PlaceUpdate{RadiusM: new(2000)}).RequireStatus(http.StatusOK)

	f.recordTrack(1990)

	assert.Len(t, f.admin.ListAlerts(api.AlertTypeArrival), 1)
}

func TestArchivePlaceRemovesItFromList(t *testing.T) {
	f := newFixture(t)

	f.admin.Delete(getPlacePath(f.place)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.PlacePage{Places: []api.Place{}}, f.listPlaces(""))
}

func TestArchivePlaceKeepsNameAndAddressOnStops(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")

	f.admin.Delete(getPlacePath(f.place)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, f.place, f.listStops()[0].Place)
}

func TestArchivePlaceEndsArrivalAlerts(t *testing.T) {
	f := newFixture(t)
	f.startShift()
	f.admin.Delete(getPlacePath(f.place)).RequireStatus(http.StatusNoContent)

	f.recordTrack(400, 20)

	assert.Empty(t, f.admin.ListAlerts(api.AlertTypeArrival))
}

func TestListPlacesMatchesQuery(t *testing.T) {
	f := newFixture(t)
	f.admin.CreatePlace("Óptica Peña", 0)
	f.admin.CreatePlace("100% Café", 0)

	for query, expected := range map[string][]string{
		"PENA opt":      {"Óptica Peña"},
		"rambla bakery": {"Bakery"},
		"%":             {"100% Café"},
		"_":             {},
		"":              {"100% Café", "Bakery", "Óptica Peña"},
	} {
		assert.Equal(t, expected, listNames(f.listPlaces("query="+url.QueryEscape(query)).Places), "query %q", query)
	}
}

func TestListPlacesFiltersByBounds(t *testing.T) {
	f := newFixture(t)
	f.admin.CreatePlace("Distant", 50_000)

	page := f.listPlaces("south=39.9&west=-3.1&north=40.1&east=-2.9")

	assert.Equal(t, []string{"Bakery"}, listNames(page.Places))
	assert.Equal(t, 2, page.TotalCount)
}

func TestListPlacesAcceptsBoundsAcrossAntimeridian(t *testing.T) {
	f := newFixture(t)
	f.admin.Post("/places", api.PlaceInput{Name: "Taveuni", Lat: -16.8, Lon: -179.9}).RequireStatus(http.StatusOK)

	page := f.listPlaces("south=-90&west=179&north=90&east=-179")

	assert.Equal(t, []string{"Taveuni"}, listNames(page.Places))
}

func TestListPlacesPagesByName(t *testing.T) {
	f := newFixture(t)
	f.insertPlaces(101, true)

	firstPage := f.listPlaces("")
	require.Len(t, firstPage.Places, 100)
	secondPage := f.listPlaces("cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []string{"Shop 00099", "Shop 00100"}, listNames(secondPage.Places))
	assert.Nil(t, secondPage.NextCursor)
}

func TestListPlacesOmitsUnlistedPlaces(t *testing.T) {
	f := newFixture(t)
	f.insertPlaces(1, false)

	assert.Equal(t, api.PlacePage{Places: []api.Place{f.place}, TotalCount: 1}, f.listPlaces(""))
}

func TestMapShowsUnlistedPlaceOnlyOnItsStopDate(t *testing.T) {
	f := newFixture(t)
	stop := api.StopInput{PlaceID: f.insertPlaces(1, false)[0].ID, DueAt: servertest.GetLocalTimeOn(tomorrow, "10:00")}
	f.admin.SaveItinerary(f.worker, tomorrow, stop)

	for date, expected := range map[string][]string{
		today: {"Bakery"}, tomorrow: {"Shop 00000", "Bakery"}, "2026-03-12": {"Bakery"},
	} {
		f.SetTime(servertest.GetLocalTimeOn(date, "23:00"))
		assert.Equal(t, expected, listNames(f.getMap().Places), date)
	}
}

func TestMapLimitsZonesTo300(t *testing.T) {
	f := newFixture(t)
	f.insertPlaces(300, true)

	snapshot := f.getMap()

	assert.Len(t, snapshot.Places, 300)
	assert.True(t, snapshot.HasMorePlaces)
}
