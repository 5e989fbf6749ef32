import { throwIfAborted } from '../../utilities/abort';

/**
 * Tracks whether the system lets the app use the GPU. Skia does not report discarded commands: its Metal backend then
 * returns an earlier tile's pixels from a reused buffer.
 */
export function createGpuMonitor(gpuAccess) {
    const pendingResolvers = [];
    let controller = new AbortController();

    function updateAvailability() {
        if (!gpuAccess.isAvailable()) {
            controller.abort();
        } else if (controller.signal.aborted) {
            controller = new AbortController();
            pendingResolvers.splice(0).forEach((resolve) => resolve());
        }
    }

    async function waitUntilAvailable() {
        if (controller.signal.aborted) {
            await new Promise((resolve) => pendingResolvers.push(resolve));
        }
    }

    /** Runs `task(gpuSignal)`. If it fails after losing the GPU, it runs again once the GPU is available. */
    async function retryIfInterrupted(task, signal) {
        throwIfAborted(signal);
        const gpuSignal = controller.signal;
        try {
            return await task(gpuSignal);
        } catch (error) {
            if (!gpuSignal.aborted) {
                throw error;
            }
            await waitUntilAvailable();
            return retryIfInterrupted(task, signal);
        }
    }

    updateAvailability();
    gpuAccess.addListener(updateAvailability);

    return {
        /** Returns a signal that is aborted if the GPU is unavailable now, or as soon as it becomes so. */
        getSignal: () => controller.signal,
        retryIfInterrupted,
        waitUntilAvailable,
    };
}
