package tracking

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/company"
	"jornada/internal/shift"
)

// jobBatchSize is the number of shifts in one transaction.
const jobBatchSize = 200

// CheckActiveShifts auto-ends the shifts that are due at now, and then reports the interruptions of the others.
func (s *Service) CheckActiveShifts(ctx context.Context, now time.Time) error {
	if err := s.autoEndShifts(ctx, now); err != nil {
		return err
	}
	return s.reportInterruptions(ctx, now)
}

// DeleteExpiredPoints deletes the tracks of the shifts that started before their company's retention window.
func (s *Service) DeleteExpiredPoints(ctx context.Context, now time.Time) error {
	expiryErr := company.VisitAll(ctx, s.pool, func(owner company.Company) error {
		return s.runBatches(ctx, now, func(tx pgx.Tx, _ *changeSet) (int, error) {
			return shift.ExpireTracks(ctx, tx, owner.ID, owner.GetRetentionCutoff(now), jobBatchSize)
		})
	})
	return errors.Join(expiryErr, shift.DeleteScheduledPoints(ctx, s.pool))
}

func (s *Service) autoEndShifts(ctx context.Context, now time.Time) error {
	return s.runBatches(ctx, now, func(tx pgx.Tx, changes *changeSet) (int, error) {
		shifts, err := shift.LockDueForAutoEnd(ctx, tx, now, jobBatchSize)
		for _, due := range shifts {
			due.ApplyAutoEnd(now)
			changes.updateShift(due, nil)
			changes.reportWorkerChange(due)
		}
		return len(shifts), err
	})
}

func (s *Service) reportInterruptions(ctx context.Context, now time.Time) error {
	return s.runBatches(ctx, now, func(tx pgx.Tx, changes *changeSet) (int, error) {
		shifts, err := shift.LockInterrupted(ctx, tx, now, jobBatchSize)
		for _, interrupted := range shifts {
			event := newShiftAlert(interrupted, api.AlertTypeTrackingInterrupted, interrupted.GetInterruptedAt())
			event.DeduplicationKey += "/" + event.OccurredAt.Format(time.RFC3339Nano)
			event.InterruptionCause = new(interrupted.GetInterruptionCause(now))
			changes.alerts = append(changes.alerts, event)
			interrupted.IsInterruptionReported = true
			changes.updateShift(interrupted, nil)
		}
		return len(shifts), err
	})
}

// runBatches repeats processBatch, each time in its own transaction, until it processes fewer than jobBatchSize shifts.
func (s *Service) runBatches(ctx context.Context, now time.Time, processBatch func(pgx.Tx, *changeSet) (int, error)) error {
	for shiftCount := jobBatchSize; shiftCount == jobBatchSize; {
		err := s.runTransaction(ctx, now, func(tx pgx.Tx, changes *changeSet) (err error) {
			shiftCount, err = processBatch(tx, changes)
			return err
		})
		if err != nil {
			return err
		}
	}
	return nil
}
