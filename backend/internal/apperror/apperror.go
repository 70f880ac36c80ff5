// Package apperror defines the one error type that reaches API clients. Any other error becomes internalError.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"jornada/api"
)

// Error is a failure with a stable code. Package httpapi maps the code to an HTTP status.
type Error struct {
	Code api.ErrorCode
	// Detail names the parameter and its value, for developers.
	Detail string
	// Field is the path of the invalid value, such as "stops.2.dueAt", or empty.
	Field string
	// Limit is the limit that the request exceeded, or 0.
	Limit int
	// RetryAfter is the value of the Retry-After header; 0 selects the default.
	RetryAfter time.Duration
	// Cause is logged and never sent to the client.
	Cause error
}

// New returns an error with a formatted detail.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

// NewInvalid returns an invalidRequest error for the value at the path field.
func NewInvalid(field, format string, args ...any) *Error {
	return New(api.ErrorCodeInvalidRequest, format, args...).WithField(field)
}

// NewNotFound returns a notFound error. It also serves for an ID of another company.
func NewNotFound(entity string, id any) *Error {
	return New(api.ErrorCodeNotFound, "%s %v not found", entity, id)
}

// NewUnavailable returns a serviceUnavailable error for a dependency that failed with cause.
func NewUnavailable(dependency string, cause error) *Error {
	return &Error{Code: api.ErrorCodeServiceUnavailable, Detail: dependency + " is unavailable", Cause: cause}
}

// HasCode reports whether err wraps an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}

// WithField sets Field and returns e.
func (e *Error) WithField(field string) *Error {
	e.Field = field
	return e
}

// WithLimit sets Limit and returns e.
func (e *Error) WithLimit(limit int) *Error {
	e.Limit = limit
	return e
}

// WithRetryAfter sets RetryAfter and returns e.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	e.RetryAfter = delay
	return e
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Detail, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

func (e *Error) Unwrap() error {
	return e.Cause
}
