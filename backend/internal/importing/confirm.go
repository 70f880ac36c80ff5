package importing

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/planning"
	"jornada/internal/timezone"
)

const defaultStartTime = "09:00"

// ConfirmImport saves all rows or none. Rows that exist already are counted and skipped.
func (s *Service) ConfirmImport(
	ctx context.Context, caller auth.Caller, confirmation api.ImportConfirmation,
) (api.ImportResult, error) {
	if confirmation.Kind == api.ImportKindStops {
		return s.importStops(ctx, caller, confirmation)
	}
	return s.importPlaces(ctx, caller, confirmation.Rows)
}

func (s *Service) importPlaces(ctx context.Context, caller auth.Caller, rows []api.ImportRow) (api.ImportResult, error) {
	var createdCount int
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		_, createdCount, err = savePlaces(ctx, tx, caller.CompanyID, api.ImportKindPlaces, rows)
		return err
	})
	if err != nil {
		return api.ImportResult{}, err
	}
	s.Planning.AnnouncePlaces(caller.CompanyID)
	return api.ImportResult{CreatedPlaceCount: createdCount, DuplicateRowCount: len(rows) - createdCount}, nil
}

func (s *Service) importStops(
	ctx context.Context, caller auth.Caller, confirmation api.ImportConfirmation,
) (api.ImportResult, error) {
	stopImport, err := newStopImport(confirmation, caller.Location)
	if err != nil {
		return api.ImportResult{}, err
	}
	var createdPlaceCount int
	var appended planning.StopImportResult
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		var places []api.Place
		places, createdPlaceCount, err = savePlaces(ctx, tx, caller.CompanyID, api.ImportKindStops, confirmation.Rows)
		if err != nil {
			return err
		}
		for rowIndex := range places {
			stopImport.Stops[rowIndex].Place = places[rowIndex]
		}
		appended, err = s.Planning.AppendImportedStops(ctx, tx, caller, stopImport)
		return err
	})
	if err != nil {
		return api.ImportResult{}, err
	}

	s.Planning.AnnouncePlaces(caller.CompanyID)
	s.Planning.AnnounceItineraries(appended.ChangedKeys...)
	return api.ImportResult{
		CreatedPlaceCount:   createdPlaceCount,
		CreatedStopCount:    appended.CreatedStopCount,
		DuplicateRowCount:   appended.DuplicateCount,
		NotifiedWorkerCount: len(appended.ChangedKeys),
		SavedDistanceM:      appended.SavedDistanceM,
	}, nil
}

// newStopImport checks the fields that only stops need and resolves their local times. It leaves the places unset.
func newStopImport(confirmation api.ImportConfirmation, location *time.Location) (planning.StopImport, error) {
	if confirmation.Date == nil {
		return planning.StopImport{}, apperror.NewInvalid("date", "date is required when kind is stops")
	}
	stopImport := planning.StopImport{
		Date:          *confirmation.Date,
		OptimizeOrder: confirmation.OptimizeOrder != nil && *confirmation.OptimizeOrder,
	}
	startTime := cmp.Or(confirmation.StartTime, new(defaultStartTime))
	startAt, err := resolveLocalTime(stopImport.Date, startTime, location)
	if err != nil {
		return planning.StopImport{}, err
	}
	stopImport.StartAt = *startAt

	for rowIndex, row := range confirmation.Rows {
		if row.MembershipID == nil {
			field := fmt.Sprintf("rows.%d.membershipId", rowIndex)
			return planning.StopImport{}, apperror.NewInvalid(field, "%s is required when kind is stops", field)
		}
		stop := planning.ImportedStop{MembershipID: *row.MembershipID}
		if row.Notes != nil {
			stop.Instructions = *row.Notes
		}
		if stop.DueAt, err = resolveLocalTime(stopImport.Date, row.DueTime, location); err != nil {
			return planning.StopImport{}, err
		}
		stopImport.Stops = append(stopImport.Stops, stop)
	}
	return stopImport, nil
}

// resolveLocalTime returns the instant of localTime on date, or nil if localTime is nil.
func resolveLocalTime(date api.Date, localTime *api.LocalTime, location *time.Location) (*time.Time, error) {
	if localTime == nil {
		return nil, nil
	}
	parsed, err := time.Parse(localTimeLayout, *localTime)
	if err != nil {
		return nil, fmt.Errorf("parse local time: %w", err)
	}
	return new(timezone.ResolveLocalTime(date.Time, timezone.GetTimeOfDay(parsed, time.UTC), location)), nil
}
