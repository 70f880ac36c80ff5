package importing

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/geocode"
	"jornada/internal/place"
	"jornada/internal/spreadsheet"
	"jornada/internal/textmatch"
)

// The limits of the schemas Name, StreetAddress, PhoneNumber and Note.
const (
	maxNameLength    = 60
	maxAddressLength = 200
	maxPhoneLength   = 40
	maxNoteLength    = 500
)

// draftRow is a row of the preview while it is being resolved.
type draftRow struct {
	api.ImportPreviewRow

	// hasOwnName is false if Name was taken from the address.
	hasOwnName bool
	// coordinatesText is the content of the coordinate cells, and filePosition its value before any range check.
	coordinatesText string
	filePosition    *geo.Point
}

func (r *draftRow) addError(code api.ImportErrorCode, field api.ImportField, value, requirement string) {
	value = truncateText(value, maxSampleLength)
	detail := fmt.Sprintf("row %d: %s %s, got %q", r.RowNumber, field, requirement, value)
	r.Errors = append(r.Errors, api.ImportError{Code: code, Field: field, Value: value, Detail: detail})
}

func (r *draftRow) setPosition(position geo.Point, source api.ImportLocationSource) {
	r.Lat, r.Lon, r.LocationSource = &position.Lat, &position.Lon, &source
}

// rowParser reads the cells of a row by field.
type rowParser struct {
	kind           api.ImportKind
	indexesByField map[api.ImportField][]int
}

func newRowParser(kind api.ImportKind, columns []api.ImportColumn) rowParser {
	indexesByField := map[api.ImportField][]int{}
	var localityIndexes []int
	for columnIndex, column := range columns {
		if column.Field == api.ImportFieldAddress && recognizeHeader(column.Header) == meaningLocality {
			localityIndexes = append(localityIndexes, columnIndex)
		} else {
			indexesByField[column.Field] = append(indexesByField[column.Field], columnIndex)
		}
	}
	indexesByField[api.ImportFieldAddress] = append(indexesByField[api.ImportFieldAddress], localityIndexes...)
	return rowParser{kind, indexesByField}
}

func (p rowParser) parseRow(source spreadsheet.Row) *draftRow {
	row := &draftRow{ImportPreviewRow: api.ImportPreviewRow{
		RowNumber:    source.Number,
		Name:         p.getText(source, api.ImportFieldName),
		Address:      joinAddressParts(p.listCells(source, api.ImportFieldAddress)),
		ContactPhone: p.getText(source, api.ImportFieldPhone),
		Notes:        p.getText(source, api.ImportFieldNotes),
		Errors:       []api.ImportError{},
		Candidates:   []api.AddressMatch{},
	}}
	if row.hasOwnName = row.Name != ""; !row.hasOwnName {
		row.Name = truncateText(row.Address, maxNameLength)
	}
	checkTexts(row)
	p.parseCoordinates(source, row)

	if cell := p.getText(source, api.ImportFieldRadius); cell != "" {
		if radiusM, isValid := parseRadius(cell); isValid {
			row.RadiusM = &radiusM
		} else {
			row.addError(api.ImportErrorCodeRadiusInvalid, api.ImportFieldRadius, cell,
				fmt.Sprintf("must be between %d and %d metres", place.MinRadiusM, place.MaxRadiusM))
		}
	}
	if p.kind == api.ImportKindStops {
		p.parseStopCells(source, row)
	}
	return row
}

func (p rowParser) parseCoordinates(source spreadsheet.Row, row *draftRow) {
	latCell, lonCell := p.getText(source, api.ImportFieldLat), p.getText(source, api.ImportFieldLon)
	if latCell == "" && lonCell == "" {
		row.coordinatesText = p.getText(source, api.ImportFieldCoordinates)
		if position, isParsed := geocode.ParseUncheckedCoordinates(row.coordinatesText); isParsed {
			row.filePosition = &position
		}
		return
	}
	row.coordinatesText = latCell + ", " + lonCell
	lat, isLatParsed := parseDegrees(latCell)
	lon, isLonParsed := parseDegrees(lonCell)
	if isLatParsed && isLonParsed {
		row.filePosition = &geo.Point{Lat: lat, Lon: lon}
	}
}

func (p rowParser) parseStopCells(source spreadsheet.Row, row *draftRow) {
	if cell := p.getText(source, api.ImportFieldWorker); cell != "" {
		row.WorkerName = &cell
	}
	if cell := p.getText(source, api.ImportFieldDueTime); cell != "" {
		if dueTime, isValid := parseDueTime(cell); isValid {
			row.DueTime = &dueTime
		} else {
			row.addError(api.ImportErrorCodeDueTimeInvalid, api.ImportFieldDueTime, cell,
				"must be a time such as 9:30 or 2:15 PM")
		}
	}
}

func (p rowParser) listCells(source spreadsheet.Row, field api.ImportField) []string {
	var cells []string
	for _, columnIndex := range p.indexesByField[field] {
		if cell := source.GetCell(columnIndex); cell != "" {
			cells = append(cells, cell)
		}
	}
	return cells
}

func (p rowParser) getText(source spreadsheet.Row, field api.ImportField) string {
	return strings.Join(p.listCells(source, field), " ")
}

// joinAddressParts turns "Colonia", "1680" and "Montevideo" into "Colonia 1680, Montevideo".
// It skips a part that the first one already has after a comma.
func joinAddressParts(parts []string) string {
	if len(parts) == 0 {
		return ""
	}
	var address strings.Builder
	address.WriteString(parts[0])
	_, locality, _ := strings.Cut(parts[0], ",")
	localityWords := " " + textmatch.NormalizeWords(locality) + " "
	for _, part := range parts[1:] {
		switch {
		case strings.Contains(localityWords, " "+textmatch.NormalizeWords(part)+" "):
		case part[0] >= '0' && part[0] <= '9':
			address.WriteString(" " + part)
		default:
			address.WriteString(", " + part)
		}
	}
	return address.String()
}

func checkTexts(row *draftRow) {
	if row.Name == "" {
		row.addError(api.ImportErrorCodeNameMissing, api.ImportFieldName, "", "or address is required")
	}
	for _, text := range []struct {
		field     api.ImportField
		value     string
		maxLength int
	}{
		{api.ImportFieldName, row.Name, maxNameLength},
		{api.ImportFieldAddress, row.Address, maxAddressLength},
		{api.ImportFieldPhone, row.ContactPhone, maxPhoneLength},
		{api.ImportFieldNotes, row.Notes, maxNoteLength},
	} {
		if utf8.RuneCountInString(text.value) > text.maxLength {
			row.addError(api.ImportErrorCodeTextTooLong, text.field, text.value,
				fmt.Sprintf("must have at most %d characters", text.maxLength))
		}
	}
}
