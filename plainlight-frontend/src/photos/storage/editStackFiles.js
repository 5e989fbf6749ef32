import { DEFAULT_PARAMS, mergeParams, sanitizeParams } from 'plainlight-params';
import { getInitialEdit, isSameRendering } from '../../edits/edit';
import { createEditStack, FORMAT_VERSION } from '../../edits/editStack';
import { parseStoredJson } from '../../utilities/parseStoredJson';
import { UserError } from '../../utilities/UserError';
import { createRevisionPath } from './photoFiles';

// The previous revision is kept because a power loss can truncate a file that was written but not yet flushed.
export const KEPT_REVISION_COUNT = 2;

/** Returns undefined for a damaged stack. Throws for a newer format, which saving from here would destroy. */
export function parseEditStack(text) {
    const stack = parseStoredJson(text);
    if (stack?.formatVersion > FORMAT_VERSION) {
        throw new UserError('This photo was edited in a newer version of Plainlight. Update the app to open it.');
    }
    const { x, y, w, h } = stack?.cropRect ?? {};
    const isValid = Array.isArray(stack?.steps) && [x, y, w, h, stack.rotationDeg, stack.cursor].every(Number.isFinite);
    return isValid ? { ...stack, params: mergeParams(DEFAULT_PARAMS, sanitizeParams(stack.params)) } : undefined;
}

/** Returns the newest undamaged revision of `photo`'s stack, or a new stack if there is none. */
export async function readEditStack(files, photo) {
    for (const path of photo.editPaths) {
        const stack = (await files.exists(path)) && parseEditStack(await files.readText(path));
        if (stack) {
            return stack;
        }
    }
    return createEditStack(photo);
}

/** Returns the fields of `photo`'s record that derive from its edit stack. */
export function summarizeEditStack(photo, stack) {
    return { editId: stack.id, isEdited: !isSameRendering(stack, getInitialEdit(photo)) };
}

/** Writes a new revision and returns the changes to `photo`'s record that make it the current one. */
export async function writeEditStack(files, photo, stack) {
    const path = createRevisionPath(photo.id, 'edit', 'json');
    await files.writeText(path, JSON.stringify(stack));
    return {
        ...summarizeEditStack(photo, stack),
        editPaths: [path, ...photo.editPaths].slice(0, KEPT_REVISION_COUNT),
        isThumbnailStale: true,
    };
}
