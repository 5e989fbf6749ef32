import sumBy from 'lodash/sumBy';
import { throwIfAborted } from '../utilities/abort';

/**
 * Returns `enqueue(task, {priority, signal, memoryShare})`. Each task may hold a decoded photo, so tasks overlap only
 * while their shares of the memory budget add up to at most 1, and one without a `memoryShare` runs alone.
 * 'user' tasks start before 'background' ones. A task that is aborted while it waits rejects at once.
 * p-queue does not fit: it calls `signal.throwIfAborted`, which React Native lacks, and frees the slot of an aborted
 * task that is still running.
 */
export function createJobQueue() {
    const waitingJobs = { user: new Set(), background: new Set() };
    const runningJobs = new Set();

    function startWaitingJobs() {
        const [job] = waitingJobs.user.size > 0 ? waitingJobs.user : waitingJobs.background;
        if (job && (runningJobs.size === 0 || sumBy([...runningJobs, job], 'memoryShare') <= 1)) {
            job.runTask();
            startWaitingJobs();
        }
    }

    return function enqueue(task, { priority = 'user', signal, memoryShare = 1 } = {}) {
        return new Promise((resolve, reject) => {
            const job = { memoryShare, runTask };

            async function runTask() {
                waitingJobs[priority].delete(job);
                runningJobs.add(job);
                signal?.removeEventListener('abort', runTask);
                try {
                    throwIfAborted(signal);
                    resolve(await task());
                } catch (error) {
                    reject(error);
                }
                runningJobs.delete(job);
                startWaitingJobs();
            }

            throwIfAborted(signal);
            // An aborted job leaves the queue and rejects without calling `task`.
            signal?.addEventListener('abort', runTask);
            waitingJobs[priority].add(job);
            startWaitingJobs();
        });
    };
}
