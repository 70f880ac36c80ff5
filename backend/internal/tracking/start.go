package tracking

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/shift"
	"jornada/internal/worker"
)

// StartShift starts a shift for the caller, or returns the one that the same command started before.
func (s *Service) StartShift(ctx context.Context, caller auth.Caller, input api.ShiftStart) (api.Shift, error) {
	now := s.clock.Now()
	startedAt := shift.ResolveCommandTime(input.StartedAt, now)
	if err := shift.ValidateStart(startedAt); err != nil {
		return api.Shift{}, err
	}
	return s.runCommand(ctx, now, func(tx pgx.Tx, changes *changeSet) (*shift.Shift, error) {
		if err := lockActiveMembership(ctx, tx, caller); err != nil {
			return nil, err
		}
		if input.ID != nil {
			return startShift(ctx, tx, changes, caller, *input.ID, startedAt)
		}
		active, err := shift.GetActive(ctx, tx, caller.CompanyID, caller.MembershipID)
		if err != nil {
			return nil, err
		}
		if active != nil && now.Before(active.GetAutoEndAt()) {
			return active, nil
		}
		return startShift(ctx, tx, changes, caller, uuid.New(), startedAt)
	})
}

// lockActiveMembership serializes the caller's starts with each other and with the caller's removal.
func lockActiveMembership(ctx context.Context, tx pgx.Tx, caller auth.Caller) error {
	member, err := worker.Lock(ctx, tx, caller.CompanyID, caller.MembershipID)
	if err == nil && !member.IsActive {
		return apperror.New(api.ErrorCodeMembershipRequired, "membership %s was removed", caller.MembershipID)
	}
	return err
}

// startShift returns the caller's shift with shiftID, and adds it unless it exists. The membership must be locked.
func startShift(
	ctx context.Context, tx pgx.Tx, changes *changeSet, caller auth.Caller, shiftID uuid.UUID, startedAt time.Time,
) (*shift.Shift, error) {
	key := shift.Key{CompanyID: caller.CompanyID, ID: shiftID}
	existing, err := shift.Get(ctx, tx, key)
	if err == nil {
		return existing, requireOwnShift(caller, existing)
	}
	if !apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil, err
	}

	started := &shift.Shift{Key: key, MembershipID: caller.MembershipID, StartedAt: startedAt}
	if err := resolveOverlaps(ctx, tx, changes, started); err != nil {
		return nil, err
	}
	changes.addedShifts = append(changes.addedShifts, started)
	changes.alerts = append(changes.alerts, newShiftAlert(started, api.AlertTypeShiftStart, started.StartedAt))
	if !started.IsActive() {
		changes.alerts = append(changes.alerts, newShiftAlert(started, api.AlertTypeShiftEnd, *started.EndedAt))
	}
	changes.reportWorkerChange(started)
	return started, nil
}

// resolveOverlaps keeps the member's shifts disjoint. A shift that is still running at the start of started ends there,
// unless a person has set its end: then started begins at that end. If a later shift exists, started comes from a phone
// that was offline, and is stored as auto-ended for its backlog and its End to extend.
func resolveOverlaps(ctx context.Context, tx pgx.Tx, changes *changeSet, started *shift.Shift) error {
	nearby, err := shift.LockNearby(
		ctx, tx, started.CompanyID, started.MembershipID, started.StartedAt, started.GetAutoEndAt(),
	)
	if err != nil {
		return err
	}
	slices.SortFunc(nearby, func(a, b *shift.Shift) int { return a.StartedAt.Compare(b.StartedAt) })
	for _, earlier := range nearby {
		previousEndedAt := earlier.EndedAt
		switch {
		case earlier.StartedAt.After(started.StartedAt), !earlier.IsActive() && !earlier.EndedAt.After(started.StartedAt):
			continue
		case earlier.IsActive() || earlier.IsAutoEnded():
			earlier.ForceEnd(started.StartedAt, api.ShiftEndReasonReplaced)
			if err := saveEnd(ctx, tx, changes, earlier, previousEndedAt); err != nil {
				return err
			}
		default:
			started.StartedAt = *earlier.EndedAt
		}
	}
	// A shift that started at the same instant was replaced above, which the database does not show yet.
	started.NextStartedAt, err = shift.GetNextStart(ctx, tx, started, started.StartedAt.Add(time.Microsecond))
	if err != nil {
		return err
	}
	started.EnforceEndLimit(started.StartedAt)
	return nil
}
