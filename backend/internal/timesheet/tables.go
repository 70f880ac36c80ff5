package timesheet

import (
	"fmt"
	"math"
	"strings"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/auth"
	"jornada/internal/shift"
	"jornada/internal/timezone"
)

var metersByUnit = map[api.DistanceUnit]float64{api.DistanceUnitKm: 1000, api.DistanceUnitMi: 1609.344}

// table is a sheet in no particular file format. A cell is a string, an int, a float64, a time.Time or nil.
type table struct {
	name   string
	header []any
	rows   [][]any
}

// tableBuilder converts values to one user's language, distance unit and company time zone.
type tableBuilder struct {
	labels       labels
	distanceUnit api.DistanceUnit
	location     *time.Location
}

func newTableBuilder(caller auth.Caller) tableBuilder {
	return tableBuilder{
		labels: labelsByLanguage[caller.Language], distanceUnit: caller.DistanceUnit, location: caller.Location,
	}
}

func (b tableBuilder) buildTotalsTable(rows []api.TimesheetRow) table {
	text := b.labels
	totals := table{name: text.totals, header: []any{
		text.worker, text.shifts, text.workedHours, text.breakHours, b.getDistanceHeader(),
		text.stops, text.doneStops, text.failedStops, text.onTimePercent, text.autoEndedShifts, text.correctedShifts,
	}}
	for _, row := range rows {
		var onTimePercent any
		if row.OnTimeRate != nil {
			onTimePercent = int(math.Round(100 * *row.OnTimeRate))
		}
		totals.rows = append(totals.rows, []any{
			row.DisplayName, row.ShiftCount, convertToHours(row.WorkedSeconds), convertToHours(row.BreakSeconds),
			b.convertDistance(row.DistanceM), row.StopCount, row.DoneStopCount, row.FailedStopCount, onTimePercent,
			row.AutoEndedShiftCount, row.CorrectedShiftCount,
		})
	}
	return totals
}

// buildShiftsTable lists shifts, which are in time order, by worker in the order of rows.
func (b tableBuilder) buildShiftsTable(rows []api.TimesheetRow, shifts []*shift.Shift, now time.Time) table {
	shiftsByWorker := map[uuid.UUID][]*shift.Shift{}
	for _, worked := range shifts {
		shiftsByWorker[worked.MembershipID] = append(shiftsByWorker[worked.MembershipID], worked)
	}
	text := b.labels
	details := table{name: text.shifts, header: []any{
		text.worker, text.start, text.end, text.workedHours, text.breakHours, b.getDistanceHeader(), text.notes,
	}}
	for _, row := range rows {
		for _, worked := range shiftsByWorker[row.MembershipID] {
			var endedAt any
			if worked.EndedAt != nil {
				endedAt = b.convertToWallClock(*worked.EndedAt)
			}
			workedSeconds, breakSeconds := worked.GetTotalSeconds(now)
			details.rows = append(details.rows, []any{
				row.DisplayName, b.convertToWallClock(worked.StartedAt), endedAt,
				convertToHours(workedSeconds), convertToHours(breakSeconds),
				b.convertDistance(worked.GetRoundedDistanceM()), b.formatNotes(worked),
			})
		}
	}
	return details
}

func (b tableBuilder) formatNotes(worked *shift.Shift) string {
	var notes []string
	if worked.IsActive() {
		notes = append(notes, b.labels.active)
	}
	if worked.IsAutoEnded() {
		notes = append(notes, b.labels.autoEnded)
	}
	if worked.IsCorrected {
		notes = append(notes, b.labels.corrected)
	}
	return strings.Join(notes, ", ")
}

func (b tableBuilder) getDistanceHeader() string {
	return fmt.Sprintf("%s (%s)", b.labels.distance, b.distanceUnit)
}

func (b tableBuilder) convertDistance(distanceM int) float64 {
	return float64(distanceM) / metersByUnit[b.distanceUnit]
}

// convertToWallClock returns the local time of instant labelled as UTC, because a spreadsheet has no time zones.
func (b tableBuilder) convertToWallClock(instant time.Time) time.Time {
	return timezone.GetLocalDate(instant, b.location).Add(timezone.GetTimeOfDay(instant, b.location))
}

func convertToHours(seconds int) float64 {
	return (time.Duration(seconds) * time.Second).Hours()
}
