import { createTestDevice } from '../../../test/storage/createTestDevice';
import { createExportDirectory } from '../export/temporaryDirectories';

test('a purge removes the shared copies of that photo, and no others', async () => {
    const device = await createTestDevice();
    const { library } = await device.launchApp();
    const { id } = await device.importImage(library);
    const sharedDirectory = await createExportDirectory(device.cacheFiles, ['other', id]);
    const otherDirectory = await createExportDirectory(device.cacheFiles, ['other']);
    await library.trashPhotos([id]);
    await library.purgePhotos([id]);
    expect(await device.cacheFiles.exists(sharedDirectory)).toBe(false);
    expect(await device.cacheFiles.exists(otherDirectory)).toBe(true);
});
