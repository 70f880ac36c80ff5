package itinerary

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/internal/company"
	"jornada/internal/timezone"
)

// RemoveFuturePlans ends the recurrences of a removed member and removes their stops after today. Today's stops stay,
// without late alerts, so that History shows what was left undelivered.
func RemoveFuturePlans(ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID, now time.Time) error {
	tenant, err := company.Get(ctx, tx, companyID)
	if err != nil {
		return err
	}
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM recurrences WHERE company_id = $1 AND membership_id = $2`, companyID, membershipID)
	batch.Queue(`UPDATE stops SET is_removed = true WHERE company_id = $1 AND membership_id = $2 AND date > $3`,
		companyID, membershipID, timezone.GetLocalDate(now, tenant.Location))
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("remove future plans of membership %s: %w", membershipID, err)
	}
	return nil
}

// DeleteMemberNotes clears the notes on a worker's stops.
func DeleteMemberNotes(ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID) error {
	_, err := tx.Exec(ctx,
		`UPDATE stops SET note = '' WHERE company_id = $1 AND membership_id = $2 AND note <> ''`, companyID, membershipID)
	if err != nil {
		return fmt.Errorf("delete stop notes of membership %s: %w", membershipID, err)
	}
	return nil
}
