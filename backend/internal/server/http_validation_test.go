package server_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func TestValidationErrorNamesFieldAndValue(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	response := admin.Post("/invites", api.InviteInput{DisplayName: "Ana", Role: new(api.Role("owner"))})

	problem := response.RequireError(api.ErrorCodeInvalidRequest)
	assert.Equal(t, new("role"), problem.Field)
	assert.Regexp(t, `^role: .*admin.*worker.*, got "owner"$`, problem.Detail)
}

func TestValidationErrorNamesMissingField(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	problem := admin.Post("/invites", map[string]any{}).RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, "displayName is required", problem.Detail)
}

func TestNameLimitCountsCharacters(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	admin.CreateInvite(strings.Repeat("ñ", 60), api.RoleWorker)

	response := admin.Post("/invites", api.InviteInput{DisplayName: strings.Repeat("ñ", 61)})

	assert.Equal(t, new(60), response.RequireError(api.ErrorCodeInvalidRequest).Limit)
}

func TestBlankNameIsRejected(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	response := admin.Post("/invites", api.InviteInput{DisplayName: " \t\u00a0\u3000"})

	assert.Equal(t, "displayName must not be blank", response.RequireError(api.ErrorCodeInvalidRequest).Detail)
}

func TestMalformedBodyIsRejected(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	for _, body := range []string{
		``, `null`, `[]`, `{"displayName":`, `{"displayName": 7}`, `{"displayName": "A\u0000"}`,
		`{"displayName": "A\\\u0000"}`, "{\"displayName\": \"Pe\xf1a\"}",
	} {
		admin.SendBytes(http.MethodPost, "/invites", "application/json", []byte(body)).RequireError(api.ErrorCodeInvalidRequest)
	}
}

func TestTextThatSpellsNULEscapeIsAccepted(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	response := admin.Patch("/company", api.CompanyUpdate{Name: new(`A\u0000`)})

	assert.Equal(t, `A\u0000`, servertest.Decode[api.Company](response).Name)
}

func TestMalformedParameterIsRejected(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	for _, path := range []string{
		"/members?query=a%00", "/members?query=Pe%F1a", "/members?cursor=!", "/auth/providers", "/map/workers/7",
	} {
		admin.Get(path).RequireError(api.ErrorCodeInvalidRequest)
	}
}

func TestFieldInOtherCaseDoesNotBypassValidation(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	response := admin.Patch("/company", map[string]any{"NAME": strings.Repeat("a", 500)})

	assert.Equal(t, "Ruta Norte", servertest.Decode[api.Company](response).Name)
}

func TestBodyPastLimitIsRefusedBeforeItIsSent(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanPro)
	worker := admin.AddWorker("Ana")

	for _, testCase := range []struct {
		client        *servertest.Client
		method, path  string
		expectedLimit int
	}{
		{admin, http.MethodPost, "/invites", 1 << 20},
		{worker, http.MethodPost, "/points/batch", 1 << 20},
		{admin, http.MethodPost, "/imports/preview?kind=places", 5 << 20},
		{admin, http.MethodPost, "/imports", 5 << 20},
		{worker, http.MethodPut, "/stops/" + worker.MembershipID.String() + "/photo", 8 << 20},
	} {
		upload := testCase.client.StartUpload(testCase.method, testCase.path, testCase.expectedLimit+1)

		problem := upload.ReadResponse().RequireError(api.ErrorCodeRequestTooLarge)
		assert.Equal(t, &testCase.expectedLimit, problem.Limit, testCase.path)
	}
}

func TestChunkedBodyPastLimitIsRefused(t *testing.T) {
	t.Parallel()
	client := servertest.New(t).NewClient()
	bodyOfUnknownLength := io.NopCloser(strings.NewReader(strings.Repeat(" ", 1<<20+1)))

	response := client.SendRequest(client.NewRequest(http.MethodPost, "/auth/code", bodyOfUnknownLength))

	response.RequireError(api.ErrorCodeRequestTooLarge)
}

func TestUnknownRouteGivesProblemDetails(t *testing.T) {
	t.Parallel()
	client := servertest.New(t).NewClient()

	client.Get("/unknown").RequireError(api.ErrorCodeNotFound)
	client.Delete("/healthz").RequireError(api.ErrorCodeMethodNotAllowed)
}
