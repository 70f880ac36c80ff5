-- +goose Up
CREATE TABLE alerts (
    company_id         uuid NOT NULL,
    id                 uuid NOT NULL,
    membership_id      uuid NOT NULL,
    type               text NOT NULL,
    category           text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN type IN ('shiftStart', 'shiftEnd') THEN 'shifts' WHEN type = 'arrival' THEN 'arrivals' ELSE 'problems' END
    ) STORED,
    -- Identifies the event among the worker's events of this type, so that it is stored once.
    deduplication_key  text NOT NULL,
    -- The time of the event, not of its upload.
    created_at         timestamptz NOT NULL,
    read_at            timestamptz,
    shift_id           uuid,
    place_id           uuid,
    stop_id            uuid,
    -- The due time that a late or latePredicted alert refers to. An admin may move the stop's own due time later.
    due_at             timestamptz,
    delay_seconds      integer,
    failure_reason     text,
    interruption_cause text,
    PRIMARY KEY (company_id, id),
    UNIQUE (company_id, membership_id, type, deduplication_key),
    FOREIGN KEY (company_id, membership_id) REFERENCES memberships ON DELETE CASCADE
);

CREATE INDEX alerts_by_time ON alerts (company_id, created_at, id);
CREATE INDEX alerts_by_category ON alerts (company_id, category, created_at, id);
CREATE INDEX alerts_unread ON alerts (company_id, category) WHERE read_at IS NULL;

CREATE TABLE notifications (
    company_id              uuid NOT NULL,
    id                      uuid NOT NULL,
    recipient_membership_id uuid NOT NULL,
    -- The worker concerned.
    membership_id           uuid NOT NULL,
    alert_id                uuid,
    type                    text NOT NULL,
    title                   text NOT NULL,
    body                    text NOT NULL,
    date                    date,
    created_at              timestamptz NOT NULL,
    attempt_count           integer NOT NULL DEFAULT 0,
    -- Null once the sender accepted the notification or the attempts ran out.
    next_attempt_at         timestamptz,
    -- Set for a late alert until an admin's phone fetches it or it is emailed.
    email_due_at            timestamptz,
    delivered_at            timestamptz,
    PRIMARY KEY (company_id, recipient_membership_id, id),
    FOREIGN KEY (company_id, recipient_membership_id) REFERENCES memberships ON DELETE CASCADE,
    FOREIGN KEY (company_id, alert_id) REFERENCES alerts ON DELETE CASCADE
);

CREATE INDEX notifications_undelivered ON notifications (company_id, recipient_membership_id, created_at)
    WHERE delivered_at IS NULL AND type <> 'arrival';
CREATE INDEX notifications_undelivered_arrivals ON notifications (company_id, recipient_membership_id, created_at)
    WHERE delivered_at IS NULL AND type = 'arrival';
CREATE INDEX notifications_to_send ON notifications (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX notifications_to_email ON notifications (email_due_at) WHERE email_due_at IS NOT NULL;
CREATE INDEX notifications_by_alert ON notifications (company_id, alert_id);
CREATE INDEX notifications_by_time ON notifications (created_at);

-- The time of the last late-alert email to each admin.
CREATE TABLE late_emails (
    company_id    uuid NOT NULL,
    membership_id uuid NOT NULL,
    sent_at       timestamptz NOT NULL,
    PRIMARY KEY (company_id, membership_id),
    FOREIGN KEY (company_id, membership_id) REFERENCES memberships ON DELETE CASCADE
);

-- +goose Down
DROP TABLE late_emails, notifications, alerts;
