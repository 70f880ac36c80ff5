package tracking

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/alert"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/clock"
	"jornada/internal/push"
	"jornada/internal/realtime"
	"jornada/internal/shift"
	"jornada/internal/timezone"
	"jornada/internal/worker"
)

// AddShift adds, on behalf of an admin, a shift that the worker did not record.
func (s *Service) AddShift(
	ctx context.Context, caller auth.Caller, membershipID uuid.UUID, input api.ManualShiftInput,
) (api.Shift, error) {
	now := s.clock.Now()
	defer s.announcer.WakeDispatcher()
	return s.runCommand(ctx, now, func(tx pgx.Tx, changes *changeSet) (*shift.Shift, error) {
		if _, err := worker.Lock(ctx, tx, caller.CompanyID, membershipID); err != nil {
			return nil, err
		}
		added := &shift.Shift{Key: shift.Key{CompanyID: caller.CompanyID, ID: uuid.New()}, MembershipID: membershipID}
		correction := newCorrection(caller, added.Key, input, now)
		if err := validateCorrection(ctx, tx, membershipID, correction); err != nil {
			return nil, err
		}
		added.ApplyCorrection(correction, api.ShiftEndReasonAdmin)
		changes.addedShifts = append(changes.addedShifts, added)
		changes.corrections = append(changes.corrections, correction)
		changes.reportWorkerChange(added)
		return added, notifyWorker(ctx, tx, added, caller.Location, now)
	})
}

// CorrectShift changes a shift's times and records the previous ones. The worker's earlier end deletes the points after
// it. An admin's correction only hides the points outside the new times, so another correction can undo a mistake.
func (s *Service) CorrectShift(
	ctx context.Context, caller auth.Caller, shiftID uuid.UUID, input api.ShiftCorrectionInput,
) (api.Shift, error) {
	now := s.clock.Now()
	defer s.announcer.WakeDispatcher()
	return s.runCommand(ctx, now, func(tx pgx.Tx, changes *changeSet) (*shift.Shift, error) {
		corrected, err := lockShiftAndMembership(ctx, tx, shift.Key{CompanyID: caller.CompanyID, ID: shiftID})
		if err != nil {
			return nil, err
		}
		values := api.ManualShiftInput{StartedAt: corrected.StartedAt, EndedAt: input.EndedAt}
		if input.StartedAt != nil {
			values.StartedAt = *input.StartedAt
		}
		if input.Reason != nil {
			values.Reason = *input.Reason
		}
		correction := newCorrection(caller, corrected.Key, values, now)
		correction.PreviousStartedAt, correction.PreviousEndedAt = new(corrected.StartedAt), corrected.EndedAt
		if caller.IsAdmin() {
			return corrected, applyAdminCorrection(ctx, tx, changes, caller, corrected, correction)
		}
		return corrected, applyWorkerCorrection(ctx, tx, changes, caller, corrected, correction)
	})
}

func applyAdminCorrection(
	ctx context.Context, tx pgx.Tx, changes *changeSet,
	caller auth.Caller, corrected *shift.Shift, correction shift.Correction,
) error {
	if err := caller.RequireFeature(api.FeatureTimesheets); err != nil {
		return err
	}
	if correction.Reason == "" {
		return apperror.NewInvalid("reason", "reason is required for a correction by an admin")
	}
	if err := validateCorrection(ctx, tx, corrected.MembershipID, correction); err != nil {
		return err
	}
	if !corrected.ApplyCorrection(correction, api.ShiftEndReasonAdmin) {
		return nil
	}
	if err := saveCorrection(ctx, tx, changes, corrected, correction); err != nil {
		return err
	}
	if err := reloadTrack(ctx, tx, corrected); err != nil {
		return err
	}
	return notifyWorker(ctx, tx, corrected, caller.Location, correction.CreatedAt)
}

