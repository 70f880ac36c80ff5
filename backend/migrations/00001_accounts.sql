-- +goose Up
CREATE TABLE users (
    id                       uuid PRIMARY KEY,
    -- The opaque "sub" claim of the user's session tokens.
    auth_subject             text NOT NULL UNIQUE,
    email                    text NOT NULL UNIQUE,
    display_name             text NOT NULL,
    language                 text NOT NULL DEFAULT 'en',
    distance_unit            text NOT NULL DEFAULT 'km',
    muted_notification_types text[] NOT NULL DEFAULT '{}',
    push_token               text,
    created_at               timestamptz NOT NULL
);

-- A push token can exceed the size limit of a B-tree entry.
CREATE INDEX users_push_token ON users USING hash (push_token);

CREATE TABLE provider_identities (
    issuer  text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (issuer, subject)
);

CREATE INDEX provider_identities_user ON provider_identities (user_id);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_expiry ON sessions (expires_at);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    language      text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    is_used       boolean NOT NULL DEFAULT false,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE provider_nonces (
    nonce      text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- Fixed-window counters that every replica shares.
CREATE TABLE rate_limits (
    key_hash    bytea PRIMARY KEY,
    event_count integer NOT NULL,
    expires_at  timestamptz NOT NULL
);

CREATE TABLE companies (
    id              uuid PRIMARY KEY,
    name            text NOT NULL,
    time_zone       text NOT NULL,
    plan            text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'pro', 'enterprise')),
    plan_expires_at timestamptz,
    -- After a downgrade, the history window of grace_plan limits deletion until grace_ends_at.
    grace_plan      text NOT NULL DEFAULT 'free' CHECK (grace_plan IN ('free', 'pro', 'enterprise')),
    grace_ends_at   timestamptz,
    created_at      timestamptz NOT NULL
);

-- The SQL form of entitlement.Subscription.GetEffectivePlan, for queries that span companies.
CREATE FUNCTION get_effective_plan(plan text, plan_expires_at timestamptz, now timestamptz) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    AS 'SELECT CASE WHEN plan_expires_at <= now THEN ''free'' ELSE plan END';

CREATE TABLE memberships (
    company_id        uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    id                uuid NOT NULL,
    user_id           uuid REFERENCES users ON DELETE SET NULL,
    role              text NOT NULL CHECK (role IN ('admin', 'worker')),
    status            text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
    display_name      text NOT NULL,
    -- display_name without accents and case, for search and ordering.
    folded_name       text COLLATE "C" NOT NULL DEFAULT '',
    -- The code outlives its use, so that a second use is reported as expired instead of unknown.
    invite_code       text,
    invite_expires_at timestamptz,
    joined_at         timestamptz,
    removed_at        timestamptz,
    PRIMARY KEY (company_id, id)
);

CREATE UNIQUE INDEX memberships_active_user ON memberships (user_id) WHERE status = 'active';
CREATE UNIQUE INDEX memberships_invite_code ON memberships (invite_code) WHERE invite_code IS NOT NULL;
CREATE INDEX memberships_user ON memberships (user_id);
CREATE INDEX memberships_by_name ON memberships (company_id, status, role, folded_name, id);

-- The key has no company_id, because a receipt is unique across companies.
CREATE TABLE receipts (
    subscription_id text PRIMARY KEY,
    company_id      uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    created_at      timestamptz NOT NULL
);

CREATE INDEX receipts_company ON receipts (company_id);

CREATE TABLE support_tickets (
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    id         uuid NOT NULL,
    author_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subject    text NOT NULL,
    body       text NOT NULL,
    created_at timestamptz NOT NULL,
    -- The time of the next attempt to email the ticket; null once it is sent.
    mail_due_at timestamptz,
    PRIMARY KEY (company_id, id)
);

CREATE INDEX support_tickets_author ON support_tickets (author_id);
CREATE INDEX support_tickets_mail_due ON support_tickets (mail_due_at) WHERE mail_due_at IS NOT NULL;

-- +goose Down
DROP FUNCTION get_effective_plan;
DROP TABLE support_tickets, receipts, memberships, companies, rate_limits, provider_nonces, sign_in_codes, sessions,
    provider_identities, users;
