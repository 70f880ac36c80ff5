-- +goose Up
CREATE TABLE users (
    id                       uuid PRIMARY KEY,
    auth_subject             text NOT NULL UNIQUE,
    email                    text NOT NULL UNIQUE,
    display_name             text NOT NULL,
    language                 text NOT NULL DEFAULT 'en',
    distance_unit            text NOT NULL DEFAULT 'km',
    muted_notification_types text[] NOT NULL DEFAULT '{}',
    push_token               text,
    created_at               timestamptz NOT NULL
);

CREATE TABLE companies (
    id              uuid PRIMARY KEY,
    name            text NOT NULL,
    time_zone       text NOT NULL,
    plan            text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'pro', 'enterprise')),
    plan_expires_at timestamptz,
    created_at      timestamptz NOT NULL
);

CREATE TABLE memberships (
    company_id        uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    id                uuid NOT NULL,
    user_id           uuid REFERENCES users ON DELETE SET NULL,
    role              text NOT NULL CHECK (role IN ('admin', 'worker')),
    status            text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
    display_name      text NOT NULL,
    invite_code       text,
    invite_expires_at timestamptz,
    PRIMARY KEY (company_id, id)
);

CREATE UNIQUE INDEX memberships_active_user ON memberships (user_id) WHERE status = 'active';

-- +goose Down
DROP TABLE memberships, companies, users;
