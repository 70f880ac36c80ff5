package importing

import (
	"context"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"jornada/internal/geo"
	"jornada/internal/place"
	"jornada/internal/postgres"
	"jornada/internal/textmatch"
)

// maxSamePlaceDistanceM allows for rounded coordinates and for a pin that was set twice.
const maxSamePlaceDistanceM = 50

var digitsPattern = regexp.MustCompile(`\d+`)

// catalog holds the company's places that share a name or an address with a row, listed places first.
type catalog struct {
	placesByID      map[uuid.UUID]*catalogPlace
	placesByName    map[string][]*catalogPlace
	placesByAddress map[string][]*catalogPlace
}

type catalogPlace struct {
	place.Match

	addressWords string
}

func loadCatalog(ctx context.Context, db postgres.Querier, companyID uuid.UUID, names, addresses []string) (catalog, error) {
	matches, err := place.ListByFoldedText(ctx, db, companyID, names, addresses)
	return newCatalog(matches), err
}

func newCatalog(matches []place.Match) catalog {
	places := catalog{
		placesByID:      map[uuid.UUID]*catalogPlace{},
		placesByName:    map[string][]*catalogPlace{},
		placesByAddress: map[string][]*catalogPlace{},
	}
	for _, match := range matches {
		places.addPlace(match)
	}
	return places
}

func (c catalog) addPlace(match place.Match) *catalogPlace {
	added := &catalogPlace{match, textmatch.NormalizeWords(match.Address)}
	c.placesByID[match.ID] = added
	nameWords := textmatch.NormalizeWords(match.Name)
	c.placesByName[nameWords] = append(c.placesByName[nameWords], added)
	// An address without a number, such as a town, does not identify a position.
	if digitsPattern.MatchString(added.addressWords) {
		c.placesByAddress[added.addressWords] = append(c.placesByAddress[added.addressWords], added)
	}
	return added
}

func (c catalog) listByName(name string) []*catalogPlace {
	return c.placesByName[textmatch.NormalizeWords(name)]
}

func (c catalog) listByAddress(address string) []*catalogPlace {
	return c.placesByAddress[textmatch.NormalizeWords(address)]
}

// findDuplicate returns the place that a located row repeats, or nil.
func (c catalog) findDuplicate(name, address string, position geo.Point) *catalogPlace {
	for _, existing := range c.listByName(name) {
		if existing.isNear(position) && !haveDifferentNumbers(address, existing.Address) {
			return existing
		}
	}
	return nil
}

// findByText returns the place that a name and an optional address identify, or nil.
func (c catalog) findByText(name, address string) *catalogPlace {
	addressWords := textmatch.NormalizeWords(address)
	var equalPlaces, compatiblePlaces []*catalogPlace
	for _, existing := range c.listByName(name) {
		switch {
		case existing.addressWords == addressWords:
			equalPlaces = append(equalPlaces, existing)
		case addressWords == "",
			addsLocality(addressWords, existing.addressWords),
			addsLocality(existing.addressWords, addressWords):
			compatiblePlaces = append(compatiblePlaces, existing)
		}
	}
	if len(equalPlaces) > 0 {
		return selectUnambiguous(equalPlaces)
	}
	return selectUnambiguous(compatiblePlaces)
}

// selectUnambiguous returns the first of places if all of them are at one position, and otherwise nil.
func selectUnambiguous(places []*catalogPlace) *catalogPlace {
	isElsewhere := func(other *catalogPlace) bool { return !places[0].isNear(place.GetCenter(other.Place)) }
	if len(places) == 0 || slices.ContainsFunc(places, isElsewhere) {
		return nil
	}
	return places[0]
}

func (p *catalogPlace) isNear(position geo.Point) bool {
	// The latitude test avoids most distance computations when thousands of branches share a name.
	return max(p.Lat-position.Lat, position.Lat-p.Lat)*geo.MetersPerDegree <= maxSamePlaceDistanceM &&
		geo.DistanceM(place.GetCenter(p.Place), position) <= maxSamePlaceDistanceM
}

// addsLocality reports whether longer is a street and number, shorter, followed by more words.
func addsLocality(longer, shorter string) bool {
	suffix, hasPrefix := strings.CutPrefix(longer, shorter)
	return hasPrefix && strings.HasPrefix(suffix, " ") && digitsPattern.MatchString(shorter)
}

// haveDifferentNumbers tells neighbouring doors from two spellings of one address, of which one may add a postcode.
func haveDifferentNumbers(address, otherAddress string) bool {
	numbers, otherNumbers := digitsPattern.FindAllString(address, -1), digitsPattern.FindAllString(otherAddress, -1)
	sharedCount := min(len(numbers), len(otherNumbers))
	return !slices.Equal(numbers[:sharedCount], otherNumbers[:sharedCount])
}
