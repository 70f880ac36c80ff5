package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// UpdateTime moves the alert with the CompanyID, MembershipID, Type and DeduplicationKey of event, if there is one, to
// the OccurredAt of event.
func UpdateTime(ctx context.Context, tx pgx.Tx, event Event) error {
	_, err := tx.Exec(ctx, `
		UPDATE alerts SET created_at = $5
		WHERE company_id = $1 AND membership_id = $2 AND type = $3 AND deduplication_key = $4`,
		event.CompanyID, event.MembershipID, event.Type, event.DeduplicationKey, event.OccurredAt)
	if err != nil {
		return fmt.Errorf("update the time of %s alert: %w", event.Type, err)
	}
	return nil
}

// Delete retracts the alert with the CompanyID, MembershipID, Type and DeduplicationKey of event, if there is one,
// together with its notifications.
func Delete(ctx context.Context, tx pgx.Tx, event Event) error {
	_, err := tx.Exec(ctx, `
		DELETE FROM alerts WHERE company_id = $1 AND membership_id = $2 AND type = $3 AND deduplication_key = $4`,
		event.CompanyID, event.MembershipID, event.Type, event.DeduplicationKey)
	if err != nil {
		return fmt.Errorf("delete %s alert: %w", event.Type, err)
	}
	return nil
}

// DeleteTrackAlerts retracts the alerts that describe a shift's track after the given time, together with their
// notifications. It accompanies the deletion of those points, whose positions the alerts would still reveal.
func DeleteTrackAlerts(
	ctx context.Context, tx pgx.Tx, companyID, membershipID, shiftID uuid.UUID, after time.Time,
) error {
	_, err := tx.Exec(ctx, `
		DELETE FROM alerts
		WHERE company_id = $1 AND membership_id = $2 AND shift_id = $3 AND created_at > $4
		  AND type IN ('arrival', 'trackingInterrupted')`,
		companyID, membershipID, shiftID, after)
	if err != nil {
		return fmt.Errorf("delete alerts of shift %s: %w", shiftID, err)
	}
	return nil
}
