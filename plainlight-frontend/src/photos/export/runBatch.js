import mean from 'lodash/mean';
import noop from 'lodash/noop';
import { isAbortError, throwIfAborted } from '../../utilities/abort';

// One photo decodes while another renders and a third encodes.
const MAX_PREPARATION_COUNT = 3;

/**
 * Calls `prepareJob(job, {signal, onProgress})` for a few jobs at a time, and `finishJob(prepared, index)` for each in
 * order. Returns `{results, failures}`, where a failure is `{job, error}`. A failure does not stop the remaining jobs.
 * Aborting `signal` does, and keeps what was collected so far.
 */
export async function runBatch(jobs, { prepareJob, finishJob }, { signal, onProgress } = {}) {
    const results = [];
    const failures = [];
    const progressByIndex = jobs.map(() => 0);
    const preparations = [];

    function reportProgress(index, progress) {
        progressByIndex[index] = progress;
        onProgress?.(mean(progressByIndex));
    }

    function startPreparation(index) {
        const preparation = prepareJob(jobs[index], {
            signal,
            onProgress: (progress) => reportProgress(index, progress),
        });
        // It may reject before the loop below awaits it.
        preparation.catch(noop);
        return preparation;
    }

    for (let index = 0; index < jobs.length && !signal?.aborted; index++) {
        while (preparations.length < Math.min(MAX_PREPARATION_COUNT, jobs.length - index)) {
            preparations.push(startPreparation(index + preparations.length));
        }
        try {
            const prepared = await preparations.shift();
            throwIfAborted(signal);
            results.push(await finishJob(prepared, index));
        } catch (error) {
            if (!isAbortError(error)) {
                failures.push({ job: jobs[index], error });
            }
        }
        reportProgress(index, 1);
    }
    return { results, failures };
}
