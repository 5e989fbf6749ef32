import { isEdited } from '../../edits/edit';
import { createEditStack } from '../../edits/editStack';
import { inspectEditStack } from '../../edits/parseEditStack';
import { createIdAfter, createIdBefore } from '../../utilities/createId';
import { getEditPath, keepDamagedText, listPhotoFiles } from './photoFiles';

// The previous revision is kept because a power loss can truncate a file that was written but not yet flushed.
const KEPT_REVISION_COUNT = 2;

/** Returns the paths of the revisions to keep, newest first, for a photo whose record is lost. */
export async function listRevisionPaths(files, photoId) {
    return (await listPhotoFiles(files, photoId, 'edit-')).reverse().slice(0, KEPT_REVISION_COUNT);
}

function parseRevisionId(path) {
    return path?.match(/\/edit-(.+)\.json$/)?.[1] ?? '';
}

/** Returns the id of `photo`'s current revision, or '' without one. A later one sorts after it, whatever the clock shows. */
export function getRevisionId(photo) {
    return parseRevisionId(photo.editPaths[0]);
}

/**
 * Returns `{stack, revision, damagedPaths}`: the newest usable revision of `photo`'s stack, or else a new stack and ''.
 * What is left of a partly damaged revision gets an earlier id, so that a backup's intact copy counts as newer.
 */
export async function readNewestRevision(files, photo) {
    const damagedPaths = [];
    for (const path of photo.editPaths) {
        const text = (await files.exists(path)) ? await files.readText(path) : '';
        const { stack, isIntact } = inspectEditStack(text, photo);
        if (isIntact) {
            return { stack, revision: parseRevisionId(path), damagedPaths };
        }
        damagedPaths.push(path);
        if (stack) {
            return { stack, revision: createIdBefore(parseRevisionId(path)), damagedPaths };
        }
    }
    return { stack: createEditStack(photo), revision: '', damagedPaths };
}

export async function readEditStack(files, photo) {
    return (await readNewestRevision(files, photo)).stack;
}

/**
 * Returns `{stack, repairs}`: the stack of `readNewestRevision`, and the changes to `photo`'s record that make it the
 * current one. There are none unless a revision is damaged. Then it writes files, so call it within `updatePhotos`.
 */
export async function repairEditStack(files, photo) {
    const { stack, revision, damagedPaths } = await readNewestRevision(files, photo);
    if (damagedPaths.length === 0) {
        return { stack, repairs: {} };
    }
    for (const path of damagedPaths) {
        if (await files.exists(path)) {
            await keepDamagedText(files, photo.id, await files.readText(path));
        }
    }
    const editPaths = photo.editPaths.slice(damagedPaths.length);
    const isStored = revision === parseRevisionId(editPaths[0]);
    const changes = isStored
        ? { ...summarizeEditStack(photo, stack), editPaths, isThumbnailStale: true }
        : await writeEditStack(files, { ...photo, editPaths }, stack, revision);
    return { stack, repairs: { ...changes, isEditDamaged: true } };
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
