package importing

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/geocode"
	"jornada/internal/spreadsheet"
)

const (
	maxRowCount = 5000
	// maxHeadingRowCount covers the header and the title rows above it.
	maxHeadingRowCount = 20
	maxSampleLength    = 200
)

var (
	// degreesPattern has enough decimals to tell a coordinate from a time such as 09.30.
	degreesPattern       = regexp.MustCompile(`^-?\d{1,3}[.,]\d{3,}$`)
	letterOrDigitPattern = regexp.MustCompile(`[\pL\pN]`)
	totalsRowPattern     = regexp.MustCompile(`(?i)^ *(total|totals|totales|sum|suma)\PL*$`)
)

// table is a file's data rows, with a field for each column.
type table struct {
	columns []api.ImportColumn
	rows    []spreadsheet.Row
}

func readTable(content []byte, options api.PreviewImportParams, workers *workerDirectory) (table, error) {
	rows, err := spreadsheet.ReadRows(content, spreadsheet.Options{
		IsWindows1252: options.Encoding != nil,
		MaxRowCount:   maxHeadingRowCount + maxRowCount + 1,
		IsDataSheet: func(rows []spreadsheet.Row) bool {
			header, dataRows := cutHeader(rows)
			return len(header.Cells) > 1 && len(dataRows) > 0
		},
	})
	if err != nil {
		return table{}, err
	}
	header, rows := cutHeader(rows)
	if len(rows) > maxRowCount {
		return table{}, apperror.New(api.ErrorCodeImportRowLimitExceeded,
			"the file must have at most %d data rows", maxRowCount).WithLimit(maxRowCount)
	}
	if rows = removeDecorationRows(rows); len(rows) == 0 {
		return table{}, apperror.New(api.ErrorCodeImportEmpty, "the file has no data rows")
	}

	columns := describeColumns(header, rows)
	switch {
	case options.Fields != nil:
		for columnIndex := range min(len(columns), len(*options.Fields)) {
			columns[columnIndex].Field = (*options.Fields)[columnIndex]
		}
	case len(header.Cells) == 1 && recognizeHeader(header.Cells[0]) == meaningAddress:
		// The commas of a plain list of addresses were read as delimiters.
		for columnIndex := range columns {
			columns[columnIndex].Field = api.ImportFieldAddress
		}
	case scoreHeader(header) > 0:
		recognizeFields(columns)
	default:
		for columnIndex, column := range columns {
			columns[columnIndex].Field = inferField(column.Sample, columns[:columnIndex], workers)
		}
	}
	return table{columns, rows}, nil
}

// cutHeader returns the header, which has no cells if the file has none, and the rows below it.
func cutHeader(rows []spreadsheet.Row) (header spreadsheet.Row, dataRows []spreadsheet.Row) {
	// Values can contain header words too, as in "Tienda Inglesa", so a row with numbers needs more evidence.
	const minScore, minScoreWithNumbers = 2, 4
	headerIndex, bestScore := -1, minScore-1
	for rowIndex, row := range rows[:min(len(rows), maxHeadingRowCount)] {
		if score := scoreHeader(row); score > bestScore && (score >= minScoreWithNumbers || !hasNumber(row)) {
			headerIndex, bestScore = rowIndex, score
		}
	}
	if headerIndex < 0 && len(rows) > 1 && isUnrecognizedHeader(rows[0], rows[1]) {
		headerIndex = 0
	}
	if headerIndex < 0 {
		return spreadsheet.Row{}, rows
	}
	return rows[headerIndex], rows[headerIndex+1:]
}

// scoreHeader gives a point for each meaning in row, and a second one if its cell is just the keyword.
func scoreHeader(row spreadsheet.Row) int {
	score := 0
	isCounted := map[meaning]bool{meaningUnknown: true}
	for _, cell := range row.Cells {
		if cellMeaning := recognizeHeader(truncateText(cell, maxSampleLength)); !isCounted[cellMeaning] {
			isCounted[cellMeaning] = true
			score++
			if len(splitHeader(cell)) == 1 {
				score++
			}
		}
	}
	return score
}

