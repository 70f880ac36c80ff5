package itinerary

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/internal/apperror"
	"jornada/internal/postgres"
)

// Photo links a stop to an object in object storage.
type Photo struct {
	CompanyID uuid.UUID
	StopID    uuid.UUID
	// MembershipID is the worker who took the photo.
	MembershipID uuid.UUID
	Date         time.Time
	ObjectKey    string
}

// GetPhoto returns the photo of a stop, or a notFound error.
func GetPhoto(ctx context.Context, db postgres.Querier, companyID, stopID uuid.UUID) (Photo, error) {
	rows, _ := db.Query(ctx, `
		SELECT company_id, stop_id, membership_id, date, object_key FROM stop_photos
		WHERE company_id = $1 AND stop_id = $2`,
		companyID, stopID)
	photo, err := pgx.CollectOneRow(rows, pgx.RowToStructByPos[Photo])
	if errors.Is(err, pgx.ErrNoRows) {
		return photo, apperror.NewNotFound("photo of stop", stopID)
	}
	if err != nil {
		return photo, fmt.Errorf("read photo of stop %s: %w", stopID, err)
	}
	return photo, nil
}

// ReplacePhoto stores the photo of a locked stop and schedules the deletion of the previous one.
func ReplacePhoto(ctx context.Context, tx pgx.Tx, photo Photo, now time.Time) error {
	if _, err := deletePhotos(ctx, tx, `stop_id = $3`, photo.CompanyID, now, photo.StopID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx,
		`INSERT INTO stop_photos (company_id, stop_id, membership_id, date, object_key) VALUES ($1, $2, $3, $4, $5)`,
		photo.CompanyID, photo.StopID, photo.MembershipID, photo.Date, photo.ObjectKey)
	if err != nil {
		return fmt.Errorf("insert photo of stop %s: %w", photo.StopID, err)
	}
	return nil
}

// DeleteMemberPhotos deletes the photos that a worker took.
func DeleteMemberPhotos(ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID, now time.Time) error {
	_, err := deletePhotos(ctx, tx, `membership_id = $3`, companyID, now, membershipID)
	return err
}

// DeleteCompanyPhotos deletes a company's photos. It must precede the deletion of the company, whose cascade would
// leave their objects in storage.
func DeleteCompanyPhotos(ctx context.Context, tx pgx.Tx, companyID uuid.UUID, now time.Time) error {
	_, err := deletePhotos(ctx, tx, `true`, companyID, now)
	return err
}

// DeletePhotosBefore deletes the photos of a company's stops before date, in bounded batches.
func DeletePhotosBefore(ctx context.Context, db postgres.Querier, companyID uuid.UUID, date, now time.Time) error {
	const batchSize = 1000
	const condition = `stop_id = ANY (ARRAY(SELECT stop_id FROM stop_photos WHERE company_id = $1 AND date < $3 LIMIT $4))`
	for {
		deletedCount, err := deletePhotos(ctx, db, condition, companyID, now, date, batchSize)
		if err != nil || deletedCount < batchSize {
			return err
		}
	}
}

// deletePhotos deletes the rows of company $1 that meet condition, and schedules their objects' deletion at time $2.
func deletePhotos(ctx context.Context, db postgres.Querier, condition string, args ...any) (int64, error) {
	result, err := db.Exec(ctx, `
		WITH deleted AS (DELETE FROM stop_photos WHERE company_id = $1 AND `+condition+` RETURNING object_key)
		INSERT INTO object_deletions (object_key, due_at) SELECT object_key, $2 FROM deleted`,
		args...)
	if err != nil {
		return 0, fmt.Errorf("delete photos: %w", err)
	}
	return result.RowsAffected(), nil
}
