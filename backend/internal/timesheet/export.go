package timesheet

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/shift"
)

// maxExportedShiftCount bounds the memory of an XLSX export. It exceeds a month of 5,000 workers.
const maxExportedShiftCount = 200_000

// File is an exported timesheet.
type File struct {
	Name    string
	Content *bytes.Buffer
}

// ExportFile returns the rows of ListRows in the caller's language and distance unit. An XLSX file also lists each shift.
func (s *Service) ExportFile(
	ctx context.Context, caller auth.Caller, dates DateRange, format api.ExportFormat,
) (File, error) {
	rows, err := s.ListRows(ctx, caller, dates)
	if err != nil {
		return File{}, err
	}
	builder := newTableBuilder(caller)
	totals := builder.buildTotalsTable(rows)
	file := File{
		Name: fmt.Sprintf("%s_%s_%s.%s",
			builder.labels.fileName, dates.From.Format(time.DateOnly), dates.To.Format(time.DateOnly), format),
		Content: &bytes.Buffer{},
	}
	if format == api.ExportFormatCsv {
		return file, writeCSV(file.Content, totals)
	}

	if err := validateShiftCount(rows); err != nil {
		return File{}, err
	}
	start, end := dates.getBounds(caller.Location)
	shifts, err := shift.ListByCompany(ctx, s.pool, caller.CompanyID, start, end)
	if err != nil {
		return File{}, err
	}
	return file, writeXLSX(file.Content, totals, builder.buildShiftsTable(rows, shifts, s.clock.Now()))
}

func validateShiftCount(rows []api.TimesheetRow) error {
	shiftCount := 0
	for _, row := range rows {
		shiftCount += row.ShiftCount
	}
	if shiftCount > maxExportedShiftCount {
		return apperror.NewInvalid("to", "from and to must cover at most %d shifts for format xlsx, got %d",
			maxExportedShiftCount, shiftCount).WithLimit(maxExportedShiftCount)
	}
	return nil
}
