// What the screens ask of the photos table. A query is `{state?, filter?, albumId?, searchText?}`, and `{}` is the
// whole Library. Conditions repeat those of the partial indexes literally, or SQLite would not use them.
import { getLocalDate } from '../utilities/localDate';
import { ID_LIST_CONDITION, selectPhotoIds, selectPhotos } from './photoRows';
import { parseSearchTerms } from './searchText';

const FILTER_CONDITIONS = { edited: 'is_edited', raw: 'is_raw', favorites: 'is_favorite' };
const NEWEST_FIRST = 'local_date DESC, captured_at DESC, id DESC';
const LISTS_BY_STATE = {
    active: { condition: "state = 'active'", order: NEWEST_FIRST },
    trashed: { condition: "state = 'trashed'", order: "record ->> 'trashedAt' DESC, captured_at DESC, id DESC" },
    quarantined: { condition: "state = 'quarantined'", order: 'id DESC' },
};

function buildTermCondition({ words, datePatterns }) {
    const textCondition = words.map(() => 'instr(search_text, ?)').join(' AND ');
    const alternatives = [...datePatterns.map(() => 'local_date GLOB ?'), textCondition];
    return [`(${alternatives.join(' OR ')})`, ...datePatterns, ...words];
}

/** `query.photoIds` limits the list to those photos. `extraCondition` is SQL followed by its parameters. */
function buildClauses({ state = 'active', filter, albumId, searchText = '', photoIds }, extraCondition) {
    const conditions = [
        [LISTS_BY_STATE[state].condition],
        filter in FILTER_CONDITIONS && [FILTER_CONDITIONS[filter]],
        albumId && ["album_ids != '[]' AND instr(album_ids, ?)", JSON.stringify(albumId)],
        photoIds && [ID_LIST_CONDITION, JSON.stringify(photoIds)],
        ...parseSearchTerms(searchText).map(buildTermCondition),
        extraCondition,
    ].filter(Boolean);
    // Both partial indexes fit an album's query, and SQLite has no statistics to tell which is smaller.
    const indexClause = albumId && !photoIds ? 'INDEXED BY photos_in_albums' : '';
    return {
        whereClause: `${indexClause} WHERE ${conditions.map(([sql]) => sql).join(' AND ')}`,
        orderClause: `ORDER BY ${LISTS_BY_STATE[state].order}`,
        parameters: conditions.flatMap(([, ...parameters]) => parameters),
    };
}

export function createPhotoQueries(database) {
    function createRangeQuery(selectRows) {
        return (query = {}, { offset = 0, limit = -1 } = {}) => {
            const { whereClause, orderClause, parameters } = buildClauses(query);
            const clause = `${whereClause} ${orderClause} LIMIT ? OFFSET ?`;
            return selectRows(database, clause, [...parameters, limit, offset]);
        };
    }

    /** Resolves to `{date, count}` for each date that has photos, newest first. */
    async function countPhotosByDate(query) {
        const { whereClause, parameters } = buildClauses(query);
        const { dates } = await database.getFirstAsync(
            `SELECT json_group_array(json_object('date', local_date, 'count', count)) AS dates FROM (
                SELECT local_date, count(*) AS count FROM photos ${whereClause}
                GROUP BY local_date ORDER BY local_date DESC
             )`,
            parameters,
        );
        return JSON.parse(dates);
    }

    /** Resolves to the number of active photos of `query` that precede `photo`. */
    async function findPhotoIndex(query, photo) {
        const position = [getLocalDate(photo), photo.capturedAt, photo.id];
        const { whereClause, parameters } = buildClauses(query, [
            '(local_date, captured_at, id) > (?, ?, ?)',
            ...position,
        ]);
        return (await database.getFirstAsync(`SELECT count(*) AS count FROM photos ${whereClause}`, parameters)).count;
    }

    /** Resolves to `{albumId, count, coverPhotoId}` for each album with photos, among `photoIds` if given. */
    function summarizeAlbums({ photoIds } = {}) {
        // Beside max(), SQLite takes a bare column from the row that holds the maximum, so the cover is the newest.
        return database.getAllAsync(
            `SELECT album.value AS albumId, count(*) AS count, photos.id AS coverPhotoId, max(captured_at) AS capturedAt
             FROM photos INDEXED BY photos_in_albums, json_each(album_ids) AS album
             WHERE state = 'active' AND album_ids != '[]' ${photoIds ? `AND photos.${ID_LIST_CONDITION}` : ''}
             GROUP BY album.value`,
            photoIds ? [JSON.stringify(photoIds)] : [],
        );
    }

    /** Counts the camera's active and trashed shots, in groups of `{month, aspect, format, focalMm, focal35Mm, count}`. */
    function countShots() {
        return database.getAllAsync(
            `SELECT substr(local_date, 1, 7) AS month, record ->> 'aspect' AS aspect, record ->> 'format' AS format,
                record ->> '$.exif.focalMm' AS focalMm, record ->> '$.exif.focal35Mm' AS focal35Mm, count(*) AS count
             FROM photos WHERE record ->> 'source' = 'camera' AND state IN ('active', 'trashed') GROUP BY 1, 2, 3, 4, 5`,
        );
    }

    /** A new photo has no thumbnail at first, so this skips it. */
    async function findNewestPhotoWithThumbnail() {
        const { whereClause, orderClause } = buildClauses({}, ["record ->> 'thumbnailPath' IS NOT NULL"]);
        return (await selectPhotos(database, `${whereClause} ${orderClause} LIMIT 1`))[0];
    }

    return {
        /** Takes `(query, {offset, limit})`, as `listPhotoIds` does. */
        listPhotos: createRangeQuery(selectPhotos),
        listPhotoIds: createRangeQuery(selectPhotoIds),
        listPendingSystemSaves: () => selectPhotos(database, "WHERE record ->> 'isSystemSavePending' ORDER BY id"),
        listPhotosWithDamagedEdits: () =>
            selectPhotos(database, "WHERE record ->> 'isEditDamaged' AND state = 'active' ORDER BY id"),
        /** Brings the search text into SQLite's cache, so that the first search need not wait for the disk. */
        preloadSearchText: () =>
            database.getFirstAsync("SELECT max(length(search_text)) FROM photos WHERE state = 'active'"),
        countPhotosByDate,
        countShots,
        findNewestPhotoWithThumbnail,
        findPhotoIndex,
        summarizeAlbums,
    };
}
