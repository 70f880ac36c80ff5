package planning

import (
	"context"
	"errors"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/alert"
	"jornada/internal/company"
	"jornada/internal/geo"
	"jornada/internal/itinerary"
	"jornada/internal/routing"
	"jornada/internal/shift"
	"jornada/internal/timezone"
)

const (
	predictionBatchSize = 50
	fitWindowDays       = 90
	maxFitArrivalCount  = 50000
)

// FitEstimators is the job that derives each company's pace and service times from its recent arrivals.
func (s *Service) FitEstimators(ctx context.Context, now time.Time) error {
	return company.VisitAll(ctx, s.Pool, func(tenant company.Company) error {
		fromDate := timezone.GetLocalDate(now, tenant.Location).AddDate(0, 0, -fitWindowDays)
		legs, err := itinerary.ListLegs(ctx, s.Pool, tenant.ID, fromDate, maxFitArrivalCount)
		if err != nil || len(legs) == 0 {
			return err
		}
		return itinerary.SaveEstimator(ctx, s.Pool, tenant.ID, routing.FitEstimator(legs))
	})
}

// PredictDelays is the job that stores the predicted delay of each worker on shift and alerts the admins to new ones.
func (s *Service) PredictDelays(ctx context.Context, now time.Time) error {
	companyIDs, err := itinerary.ListCompaniesToPredict(ctx, s.Pool)
	if err != nil {
		return err
	}
	var failures []error
	for _, companyID := range companyIDs {
		failures = append(failures, s.predictCompanyDelays(ctx, companyID, now))
	}
	return errors.Join(failures...)
}

func (s *Service) predictCompanyDelays(ctx context.Context, companyID uuid.UUID, now time.Time) error {
	tenant, err := company.Get(ctx, s.Pool, companyID)
	if err != nil {
		return err
	}
	activeShifts, err := shift.ListActive(ctx, s.Pool, companyID)
	if err != nil {
		return err
	}
	today := timezone.GetLocalDate(now, tenant.Location)
	positions := map[itinerary.Key]geo.Point{}
	for _, activeShift := range activeShifts {
		position := getCurrentPosition(activeShift, today, tenant.Location, now)
		if position != nil && activeShift.HasItinerary(tenant.Subscription) {
			positions[itinerary.Key{CompanyID: companyID, MembershipID: activeShift.MembershipID, Date: today}] = *position
		}
	}
	keys := slices.Collect(maps.Keys(positions))
	clearedKeys, err := itinerary.ClearOtherPredictions(ctx, s.Pool, companyID, keys)
	if err != nil {
		return err
	}
	s.publishItineraries(clearedKeys...)
	for batch := range slices.Chunk(keys, predictionBatchSize) {
		if err := s.predictBatch(ctx, batch, positions, now); err != nil {
			return err
		}
	}
	return nil
}

// predictBatch updates the predictions of keys, which belong to one company.
func (s *Service) predictBatch(
	ctx context.Context, keys []itinerary.Key, positions map[itinerary.Key]geo.Point, now time.Time,
) error {
	var changedKeys []itinerary.Key
	var events []alert.Event
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		predictions, err := itinerary.LockPredictions(ctx, tx, keys)
		if err != nil {
			return err
		}
		stopsByKey, err := itinerary.ListStopsByKey(ctx, tx, keys)
		if err != nil {
			return err
		}
		allStops := slices.Concat(slices.Collect(maps.Values(stopsByKey))...)
		unfinishedStops := slices.DeleteFunc(allStops, (*itinerary.Stop).IsFinished)
		estimator, err := itinerary.LoadEstimator(ctx, tx, keys[0].CompanyID, unfinishedStops)
		if err != nil {
			return err
		}
		var changed []itinerary.Prediction
		for _, previous := range predictions {
			prediction, stops := previous, stopsByKey[previous.Key]
			itinerary.AddArrivalEstimates(stops, estimator, positions[prediction.Key], now)
			if stop := prediction.ApplyEstimates(stops); stop != nil {
				events = append(events, newLatePredictedEvent(stop, now))
			}
			if prediction != previous {
				changed, changedKeys = append(changed, prediction), append(changedKeys, prediction.Key)
			}
		}
		if err := itinerary.SavePredictions(ctx, tx, changed); err != nil {
			return err
		}
		events, err = alert.Create(ctx, tx, now, events)
		return err
	})
	s.announceStopChanges(changedKeys, events)
	return err
}

// getCurrentPosition returns nil unless date is today and the worker is on shift, not on a break and not stale.
func getCurrentPosition(activeShift *shift.Shift, date time.Time, location *time.Location, now time.Time) *geo.Point {
	if activeShift == nil || activeShift.IsOnBreak() || activeShift.LastPoint == nil {
		return nil
	}
	if !date.Equal(timezone.GetLocalDate(now, location)) || now.Sub(activeShift.LastPoint.RecordedAt) > shift.StaleTimeout {
		return nil
	}
	return new(shift.GetPosition(*activeShift.LastPoint))
}

func newLatePredictedEvent(stop *itinerary.Stop, now time.Time) alert.Event {
	return alert.Event{
		CompanyID:        stop.Key.CompanyID,
		MembershipID:     stop.Key.MembershipID,
		Type:             api.AlertTypeLatePredicted,
		DeduplicationKey: formatDeadlineKey(stop.ID, stop.DueAt),
		OccurredAt:       now,
		PlaceID:          &stop.PlaceID,
		StopID:           &stop.ID,
		DueAt:            &stop.DueAt,
		DelaySeconds:     new(int(stop.GetEstimatedDelay().Seconds())),
	}
}
