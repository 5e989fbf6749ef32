/** Entry N takes the database from `user_version` N to N + 1. Append new entries, and never change a released one. */
export const MIGRATIONS = [
    `
    CREATE TABLE photos (
        id TEXT PRIMARY KEY,
        captured_at TEXT NOT NULL,
        content_hash TEXT,
        record TEXT NOT NULL,
        unfinished_job_count INTEGER NOT NULL DEFAULT 0
    );
    CREATE INDEX photos_by_capture_time ON photos (captured_at, id);
    CREATE INDEX photos_by_content_hash ON photos (content_hash);

    CREATE TABLE drafts (
        photo_id TEXT PRIMARY KEY REFERENCES photos (id) ON DELETE CASCADE,
        stack TEXT NOT NULL
    );

    CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);

    CREATE TABLE presets (id TEXT PRIMARY KEY, name TEXT NOT NULL, params TEXT NOT NULL, created_at TEXT NOT NULL);

    CREATE TABLE ai_requests (
        id TEXT PRIMARY KEY,
        photo_id TEXT NOT NULL REFERENCES photos (id) ON DELETE CASCADE,
        kind TEXT NOT NULL,
        prompt TEXT,
        status TEXT NOT NULL,
        plan TEXT,
        rationale TEXT,
        created_at TEXT NOT NULL
    );
    CREATE INDEX ai_requests_by_photo ON ai_requests (photo_id);
    `,
    `
    ALTER TABLE ai_requests ADD COLUMN user_id TEXT;
    ALTER TABLE ai_requests ADD COLUMN masks TEXT NOT NULL DEFAULT '[]';
    ALTER TABLE ai_requests ADD COLUMN reference_image TEXT;
    `,
];
