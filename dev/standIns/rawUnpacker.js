// A browser has no worklet runtimes, so web workers run the app's own `unpackBlock`. Metro bundles their script.
import minBy from 'lodash/minBy';
import times from 'lodash/times';

const WORKER_COUNT = 4;

// A worker replies in order, so each reply settles the oldest pending request.
const threads = times(WORKER_COUNT, () => ({ worker: null, pendingRequests: [] }));

function startWorker(thread) {
    const worker = new Worker(new URL('./rawUnpackerWorker', window.location.href));
    worker.onmessage = ({ data: { buffer, error } }) => {
        const { resolve, reject } = thread.pendingRequests.shift();
        return error ? reject(error) : resolve(buffer);
    };
    worker.onerror = () => {
        thread.worker = null;
        thread.pendingRequests
            .splice(0)
            .forEach(({ reject }) => reject(new Error("Could not load the worker's script")));
    };
    return worker;
}

function unpackBlock(request) {
    const thread = minBy(threads, ({ pendingRequests }) => pendingRequests.length);
    thread.worker ??= startWorker(thread);
    return new Promise((resolve, reject) => {
        thread.worker.postMessage(request, [request.buffer]);
        thread.pendingRequests.push({ resolve, reject });
    });
}

export const rawUnpacker = { unpackBlock };
