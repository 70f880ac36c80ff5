package timezone

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"sync"

	"jornada/api"
)

//go:embed centers.gen.json
var centersJSON []byte

var loadCenters = sync.OnceValue(func() map[string]api.Coordinate {
	var centers map[string]api.Coordinate
	if err := json.Unmarshal(centersJSON, &centers); err != nil {
		panic(fmt.Errorf("decode centers.gen.json: %w", err))
	}
	return centers
})

var greenwich = api.Coordinate{Lat: 51.48, Lon: 0}

// GetCityCenter returns the position of the city that a time zone is named after.
// A zone without a city, such as UTC, gives Greenwich.
func GetCityCenter(name string) api.Coordinate {
	if center, exists := loadCenters()[name]; exists {
		return center
	}
	return greenwich
}
