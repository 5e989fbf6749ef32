import { createTestEngine } from '../../../test/createTestEngine';
import { renderCroppedShot } from './renderCroppedShot';

test('losing the GPU while the gain map opens rejects with AbortError, so that the queue repeats the crop', async () => {
    const { engine, drawSource } = await createTestEngine();
    const decoder = {
        openFullSource: async () => drawSource({ width: 8, height: 4 }, () => 128),
        openGainMap: () => Promise.reject(Object.assign(new Error('GPU unavailable'), { name: 'AbortError' })),
    };
    const cropping = renderCroppedShot({ engine, decoder }, {}, { x: 0, y: 0, w: 0.5, h: 1 });
    await expect(cropping).rejects.toMatchObject({ name: 'AbortError' });
});
