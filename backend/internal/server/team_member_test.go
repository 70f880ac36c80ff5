package server_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func listMemberNames(admin *servertest.Client, query string) []string {
	var names []string
	for _, member := range servertest.Decode[api.MemberPage](admin.Get("/members?query=" + url.QueryEscape(query))).Members {
		names = append(names, member.DisplayName)
	}
	return names
}

func TestListMembersOrdersInvitesAdminsAndWorkersByName(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanPro)
	admin.AddWorker("Carla")
	admin.AddWorker("bruno")
	admin.AddWorker("Álvaro")
	admin.CreateInvite("Zoe", api.RoleWorker)

	assert.Equal(t, []string{"Zoe", "Marta", "Álvaro", "bruno", "Carla"}, listMemberNames(admin, ""))
}

func TestListMembersMatchesWordsIgnoringAccentsCaseAndOrder(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanPro)
	admin.CreateInvite("José Peña", api.RoleWorker)
	admin.CreateInvite("José Silva", api.RoleWorker)

	assert.Equal(t, []string{"José Peña"}, listMemberNames(admin, "PENA jos"))
}

func TestListMembersPagesThroughEqualNames(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanEnterprise)
	expectedIDs := []uuid.UUID{admin.MembershipID}
	for range 102 {
		expectedIDs = append(expectedIDs, admin.CreateInvite("Ana", api.RoleWorker).MembershipID)
	}

	firstPage := servertest.Decode[api.MemberPage](admin.Get("/members"))
	require.Len(t, firstPage.Members, 100)
	lastPage := servertest.Decode[api.MemberPage](admin.Get("/members?cursor=" + *firstPage.NextCursor))

	var actualIDs []uuid.UUID
	for _, member := range append(firstPage.Members, lastPage.Members...) {
		actualIDs = append(actualIDs, member.ID)
	}
	assert.ElementsMatch(t, expectedIDs, actualIDs)
	assert.Nil(t, lastPage.NextCursor)
}

func TestCleanupJobRemovesLongExpiredInvitesOnly(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanFree)
	admin.AddWorker("Ana")
	admin.CreateInvite("Zoe", api.RoleWorker)
	s.SetTime(servertest.StartTime.AddDate(0, 0, 38))

	s.RunJobs()

	assert.Equal(t, []string{"Marta", "Ana"}, listMemberNames(admin, ""))
}

func TestRemovedMemberLosesAccessAtOnce(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	removed := admin.AddAdmin("Luis")

	admin.Delete("/members/" + removed.MembershipID.String()).RequireStatus(http.StatusNoContent)

	removed.Get("/members").RequireError(api.ErrorCodeMembershipRequired)
	assert.Nil(t, removed.GetAccount().Company)
}

func TestRemoveMemberIsIdempotent(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	path := "/members/" + admin.AddWorker("Ana").MembershipID.String()
	admin.Delete(path).RequireStatus(http.StatusNoContent)

	admin.Delete(path).RequireStatus(http.StatusNoContent)
}

func TestWorkerWhoLeftCanJoinAnotherCompany(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	worker := s.CreateCompany(api.PlanFree).AddWorker("Ana")
	otherAdmin := s.CreateCompany(api.PlanFree)

	worker.Delete("/me/membership").RequireStatus(http.StatusNoContent)
	worker.JoinCompany(otherAdmin.CreateInvite("Ana", api.RoleWorker).Code)

	assert.Equal(t, otherAdmin.CompanyID, worker.CompanyID)
}

func TestLastAdminCannotLeaveOrBeRemoved(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	admin.CreateInvite("Luis", api.RoleAdmin)

	admin.Delete("/me/membership").RequireError(api.ErrorCodeLastAdmin)
	admin.Delete("/members/" + admin.MembershipID.String()).RequireError(api.ErrorCodeLastAdmin)
}

func TestOneAdminRemainsWhenAllLeaveConcurrently(t *testing.T) {
	t.Parallel()
	admins := []*servertest.Client{servertest.New(t).CreateCompany(api.PlanFree)}
	for range 5 {
		admins = append(admins, admins[0].AddAdmin("Luis"))
	}

	actual := servertest.CountStatuses(len(admins), func(index int) *servertest.Response {
		paths := []string{"/me/membership", "/me", "/members/" + admins[index].MembershipID.String()}
		return admins[index].Delete(paths[index%len(paths)])
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusConflict: 1}, actual)
}
