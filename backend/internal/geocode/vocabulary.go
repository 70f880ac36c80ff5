package geocode

import (
	"slices"
	"strings"
)

// A group lists the folded spellings of one word, the full spelling first.

// trailingStreetTypes end English street names, which take their house number in front.
var trailingStreetTypes = [][]string{
	{"street", "st"}, {"avenue", "ave", "av"}, {"road", "rd"}, {"drive", "dr"}, {"lane", "ln"}, {"court", "ct"},
	{"boulevard", "blvd"}, {"place", "pl"}, {"square", "sq"}, {"highway", "hwy"}, {"parkway", "pkwy"},
	{"terrace", "ter"}, {"circle", "cir"}, {"way"},
}

var leadingStreetTypes = [][]string{
	{"avenida", "av", "avd", "avda", "ave"}, {"bulevar", "boulevard", "bv", "br", "bvar", "blvr", "blvd", "bulev"},
	{"calle", "c", "cl", "cll"}, {"camino", "cno", "cam"}, {"carrera", "cra", "kr"}, {"carretera", "ctra"},
	{"calzada", "calz"}, {"diagonal", "diag"}, {"pasaje", "pje", "psje"}, {"paseo", "pso"}, {"plaza", "pl", "pza"},
	{"rambla", "rbla"},
}

var titles = [][]string{
	{"general", "gral"}, {"doctor", "dr"}, {"doctora", "dra"}, {"ingeniero", "ing"}, {"arquitecto", "arq"},
	{"coronel", "cnel"}, {"capitan", "cap"}, {"teniente", "tte"}, {"presidente", "pte"}, {"profesor", "prof"},
	{"brigadier", "brig"}, {"licenciado", "lic"}, {"ciudad", "cd", "city"},
}

// connectors join the words of a name, or introduce or follow a house number.
var connectors = []string{
	"de", "del", "el", "la", "las", "los", "y", "of", "the", "and", "n", "nº", "no", "nro", "num", "numero", "bis",
}

// distinctiveWords have several spellings, but tell two names apart.
var distinctiveWords = [][]string{
	{"santa", "sta"}, {"santo", "sto"}, {"saint", "st"}, {"republica", "rep"},
	{"francisco", "fco"}, {"north", "n"}, {"south", "s"}, {"east", "e"}, {"west", "w"},
}

// unitDesignators precede a value that locates a door inside a building.
var unitDesignators = newWordSet([]string{
	"ap", "apt", "apto", "apartamento", "apartment", "departamento", "depto", "dpto", "floor", "local", "oficina",
	"piso", "ste", "suite", "unidad", "unit",
})

var synonymGroups = slices.Concat(trailingStreetTypes, leadingStreetTypes, titles, distinctiveWords)

// optionalWords are the words that people add to a name or leave out of it.
var optionalWords = newWordSet(slices.Concat(trailingStreetTypes, leadingStreetTypes, titles, [][]string{connectors})...)

var trailingStreetTypeWords = newWordSet(trailingStreetTypes...)

func newWordSet(groups ...[]string) map[string]bool {
	words := map[string]bool{}
	for _, word := range slices.Concat(groups...) {
		words[word] = true
	}
	return words
}

// listSynonyms returns the spellings of word. If word is incomplete, they include those of the words that it starts.
func listSynonyms(word string, isIncomplete bool) []string {
	var synonyms []string
	for _, group := range synonymGroups {
		if slices.Contains(group, word) || isIncomplete && len(word) >= minPrefixLength && strings.HasPrefix(group[0], word) {
			synonyms = append(synonyms, group...)
		}
	}
	return synonyms
}
