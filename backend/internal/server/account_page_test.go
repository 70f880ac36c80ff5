package server_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func submitDeletionForm(s *servertest.Server, language, action, email, code string) *servertest.Response {
	form := url.Values{"action": {action}, "email": {email}, "code": {code}}
	return s.NewClient().SendBytes(http.MethodPost, "/account-deletion?lang="+language,
		"application/x-www-form-urlencoded", []byte(form.Encode()))
}

func requestDeletionCode(s *servertest.Server, language, email string) string {
	submitDeletionForm(s, language, "sendCode", email, "").RequireStatus(http.StatusOK)
	return s.Mailbox.FindLatestCode(email)
}

func TestPublicPagesExistInBothLanguages(t *testing.T) {
	t.Parallel()
	client := servertest.New(t).NewClient()

	for path, expectedHeading := range map[string]string{
		"/terms":                    "Terms of use",
		"/terms?lang=es":            "Términos de uso",
		"/privacy":                  "Privacy policy",
		"/privacy?lang=es":          "Política de privacidad",
		"/account-deletion?lang=xx": "Delete your account",
		"/account-deletion?lang=es": "Elimina tu cuenta",
	} {
		assert.Contains(t, string(client.Get(path).Body), "<h1>"+expectedHeading+"</h1>")
	}
}

func TestPublicPageFollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	client := servertest.New(t).NewClient()
	request := client.NewRequest(http.MethodGet, "/terms", nil)
	request.Header.Set("Accept-Language", "es-UY,es;q=0.9,en;q=0.8")

	assert.Contains(t, string(client.SendRequest(request).Body), `<html lang="es">`)
}

func TestPublicPagesHaveStyleSheet(t *testing.T) {
	t.Parallel()

	response := servertest.New(t).NewClient().Get("/assets/site.css")

	assert.Equal(t, "text/css; charset=utf-8", response.Header.Get("Content-Type"))
}

func TestDeletionPageDeletesAccountWithEmailedCode(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	worker := s.CreateCompany(api.PlanFree).AddWorker("Ana")

	response := submitDeletionForm(s, "en", "deleteAccount", worker.Email, requestDeletionCode(s, "en", worker.Email))

	assert.Contains(t, string(response.Body), "Your account is deleted")
	worker.Get("/me").RequireError(api.ErrorCodeUnauthenticated)
}

func TestDeletionPageAsksLastAdminBeforeDeletingCompany(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	for _, language := range []string{"en", "es"} {
		admin := s.CreateCompany(api.PlanFree)
		code := requestDeletionCode(s, language, admin.Email)

		question := submitDeletionForm(s, language, "deleteAccount", admin.Email, code)
		assert.Contains(t, string(question.Body), `value="deleteCompany"`)
		assert.Equal(t, 1, s.CountRows("companies"))
		submitDeletionForm(s, language, "deleteCompany", admin.Email, code).RequireStatus(http.StatusOK)
		assert.Zero(t, s.CountRows("companies"))
	}
}

func TestDeletionPageRejectsSignInCode(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	client := s.SignIn(signInEmail)

	response := submitDeletionForm(s, "en", "deleteAccount", signInEmail, s.RequestCode(signInEmail))

	assert.Contains(t, string(response.Body), "That code isn’t right")
	client.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeletionPageKeepsInvalidEmailAsText(t *testing.T) {
	t.Parallel()

	response := submitDeletionForm(servertest.New(t), "es", "sendCode", `"><b>ana`, "")

	response.RequireStatus(http.StatusBadRequest)
	assert.Contains(t, string(response.Body), `value="&#34;&gt;&lt;b&gt;ana"`)
}
