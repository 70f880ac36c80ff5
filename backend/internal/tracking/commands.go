package tracking

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/alert"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/itinerary"
	"jornada/internal/realtime"
	"jornada/internal/shift"
)

// GetLatestShift returns the caller's most recently started shift, if any.
func (s *Service) GetLatestShift(ctx context.Context, caller auth.Caller) (api.LatestShift, error) {
	result := api.LatestShift{ServerTime: s.clock.Now()}
	latest, err := shift.GetLatest(ctx, s.pool, caller.CompanyID, caller.MembershipID)
	if latest != nil {
		result.Shift = new(latest.ToAPI(result.ServerTime))
	}
	return result, err
}

// runCommand runs command in a transaction and returns its shift as clients see it.
func (s *Service) runCommand(
	ctx context.Context, now time.Time, command func(pgx.Tx, *changeSet) (*shift.Shift, error),
) (api.Shift, error) {
	var result *shift.Shift
	err := s.runTransaction(ctx, now, func(tx pgx.Tx, changes *changeSet) (err error) {
		result, err = command(tx, changes)
		return err
	})
	if err != nil {
		return api.Shift{}, err
	}
	return result.ToAPI(now), nil
}

func lockOwnShift(ctx context.Context, tx pgx.Tx, caller auth.Caller, shiftID uuid.UUID) (*shift.Shift, error) {
	locked, err := shift.Lock(ctx, tx, shift.Key{CompanyID: caller.CompanyID, ID: shiftID})
	if err != nil {
		return nil, err
	}
	return locked, requireOwnShift(caller, locked)
}

func requireOwnShift(caller auth.Caller, requested *shift.Shift) error {
	if requested.MembershipID != caller.MembershipID {
		return apperror.NewNotFound("shift", requested.ID)
	}
	return nil
}

// truncateTrack deletes the points recorded after cutoff, and the visits and alerts that would still reveal them.
func truncateTrack(ctx context.Context, tx pgx.Tx, changes *changeSet, locked *shift.Shift, cutoff time.Time) error {
	if err := alert.DeleteTrackAlerts(ctx, tx, locked.CompanyID, locked.MembershipID, locked.ID, cutoff); err != nil {
		return err
	}
	changes.events = append(changes.events, realtime.NewAlertsChanged(locked.CompanyID))
	locked.Visits = slices.DeleteFunc(locked.Visits, func(visit shift.Visit) bool { return visit.ArrivedAt.After(cutoff) })

	deletedCount, err := shift.DeletePointsAfter(ctx, tx, locked.Key, cutoff)
	if err != nil || deletedCount == 0 {
		return err
	}
	if last := locked.LastPoint; last != nil {
		err := itinerary.DeleteVisits(ctx, tx, locked.CompanyID, locked.MembershipID, cutoff, last.RecordedAt)
		if err != nil {
			return err
		}
	}
	return reloadTrack(ctx, tx, locked)
}

// reloadTrack recomputes the distance and the last point from the stored points, unless they have expired.
func reloadTrack(ctx context.Context, tx pgx.Tx, locked *shift.Shift) error {
	if locked.IsTrackExpired {
		return nil
	}
	track, err := shift.ListTrack(ctx, tx, locked)
	if err != nil {
		return err
	}
	locked.SetTrack(track)
	return nil
}
