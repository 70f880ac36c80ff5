package geocode_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/internal/geocode"
)

var spellingsOfOnePosition = []string{
	"-34.905, -56.19",
	"-34.905,-56.19",
	" -34.905\t-56.19 ",
	"(−34.905,\u00a0−56.19)",
	"-34,905 -56,19",
	"-34,905; -56,19",
	"-34,905,-56,19",
	"34.905° S, 56.19° O",
	"S 34.905 W 56.19",
	"56.19W 34.905S",
	`34°54'18.0"S 56°11'24.0"W`,
	"34º 54,3′ S, 56º 11,4′ W",
	"geo:-34.905,-56.19?z=17",
	"geo:0,0?q=-34.905,-56.19(Depot)",
	"https://www.google.com/maps/@-34.905,-56.19,17z",
	"https://www.google.com/maps/place/Depot/@-34.8,-56.1,15z/data=!4m6!8m2!3d-34.905!4d-56.19!16s",
	"https://www.google.com/maps/search/?api=1&query=-34.905%2C-56.19",
	"https://www.google.com/maps/search/-34.905,+-56.19?entry=tts",
	"Mi ubicación: https://maps.google.com/?q=-34.905,-56.19",
	"maps.google.com/?q=-34.905,-56.19",
	"https://maps.apple.com/?ll=-34.905,-56.19&q=Depot",
	"https://www.waze.com/live-map/directions?to=ll.-34.905%2C-56.19",
	"https://www.bing.com/maps?cp=-34.905~-56.19",
	"https://www.openstreetmap.org/#map=17/-34.905/-56.19",
	"https://www.openstreetmap.org/?mlat=-34.905&mlon=-56.19#map=12/-34.8/-56.1",
}

var textsWithoutPosition = []string{
	"", "18 25", "40,4", "40,4,3", "Colonia 1680", "95.1, 10.5", "10.5, 181.2", "0.0, 0.0", "NaN, NaN", "1e1, 1e1",
	"-34.9 S, 56.1 W", "34.9 S, 56.1 N", `34°61'S 56°11'W`, "https://maps.app.goo.gl/AbC123",
}

func TestParseCoordinatesReadsCommonSpellings(t *testing.T) {
	for _, text := range spellingsOfOnePosition {
		position, isValid := geocode.ParseCoordinates(text)

		require.True(t, isValid, text)
		assert.InDelta(t, -34.905, position.Lat, 1e-9, text)
		assert.InDelta(t, -56.19, position.Lon, 1e-9, text)
	}
}

func TestParseCoordinatesRejectsOtherText(t *testing.T) {
	for _, text := range textsWithoutPosition {
		_, isValid := geocode.ParseCoordinates(text)

		assert.False(t, isValid, text)
	}
}

func FuzzParseCoordinates(f *testing.F) {
	for _, text := range append(spellingsOfOnePosition, textsWithoutPosition...) {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		position, isValid := geocode.ParseCoordinates(text)
		if !isValid {
			return
		}
		require.True(t, position.IsValid())

		reparsed, isParsed := geocode.ParseUncheckedCoordinates(fmt.Sprintf("%.9f, %.9f", position.Lat, position.Lon))
		require.True(t, isParsed)
		require.InDelta(t, position.Lat, reparsed.Lat, 1e-8)
		require.InDelta(t, position.Lon, reparsed.Lon, 1e-8)
	})
}
