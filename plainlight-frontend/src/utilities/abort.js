// A timer takes a whole frame on a phone, so shorter slices would be mostly waiting.
const TIME_SLICE_MS = 20;

function createAbortError() {
    return Object.assign(new Error('The operation was aborted'), { name: 'AbortError' });
}

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal) {
    if (signal?.aborted) {
        throw createAbortError();
    }
}

/** Settles as `promise` does, or rejects as soon as `signal` is aborted. The work behind `promise` is not stopped. */
export function rejectOnAbort(promise, signal) {
    return new Promise((resolve, reject) => {
        const handleAbort = () => reject(createAbortError());
        signal?.addEventListener('abort', handleAbort);
        promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
        throwIfAborted(signal);
    });
}

export function isAbortError(error) {
    return error?.name === 'AbortError';
}

/** For `catch`: turns a failure into null, but rethrows an abort, after which the caller stops or tries again. */
export function ignoreUnlessAborted(error) {
    if (isAbortError(error)) {
        throw error;
    }
    return null;
}

/** Lets input events and timers run in the middle of long work, then throws if `signal` was aborted meanwhile. */
export async function yieldToEventLoop(signal) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    throwIfAborted(signal);
}

/** Returns `yieldIfDue()`, which long work awaits often. It yields once in each time slice, and tells whether it did. */
export function createTimeSlicer(signal) {
    let sliceStartTime = performance.now();
    return async function yieldIfDue() {
        const isDue = performance.now() - sliceStartTime >= TIME_SLICE_MS;
        if (isDue) {
            await yieldToEventLoop(signal);
            sliceStartTime = performance.now();
        }
        return isDue;
    };
}

/** Like `Promise.all`, but it rejects only once every task has ended, so the caller can then free what they share. */
export async function waitForAll(tasks) {
    await Promise.allSettled(tasks);
    return Promise.all(tasks);
}
