// Package site renders the public web pages: terms, privacy and account deletion.
package site

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"

	"golang.org/x/text/language"

	"jornada/api"
)

// Template names one page.
type Template string

// The pages. Account deletion has one for each step.
const (
	TemplateTerms           Template = "terms.gohtml"
	TemplatePrivacy         Template = "privacy.gohtml"
	TemplateDeletionEmail   Template = "deletionEmail"
	TemplateDeletionCode    Template = "deletionCode"
	TemplateDeletionCompany Template = "deletionCompany"
	TemplateDeletionDone    Template = "deletionDone"
)

// Assets holds the style sheet, the fonts and the icon under assets/.
//
//go:embed assets
var Assets embed.FS

//go:embed templates
var templateFiles embed.FS

var (
	// The first language is the default.
	languages       = []api.Language{api.LanguageEn, api.LanguageEs}
	languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Spanish})

	templatesByLanguage = map[api.Language]*template.Template{
		api.LanguageEn: template.Must(template.ParseFS(templateFiles, "templates/*.gohtml", "templates/en/*.gohtml")),
		api.LanguageEs: template.Must(template.ParseFS(templateFiles, "templates/*.gohtml", "templates/es/*.gohtml")),
	}
)

// Page is the data of a template.
type Page struct {
	Language      api.Language
	OperatorName  string
	OperatorEmail string
	// Email and Code are the values that the visitor submitted.
	Email string
	Code  string
	// ErrorCode is empty unless the submitted form failed.
	ErrorCode api.ErrorCode
}

// MatchLanguage returns the language for the first of preferences that has a match. Each is in the format of the
// Accept-Language header.
func MatchLanguage(preferences ...string) api.Language {
	_, index := language.MatchStrings(languageMatcher, preferences...)
	return languages[index]
}

// RenderPage returns an HTML document.
func RenderPage(name Template, page Page) ([]byte, error) {
	var content bytes.Buffer
	if err := templatesByLanguage[page.Language].ExecuteTemplate(&content, string(name), page); err != nil {
		return nil, fmt.Errorf("render page %s: %w", name, err)
	}
	return content.Bytes(), nil
}
