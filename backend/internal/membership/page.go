package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/cursor"
	"jornada/internal/postgres"
	"jornada/internal/textmatch"
)

const pageSize = 100

// ListPage returns invites, then admins, then workers, each by name. A name must contain every word of query. An empty
// pageCursor selects the first page.
func ListPage(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, query, pageCursor string,
) (api.MemberPage, error) {
	var afterSortKey string
	var afterID uuid.UUID
	if pageCursor != "" {
		var err error
		if afterSortKey, afterID, err = cursor.Decode(pageCursor); err != nil {
			return api.MemberPage{}, err
		}
	}
	patterns := []string{}
	for _, word := range textmatch.SplitWords(query) {
		patterns = append(patterns, "%"+word+"%")
	}

	rows, _ := db.Query(ctx, `
		SELECT `+columns+`, sort_key
		FROM memberships m, LATERAL (
			SELECT CASE WHEN status = 'invited' THEN '0' WHEN role = 'admin' THEN '1' ELSE '2' END || folded_name
		) AS keys (sort_key)
		WHERE company_id = $1 AND status IN ('active', 'invited') AND folded_name LIKE ALL ($2)
			AND (sort_key, id) > ($3, $4)
		ORDER BY sort_key, id
		LIMIT $5`,
		companyID, patterns, afterSortKey, afterID, pageSize+1)
	var sortKeys []string
	members, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (api.Membership, error) {
		var member api.Membership
		var sortKey string
		err := row.Scan(append(listScanTargets(&member), &sortKey)...)
		sortKeys = append(sortKeys, sortKey)
		return member, err
	})
	if err != nil {
		return api.MemberPage{}, fmt.Errorf("list members: %w", err)
	}

	if len(members) <= pageSize {
		return api.MemberPage{Members: members}, nil
	}
	nextCursor := cursor.Encode(sortKeys[pageSize-1], members[pageSize-1].ID)
	return api.MemberPage{Members: members[:pageSize], NextCursor: &nextCursor}, nil
}
