import { isAbortError } from '../../utilities/abort';
import { mapProgress } from '../../utilities/progress';

/**
 * Calls `runItem(item, index, {signal, onProgress})` for each item in turn and returns `{results, errors}`.
 * An error does not stop the remaining items. Aborting `signal` does, and keeps what was collected so far.
 */
export async function runBatch(items, runItem, { signal, onProgress } = {}) {
    const results = [];
    const errors = [];
    for (const [index, item] of items.entries()) {
        if (signal?.aborted) {
            break;
        }
        const reportProgress = mapProgress(onProgress, index / items.length, (index + 1) / items.length);
        try {
            results.push(await runItem(item, index, { signal, onProgress: reportProgress }));
        } catch (error) {
            if (!isAbortError(error)) {
                errors.push(error);
            }
        }
        reportProgress?.(1);
    }
    return { results, errors };
}
