package membership

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/postgres"
	"jornada/internal/textmatch"
)

const (
	inviteLifetime = 7 * 24 * time.Hour
	// expiredCodeRetention is how long an old code is reported as expired instead of unknown.
	expiredCodeRetention = 30 * 24 * time.Hour
)

// InsertInvite stores an invite with a new code.
func InsertInvite(
	ctx context.Context, tx pgx.Tx, companyID uuid.UUID, role api.Role, name string, now time.Time,
) (api.Invite, error) {
	// The loop repeats only when the random code is already in use.
	for {
		code, err := generateInviteCode()
		if err != nil {
			return api.Invite{}, err
		}
		invite := api.Invite{MembershipID: uuid.New(), Code: code, ExpiresAt: now.Add(inviteLifetime)}
		result, err := tx.Exec(ctx, `
			INSERT INTO memberships
				(company_id, id, role, status, display_name, folded_name, invite_code, invite_expires_at)
			VALUES ($1, $2, $3, 'invited', $4, $5, $6, $7)
			ON CONFLICT DO NOTHING`,
			companyID, invite.MembershipID, role, name, textmatch.FoldText(name), invite.Code, invite.ExpiresAt)
		if err != nil {
			return api.Invite{}, fmt.Errorf("insert invite: %w", err)
		}
		if result.RowsAffected() == 1 {
			return invite, nil
		}
	}
}

// FindByInviteCode returns the membership, in any status, that was invited with code, or nil.
func FindByInviteCode(ctx context.Context, db postgres.Querier, code string) (*api.Membership, error) {
	return findMembership(ctx, db, `m.invite_code = $1`, normalizeInviteCode(code))
}

// AcceptInvite makes an invite the active membership of a user.
func AcceptInvite(ctx context.Context, tx pgx.Tx, invite api.Membership, userID uuid.UUID, now time.Time) error {
	_, err := tx.Exec(ctx,
		`UPDATE memberships SET status = 'active', user_id = $3, joined_at = $4 WHERE company_id = $1 AND id = $2`,
		invite.CompanyID, invite.ID, userID, now)
	if err != nil {
		return fmt.Errorf("accept invite: %w", err)
	}
	return nil
}

// ReleaseExpiredCodes frees the codes that expired over 30 days before now, and revokes their unused invites.
func ReleaseExpiredCodes(ctx context.Context, db postgres.Querier, now time.Time) error {
	_, err := db.Exec(ctx, `
		UPDATE memberships
		SET invite_code = NULL, status = CASE WHEN status = 'invited' THEN 'removed' ELSE status END
		WHERE (company_id, id) IN (
			SELECT company_id, id FROM memberships WHERE invite_code IS NOT NULL AND invite_expires_at < $1
			FOR NO KEY UPDATE SKIP LOCKED)`,
		now.Add(-expiredCodeRetention))
	if err != nil {
		return fmt.Errorf("release expired invite codes: %w", err)
	}
	return nil
}
