package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/internal/postgres"
)

func TestBuildColumnsTransposesRows(t *testing.T) {
	actual := postgres.BuildColumns([]string{"a", "bb", "ccc"}, func(text string) []any { return []any{text, len(text)} })

	assert.Equal(t, []any{[]any{"a", "bb", "ccc"}, []any{1, 2, 3}}, actual)
}
