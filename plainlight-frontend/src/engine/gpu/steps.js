// Long work is written once, as a generator that yields while the GPU works, and is run either way.
import { throwIfAborted, yieldToEventLoop } from '../../utilities/abort';

/** How long a generator's own work may take between two yields. A timer takes a whole frame on a phone. */
export const STEP_DURATION_MS = 15;

export function runSteps(steps) {
    let step = steps.next();
    while (!step.done) {
        step = steps.next();
    }
    return step.value;
}

/** Lets the event loop run between steps, and stops if the caller's `signal` or `gpuSignal` is aborted. */
export async function runStepsAsync(steps, { signal, gpuSignal }) {
    throwIfAborted(signal);
    throwIfAborted(gpuSignal);
    try {
        let step = steps.next();
        while (!step.done) {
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
