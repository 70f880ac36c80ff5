package demo

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEverySiteHasParkingInsideItsZone(t *testing.T) {
	montevideo, err := loadCity()
	require.NoError(t, err)

	for _, current := range montevideo.listSites() {
		assert.True(t, current.zone.Contains(montevideo.streets.positions[current.parkingNode]), current.name)
	}
}

func TestEveryCustomerIsReachableFromDepot(t *testing.T) {
	montevideo, err := loadCity()
	require.NoError(t, err)

	for _, customer := range montevideo.customers {
		assert.NotEmpty(t, montevideo.streets.listPath(montevideo.depot.parkingNode, customer.paths), customer.name)
	}
}

func TestPathsAvoidZonesOfOtherSites(t *testing.T) {
	montevideo, err := loadCity()
	require.NoError(t, err)

	sites := montevideo.listSites()
	crossedNames := map[string]bool{}
	for _, origin := range sites {
		for _, destination := range sites {
			path := montevideo.streets.listPath(origin.parkingNode, destination.paths)
			for _, other := range sites {
				if other != origin && other != destination && slices.ContainsFunc(path, other.zone.Contains) {
					crossedNames[other.name] = true
				}
			}
		}
	}
	assert.Empty(t, crossedNames)
}

func TestGenerateWorkdayDependsOnlyOnShiftID(t *testing.T) {
	montevideo, err := loadCity()
	require.NoError(t, err)
	shiftID := uuid.New()
	expected := montevideo.generateWorkday(shiftID)

	assert.Equal(t, expected, montevideo.generateWorkday(shiftID))
}
