package tracking

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/shift"
)

// PauseShift starts a break and deletes the points recorded after its start. The phone may have queued the command
// under an earlier plan, so the plan is not checked.
func (s *Service) PauseShift(
	ctx context.Context, caller auth.Caller, shiftID uuid.UUID, input api.ShiftPause,
) (api.Shift, error) {
	now := s.clock.Now()
	return s.runCommand(ctx, now, func(tx pgx.Tx, changes *changeSet) (*shift.Shift, error) {
		paused, err := lockOwnShift(ctx, tx, caller, shiftID)
		if err != nil {
			return nil, err
		}
		previousEndedAt := paused.EndedAt
		if !paused.Pause(shift.ResolveCommandTime(input.PausedAt, now), now) {
			return paused, nil
		}
		if len(paused.Breaks) > shift.MaxBreakCount {
			return nil, apperror.NewInvalid(
				"shiftId", "shift %s has reached the limit of %d breaks", shiftID, shift.MaxBreakCount,
			).WithLimit(shift.MaxBreakCount)
		}
		changes.updateShift(paused, previousEndedAt)
		changes.reportWorkerChange(paused)
		return paused, truncateTrack(ctx, tx, changes, paused, paused.GetOpenBreak().StartedAt)
	})
}

// ResumeShift ends a break. If the shift was auto-ended during the break, it returns a new shift.
func (s *Service) ResumeShift(
	ctx context.Context, caller auth.Caller, shiftID uuid.UUID, input api.ShiftResume,
) (api.Shift, error) {
	now := s.clock.Now()
	resumedAt := shift.ResolveCommandTime(input.ResumedAt, now)
	return s.runCommand(ctx, now, func(tx pgx.Tx, changes *changeSet) (*shift.Shift, error) {
		if err := lockActiveMembership(ctx, tx, caller); err != nil {
			return nil, err
		}
		resumed, err := lockOwnShift(ctx, tx, caller, shiftID)
		if err != nil {
			return nil, err
		}
		previousEndedAt := resumed.EndedAt
		if resumed.Resume(resumedAt, now) {
			// The ID is derived from the old one, so a repeated command finds the shift that it started. If the old
			// shift is still active in the database, startShift ends it.
			return startShift(ctx, tx, changes, caller, uuid.NewSHA1(shiftID, []byte("resume")), resumedAt)
		}
		changes.updateShift(resumed, previousEndedAt)
		changes.reportWorkerChange(resumed)
		return resumed, nil
	})
}
