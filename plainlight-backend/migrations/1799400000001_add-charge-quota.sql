-- Up Migration

-- Charges a reservation, and returns the number of charged, unexpired entries of owner_hash.
-- The lock makes each of several concurrent calls count the ones before it.
CREATE FUNCTION charge_quota(owner_hash text, entry_id bigint, reset_at timestamptz) RETURNS integer AS $$
BEGIN
    PERFORM pg_advisory_xact_lock(hashtextextended(owner_hash, 0));
    UPDATE quota_entries SET is_charged = true, expires_at = reset_at WHERE id = entry_id;
    RETURN (SELECT count(*) FROM quota_entries WHERE address_hash = owner_hash AND is_charged AND expires_at > now());
END;
$$ LANGUAGE plpgsql;

-- Down Migration

DROP FUNCTION charge_quota;
