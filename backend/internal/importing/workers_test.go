package importing

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
)

var (
	luciaID              = uuid.New()
	threeWorkerDirectory = newWorkerDirectory([]worker{
		{luciaID, "Lucía Pereira", "lucia@example.com"},
		{uuid.New(), "Ana Lucía Pereira", "ana@example.com"},
		{uuid.New(), "Mateo Silva", "mateo@example.com"},
	})
)

func TestFindWorkersPrefersFullNameOrEmail(t *testing.T) {
	for _, text := range []string{"LUCIA PEREIRA", "Pereira, Lucía", "Lucia@Example.com"} {
		assert.Equal(t, []uuid.UUID{luciaID}, threeWorkerDirectory.findWorkers(text), text)
	}
}

func TestAssignWorkersReportsRowsWithoutOneWorker(t *testing.T) {
	for cell, expected := range map[string]api.ImportErrorCode{
		"":            api.ImportErrorCodeWorkerMissing,
		"Mateo Gómez": api.ImportErrorCodeWorkerUnknown,
		"Pereira":     api.ImportErrorCodeWorkerAmbiguous,
	} {
		rows := parseTestRows(t, "name,worker\nShop,"+cell)

		assignWorkers(rows, threeWorkerDirectory)

		require.Len(t, rows[0].Errors, 1, cell)
		assert.Equal(t, expected, rows[0].Errors[0].Code)
	}
}

func TestAssignWorkersReportsRowsPastStopLimit(t *testing.T) {
	rows := parseTestRows(t, "name,worker\n"+strings.Repeat("Shop,Mateo\n", 51))

	assignWorkers(rows, threeWorkerDirectory)

	assert.Empty(t, rows[49].Errors)
	require.Len(t, rows[50].Errors, 1)
	assert.Equal(t, api.ImportErrorCodeStopLimitExceeded, rows[50].Errors[0].Code)
}
