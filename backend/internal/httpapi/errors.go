package httpapi

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"
	"time"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/batcher"
	"jornada/internal/postgres"
)

const defaultRetryAfter = 5 * time.Second

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:          http.StatusBadRequest,
	api.ErrorCodeSignInCodeInvalid:       http.StatusBadRequest,
	api.ErrorCodeProviderTokenInvalid:    http.StatusBadRequest,
	api.ErrorCodeProviderEmailUnverified: http.StatusBadRequest,
	api.ErrorCodeInviteCodeInvalid:       http.StatusBadRequest,
	api.ErrorCodeReceiptInvalid:          http.StatusBadRequest,
	api.ErrorCodeDueAtOutsideDate:        http.StatusBadRequest,
	api.ErrorCodeStopLimitExceeded:       http.StatusBadRequest,
	api.ErrorCodePlaceLimitExceeded:      http.StatusBadRequest,
	api.ErrorCodeShiftIntervalInvalid:    http.StatusBadRequest,
	api.ErrorCodePhotoInvalid:            http.StatusBadRequest,
	api.ErrorCodeImportFileUnreadable:    http.StatusBadRequest,
	api.ErrorCodeImportEncodingAmbiguous: http.StatusBadRequest,
	api.ErrorCodeImportEmpty:             http.StatusBadRequest,
	api.ErrorCodeUnauthenticated:         http.StatusUnauthorized,
	api.ErrorCodeWorkerLimitReached:      http.StatusPaymentRequired,
	api.ErrorCodeFeatureLocked:           http.StatusPaymentRequired,
	api.ErrorCodeHistoryWindowExceeded:   http.StatusPaymentRequired,
	api.ErrorCodeRoleForbidden:           http.StatusForbidden,
	api.ErrorCodeMembershipRequired:      http.StatusForbidden,
	api.ErrorCodeNotFound:                http.StatusNotFound,
	api.ErrorCodeMethodNotAllowed:        http.StatusMethodNotAllowed,
	api.ErrorCodeAlreadyMember:           http.StatusConflict,
	api.ErrorCodeLastAdmin:               http.StatusConflict,
	api.ErrorCodeVersionConflict:         http.StatusConflict,
	api.ErrorCodeShiftOverlap:            http.StatusConflict,
	api.ErrorCodeReceiptAlreadyUsed:      http.StatusConflict,
	api.ErrorCodePhotoStorageDisabled:    http.StatusConflict,
	api.ErrorCodeSignInCodeExpired:       http.StatusGone,
	api.ErrorCodeInviteCodeExpired:       http.StatusGone,
	api.ErrorCodeRequestTooLarge:         http.StatusRequestEntityTooLarge,
	api.ErrorCodeImportRowLimitExceeded:  http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:             http.StatusTooManyRequests,
	api.ErrorCodeInternalError:           http.StatusInternalServerError,
	api.ErrorCodeServiceUnavailable:      http.StatusServiceUnavailable,
}

// writeError responds with RFC 9457 problem details.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	appError := classifyError(err)
	getRequestState(r.Context()).err = appError

	status := statusByCode[appError.Code]
	problem := api.Problem{Title: http.StatusText(status), Status: status, Code: appError.Code, Detail: appError.Detail}
	if appError.Field != "" {
		problem.Field = &appError.Field
	}
	if appError.Limit != 0 {
		problem.Limit = &appError.Limit
	}
	switch status {
	case http.StatusTooManyRequests, http.StatusServiceUnavailable:
		seconds := math.Ceil(cmp.Or(appError.RetryAfter, defaultRetryAfter).Seconds())
		w.Header().Set("Retry-After", strconv.Itoa(int(seconds)))
	case http.StatusUnauthorized:
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	// A failed write means that the client is gone.
	_ = json.NewEncoder(w).Encode(problem)
}

// writeDecodingError responds to a request whose parameters or body the generated code could not decode.
func writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	writeError(w, r, apperror.New(api.ErrorCodeInvalidRequest, "%.300s", err))
}

// classifyError decides what the client learns about err. The text of an unexpected error stays in the log.
func classifyError(err error) *apperror.Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newTooLargeError(sizeError.Limit)
	}
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	isInterrupted := errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled)
	if isInterrupted || errors.Is(err, batcher.ErrUnavailable) || postgres.IsTransient(err) {
		return apperror.NewUnavailable("the service", err)
	}
	return &apperror.Error{Code: api.ErrorCodeInternalError, Detail: "the server failed to handle the request", Cause: err}
}

func newTooLargeError(maxBytes int64) *apperror.Error {
	return apperror.New(api.ErrorCodeRequestTooLarge, "the request body must be at most %d bytes (%d MiB)",
		maxBytes, maxBytes/mebibyte).WithLimit(int(maxBytes))
}
