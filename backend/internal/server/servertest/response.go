package servertest

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
)

var loadSpecificationRouter = sync.OnceValues(func() (routers.Router, error) {
	specification, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(specification)
})

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t       testing.TB
	request *http.Request
}

// Decode requires status 200 and returns the JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value), response)
	return value
}

// RequireStatus stops the test unless the response has status expected.
func (r *Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, r)
}

// RequireError stops the test unless the response is a problem with code expected, and returns the problem.
func (r *Response) RequireError(expected api.ErrorCode) api.Problem {
	r.t.Helper()
	var problem api.Problem
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, "expected error %s, got %s", expected, r)
	require.NoError(r.t, json.Unmarshal(r.Body, &problem), r)
	require.Equal(r.t, expected, problem.Code, r)
	return problem
}

func (r *Response) String() string {
	return fmt.Sprintf("%s %s: %d %.1000s", r.request.Method, r.request.URL.RequestURI(), r.Status, r.Body)
}

func readResponse(t testing.TB, httpResponse *http.Response) *Response {
	t.Helper()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	response := &Response{
		Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, t: t, request: httpResponse.Request,
	}
	response.assertMatchesSpecification()
	return response
}

func (r *Response) assertMatchesSpecification() {
	r.t.Helper()
	router, err := loadSpecificationRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(r.request)
	if isUnknownRoute := err != nil; isUnknownRoute || !strings.HasSuffix(r.Header.Get("Content-Type"), "json") {
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: r.request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body)), r)
}
