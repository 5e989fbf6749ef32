import { z } from 'zod';
import { parseStoredJson } from '../utilities/parseStoredJson';
import { UserError } from '../utilities/UserError';
import { editSchema, RENDERING_VERSION } from './editSchema';
import { FORMAT_VERSION, getCurrentEdit } from './editStack';
import { migrateFormat1Stack } from './migrateFormat1';
import { createPatches } from './patches';

const patchSchema = z.looseObject({ path: z.array(z.union([z.string(), z.int()])).nonempty() });
// Release 1.0 stored the prompt as the note of such a step. A prompt belongs to an account, and a stack to none.
const AI_STEP_KINDS = ['ai', 'imitate'];
const stepSchema = z
    .looseObject({ kind: z.string(), patches: z.array(patchSchema).default([]) })
    .transform((step) => (AI_STEP_KINDS.includes(step.kind) ? { ...step, note: null } : step));

// What a stack of any format has around its edit.
const stackSchema = z
    .looseObject({
        formatVersion: z.int().positive(),
        id: z.string(),
        photoId: z.string(),
        steps: z.array(stepSchema),
        cursor: z.int().nonnegative(),
    })
    .refine(({ steps, cursor }) => cursor <= steps.length);

function assertSupportedVersion(version, supportedVersion) {
    if (version > supportedVersion) {
        throw new UserError('This photo was edited in a newer version of Plainlight. Update the app to open it.');
    }
}

/** Returns the latest rendering version that the stack has, or that undo or redo can reach. */
function getLatestRenderingVersion({ renderingVersion = 1, steps }) {
    const versionPatches = steps.flatMap((step) => step.patches).filter(({ path }) => path[0] === 'renderingVersion');
    return Math.max(renderingVersion, ...versionPatches.flatMap(({ before, after }) => [before, after]));
}

/** Validates the edit. A field that had to be repaired loses its patches, which describe its former value. */
function repairEdit(stack) {
    const edit = editSchema.parse(stack);
    const repairedKeys = createPatches(getCurrentEdit(stack), edit).map(({ path }) => path[0]);
    const steps = stack.steps.map((step) => ({
        ...step,
        patches: step.patches.filter(({ path }) => !repairedKeys.includes(path[0])),
    }));
    return { stack: { ...stack, ...edit, steps }, isIntact: repairedKeys.length === 0 };
}

/**
 * Returns `{stack, isIntact}` for the JSON `text`. `stack` is in the current format, and lacks every damaged field,
 * param or mask. It is undefined if nothing is usable. Throws for a later format or rendering, which saving from here
 * would destroy. `photo` decides the untouched Params of format 1.
 */
export function inspectEditStack(text, photo = {}) {
    const value = parseStoredJson(text);
    assertSupportedVersion(value?.formatVersion, FORMAT_VERSION);
    const { success, data: stack } = stackSchema.safeParse(value);
    if (!success) {
        return { stack: undefined, isIntact: false };
    }
    assertSupportedVersion(getLatestRenderingVersion(stack), RENDERING_VERSION);
    return repairEdit(stack.formatVersion === 1 ? migrateFormat1Stack(stack, photo) : stack);
}

/** Returns only the `stack` of `inspectEditStack`, for text that a checksum protects. */
export function parseEditStack(text, photo) {
    return inspectEditStack(text, photo).stack;
}
