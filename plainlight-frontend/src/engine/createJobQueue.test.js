import { createJobQueue } from './createJobQueue';

function createBusyQueue(options) {
    const enqueue = createJobQueue();
    let finishRunningTask;
    enqueue(() => new Promise((resolve) => (finishRunningTask = resolve)), options);
    return { enqueue, finishRunningTask };
}

test('user tasks start before background tasks, each kind in order', async () => {
    const { enqueue, finishRunningTask } = createBusyQueue();
    const startedIndices = [];
    const results = ['background', 'user', 'background', 'user'].map((priority, index) =>
        enqueue(async () => startedIndices.push(index), { priority }),
    );
    finishRunningTask();
    await Promise.all(results);
    expect(startedIndices).toEqual([1, 3, 0, 2]);
});

test('a task that is aborted while it waits rejects at once and never runs', async () => {
    const { enqueue, finishRunningTask } = createBusyQueue();
    const controller = new AbortController();
    const task = jest.fn();
    const result = enqueue(task, { signal: controller.signal });
    controller.abort();
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    finishRunningTask();
    await enqueue(async () => {});
    expect(task).not.toHaveBeenCalled();
});

test('an aborted running task holds the queue until it ends', async () => {
    const controller = new AbortController();
    const { enqueue } = createBusyQueue({ signal: controller.signal });
    const nextTask = jest.fn();
    enqueue(nextTask);
    controller.abort();
    await new Promise(setImmediate);
    expect(nextTask).not.toHaveBeenCalled();
});

test('a failed task does not stop the queue', async () => {
    const enqueue = createJobQueue();
    await expect(enqueue(() => Promise.reject(new Error('Decode failed')))).rejects.toThrow('Decode failed');
    await expect(enqueue(async () => 'next')).resolves.toBe('next');
});
