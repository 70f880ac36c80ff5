package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"jornada/api"
)

const (
	maxBatchSize = 200
	accuracyM    = 8.0
)

// playback sends a workday to the API as a worker's phone would. Every request is idempotent, so a playback can
// repeat a shift from its start.
type playback struct {
	worker    *client
	day       *workday
	startedAt time.Time
	// stopIDs is keyed by place ID.
	stopIDs map[uuid.UUID]uuid.UUID
	// sentUntil is the offset up to which the server has everything.
	sentUntil time.Duration
}

// startPlayback plans the stops of day, starts its shift and sends everything up to now.
func (f *Fleet) startPlayback(
	ctx context.Context, worker *client, day *workday, startedAt, now time.Time,
) (*playback, error) {
	stopIDs, err := f.planWorkday(ctx, worker, day, startedAt)
	if err != nil {
		return nil, err
	}
	if err := worker.post(ctx, "/shifts", api.ShiftStart{ID: &day.shiftID, StartedAt: &startedAt}, nil); err != nil {
		return nil, err
	}
	started := &playback{worker: worker, day: day, startedAt: startedAt, stopIDs: stopIDs}
	return started, started.advanceTo(ctx, now)
}

func (p *playback) getEndedAt() time.Time {
	return p.startedAt.Add(p.day.duration)
}

func (p *playback) advanceTo(ctx context.Context, now time.Time) error {
	elapsed := now.Sub(p.startedAt)
	for _, command := range []struct {
		name   string
		offset time.Duration
		body   any
	}{
		{"pause", p.day.breakStart, api.ShiftPause{PausedAt: new(p.startedAt.Add(p.day.breakStart))}},
		{"resume", p.day.breakEnd, api.ShiftResume{ResumedAt: new(p.startedAt.Add(p.day.breakEnd))}},
		{"end", p.day.duration, api.ShiftEnd{EndedAt: new(p.getEndedAt())}},
	} {
		if !p.isDue(command.offset, elapsed) {
			continue
		}
		if err := p.sendActivity(ctx, command.offset, elapsed); err != nil {
			return err
		}
		path := fmt.Sprintf("/shifts/%s/%s", p.day.shiftID, command.name)
		if err := p.worker.post(ctx, path, command.body, nil); err != nil {
			return err
		}
		p.sentUntil = command.offset
	}
	if err := p.sendActivity(ctx, elapsed, elapsed); err != nil {
		return err
	}
	p.sentUntil = max(p.sentUntil, elapsed)
	return nil
}

func (p *playback) isDue(offset, until time.Duration) bool {
	return offset > p.sentUntil && offset <= until
}

// sendActivity sends the points, and then the stop outcomes, up to the offset until.
func (p *playback) sendActivity(ctx context.Context, until, elapsed time.Duration) error {
	var points []trackPoint
	for _, point := range p.day.points {
		if p.isDue(point.offset, until) && (point.isKey || elapsed-point.offset < keyPointInterval) {
			points = append(points, point)
		}
	}
	for batch := range slices.Chunk(points, maxBatchSize) {
		if err := p.sendPoints(ctx, batch); err != nil {
			return err
		}
	}
	for _, current := range p.day.visits {
		if stopID, isPlanned := p.stopIDs[current.site.placeID]; isPlanned && p.isDue(current.done, until) {
			if err := p.sendOutcome(ctx, stopID, current); err != nil {
				return err
			}
		}
	}
	return nil
}

func (p *playback) sendPoints(ctx context.Context, points []trackPoint) error {
	batch := api.PointBatch{ShiftID: p.day.shiftID, DeviceStatus: &api.DeviceStatus{
		BatteryPercent:    new(p.day.getBatteryPercent(points[len(points)-1].offset)),
		Permission:        api.LocationPermissionAlways,
		IsPrecise:         true,
		IsLocationEnabled: true,
	}}
	for _, point := range points {
		batch.Points = append(batch.Points, api.PointInput{
			RecordedAt: new(p.startedAt.Add(point.offset).Format(time.RFC3339Nano)),
			Lat:        &point.position.Lat,
			Lon:        &point.position.Lon,
			AccuracyM:  new(accuracyM),
			SpeedMps:   &point.speedMps,
		})
	}
	return p.worker.post(ctx, "/points/batch", batch, nil)
}

func (p *playback) sendOutcome(ctx context.Context, stopID uuid.UUID, finished visit) error {
	doneAt := p.startedAt.Add(finished.done)
	if finished.failure == nil {
		return p.worker.post(ctx, fmt.Sprintf("/stops/%s/complete", stopID), api.StopCompletion{DoneAt: &doneAt}, nil)
	}
	failure := *finished.failure
	failure.FailedAt = &doneAt
	return p.worker.post(ctx, fmt.Sprintf("/stops/%s/fail", stopID), failure, nil)
}
