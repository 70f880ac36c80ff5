package geocode

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"jornada/api"
)

const maxAlternativeHouseCount = 3

// listMatches returns the results for candidates, which are in ranking order.
func listMatches(candidates []candidate, maxCount int) []api.AddressMatch {
	matches := []api.AddressMatch{}
	for _, current := range candidates {
		if current.isStreet() && current.lacksHouseNumber() {
			for _, alternative := range current.listAlternativeHouses() {
				matches = append(matches, current.formatMatch(alternative))
			}
		} else {
			matches = append(matches, current.formatMatch(current.house))
		}
		if len(matches) >= maxCount {
			return matches[:maxCount]
		}
	}
	return matches
}

// listAlternativeHouses returns the houses whose number starts with the query's, or else the one nearest in number.
func (c *candidate) listAlternativeHouses() []house {
	houses := slices.Collect(c.index.decodeHouses(c.entry.houses))
	typedDigits := strconv.Itoa(int(c.houseNumber))
	var completions []house
	for _, current := range houses {
		if len(completions) < maxAlternativeHouseCount && strings.HasPrefix(strconv.Itoa(int(current.number)), typedDigits) {
			completions = append(completions, current)
		}
	}
	if len(completions) > 0 {
		return completions
	}
	getGap := func(other house) int32 { return max(other.number-c.houseNumber, c.houseNumber-other.number) }
	return []house{slices.MinFunc(houses, func(left, right house) int { return cmp.Compare(getGap(left), getGap(right)) })}
}

func (c *candidate) formatMatch(target house) api.AddressMatch {
	position := target.getPosition()
	match := api.AddressMatch{
		Kind: c.getLocality().kind,
		Name: c.index.getText(c.entry.name),
		Lat:  position.Lat,
		Lon:  position.Lon,
	}
	if c.isStreet() && c.houseNumber != 0 {
		match.Kind = api.AddressKindAddress
		match.Name = c.formatStreetAddress(target.number)
	}
	match.Address = match.Name
	if label := c.getLocality().label; label != "" {
		match.Address += ", " + label
	}
	return match
}

func (c *candidate) formatStreetAddress(houseNumber int32) string {
	street, words := c.index.getText(c.entry.name), c.index.getText(c.entry.nameWords)
	if lastWord := words[strings.LastIndexByte(words, ' ')+1:]; trailingStreetTypeWords[lastWord] {
		return fmt.Sprintf("%d %s", houseNumber, street)
	}
	return fmt.Sprintf("%s %d", street, houseNumber)
}
