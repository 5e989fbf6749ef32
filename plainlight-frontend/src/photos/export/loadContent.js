import { getCurrentEdit } from '../../edits/editStack';

/** Returns `{photo, edit}` with the saved edit, once a new shot has been cropped to its ratio. */
export async function loadEntry(library, photoId) {
    const photo = await library.waitUntilReady(photoId);
    return { photo, edit: getCurrentEdit(await library.loadEditStack(photo)) };
}

/** Returns the content of a job's file: `{entries, frame?}`. */
export async function loadContent(library, { photoIds, frame }) {
    return { entries: await Promise.all(photoIds.map((photoId) => loadEntry(library, photoId))), frame };
}
