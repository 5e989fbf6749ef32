import { runInBackground } from './runInBackground';

jest.mock('react-native-worklets', () => ({
    createWorkletRuntime: ({ name }) => name,
    runOnRuntimeAsync: async (runtimeName, worklet) => worklet(runtimeName),
}));

const getRuntimeName = (runtimeName) => runtimeName;

test('concurrent tasks run on different runtimes', async () => {
    const [firstName, secondName] = await Promise.all([
        runInBackground(getRuntimeName),
        runInBackground(getRuntimeName),
    ]);
    expect(firstName).not.toBe(secondName);
});

test('a failed task frees its runtime', async () => {
    const idleRuntimeName = await runInBackground(getRuntimeName);
    await expect(runInBackground(() => Promise.reject(new Error('Injected failure')))).rejects.toThrow('Injected');
    expect(await runInBackground(getRuntimeName)).toBe(idleRuntimeName);
});
