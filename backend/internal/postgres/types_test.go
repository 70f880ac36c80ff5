package postgres_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/internal/postgres/postgrestest"
)

func TestUUIDMatchesItsTextForm(t *testing.T) {
	expected := uuid.New()
	var encoded string
	var scanned uuid.UUID

	row := postgrestest.NewPool(t).QueryRow(t.Context(),
		`SELECT ($1::uuid[])[1]::text, $2::text::uuid`, []uuid.UUID{expected}, expected.String())

	require.NoError(t, row.Scan(&encoded, &scanned))
	assert.Equal(t, expected.String(), encoded)
	assert.Equal(t, expected, scanned)
}

func TestNullUUIDScansAsNil(t *testing.T) {
	actual := uuid.New()

	require.NoError(t, postgrestest.NewPool(t).QueryRow(t.Context(), `SELECT NULL::uuid`).Scan(&actual))

	assert.Equal(t, uuid.Nil, actual)
}
