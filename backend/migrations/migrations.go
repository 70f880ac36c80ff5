// Package migrations embeds the database schema as numbered goose migrations.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
