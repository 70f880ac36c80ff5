package importing

import (
	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/geocode"
)

const (
	// No town lies outside these latitudes.
	minInhabitedLat, maxInhabitedLat = -56, 79
	// A position within this distance of the company's city is in its region.
	regionRadiusM = 1_000_000

	// A few rows that look swapped are typing errors. A whole file is swapped from this count and share.
	minSwappedRowCount = 3
	minSwappedRowShare = 0.2
)

// applyFileCoordinates gives each row with coordinates its position or an error. It reports whether the file as a
// whole has latitude and longitude swapped; then it also withholds the rows that are plausible either way.
func applyFileCoordinates(rows []*draftRow, center geo.Point) (isFileSwapped bool) {
	isFileSwapped = detectSwappedColumns(rows, center)
	for _, row := range rows {
		position := row.filePosition
		switch {
		case row.coordinatesText == "":
		case position != nil && *position == geo.Point{}:
			// Exports write 0,0 for an unknown position, so the row is matched by its address.
			row.coordinatesText = ""
		case position != nil && isRowSwapped(*position, center, isFileSwapped):
			row.addError(api.ImportErrorCodeCoordinatesSwapped, api.ImportFieldCoordinates, row.coordinatesText,
				"seem to have latitude and longitude swapped")
			row.Candidates = append(row.Candidates, geocode.FormatCoordinatesMatch(swapAxes(*position)))
		case position != nil && position.IsValid():
			row.setPosition(*position, api.ImportLocationSourceFile)
		default:
			row.addError(api.ImportErrorCodeCoordinatesInvalid, api.ImportFieldCoordinates, row.coordinatesText,
				"must be a latitude from -90 to 90 and a longitude from -180 to 180")
		}
	}
	return isFileSwapped
}

func detectSwappedColumns(rows []*draftRow, center geo.Point) bool {
	var positionCount, swappedCount, unswappedCount int
	for _, row := range rows {
		if row.filePosition == nil {
			continue
		}
		positionCount++
		if isBetterSwapped(*row.filePosition, center) {
			swappedCount++
		} else if isBetterSwapped(swapAxes(*row.filePosition), center) {
			unswappedCount++
		}
	}
	return swappedCount > unswappedCount && swappedCount >= min(positionCount, minSwappedRowCount) &&
		float64(swappedCount) >= minSwappedRowShare*float64(positionCount)
}

func isRowSwapped(position, center geo.Point, isFileSwapped bool) bool {
	swapped := swapAxes(position)
	return isBetterSwapped(position, center) || isFileSwapped && isInhabited(swapped) && !isBetterSwapped(swapped, center)
}

// isBetterSwapped reports whether position is clearly more plausible with its two values exchanged.
func isBetterSwapped(position, center geo.Point) bool {
	swapped := swapAxes(position)
	if !isInhabited(position) || !isInhabited(swapped) {
		return isInhabited(swapped)
	}
	swappedDistanceM := geo.DistanceM(swapped, center)
	return swappedDistanceM < regionRadiusM && geo.DistanceM(position, center) > swappedDistanceM+regionRadiusM
}

func isInhabited(position geo.Point) bool {
	return position.IsValid() && position.Lat >= minInhabitedLat && position.Lat <= maxInhabitedLat
}

func swapAxes(position geo.Point) geo.Point {
	return geo.Point{Lat: position.Lon, Lon: position.Lat}
}
