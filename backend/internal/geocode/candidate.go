package geocode

import (
	"strings"

	"jornada/api"
	"jornada/internal/geo"
)

const (
	// A result that matches loosely ranks as if it were this many times further away.
	looseMatchDistanceFactor = 4
	// baseDistanceM keeps a loose match at the map's centre from outranking a full match a few blocks away.
	baseDistanceM = 2000
)

// candidate is an entry compared with the terms of a query.
type candidate struct {
	index *index
	entry *entry

	// Counts of the query's terms, by how they compare.
	nameTermCount, localityTermCount, prefixTermCount, missingTermCount, missingOptionalTermCount int
	// isNamePartial means that the query leaves out a distinctive word of the name.
	isNamePartial bool
	// houseNumber is the first number of the query that is in neither the name nor the locality, or 0.
	houseNumber int32

	// house and rankingDistanceM are set by locateHouse.
	house            house
	rankingDistanceM float64
}

// termSet records which terms of a query are matched.
type termSet [maxTermCount]bool

func compareEntry(source *index, entryIndex uint32, terms []term) candidate {
	result := candidate{index: source, entry: &source.entries[entryIndex]}
	var isMatched termSet
	for word := range strings.SplitSeq(source.getText(result.entry.nameWords), " ") {
		matched := result.matchWord(word, terms, &isMatched)
		if matched == nil {
			result.isNamePartial = result.isNamePartial || !optionalWords[word]
		} else if !matched.isOptional {
			result.nameTermCount++
		}
	}

	localityWords := result.getLocality().words
	for termIndex, current := range terms {
		switch {
		case isMatched[termIndex]:
		case current.isOptional:
			result.missingOptionalTermCount++
		case containsWord(localityWords, current.equalsWord):
			result.localityTermCount++
		case containsWord(localityWords, current.startsWord):
			result.localityTermCount++
			result.prefixTermCount++
		case current.houseNumber == 0:
			result.missingTermCount++
		case result.houseNumber == 0:
			result.houseNumber = current.houseNumber
		}
	}
	return result
}

// matchWord pairs word with an unmatched term that equals it, or else with one that starts it.
func (c *candidate) matchWord(word string, terms []term, isMatched *termSet) *term {
	for termIndex := range terms {
		if !isMatched[termIndex] && terms[termIndex].equalsWord(word) {
			isMatched[termIndex] = true
			return &terms[termIndex]
		}
	}
	for termIndex := range terms {
		current := &terms[termIndex]
		// In "Martínez Martín", the term "martin" belongs to the second word.
		if !isMatched[termIndex] && current.startsWord(word) &&
			!containsWord(c.index.getText(c.entry.nameWords), current.equalsWord) {
			isMatched[termIndex] = true
			c.prefixTermCount++
			return current
		}
	}
	return nil
}

func containsWord(words string, matches func(word string) bool) bool {
	for word := range strings.SplitSeq(words, " ") {
		if matches(word) {
			return true
		}
	}
	return false
}

// locateHouse selects the house with the query's number, or else the middle one, and ranks it against center.
func (c *candidate) locateHouse(center geo.Point) {
	c.house = c.entry.middleHouse
	for current := range c.index.decodeHouses(c.entry.houses) {
		if current.number == c.houseNumber {
			c.house = current
		}
		if current.number >= c.houseNumber {
			break
		}
	}

	c.rankingDistanceM = baseDistanceM + geo.DistanceM(center, c.house.getPosition())
	for _, isLoose := range []bool{c.isNamePartial, c.prefixTermCount > 0, c.missingOptionalTermCount > 0} {
		if isLoose {
			c.rankingDistanceM *= looseMatchDistanceFactor
		}
	}
}

func (c *candidate) getLocality() *indexedLocality {
	return &c.index.localities[c.entry.localityIndex]
}

func (c *candidate) isStreet() bool {
	return c.getLocality().kind == api.AddressKindStreet
}

func (c *candidate) lacksHouseNumber() bool {
	return c.houseNumber != 0 && c.house.number != c.houseNumber
}

// rankHouseNumber orders an entry with the query's number before a street without it, and that before anything else.
func (c *candidate) rankHouseNumber() int {
	switch {
	case !c.lacksHouseNumber():
		return 0
	case c.isStreet():
		return 1
	default:
		return 2
	}
}

// isRelevant reports whether the entry has most of the words of the query.
func (c *candidate) isRelevant() bool {
	return c.missingTermCount == 0 || c.nameTermCount > 0 && c.nameTermCount+c.localityTermCount >= c.missingTermCount
}
