package httpapi

import (
	"regexp"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
)

func TestEveryErrorCodeHasItsDocumentedStatus(t *testing.T) {
	expected := map[api.ErrorCode]int{}
	for _, match := range regexp.MustCompile(`- (\w+) # (\d{3})`).FindAllStringSubmatch(string(api.Specification), -1) {
		status, err := strconv.Atoi(match[2])
		require.NoError(t, err)
		expected[api.ErrorCode(match[1])] = status
	}

	assert.Equal(t, expected, statusByCode)
}
