// A selection is a generator that takes longer than a frame. The cache holds that generator, so renders that need the
// same matte share one computation, and an aborted render leaves its progress to the next.
import { MASK_LIMITS } from 'plainlight-params';
import { STEP_DURATION_MS } from '../gpu/steps';

// A matte takes at most 0.5 MB. This holds those of one edit, and as many again for undo.
const MAX_MATTE_COUNT = 2 * MASK_LIMITS.brushAndAreaCount;

// For each grid of cells, a Map from keys to `{steps, isDone, matte}`, in order of use.
const entriesByCells = new WeakMap();

function getEntry(cells, key, createSteps) {
    if (!entriesByCells.has(cells)) {
        entriesByCells.set(cells, new Map());
    }
    const entries = entriesByCells.get(cells);
    const entry = entries.get(key) ?? { steps: createSteps(), isDone: false, matte: null };
    entries.delete(key);
    entries.set(key, entry);
    if (entries.size > MAX_MATTE_COUNT) {
        entries.delete(entries.keys().next().value);
    }
    return entry;
}

function runTimeSlice(entry) {
    const endTime = performance.now() + STEP_DURATION_MS;
    while (!entry.isDone && performance.now() < endTime) {
        const { done, value } = entry.steps.next();
        entry.isDone = done;
        entry.matte = value;
    }
}

/** Returns the result of the generator `createSteps()`, cached under `key`. It yields after each time slice of work. */
export function* loadMatte(cells, key, createSteps) {
    const entry = getEntry(cells, key, createSteps);
    while (!entry.isDone) {
        try {
            runTimeSlice(entry);
        } catch (error) {
            // A generator that has thrown is finished, and would next return no matte.
            entry.steps = createSteps();
            throw error;
        }
        yield;
    }
    return entry.matte;
}
