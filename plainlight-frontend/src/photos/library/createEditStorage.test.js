import { sanitizeMasks } from 'plainlight-params';
import sharp from 'sharp';
import { createTestDevice, saveExposure, setExposure } from '../../../test/storage/createTestDevice';
import { FORMAT_VERSION, pushStep } from '../../edits/editStack';
import { getDraftJournalPath, getDraftPath, listPhotoFiles } from '../storage/photoFiles';

const SKY_MASKS = sanitizeMasks([{ params: { exposure: -1 }, components: [{ type: 'sky' }] }]);

let device;
let library;
let photo;

beforeEach(async () => {
    device = await createTestDevice();
    ({ library } = await device.launchApp());
    photo = await device.importImage(library);
});

async function readThumbnailLevel({ thumbnailPath }) {
    return (await sharp(device.contents.get(thumbnailPath)).grayscale().raw().toBuffer())[0];
}

test('a saved stack is the same after a relaunch', async () => {
    const stack = setExposure(await library.loadEditStack(photo), 1);
    await library.saveEditStack(stack);
    await library.waitUntilIdle();
    ({ library } = await device.launchApp());
    expect(await library.loadEditStack(photo)).toEqual(stack);
});

test('a photo counts as edited only while its edit changes the picture', async () => {
    expect((await saveExposure(library, photo, 1)).isEdited).toBe(true);
    expect((await saveExposure(library, photo, 0)).isEdited).toBe(false);
});

test('the thumbnail shows the last of two saves in quick succession', async () => {
    const initialLevel = await readThumbnailLevel(photo);
    await library.updateEditStacks([photo.id], (stack) => setExposure(stack, 2));
    expect(await readThumbnailLevel(await saveExposure(library, photo, -2))).toBeLessThan(initialLevel - 30);
});

test('repeated saves do not accumulate files', async () => {
    await saveExposure(library, photo, 1);
    await saveExposure(library, photo, 2);
    const fileCount = device.contents.size;
    await saveExposure(library, photo, 3);
    expect(device.contents.size).toBe(fileCount);
});

test('clean-up keeps a file that an edit may refer to', async () => {
    const path = `photos/${photo.id}/look.cube`;
    await device.files.writeText(path, 'LUT_3D_SIZE 2');
    await saveExposure(library, photo, 1);
    expect(await device.files.exists(path)).toBe(true);
});

test('a damaged stack gives way to the previous revision', async () => {
    await saveExposure(library, photo, 1);
    const { editPaths } = await saveExposure(library, photo, 2);
    await device.files.writeText(editPaths[0], '{"steps": [');
    expect((await library.loadEditStack(photo)).params.exposure).toBe(1);
});

function defineDamageReportTests() {
    test.each([
        ['is opened', () => library.loadEditStack(photo)],
        ['gets a batch edit', () => library.updateEditStacks([photo.id], (stack) => setExposure(stack, 2))],
    ])('is reported when it %s', async (name, runAction) => {
        await runAction();
        expect(await library.listPhotosWithDamagedEdits()).toMatchObject([{ id: photo.id }]);
    });

    test('is not reported again once the user has acknowledged it', async () => {
        await library.loadEditStack(photo);
        await library.acknowledgeDamagedEdits([photo.id]);
        await library.loadEditStack(photo);
        expect(await library.listPhotosWithDamagedEdits()).toEqual([]);
    });
}

describe('a photo whose only stack is missing', () => {
    beforeEach(async () => device.files.remove((await saveExposure(library, photo, 1)).editPaths[0]));
    afterEach(() => library.waitUntilIdle());

    test('opens unedited', async () => {
        expect((await library.loadEditStack(photo)).steps).toEqual([]);
    });

    test('gets an unedited thumbnail once it is opened', async () => {
        await library.loadEditStack(photo);
        await library.waitUntilIdle();
        const level = await readThumbnailLevel(await library.getPhoto(photo.id));
        expect(level).toBeCloseTo(await readThumbnailLevel({ thumbnailPath: photo.fileUri }), -1);
    });

    defineDamageReportTests();
});

/** Replaces `intactText` in the file at `path`, and resolves to the new text. */
async function damageFile(path, intactText, damagedText) {
    const text = (await device.files.readText(path)).replaceAll(intactText, damagedText);
    await device.files.writeText(path, text);
    return text;
}

async function readKeptTexts() {
    return Promise.all((await listPhotoFiles(device.files, photo.id, 'damaged-')).map(device.files.readText));
}

const addSkyMask = (stack) => pushStep(stack, { masks: SKY_MASKS }, { kind: 'manual' });

