import uniqueId from 'lodash/uniqueId';

const ROOT_DIRECTORY = 'exports';

/** A receiving app may open a shared file long after the share sheet closes, for example in a queued upload. */
export const RETENTION_MS = 24 * 60 * 60 * 1000;

/** Returns an unused directory path in `cacheFiles`. Its name starts with the current time in milliseconds. */
export function createDirectoryPath() {
    return `${ROOT_DIRECTORY}/${Date.now()}-${uniqueId()}`;
}

export async function removeExpiredDirectories(cacheFiles) {
    const names = await cacheFiles.list(ROOT_DIRECTORY);
    // A directory from a clock that has since been set back expires too.
    const expiredNames = names.filter((name) => Math.abs(Date.now() - Number.parseInt(name, 10)) > RETENTION_MS);
    await Promise.all(expiredNames.map((name) => cacheFiles.remove(`${ROOT_DIRECTORY}/${name}`)));
}
