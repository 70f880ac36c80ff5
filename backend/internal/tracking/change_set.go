package tracking

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/alert"
	"jornada/internal/itinerary"
	"jornada/internal/realtime"
	"jornada/internal/shift"
)

// changeSet collects the writes of one transaction, so that they take the same few round trips for any number of
// shifts, and the events to publish after its commit.
type changeSet struct {
	now             time.Time
	addedShifts     []*shift.Shift
	updatedShifts   []*shift.Shift
	corrections     []shift.Correction
	points          []shift.PointGroup
	stopVisits      []itinerary.Visit
	alerts          []alert.Event
	retractedAlerts []alert.Event
	positionEvents  []realtime.Event
	events          []realtime.Event
}

// updateShift stores a shift whose EndedAt was previousEndedAt. It keeps exactly one shiftEnd alert for an ended shift,
// at its current end, and none for a reopened one.
func (c *changeSet) updateShift(updated *shift.Shift, previousEndedAt *time.Time) {
	c.updatedShifts = append(c.updatedShifts, updated)
	if isSameTime(previousEndedAt, updated.EndedAt) {
		return
	}
	if previousEndedAt != nil {
		c.retractedAlerts = append(c.retractedAlerts, newShiftAlert(updated, api.AlertTypeShiftEnd, *previousEndedAt))
		c.events = append(c.events, realtime.NewAlertsChanged(updated.CompanyID))
	}
	if updated.EndedAt != nil {
		c.alerts = append(c.alerts, newShiftAlert(updated, api.AlertTypeShiftEnd, *updated.EndedAt))
	}
}

func (c *changeSet) reportWorkerChange(changed *shift.Shift) {
	c.events = append(c.events, realtime.NewWorkerChanged(changed.CompanyID, changed.MembershipID))
}

// save writes the changes and returns the alerts that were not stored before.
func (c *changeSet) save(ctx context.Context, tx pgx.Tx) ([]alert.Event, error) {
	batch := &pgx.Batch{}
	// The updates come first, because a member's active shift must end before the next one is inserted.
	shift.QueueUpdate(batch, c.updatedShifts)
	for _, added := range c.addedShifts {
		shift.QueueInsert(batch, added)
	}
	for _, correction := range c.corrections {
		shift.QueueInsertCorrection(batch, correction)
	}
	itinerary.QueueSaveVisits(batch, c.stopVisits)
	if batch.Len() > 0 {
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return nil, fmt.Errorf("write shifts and stops: %w", err)
		}
	}
	if err := shift.InsertPoints(ctx, tx, c.points, c.now); err != nil {
		return nil, err
	}
	for _, retracted := range c.retractedAlerts {
		if err := alert.Delete(ctx, tx, retracted); err != nil {
			return nil, err
		}
	}
	return alert.Create(ctx, tx, c.now, c.alerts)
}

// newShiftAlert returns an alert that is stored once for each shift, unless the caller extends its DeduplicationKey.
func newShiftAlert(subject *shift.Shift, alertType api.AlertType, occurredAt time.Time) alert.Event {
	return alert.Event{
		CompanyID:        subject.CompanyID,
		MembershipID:     subject.MembershipID,
		ShiftID:          &subject.ID,
		Type:             alertType,
		DeduplicationKey: subject.ID.String(),
		OccurredAt:       occurredAt,
	}
}

func isSameTime(a, b *time.Time) bool {
	if a == nil || b == nil {
		return a == b
	}
	return a.Equal(*b)
}
