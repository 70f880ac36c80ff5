package timesheet

import (
	"encoding/csv"
	"fmt"
	"io"
	"slices"
	"strconv"
	"strings"
)

const (
	// byteOrderMark makes Excel read the file as UTF-8.
	byteOrderMark = "\uFEFF"
	// formulaPrefixes are the first characters that make a spreadsheet evaluate a cell.
	formulaPrefixes = "=+-@\t\r"
)

func writeCSV(writer io.Writer, content table) error {
	var records [][]string
	for _, cells := range slices.Concat([][]any{content.header}, content.rows) {
		record := make([]string, len(cells))
		for index, cell := range cells {
			record[index] = formatCSVCell(cell)
		}
		records = append(records, record)
	}
	if _, err := io.WriteString(writer, byteOrderMark); err != nil {
		return err
	}
	csvWriter := csv.NewWriter(writer)
	csvWriter.UseCRLF = true
	return csvWriter.WriteAll(records)
}

func formatCSVCell(cell any) string {
	switch value := cell.(type) {
	case nil:
		return ""
	case float64:
		return strconv.FormatFloat(value, 'f', 2, 64)
	case string:
		if strings.IndexAny(value, formulaPrefixes) == 0 {
			return "'" + value
		}
		return value
	default:
		return fmt.Sprint(value)
	}
}
