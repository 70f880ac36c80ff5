-- +goose Up
CREATE TABLE places (
    company_id       uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    id               uuid NOT NULL,
    name             text NOT NULL,
    address          text NOT NULL,
    -- name and address without accents or case, for sorting and search.
    folded_name      text COLLATE "C" NOT NULL,
    folded_address   text COLLATE "C" NOT NULL,
    lat              double precision NOT NULL,
    lon              double precision NOT NULL,
    radius_m         integer NOT NULL CHECK (radius_m BETWEEN 50 AND 2000),
    -- The bounding box of the circle.
    south            double precision NOT NULL,
    west             double precision NOT NULL,
    north            double precision NOT NULL,
    east             double precision NOT NULL,
    alert_on_arrival boolean NOT NULL,
    contact_phone    text NOT NULL DEFAULT '',
    access_notes     text NOT NULL DEFAULT '',
    -- False for a place that a stop import created: it is outside the Places list and its limit.
    is_listed        boolean NOT NULL DEFAULT true,
    archived_at      timestamptz,
    PRIMARY KEY (company_id, id)
);

CREATE INDEX places_by_name ON places (company_id, is_listed, folded_name, id) WHERE archived_at IS NULL;
-- Without statistics, the planner takes any index that starts with company_id for any query of a company.
CREATE INDEX places_by_address ON places (folded_address, company_id) WHERE archived_at IS NULL;
CREATE INDEX places_with_alert_by_bounds ON places (company_id, south, west, north, east)
    WHERE alert_on_arrival AND archived_at IS NULL;

CREATE TABLE itineraries (
    company_id              uuid NOT NULL,
    membership_id           uuid NOT NULL,
    date                    date NOT NULL,
    id                      uuid NOT NULL DEFAULT gen_random_uuid(),
    version                 integer NOT NULL DEFAULT 0,
    created_by              uuid NOT NULL,
    -- The largest delay among the stops at risk; null when no stop is at risk.
    predicted_delay_seconds integer,
    -- True from a latePredicted alert until the worker is back on schedule.
    is_delay_alerted        boolean NOT NULL DEFAULT false,
    PRIMARY KEY (company_id, membership_id, date),
    FOREIGN KEY (company_id, membership_id) REFERENCES memberships ON DELETE CASCADE
);

CREATE INDEX itineraries_at_risk ON itineraries (company_id) WHERE predicted_delay_seconds IS NOT NULL;

CREATE TABLE stops (
    company_id              uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    id                      uuid NOT NULL,
    -- The worker whose itinerary shows the stop.
    membership_id           uuid NOT NULL,
    date                    date NOT NULL,
    place_id                uuid NOT NULL,
    seq                     integer NOT NULL,
    due_at                  timestamptz NOT NULL,
    state                   text NOT NULL DEFAULT 'pending'
        CHECK (state IN ('pending', 'arrived', 'done', 'late', 'missed', 'failed')),
    arrived_at              timestamptz,
    left_at                 timestamptz,
    done_at                 timestamptz,
    failure_reason          text,
    instructions            text NOT NULL DEFAULT '',
    note                    text NOT NULL DEFAULT '',
    -- Every worker that the stop was assigned to, the current one last. Each may hold an offline outcome.
    assigned_membership_ids uuid[] NOT NULL,
    is_recurring            boolean NOT NULL DEFAULT false,
    is_removed              boolean NOT NULL DEFAULT false,
    -- An outcome counts even if an admin removed the stop. Reads filter on this column.
    is_visible              boolean NOT NULL GENERATED ALWAYS AS (NOT is_removed OR done_at IS NOT NULL) STORED,
    -- Null until the stop is reached. The interval equals itinerary.LateTolerance.
    is_on_time              boolean GENERATED ALWAYS AS (
        LEAST(arrived_at, CASE WHEN state = 'done' THEN done_at END) - due_at <= interval '10 minutes'
    ) STORED,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, membership_id, date) REFERENCES itineraries ON DELETE CASCADE,
    FOREIGN KEY (company_id, place_id) REFERENCES places ON DELETE CASCADE
);

CREATE INDEX stops_by_itinerary ON stops (company_id, membership_id, date);
CREATE INDEX stops_by_date ON stops (company_id, date, membership_id);
CREATE INDEX stops_by_place ON stops (place_id, company_id);
CREATE INDEX stops_unreached_by_due_time ON stops (state, due_at) WHERE state IN ('pending', 'late') AND is_visible;

-- A worker has at most one repeating route on each weekday. The rows of one route share their source_date.
CREATE TABLE recurrences (
    company_id     uuid NOT NULL,
    membership_id  uuid NOT NULL,
    weekday        integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
    source_date    date NOT NULL,
    -- An array of itinerary.StopTemplate.
    stop_templates jsonb NOT NULL,
    -- The first date on this weekday that has no generated stops yet.
    next_date      date NOT NULL,
    created_by     uuid NOT NULL,
    PRIMARY KEY (company_id, membership_id, weekday),
    FOREIGN KEY (company_id, membership_id) REFERENCES memberships ON DELETE CASCADE
);

CREATE INDEX recurrences_by_next_date ON recurrences (next_date);

-- The fields of a company's routing.Estimator.
CREATE TABLE estimators (
    company_id           uuid PRIMARY KEY REFERENCES companies ON DELETE CASCADE,
    pace                 interval NOT NULL,
    default_service_time interval NOT NULL
);

CREATE TABLE service_times (
    company_id   uuid NOT NULL REFERENCES estimators ON DELETE CASCADE,
    place_id     uuid NOT NULL,
    service_time interval NOT NULL,
    PRIMARY KEY (company_id, place_id)
);

CREATE TABLE stop_photos (
    company_id    uuid NOT NULL,
    stop_id       uuid NOT NULL,
    -- The worker who took the photo.
    membership_id uuid NOT NULL,
    date          date NOT NULL,
    object_key    text NOT NULL,
    PRIMARY KEY (company_id, stop_id),
    FOREIGN KEY (company_id, stop_id) REFERENCES stops ON DELETE CASCADE
);

CREATE INDEX stop_photos_by_date ON stop_photos (company_id, date);

-- Objects to delete from object storage. The rows outlive their company, so the table has no foreign key.
CREATE TABLE object_deletions (
    object_key text PRIMARY KEY,
    due_at     timestamptz NOT NULL
);

CREATE INDEX object_deletions_by_due_time ON object_deletions (due_at);

-- +goose Down
DROP TABLE object_deletions, stop_photos, service_times, estimators, recurrences, stops, itineraries, places;
