package httpapi

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"

	"jornada/api"
	"jornada/internal/apperror"
)

// KeepValidatedValue gives the handler exactly the value that was validated. encoding/json alone would also accept a
// second, unvalidated member whose name differs only in case.
var validatorOptions = openapi3filter.Options{SkipSettingDefaults: true, KeepValidatedValue: true}

// codesByListField holds the lists whose maxItems has its own error code.
var codesByListField = map[string]api.ErrorCode{
	"stops": api.ErrorCodeStopLimitExceeded,
	"rows":  api.ErrorCodeImportRowLimitExceeded,
}

// validateRequest checks the parameters and a JSON body against the OpenAPI file. A binary body is left to its handler.
func validateRequest(r *http.Request, body []byte, operation operation) error {
	for name, values := range r.URL.Query() {
		if value := strings.Join(values, ","); !utf8.ValidString(value) || strings.ContainsRune(value, 0) {
			return apperror.NewInvalid(name, "%.100s must be UTF-8 text without NUL, got %.100q", name, value)
		}
	}
	if operation.hasJSONBody && (!utf8.Valid(body) || hasNULEscape(body)) {
		return apperror.New(api.ErrorCodeInvalidRequest, "the request body must be UTF-8 text without NUL")
	}

	options := validatorOptions
	options.ExcludeRequestBody = !operation.hasJSONBody
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request: r, PathParams: getPathParameters(r), Route: operation.route, Options: &options,
	})
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok {
		return describeRequestError(requestError)
	}
	return err
}

// hasNULEscape reports whether a JSON string holds NUL, which PostgreSQL's text type cannot store.
func hasNULEscape(body []byte) bool {
	withoutEscapedBackslashes := bytes.ReplaceAll(body, []byte(`\\`), nil)
	return bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`))
}

func getPathParameters(r *http.Request) map[string]string {
	routeParameters := chi.RouteContext(r.Context()).URLParams
	parameters := make(map[string]string, len(routeParameters.Keys))
	for index, name := range routeParameters.Keys {
		parameters[name] = routeParameters.Values[index]
	}
	return parameters
}

func describeRequestError(requestError *openapi3filter.RequestError) error {
	var field string
	if requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](requestError)
	if !ok {
		return apperror.NewInvalid(field, "%.300s", requestError.Error())
	}

	field = cmp.Or(field, strings.Join(schemaError.JSONPointer(), "."))
	if schemaError.SchemaField == "required" {
		return apperror.NewInvalid(field, "%s is required", field)
	}
	if schemaError.SchemaField == "pattern" && schemaError.Schema.Pattern == nonBlankPattern {
		return apperror.NewInvalid(field, "%s must not be blank", field)
	}
	code := api.ErrorCodeInvalidRequest
	if schemaError.SchemaField == "maxItems" {
		code = cmp.Or(codesByListField[field], code)
	}
	value := describeValue(schemaError.Value)
	return apperror.New(code, "%s: %s, got %s", cmp.Or(field, "body"), schemaError.Reason, value).
		WithField(field).WithLimit(getExceededLimit(schemaError))
}

func describeValue(value any) string {
	if items, isList := value.([]any); isList {
		return fmt.Sprintf("%d items", len(items))
	}
	encoded, err := json.Marshal(value)
	if err != nil {
		return fmt.Sprint(value)
	}
	return fmt.Sprintf("%.100s", encoded)
}

// getExceededLimit returns 0 unless the value exceeds an upper bound.
func getExceededLimit(schemaError *openapi3.SchemaError) int {
	switch schema := schemaError.Schema; schemaError.SchemaField {
	case "maxItems":
		return int(*schema.MaxItems)
	case "maxLength":
		return int(*schema.MaxLength)
	case "maximum":
		return int(*schema.Max)
	default:
		return 0
	}
}
