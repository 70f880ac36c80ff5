package geocode

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"jornada/internal/textmatch"
)

const (
	// maxTermCount bounds the work of one search. Later words are ignored.
	maxTermCount    = 20
	minPrefixLength = 3
)

// attachedNumberPattern matches a number that is written without a space, as in "Nº1345" or "apto301".
var attachedNumberPattern = regexp.MustCompile(`(\pL\pL)(\d)`)

// crossStreetPattern matches what follows the house number in "Colonia 1680 esq. Minas".
var crossStreetPattern = regexp.MustCompile(`(?i)(\d)(?:,? +esq(?:uina)?| +casi| +entre)\b[^,]*`)

// term is one word of a query.
type term struct {
	word     string
	synonyms []string
	// isIncomplete marks the word that is being typed.
	isIncomplete bool
	// isOptional marks a word that a result may lack, such as "calle".
	isOptional bool
	// houseNumber is the value of the word's leading digits, or 0.
	houseNumber int32
}

// parseTerms splits a query into terms. isTyping means that its last word may be incomplete.
func parseTerms(query string, isTyping bool) []term {
	query = crossStreetPattern.ReplaceAllString(query, "$1")
	words := removeUnits(textmatch.SplitWords(attachedNumberPattern.ReplaceAllString(query, "$1 $2")))
	terms := make([]term, min(len(words), maxTermCount))
	for termIndex := range terms {
		word := words[termIndex]
		houseNumber, _ := parseHouseNumber(word)
		isIncomplete := isTyping && termIndex == len(words)-1
		terms[termIndex] = term{
			word:         word,
			synonyms:     listSynonyms(word, isIncomplete),
			isIncomplete: isIncomplete,
			isOptional:   optionalWords[word],
			houseNumber:  houseNumber,
		}
	}
	return terms
}

// removeUnits drops phrases such as "apto 301" and "unit B".
func removeUnits(words []string) []string {
	var kept []string
	for _, word := range words {
		_, isNumber := parseHouseNumber(word)
		if len(kept) > 0 && unitDesignators[kept[len(kept)-1]] && (isNumber || len(word) == 1) {
			kept = kept[:len(kept)-1]
		} else {
			kept = append(kept, word)
		}
	}
	return kept
}

// parseHouseNumber returns the value of the leading digits of text, so that "12B" is at number 12.
func parseHouseNumber(text string) (int32, bool) {
	suffix := strings.TrimLeft(text, "0123456789")
	number, err := strconv.ParseInt(text[:len(text)-len(suffix)], 10, 32)
	if err != nil || number == 0 {
		return 0, false
	}
	return int32(number), true
}

func (t term) equalsWord(word string) bool {
	return t.word == word || slices.Contains(t.synonyms, word)
}

func (t term) startsWord(word string) bool {
	return t.houseNumber == 0 && strings.HasPrefix(word, t.word)
}

// lookup selects the entries that have word in their name, or with isPrefix a word that starts with it.
type lookup struct {
	word     string
	isPrefix bool
}

// listLookups returns the lookups that find the candidates for terms. Optional words and short prefixes occur in a
// large share of all names, so they are looked up only when the query has nothing more selective.
func listLookups(terms []term) []lookup {
	isSelective := func(t term) bool { return !t.isOptional && t.houseNumber == 0 && len(t.word) >= minPrefixLength }
	hasSelectiveTerm := slices.ContainsFunc(terms, isSelective)
	var lookups []lookup
	for _, current := range terms {
		if current.isOptional && hasSelectiveTerm {
			continue
		}
		isPrefix := isSelective(current) || current.isIncomplete && !hasSelectiveTerm
		lookups = append(lookups, lookup{current.word, isPrefix})
		for _, synonym := range current.synonyms {
			lookups = append(lookups, lookup{word: synonym})
		}
	}
	return lookups
}
