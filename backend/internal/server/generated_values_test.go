package server_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"math"
	"math/rand/v2"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"jornada/internal/cursor"
	"jornada/internal/server/servertest"
)

var boundaryDates = []any{
	"0000-01-01", "0001-01-01", "1582-10-10", "1969-12-31", "2024-02-29", "2026-03-09", "2026-09-06", "2038-01-19",
	"2262-04-12", "9999-12-31",
}

var boundaryTimestamps = []any{
	"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "0001-01-01T12:00:00Z", "1969-12-31T23:59:59Z",
	"2026-03-10T03:00:00Z", "2026-03-10T12:00:00Z", "2026-03-10T12:00:00.000000001Z", "2026-03-11T02:59:59.999999999Z",
	"2026-03-11T11:59:00+23:59", "2262-04-12T12:00:00Z", "9999-12-31T12:00:00Z", "9999-12-31T23:59:59-03:00",
	"9999-12-31T23:59:59-23:59",
}

var boundaryTexts = []any{
	"", " ", "\u200b", "\u0301", "a\r\nb", "%_\\", `"O'Neil"`, "=1+1", "<b>", "\u202eאב", "İß", "\U0001F69A", "Local", "0,0",
}

var malformedValues = []any{
	nil, true, "", "text", "a\x00", "NaN", "2026-02-30", "2026-03-10T24:00:00Z", "10000-01-01", -1, 0.5, math.MaxInt64,
	json.Number("1e999"), json.Number("1e30"), []any{}, []any{nil}, map[string]any{},
}

// valueGenerator generates values for the schemas of the OpenAPI file.
type valueGenerator struct {
	random *rand.Rand
	// validValues holds, by parameter or property name, values that pass the checks which a schema cannot express.
	validValues map[string][]any
	boundaryIDs []any
	// The probabilities that a value is a boundary value of its schema, and that it violates its schema.
	boundaryRate, malformedRate float64
}

func newValueGenerator(random *rand.Rand, own, other populatedCompany) *valueGenerator {
	ids := own.placeholders
	generator := &valueGenerator{random: random, boundaryIDs: []any{uuid.Nil, uuid.Max, uuid.New()}}
	for _, name := range []string{"membershipId", "placeId", "stopId", "shiftId"} {
		generator.boundaryIDs = append(generator.boundaryIDs, ids[name], other.placeholders[name])
	}
	generator.boundaryIDs = append(generator.boundaryIDs, own.admin.MembershipID)
	generator.validValues = map[string][]any{
		"membershipId": {ids["membershipId"], ids["membershipId"], ids["colleagueId"]},
		"placeId":      {ids["placeId"]},
		"endPlaceId":   {ids["placeId"]},
		"shiftId":      {ids["shiftId"]},
		"stopId":       {ids["stopId"]},
		"stopIds":      {ids["stopId"]},
		"id":           {ids["stopId"], ids["shiftId"]},
		"code":         {ids["inviteCode"]},
		"email":        {servertest.GenerateEmail()},
		"receipt":      {"sandbox-" + uuid.NewString()},
		"timeZone":     {servertest.TimeZone, "America/Santiago", "Pacific/Kiritimati"},
		"cursor":       {"", cursor.Encode("0000-01-01T00:00:00Z", uuid.Nil), cursor.EncodeTime(servertest.StartTime, uuid.Max)},
		"lat":          {40, 40.001, 40.01},
		"lon":          {-3, -3.001},
		"version":      {1, 2},
	}
	return generator
}

func selectOne[T any](random *rand.Rand, values ...T) T {
	return values[random.IntN(len(values))]
}

func (g *valueGenerator) generateValue(name string, schema *openapi3.Schema) any {
	switch {
	case g.random.Float64() < g.malformedRate:
		return selectOne(g.random, slices.Concat(malformedValues, listValuesPastLimits(schema))...)
	case schema.Type.Is("object"):
		return g.generateObject(schema)
	case schema.Type.Is("array"):
		return g.generateArray(name, schema)
	case schema.Type.Is("boolean"):
		return selectOne(g.random, false, true)
	case len(schema.Enum) > 0:
		return selectOne(g.random, schema.Enum...)
	case g.random.Float64() < g.boundaryRate:
		return selectOne(g.random, g.listBoundaryValues(name, schema)...)
	default:
		return g.generateValidValue(name, schema)
	}
}

func (g *valueGenerator) generateObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		if slices.Contains(schema.Required, name) || g.random.IntN(4) > 0 {
			object[name] = g.generateValue(name, schema.Properties[name].Value)
		}
	}
	return object
}

func (g *valueGenerator) generateArray(name string, schema *openapi3.Schema) []any {
	itemCount := selectOne(g.random, 1, 1, 2)
	if schema.MaxItems != nil && g.random.Float64() < g.boundaryRate {
		// A full import has its own test, and would dominate the duration of this one.
		itemCount = selectOne(g.random, 0, min(int(*schema.MaxItems), 200))
	}
	items := make([]any, itemCount)
	for index := range items {
		items[index] = g.generateValue(name, schema.Items.Value)
	}
	return items
}

func (g *valueGenerator) generateValidValue(name string, schema *openapi3.Schema) any {
	switch {
	case g.validValues[name] != nil:
		return selectOne(g.random, g.validValues[name]...)
	case schema.Example != nil:
		return schema.Example
	case schema.Format == "uuid":
		return uuid.New()
	case schema.Format == "date":
		return selectOne(g.random, servertest.Today, servertest.Today, servertest.Today, servertest.Tomorrow)
	case isTimestamp(name, schema):
		return servertest.StartTime.Add(time.Duration(g.random.IntN(90)-30) * time.Minute).Format(time.RFC3339)
	case schema.Type.Is("string"):
		return fmt.Sprint("Colonia ", g.random.IntN(2000))
	case schema.Min != nil:
		return *schema.Min + float64(g.random.IntN(7))
	default:
		return 10
	}
}

func (g *valueGenerator) listBoundaryValues(name string, schema *openapi3.Schema) []any {
	switch {
	case schema.Format == "uuid":
		return g.boundaryIDs
	case schema.Format == "date":
		return boundaryDates
	case isTimestamp(name, schema):
		return boundaryTimestamps
	case schema.MaxLength != nil:
		// U+FDFA has the longest compatibility decomposition, 18 characters.
		maxLength := int(*schema.MaxLength)
		return append([]any{strings.Repeat("\U0001F69A", maxLength), strings.Repeat("\ufdfa", maxLength)}, boundaryTexts...)
	case schema.Type.Is("string"):
		return []any{"00:00", "23:59"}
	case schema.Max != nil:
		return []any{*schema.Min, *schema.Max, 0}
	default:
		return []any{0, -1, 90, 180, math.MaxFloat64, -math.MaxFloat64, math.SmallestNonzeroFloat64}
	}
}

func listValuesPastLimits(schema *openapi3.Schema) []any {
	switch {
	case schema.MaxLength != nil:
		return []any{strings.Repeat("a", int(*schema.MaxLength)+1)}
	case schema.MaxItems != nil:
		return []any{make([]any, *schema.MaxItems+1)}
	case schema.Max != nil:
		return []any{*schema.Min - 1, *schema.Max + 1}
	default:
		return nil
	}
}

// isTimestamp includes recordedAt, whose schema has no format so that a wrong value rejects only its own point.
func isTimestamp(name string, schema *openapi3.Schema) bool {
	return schema.Format == "date-time" || name == "recordedAt"
}
