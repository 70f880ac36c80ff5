package planning

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/alert"
	"jornada/internal/itinerary"
	"jornada/internal/shift"
)

const overdueBatchSize = 500

// MarkLateStops is the job that moves overdue stops from pending to late and alerts the admins to each.
func (s *Service) MarkLateStops(ctx context.Context, now time.Time) error {
	for {
		markedCount, err := s.markLateBatch(ctx, now)
		if err != nil || markedCount < overdueBatchSize {
			return err
		}
	}
}

func (s *Service) markLateBatch(ctx context.Context, now time.Time) (int, error) {
	var keys []itinerary.Key
	var created []alert.Event
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		stops, err := itinerary.MarkLateStops(ctx, tx, now, overdueBatchSize)
		if err != nil {
			return err
		}
		var events []alert.Event
		for _, stop := range stops {
			keys = append(keys, stop.Key)
			if !stop.IsReadableByWorker {
				continue
			}
			event := newLateEvent(stop.Key, stop.ID, stop.PlaceID, stop.DueAt)
			if stop.LastActivityAt != nil && now.Sub(*stop.LastActivityAt) > shift.StaleTimeout {
				event.NoPositionSince = stop.LastActivityAt
			}
			events = append(events, event)
		}
		created, err = alert.Create(ctx, tx, now, events)
		return err
	})
	s.announceStopChanges(keys, created)
	return len(keys), err
}

// MarkMissedStops is the job that moves pending and late stops to missed once their date has ended.
func (s *Service) MarkMissedStops(ctx context.Context, now time.Time) error {
	keys, err := itinerary.ListEndedWithUnreachedStops(ctx, s.Pool, now)
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(keys, overdueBatchSize) {
		if err := itinerary.MarkMissedStops(ctx, s.Pool, batch); err != nil {
			return err
		}
		s.publishItineraries(batch...)
	}
	return nil
}

func newLateEvent(key itinerary.Key, stopID, placeID uuid.UUID, dueAt time.Time) alert.Event {
	return alert.Event{
		CompanyID:        key.CompanyID,
		MembershipID:     key.MembershipID,
		Type:             api.AlertTypeLate,
		DeduplicationKey: formatDeadlineKey(stopID, dueAt),
		OccurredAt:       dueAt.Add(itinerary.LateTolerance),
		PlaceID:          &placeID,
		StopID:           &stopID,
		DueAt:            &dueAt,
	}
}

// formatDeadlineKey includes dueAt, because a postponed stop can be late again.
func formatDeadlineKey(stopID uuid.UUID, dueAt time.Time) string {
	return fmt.Sprintf("%s/%d", stopID, dueAt.Unix())
}
