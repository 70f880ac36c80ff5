package server_test

import (
	"encoding/json"
	"flag"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

var roundCount = flag.Int("request-rounds", 6, "rounds of generated requests; a round's index is its random seed")

// valueRates holds, for each request to one operation in one round, the rates of boundary and malformed values.
var valueRates = []struct{ boundary, malformed float64 }{{0, 0}, {0.25, 0}, {0.5, 0}, {0, 0.25}}

// destructiveOperationIDs run last in a round and in this order, because later requests would fail their first check.
var destructiveOperationIDs = []string{"archivePlace", "removeMember", "leaveCompany", "deleteAccount", "deleteSession"}

type apiOperation struct {
	*openapi3.Operation
	method, path string
}

func listOperations(t *testing.T) []apiOperation {
	specification, err := openapi3.NewLoader().LoadFromData(api.Specification)
	require.NoError(t, err)
	var operations []apiOperation
	for _, path := range slices.Sorted(maps.Keys(specification.Paths.Map())) {
		operationsByMethod := specification.Paths.Value(path).Operations()
		for _, method := range slices.Sorted(maps.Keys(operationsByMethod)) {
			operations = append(operations, apiOperation{Operation: operationsByMethod[method], method: method, path: path})
		}
	}
	return operations
}

func shuffleOperations(random *rand.Rand, operations []apiOperation) []apiOperation {
	shuffled := slices.Clone(operations)
	random.Shuffle(len(shuffled), func(i, j int) { shuffled[i], shuffled[j] = shuffled[j], shuffled[i] })
	slices.SortStableFunc(shuffled, func(a, b apiOperation) int {
		return slices.Index(destructiveOperationIDs, a.OperationID) - slices.Index(destructiveOperationIDs, b.OperationID)
	})
	return shuffled
}

// requestRound sends generated requests for every operation to one new company.
type requestRound struct {
	*valueGenerator
	server  *servertest.Server
	company populatedCompany
	// extraCaller calls every operation, whatever its x-access. Consecutive rounds cover every kind of caller.
	extraCaller *servertest.Client
}

func newRequestRound(s *servertest.Server, roundIndex int, otherCompany populatedCompany) requestRound {
	company := createPopulatedCompany(s)
	s.AdvanceTime(time.Hour)
	callers := []*servertest.Client{
		s.NewClient(), s.SignIn(servertest.GenerateEmail()), s.CreateCompany(api.PlanFree),
		company.colleague, company.worker, company.admin,
	}
	return requestRound{
		valueGenerator: newValueGenerator(rand.New(rand.NewPCG(uint64(roundIndex), 0)), company, otherCompany),
		server:         s,
		company:        company,
		extraCaller:    callers[roundIndex%len(callers)],
	}
}

// callOperation reports whether any of its requests succeeded.
func (r requestRound) callOperation(operation apiOperation) bool {
	var statuses []int
	// The order varies, because an idempotent operation ignores the values of every request after its first success.
	for _, index := range r.random.Perm(len(valueRates)) {
		r.boundaryRate, r.malformedRate = valueRates[index].boundary, valueRates[index].malformed
		statuses = append(statuses, r.sendRequest(r.selectIntendedCaller(operation), operation))
	}
	r.boundaryRate, r.malformedRate = 0, 0
	statuses = append(statuses, r.sendRequest(r.extraCaller, operation))
	return slices.Min(statuses) < http.StatusBadRequest
}

func (r requestRound) selectIntendedCaller(operation apiOperation) *servertest.Client {
	switch access := operation.Extensions["x-access"]; {
	case operation.OperationID == "createCompany" || operation.OperationID == "joinCompany":
		return r.server.SignIn(servertest.GenerateEmail())
	case access == "admin":
		return r.company.admin
	case access == "worker":
		return r.company.worker
	default:
		return selectOne(r.random, r.company.admin, r.company.worker)
	}
}

// sendRequest returns the status. The client also checks the response against the OpenAPI file.
func (r requestRound) sendRequest(caller *servertest.Client, operation apiOperation) int {
	contentType, body := r.generateBody(operation)
	response := caller.SendBytes(operation.method, r.generateURI(operation), contentType, body)
	assert.Less(r.server.T, response.Status, http.StatusInternalServerError, "%s\nrequest body: %.2000s", response, body)
	return response.Status
}

func (r requestRound) generateURI(operation apiOperation) string {
	path, query := operation.path, url.Values{}
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		value := formatParameter(r.generateValue(parameter.Name, parameter.Schema.Value))
		if parameter.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(value), 1)
		} else if parameter.Required || r.random.IntN(4) > 0 {
			query.Set(parameter.Name, value)
		}
	}
	return path + "?" + query.Encode()
}

func formatParameter(value any) string {
	items, isList := value.([]any)
	if !isList {
		return fmt.Sprint(value)
	}
	texts := make([]string, len(items))
	for index, item := range items {
		texts[index] = fmt.Sprint(item)
	}
	return strings.Join(texts, ",")
}

func (r requestRound) generateBody(operation apiOperation) (contentType string, body []byte) {
	if operation.RequestBody == nil {
		return "", nil
	}
	content := operation.RequestBody.Value.Content
	if mediaType := content["application/json"]; mediaType != nil {
		body, err := json.Marshal(r.generateValue("", mediaType.Schema.Value))
		require.NoError(r.server.T, err)
		return "application/json", body
	}

	contentType, body = "text/csv", []byte("name,lat,lon,worker,time\nDepot,40.01,-3,Bruno,15:00\n")
	if content["image/jpeg"] != nil {
		contentType, body = "image/jpeg", []byte(r.company.placeholders["photo"])
	}
	for index := range body {
		if r.random.Float64() < r.malformedRate {
			body[index] = byte(r.random.IntN(256))
		}
	}
	if r.random.Float64() < r.boundaryRate {
		body = body[:r.random.IntN(len(body))]
	}
	return contentType, body
}

func TestGeneratedRequestsCauseNoServerError(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	operations, otherCompany := listOperations(t), createPopulatedCompany(s)
	succeededOperationIDs := map[string]bool{}

	for roundIndex := range *roundCount {
		round := newRequestRound(s, roundIndex, otherCompany)
		for _, operation := range shuffleOperations(round.random, operations) {
			if operation.OperationID == destructiveOperationIDs[0] {
				// A stored boundary value must not fail a job, which serves every company.
				s.AdvanceTime(selectOne(round.random, time.Hour, 24*time.Hour))
				s.RunJobs()
			}
			if round.callOperation(operation) {
				succeededOperationIDs[operation.OperationID] = true
			}
		}
	}

	assert.Greater(t, len(succeededOperationIDs), len(operations)*8/10, "too few generated requests pass validation")
}
