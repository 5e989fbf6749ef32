// Records without files, for tests of what the database alone answers.
import { createDatabase } from '../../src/database/createDatabase';
import { createPhotoQueries } from '../../src/database/photoQueries';
import { writePhotoRows } from '../../src/database/photoRows';
import { createPhotoRecord } from '../../src/photos/library/createPhotoRecord';
import { createPhotoRecords } from '../../src/photos/library/createPhotoRecords';
import { METADATA_VERSION } from '../../src/photos/metadata/inspectPhoto';
import { createMemoryDatabase } from './createMemoryDatabase';
import { createMemoryFiles } from './createMemoryFiles';

/** Returns the record of a prepared, active photo that was taken at `localTime` in the zone `utcOffset`. */
export function createTestRecord({ localTime = '2026-01-01T12:00:00', utcOffset = 'Z', exif, ...fields }) {
    return createPhotoRecord({
        state: 'active',
        format: 'jpeg',
        aspect: '4:3',
        fileUri: `photos/${fields.id}/original.jpg`,
        isThumbnailStale: false,
        metadataVersion: METADATA_VERSION,
        capturedAt: localTime + utcOffset,
        exif: { localTime, ...exif },
        ...fields,
    });
}

/** Returns the ids of `count` photos with one capture time, in the order in which they are listed. */
export function createListedIds(count) {
    return Array.from({ length: count }, (_, index) => String(count - index).padStart(6, '0'));
}

/** Returns `{database, library}`, where `library` has the queries and the record methods, over `createTestRecord`s. */
export async function indexPhotos(photoFields) {
    const { files } = createMemoryFiles();
    const database = createDatabase({ ...(await createMemoryDatabase()), files });
    await writePhotoRows(database, photoFields.map(createTestRecord), { isFileCurrent: true });
    return { database, library: { ...createPhotoQueries(database), ...createPhotoRecords({ database, files }) } };
}
