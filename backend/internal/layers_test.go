package internal_test

import (
	"go/build"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// layers lists every package of this directory, highest layer first.
var layers = [][]string{
	// Wiring and transport.
	{"server"},
	{"httpapi", "scheduler"},
	// Operations, which own their transaction. The higher ones run a lower one's steps inside theirs.
	{"account"},
	{"importing", "team"},
	{"billing", "history", "livemap", "planning", "support", "timesheet", "tracking"},
	// Entities, which take the caller's transaction, and the services that they share.
	{"alert", "itinerary", "place", "shift"},
	{"auth", "push"},
	{"company", "geocode", "membership", "ratelimit", "realtime", "user", "worker"},
	// Libraries, which know no table.
	{"config", "cursor", "entitlement", "routing", "spreadsheet"},
	{"apperror", "batcher", "clock", "geo", "mail", "objectstore", "postgres", "site", "textmatch", "timezone"},
}

func getLayerIndex(packageName string) int {
	return slices.IndexFunc(layers, func(layer []string) bool { return slices.Contains(layer, packageName) })
}

func TestEveryPackageHasOneLayer(t *testing.T) {
	entries, err := os.ReadDir(".")
	require.NoError(t, err)

	var packageNames []string
	for _, entry := range entries {
		if entry.IsDir() {
			packageNames = append(packageNames, entry.Name())
		}
	}

	assert.ElementsMatch(t, slices.Concat(layers...), packageNames)
}

func TestPackagesImportOnlyFromLowerLayers(t *testing.T) {
	for _, importer := range slices.Concat(layers...) {
		parsed, err := build.ImportDir(importer, 0)
		require.NoError(t, err)

		for _, importPath := range parsed.Imports {
			if imported, isInternal := strings.CutPrefix(importPath, "jornada/internal/"); isInternal {
				assert.Greater(t, getLayerIndex(imported), getLayerIndex(importer), "%s must not import %s", importer, imported)
			}
		}
	}
}
