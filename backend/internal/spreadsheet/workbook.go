package spreadsheet

import (
	"archive/zip"
	"bytes"
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"jornada/api"
	"jornada/internal/apperror"
)

const (
	// Workbooks that spreadsheet programs save expand about tenfold.
	maxExpansionRatio = 100
	maxExpandedBytes  = 32 << 20
	// maxSheetCount bounds the search for a sheet of data.
	maxSheetCount = 10
)

// readWorkbook reads the first sheet of data, or else the first with any content. It starts from the sheet that was
// open when the workbook was saved.
func readWorkbook(content []byte, isDataSheet func([]Row) bool, collector *rowCollector) error {
	if err := checkExpandedSize(content); err != nil {
		return err
	}
	// Equal limits keep excelize from writing temporary files.
	options := excelize.Options{UnzipSizeLimit: maxExpandedBytes, UnzipXMLSizeLimit: maxExpandedBytes}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), options)
	if err != nil {
		return newWorkbookError(err)
	}
	defer workbook.Close()

	sheets := slices.Insert(workbook.GetSheetList(), 0, workbook.GetSheetName(workbook.GetActiveSheetIndex()))
	var firstContent []Row
	for _, sheet := range slices.Compact(sheets[:min(len(sheets), maxSheetCount)]) {
		collector.rows = nil
		if err := readSheet(workbook, sheet, collector); err != nil || isDataSheet(collector.rows) {
			return err
		}
		if firstContent == nil {
			firstContent = collector.rows
		}
	}
	collector.rows = firstContent
	return nil
}

// checkExpandedSize reads only the archive's directory. archive/zip fails on an entry that exceeds its declared size.
func checkExpandedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return newWorkbookError(err)
	}
	limit := min(maxExpansionRatio*len(content), maxExpandedBytes)
	expandedBytes := 0.0
	for _, entry := range archive.File {
		expandedBytes += float64(entry.UncompressedSize64)
	}
	if expandedBytes > float64(limit) {
		return apperror.New(api.ErrorCodeRequestTooLarge, "a workbook of %d bytes must expand to at most %d bytes, got %.0f",
			len(content), limit, expandedBytes).WithLimit(limit)
	}
	return nil
}

// readSheet uses two iterators, because each returns either the stored or the displayed values of a row.
func readSheet(workbook *excelize.File, sheet string, collector *rowCollector) error {
	storedRows, err := workbook.Rows(sheet)
	if err != nil {
		return newWorkbookError(err)
	}
	defer storedRows.Close()
	displayedRows, err := workbook.Rows(sheet)
	if err != nil {
		return newWorkbookError(err)
	}
	defer displayedRows.Close()

	for number := 1; !collector.isFull() && storedRows.Next() && displayedRows.Next(); number++ {
		cells, err := readCells(storedRows, displayedRows)
		if err != nil {
			return newWorkbookError(err)
		}
		if err := collector.addRow(number, cells); err != nil {
			return err
		}
	}
	if err := storedRows.Error(); err != nil {
		return newWorkbookError(err)
	}
	return nil
}

func readCells(storedRows, displayedRows *excelize.Rows) ([]string, error) {
	cells, err := storedRows.Columns(excelize.Options{RawCellValue: true})
	if err != nil {
		return nil, err
	}
	displayedCells, err := displayedRows.Columns()
	for columnIndex := range min(len(cells), len(displayedCells)) {
		cells[columnIndex] = selectCellText(cells[columnIndex], displayedCells[columnIndex])
	}
	return cells, err
}

// selectCellText returns the displayed text of a cell, unless its number format hides digits.
// A time, which is stored as a fraction of a day, becomes HH:MM.
func selectCellText(stored, displayed string) string {
	if stored == displayed {
		return stored
	}
	storedNumber, err := strconv.ParseFloat(stored, 64)
	if err != nil {
		return displayed
	}
	if strings.Contains(displayed, ":") {
		_, dayFraction := math.Modf(storedNumber)
		return time.Time{}.Add(time.Duration(dayFraction * float64(24*time.Hour))).Round(time.Second).Format("15:04")
	}
	if displayedNumber, err := strconv.ParseFloat(displayed, 64); err == nil && displayedNumber == storedNumber {
		return displayed
	}
	return strconv.FormatFloat(storedNumber, 'f', -1, 64)
}

func newWorkbookError(cause error) error {
	return newUnreadableError("the file is not a valid XLSX workbook: %v", cause)
}
