package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/timezone"
)

const (
	earliestStartTime  = 8 * time.Hour
	timeBetweenShifts  = 15 * time.Minute
	startSpreadMinutes = 60
)

// simulatedWorker plays one workday after another.
type simulatedWorker struct {
	fleet   *Fleet
	session *client
	// lastShiftID determines the next workday, which cannot start before lastEndedAt.
	lastShiftID uuid.UUID
	lastEndedAt time.Time
	// current is nil until the worker plays a workday.
	current *playback
}

// loadWorker signs a worker in, and returns their active shift if they have one.
func (f *Fleet) loadWorker(ctx context.Context, user person) (*simulatedWorker, *api.Shift, error) {
	session, err := f.signInWorker(ctx, user)
	if err != nil {
		return nil, nil, err
	}
	var latest api.LatestShift
	if err := session.get(ctx, "/me/shift", &latest); err != nil {
		return nil, nil, err
	}
	// The time keeps a removed and reinvited worker from reusing the shift IDs of their earlier membership.
	seed := uuid.NewSHA1(uuid.Nil, fmt.Append(nil, user.email, f.options.Clock.Now()))
	worker := &simulatedWorker{fleet: f, session: session, lastShiftID: seed}
	if latest.Shift == nil || latest.Shift.EndedAt == nil {
		return worker, latest.Shift, nil
	}
	worker.lastShiftID, worker.lastEndedAt = latest.Shift.ID, *latest.Shift.EndedAt
	return worker, nil, nil
}

// catchUp continues activeShift, which may be nil, fills the days since then, and leaves the worker on shift.
func (w *simulatedWorker) catchUp(ctx context.Context, activeShift *api.Shift, expected opening, now time.Time) error {
	if activeShift != nil {
		if err := w.playWorkday(ctx, w.fleet.city.generateWorkday(activeShift.ID), activeShift.StartedAt, now); err != nil {
			return err
		}
	}
	if err := w.fillHistory(ctx, now); err != nil || w.lastEndedAt.After(now) {
		return err
	}
	day := w.fleet.city.findWorkday(w.lastShiftID, expected)
	startedAt := now.Add(-day.situations[expected.situation])
	if startedAt.Before(w.lastEndedAt) {
		startedAt = w.lastEndedAt
	}
	return w.playWorkday(ctx, day, startedAt, now)
}

// fillHistory plays a workday on each of the past days after the worker's last shift.
func (w *simulatedWorker) fillHistory(ctx context.Context, now time.Time) error {
	today := timezone.GetLocalDate(now, w.fleet.location)
	for daysAgo := w.fleet.options.HistoryDayCount; daysAgo > 0; daysAgo-- {
		date := today.AddDate(0, 0, -daysAgo)
		startTime := earliestStartTime + time.Duration(w.lastShiftID.ID()%startSpreadMinutes)*time.Minute
		startedAt := timezone.ResolveLocalTime(date, startTime, w.fleet.location)
		// Yesterday is the first date that people open in History, so it is never a day off.
		isDayOff := date.Weekday() == time.Sunday && daysAgo > 1
		if isDayOff || startedAt.Before(w.lastEndedAt) {
			continue
		}
		if err := w.playWorkday(ctx, w.fleet.city.generateNextWorkday(w.lastShiftID), startedAt, now); err != nil {
			return err
		}
	}
	return nil
}

func (w *simulatedWorker) advanceTo(ctx context.Context, now time.Time) error {
	if w.current != nil {
		if err := w.current.advanceTo(ctx, now); err != nil {
			return err
		}
	}
	if now.Sub(w.lastEndedAt) < timeBetweenShifts {
		return nil
	}
	return w.playWorkday(ctx, w.fleet.city.generateNextWorkday(w.lastShiftID), now, now)
}

func (w *simulatedWorker) playWorkday(ctx context.Context, day *workday, startedAt, now time.Time) error {
	started, err := w.fleet.startPlayback(ctx, w.session, day, startedAt, now)
	if err != nil {
		return err
	}
	w.current, w.lastShiftID, w.lastEndedAt = started, day.shiftID, started.getEndedAt()
	return nil
}
