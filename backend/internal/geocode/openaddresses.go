package geocode

import (
	"cmp"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"math"
	"os"
	"slices"
	"strconv"
	"strings"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/textmatch"
)

// openAddressesRow reads the cells of one CSV row by lower-case column name.
type openAddressesRow struct {
	columnIndexes map[string]int
	cells         []string
}

type streetKey struct {
	name     string
	locality locality
}

// readOpenAddressesFile indexes a CSV file in the OpenAddresses format. Published files have rows without a street,
// a number or a position; these are skipped.
func readOpenAddressesFile(path string) (*index, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	streets, err := readOpenAddressesStreets(csv.NewReader(file))
	if err != nil {
		return nil, err
	}
	if len(streets) == 0 {
		return nil, errors.New("no row has a valid LON, LAT, NUMBER and STREET")
	}
	builder := newIndexBuilder()
	for _, street := range streets {
		slices.SortStableFunc(street.houses, func(left, right house) int { return cmp.Compare(left.number, right.number) })
		street.houses = slices.CompactFunc(street.houses, func(left, right house) bool { return left.number == right.number })
		builder.addRecord(street)
	}
	return builder.buildIndex(), nil
}

func readOpenAddressesStreets(reader *csv.Reader) ([]record, error) {
	reader.ReuseRecord = true
	columnIndexes, err := readOpenAddressesHeader(reader)
	if err != nil {
		return nil, err
	}
	var streets []record
	streetIndexes := map[streetKey]int{}
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return streets, nil
		}
		if err != nil {
			return nil, err
		}
		key, parsed, isValid := openAddressesRow{columnIndexes, cells}.parseHouse()
		if !isValid {
			continue
		}
		if _, exists := streetIndexes[key]; !exists {
			streetIndexes[key] = len(streets)
			streets = append(streets, record{name: key.name, locality: key.locality})
		}
		street := &streets[streetIndexes[key]]
		street.houses = append(street.houses, parsed)
	}
}

func readOpenAddressesHeader(reader *csv.Reader) (map[string]int, error) {
	header, err := reader.Read()
	if err != nil {
		return nil, fmt.Errorf("read header: %w", err)
	}
	columnIndexes := map[string]int{}
	for columnIndex, name := range header {
		columnIndexes[textmatch.NormalizeWords(name)] = columnIndex
	}
	for _, name := range []string{"lon", "lat", "number", "street"} {
		if _, exists := columnIndexes[name]; !exists {
			return nil, fmt.Errorf("header has no column %s", strings.ToUpper(name))
		}
	}
	return columnIndexes, nil
}

func (r openAddressesRow) getCell(name string) string {
	if columnIndex, exists := r.columnIndexes[name]; exists {
		return strings.TrimSpace(r.cells[columnIndex])
	}
	return ""
}

func (r openAddressesRow) parseHouse() (key streetKey, parsed house, isValid bool) {
	key = streetKey{r.getCell("street"), locality{
		kind:     api.AddressKindStreet,
		label:    r.getCell("city"),
		keywords: r.getCell("district") + " " + r.getCell("region"),
	}}
	number, hasNumber := parseHouseNumber(r.getCell("number"))
	lat, latErr := strconv.ParseFloat(r.getCell("lat"), 64)
	lon, lonErr := strconv.ParseFloat(r.getCell("lon"), 64)
	if key.name == "" || !hasNumber || latErr != nil || lonErr != nil || !IsUsablePosition(geo.Point{Lat: lat, Lon: lon}) {
		return streetKey{}, house{}, false
	}
	return key, house{number, int32(math.Round(lat * unitsPerDegree)), int32(math.Round(lon * unitsPerDegree))}, true
}
