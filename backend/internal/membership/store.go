// Package membership stores the link between a user and a company, from its invite to its removal.
//
// Every change of a membership's status happens under company.Lock, so a read under that lock is current.
package membership

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/postgres"
	"jornada/internal/textmatch"
)

const (
	columns = `
		m.id, m.company_id, m.user_id, m.role, m.status, m.display_name, (SELECT email FROM users WHERE id = m.user_id),
		CASE WHEN m.status = 'invited' THEN m.invite_code END,
		CASE WHEN m.status = 'invited' THEN m.invite_expires_at END`
	selectMemberships = `SELECT ` + columns + ` FROM memberships m`
)

// Get returns a membership in any status, or a notFound error.
func Get(ctx context.Context, db postgres.Querier, companyID, membershipID uuid.UUID) (api.Membership, error) {
	found, err := findMembership(ctx, db, `m.company_id = $1 AND m.id = $2`, companyID, membershipID)
	if err != nil {
		return api.Membership{}, err
	}
	if found == nil {
		return api.Membership{}, apperror.NewNotFound("membership", membershipID)
	}
	return *found, nil
}

// FindActive returns the active membership of a user, or nil.
func FindActive(ctx context.Context, db postgres.Querier, userID uuid.UUID) (*api.Membership, error) {
	return findMembership(ctx, db, `m.user_id = $1 AND m.status = 'active'`, userID)
}

// ListByUser returns the active and the removed memberships of a user, by company ID.
func ListByUser(ctx context.Context, db postgres.Querier, userID uuid.UUID) ([]api.Membership, error) {
	rows, _ := db.Query(ctx, selectMemberships+` WHERE m.user_id = $1 ORDER BY m.company_id, m.id`, userID)
	memberships, err := pgx.CollectRows(rows, scanMembership)
	if err != nil {
		return nil, fmt.Errorf("list memberships of user: %w", err)
	}
	return memberships, nil
}

// IsLastAdmin reports whether member is the only active admin of its company.
func IsLastAdmin(ctx context.Context, tx pgx.Tx, member api.Membership) (bool, error) {
	if member.Role != api.RoleAdmin || member.Status != api.MembershipStatusActive {
		return false, nil
	}
	var isLast bool
	err := tx.QueryRow(ctx, `
		SELECT NOT EXISTS (
			SELECT FROM memberships WHERE company_id = $1 AND status = 'active' AND role = 'admin' AND id <> $2)`,
		member.CompanyID, member.ID).Scan(&isLast)
	if err != nil {
		return false, fmt.Errorf("find another admin: %w", err)
	}
	return isLast, nil
}

// InsertFirstAdmin stores the active membership of a company's creator.
func InsertFirstAdmin(ctx context.Context, tx pgx.Tx, companyID, userID uuid.UUID, name string, now time.Time) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO memberships (company_id, id, user_id, role, status, display_name, folded_name, joined_at)
		VALUES ($1, $2, $3, 'admin', 'active', $4, $5, $6)`,
		companyID, uuid.New(), userID, name, textmatch.FoldText(name), now)
	if err != nil {
		return fmt.Errorf("insert admin: %w", err)
	}
	return nil
}

// SetDisplayName renames a membership.
func SetDisplayName(ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID, name string) error {
	_, err := tx.Exec(ctx, `UPDATE memberships SET display_name = $3, folded_name = $4 WHERE company_id = $1 AND id = $2`,
		companyID, membershipID, name, textmatch.FoldText(name))
	if err != nil {
		return fmt.Errorf("rename membership: %w", err)
	}
	return nil
}

// MarkRemoved ends a membership or revokes an invite. The row remains for the shifts and stops that reference it.
func MarkRemoved(ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID, now time.Time) error {
	_, err := tx.Exec(ctx, `UPDATE memberships SET status = 'removed', removed_at = $3 WHERE company_id = $1 AND id = $2`,
		companyID, membershipID, now)
	if err != nil {
		return fmt.Errorf("remove membership: %w", err)
	}
	return nil
}

func findMembership(ctx context.Context, db postgres.Querier, condition string, args ...any) (*api.Membership, error) {
	rows, _ := db.Query(ctx, selectMemberships+` WHERE `+condition, args...)
	found, err := pgx.CollectOneRow(rows, scanMembership)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read membership: %w", err)
	}
	return &found, nil
}

func scanMembership(row pgx.CollectableRow) (api.Membership, error) {
	var member api.Membership
	err := row.Scan(listScanTargets(&member)...)
	return member, err
}

func listScanTargets(member *api.Membership) []any {
	return []any{
		&member.ID, &member.CompanyID, &member.UserID, &member.Role, &member.Status, &member.DisplayName, &member.Email,
		&member.InviteCode, &member.InviteExpiresAt,
	}
}
