// What a backup asks of the photos table. A row is `{photo, userFields, isBackedUp}`, where `userFields` is the text of
// everything that a user can change in a record.
import { parsePhotoRow } from './photoRows';

// Both repeat the index photos_changed_since_backup literally, or SQLite would not use it.
const USER_FIELDS = "json_array(state, is_favorite, album_ids, record ->> 'trashedAt', record ->> '$.editPaths[0]')";
const CHANGED_CONDITION = `state != 'purging' AND backed_up_fields IS NOT ${USER_FIELDS}`;

function selectBackupRows(database, clause, parameters) {
    const sql = `SELECT record, ${USER_FIELDS} AS userFields, backed_up_fields IS ${USER_FIELDS} AS isBackedUp
                 FROM photos WHERE state != 'purging' AND ${clause}`;
    return database.runQuery(async (connection) =>
        (await connection.getAllAsync(sql, parameters)).map((row) => ({
            photo: parsePhotoRow(row),
            userFields: row.userFields,
            isBackedUp: Boolean(row.isBackedUp),
        })),
    );
}

export function listBackupRows(database, { afterId, limit }) {
    return selectBackupRows(database, 'id > ? ORDER BY id LIMIT ?', [afterId, limit]);
}

export async function getBackupRow(database, photoId) {
    return (await selectBackupRows(database, 'id = ?', [photoId]))[0];
}

/** Takes an object from photo id to the `userFields` that the backup holds. */
export function markBackedUp(database, userFieldsById) {
    return database.runAsync(
        'UPDATE photos SET backed_up_fields = entry.value FROM json_each(?) AS entry WHERE photos.id = entry.key',
        [JSON.stringify(userFieldsById)],
    );
}

export async function countChangedPhotos(database) {
    return (await database.getFirstAsync(`SELECT count(*) AS count FROM photos WHERE ${CHANGED_CONDITION}`)).count;
}
