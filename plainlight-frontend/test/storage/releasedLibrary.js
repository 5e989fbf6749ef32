// release-1.0/ is a documents directory and a database exactly as Plainlight 1.0 wrote them. Never regenerate it.
import fs from 'node:fs';
import path from 'node:path';

const DIRECTORY = path.join(__dirname, 'release-1.0');

/** The day after the library was written, when its trashed photo has not expired. */
export const UPGRADE_TIME = Date.parse('2027-01-09T12:00:00Z');

/** Returns `{contents, databaseBytes}`, the options of `createTestDevice`. */
export function readReleasedLibrary() {
    const readFile = (filePath) => Uint8Array.from(fs.readFileSync(path.join(DIRECTORY, filePath)));
    const filePaths = fs
        .readdirSync(DIRECTORY, { recursive: true })
        .filter((filePath) => filePath.startsWith('photos/') && path.extname(filePath) !== '');
    return {
        contents: new Map(filePaths.map((filePath) => [filePath, readFile(filePath)])),
        databaseBytes: readFile('plainlight.db'),
    };
}

export const RELEASED_PHOTO_IDS = {
    edited: '01a2f7a8-3757-771e-80be-ff2437e311e2',
    withPreset: '01a2f7a8-387b-73bb-9e4c-bd3446196e9a',
    withDraft: '01a2f7a8-391f-74ab-944d-cb91088b596a',
    trashed: '01a2f7a8-39d9-7c48-90d3-9783f585c4b2',
    reset: '01a2f7a8-397e-779f-9bdb-7320cc4477a7',
    favorite: '01a2f7a8-362b-7eb5-b440-ac9204213d7b',
    editedDng: '01a2f7a8-3a55-7691-9890-16e430a1ad23',
    squareShot: '01a2f7a8-3ada-7fd5-a2c9-29a736929198',
    wideDngShot: '01a2f7a8-3b1d-7b08-9059-9f10161ef3ee',
};
