package server_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func listAccessRows(accesses ...routeAccess) []accessRow {
	return slices.DeleteFunc(slices.Clone(accessTable), func(row accessRow) bool { return !slices.Contains(accesses, row.access) })
}

func (row accessRow) hasResourceID() bool {
	return strings.Contains(row.request+row.body, "Id}")
}

func (row accessRow) sendRequest(client *servertest.Client, target populatedCompany) *servertest.Response {
	client.Server.T.Helper()
	method, path, _ := strings.Cut(target.fillPlaceholders(row.request), " ")
	body := []byte(target.fillPlaceholders(row.body))
	contentType := "application/json"
	if len(body) > 0 && body[0] != '{' {
		contentType = http.DetectContentType(body)
	}
	return client.SendBytes(method, path, contentType, body)
}

// sendAsIntendedCaller sends row to a new company, which is on the Free plan if isPlanExpired.
func (row accessRow) sendAsIntendedCaller(s *servertest.Server, isPlanExpired bool) *servertest.Response {
	target := createPopulatedCompany(s)
	if isPlanExpired {
		target.admin.ExpirePlan()
	}
	switch row.access {
	case forUser:
		return row.sendRequest(s.SignIn(servertest.GenerateEmail()), target)
	case forWorker:
		return row.sendRequest(target.worker, target)
	default:
		return row.sendRequest(target.admin.AddAdmin("Luis"), target)
	}
}

func TestAccessTableHasRowForEveryRoute(t *testing.T) {
	t.Parallel()
	specification, err := openapi3.NewLoader().LoadFromData(api.Specification)
	require.NoError(t, err)

	var expected, actual []string
	for path, pathItem := range specification.Paths.Map() {
		for method := range pathItem.Operations() {
			expected = append(expected, method+" "+path)
		}
	}
	for _, row := range accessTable {
		route, _, _ := strings.Cut(row.request, "?")
		actual = append(actual, route)
	}
	assert.ElementsMatch(t, expected, actual)
}

func TestEveryRouteServesItsIntendedCaller(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	for _, row := range listAccessRows(forUser, forMember, forWorker, forAdmin) {
		response := row.sendAsIntendedCaller(s, false)
		assert.Less(t, response.Status, http.StatusMultipleChoices, response)
	}
}

func TestFreePlanLocksExactlyThePaidRoutes(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	for _, row := range listAccessRows(forMember, forWorker, forAdmin) {
		if response := row.sendAsIntendedCaller(s, true); row.isPaid {
			response.RequireError(api.ErrorCodeFeatureLocked)
		} else {
			assert.Less(t, response.Status, http.StatusMultipleChoices, response)
		}
	}
}

func TestOnlyPublicRoutesServeSignedOutCaller(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	target := createPopulatedCompany(s)

	for _, row := range accessTable {
		response := row.sendRequest(s.NewClient(), target)
		assert.Equal(t, row.access != forAnyone, response.Status == http.StatusUnauthorized, response)
	}
}

func TestCompanyRoutesRefuseRemovedMember(t *testing.T) {
	t.Parallel()
	target := createPopulatedCompany(servertest.New(t))
	target.worker.Delete("/me/membership").RequireStatus(http.StatusNoContent)

	for _, row := range listAccessRows(forMember, forWorker, forAdmin) {
		row.sendRequest(target.worker, target).RequireError(api.ErrorCodeMembershipRequired)
	}
}

func TestAdminRoutesRefuseWorker(t *testing.T) {
	t.Parallel()
	target := createPopulatedCompany(servertest.New(t))

	for _, row := range listAccessRows(forAdmin) {
		row.sendRequest(target.worker, target).RequireError(api.ErrorCodeRoleForbidden)
	}
}

func TestWorkerRoutesRefuseAdminOfAnyCompany(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	target, otherAdmin := createPopulatedCompany(s), s.CreateCompany(api.PlanEnterprise)

	for _, row := range listAccessRows(forWorker) {
		row.sendRequest(target.admin, target).RequireError(api.ErrorCodeRoleForbidden)
		row.sendRequest(otherAdmin, target).RequireError(api.ErrorCodeRoleForbidden)
	}
}

func TestWorkerCannotUseIDsOfColleagueOrAnotherCompany(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	target, otherWorker := createPopulatedCompany(s), s.CreateCompany(api.PlanEnterprise).AddWorker("Carla")

	for _, row := range listAccessRows(forMember, forWorker) {
		if !row.hasResourceID() {
			continue
		}
		for _, client := range []*servertest.Client{target.colleague, otherWorker} {
			response := row.sendRequest(client, target)
			assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, response.Status, response)
		}
	}
}

func TestIDOfAnotherCompanyGivesAdmin404(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	target, otherAdmin := createPopulatedCompany(s), s.CreateCompany(api.PlanEnterprise)

	for _, row := range listAccessRows(forMember, forAdmin) {
		if row.hasResourceID() {
			response := row.sendRequest(otherAdmin, target)
			assert.Equal(t, http.StatusNotFound, response.Status, response)
		}
	}
}

func TestResponsesToAdminHoldNothingOfAnotherCompany(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	target := createPopulatedCompany(s)
	targetData := target.fillPlaceholders("{membershipId}|{placeId}|{stopId}|{shiftId}|" + populatedWorkerName)

	for _, row := range listAccessRows(forUser, forMember, forAdmin) {
		if !row.hasResourceID() {
			response := row.sendRequest(s.CreateCompany(api.PlanEnterprise), target)
			assert.NotRegexp(t, targetData, string(response.Body), row.request)
		}
	}
}
