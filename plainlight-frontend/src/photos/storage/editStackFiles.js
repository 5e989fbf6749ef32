import { isEdited } from '../../edits/edit';
import { createEditStack } from '../../edits/editStack';
import { parseEditStack } from '../../edits/parseEditStack';
import { createRevisionPath } from './photoFiles';

// The previous revision is kept because a power loss can truncate a file that was written but not yet flushed.
export const KEPT_REVISION_COUNT = 2;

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
    return { editId: stack.id, isEdited: isEdited(stack, photo) };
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
