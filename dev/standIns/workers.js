/** Returns `{acquireWorker, releaseWorker}` for the module worker at `scriptPath`. A released worker is used again. */
export function createWorkerPool(scriptPath) {
    const idleWorkers = [];

    // A worker that starts from a blob URL needs no connection, so it also works offline.
    let scriptUrl = scriptPath;
    fetch(scriptPath).then(async (response) => {
        scriptUrl = URL.createObjectURL(await response.blob());
    });

    return {
        acquireWorker: () => idleWorkers.pop() ?? new Worker(scriptUrl, { type: 'module' }),
        releaseWorker: (worker) => idleWorkers.push(worker),
    };
}

/** Resolves with the next message from `worker`, or with `{error}` if its script fails. */
export function waitForReply(worker) {
    return new Promise((resolve) => {
        worker.onmessage = ({ data }) => resolve(data);
        worker.onerror = (event) => resolve({ error: event.message ?? "Could not load the worker's script" });
    });
}
