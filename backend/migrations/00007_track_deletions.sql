-- +goose Up

-- Expired tracks whose points the retention job has yet to delete.
CREATE TABLE track_deletions (
    company_id       uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    shift_id         uuid NOT NULL,
    -- The time of the first remaining point, or NULL when none remains.
    next_recorded_at timestamptz,
    PRIMARY KEY (company_id, shift_id),
    FOREIGN KEY (company_id, shift_id) REFERENCES shifts ON DELETE CASCADE
);

CREATE INDEX track_deletions_by_time ON track_deletions (next_recorded_at);

-- +goose Down
DELETE FROM location_points WHERE (company_id, shift_id) IN (SELECT company_id, shift_id FROM track_deletions);
DROP TABLE track_deletions;
