package server_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func TestCreateCompanyMakesCallerAdminOnFree(t *testing.T) {
	t.Parallel()
	owner := servertest.New(t).SignIn("marta@example.com")

	response := owner.Post("/companies", api.CompanyInput{Name: " Ruta  Norte ", TimeZone: "America/Montevideo"})

	account := servertest.Decode[api.Account](response)
	assert.Equal(t, "Ruta Norte", account.Company.Name)
	assert.Equal(t, api.PlanFree, account.Company.Plan)
	assert.Equal(t, api.RoleAdmin, account.Membership.Role)
}

func TestCreateCompanyRejectsUnknownTimeZone(t *testing.T) {
	t.Parallel()
	owner := servertest.New(t).SignIn("marta@example.com")

	for _, timeZone := range []string{"Mars/Olympus", "Local"} {
		response := owner.Post("/companies", api.CompanyInput{Name: "Ruta Norte", TimeZone: timeZone})
		assert.Equal(t, new("timeZone"), response.RequireError(api.ErrorCodeInvalidRequest).Field)
	}
}

func TestCreateCompanySucceedsOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	owner := s.SignIn("marta@example.com")

	actual := servertest.CountStatuses(5, func(int) *servertest.Response {
		return owner.Post("/companies", api.CompanyInput{Name: "Ruta Norte", TimeZone: servertest.TimeZone})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, actual)
	assert.Equal(t, 1, s.CountRows("companies"))
}

func TestUpdateCompanyChangesOnlyPresentFields(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanPro)

	admin.Patch("/company", api.CompanyUpdate{TimeZone: new("Europe/Madrid")}).RequireStatus(http.StatusOK)
	admin.Patch("/company", api.CompanyUpdate{Name: new("Ruta Sur")}).RequireStatus(http.StatusOK)

	company := admin.GetAccount().Company
	assert.Equal(t, "Ruta Sur", company.Name)
	assert.Equal(t, "Europe/Madrid", company.TimeZone)
	assert.Equal(t, api.PlanPro, company.Plan)
}

func TestCompanyMapCenterIsCityOfTimeZone(t *testing.T) {
	t.Parallel()

	company := servertest.New(t).CreateCompanyInZone(api.PlanFree, "Europe/Madrid").GetAccount().Company

	assert.InDelta(t, 40.4, company.MapCenter.Lat, 0.1)
	assert.InDelta(t, -3.7, company.MapCenter.Lon, 0.1)
}