describe('a stack with a damaged mask', () => {
    let damagedText;

    beforeEach(async () => {
        await library.updateEditStacks([photo.id], (stack) => addSkyMask(setExposure(stack, 1)));
        await library.waitUntilIdle();
        damagedText = await damageFile((await library.getPhoto(photo.id)).editPaths[0], '"sky"', '"skx"');
    });
    afterEach(() => library.waitUntilIdle());

    test('opens on a full disk', async () => {
        const writeSpy = jest.spyOn(device.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));
        const stack = await library.loadEditStack(photo).finally(() => writeSpy.mockRestore());
        expect(stack).toMatchObject({ params: { exposure: 1 } });
    });

    test('opens with the rest of its edit, also the second time', async () => {
        await library.loadEditStack(photo);
        expect(await library.loadEditStack(photo)).toMatchObject({ params: { exposure: 1 }, masks: [] });
    });

    defineDamageReportTests();

    test('is kept through later saves', async () => {
        await saveExposure(library, photo, 2);
        await saveExposure(library, photo, 3);
        expect(await readKeptTexts()).toEqual([damagedText]);
    });
});

test('an unreadable stack is kept through later saves', async () => {
    await device.files.writeText((await saveExposure(library, photo, 1)).editPaths[0], '{"steps": [');
    await saveExposure(library, photo, 2);
    await saveExposure(library, photo, 3);
    expect(await readKeptTexts()).toEqual(['{"steps": [']);
});

test('a damaged draft opens on a full disk', async () => {
    await library.saveDraft(addSkyMask(setExposure(await library.loadEditStack(photo), 1)));
    await damageFile(getDraftPath(photo.id), '"sky"', '"skx"');
    const writeSpy = jest.spyOn(device.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));
    const draft = await library.loadDraft(photo.id).finally(() => writeSpy.mockRestore());
    expect(draft).toMatchObject({ params: { exposure: 1 } });
});

describe.each([
    ['a damaged mask in its snapshot', getDraftPath, '"sky"', '"skx"'],
    ['an unreadable snapshot', getDraftPath, '{', '?'],
    ['an unreadable line in its journal', getDraftJournalPath, '{', '?'],
    ['an invalid value in its journal', getDraftJournalPath, '"exposure":1', '"exposure":9'],
    ['an invalid step in its journal', getDraftJournalPath, '"patches"', '"patchez"'],
])('a draft with %s', (name, getPath, intactText, replacementText) => {
    let damagedText;

    beforeEach(async () => {
        const snapshot = addSkyMask(await library.loadEditStack(photo));
        await library.saveDraft(snapshot);
        await library.saveDraft(setExposure(snapshot, 1));
        damagedText = await damageFile(getPath(photo.id), intactText, replacementText);
        ({ library } = await device.launchApp());
        await library.loadDraft(photo.id);
    });

    test('is reported', async () => {
        expect(await library.listPhotosWithDamagedEdits()).toMatchObject([{ id: photo.id }]);
    });

    test('is kept once, also after it is discarded', async () => {
        await library.loadDraft(photo.id);
        await library.discardDraft(photo.id);
        expect(await readKeptTexts()).toEqual([damagedText]);
    });
});

test('a stack in a newer format is refused instead of replaced', async () => {
    const { editPaths } = await saveExposure(library, photo, 1);
    await device.files.writeText(editPaths[0], JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }));
    await expect(library.updateEditStacks([photo.id], (stack) => setExposure(stack, 2))).rejects.toThrow(
        'newer version',
    );
});

test('a stack that is loaded during a batch edit includes that edit', async () => {
    const [, stack] = await Promise.all([
        library.updateEditStacks([photo.id], (savedStack) => setExposure(savedStack, 2)),
        library.loadEditStack(photo),
    ]);
    await library.waitUntilIdle();
    expect(stack.params.exposure).toBe(2);
});

describe('a draft', () => {
    let draft;

    beforeEach(async () => {
        draft = setExposure(await library.loadEditStack(photo), 1);
        await library.saveDraft(draft);
    });

    test('survives a relaunch', async () => {
        ({ library } = await device.launchApp());
        expect(await library.loadDraft(photo.id)).toEqual(draft);
    });

    test('receives a batch edit on top of its own steps', async () => {
        await library.updateEditStacks([photo.id], (stack) => setExposure(stack, 2));
        await library.waitUntilIdle();
        expect(await library.loadDraft(photo.id)).toMatchObject({ cursor: 2, params: { exposure: 2 } });
    });

    test('that is loaded during a batch edit includes that edit', async () => {
        const [, loadedDraft] = await Promise.all([
            library.updateEditStacks([photo.id], (stack) => setExposure(stack, 2)),
            library.loadDraft(photo.id),
        ]);
        await library.waitUntilIdle();
        expect(loadedDraft.params.exposure).toBe(2);
    });

    test('counts as unsaved changes only while it differs from the saved edit', async () => {
        expect(await library.hasUnsavedChanges(photo)).toBe(true);
        await library.saveDraft(setExposure(draft, 0));
        expect(await library.hasUnsavedChanges(photo)).toBe(false);
    });

    test('is gone once discarded, with its previous version', async () => {
        await library.saveDraft(setExposure(draft, 2));
        await library.discardDraft(photo.id);
        expect(await library.loadDraft(photo.id)).toBeNull();
    });

    test('is deleted with its photo', async () => {
        await library.trashPhotos([photo.id]);
        await library.purgePhotos([photo.id]);
        expect(await library.loadDraft(photo.id)).toBeNull();
    });
});
