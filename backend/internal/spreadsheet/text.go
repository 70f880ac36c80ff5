package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"regexp"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"jornada/api"
	"jornada/internal/apperror"
)

const (
	// delimiters is in order of preference: a comma is the most likely to occur inside a cell.
	delimiters              = "\t;|,"
	delimiterSampleRowCount = 50
	// maxRowNumber bounds the blank rows between values, which Options.MaxRowCount does not count.
	maxRowNumber   = 100_000
	maxRecordBytes = 64 << 10
)

var (
	lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	// Excel reads a first line such as "sep=;" as the delimiter, and does not count it as a row.
	separatorLinePattern = regexp.MustCompile(`(?i)^"?sep=([\t;|,]).*\n`)
	quotePaddingPattern  = regexp.MustCompile(`" +([\t;|,\n]|$)`)
)

func readDelimitedText(content []byte, isWindows1252 bool, collector *rowCollector) error {
	text, err := decodeText(content, isWindows1252)
	if err != nil {
		return err
	}
	text = strings.TrimRight(text, delimiters+" \r\n")
	// encoding/csv accepts neither a bare carriage return as a line end nor spaces after a closing quote.
	text = quotePaddingPattern.ReplaceAllString(lineEndReplacer.Replace(text), `"$1`)

	delimiter := detectDelimiter(text)
	if match := separatorLinePattern.FindStringSubmatch(text); match != nil {
		delimiter, text = rune(match[1][0]), text[len(match[0]):]
	}
	for number := 1; text != "" && !collector.isFull(); number++ {
		if number > maxRowNumber {
			return newUnreadableError("the last value must be in the first %d rows", maxRowNumber).WithLimit(maxRowNumber)
		}
		cells, rest := cutRecord(text, delimiter)
		if len(text)-len(rest) >= maxRecordBytes {
			return newUnreadableError("row %d must be shorter than %d bytes", number, maxRecordBytes).
				WithLimit(maxRecordBytes)
		}
		if err := collector.addRow(number, cells); err != nil {
			return err
		}
		text = rest
	}
	return nil
}

func decodeText(content []byte, isWindows1252 bool) (string, error) {
	decoder := encoding.Nop.NewDecoder()
	if isWindows1252 {
		decoder = charmap.Windows1252.NewDecoder()
	}
	text, _, err := transform.Bytes(transform.Chain(unicode.BOMOverride(decoder), encoding.UTF8Validator), content)
	switch {
	case err == nil:
		return string(text), nil
	case bytes.IndexByte(content, 0) >= 0:
		return "", newUnreadableError("the file must be CSV or XLSX, got another binary format")
	default:
		return "", apperror.New(api.ErrorCodeImportEncodingAmbiguous,
			"the text is not UTF-8 and has no byte-order mark; set encoding=windows-1252 to read it as Windows-1252").
			WithField("encoding")
	}
}

// detectDelimiter returns the delimiter that splits the most of the first rows.
func detectDelimiter(text string) rune {
	text = strings.TrimLeft(text, "\n")
	bestDelimiter, bestCount := ',', 0
	for _, delimiter := range delimiters {
		splitRowCount, rest := 0, text
		for range delimiterSampleRowCount {
			var cells []string
			if cells, rest = cutRecord(rest, delimiter); len(cells) > 1 {
				splitRowCount++
			}
		}
		if splitRowCount > bestCount {
			bestDelimiter, bestCount = delimiter, splitRowCount
		}
	}
	return bestDelimiter
}

// cutRecord returns the cells of the first record of text, and the text after it. Quotes that do not enclose a cell
// are read as text, so that one stray quote cannot absorb the following rows.
func cutRecord(text string, delimiter rune) (cells []string, rest string) {
	window := text[:min(len(text), maxRecordBytes)]
	line, _, _ := strings.Cut(window, "\n")
	afterLine := strings.TrimPrefix(text[len(line):], "\n")
	if !strings.Contains(line, `"`) {
		return strings.Split(line, string(delimiter)), afterLine
	}

	reader := newCSVReader(window, delimiter)
	cells, err := reader.Read()
	if err == nil {
		return cells, text[reader.InputOffset():]
	}
	if errors.Is(err, csv.ErrBareQuote) {
		reader = newCSVReader(line, delimiter)
		reader.LazyQuotes = true
		if cells, err = reader.Read(); err == nil {
			return cells, afterLine
		}
	}
	return strings.Split(line, string(delimiter)), afterLine
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	// Trimming would also remove the tabs around empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
