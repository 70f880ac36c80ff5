// Package textmatch normalizes text, so that searches ignore accents, case and punctuation.
package textmatch

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// FoldText returns text in lower case and without accents: "Óptica Peña" gives "optica pena".
func FoldText(text string) string {
	return strings.Map(foldRune, norm.NFD.String(text))
}

// SplitWords returns the runs of letters and digits in text, folded. They contain no LIKE metacharacter.
func SplitWords(text string) []string {
	return strings.FieldsFunc(FoldText(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

// NormalizeWords returns the words of text joined by single spaces, as a key for equality comparisons.
func NormalizeWords(text string) string {
	return strings.Join(SplitWords(text), " ")
}

func foldRune(character rune) rune {
	if character > unicode.MaxASCII && unicode.Is(unicode.Mn, character) {
		return -1
	}
	return unicode.ToLower(character)
}
