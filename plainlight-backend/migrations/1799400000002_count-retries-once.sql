-- Up Migration

-- The attempts at one request share a request_hash, and together count as one request.
ALTER TABLE quota_entries ADD COLUMN request_hash text NOT NULL DEFAULT gen_random_uuid();

CREATE FUNCTION count_charged_requests(owner_hash text) RETURNS integer AS $$
    SELECT count(DISTINCT request_hash)::integer FROM quota_entries
    WHERE address_hash = owner_hash AND is_charged AND expires_at > now();
$$ LANGUAGE sql;

DROP FUNCTION reserve_quota;

-- Returns the id of a new reservation, or NULL if it would exceed quota_limit. An attempt is a new request if its
-- attempt_hash is NULL, or if that request already has max_attempt_count entries.
-- The lock serializes concurrent calls for one owner_hash, across server instances.
CREATE FUNCTION reserve_quota(
    owner_hash text, attempt_hash text, quota_limit integer, max_attempt_count integer, lifetime interval
) RETURNS bigint AS $$
DECLARE
    request_count integer;
    attempt_count integer;
    entry_id bigint;
BEGIN
    PERFORM pg_advisory_xact_lock(hashtextextended(owner_hash, 0));
    SELECT count(DISTINCT request_hash), count(*) FILTER (WHERE request_hash = attempt_hash)
    INTO request_count, attempt_count
    FROM quota_entries WHERE address_hash = owner_hash AND expires_at > now();

    IF attempt_hash IS NULL OR attempt_count >= max_attempt_count THEN
        attempt_hash := gen_random_uuid();
        attempt_count := 0;
    END IF;
    IF attempt_count > 0 OR request_count < quota_limit THEN
        INSERT INTO quota_entries (address_hash, request_hash, expires_at)
        VALUES (owner_hash, attempt_hash, now() + lifetime)
        RETURNING id INTO entry_id;
    END IF;
    RETURN entry_id;
END;
$$ LANGUAGE plpgsql;

CREATE OR REPLACE FUNCTION charge_quota(owner_hash text, entry_id bigint, reset_at timestamptz) RETURNS integer AS $$
BEGIN
    PERFORM pg_advisory_xact_lock(hashtextextended(owner_hash, 0));
    UPDATE quota_entries SET is_charged = true, expires_at = reset_at WHERE id = entry_id;
    RETURN count_charged_requests(owner_hash);
END;
$$ LANGUAGE plpgsql;
