package importing

import (
	"context"

	"jornada/api"
	"jornada/internal/auth"
	"jornada/internal/geo"
	"jornada/internal/timezone"
)

// PreviewImport reads a file and resolves its rows. It saves nothing.
func (s *Service) PreviewImport(
	ctx context.Context, caller auth.Caller, content []byte, options api.PreviewImportParams,
) (api.ImportPreview, error) {
	workers, err := loadWorkerDirectory(ctx, s.Pool, caller.CompanyID)
	if err != nil {
		return api.ImportPreview{}, err
	}
	source, err := readTable(content, options, workers)
	if err != nil {
		return api.ImportPreview{}, err
	}

	rows := parseRows(source, options)
	if options.Kind == api.ImportKindStops {
		assignWorkers(rows, workers)
	}
	center := timezone.GetCityCenter(caller.Location.String())
	rowLocator := locator{geocoder: s.Geocoder, center: geo.Point(center)}
	preview := api.ImportPreview{Columns: source.columns}
	preview.HasSwappedCoordinates = applyFileCoordinates(rows, rowLocator.center)

	names, addresses := make([]string, len(rows)), make([]string, len(rows))
	for rowIndex, row := range rows {
		names[rowIndex], addresses[rowIndex] = row.Name, row.Address
	}
	if rowLocator.places, err = loadCatalog(ctx, s.Pool, caller.CompanyID, names, addresses); err != nil {
		return api.ImportPreview{}, err
	}
	for _, row := range rows {
		if err := ctx.Err(); err != nil {
			return api.ImportPreview{}, err
		}
		rowLocator.locateRow(row)
		preview.Rows = append(preview.Rows, row.ImportPreviewRow)
	}
	return preview, nil
}

func parseRows(source table, options api.PreviewImportParams) []*draftRow {
	parser := newRowParser(options.Kind, source.columns)
	rows := make([]*draftRow, len(source.rows))
	for rowIndex, sourceRow := range source.rows {
		row := parser.parseRow(sourceRow)
		if row.filePosition != nil && options.SwapCoordinates != nil && *options.SwapCoordinates {
			*row.filePosition = swapAxes(*row.filePosition)
		}
		rows[rowIndex] = row
	}
	return rows
}
