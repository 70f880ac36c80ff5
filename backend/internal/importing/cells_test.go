package importing

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/internal/place"
)

func TestParseDueTimeReadsCommonSpellings(t *testing.T) {
	for expected, cells := range map[string][]string{
		"09:30": {"9:30", "09.30", "9,30", "0930", "930", "9h30", "9:30:00", "9:30 hs.", "9:30am", "12/01/2027 9:30"},
		"14:15": {"2:15 PM", "2:15 p. m.", "2.15pm", "2027-01-12T14:15:00"},
		"12:00": {"12", "12 PM", "12h"},
		"02:30": {"02:30", "2:30 AM"},
		"00:05": {"12:05 AM", "0:05"},
	} {
		for _, cell := range cells {
			actual, isValid := parseDueTime(cell)

			assert.True(t, isValid, cell)
			assert.Equal(t, expected, actual, cell)
		}
	}
}

func TestParseDueTimeRejectsInvalidAndAmbiguousCells(t *testing.T) {
	for _, cell := range []string{
		"24:00", "9:60", "13:00 AM", "9.5", "0.375", "9:00-11:00", "2027-01-12T14:15:00Z", "2027-01-12", "soon", "2:30",
	} {
		_, isValid := parseDueTime(cell)

		assert.False(t, isValid, cell)
	}
}

func TestParseRadiusReadsCommonSpellings(t *testing.T) {
	for cell, expected := range map[string]int{
		"50": 50, "150 m": 150, "150.0": 150, "80,5": 81, "1,200": 1200, "1.200": 1200, "2 000": 2000,
	} {
		actual, isValid := parseRadius(cell)

		assert.True(t, isValid, cell)
		assert.Equal(t, expected, actual, cell)
	}
}

func TestParseRadiusRejectsOtherUnitsAndRanges(t *testing.T) {
	for _, cell := range []string{"49", "2001", "-100", "1.5", "1 km", "500 ft", "NaN"} {
		_, isValid := parseRadius(cell)

		assert.False(t, isValid, cell)
	}
}

func TestParseDegreesReadsSpreadsheetNumbers(t *testing.T) {
	for _, cell := range []string{"-34.905", "-34,905", "-3.4905E+01", "34.905 S"} {
		actual, isValid := parseDegrees(cell)

		assert.True(t, isValid, cell)
		assert.InDelta(t, -34.905, actual, 1e-9, cell)
	}
}

func FuzzParseDueTime(f *testing.F) {
	f.Add("2:15 p. m.")
	f.Add("2027-01-12 09.30")
	f.Fuzz(func(t *testing.T, cell string) {
		if dueTime, isValid := parseDueTime(cell); isValid {
			require.Regexp(t, `^([01][0-9]|2[0-3]):[0-5][0-9]$`, dueTime)
		}
	})
}

func FuzzParseRadius(f *testing.F) {
	f.Add("1.200,5 m")
	f.Fuzz(func(t *testing.T, cell string) {
		if radiusM, isValid := parseRadius(cell); isValid {
			require.True(t, radiusM >= place.MinRadiusM && radiusM <= place.MaxRadiusM)
		}
	})
}

func FuzzParseDegrees(f *testing.F) {
	f.Add("-3,49E+01")
	f.Add(`34°54'18"S`)
	f.Fuzz(func(t *testing.T, cell string) {
		degrees, _ := parseDegrees(cell)
		require.False(t, math.IsNaN(degrees) || math.IsInf(degrees, 0))
	})
}
