package geocode

import (
	"bufio"
	"bytes"
	"compress/gzip"
	_ "embed"
	"fmt"
	"slices"
	"strconv"
	"sync"

	"jornada/api"
)

const (
	bundledTextCellCount  = 4
	bundledHouseCellCount = 3
)

// bundledFile is written by `npm run generate:map-data`. Each line is a record with tab-separated cells: kind, name,
// locality label, keywords, and then each house's number, latitude and longitude as differences from the previous one.
//
//go:embed places.gen.tsv.gz
var bundledFile []byte

// loadBundledIndex shares one immutable index between all the geocoders of a process.
var loadBundledIndex = sync.OnceValues(readBundledFile)

func readBundledFile() (*index, error) {
	reader, err := gzip.NewReader(bytes.NewReader(bundledFile))
	if err != nil {
		return nil, err
	}
	builder := newIndexBuilder()
	scanner := bufio.NewScanner(reader)
	var cells [][]byte
	for scanner.Scan() {
		cells = slices.AppendSeq(cells[:0], bytes.SplitSeq(scanner.Bytes(), []byte("\t")))
		parsed, err := parseBundledRecord(cells)
		if err != nil {
			return nil, err
		}
		builder.addRecord(parsed)
	}
	return builder.buildIndex(), scanner.Err()
}

func parseBundledRecord(cells [][]byte) (record, error) {
	houseCount := (len(cells) - bundledTextCellCount) / bundledHouseCellCount
	if houseCount < 1 {
		return record{}, fmt.Errorf("record %q has no house", cells)
	}
	parsed := record{
		name:     string(cells[1]),
		locality: locality{kind: api.AddressKind(cells[0]), label: string(cells[2]), keywords: string(cells[3])},
		houses:   make([]house, houseCount),
	}
	var current house
	for houseIndex := range parsed.houses {
		houseCells := cells[bundledTextCellCount+houseIndex*bundledHouseCellCount:]
		for cellIndex, field := range []*int32{&current.number, &current.lat, &current.lon} {
			difference, err := strconv.ParseInt(string(houseCells[cellIndex]), 10, 32)
			if err != nil {
				return record{}, fmt.Errorf("record %q: %w", parsed.name, err)
			}
			*field += int32(difference)
		}
		parsed.houses[houseIndex] = current
	}
	return parsed, nil
}
