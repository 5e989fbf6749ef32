// What a launch asks. Each list has a partial index, so its cost does not grow with the library.
import { selectPhotoIds } from './photoRows';

/** Resolves to `{checkedAt, latestLaunchAt, estimatedPhotoCount}`. The times are null in a new database. */
export function readIndexState(database) {
    return database.getFirstAsync(
        `SELECT checked_at AS checkedAt, latest_launch_at AS latestLaunchAt,
            (SELECT coalesce(max(rowid), 0) FROM photos) AS estimatedPhotoCount
         FROM index_state`,
    );
}

/** Keeps the latest time that the clock has shown at a launch, which a clock that is set back does not lower. */
export function recordLaunchTime(database, time) {
    return database.runAsync("UPDATE index_state SET latest_launch_at = max(coalesce(latest_launch_at, ''), ?)", [
        time,
    ]);
}

export function recordCheckTime(database, time) {
    return database.runAsync('UPDATE index_state SET checked_at = ?', [time]);
}

export function listPurgingIds(database) {
    return selectPhotoIds(database, "WHERE state = 'purging'");
}

export function listIdsTrashedBy(database, time) {
    return selectPhotoIds(database, "WHERE state = 'trashed' AND record ->> 'trashedAt' <= ?", [time]);
}

/** Lists the photos that were trashed under a slow clock, if `time` shows that it has caught up. */
export function listIdsTrashedUnderSlowClock(database, time) {
    return selectPhotoIds(database, "WHERE state = 'trashed' AND record ->> 'clockSlowUntil' <= ?", [time]);
}

export function listIdsWithStaleThumbnails(database) {
    return selectPhotoIds(database, "WHERE record ->> 'isThumbnailStale' AND state != 'quarantined' ORDER BY id DESC");
}

export function listIdsWithStaleFiles(database) {
    return selectPhotoIds(database, 'WHERE NOT is_file_current ORDER BY id DESC');
}

export function listIdsBelowMetadataVersion(database, metadataVersion) {
    return selectPhotoIds(database, "WHERE coalesce(record ->> 'metadataVersion', 1) < ?", [metadataVersion]);
}

/** Returns those of `photoIds` that have no row. */
export async function filterUnindexedIds(database, photoIds) {
    const sql = 'SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM photos WHERE photos.id = value)';
    return (await database.getAllAsync(sql, [JSON.stringify(photoIds)])).map((row) => row.value);
}
