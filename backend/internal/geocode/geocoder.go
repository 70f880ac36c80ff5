// Package geocode searches addresses in the bundled places file and in the operator's OpenAddresses files.
// It works in memory and makes no network request.
package geocode

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"jornada/api"
	"jornada/internal/geo"
)

const (
	maxSearchMatchCount     = 10
	maxResolutionMatchCount = 3
	// maxImpliedLocalityDistanceM is how far from the company an address that names no locality is still certain.
	maxImpliedLocalityDistanceM = 100_000
)

// Geocoder is immutable and safe for concurrent use.
type Geocoder struct {
	indexes []*index
}

// Load returns a geocoder for the bundled places file and the OpenAddresses CSV files at openAddressesPaths.
func Load(openAddressesPaths []string) (*Geocoder, error) {
	bundledIndex, err := loadBundledIndex()
	if err != nil {
		return nil, fmt.Errorf("read bundled places file: %w", err)
	}
	geocoder := &Geocoder{indexes: []*index{bundledIndex}}
	for _, path := range openAddressesPaths {
		regionIndex, err := readOpenAddressesFile(path)
		if err != nil {
			return nil, fmt.Errorf("read OpenAddresses file %s: %w", path, err)
		}
		geocoder.indexes = append(geocoder.indexes, regionIndex)
	}
	return geocoder, nil
}

// SearchAddresses returns the matches for a query that is being typed, nearest to center first.
// The query may also hold coordinates or a map link.
func (g *Geocoder) SearchAddresses(query string, center geo.Point) []api.AddressMatch {
	if position, isValid := ParseCoordinates(query); isValid {
		return []api.AddressMatch{FormatCoordinatesMatch(position)}
	}
	if isLink(query) {
		return []api.AddressMatch{}
	}
	return listMatches(g.rankCandidates(parseTerms(query, true), center), maxSearchMatchCount)
}

// ResolveAddress returns the matches for a complete address. isCertain means that the first match is the only
// house with that street and number, so it can be used without asking.
func (g *Geocoder) ResolveAddress(address string, center geo.Point) (matches []api.AddressMatch, isCertain bool) {
	if position, isValid := ParseCoordinates(address); isValid {
		return []api.AddressMatch{FormatCoordinatesMatch(position)}, true
	}
	if isLink(address) {
		return []api.AddressMatch{}, false
	}
	candidates := g.rankCandidates(parseTerms(address, false), center)
	if exact := selectExactCandidates(candidates, center); len(exact) == 1 {
		return listMatches(exact, 1), true
	}
	// A candidate that lacks some words and shares only a name with the address is usually in another town.
	candidates = slices.DeleteFunc(candidates, func(c candidate) bool {
		return c.missingTermCount > 0 && (c.houseNumber == 0 || c.lacksHouseNumber())
	})
	if len(candidates) == 0 {
		candidates = g.findCities(address[strings.LastIndex(address, ",")+1:], center)
	}
	return listMatches(candidates, maxResolutionMatchCount), false
}

// findCities returns the cities with exactly that name, as starting points for setting a pin.
func (g *Geocoder) findCities(name string, center geo.Point) []candidate {
	return slices.DeleteFunc(g.rankCandidates(parseTerms(name, false), center), func(c candidate) bool {
		return c.getLocality().kind != api.AddressKindCity || c.isNamePartial || c.missingTermCount+c.prefixTermCount > 0
	})
}

// rankCandidates returns the entries that lack the fewest terms. Those with the query's house number come first.
func (g *Geocoder) rankCandidates(terms []term, center geo.Point) []candidate {
	var candidates []candidate
	fewestMissingTerms := maxTermCount
	for _, source := range g.indexes {
		for _, entryIndex := range listCandidateEntries(source, terms) {
			current := compareEntry(source, entryIndex, terms)
			if !current.isRelevant() || current.missingTermCount > fewestMissingTerms {
				continue
			}
			if current.missingTermCount < fewestMissingTerms {
				candidates, fewestMissingTerms = candidates[:0], current.missingTermCount
			}
			current.locateHouse(center)
			candidates = insertRanked(candidates, current)
		}
	}
	return candidates
}

func listCandidateEntries(source *index, terms []term) []uint32 {
	var entryIndexes []uint32
	for _, key := range listLookups(terms) {
		entryIndexes = slices.AppendSeq(entryIndexes, source.findEntries(key))
	}
	slices.Sort(entryIndexes)
	return slices.Compact(entryIndexes)
}

// insertRanked adds a candidate to a ranked list and keeps only as many as a search can return.
func insertRanked(ranked []candidate, added candidate) []candidate {
	position, _ := slices.BinarySearchFunc(ranked, added, func(left, right candidate) int {
		return cmp.Or(
			cmp.Compare(left.rankHouseNumber(), right.rankHouseNumber()),
			cmp.Compare(left.rankingDistanceM, right.rankingDistanceM),
		)
	})
	ranked = slices.Insert(ranked, position, added)
	return ranked[:min(len(ranked), maxSearchMatchCount)]
}

// selectExactCandidates returns the houses that an address can denote without any guess.
func selectExactCandidates(candidates []candidate, center geo.Point) []candidate {
	streets := slices.DeleteFunc(slices.Clone(candidates), func(c candidate) bool {
		return !c.isStreet() || c.missingTermCount > 0 || c.prefixTermCount > 0
	})
	// Part of a name, such as a surname, is enough when no other street has it.
	acceptsPartialName := len(streets) == 1 && len(candidates) < maxSearchMatchCount
	return slices.DeleteFunc(streets, func(c candidate) bool {
		isLocalityKnown := c.localityTermCount > 0 ||
			geo.DistanceM(center, c.house.getPosition()) <= maxImpliedLocalityDistanceM
		return c.house.number != c.houseNumber || c.isNamePartial && !acceptsPartialName || !isLocalityKnown
	})
}

// FormatCoordinatesMatch returns the match for a position that has no address.
func FormatCoordinatesMatch(position geo.Point) api.AddressMatch {
	text := fmt.Sprintf("%.5f, %.5f", position.Lat, position.Lon)
	return api.AddressMatch{Kind: api.AddressKindCoordinates, Name: text, Address: text, Lat: position.Lat, Lon: position.Lon}
}
