-- +goose Up

-- A row marks every alert of its company up to last_alert_id as read. Alert IDs ascend in the order of insertion.
CREATE TABLE alert_read_marks (
    company_id    uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    last_alert_id uuid NOT NULL,
    read_at       timestamptz NOT NULL,
    PRIMARY KEY (company_id, last_alert_id)
);

DROP INDEX alerts_unread;
CREATE INDEX alerts_unread ON alerts (company_id, id) WHERE read_at IS NULL;
CREATE INDEX alerts_unread_problems ON alerts (company_id, id) WHERE read_at IS NULL AND category = 'problems';

-- +goose Down
UPDATE alerts a
SET read_at = (SELECT min(read_at) FROM alert_read_marks WHERE company_id = a.company_id AND last_alert_id >= a.id)
WHERE read_at IS NULL;

DROP INDEX alerts_unread, alerts_unread_problems;
CREATE INDEX alerts_unread ON alerts (company_id, category) WHERE read_at IS NULL;
DROP TABLE alert_read_marks;
