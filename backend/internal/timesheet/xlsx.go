package timesheet

import (
	"errors"
	"fmt"
	"io"
	"strconv"
	"time"

	"github.com/xuri/excelize/v2"
)

// Column widths in characters.
const (
	nameColumnWidth  = 32
	valueColumnWidth = 20
)

type cellStyles struct {
	header, decimal, dateTime int
}

// writeXLSX writes one sheet for each table. Strings become text cells, which a spreadsheet never evaluates.
func writeXLSX(writer io.Writer, tables ...table) (err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()
	styles, err := addCellStyles(workbook)
	if err != nil {
		return fmt.Errorf("add cell styles: %w", err)
	}
	if err := workbook.SetSheetName(workbook.GetSheetName(0), tables[0].name); err != nil {
		return fmt.Errorf("rename the default sheet: %w", err)
	}
	for _, content := range tables {
		if err := writeSheet(workbook, content, styles); err != nil {
			return fmt.Errorf("write sheet %s: %w", content.name, err)
		}
	}
	return workbook.Write(writer)
}

func addCellStyles(workbook *excelize.File) (cellStyles, error) {
	header, headerErr := workbook.NewStyle(&excelize.Style{
		Font:      &excelize.Font{Bold: true},
		Alignment: &excelize.Alignment{WrapText: true},
	})
	decimal, decimalErr := workbook.NewStyle(&excelize.Style{CustomNumFmt: new("0.00")})
	dateTime, dateTimeErr := workbook.NewStyle(&excelize.Style{CustomNumFmt: new("yyyy-mm-dd hh:mm")})
	return cellStyles{header: header, decimal: decimal, dateTime: dateTime}, errors.Join(headerErr, decimalErr, dateTimeErr)
}

func writeSheet(workbook *excelize.File, content table, styles cellStyles) error {
	if _, err := workbook.NewSheet(content.name); err != nil {
		return err
	}
	stream, err := workbook.NewStreamWriter(content.name)
	if err != nil {
		return err
	}
	err = errors.Join(
		stream.SetColWidth(1, 1, nameColumnWidth),
		stream.SetColWidth(2, len(content.header), valueColumnWidth),
		stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
		stream.SetRow("A1", content.header, excelize.RowOpts{StyleID: styles.header}),
	)
	if err != nil {
		return err
	}
	for index, cells := range content.rows {
		if err := stream.SetRow("A"+strconv.Itoa(index+2), applyCellStyles(cells, styles)); err != nil {
			return err
		}
	}
	return stream.Flush()
}

func applyCellStyles(cells []any, styles cellStyles) []any {
	styled := make([]any, len(cells))
	for index, cell := range cells {
		switch cell.(type) {
		case float64:
			styled[index] = excelize.Cell{Value: cell, StyleID: styles.decimal}
		case time.Time:
			styled[index] = excelize.Cell{Value: cell, StyleID: styles.dateTime}
		default:
			styled[index] = cell
		}
	}
	return styled
}
