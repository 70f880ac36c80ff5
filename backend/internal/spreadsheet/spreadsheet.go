// Package spreadsheet reads the rows of an XLSX workbook or of delimited text.
package spreadsheet

import (
	"bytes"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"jornada/api"
	"jornada/internal/apperror"
)

const (
	maxColumnCount = 200
	// maxTextBytes bounds the text of all cells, since a small workbook can repeat one long shared string.
	maxTextBytes = 16 << 20
	// cellOverheadBytes makes maxTextBytes bound empty cells too, of which one value in column XFD implies 16,383.
	cellOverheadBytes = 8
)

var zipSignature = []byte("PK\x03\x04")

// Row is a row with at least one non-empty cell.
type Row struct {
	// Number is the row's number in a spreadsheet program, from 1.
	Number int
	// Cells have no padding, line breaks or control characters. The last one is not empty.
	Cells []string
}

// GetCell returns the cell at columnIndex, which is empty past the end of the row.
func (r Row) GetCell(columnIndex int) string {
	if columnIndex < len(r.Cells) {
		return r.Cells[columnIndex]
	}
	return ""
}

// Options configures ReadRows.
type Options struct {
	// IsWindows1252 is the encoding of text without a byte-order mark. The default is UTF-8.
	IsWindows1252 bool
	// MaxRowCount is the number of rows after which reading stops.
	MaxRowCount int
	// IsDataSheet tells a workbook's sheet of data from a cover sheet.
	IsDataSheet func(rows []Row) bool
}

// ReadRows returns the non-empty rows of content.
func ReadRows(content []byte, options Options) ([]Row, error) {
	collector := &rowCollector{maxRowCount: options.MaxRowCount}
	var err error
	if bytes.HasPrefix(content, zipSignature) {
		err = readWorkbook(content, options.IsDataSheet, collector)
	} else {
		err = readDelimitedText(content, options.IsWindows1252, collector)
	}
	return collector.rows, err
}

// rowCollector cleans rows and applies the limits that both formats share.
type rowCollector struct {
	rows        []Row
	maxRowCount int
	textBytes   int
}

func (c *rowCollector) isFull() bool {
	return len(c.rows) >= c.maxRowCount
}

func (c *rowCollector) addRow(number int, cells []string) error {
	columnCount := 0
	for columnIndex, cell := range cells {
		if c.textBytes += len(cell) + cellOverheadBytes; c.textBytes > maxTextBytes {
			return apperror.New(api.ErrorCodeRequestTooLarge, "the cells must hold at most %d bytes", maxTextBytes).
				WithLimit(maxTextBytes)
		}
		if cells[columnIndex] = cleanCell(cell); cells[columnIndex] != "" {
			columnCount = columnIndex + 1
		}
	}
	if columnCount > maxColumnCount {
		return newUnreadableError("row %d must have at most %d columns, got %d", number, maxColumnCount, columnCount).
			WithLimit(maxColumnCount)
	}
	if columnCount > 0 {
		c.rows = append(c.rows, Row{Number: number, Cells: append([]string(nil), cells[:columnCount]...)})
	}
	return nil
}

func cleanCell(cell string) string {
	words := strings.FieldsFunc(cell, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character) || character == '\u200b' || character == '\ufeff'
	})
	return norm.NFC.String(strings.Join(words, " "))
}

func newUnreadableError(format string, args ...any) *apperror.Error {
	return apperror.New(api.ErrorCodeImportFileUnreadable, format, args...)
}
