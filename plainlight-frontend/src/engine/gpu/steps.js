// Long work is written once, as a generator that yields its progress (0..1) between tiles, and is run either way.
import { throwIfAborted, yieldToEventLoop } from '../../utilities/abort';

export function runSteps(steps) {
    let step = steps.next();
    while (!step.done) {
        step = steps.next();
    }
    return step.value;
}

/** Lets the event loop run between steps, and stops if the caller's `signal` or `gpuSignal` is aborted. */
export async function runStepsAsync(steps, { signal, gpuSignal, onProgress }) {
    throwIfAborted(signal);
    throwIfAborted(gpuSignal);
    try {
        let step = steps.next();
        while (!step.done) {
            onProgress?.(step.value);
            await yieldToEventLoop(signal);
            throwIfAborted(gpuSignal);
            step = steps.next();
        }
        return step.value;
    } finally {
        // After an abort, this runs the generator's `finally` blocks.
        steps.return();
    }
}

/** Runs `steps` with its progress mapped to the range from `start` to `end`. */
export function* scaleProgress(steps, start, end) {
    try {
        let step = steps.next();
        while (!step.done) {
            yield start + (end - start) * step.value;
            step = steps.next();
        }
        return step.value;
    } finally {
        steps.return();
    }
}
