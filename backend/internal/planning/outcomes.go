package planning

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/alert"
	"jornada/internal/auth"
	"jornada/internal/itinerary"
	"jornada/internal/push"
	"jornada/internal/shift"
	"jornada/internal/timezone"
)

// CompleteStop marks a stop as done at the time of the worker's tap.
func (s *Service) CompleteStop(
	ctx context.Context, caller auth.Caller, stopID uuid.UUID, completion api.StopCompletion,
) (api.Stop, error) {
	doneAt, err := s.resolveOutcomeTime("doneAt", completion.DoneAt)
	if err != nil {
		return api.Stop{}, err
	}
	return s.updateStop(ctx, caller, stopID, func(stop *itinerary.Stop) {
		stop.Complete(caller.MembershipID, doneAt)
	})
}

// FailStop marks a stop as failed and alerts the admins.
func (s *Service) FailStop(
	ctx context.Context, caller auth.Caller, stopID uuid.UUID, failure api.StopFailure,
) (api.Stop, error) {
	failedAt, err := s.resolveOutcomeTime("failedAt", failure.FailedAt)
	if err != nil {
		return api.Stop{}, err
	}
	return s.updateStop(ctx, caller, stopID, func(stop *itinerary.Stop) {
		stop.Fail(caller.MembershipID, failedAt, failure.Reason)
		if failure.Note != nil {
			stop.SetNote(caller.MembershipID, strings.TrimSpace(*failure.Note))
		}
	})
}

// ReopenStop undoes the caller's outcome of a stop.
func (s *Service) ReopenStop(ctx context.Context, caller auth.Caller, stopID uuid.UUID) (api.Stop, error) {
	now := s.Clock.Now()
	return s.updateStop(ctx, caller, stopID, func(stop *itinerary.Stop) {
		stop.Reopen(caller.MembershipID, now, timezone.GetLocalDate(now, caller.Location))
	})
}

// SetStopNote replaces the worker's note on a stop.
func (s *Service) SetStopNote(ctx context.Context, caller auth.Caller, stopID uuid.UUID, note string) (api.Stop, error) {
	return s.updateStop(ctx, caller, stopID, func(stop *itinerary.Stop) {
		stop.SetNote(caller.MembershipID, strings.TrimSpace(note))
	})
}

// resolveOutcomeTime returns the time of the worker's tap, or an error for field if that time is implausible.
func (s *Service) resolveOutcomeTime(field string, reportedAt *time.Time) (time.Time, error) {
	tappedAt := shift.ResolveCommandTime(reportedAt, s.Clock.Now())
	return tappedAt, checkYear(field, tappedAt)
}

// updateStop applies update to a stop that is or was assigned to the caller, and stores it with its alerts.
func (s *Service) updateStop(
	ctx context.Context, caller auth.Caller, stopID uuid.UUID, update func(*itinerary.Stop),
) (api.Stop, error) {
	var stop *itinerary.Stop
	var keys []itinerary.Key
	var changedAlerts []alert.Event
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		if stop, err = itinerary.LockAssignedStop(ctx, tx, caller.CompanyID, caller.MembershipID, stopID); err != nil {
			return err
		}
		previous := *stop
		update(stop)
		if err := itinerary.SaveStops(ctx, tx, stop); err != nil {
			return err
		}
		keys = []itinerary.Key{previous.Key, stop.Key}
		if stop.Key != previous.Key {
			if err := s.recordStopMove(ctx, tx, caller, previous.Key, stop.Key); err != nil {
				return err
			}
		}
		if stop.State != previous.State {
			if changedAlerts, err = s.updateStopAlerts(ctx, tx, &previous, stop); err != nil {
				return err
			}
		}
		stop, err = itinerary.GetAssignedStop(ctx, tx, caller.CompanyID, caller.MembershipID, stopID)
		return err
	})
	s.announceStopChanges(keys, changedAlerts)
	if err != nil {
		return api.Stop{}, err
	}
	return stop.Stop, nil
}

// recordStopMove makes the drafts of both itineraries outdated, after the caller's outcome or its undo moved a stop from
// source to target, and notifies the other worker.
func (s *Service) recordStopMove(ctx context.Context, tx pgx.Tx, caller auth.Caller, source, target itinerary.Key) error {
	if err := itinerary.IncrementVersions(ctx, tx, []itinerary.Key{source, target}); err != nil {
		return err
	}
	otherKey, addedCount := target, 1
	if target.MembershipID == caller.MembershipID {
		otherKey, addedCount = source, -1
	}
	stops, err := itinerary.ListStops(ctx, tx, otherKey)
	if err != nil {
		return err
	}
	return push.CreateRouteNotifications(ctx, tx, s.Clock.Now(), caller.CompanyID, []push.RouteChange{{
		MembershipID:      otherKey.MembershipID,
		Date:              otherKey.Date,
		PreviousStopCount: len(stops) - addedCount,
		StopCount:         len(stops),
	}})
}

// updateStopAlerts retracts the alert of a failure that was undone and creates the alert of the stop's new state. It
// returns the events of both.
func (s *Service) updateStopAlerts(ctx context.Context, tx pgx.Tx, previous, stop *itinerary.Stop) ([]alert.Event, error) {
	var retracted, events []alert.Event
	if previous.State == api.StopStateFailed && !stop.IsFinished() {
		retracted = append(retracted, newFailureEvent(previous))
		if err := alert.Delete(ctx, tx, retracted[0]); err != nil {
			return nil, err
		}
	}
	switch {
	case stop.State == api.StopStateFailed:
		events = append(events, newFailureEvent(stop))
	case stop.State == api.StopStateLate && !stop.IsRemoved && !mayHaveAlertOfOtherWorker(previous, stop):
		events = append(events, newLateEvent(stop.Key, stop.ID, stop.PlaceID, stop.DueAt))
	}
	created, err := alert.Create(ctx, tx, s.Clock.Now(), events)
	return append(retracted, created...), err
}

// mayHaveAlertOfOtherWorker reports whether a stop could have become late under another worker before its outcome was
// undone. Deduplication keys are unique only within a worker's alerts, so they would let that alert repeat.
func mayHaveAlertOfOtherWorker(finished, reopened *itinerary.Stop) bool {
	isTransferred := len(reopened.AssignedMembershipIDs) > 1
	return isTransferred && (finished.Key != reopened.Key || finished.IsOverdue(*finished.DoneAt))
}

func newFailureEvent(stop *itinerary.Stop) alert.Event {
	return alert.Event{
		CompanyID:        stop.Key.CompanyID,
		MembershipID:     stop.Key.MembershipID,
		Type:             api.AlertTypeStopFailed,
		DeduplicationKey: stop.ID.String(),
		OccurredAt:       *stop.DoneAt,
		PlaceID:          &stop.PlaceID,
		StopID:           &stop.ID,
		FailureReason:    stop.FailureReason,
	}
}
