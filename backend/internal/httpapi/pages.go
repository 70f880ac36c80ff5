package httpapi

import (
	"context"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"jornada/api"
	"jornada/internal/account"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/config"
	"jornada/internal/site"
)

const (
	maxFormBytes          = 4 << 10
	contentSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; form-action 'self'; " +
		"base-uri 'none'; frame-ancestors 'none'"
)

// pageHandlers serves the public web pages.
type pageHandlers struct {
	settings config.Settings
	codes    *auth.Codes
	accounts *account.Service
}

func (h pageHandlers) registerRoutes(router chi.Router) {
	router.Use(middleware.RequestSize(maxFormBytes), middleware.SetHeader("Content-Security-Policy", contentSecurityPolicy))
	router.With(middleware.SetHeader("Cache-Control", "public, max-age=3600")).
		Method(http.MethodGet, "/assets/{fileName}", http.FileServerFS(site.Assets))
	router.Get("/terms", h.showPage(site.TemplateTerms))
	router.Get("/privacy", h.showPage(site.TemplatePrivacy))
	router.Get("/account-deletion", h.showPage(site.TemplateDeletionEmail))
	router.Post("/account-deletion", h.submitDeletionForm)
}

func (h pageHandlers) showPage(template site.Template) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) { h.writePage(w, r, template, nil) }
}

// submitDeletionForm serves every step on one path, so reloading or bookmarking a step leads to the first one.
func (h pageHandlers) submitDeletionForm(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), handlerTimeout)
	defer cancel()
	r = r.WithContext(ctx)

	switch r.PostFormValue("action") {
	case "deleteAccount":
		h.deleteAccount(w, r, false)
	case "deleteCompany":
		h.deleteAccount(w, r, true)
	default:
		h.sendDeletionCode(w, r)
	}
}

func (h pageHandlers) sendDeletionCode(w http.ResponseWriter, r *http.Request) {
	err := h.codes.SendCode(r.Context(), auth.CodeRequest{
		Purpose:  auth.PurposeAccountDeletion,
		Email:    r.PostFormValue("email"),
		Language: getPageLanguage(r),
		ClientIP: getClientIP(r.Context()),
	})
	if err != nil {
		h.writePage(w, r, site.TemplateDeletionEmail, err)
		return
	}
	h.writePage(w, r, site.TemplateDeletionCode, nil)
}

func (h pageHandlers) deleteAccount(w http.ResponseWriter, r *http.Request, shouldDeleteCompany bool) {
	attempt := auth.CodeAttempt{
		Email: r.PostFormValue("email"), Code: r.PostFormValue("code"), ClientIP: getClientIP(r.Context()),
	}
	switch err := h.accounts.DeleteAccountWithCode(r.Context(), attempt, shouldDeleteCompany); {
	case apperror.HasCode(err, api.ErrorCodeLastAdmin):
		h.writePage(w, r, site.TemplateDeletionCompany, nil)
	case err != nil:
		h.writePage(w, r, site.TemplateDeletionCode, err)
	default:
		h.writePage(w, r, site.TemplateDeletionDone, nil)
	}
}

// writePage renders template with the submitted form values and, if formError is not nil, its message and status.
func (h pageHandlers) writePage(w http.ResponseWriter, r *http.Request, template site.Template, formError error) {
	page := site.Page{
		Language:      getPageLanguage(r),
		OperatorName:  h.settings.OperatorName,
		OperatorEmail: h.settings.OperatorEmail,
		Email:         r.PostFormValue("email"),
		Code:          r.PostFormValue("code"),
	}
	status := http.StatusOK
	if formError != nil {
		appError := classifyError(formError)
		getRequestState(r.Context()).err = appError
		page.ErrorCode, status = appError.Code, statusByCode[appError.Code]
	}

	content, err := site.RenderPage(template, page)
	if err != nil {
		writeError(w, r, err)
		return
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Cache-Control", "no-store")
	w.WriteHeader(status)
	// A failed write means that the client is gone.
	_, _ = w.Write(content)
}

func getPageLanguage(r *http.Request) api.Language {
	return site.MatchLanguage(r.URL.Query().Get("lang"), r.Header.Get("Accept-Language"))
}
