package timesheet_test

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"jornada/api"
	"jornada/internal/server/servertest"
)

const formulaName = `=HYPERLINK("x","Ana")`

func exportDate(admin *servertest.Client, date string, format api.ExportFormat) *servertest.Response {
	response := admin.Get(fmt.Sprintf("/timesheets/export?from=%s&to=%s&format=%s", date, date, format))
	response.RequireStatus(http.StatusOK)
	return response
}

func exportCSV(t *testing.T, admin *servertest.Client) [][]string {
	t.Helper()
	content, hasByteOrderMark := bytes.CutPrefix(exportDate(admin, today, api.ExportFormatCsv).Body, []byte("\uFEFF"))
	require.True(t, hasByteOrderMark)
	records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)
	return records
}

func exportWorkbook(t *testing.T, admin *servertest.Client, date string) *excelize.File {
	t.Helper()
	workbook, err := excelize.OpenReader(bytes.NewReader(exportDate(admin, date, api.ExportFormatXlsx).Body))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, workbook.Close()) })
	return workbook
}

func readSheet(t *testing.T, workbook *excelize.File, name string) [][]string {
	t.Helper()
	rows, err := workbook.GetRows(name)
	require.NoError(t, err)
	return rows
}

func TestCSVHasTotalsOfEachWorker(t *testing.T) {
	t.Parallel()
	day := playDay(t)

	assert.Equal(t, [][]string{
		{
			"Worker", "Workdays", "Hours worked", "Break hours", "Distance (km)", "Stops", "Done", "Not delivered",
			"On time (%)", "Auto-ended workdays", "Corrected workdays",
		},
		{"Ana", "1", "7.50", "0.50", "12.00", "2", "1", "1", "50", "0", "0"},
	}, exportCSV(t, day.Admin))
}

func TestXLSXHasSameTotalsAsCSV(t *testing.T) {
	t.Parallel()
	day := playDay(t)

	assert.Equal(t, exportCSV(t, day.Admin), readSheet(t, exportWorkbook(t, day.Admin, today), "Totals"))
}

func TestXLSXListsShiftsInLocalTimeAcrossDaylightSavingChange(t *testing.T) {
	t.Parallel()
	day := playDaylightSavingNight(t)

	rows := readSheet(t, exportWorkbook(t, day.Admin, "2026-03-07"), "Workdays")

	assert.Equal(t, [][]string{{"Ana", "2026-03-07 22:00", "2026-03-08 06:00", "7.00", "0.00", "0.00"}}, rows[1:])
}

func TestExportUsesLanguageAndUnitOfCaller(t *testing.T) {
	t.Parallel()
	day := playDay(t)
	update := api.AccountUpdate{Language: new(api.LanguageEs), DistanceUnit: new(api.DistanceUnitMi)}
	day.Admin.Patch("/me", update).RequireStatus(http.StatusOK)

	records := exportCSV(t, day.Admin)

	assert.Equal(t, []string{"Distancia (mi)", "7.46"}, []string{records[0][4], records[1][4]})
}

func TestExportNamesFileByDateRange(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanPro)

	response := exportDate(admin, today, api.ExportFormatXlsx)

	assert.Equal(
		t, "attachment; filename=timesheets_2026-03-10_2026-03-10.xlsx", response.Header.Get("Content-Disposition"),
	)
}

func TestCSVKeepsFormulaNameAsText(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanPro)
	admin.AddWorker(formulaName)

	assert.Equal(t, "'"+formulaName, exportCSV(t, admin)[1][0])
}

func TestXLSXKeepsFormulaNameAsText(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanPro)
	admin.AddWorker(formulaName)

	workbook := exportWorkbook(t, admin, today)

	formula, err := workbook.GetCellFormula("Totals", "A2")
	require.NoError(t, err)
	assert.Empty(t, formula)
	assert.Equal(t, formulaName, readSheet(t, workbook, "Totals")[1][0])
}
