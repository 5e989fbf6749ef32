/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal) {
    if (signal?.aborted) {
        throw Object.assign(new Error('The operation was aborted'), { name: 'AbortError' });
    }
}

export function isAbortError(error) {
    return error?.name === 'AbortError';
}

/** Lets input events and timers run in the middle of long work, then throws if `signal` was aborted meanwhile. */
export async function yieldToEventLoop(signal) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    throwIfAborted(signal);
}
