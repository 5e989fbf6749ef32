import { createSourceCache } from './usePhotoSource';

const openSource = async () => ({ dispose: jest.fn() });

let acquireSource;
beforeEach(() => {
    acquireSource = createSourceCache();
});

test('a source that is released and acquired in the same tick stays open', async () => {
    const first = acquireSource('photo', openSource);
    const source = await first.sourcePromise;
    const release = first.releaseSource();
    const second = acquireSource('photo', openSource);
    await release;
    expect(await second.sourcePromise).toBe(source);
    expect(source.dispose).not.toHaveBeenCalled();
});

test('the last release disposes the source', async () => {
    const handles = [acquireSource('photo', openSource), acquireSource('photo', openSource)];
    await Promise.all(handles.map((handle) => handle.releaseSource()));
    expect((await handles[0].sourcePromise).dispose).toHaveBeenCalledTimes(1);
});

test('a source that failed to open is opened again after its release', async () => {
    await acquireSource('photo', () => Promise.reject(new Error('Injected decode failure'))).releaseSource();
    await expect(acquireSource('photo', openSource).sourcePromise).resolves.toBeDefined();
});

test('the last release aborts a source that is still opening', async () => {
    const openUntilAborted = (signal) =>
        new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
    const { sourcePromise, releaseSource } = acquireSource('photo', openUntilAborted);
    await releaseSource();
    await expect(sourcePromise).rejects.toThrow('Aborted');
});