func applyWorkerCorrection(
	ctx context.Context, tx pgx.Tx, changes *changeSet,
	caller auth.Caller, corrected *shift.Shift, correction shift.Correction,
) error {
	if err := requireOwnShift(caller, corrected); err != nil {
		return err
	}
	if err := corrected.ValidateEarlierEnd(correction); err != nil {
		return err
	}
	if err := correction.Validate(); err != nil {
		return err
	}
	if !corrected.ApplyCorrection(correction, api.ShiftEndReasonWorker) {
		return nil
	}
	if err := saveCorrection(ctx, tx, changes, corrected, correction); err != nil {
		return err
	}
	return truncateTrack(ctx, tx, changes, corrected, correction.EndedAt)
}

// saveCorrection stores a corrected shift. Only a correction that ends an active shift makes an unread shiftEnd alert;
// any other moves the existing one.
func saveCorrection(
	ctx context.Context, tx pgx.Tx, changes *changeSet, corrected *shift.Shift, correction shift.Correction,
) error {
	changes.updatedShifts = append(changes.updatedShifts, corrected)
	changes.corrections = append(changes.corrections, correction)
	changes.reportWorkerChange(corrected)
	endAlert := newShiftAlert(corrected, api.AlertTypeShiftEnd, correction.EndedAt)
	if correction.PreviousEndedAt == nil {
		changes.alerts = append(changes.alerts, endAlert)
		return nil
	}
	changes.events = append(changes.events, realtime.NewAlertsChanged(corrected.CompanyID))
	return alert.UpdateTime(ctx, tx, endAlert)
}

// newCorrection reads an end that is at most shift.MaxClockSkew in the future as now.
func newCorrection(caller auth.Caller, key shift.Key, input api.ManualShiftInput, now time.Time) shift.Correction {
	endedAt := clock.Normalize(input.EndedAt)
	if endedAt.After(now) && endedAt.Sub(now) <= shift.MaxClockSkew {
		endedAt = now
	}
	return shift.Correction{
		ShiftKey:  key,
		AuthorID:  caller.MembershipID,
		StartedAt: clock.Normalize(input.StartedAt),
		EndedAt:   endedAt,
		Reason:    strings.TrimSpace(input.Reason),
		CreatedAt: now,
	}
}

// lockShiftAndMembership locks the membership first, as the lock order requires.
func lockShiftAndMembership(ctx context.Context, tx pgx.Tx, key shift.Key) (*shift.Shift, error) {
	unlocked, err := shift.Get(ctx, tx, key)
	if err != nil {
		return nil, err
	}
	if _, err := worker.Lock(ctx, tx, key.CompanyID, unlocked.MembershipID); err != nil {
		return nil, err
	}
	return shift.Lock(ctx, tx, key)
}

// validateCorrection checks the corrected interval, alone and against the member's other shifts.
func validateCorrection(ctx context.Context, tx pgx.Tx, membershipID uuid.UUID, correction shift.Correction) error {
	if err := correction.Validate(); err != nil {
		return err
	}
	from, to := correction.StartedAt, correction.EndedAt
	nearby, err := shift.LockNearby(ctx, tx, correction.ShiftKey.CompanyID, membershipID, from, to)
	if err != nil {
		return err
	}
	for _, other := range nearby {
		if other.Key != correction.ShiftKey && other.Overlaps(from, to) {
			return apperror.New(api.ErrorCodeShiftOverlap, "the interval from startedAt %s to endedAt %s overlaps shift %s",
				from.Format(time.RFC3339), to.Format(time.RFC3339), other.ID)
		}
	}
	return nil
}

func notifyWorker(ctx context.Context, tx pgx.Tx, corrected *shift.Shift, location *time.Location, now time.Time) error {
	date := timezone.GetLocalDate(corrected.StartedAt, location)
	return push.CreateShiftCorrectedNotification(ctx, tx, now, corrected.CompanyID, corrected.MembershipID, date)
}
