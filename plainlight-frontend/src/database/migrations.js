import { moveRowsToFiles } from './moveRowsToFiles';

const CREATE_TABLES_SQL = `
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
`;

const ADD_AI_COLUMNS_SQL = `
    ALTER TABLE ai_requests ADD COLUMN user_id TEXT;
    ALTER TABLE ai_requests ADD COLUMN masks TEXT NOT NULL DEFAULT '[]';
    ALTER TABLE ai_requests ADD COLUMN reference_image TEXT;
`;

const INDEX_PHOTOS_SQL = `
    DROP TABLE drafts;
    DROP TABLE settings;
    DROP TABLE presets;
    DROP INDEX photos_by_capture_time;

    CREATE TABLE index_state (is_complete INTEGER NOT NULL, checked_at TEXT, latest_launch_at TEXT);
    INSERT INTO index_state (is_complete) SELECT EXISTS (SELECT 1 FROM photos);

    ALTER TABLE photos ADD COLUMN state TEXT;
    ALTER TABLE photos ADD COLUMN local_date TEXT;
    ALTER TABLE photos ADD COLUMN is_favorite INTEGER;
    ALTER TABLE photos ADD COLUMN is_edited INTEGER;
    ALTER TABLE photos ADD COLUMN is_raw INTEGER;
    ALTER TABLE photos ADD COLUMN album_ids TEXT NOT NULL DEFAULT '[]';
    ALTER TABLE photos ADD COLUMN search_text TEXT NOT NULL DEFAULT '';
    ALTER TABLE photos ADD COLUMN is_file_current INTEGER NOT NULL DEFAULT 0;

    DELETE FROM photos WHERE CASE WHEN json_valid(record) THEN record ->> 'state' IS NULL ELSE true END;
    UPDATE photos SET
        state = record ->> 'state',
        local_date = coalesce(substr(record ->> '$.exif.localTime', 1, 10), date(captured_at, 'localtime')),
        is_favorite = record ->> 'favorite',
        is_edited = record ->> 'isEdited',
        is_raw = record ->> 'format' = 'raw';

    CREATE INDEX photos_in_library
        ON photos (local_date, captured_at, id, search_text, is_favorite, is_edited, is_raw) WHERE state = 'active';
    CREATE INDEX photos_by_date ON photos (local_date, is_favorite, is_edited, is_raw) WHERE state = 'active';
    CREATE INDEX photos_in_albums
        ON photos (local_date, captured_at, id, album_ids) WHERE state = 'active' AND album_ids != '[]';
    CREATE INDEX photos_in_bin ON photos (record ->> 'trashedAt', captured_at, id) WHERE state = 'trashed';
    CREATE INDEX photos_in_quarantine ON photos (id) WHERE state = 'quarantined';
    CREATE INDEX photos_being_purged ON photos (id) WHERE state = 'purging';
    CREATE INDEX photos_with_stale_files ON photos (id) WHERE NOT is_file_current;
    CREATE INDEX photos_with_stale_thumbnails ON photos (id) WHERE record ->> 'isThumbnailStale';
    CREATE INDEX photos_with_pending_saves ON photos (id) WHERE record ->> 'isSystemSavePending';
    CREATE INDEX photos_with_damaged_edits ON photos (id) WHERE record ->> 'isEditDamaged';
    CREATE INDEX photos_by_metadata_version ON photos (coalesce(record ->> 'metadataVersion', 1));
    CREATE INDEX shots_by_statistics ON photos (
        substr(local_date, 1, 7), record ->> 'aspect', record ->> 'format',
        record ->> '$.exif.focalMm', record ->> '$.exif.focal35Mm'
    ) WHERE record ->> 'source' = 'camera' AND state IN ('active', 'trashed');
`;

const TRACK_BACKUPS_SQL = `
    ALTER TABLE photos ADD COLUMN backed_up_fields TEXT;
    CREATE INDEX photos_changed_since_backup ON photos (id) WHERE state != 'purging' AND backed_up_fields IS NOT
        json_array(state, is_favorite, album_ids, record ->> 'trashedAt', record ->> '$.editPaths[0]');
`;

/**
 * Entry N takes the database from `user_version` N to N + 1. Append new entries, and never change a released one.
 * `writeFiles(connection, files)` runs before the transaction of `sql`, and again if that does not commit.
 */
export const MIGRATIONS = [
    { sql: CREATE_TABLES_SQL },
    { sql: ADD_AI_COLUMNS_SQL },
    { writeFiles: moveRowsToFiles, sql: INDEX_PHOTOS_SQL },
    { sql: TRACK_BACKUPS_SQL },
];
