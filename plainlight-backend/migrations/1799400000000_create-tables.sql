-- Up Migration

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    address text NOT NULL UNIQUE,
    is_member boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
    address_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- The column layout is rate-limiter-flexible's.
CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);

-- An entry starts as a reservation that expires within seconds, so a killed server costs no quota.
-- On success it is charged, and then expires at the daily reset. Entries are keyed by address_hash
-- instead of user_id, so that deleting and recreating an account does not refill the quota.
CREATE TABLE quota_entries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    address_hash text NOT NULL,
    is_charged boolean NOT NULL DEFAULT false,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON quota_entries (address_hash);

-- Returns the id of a new reservation, or NULL if quota_limit unexpired entries exist.
-- The lock serializes concurrent calls for one owner_hash, across server instances.
CREATE FUNCTION reserve_quota(owner_hash text, quota_limit integer, lifetime interval) RETURNS bigint AS $$
DECLARE
    entry_id bigint;
BEGIN
    PERFORM pg_advisory_xact_lock(hashtextextended(owner_hash, 0));
    IF (SELECT count(*) FROM quota_entries WHERE address_hash = owner_hash AND expires_at > now()) < quota_limit THEN
        INSERT INTO quota_entries (address_hash, expires_at) VALUES (owner_hash, now() + lifetime)
        RETURNING id INTO entry_id;
    END IF;
    RETURN entry_id;
END;
$$ LANGUAGE plpgsql;

-- Down Migration

DROP FUNCTION reserve_quota;
DROP TABLE quota_entries, rate_limits, sign_in_codes, sessions, users;
