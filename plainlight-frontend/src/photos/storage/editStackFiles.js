import { isEdited } from '../../edits/edit';
import { createEditStack } from '../../edits/editStack';
import { parseEditStack } from '../../edits/parseEditStack';
import { createIdAfter } from '../../utilities/createId';
import { getEditPath, listPhotoFiles } from './photoFiles';

// The previous revision is kept because a power loss can truncate a file that was written but not yet flushed.
const KEPT_REVISION_COUNT = 2;

/** Returns the paths of the revisions to keep, newest first, for a photo whose record is lost. */
export async function listRevisionPaths(files, photoId) {
    return (await listPhotoFiles(files, photoId, 'edit-')).reverse().slice(0, KEPT_REVISION_COUNT);
}

/** Returns the id of `photo`'s current revision, or '' without one. A later one sorts after it, whatever the clock shows. */
export function getRevisionId(photo) {
    return photo.editPaths[0]?.match(/\/edit-(.+)\.json$/)?.[1] ?? '';
}

async function findReadableRevision(files, photo) {
    for (const [index, path] of photo.editPaths.entries()) {
        const stack = (await files.exists(path)) && parseEditStack(await files.readText(path), photo);
        if (stack) {
            return { stack, editPaths: photo.editPaths.slice(index) };
        }
    }
    return { stack: createEditStack(photo), editPaths: [] };
}

/**
 * Returns `{stack, repairs}`: the newest undamaged revision of `photo`'s stack, or a new stack if there is none, and
 * the changes that make the record agree with it. There are none unless the current revision is damaged.
 */
export async function readNewestRevision(files, photo) {
    const { stack, editPaths } = await findReadableRevision(files, photo);
    if (editPaths.length === photo.editPaths.length) {
        return { stack, repairs: {} };
    }
    return {
        stack,
        repairs: { ...summarizeEditStack(photo, stack), editPaths, isThumbnailStale: true, isEditDamaged: true },
    };
}

export async function readEditStack(files, photo) {
    return (await findReadableRevision(files, photo)).stack;
}

/** Returns the fields of `photo`'s record that derive from its edit stack. */
export function summarizeEditStack(photo, stack) {
    return { editId: stack.id, isEdited: isEdited(stack, photo) };
}

/** Writes a new revision and returns the changes to `photo`'s record that make it the current one. */
export async function writeEditStack(files, photo, stack, revisionId = createIdAfter(getRevisionId(photo))) {
    const path = getEditPath(photo.id, revisionId);
    await files.writeText(path, JSON.stringify(stack));
    return {
        ...summarizeEditStack(photo, stack),
        editPaths: [path, ...photo.editPaths].slice(0, KEPT_REVISION_COUNT),
        isThumbnailStale: true,
    };
}
