package itinerary

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/entitlement"
	"jornada/internal/postgres"
)

const (
	daysPerWeek = 7

	selectRecurrences = `
		SELECT company_id, membership_id, weekday, source_date, stop_templates, next_date, created_by FROM recurrences`

	// joinUngeneratedRecurrence pairs each itinerary key k with the recurrence r that has yet to add stops to it.
	joinUngeneratedRecurrence = `
		JOIN recurrences r USING (company_id, membership_id)
		WHERE r.weekday = extract(isodow FROM k.date) AND r.next_date <= k.date`
)

// Recurrence repeats the stops of a worker's SourceDate on one weekday. The JSON names are the columns of its table.
type Recurrence struct {
	CompanyID    uuid.UUID `json:"company_id"`
	MembershipID uuid.UUID `json:"membership_id"`
	// Weekday is 1 for Monday to 7 for Sunday.
	Weekday       int            `json:"weekday"`
	SourceDate    time.Time      `json:"source_date"`
	StopTemplates []StopTemplate `json:"stop_templates"`
	NextDate      time.Time      `json:"next_date"`
	CreatedBy     uuid.UUID      `json:"created_by"`
}

// RecurrenceAuthor is an admin on whose behalf itineraries are generated.
type RecurrenceAuthor struct {
	CompanyID    uuid.UUID
	MembershipID uuid.UUID
}

// NewRecurrence returns a recurrence whose first date is the first such weekday after the date of source.
func NewRecurrence(source Key, weekday int, templates []StopTemplate, createdBy uuid.UUID) *Recurrence {
	daysUntilFirst := (weekday-int(source.Date.Weekday())-1+daysPerWeek)%daysPerWeek + 1
	return &Recurrence{
		CompanyID:     source.CompanyID,
		MembershipID:  source.MembershipID,
		Weekday:       weekday,
		SourceDate:    source.Date,
		StopTemplates: templates,
		NextDate:      source.Date.AddDate(0, 0, daysUntilFirst),
		CreatedBy:     createdBy,
	}
}

// TakeOccurrences returns the ungenerated occurrences from fromDate to toDate, inclusive, and moves NextDate past toDate.
func (r *Recurrence) TakeOccurrences(fromDate, toDate time.Time) []Key {
	var keys []Key
	for ; !r.NextDate.After(toDate); r.NextDate = r.NextDate.AddDate(0, 0, daysPerWeek) {
		if !r.NextDate.Before(fromDate) {
			keys = append(keys, Key{CompanyID: r.CompanyID, MembershipID: r.MembershipID, Date: r.NextDate})
		}
	}
	return keys
}

// GetRepeatWeekdays returns the weekdays of the repeating route of which key is the source or an occurrence.
func GetRepeatWeekdays(ctx context.Context, db postgres.Querier, key Key) ([]int, error) {
	rows, _ := db.Query(ctx, `
		SELECT weekday FROM recurrences
		WHERE company_id = $1 AND membership_id = $2 AND source_date = (
			SELECT max(source_date) FROM recurrences
			WHERE company_id = $1 AND membership_id = $2
			  AND (source_date = $3 OR source_date < $3 AND weekday = extract(isodow FROM $3::date)))
		ORDER BY weekday`,
		key.CompanyID, key.MembershipID, key.Date)
	weekdays, err := pgx.CollectRows(rows, pgx.RowTo[int])
	if err != nil {
		return nil, fmt.Errorf("read repeat weekdays: %w", err)
	}
	return weekdays, nil
}

// ListUngeneratedKeys returns a company's existing itineraries to which a recurrence will add stops.
func ListUngeneratedKeys(ctx context.Context, db postgres.Querier, companyID uuid.UUID) ([]Key, error) {
	rows, _ := db.Query(ctx, `
		SELECT company_id, membership_id, k.date FROM itineraries k `+joinUngeneratedRecurrence+` AND company_id = $1`,
		companyID)
	keys, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Key])
	if err != nil {
		return nil, fmt.Errorf("list itineraries with ungenerated occurrences: %w", err)
	}
	return keys, nil
}

