// Package tracking runs a worker's day on the server: shift commands, point ingest with arrival detection, corrections,
// and the jobs that end, report and expire shifts.
package tracking

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/internal/alert"
	"jornada/internal/batcher"
	"jornada/internal/clock"
	"jornada/internal/realtime"
)

// Fewer workers make larger groups. Several are needed so that one can compute while another waits for its commit.
var ingestOptions = batcher.Options{WorkerCount: 3, QueueSize: 8192, MaxGroupSize: 256, Timeout: 10 * time.Second}

// Service is safe for concurrent use.
type Service struct {
	pool          *pgxpool.Pool
	clock         clock.Clock
	publisher     *realtime.Publisher
	announcer     *alert.Announcer
	uploads       *batcher.Batcher[*upload, uploadResult]
	memberPermits *batcher.KeyedSemaphore[uuid.UUID]
}

// NewService returns a Service that ingests no points until Run is called.
func NewService(
	pool *pgxpool.Pool, clock clock.Clock, publisher *realtime.Publisher, announcer *alert.Announcer,
) *Service {
	service := &Service{
		pool:          pool,
		clock:         clock,
		publisher:     publisher,
		announcer:     announcer,
		memberPermits: batcher.NewKeyedSemaphore[uuid.UUID](1, maxConcurrentUploads),
	}
	service.uploads = batcher.New(ingestOptions, service.ingestPointBatches)
	return service
}

// Run processes uploads until ctx ends.
func (s *Service) Run(ctx context.Context) {
	s.uploads.Run(ctx)
}

// runTransaction calls operation, saves the changes that it collected, commits, and then publishes their events.
func (s *Service) runTransaction(ctx context.Context, now time.Time, operation func(pgx.Tx, *changeSet) error) error {
	changes := &changeSet{now: now}
	var createdAlerts []alert.Event
	isCommitSent := false
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		if err := operation(tx, changes); err != nil {
			return err
		}
		createdAlerts, err = changes.save(ctx, tx)
		isCommitSent = err == nil
		return err
	})
	if !isCommitSent {
		return err
	}
	if err == nil {
		s.publisher.Publish(changes.positionEvents...)
	} else {
		// A commit whose response is lost may have succeeded, and the client's retry then changes and publishes nothing.
		// The other events only name data to reload, so they are also correct after a rollback.
		for _, updated := range changes.updatedShifts {
			changes.reportWorkerChange(updated)
		}
	}
	s.publisher.Publish(changes.events...)
	s.announcer.Announce(createdAlerts)
	return err
}
