package tracking

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/auth"
	"jornada/internal/realtime"
	"jornada/internal/shift"
)

// EndShift ends a shift of the caller and deletes the points recorded after its end.
func (s *Service) EndShift(
	ctx context.Context, caller auth.Caller, shiftID uuid.UUID, input api.ShiftEnd,
) (api.Shift, error) {
	now := s.clock.Now()
	return s.runCommand(ctx, now, func(tx pgx.Tx, changes *changeSet) (*shift.Shift, error) {
		ended, err := lockOwnShift(ctx, tx, caller, shiftID)
		if err != nil {
			return nil, err
		}
		previousEndedAt := ended.EndedAt
		if !ended.EndByWorker(shift.ResolveCommandTime(input.EndedAt, now)) {
			return ended, nil
		}
		return ended, saveEnd(ctx, tx, changes, ended, previousEndedAt)
	})
}

// EndMemberShift ends the active shift, if any, of a member who leaves the company. tx must have locked or updated the
// membership. The caller publishes the returned events after the commit.
func EndMemberShift(
	ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID, now time.Time,
) ([]realtime.Event, error) {
	nearby, err := shift.LockNearby(ctx, tx, companyID, membershipID, now, now)
	if err != nil {
		return nil, err
	}
	changes := &changeSet{now: now}
	for _, locked := range nearby {
		if !locked.IsActive() {
			continue
		}
		locked.ForceEnd(now, api.ShiftEndReasonMemberRemoved)
		if err := saveEnd(ctx, tx, changes, locked, nil); err != nil {
			return nil, err
		}
	}
	_, err = changes.save(ctx, tx)
	return changes.events, err
}

// saveEnd stores the new end of a locked shift and deletes what was recorded after it.
func saveEnd(ctx context.Context, tx pgx.Tx, changes *changeSet, ended *shift.Shift, previousEndedAt *time.Time) error {
	changes.updateShift(ended, previousEndedAt)
	changes.reportWorkerChange(ended)
	return truncateTrack(ctx, tx, changes, ended, *ended.EndedAt)
}
