package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"

	"golang.org/x/sync/semaphore"

	"jornada/internal/apperror"
)

const (
	smallRequestBudgetBytes = 64 * mebibyte
	requestOverheadBytes    = 8 << 10
	// A smaller body, which includes a batch of 200 points, is charged only after it has arrived.
	minLargeBodyBytes = 64 << 10
	// maxFullSizeBodies exceeds what one account can hold, so that no account exhausts a budget alone.
	maxFullSizeBodies = maxRunningRequestsPerAccount + 4
)

var errBudgetExhausted = errors.New("too many requests in flight")

// memoryBudget bounds the requests in flight of one operation, so an overload of one leaves room for the others. Large
// bodies have their own semaphore, so stalled uploads cannot lock out ordinary requests.
type memoryBudget struct {
	maxBodyBytes  int64
	smallRequests *semaphore.Weighted
	largeRequests *semaphore.Weighted
}

func newMemoryBudget(maxBodyBytes int64) memoryBudget {
	return memoryBudget{
		maxBodyBytes:  maxBodyBytes,
		smallRequests: semaphore.NewWeighted(smallRequestBudgetBytes),
		largeRequests: semaphore.NewWeighted(maxFullSizeBodies * maxBodyBytes),
	}
}

// readBody returns the whole body and the function that returns its cost to the budget. An interrupted upload is a
// retryable error here, and never a permanent decoding error that would make a phone discard its points.
func (b memoryBudget) readBody(w http.ResponseWriter, r *http.Request) ([]byte, func(), error) {
	if r.ContentLength > b.maxBodyBytes {
		return nil, nil, newTooLargeError(b.maxBodyBytes)
	}
	reader := http.MaxBytesReader(w, r.Body, b.maxBodyBytes)
	prefix, err := io.ReadAll(io.LimitReader(reader, minLargeBodyBytes))
	if err != nil {
		return nil, nil, apperror.NewUnavailable("the request body", err)
	}
	if len(prefix) < minLargeBodyBytes {
		release, err := reserveBytes(b.smallRequests, requestOverheadBytes+int64(len(prefix)))
		return prefix, release, err
	}

	costBytes := r.ContentLength
	if isLengthUnknown := costBytes < 0; isLengthUnknown {
		costBytes = b.maxBodyBytes
	}
	release, err := reserveBytes(b.largeRequests, costBytes)
	if err != nil {
		return nil, nil, err
	}
	body, err := io.ReadAll(io.MultiReader(bytes.NewReader(prefix), reader))
	if err != nil {
		release()
		return nil, nil, apperror.NewUnavailable("the request body", err)
	}
	return body, release, nil
}

func reserveBytes(budget *semaphore.Weighted, costBytes int64) (release func(), err error) {
	if !budget.TryAcquire(costBytes) {
		return nil, apperror.NewUnavailable("the service", errBudgetExhausted)
	}
	return func() { budget.Release(costBytes) }, nil
}
