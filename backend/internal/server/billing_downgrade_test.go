package server_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func TestPlacesAreLockedAfterExpiryAndReturnAfterRenewal(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanPro)
	place := admin.CreatePlace("Depot", 0)

	admin.ExpirePlan()
	admin.Get("/places").RequireError(api.ErrorCodeFeatureLocked)
	admin.BuyPlan(api.PlanPro)

	assert.Equal(t, []api.Place{place}, servertest.Decode[api.PlacePage](admin.Get("/places")).Places)
}

func TestDowngradeShrinksVisibleHistoryAtOnce(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	company := createPopulatedCompany(s)
	historyPath := company.fillPlaceholders("/history?membershipId={membershipId}&date={date}")
	s.SetTime(servertest.StartTime.AddDate(0, 0, 40))
	company.admin.Get(historyPath).RequireStatus(http.StatusOK)

	company.admin.BuyPlan(api.PlanPro)

	company.admin.Get(historyPath).RequireError(api.ErrorCodeHistoryWindowExceeded)
}

func TestDowngradeDeletesPointsAndPhotosOnlyAfterSevenDays(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	company := createPopulatedCompany(s)
	s.SetTime(servertest.StartTime.AddDate(0, 0, 40))
	company.admin.BuyPlan(api.PlanPro)

	s.AdvanceTime(7*24*time.Hour - time.Second)
	s.RunJobs()
	assert.Equal(t, []int{1, 1}, []int{s.CountRows("location_points"), s.CountRows("stop_photos")})
	s.AdvanceTime(time.Second)
	s.RunJobs()
	assert.Equal(t, []int{0, 0}, []int{s.CountRows("location_points"), s.CountRows("stop_photos")})
}
