-- Up Migration

-- The limits on sending count the codes of a mailbox, which all of its aliases deliver to. The mailbox of an existing
-- row is unknown, but its hash equals address_hash unless the address is an alias.
ALTER TABLE sign_in_codes ADD COLUMN mailbox_hash text NOT NULL DEFAULT '';
UPDATE sign_in_codes SET mailbox_hash = address_hash;
CREATE INDEX ON sign_in_codes (mailbox_hash);
