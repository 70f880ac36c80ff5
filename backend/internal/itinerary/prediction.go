package itinerary

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/internal/postgres"
)

// ListCompaniesToPredict returns the companies that have a predicted delay, or a worker on shift with a recent or
// upcoming itinerary.
func ListCompaniesToPredict(ctx context.Context, db postgres.Querier) ([]uuid.UUID, error) {
	// The margin of two days covers any difference between the company's and the database's time zone.
	rows, _ := db.Query(ctx, `
		SELECT company_id FROM itineraries WHERE predicted_delay_seconds IS NOT NULL
		UNION
		SELECT company_id FROM shifts sh
		WHERE ended_at IS NULL AND EXISTS (
			SELECT FROM itineraries i
			WHERE i.company_id = sh.company_id AND i.membership_id = sh.membership_id AND i.date >= sh.started_at::date - 2)`)
	companyIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, fmt.Errorf("list companies to predict: %w", err)
	}
	return companyIDs, nil
}

// LockPredictions returns the predictions of the existing itineraries among keys. It skips the ones that another
// transaction has locked.
func LockPredictions(ctx context.Context, tx pgx.Tx, keys []Key) ([]Prediction, error) {
	rows, _ := tx.Query(ctx, `
		SELECT company_id, membership_id, date, COALESCE(predicted_delay_seconds, 0), is_delay_alerted
		FROM itineraries
		WHERE (company_id, membership_id, date) IN (SELECT * FROM `+keysTable+`)
		FOR NO KEY UPDATE SKIP LOCKED`,
		getKeyColumns(keys)...)
	predictions, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Prediction])
	if err != nil {
		return nil, fmt.Errorf("lock predictions: %w", err)
	}
	return predictions, nil
}

// SavePredictions stores predictions that tx read with LockPredictions.
func SavePredictions(ctx context.Context, tx pgx.Tx, predictions []Prediction) error {
	batch := &pgx.Batch{}
	for _, p := range predictions {
		batch.Queue(`
			UPDATE itineraries SET predicted_delay_seconds = NULLIF($4, 0), is_delay_alerted = $5
			WHERE company_id = $1 AND membership_id = $2 AND date = $3`,
			p.CompanyID, p.MembershipID, p.Date, p.DelaySeconds, p.IsAlerted)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("store predictions: %w", err)
	}
	return nil
}

// ClearOtherPredictions discards the predicted delays of a company's itineraries that are not in keptKeys, and returns
// those itineraries. IsAlerted stays, so a delay that spans a break makes one alert.
func ClearOtherPredictions(
	ctx context.Context, db postgres.Querier, companyID uuid.UUID, keptKeys []Key,
) ([]Key, error) {
	// NOT IN hashes keptKeys. With NOT EXISTS, outdated statistics cause a scan of keptKeys for each itinerary.
	rows, _ := db.Query(ctx, `
		UPDATE itineraries SET predicted_delay_seconds = NULL
		WHERE (company_id, membership_id, date) IN (
			SELECT company_id, membership_id, date FROM itineraries
			WHERE company_id = $4 AND predicted_delay_seconds IS NOT NULL
			  AND (membership_id, date) NOT IN (SELECT k.membership_id, k.date FROM `+keysTable+`)
			FOR NO KEY UPDATE SKIP LOCKED)
		RETURNING company_id, membership_id, date`,
		append(getKeyColumns(keptKeys), companyID)...)
	keys, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Key])
	if err != nil {
		return nil, fmt.Errorf("clear predictions: %w", err)
	}
	return keys, nil
}
