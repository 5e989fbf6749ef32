import { encodeDng, photographScene } from '../../../test/dngFiles';
import { createDng } from '../../../test/photoFiles';
import { createTestDevice } from '../../../test/storage/createTestDevice';
import { readReleasedLibrary, RELEASED_PHOTO_IDS, UPGRADE_TIME } from '../../../test/storage/releasedLibrary';
import { getDevelopAnewChanges } from '../../edits/edit';
import { moveCursor, pushStep } from '../../edits/editStack';
import { readHeader } from '../metadata/readHeader';

let device;
let library;

describe('an imported DNG', () => {
    beforeEach(async () => {
        device = await createTestDevice();
        ({ library } = await device.launchApp());
    });

    const importBytes = async (bytes) => (await library.importFile(device.addExternalFile(bytes))).photo;

    test('records its as-shot white balance', async () => {
        const photo = await importBytes(photographScene(() => 0.2));
        expect(photo).toMatchObject({ isDeveloped: true, asShotWhiteBalance: { kelvin: expect.closeTo(6504, -2) } });
    });

    test('starts with sharpening and color noise reduction that are not an edit', async () => {
        const stack = await library.loadEditStack(await importBytes(photographScene(() => 0.2)));
        const [{ isEdited }] = await library.saveEditStack(stack);
        expect({ ...stack.params, isEdited }).toMatchObject({ sharpen: 40, colorNoiseReduction: 25, isEdited: false });
    });

    test('is listed with its embedded preview, upright, before it is developed', async () => {
        const records = [];
        library.subscribe(({ savedPhotos }) =>
            records.push(
                ...savedPhotos.map((photo) => ({ ...photo, thumbnail: device.contents.get(photo.thumbnailPath) })),
            ),
        );
        await importBytes(await createDng({ orientation: 6 }));
        const { workingCopyPath, thumbnail } = records.find(({ state }) => state === 'active');
        expect({ workingCopyPath, ...readHeader(thumbnail) }).toMatchObject({
            workingCopyPath: null,
            width: 16,
            height: 32,
        });
    });

    test('with a damaged tile is refused, and leaves nothing behind', async () => {
        const bytes = encodeDng((x, y) => 100 * y + x, { lossless: {}, mapBlock: (block) => block.subarray(0, -12) });
        await expect(importBytes(bytes)).rejects.toThrow("This RAW file's sensor data is damaged");
        expect([...device.contents.keys()].filter((path) => path.startsWith('photos/'))).toEqual([]);
    });
});

describe('a DNG that release 1.0 stored', () => {
    beforeEach(async () => {
        jest.spyOn(Date, 'now').mockReturnValue(UPGRADE_TIME);
        device = await createTestDevice(readReleasedLibrary());
        ({ library } = await device.launchApp());
    });

    /** Saves `transformStack` of the edited DNG, and resolves to the bytes of its new thumbnail. */
    async function renderThumbnail(transformStack) {
        const photo = await library.waitUntilReady(RELEASED_PHOTO_IDS.editedDng);
        await library.saveEditStack(transformStack(await library.loadEditStack(photo), photo));
        await library.waitUntilIdle();
        return device.contents.get((await library.getPhoto(photo.id)).thumbnailPath);
    }

    const keepStack = (stack) => stack;
    const developAnew = (stack, photo) => pushStep(stack, getDevelopAnewChanges(photo, stack), { kind: 'manual' });

    test('gets the initial edit of sensor data if it was never edited', async () => {
        const photo = await library.getPhoto(RELEASED_PHOTO_IDS.wideDngShot);
        const raiseExposure = (stack) => pushStep(stack, { params: { exposure: 1 } }, { kind: 'manual' });
        await library.updateEditStacks([photo.id], raiseExposure);
        expect((await library.loadEditStack(photo)).params).toMatchObject({ exposure: 1, sharpen: 40 });
    });

    test('changes its look when it is developed anew', async () => {
        const releasedThumbnail = await renderThumbnail(keepStack);
        expect(await renderThumbnail(developAnew)).not.toEqual(releasedThumbnail);
    });

    test('regains its look when that step is undone after a restart', async () => {
        const releasedThumbnail = await renderThumbnail(keepStack);
        await renderThumbnail(developAnew);
        ({ library } = await device.launchApp());
        expect(await renderThumbnail((stack) => moveCursor(stack, stack.cursor - 1))).toEqual(releasedThumbnail);
    });
});
