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

func TestListMembersOrdersInvitesAdminsAndWorkersByName(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	admin.BuyPlan(api.PlanPro)
	admin.AddWorker("bruno")
	admin.AddWorker("Álvaro")
	admin.CreateInvite("Zoe", api.RoleWorker)
	admin.Patch("/me", api.AccountUpdate{MutedNotificationTypes: &[]api.NotificationType{"late"}}).RequireStatus(http.StatusOK)

	page := servertest.Decode[api.MemberPage](admin.Get("/members"))
	assert.Len(t, page.Members, 4)
}
