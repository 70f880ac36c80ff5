package push

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/entitlement"
	"jornada/internal/timezone"
)

// recipient is an active member with the settings that decide whether and how they are notified.
type recipient struct {
	companyID    uuid.UUID
	membershipID uuid.UUID
	language     api.Language
	mutedTypes   []api.NotificationType
	plan         api.Plan
	location     *time.Location
}

func (r recipient) acceptsType(notificationType api.NotificationType) bool {
	return entitlement.HasFeature(r.plan, api.FeatureNotifications) && !slices.Contains(r.mutedTypes, notificationType)
}

const selectRecipients = `
	SELECT m.company_id, m.id, u.language, u.muted_notification_types,
	       get_effective_plan(c.plan, c.plan_expires_at, $1), c.time_zone
	FROM memberships m
	JOIN users u ON u.id = m.user_id
	JOIN companies c ON c.id = m.company_id
	WHERE m.status = 'active' AND `

func listAdmins(ctx context.Context, tx pgx.Tx, now time.Time, companyIDs []uuid.UUID) ([]recipient, error) {
	rows, _ := tx.Query(ctx, selectRecipients+`m.role = 'admin' AND m.company_id = ANY($2)`, now, companyIDs)
	return collectRecipients(rows)
}

func listMembers(
	ctx context.Context, tx pgx.Tx, now time.Time, companyID uuid.UUID, membershipIDs []uuid.UUID,
) ([]recipient, error) {
	rows, _ := tx.Query(ctx, selectRecipients+`m.company_id = $2 AND m.id = ANY($3)`, now, companyID, membershipIDs)
	return collectRecipients(rows)
}

func collectRecipients(rows pgx.Rows) ([]recipient, error) {
	recipients, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (r recipient, err error) {
		var timeZone string
		if err := row.Scan(&r.companyID, &r.membershipID, &r.language, &r.mutedTypes, &r.plan, &timeZone); err != nil {
			return r, err
		}
		r.location, err = timezone.Load(timeZone)
		return r, err
	})
	if err != nil {
		return nil, fmt.Errorf("list notification recipients: %w", err)
	}
	return recipients, nil
}
