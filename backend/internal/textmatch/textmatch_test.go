package textmatch_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/internal/textmatch"
)

func TestFoldTextRemovesAccentsAndCase(t *testing.T) {
	assert.Equal(t, "optica pena, 100%", textmatch.FoldText("ÓPTICA Peña, 100%"))
}

func TestFoldTextTreatsComposedAndDecomposedAccentsAlike(t *testing.T) {
	assert.Equal(t, textmatch.FoldText("Luc\u00eda"), textmatch.FoldText("Luci\u0301a"))
}

func TestSplitWordsDropsPunctuation(t *testing.T) {
	assert.Equal(t, []string{"av", "18", "de", "julio"}, textmatch.SplitWords(" Av.18\u00a0de_Julio%"))
}

func TestNormalizeWordsKeepsNonLatinLetters(t *testing.T) {
	assert.Equal(t, "аптека 24", textmatch.NormalizeWords("Аптека - 24"))
}
