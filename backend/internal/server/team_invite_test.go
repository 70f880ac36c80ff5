package server_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
)

const (
	inviteLifetime = 7 * 24 * time.Hour
	// unknownInviteCode never matches, because a code has no zero.
	unknownInviteCode = "000000"
)

func postWorkerInvite(admin *servertest.Client) *servertest.Response {
	return admin.Post("/invites", api.InviteInput{DisplayName: "Ana"})
}

func postJoinAsNewUser(s *servertest.Server, code string) *servertest.Response {
	return s.SignIn(servertest.GenerateEmail()).Post("/join", api.JoinRequest{Code: code})
}

func TestJoinMakesUserWorkerWithInvitedName(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanFree)
	invite := servertest.Decode[api.Invite](postWorkerInvite(admin))

	account := servertest.Decode[api.Account](postJoinAsNewUser(s, invite.Code))

	assert.Equal(t, &api.Membership{
		ID: invite.MembershipID, CompanyID: admin.CompanyID, UserID: &account.User.ID, Email: &account.User.Email,
		Role: api.RoleWorker, Status: api.MembershipStatusActive, DisplayName: "Ana",
	}, account.Membership)
	assert.Equal(t, "Ana", account.User.DisplayName)
}

func TestInviteCodesAvoidLookAlikeCharacters(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanEnterprise)

	for range 30 {
		assert.Regexp(t, `^[2-9A-HJKMNP-Z]{6}$`, admin.CreateInvite("Ana", api.RoleWorker).Code)
	}
}

func TestJoinIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	code := strings.ToLower(s.CreateCompany(api.PlanFree).CreateInvite("Ana", api.RoleWorker).Code)

	postJoinAsNewUser(s, " "+code[:3]+" - "+code[3:]+" ").RequireStatus(http.StatusOK)
}

func TestInviteExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanFree)
	first, second := admin.CreateInvite("Ana", api.RoleWorker), admin.CreateInvite("Bruno", api.RoleWorker)

	s.AdvanceTime(inviteLifetime - time.Second)
	postJoinAsNewUser(s, first.Code).RequireStatus(http.StatusOK)
	s.AdvanceTime(time.Second)
	postJoinAsNewUser(s, second.Code).RequireError(api.ErrorCodeInviteCodeExpired)
}

func TestInviteWorksOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	invite := s.CreateCompany(api.PlanPro).CreateInvite("Ana", api.RoleWorker)

	actual := servertest.CountStatuses(6, func(int) *servertest.Response { return postJoinAsNewUser(s, invite.Code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusGone: 5}, actual)
}

func TestRevokedInviteCannotBeRedeemed(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanFree)
	invite := admin.CreateInvite("Ana", api.RoleWorker)

	admin.Delete("/members/" + invite.MembershipID.String()).RequireStatus(http.StatusNoContent)

	postJoinAsNewUser(s, invite.Code).RequireError(api.ErrorCodeInviteCodeExpired)
}

func TestUserJoinsOneCompanyUnderConcurrency(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	codes := make([]string, 4)
	for index := range codes {
		codes[index] = s.CreateCompany(api.PlanFree).CreateInvite("Ana", api.RoleWorker).Code
	}
	worker := s.SignIn(servertest.GenerateEmail())

	actual := servertest.CountStatuses(len(codes), func(index int) *servertest.Response {
		return worker.Post("/join", api.JoinRequest{Code: codes[index]})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, actual)
}

func TestFourthInviteOnFreeIsRefused(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	for range 3 {
		admin.AddWorker("Ana")
	}

	problem := postWorkerInvite(admin).RequireError(api.ErrorCodeWorkerLimitReached)

	assert.Equal(t, http.StatusPaymentRequired, problem.Status)
	assert.Equal(t, new(3), problem.Limit)
}

func TestConcurrentInvitesStayWithinWorkerLimit(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanPro)

	actual := servertest.CountStatuses(30, func(int) *servertest.Response { return postWorkerInvite(admin) })

	assert.Equal(t, map[int]int{http.StatusOK: 20, http.StatusPaymentRequired: 10}, actual)
}

func TestExpiredInviteDoesNotCountTowardWorkerLimit(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanFree)
	for range 3 {
		admin.CreateInvite("Ana", api.RoleWorker)
	}

	s.AdvanceTime(inviteLifetime)

	postWorkerInvite(admin).RequireStatus(http.StatusOK)
}

func TestAdminsDoNotCountTowardWorkerLimit(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	for range 3 {
		admin.AddWorker("Ana")
	}

	admin.AddAdmin("Luis")

	assert.Equal(t, 3, admin.GetAccount().Company.WorkerSeatCount)
}

func TestJoinChecksWorkerLimitAgain(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanPro)
	codes := make([]string, 5)
	for index := range codes {
		codes[index] = admin.CreateInvite("Ana", api.RoleWorker).Code
	}
	admin.ExpirePlan()

	actual := servertest.CountStatuses(len(codes), func(index int) *servertest.Response {
		return postJoinAsNewUser(s, codes[index])
	})

	assert.Equal(t, map[int]int{http.StatusOK: 3, http.StatusPaymentRequired: 2}, actual)
}

func TestInviteGuessesAreLimitedByUserAcrossReplicas(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	client := s.SignIn(servertest.GenerateEmail())
	clients := []*servertest.Client{client, client.ConnectTo(s.StartReplica())}

	actual := servertest.CountStatuses(16, func(index int) *servertest.Response {
		return clients[index%2].Post("/join", api.JoinRequest{Code: unknownInviteCode})
	})

	assert.Equal(t, map[int]int{http.StatusBadRequest: 10, http.StatusTooManyRequests: 6}, actual)
}

func TestInviteGuessesAreLimitedByIPAddress(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	for range 10 {
		client := s.SignIn(servertest.GenerateEmail())
		for range 10 {
			client.Post("/join", api.JoinRequest{Code: unknownInviteCode}).RequireError(api.ErrorCodeInviteCodeInvalid)
		}
	}

	postJoinAsNewUser(s, unknownInviteCode).RequireError(api.ErrorCodeRateLimited)
}

func TestTwentyWorkersWithTyposJoinFromOneIPAddress(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanPro)

	actual := servertest.CountStatuses(20, func(int) *servertest.Response {
		worker := s.SignIn(servertest.GenerateEmail())
		for range 3 {
			worker.Post("/join", api.JoinRequest{Code: unknownInviteCode})
		}
		return worker.Post("/join", api.JoinRequest{Code: admin.CreateInvite("Ana", api.RoleWorker).Code})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, actual)
}
