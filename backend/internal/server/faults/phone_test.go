package faults_test

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

const (
	pointsPerShift = 60
	pointsPerBatch = 3
	pointSpacingM  = 100
	pointInterval  = 5 * time.Second
	shiftDuration  = pointsPerShift * pointInterval
)

var errRetryable = errors.New("retryable failure")

// phone sends a workday as the app's outbox does: in order, repeating a request until it is acknowledged and never after.
type phone struct {
	fleet     *fleet
	worker    *servertest.Client
	shiftID   uuid.UUID
	startedAt time.Time
	// acknowledgedTimes holds recordedAt of each point that the server reported as stored.
	acknowledgedTimes []string
}

func newPhone(f *fleet, worker *servertest.Client) *phone {
	return &phone{fleet: f, worker: worker, shiftID: uuid.New(), startedAt: f.server.Now().Add(-shiftDuration)}
}

func (p *phone) flushOutbox(ctx context.Context) error {
	if _, err := p.sendWithRetries(ctx, "/shifts", api.ShiftStart{ID: &p.shiftID, StartedAt: &p.startedAt}); err != nil {
		return err
	}
	for points := range slices.Chunk(p.buildTrack(), pointsPerBatch) {
		if err := p.uploadPoints(ctx, points); err != nil {
			return err
		}
	}
	end := api.ShiftEnd{EndedAt: new(p.startedAt.Add(shiftDuration))}
	_, err := p.sendWithRetries(ctx, fmt.Sprintf("/shifts/%s/end", p.shiftID), end)
	return err
}

func (p *phone) buildTrack() []api.PointInput {
	points := make([]api.PointInput, pointsPerShift)
	for index := range points {
		recordedAt := p.startedAt.Add(time.Duration(index) * pointInterval)
		points[index] = trackingtest.NewPointAt(recordedAt, float64(index*pointSpacingM))
	}
	return points
}

func (p *phone) uploadPoints(ctx context.Context, points []api.PointInput) error {
	body, err := p.sendWithRetries(ctx, "/points/batch", api.PointBatch{ShiftID: p.shiftID, Points: points})
	if err != nil {
		return err
	}
	var result api.PointBatchResult
	if err := json.Unmarshal(body, &result); err != nil {
		return err
	}
	if result.AcceptedCount+result.DuplicateCount != len(points) {
		return fmt.Errorf("acceptedCount and duplicateCount must add up to %d, got %s", len(points), body)
	}
	p.fleet.duplicatePointCount.Add(int64(result.DuplicateCount))
	for _, point := range points {
		p.acknowledgedTimes = append(p.acknowledgedTimes, *point.RecordedAt)
	}
	return nil
}

func (p *phone) sendWithRetries(ctx context.Context, path string, input any) ([]byte, error) {
	body, err := p.sendRequest(ctx, path, input)
	for errors.Is(err, errRetryable) && ctx.Err() == nil {
		time.Sleep(pollInterval)
		body, err = p.sendRequest(ctx, path, input)
	}
	if err != nil {
		return nil, fmt.Errorf("POST %s: %w", path, err)
	}
	select {
	case p.fleet.acknowledgements <- struct{}{}:
		return body, nil
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

// sendRequest returns errRetryable for a connection error and for 503 with Retry-After. No fault justifies another status.
func (p *phone) sendRequest(ctx context.Context, path string, input any) ([]byte, error) {
	replicaURL, err := p.fleet.selectReplicaURL()
	if err != nil {
		return nil, err
	}
	encoded, err := json.Marshal(input)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, replicaURL+path, bytes.NewReader(encoded))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Authorization", "Bearer "+p.worker.Token)
	request.Header.Set("Content-Type", "application/json")

	var body []byte
	response, err := p.fleet.httpClient.Do(request)
	if err == nil {
		defer response.Body.Close()
		body, err = io.ReadAll(response.Body)
	}
	switch {
	case err != nil:
		return nil, fmt.Errorf("%w: %w", errRetryable, err)
	case response.StatusCode == http.StatusServiceUnavailable && response.Header.Get("Retry-After") != "":
		p.fleet.unavailableCount.Add(1)
		return nil, fmt.Errorf("%w: %s", errRetryable, body)
	case response.StatusCode != http.StatusOK:
		return nil, fmt.Errorf("unexpected status %d: %s", response.StatusCode, body)
	default:
		return body, nil
	}
}

func (p *phone) listStoredTimes() []string {
	var times []string
	for _, point := range servertest.Decode[api.PointList](p.worker.Get(fmt.Sprintf("/shifts/%s/points", p.shiftID))).Points {
		times = append(times, point.RecordedAt.Format(time.RFC3339Nano))
	}
	return times
}