// ListUngeneratedTemplates returns the stops that a recurrence will add to each of keys. It omits the other keys.
func ListUngeneratedTemplates(ctx context.Context, db postgres.Querier, keys []Key) (map[Key][]StopTemplate, error) {
	type occurrence struct {
		Key
		StopTemplates []StopTemplate
	}
	rows, _ := db.Query(ctx, `
		SELECT k.company_id, k.membership_id, k.date, r.stop_templates FROM `+keysTable+joinUngeneratedRecurrence,
		getKeyColumns(keys)...)
	occurrences, err := pgx.CollectRows(rows, pgx.RowToStructByPos[occurrence])
	if err != nil {
		return nil, fmt.Errorf("list ungenerated occurrences: %w", err)
	}
	templatesByKey := make(map[Key][]StopTemplate, len(occurrences))
	for _, ungenerated := range occurrences {
		templatesByKey[ungenerated.Key] = ungenerated.StopTemplates
	}
	return templatesByKey, nil
}

// ListDueRecurrenceAuthors returns the authors of recurrences with an ungenerated occurrence up to toDate, in companies
// whose plan includes routes.
func ListDueRecurrenceAuthors(
	ctx context.Context, db postgres.Querier, toDate, now time.Time,
) ([]RecurrenceAuthor, error) {
	rows, _ := db.Query(ctx, `
		SELECT DISTINCT r.company_id, r.created_by
		FROM recurrences r
		JOIN companies c ON c.id = r.company_id
		WHERE r.next_date <= $1 AND get_effective_plan(c.plan, c.plan_expires_at, $2) = ANY($3)`,
		toDate, now, entitlement.ListPlansWithFeature(api.FeatureRoutes))
	authors, err := pgx.CollectRows(rows, pgx.RowToStructByPos[RecurrenceAuthor])
	if err != nil {
		return nil, fmt.Errorf("list due recurrences: %w", err)
	}
	return authors, nil
}

// LockDueRecurrences returns at most limit of an author's recurrences with an ungenerated occurrence up to toDate. It
// skips the ones that another transaction has locked.
func LockDueRecurrences(
	ctx context.Context, tx pgx.Tx, author RecurrenceAuthor, toDate time.Time, limit int,
) ([]*Recurrence, error) {
	return queryRecurrences(ctx, tx,
		selectRecurrences+` WHERE company_id = $1 AND created_by = $2 AND next_date <= $3 LIMIT $4 FOR UPDATE SKIP LOCKED`,
		author.CompanyID, author.MembershipID, toDate, limit)
}

// LockWorkerRecurrences returns every recurrence of a worker.
func LockWorkerRecurrences(ctx context.Context, tx pgx.Tx, companyID, membershipID uuid.UUID) ([]*Recurrence, error) {
	return queryRecurrences(ctx, tx,
		selectRecurrences+` WHERE company_id = $1 AND membership_id = $2 FOR UPDATE`, companyID, membershipID)
}

func queryRecurrences(ctx context.Context, tx pgx.Tx, sql string, args ...any) ([]*Recurrence, error) {
	rows, _ := tx.Query(ctx, sql, args...)
	recurrences, err := pgx.CollectRows(rows, pgx.RowToAddrOfStructByPos[Recurrence])
	if err != nil {
		return nil, fmt.Errorf("lock recurrences: %w", err)
	}
	return recurrences, nil
}

// SaveRecurrences inserts new recurrences and stores NextDate of existing ones.
func SaveRecurrences(ctx context.Context, tx pgx.Tx, recurrences []*Recurrence) error {
	if len(recurrences) == 0 {
		return nil
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO recurrences SELECT * FROM jsonb_populate_recordset(NULL::recurrences, $1)
		ON CONFLICT (company_id, membership_id, weekday) DO UPDATE SET next_date = excluded.next_date`,
		recurrences)
	if err != nil {
		return fmt.Errorf("store recurrences: %w", err)
	}
	return nil
}

// DeleteRecurrences deletes the recurrences on weekdays of the worker of key. It returns that worker's itineraries on
// those weekdays, after the date of key, that have pending generated stops.
func DeleteRecurrences(ctx context.Context, tx pgx.Tx, key Key, weekdays []int) ([]Key, error) {
	rows, _ := tx.Query(ctx, `
		WITH deleted AS (DELETE FROM recurrences WHERE company_id = $1 AND membership_id = $2 AND weekday = ANY($4))
		SELECT DISTINCT company_id, membership_id, date FROM stops
		WHERE company_id = $1 AND membership_id = $2 AND date > $3 AND extract(isodow FROM date)::integer = ANY($4)
		  AND is_recurring AND is_visible AND state = 'pending'`,
		key.CompanyID, key.MembershipID, key.Date, weekdays)
	keys, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Key])
	if err != nil {
		return nil, fmt.Errorf("delete recurrences: %w", err)
	}
	return keys, nil
}
