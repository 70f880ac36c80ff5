package httpapi

import (
	"fmt"
	"slices"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"jornada/api"
)

const (
	mebibyte            = 1 << 20
	defaultMaxBodyBytes = 1 * mebibyte
	// ingestOperationID is the hot path. Its handler validates in Go at a third of the schema validator's cost.
	ingestOperationID = "ingestPointBatch"
	// nonBlankPattern is what \S means in OpenAPI. In Go it also matches non-ASCII spaces.
	nonBlankPattern = `[^\s\v\p{Z}\x{85}\x{FEFF}]`
)

var maxBodyBytesByOperationID = map[string]int64{
	"uploadStopPhoto": 8 * mebibyte,
	"previewImport":   5 * mebibyte,
	"confirmImport":   5 * mebibyte,
}

// accessLevel is a value of the x-access extension.
type accessLevel string

const (
	accessPublic accessLevel = "public"
	accessUser   accessLevel = "user"
	accessMember accessLevel = "member"
	accessWorker accessLevel = "worker"
	accessAdmin  accessLevel = "admin"
)

var accessLevels = []accessLevel{accessPublic, accessUser, accessMember, accessWorker, accessAdmin}

// operation holds the rules that the guard applies to one operation of the OpenAPI file.
type operation struct {
	route  *routers.Route
	access accessLevel
	// feature is empty for an operation that every plan includes.
	feature      api.Feature
	maxBodyBytes int64
	hasJSONBody  bool
	isHotPath    bool
}

// loadOperations returns the operations by the result of getRoute.
var loadOperations = sync.OnceValues(func() (map[string]operation, error) {
	specification, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	// The guard authenticates before it validates.
	specification.Security = nil
	for _, schema := range specification.Components.Schemas {
		if schema.Value.Pattern == `\S` {
			schema.Value.Pattern = nonBlankPattern
		}
	}

	operations := map[string]operation{}
	for path, pathItem := range specification.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{
				Spec: specification, Path: path, PathItem: pathItem, Method: method, Operation: definition,
			}
			if operations[method+" "+path], err = parseOperation(route); err != nil {
				return nil, fmt.Errorf("operation %s: %w", definition.OperationID, err)
			}
		}
	}
	return operations, nil
})

func parseOperation(route *routers.Route) (operation, error) {
	definition := route.Operation
	access, _ := definition.Extensions["x-access"].(string)
	if !slices.Contains(accessLevels, accessLevel(access)) {
		return operation{}, fmt.Errorf("x-access must be one of %v, got %q", accessLevels, access)
	}
	feature, hasFeature := definition.Extensions["x-feature"].(string)
	if hasFeature && !api.Feature(feature).Valid() {
		return operation{}, fmt.Errorf("x-feature must be a Feature, got %q", feature)
	}
	return operation{
		route:        route,
		access:       accessLevel(access),
		feature:      api.Feature(feature),
		maxBodyBytes: max(maxBodyBytesByOperationID[definition.OperationID], defaultMaxBodyBytes),
		hasJSONBody:  definition.RequestBody != nil && definition.RequestBody.Value.Content["application/json"] != nil,
		isHotPath:    definition.OperationID == ingestOperationID,
	}, nil
}
