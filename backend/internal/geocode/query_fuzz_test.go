package geocode_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/internal/geo"
	"jornada/internal/geocode"
)

func FuzzSearchAddressesReturnsValidCoordinates(f *testing.F) {
	geocoder, err := geocode.Load(nil)
	require.NoError(f, err)
	for _, query := range []string{"18 de Julio 1234 bis, apto 5", "Colonia esq. Ejido", "-34.9, -56.16", "Av. ", "0"} {
		f.Add(query)
	}
	f.Fuzz(func(t *testing.T, query string) {
		for _, match := range geocoder.SearchAddresses(query, geo.Point{Lat: -34.9, Lon: -56.16}) {
			assert.LessOrEqual(t, math.Abs(match.Lat), 90.0)
			assert.LessOrEqual(t, math.Abs(match.Lon), 180.0)
		}
	})
}
