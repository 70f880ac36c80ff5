-- +goose Up

-- Every upload updates its shift. No index covers a column that an upload changes, and fillfactor leaves room in each
-- page, so those updates are heap-only (HOT).
CREATE TABLE shifts (
    company_id               uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    id                       uuid NOT NULL,
    membership_id            uuid NOT NULL,
    started_at               timestamptz NOT NULL,
    ended_at                 timestamptz,
    end_reason               text,
    state                    text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN ended_at IS NULL THEN 'active' WHEN end_reason IN ('inactivity', 'maxDuration') THEN 'autoEnded' ELSE 'ended' END
    ) STORED,
    breaks                   jsonb,
    distance_m               double precision NOT NULL DEFAULT 0,
    point_count              integer NOT NULL DEFAULT 0,
    last_recorded_at         timestamptz,
    last_lat                 double precision,
    last_lon                 double precision,
    last_accuracy_m          double precision,
    last_speed_mps           double precision,
    visits                   jsonb,
    device_status            jsonb,
    empty_upload_at          timestamptz,
    is_interruption_reported boolean NOT NULL DEFAULT false,
    is_corrected             boolean NOT NULL DEFAULT false,
    is_track_expired         boolean NOT NULL DEFAULT false,
    -- The remaining columns are derived from the ones above on every write, for queries that filter or sum by them.
    last_activity_at         timestamptz NOT NULL,
    is_on_break              boolean NOT NULL DEFAULT false,
    worked_seconds           integer, -- NULL while the shift is active
    break_seconds            integer, -- NULL while the shift is active
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, membership_id) REFERENCES memberships ON DELETE CASCADE
) WITH (fillfactor = 70);

CREATE UNIQUE INDEX shifts_active_membership ON shifts (company_id, membership_id) WHERE ended_at IS NULL;
CREATE INDEX shifts_membership_start ON shifts (company_id, membership_id, started_at);
CREATE INDEX shifts_company_start ON shifts (company_id, started_at);
CREATE INDEX shifts_retained_track ON shifts (company_id, started_at) WHERE NOT is_track_expired;

CREATE TABLE location_points (
    id          bigint GENERATED ALWAYS AS IDENTITY (CACHE 1000),
    company_id  uuid NOT NULL,
    shift_id    uuid NOT NULL,
    recorded_at timestamptz NOT NULL,
    lat         double precision NOT NULL,
    lon         double precision NOT NULL,
    accuracy_m  double precision NOT NULL,
    speed_mps   double precision,
    uploaded_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, shift_id, recorded_at)
);

-- location_points has no foreign key, which would cost one lookup a point. Points are inserted only under their
-- shift's row lock, and this trigger replaces ON DELETE CASCADE.
-- +goose StatementBegin
CREATE FUNCTION delete_shift_points() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM location_points WHERE company_id = OLD.company_id AND shift_id = OLD.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER shifts_delete_points AFTER DELETE ON shifts FOR EACH ROW EXECUTE FUNCTION delete_shift_points();

CREATE TABLE shift_corrections (
    company_id          uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    shift_id            uuid NOT NULL,
    id                  uuid NOT NULL,
    author_id           uuid NOT NULL,
    previous_started_at timestamptz,
    previous_ended_at   timestamptz,
    started_at          timestamptz NOT NULL,
    ended_at            timestamptz NOT NULL,
    reason              text NOT NULL,
    created_at          timestamptz NOT NULL,
    PRIMARY KEY (company_id, shift_id, id),
    FOREIGN KEY (company_id, shift_id) REFERENCES shifts ON DELETE CASCADE,
    FOREIGN KEY (company_id, author_id) REFERENCES memberships ON DELETE CASCADE
);

-- +goose Down
DROP TABLE shift_corrections, location_points, shifts;
DROP FUNCTION delete_shift_points;
