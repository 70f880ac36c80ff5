package push

import (
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
)

func assertCoversEnum[K ~string](t *testing.T, schema *openapi3.SchemaRef, texts map[K]string) {
	t.Helper()
	var actual []string
	for value := range texts {
		actual = append(actual, string(value))
	}
	assert.ElementsMatch(t, schema.Value.Enum, actual)
}

func TestTranslationsCoverEveryReasonAndCause(t *testing.T) {
	specification, err := openapi3.NewLoader().LoadFromData(api.Specification)
	require.NoError(t, err)

	for _, texts := range []*translation{&english, &spanish} {
		assertCoversEnum(t, specification.Components.Schemas["StopFailureReason"], texts.failureReasons)
		assertCoversEnum(t, specification.Components.Schemas["InterruptionCause"], texts.interruptionCauses)
	}
}

func TestFormatAlertFillsEveryTemplate(t *testing.T) {
	for _, texts := range []*translation{&english, &spanish} {
		for alertType := range english.alerts {
			actual := texts.formatAlert(AlertDetails{Type: alertType, WorkerName: "Ana"}, time.UTC)

			assert.Contains(t, actual.title, "Ana")
			assert.NotContains(t, actual.title+actual.body, "{")
		}
	}
}

func TestFormatAlertUsesCompanyTimeZone(t *testing.T) {
	alert := AlertDetails{
		Type: api.AlertTypeLatePredicted, PlaceName: "Bakery", DelaySeconds: 760,
		DueAt: new(time.Date(2026, time.March, 10, 13, 0, 0, 0, time.UTC)),
	}

	actual := english.formatAlert(alert, time.FixedZone("UTC-3", -3*60*60))

	assert.Equal(t, "Bakery · due 10:00, about 13 min behind", actual.body)
}

func TestFormatAlertKeepsNameThatLooksLikePlaceholder(t *testing.T) {
	alert := AlertDetails{Type: api.AlertTypeArrival, WorkerName: "{place} %s", PlaceName: "Bakery"}

	assert.Equal(t, "{place} %s arrived", english.formatAlert(alert, time.UTC).title)
}

func TestFormatRouteChangeUsesSpanishSingularAndDate(t *testing.T) {
	change := RouteChange{Date: time.Date(2026, time.March, 11, 0, 0, 0, 0, time.UTC), StopCount: 1}

	assert.Equal(t, "Tienes 1 parada el miércoles 11 de marzo.", spanish.formatRouteChange(change, 1).body)
}
