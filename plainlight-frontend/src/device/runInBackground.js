import minBy from 'lodash/minBy';
import once from 'lodash/once';
import times from 'lodash/times';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

// Phones have about this many fast cores. A runtime starts only when all of the earlier ones are busy.
const THREAD_COUNT = 4;

const threads = times(THREAD_COUNT, (index) => ({
    getRuntime: once(() => createWorkletRuntime({ name: `imageCodec${index}` })),
    taskCount: 0,
}));

/** Resolves with `worklet(...args)`, which runs on the background thread that has the fewest tasks. */
export async function runInBackground(worklet, ...args) {
    const thread = minBy(threads, 'taskCount');
    thread.taskCount++;
    try {
        return await runOnRuntimeAsync(thread.getRuntime(), worklet, ...args);
    } finally {
        thread.taskCount--;
    }
}
