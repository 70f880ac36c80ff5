package geocode

import (
	"encoding/binary"
	"iter"
	"slices"
	"strings"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/textmatch"
)

// unitsPerDegree gives stored positions a resolution of about one metre.
const unitsPerDegree = 100_000

// record is a street, a business or a city as a source file gives it.
type record struct {
	name     string
	locality locality
	// houses is sorted by number and not empty. A business or a city has one house, numbered 0.
	houses []house
}

// locality is the part of a record that many records share.
type locality struct {
	kind api.AddressKind
	// label follows the name in a full address.
	label string
	// keywords are matched like label but not shown.
	keywords string
}

type house struct {
	number, lat, lon int32
}

func (h house) getPosition() geo.Point {
	return geo.Point{Lat: float64(h.lat) / unitsPerDegree, Lon: float64(h.lon) / unitsPerDegree}
}

// index holds the records of one file. Its large arrays have no pointers, so the garbage collector skips them.
type index struct {
	entries    []entry
	localities []indexedLocality
	text       string
	// houseData holds each house as three varints: its differences from the previous house of the street.
	houseData []byte
	// postings has one element for each word of each name, sorted by word.
	postings []posting
}

type entry struct {
	name, nameWords, houses span
	middleHouse             house
	localityIndex           uint32
}

type indexedLocality struct {
	locality

	words string
}

type posting struct {
	word       span
	entryIndex uint32
}

// span is a range of index.text or index.houseData.
type span struct {
	start, end uint32
}

func (x *index) getText(textSpan span) string {
	return x.text[textSpan.start:textSpan.end]
}

// findEntries yields the index of each entry that key selects.
func (x *index) findEntries(key lookup) iter.Seq[uint32] {
	return func(yield func(uint32) bool) {
		first, _ := slices.BinarySearchFunc(x.postings, key.word, func(candidate posting, target string) int {
			return strings.Compare(x.getText(candidate.word), target)
		})
		for _, match := range x.postings[first:] {
			word := x.getText(match.word)
			isSelected := word == key.word || key.isPrefix && strings.HasPrefix(word, key.word)
			if !isSelected || !yield(match.entryIndex) {
				return
			}
		}
	}
}

// decodeHouses yields the houses of an entry by ascending number.
func (x *index) decodeHouses(houses span) iter.Seq[house] {
	return func(yield func(house) bool) {
		var current house
		for data := x.houseData[houses.start:houses.end]; len(data) > 0; {
			for _, field := range []*int32{&current.number, &current.lat, &current.lon} {
				difference, byteCount := binary.Varint(data)
				*field += int32(difference)
				data = data[byteCount:]
			}
			if !yield(current) {
				return
			}
		}
	}
}

type indexBuilder struct {
	index           index
	text            strings.Builder
	localityIndexes map[locality]uint32
}

func newIndexBuilder() *indexBuilder {
	return &indexBuilder{localityIndexes: map[locality]uint32{}}
}

func (b *indexBuilder) addRecord(source record) {
	nameWords := textmatch.SplitWords(source.name)
	added := entry{
		name:          b.addText(source.name),
		nameWords:     b.addText(strings.Join(nameWords, " ")),
		middleHouse:   source.houses[len(source.houses)/2],
		localityIndex: b.addLocality(source.locality),
	}
	if source.locality.kind == api.AddressKindStreet {
		added.houses = b.addHouses(source.houses)
	}

	wordStart := added.nameWords.start
	for _, word := range nameWords {
		wordSpan := span{wordStart, wordStart + uint32(len(word))}
		b.index.postings = append(b.index.postings, posting{wordSpan, uint32(len(b.index.entries))})
		wordStart = wordSpan.end + 1
	}
	b.index.entries = append(b.index.entries, added)
}

func (b *indexBuilder) addText(text string) span {
	start := b.text.Len()
	b.text.WriteString(text)
	return span{uint32(start), uint32(b.text.Len())}
}

func (b *indexBuilder) addHouses(houses []house) span {
	data := b.index.houseData
	var previous house
	for _, current := range houses {
		data = binary.AppendVarint(data, int64(current.number-previous.number))
		data = binary.AppendVarint(data, int64(current.lat-previous.lat))
		data = binary.AppendVarint(data, int64(current.lon-previous.lon))
		previous = current
	}
	added := span{uint32(len(b.index.houseData)), uint32(len(data))}
	b.index.houseData = data
	return added
}

func (b *indexBuilder) addLocality(key locality) uint32 {
	localityIndex, exists := b.localityIndexes[key]
	if !exists {
		localityIndex = uint32(len(b.index.localities))
		b.localityIndexes[key] = localityIndex
		words := textmatch.NormalizeWords(key.label + " " + key.keywords)
		b.index.localities = append(b.index.localities, indexedLocality{key, words})
	}
	return localityIndex
}

func (b *indexBuilder) buildIndex() *index {
	built := b.index
	// The copies have no spare capacity.
	built.text, built.houseData = strings.Clone(b.text.String()), slices.Clone(built.houseData)
	built.entries, built.postings = slices.Clone(built.entries), slices.Clone(built.postings)
	slices.SortFunc(built.postings, func(left, right posting) int {
		return strings.Compare(built.getText(left.word), built.getText(right.word))
	})
	return &built
}
