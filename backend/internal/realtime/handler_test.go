package realtime

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIsOriginAllowed(t *testing.T) {
	expectedByOrigin := map[string]bool{
		"":                          true,
		"https://api.example.com":   true,
		"http://localhost:8082":     true,
		"https://other.example.com": false,
		"null":                      false,
	}
	for origin, expected := range expectedByOrigin {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "https://api.example.com/events", nil)
		request.Header.Set("Origin", origin)

		assert.Equal(t, expected, isOriginAllowed(request, []string{"http://localhost:*"}), "origin %q", origin)
	}
}
