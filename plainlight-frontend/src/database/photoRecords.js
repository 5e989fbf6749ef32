import PQueue from 'p-queue';
import { parseStoredJson } from '../utilities/parseStoredJson';

const PHOTO_STATES = ['importing', 'active', 'trashed', 'quarantined', 'purging'];
const PAGE_ROW_COUNT = 500;

// One statement for any number of records, so a batch commits whole without a transaction on the shared connection.
const UPSERT_SQL = `
    INSERT INTO photos (id, captured_at, content_hash, record)
    SELECT value ->> 'id', value ->> 'capturedAt', value ->> 'contentHash', value FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE
    SET captured_at = excluded.captured_at, content_hash = excluded.content_hash, record = excluded.record`;
const ID_LIST_CLAUSE = 'WHERE id IN (SELECT value FROM json_each(?))';

/** Returns undefined for a damaged record. */
export function parsePhotoRecord(text) {
    const photo = parseStoredJson(text);
    const isValid =
        PHOTO_STATES.includes(photo?.state) &&
        [photo.id, photo.fileUri].every((value) => typeof value === 'string') &&
        !Number.isNaN(Date.parse(photo.capturedAt)) &&
        Boolean(photo.exif);
    return isValid ? photo : undefined;
}

function parseRows(rows) {
    return rows.map((row) => parsePhotoRecord(row.record)).filter(Boolean);
}

/** The photos table. Writes run one at a time and are reported to the change listener once committed. */
export function createPhotoRecords(database) {
    const writeQueue = new PQueue({ concurrency: 1 });
    let changeListener = null;

    async function selectPhotos(clause, parameters = []) {
        return parseRows(await database.getAllAsync(`SELECT record FROM photos ${clause}`, parameters));
    }

    function getPhotos(photoIds) {
        return selectPhotos(ID_LIST_CLAUSE, [JSON.stringify(photoIds)]);
    }

    /**
     * Returns every record, oldest first. It reads backward in pages and hands each to `onPage`, so the newest photos
     * show early, and a shot waits for one page at most.
     */
    async function listPhotos(onPage) {
        const pages = [];
        let rows = [];
        do {
            const lastRow = rows.at(-1);
            const condition = lastRow ? 'WHERE (captured_at, id) < (?, ?)' : '';
            const sql = `SELECT * FROM photos ${condition} ORDER BY captured_at DESC, id DESC LIMIT ${PAGE_ROW_COUNT}`;
            const parameters = lastRow ? [lastRow.captured_at, lastRow.id] : [];
            // Queued with the writes, so a page is never older than a change that was already reported.
            rows = await writeQueue.add(() => database.getAllAsync(sql, parameters));
            pages.unshift(parseRows(rows).reverse());
            onPage?.(pages[0]);
        } while (rows.length === PAGE_ROW_COUNT);
        return pages.flat();
    }

    async function savePhotos(photos) {
        await database.runAsync(UPSERT_SQL, [JSON.stringify(photos)]);
        changeListener?.({ savedPhotos: photos, removedIds: [] });
    }

    /**
     * Merges `await getChanges(photo)` into each record and returns the new records, or commits nothing if one
     * rejects. No other write runs meanwhile. It skips photos that are purged or being purged.
     */
    function updatePhotos(photoIds, getChanges) {
        return writeQueue.add(async () => {
            const photos = await getPhotos(photoIds);
            const updatedPhotos = await Promise.all(
                photos
                    .filter((photo) => photo.state !== 'purging')
                    .map(async (photo) => ({ ...photo, ...(await getChanges(photo)) })),
            );
            await savePhotos(updatedPhotos);
            return updatedPhotos;
        });
    }

    function deletePhotos(photoIds) {
        return writeQueue.add(async () => {
            await database.runAsync(`DELETE FROM photos ${ID_LIST_CLAUSE}`, [JSON.stringify(photoIds)]);
            changeListener?.({ savedPhotos: [], removedIds: photoIds });
        });
    }

    return {
        getPhotos,
        listPhotos,
        updatePhotos,
        deletePhotos,
        insertPhoto: (photo) => writeQueue.add(() => savePhotos([photo])),
        getPhoto: async (photoId) => (await selectPhotos('WHERE id = ?', [photoId]))[0],
        findPhotosByHash: (contentHash) => selectPhotos('WHERE content_hash = ?', [contentHash]),
        setChangeListener(listener) {
            changeListener = listener;
        },
        async getUnfinishedJobCount(photoId) {
            const row = await database.getFirstAsync('SELECT unfinished_job_count FROM photos WHERE id = ?', [photoId]);
            return row?.unfinished_job_count ?? 0;
        },
        setUnfinishedJobCount: (photoId, jobCount) =>
            database.runAsync('UPDATE photos SET unfinished_job_count = ? WHERE id = ?', [jobCount, photoId]),
    };
}
