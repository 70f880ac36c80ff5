package server_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/dev/fakes"
	"jornada/internal/server"
	"jornada/internal/server/servertest"
)

func postProReceipt(admin *servertest.Client, receipt string) *servertest.Response {
	return admin.Post("/billing/purchases", api.PurchaseInput{Plan: api.PlanPro, Receipt: receipt})
}

func TestListPlansGivesLimitsOfEveryPlan(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	assert.JSONEq(t, `{"plans": [
		{"plan": "free", "limits": {"maxWorkers": 3, "historyDays": 1, "features": []}},
		{"plan": "pro", "limits": {"maxWorkers": 20, "historyDays": 30, "features": [
			"places", "routes", "notifications", "breaks", "interruptionCauses", "timesheets", "adFree"]}},
		{"plan": "enterprise", "limits": {"historyDays": 90, "features": [
			"places", "routes", "notifications", "breaks", "interruptionCauses", "timesheets", "adFree", "prioritySupport"]}}
	]}`, string(admin.Get("/plans").Body))
}

func TestPurchasedPlanLastsUntilItsExpiry(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanFree)
	expiresAt := *admin.BuyPlan(api.PlanPro).PlanExpiresAt

	s.SetTime(expiresAt.Add(-time.Second))
	assert.Equal(t, api.PlanPro, admin.GetAccount().Company.Plan)
	s.SetTime(expiresAt)
	assert.Equal(t, api.PlanFree, admin.GetAccount().Company.Plan)
}

func TestRepeatedReceiptRenewsPlan(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanFree)
	postProReceipt(admin, "sandbox-1").RequireStatus(http.StatusOK)
	s.SetTime(servertest.StartTime.AddDate(0, 1, 0))

	company := servertest.Decode[api.Company](postProReceipt(admin, "sandbox-1"))

	assert.Equal(t, new(servertest.StartTime.AddDate(0, 2, 0)), company.PlanExpiresAt)
}

func TestRepeatedReceiptDoesNotLowerPlan(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	postProReceipt(admin, "sandbox-1").RequireStatus(http.StatusOK)
	admin.BuyPlan(api.PlanEnterprise)

	company := servertest.Decode[api.Company](postProReceipt(admin, "sandbox-1"))

	assert.Equal(t, api.PlanEnterprise, company.Plan)
}

func TestNewReceiptLowersPlan(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanEnterprise)

	assert.Equal(t, api.PlanPro, admin.BuyPlan(api.PlanPro).Plan)
}

func TestReceiptBelongsToOneCompanyUnderConcurrency(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admins := []*servertest.Client{s.CreateCompany(api.PlanFree), s.CreateCompany(api.PlanFree), s.CreateCompany(api.PlanFree)}

	actual := servertest.CountStatuses(len(admins), func(index int) *servertest.Response {
		return postProReceipt(admins[index], "sandbox-1")
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, actual)
	assert.Equal(t, 1, s.CountRows("companies WHERE plan = 'pro'"))
}

func TestRefusedReceiptLeavesPlanUnchanged(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	postProReceipt(admin, "unknown").RequireError(api.ErrorCodeReceiptInvalid)

	assert.Equal(t, api.PlanFree, admin.GetAccount().Company.Plan)
}

func TestExpiredReceiptIsRefused(t *testing.T) {
	t.Parallel()
	storeClock := &fakes.FrozenClock{}
	storeClock.SetTime(servertest.StartTime.AddDate(0, -2, 0))
	s := servertest.New(t, func(dependencies *server.Dependencies) {
		dependencies.PurchaseVerifier = fakes.SandboxVerifier{Clock: storeClock}
	})

	postProReceipt(s.CreateCompany(api.PlanFree), "sandbox-1").RequireError(api.ErrorCodeReceiptInvalid)
}

func TestFreePlanCannotBeBoughtOrRequested(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanPro)

	for _, path := range []string{"/billing/purchases", "/billing/upgrade-requests"} {
		admin.Post(path, api.PurchaseInput{Plan: api.PlanFree, Receipt: "sandbox-1"}).RequireError(api.ErrorCodeInvalidRequest)
	}
}

func TestDowngradeBlocksInvitesUntilWorkerCountIsUnderLimit(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanPro)
	workers := []*servertest.Client{admin.AddWorker("A"), admin.AddWorker("B"), admin.AddWorker("C"), admin.AddWorker("D")}
	admin.ExpirePlan()

	workers[0].Delete("/me/membership").RequireStatus(http.StatusNoContent)
	postWorkerInvite(admin).RequireError(api.ErrorCodeWorkerLimitReached)
	workers[1].Delete("/me/membership").RequireStatus(http.StatusNoContent)
	postWorkerInvite(admin).RequireStatus(http.StatusOK)
}
