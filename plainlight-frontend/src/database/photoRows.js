// The rows of the photos table. Each holds a photo's whole record, and the columns that lists are queried by.
import isEqual from 'lodash/isEqual';
import { getLocalDate } from '../utilities/localDate';
import { parseStoredJson } from '../utilities/parseStoredJson';
import { DamagedDatabaseError } from './createDatabase';
import { buildSearchText } from './searchText';

const PHOTO_STATES = ['importing', 'active', 'trashed', 'quarantined', 'purging'];

const COLUMN_GETTERS = {
    state: (photo) => photo.state,
    captured_at: (photo) => photo.capturedAt,
    local_date: getLocalDate,
    is_favorite: (photo) => photo.favorite,
    is_edited: (photo) => photo.isEdited,
    is_raw: (photo) => photo.format === 'raw',
    album_ids: (photo) => JSON.stringify(photo.albumIds),
    search_text: buildSearchText,
};
const LISTING_COLUMNS = Object.keys(COLUMN_GETTERS);
const WRITTEN_COLUMNS = ['record', 'content_hash', 'is_file_current', ...LISTING_COLUMNS];

// One statement for any number of records, so a batch commits whole without a transaction on the shared connection.
const UPSERT_SQL = `
    INSERT INTO photos (id, ${WRITTEN_COLUMNS.join(', ')})
    SELECT key, ${WRITTEN_COLUMNS.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${WRITTEN_COLUMNS.map((name) => `${name} = excluded.${name}`).join(', ')}`;

/** Takes a JSON array of ids as its parameter. */
export const ID_LIST_CONDITION = 'id IN (SELECT value FROM json_each(?))';

/** Returns undefined for a damaged record. */
export function parsePhotoRecord(text) {
    const photo = parseStoredJson(text);
    const isValid =
        PHOTO_STATES.includes(photo?.state) &&
        [photo.id, photo.fileUri].every((value) => typeof value === 'string') &&
        !Number.isNaN(Date.parse(photo.capturedAt)) &&
        Boolean(photo.exif);
    return isValid ? { albumIds: [], ...photo } : undefined;
}

export function parsePhotoRow({ record }) {
    const photo = parsePhotoRecord(record);
    if (!photo) {
        throw new DamagedDatabaseError('A row of the photos table holds an invalid record');
    }
    return photo;
}

function listColumnValues(photo) {
    return Object.values(COLUMN_GETTERS).map((getValue) => getValue(photo));
}

/** Tells whether two versions of a record are in the same lists, at the same positions. */
export function hasSameListingColumns(firstPhoto, secondPhoto) {
    return isEqual(listColumnValues(firstPhoto), listColumnValues(secondPhoto));
}

export function selectPhotos(database, clause, parameters = []) {
    return database.runQuery(async (connection) =>
        (await connection.getAllAsync(`SELECT record FROM photos ${clause}`, parameters)).map(parsePhotoRow),
    );
}

export async function selectPhotoIds(database, clause, parameters = []) {
    // One JSON value crosses from native code much faster than thousands of rows.
    const sql = `SELECT json_group_array(id) AS ids FROM (SELECT id FROM photos ${clause})`;
    return JSON.parse((await database.getFirstAsync(sql, parameters)).ids);
}

export function getPhotoRows(database, photoIds) {
    return selectPhotos(database, `WHERE ${ID_LIST_CONDITION}`, [JSON.stringify(photoIds)]);
}

export function findPhotoRowsByHash(database, contentHash) {
    return selectPhotos(database, 'WHERE content_hash = ?', [contentHash]);
}

/** `isFileCurrent` tells whether the record files of `photos` already hold these records. */
export function writePhotoRows(database, photos, { isFileCurrent }) {
    const entries = photos.map((photo) => [
        photo.id,
        [photo, photo.contentHash, isFileCurrent, ...listColumnValues(photo)],
    ]);
    return database.runAsync(UPSERT_SQL, [JSON.stringify(Object.fromEntries(entries))]);
}

export function markFilesCurrent(database, photoIds) {
    return database.runAsync(`UPDATE photos SET is_file_current = 1 WHERE ${ID_LIST_CONDITION}`, [
        JSON.stringify(photoIds),
    ]);
}

export function deletePhotoRows(database, photoIds) {
    return database.runAsync(`DELETE FROM photos WHERE ${ID_LIST_CONDITION}`, [JSON.stringify(photoIds)]);
}

export async function getUnfinishedJobCount(database, photoId) {
    const row = await database.getFirstAsync('SELECT unfinished_job_count FROM photos WHERE id = ?', [photoId]);
    return row?.unfinished_job_count ?? 0;
}

export function setUnfinishedJobCount(database, photoId, jobCount) {
    return database.runAsync('UPDATE photos SET unfinished_job_count = ? WHERE id = ?', [jobCount, photoId]);
}
