import uniqueId from 'lodash/uniqueId';
import { parseStoredJson } from '../../utilities/parseStoredJson';
import { assertFreeSpace } from '../storage/photoFiles';

const ROOT_DIRECTORY = 'exports';
const MANIFEST_NAME = 'photo-ids.json';

/** A receiving app may open a shared file long after the share sheet closes, for example in a queued upload. */
export const RETENTION_MS = 24 * 60 * 60 * 1000;

/** Resolves to the path of a new directory for exports of `photoIds`. Its name starts with the time in milliseconds. */
export async function createExportDirectory(cacheFiles, photoIds) {
    const directory = `${ROOT_DIRECTORY}/${Date.now()}-${uniqueId()}`;
    await assertFreeSpace(cacheFiles, 1);
    await cacheFiles.writeText(`${directory}/${MANIFEST_NAME}`, JSON.stringify(photoIds));
    return directory;
}

/** Removes each directory that holds an export of one of `photoIds`, or does not say which photos it holds. */
export async function removePhotoExports(cacheFiles, photoIds) {
    for (const name of await cacheFiles.list(ROOT_DIRECTORY)) {
        const manifestPath = `${ROOT_DIRECTORY}/${name}/${MANIFEST_NAME}`;
        const hasManifest = await cacheFiles.exists(manifestPath);
        const exportedIds = hasManifest && parseStoredJson(await cacheFiles.readText(manifestPath));
        if (!exportedIds || exportedIds.some((photoId) => photoIds.includes(photoId))) {
            await cacheFiles.remove(`${ROOT_DIRECTORY}/${name}`);
        }
    }
}

export async function removeExpiredDirectories(cacheFiles) {
    const names = await cacheFiles.list(ROOT_DIRECTORY);
    // A directory from a clock that has since been set back expires too.
    const expiredNames = names.filter((name) => Math.abs(Date.now() - Number.parseInt(name, 10)) > RETENTION_MS);
    await Promise.all(expiredNames.map((name) => cacheFiles.remove(`${ROOT_DIRECTORY}/${name}`)));
}
