import { createTestEngine } from '../../../test/createTestEngine';
import { DEFAULT_EDIT } from '../../edits/edit';
import { yieldToEventLoop } from '../../utilities/abort';

let engine, gpuAccess, source;

beforeEach(async () => {
    const testEngine = await createTestEngine();
    ({ engine, gpuAccess } = testEngine);
    source = testEngine.drawSource({ width: 4, height: 4 }, () => 128);
});

function interruptGpu() {
    gpuAccess.setAvailable(false);
    gpuAccess.setAvailable(true);
}

test('a render does not start while the GPU is unavailable', async () => {
    gpuAccess.setAvailable(false);
    await expect(engine.renderImage(source, DEFAULT_EDIT)).rejects.toMatchObject({ name: 'AbortError' });
});

test('a render that loses the GPU between tiles returns no bytes', async () => {
    const result = engine.renderEncoded(source, DEFAULT_EDIT, { format: 'png', onProgress: interruptGpu });
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

test('an interrupted job runs again only once the GPU is available', async () => {
    const renderPhoto = jest.fn(() => engine.renderEncoded(source, DEFAULT_EDIT, { format: 'png' }));
    gpuAccess.setAvailable(false);
    const result = engine.enqueue(renderPhoto);
    await new Promise(setImmediate);
    expect(renderPhoto).toHaveBeenCalledTimes(1);

    gpuAccess.setAvailable(true);
    await expect(result).resolves.toMatchObject({ width: 4, height: 4 });
});

test('an interrupted job that was cancelled does not run again', async () => {
    const controller = new AbortController();
    const renderPhoto = jest.fn(() => engine.renderImage(source, DEFAULT_EDIT, { onProgress: interruptGpu }));
    const result = engine.enqueue(renderPhoto, { signal: controller.signal });
    controller.abort();
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    expect(renderPhoto).toHaveBeenCalledTimes(1);
});

test('prepareSource builds its maps only once the GPU is available', async () => {
    gpuAccess.setAvailable(false);
    const preparation = engine.prepareSource(source);
    await yieldToEventLoop();
    expect(source.maps.size).toBe(0);
    gpuAccess.setAvailable(true);
    await preparation;
    expect(source.maps.size).toBe(2);
});
