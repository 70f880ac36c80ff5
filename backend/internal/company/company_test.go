package company_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/company"
	"jornada/internal/postgres/postgrestest"
	"jornada/internal/timezone"
)

func TestHistoryStartsAtLocalMidnightOfEarliestDate(t *testing.T) {
	t.Parallel()
	montevideo, err := timezone.Load("America/Montevideo")
	require.NoError(t, err)
	now := time.Date(2026, time.March, 31, 23, 0, 0, 0, montevideo)

	actual := company.GetHistoryStart(api.PlanPro, montevideo, now.UTC())

	assert.Equal(t, time.Date(2026, time.March, 1, 3, 0, 0, 0, time.UTC), actual)
}

func TestVisitAllReachesEveryPageDespiteFailures(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)
	_, err := pool.Exec(t.Context(), `
		INSERT INTO companies (id, name, time_zone, created_at)
		SELECT gen_random_uuid(), 'Ruta Norte', 'UTC', now() FROM generate_series(1, 501)`)
	require.NoError(t, err)
	visitError := errors.New("visit failed")
	visitedIDs := map[uuid.UUID]bool{}

	err = company.VisitAll(t.Context(), pool, func(tenant company.Company) error {
		visitedIDs[tenant.ID] = true
		return visitError
	})

	assert.ErrorIs(t, err, visitError)
	assert.Len(t, visitedIDs, 501)
}
