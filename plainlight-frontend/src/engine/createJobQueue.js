import { throwIfAborted } from '../utilities/abort';

/**
 * Returns `enqueue(task, {priority, signal})`, which runs one task at a time, because each may hold a decoded photo.
 * 'user' tasks start before 'background' ones. A task that is aborted while it waits rejects at once.
 * p-queue does not fit: it calls `signal.throwIfAborted`, which React Native lacks, and frees the slot of an aborted
 * task that is still running.
 */
export function createJobQueue() {
    const waitingJobs = { user: new Set(), background: new Set() };
    let isRunning = false;

    async function runWaitingJobs() {
        isRunning = true;
        while (waitingJobs.user.size + waitingJobs.background.size > 0) {
            const [runJob] = waitingJobs.user.size > 0 ? waitingJobs.user : waitingJobs.background;
            await runJob();
        }
        isRunning = false;
    }

    return function enqueue(task, { priority = 'user', signal } = {}) {
        return new Promise((resolve, reject) => {
            async function runJob() {
                waitingJobs[priority].delete(runJob);
                signal?.removeEventListener('abort', runJob);
                try {
                    throwIfAborted(signal);
                    resolve(await task());
                } catch (error) {
                    reject(error);
                }
            }

            throwIfAborted(signal);
            // An aborted job leaves the queue and rejects without calling `task`.
            signal?.addEventListener('abort', runJob);
            waitingJobs[priority].add(runJob);
            if (!isRunning) {
                runWaitingJobs();
            }
        });
    };
}