// isUnrecognizedHeader reports whether first has only words, and either a keyword or a word above a coordinate.
func isUnrecognizedHeader(first, second spreadsheet.Row) bool {
	if hasNumber(first) || !hasNumber(second) {
		return false
	}
	degreesIndex := slices.IndexFunc(second.Cells, degreesPattern.MatchString)
	return degreesIndex >= 0 && first.GetCell(degreesIndex) != "" ||
		slices.ContainsFunc(first.Cells, func(cell string) bool { return recognizeHeader(cell) == meaningAddress })
}

// removeDecorationRows drops rules such as "-----" and a final row of totals, whose sums could pass as coordinates.
func removeDecorationRows(rows []spreadsheet.Row) []spreadsheet.Row {
	rows = slices.DeleteFunc(rows, func(row spreadsheet.Row) bool {
		return !slices.ContainsFunc(row.Cells, letterOrDigitPattern.MatchString)
	})
	// Total is also a chain of service stations, so the label must occur in no other row.
	totalsIndex := slices.IndexFunc(rows, func(row spreadsheet.Row) bool {
		return totalsRowPattern.MatchString(strings.Join(row.Cells, " "))
	})
	if totalsIndex > 0 && totalsIndex == len(rows)-1 {
		return rows[:totalsIndex]
	}
	return rows
}

func hasNumber(row spreadsheet.Row) bool {
	return slices.ContainsFunc(row.Cells, numberPattern.MatchString)
}

func describeColumns(header spreadsheet.Row, rows []spreadsheet.Row) []api.ImportColumn {
	columnCount := len(header.Cells)
	for _, row := range rows {
		columnCount = max(columnCount, len(row.Cells))
	}
	columns := make([]api.ImportColumn, columnCount)
	for columnIndex := range columns {
		column := api.ImportColumn{
			Header: truncateText(header.GetCell(columnIndex), maxSampleLength),
			Field:  api.ImportFieldIgnored,
		}
		for _, row := range rows {
			if column.Sample = truncateText(row.GetCell(columnIndex), maxSampleLength); column.Sample != "" {
				break
			}
		}
		columns[columnIndex] = column
	}
	return columns
}

// inferField chooses a field from a column's first value, for pasted rows that have no header.
func inferField(sample string, previousColumns []api.ImportColumn, workers *workerDirectory) api.ImportField {
	isUsed := func(field api.ImportField) bool {
		return slices.ContainsFunc(previousColumns, func(column api.ImportColumn) bool { return column.Field == field })
	}
	_, isCoordinates := geocode.ParseCoordinates(sample)
	isTime := dueTimePattern.MatchString(strings.ToLower(sample))
	hasLetter := strings.ContainsFunc(sample, unicode.IsLetter)

	for _, option := range []struct {
		field   api.ImportField
		isMatch bool
	}{
		{api.ImportFieldLat, degreesPattern.MatchString(sample)},
		{api.ImportFieldLon, degreesPattern.MatchString(sample)},
		{api.ImportFieldCoordinates, isCoordinates},
		{api.ImportFieldDueTime, isTime && (hasLetter || strings.ContainsAny(sample, ":."))},
		{api.ImportFieldAddress, hasLetter && numberPattern.MatchString(sample)},
		{api.ImportFieldWorker, len(workers.findWorkers(sample)) > 0},
		{api.ImportFieldName, hasLetter && !isUsed(api.ImportFieldAddress)},
	} {
		if option.isMatch && !isUsed(option.field) {
			return option.field
		}
	}
	// Text that follows a name or an address is an address or its locality.
	if count := len(previousColumns); hasLetter && count > 0 &&
		slices.Contains([]api.ImportField{api.ImportFieldName, api.ImportFieldAddress}, previousColumns[count-1].Field) {
		return api.ImportFieldAddress
	}
	return api.ImportFieldIgnored
}
