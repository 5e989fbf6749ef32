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

test("a purge leaves nothing of a photo's record in the database file", async () => {
    const device = await createTestDevice();
    const { library } = await device.launchApp();
    const { id, exif } = await device.importImage(library);
    await library.trashPhotos([id]);
    await library.purgePhotos([id]);
    expect(Buffer.from(device.exportDatabase()).includes(exif.model)).toBe(false);
});
