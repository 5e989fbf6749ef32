-- Up Migration

-- An address can have several codes, one for each network that requested one. A row outlives its code, because the
-- limits on sending count rows. code_hash is NULL until the code is delivered, and again once it is used or replaced.
ALTER TABLE sign_in_codes DROP CONSTRAINT sign_in_codes_pkey;
ALTER TABLE sign_in_codes RENAME COLUMN attempt_count TO other_network_attempt_count;
ALTER TABLE sign_in_codes
    ADD COLUMN id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    ADD COLUMN network_hash text NOT NULL DEFAULT '',
    ADD COLUMN own_network_attempt_count integer NOT NULL DEFAULT 0,
    ADD COLUMN is_long boolean NOT NULL DEFAULT false,
    ADD COLUMN created_at timestamptz NOT NULL DEFAULT now(),
    ALTER COLUMN code_hash DROP NOT NULL;
CREATE INDEX ON sign_in_codes (address_hash);
CREATE INDEX ON sign_in_codes (network_hash);
