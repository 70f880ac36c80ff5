package httpapi

import (
	"context"
	"mime"

	"jornada/api"
	"jornada/internal/timesheet"
)

func (h *Handlers) ListTimesheets(
	ctx context.Context, request api.ListTimesheetsRequestObject,
) (api.ListTimesheetsResponseObject, error) {
	dates := timesheet.DateRange{From: request.Params.From.Time, To: request.Params.To.Time}
	rows, err := h.Timesheets.ListRows(ctx, getCaller(ctx), dates)
	return api.ListTimesheets200JSONResponse{Rows: rows}, err
}

func (h *Handlers) GetMemberTimesheet(
	ctx context.Context, request api.GetMemberTimesheetRequestObject,
) (api.GetMemberTimesheetResponseObject, error) {
	dates := timesheet.DateRange{From: request.Params.From.Time, To: request.Params.To.Time}
	result, err := h.Timesheets.GetMemberTimesheet(ctx, getCaller(ctx), request.MembershipID, dates)
	return api.GetMemberTimesheet200JSONResponse(result), err
}

func (h *Handlers) ExportTimesheets(
	ctx context.Context, request api.ExportTimesheetsRequestObject,
) (api.ExportTimesheetsResponseObject, error) {
	dates := timesheet.DateRange{From: request.Params.From.Time, To: request.Params.To.Time}
	file, err := h.Timesheets.ExportFile(ctx, getCaller(ctx), dates, request.Params.Format)
	if err != nil {
		return nil, err
	}
	headers := api.ExportTimesheets200ResponseHeaders{
		ContentDisposition: mime.FormatMediaType("attachment", map[string]string{"filename": file.Name}),
	}
	if request.Params.Format == api.ExportFormatCsv {
		return api.ExportTimesheets200TextCsvResponse{Body: file.Content, Headers: headers}, nil
	}
	return api.ExportTimesheets200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body: file.Content, Headers: headers,
	}, nil
}
