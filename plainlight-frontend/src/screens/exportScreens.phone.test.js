// phoneApp comes first, because it installs the native mocks that the other imports must receive.
import {
    chooseMenuItem,
    layOutViews,
    loadEntry,
    LOAD_TIMEOUT_MS,
    pressControl,
    setSlider,
} from '../../test/phone/phoneApp';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { createUltraHdrJpeg, drawJpeg } from '../../test/hdrFiles';
import { installApp } from '../../test/phone/phoneLibrary';
import { encodeFile } from '../../test/photoFiles';
import { inspectPhoto } from '../photos/metadata/inspectPhoto';

// Longer than the interval at which a running codec reports progress.
const CODEC_REPORT_MS = 600;
const LOCATED_EXIF = {
    IFD0: { ImageDescription: 'Lake Bled' },
    IFD2: { BodySerialNumber: '0123456789' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 30/1 0/1', GPSLongitudeRef: 'E', GPSLongitude: '14/1 6/1 0/1' },
};

let app;
let exportedFiles;

function createGrayJpeg({ level = 96, width = 16, height = 12, exif = {} } = {}) {
    return encodeFile(drawJpeg({ width, height }, () => [level, level, level]).withExif(exif));
}

async function readLevel(bytes, { x, y } = { x: 0.5, y: 0.5 }) {
    const { data, info } = await sharp(bytes).grayscale().raw().toBuffer({ resolveWithObject: true });
    return data[Math.floor(y * info.height) * info.width + Math.floor(x * info.width)];
}

/** Each file is named for a day of March 2021, from the 1st. */
async function importFiles(...files) {
    await app.pickFiles(files.map((bytes, index) => ({ bytes, name: `IMG-2021030${index + 1}.jpg` })));
    await screen.findByText(/^Imported \d/);
    await app.waitUntilIdle();
}

async function waitForTiles(tileCount) {
    await waitFor(async () => {
        await layOutViews();
        expect(screen.getAllByTestId('photo-tile')).toHaveLength(tileCount);
    });
}

async function openPhoto() {
    await waitForTiles(1);
    await pressControl(/^Photo from/);
    await screen.findByRole('button', { name: 'EXIF' });
}

async function importAndOpen(bytes) {
    await importFiles(bytes ?? (await createGrayJpeg()));
    await openPhoto();
}

/** Imports a gray photo of each of `levels`, and selects them in the order of their `days`. */
async function importAndSelect(levels, days = levels.map((_, index) => index + 1)) {
    await importFiles(...(await Promise.all(levels.map((level) => createGrayJpeg({ level })))));
    await waitForTiles(levels.length);
    await pressControl('Select photos');
    for (const day of days) {
        await pressControl(new RegExp(`^Photo from ${day} Mar`), 'checkbox');
    }
}

/** Presses the button `name`, in the open sheet if there is one, and resolves to the files that it exports. */
async function pressExport(name, fileCount = 1) {
    exportedFiles.length = 0;
    await fireEventAsync.press((await screen.findAllByRole('button', { name })).at(-1));
    await waitFor(() => expect(exportedFiles).toHaveLength(fileCount));
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull());
    return [...exportedFiles];
}

async function exportFrames(fileCount) {
    await pressControl('Export');
    return pressExport('Save', fileCount);
}

beforeAll(() => loadEntry({}), LOAD_TIMEOUT_MS);

beforeEach(async () => {
    // Decoding and list layout finish on their own timers, so React's act() warnings are expected.
    jest.spyOn(console, 'error').mockImplementation();
    app = await installApp();
    exportedFiles = [];
    const recordFile = async ({ uri }) => exportedFiles.push(await app.files.readBytes(uri));
    app.shareSheet.shareFiles.mockImplementation((files) => Promise.all(files.map(recordFile)));
    app.systemLibrary.saveFile.mockImplementation(recordFile);
    await pressControl('Open Library');
});

describe('metadata', () => {
    let originalBytes;
    beforeEach(async () => {
        originalBytes = await createGrayJpeg({ exif: LOCATED_EXIF });
        await importAndOpen(originalBytes);
    });

    test('Save keeps the location and the caption', async () => {
        const [bytes] = await pressExport('Save');
        expect(inspectPhoto(bytes)).toMatchObject({ lat: 46.5, exif: { caption: 'Lake Bled' } });
        expect(screen.getByText('Saved to your photo library.')).toBeOnTheScreen();
    });

    test('Share includes the location only for the share that asks for it', async () => {
        await pressControl('Export options');
        const locationSwitch = await screen.findByLabelText('Include location, caption and keywords in this share');
        await fireEventAsync(locationSwitch, 'valueChange', true);
        const files = [...(await pressExport('Share')), ...(await pressExport('Share'))];
        expect(files.map((bytes) => inspectPhoto(bytes).lat)).toEqual([46.5, null]);
    });

    test('sharing an original lists its metadata, then shares the same bytes', async () => {
        await pressControl('Export options');
        await pressControl('Original file', 'radio');
        await fireEventAsync.press(screen.getAllByRole('button', { name: 'Share' }).at(-1));
        expect(await screen.findAllByText(/^(Location|Serial numbers|Title, caption)/)).toHaveLength(3);
        expect(await pressExport('Share original')).toEqual([originalBytes]);
    });
});

test("the credit from Account is written into the user's own shot", async () => {
    await pressControl('Account', 'tab');
    await pressControl('Creator: Not set');
    await fireEventAsync.changeText(await screen.findByLabelText('Creator'), ' Ann Lee ');
    await pressControl('Save credit');
    await pressControl('Camera', 'tab');
    await app.takeShot();
    await pressControl('Open Library');
    await openPhoto();
    const [bytes] = await pressExport('Share');
    expect(inspectPhoto(bytes).exif.artist).toBe('Ann Lee');
});

describe('options', () => {
    beforeEach(async () => {
        await importAndOpen(await createGrayJpeg({ width: 1200, height: 2 }));
        await pressControl('Export options');
        await pressControl('PNG', 'radio');
        await pressControl('1080', 'radio');
        await screen.findByText('1080 × 2 px');
        await pressExport('Share');
    });

    test('format and size are remembered after a restart', async () => {
        await app.relaunchApp();
        await pressControl('Open Library');
        await openPhoto();
        await pressControl('Export options');
        const [bytes] = await pressExport('Share');
        expect(inspectPhoto(bytes)).toMatchObject({ format: 'png', width: 1080 });
    });

    test('a one-tap Save is a full-size JPEG, whatever the last export was', async () => {
        const [bytes] = await pressExport('Save');
        expect(inspectPhoto(bytes)).toMatchObject({ format: 'jpeg', width: 1200 });
    });
});

describe('HDR', () => {
    beforeEach(async () => importAndOpen(await createUltraHdrJpeg()));

    test('switching it off applies to one export', async () => {
        await pressControl('Export options');
        await fireEventAsync(await screen.findByLabelText('Keep HDR'), 'valueChange', false);
        const files = [...(await pressExport('Share')), ...(await pressExport('Share'))];
        expect(files.map((bytes) => inspectPhoto(bytes).isHdr)).toEqual([false, true]);
    });

    test('the options say that a PNG cannot hold it', async () => {
        await pressControl('Export options');
        await pressControl('PNG', 'radio');
        expect(await screen.findByText(/A PNG can't hold HDR/)).toBeOnTheScreen();
    });
});

test('a Display P3 photo is shown in Display P3 on iOS only', async () => {
    await importAndOpen(await encodeFile(sharp(await createGrayJpeg()).withIccProfile('p3')));
    await pressControl('Frame');
    await layOutViews();
    await screen.findByRole('img', { name: 'Frame preview' });
    expect(screen.root.findAllByType('DisplayP3').length > 0).toBe(Platform.OS === 'ios');
});

test('Save and Frame use the version that is on screen', async () => {
    await importAndOpen();
    await pressControl('Edit');
    await pressControl(/^Light/, 'tab');
    await setSlider('Exposure', 1);
    await pressControl('Save');
    await screen.findByRole('radio', { name: 'Original' });
    const [editedBytes] = await pressExport('Save');
    await pressControl('Original', 'radio');
    const [originalBytes] = await pressExport('Save');
    await pressControl('Frame');
    const [framedBytes] = await exportFrames();
    const levels = await Promise.all([editedBytes, originalBytes, framedBytes].map((bytes) => readLevel(bytes)));
    expect(levels).toEqual([133, 96, 96].map((level) => expect.closeTo(level, -1)));
});

describe('failures and Cancel', () => {
    /** Unlike `pressControl`, it does not wait for the export to end. */
    function startSave() {
        fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    }

    test('a denied permission is explained, with a way to the system settings', async () => {
        await importAndOpen();
        app.systemLibrary.requestPermission = async () => false;
        await pressControl('Save');
        expect(await screen.findByText("Plainlight isn't allowed to add to your photo library.")).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
    });

    test('the progress sheet stays closed while a canceled export still decodes', async () => {
        await importAndOpen();
        const { imageCodec } = require('../device/imageCodec');
        const decodeImage = jest.spyOn(imageCodec, 'decodeImage').mockReturnValueOnce(new Promise(() => {}));
        startSave();
        await waitFor(() => expect(decodeImage).toHaveBeenCalled());
        await pressControl('Cancel');
        await act(() => new Promise((resolve) => setTimeout(resolve, CODEC_REPORT_MS)));
        expect(screen.queryByText('Saving')).toBeNull();
    });

    test('Cancel stops a batch and reports how many photos were saved', async () => {
        await importAndSelect([40, 200]);
        let finishSave;
        app.systemLibrary.saveFile = () => new Promise((resolve) => (finishSave = resolve));
        startSave();
        await waitFor(() => expect(finishSave).toBeDefined());
        await pressControl('Cancel');
        finishSave();
        expect(await screen.findByText('Saved 1 of 2 photos.')).toBeOnTheScreen();
    });

    test('a batch names the photo that failed, and tries that one again', async () => {
        await importAndSelect([40, 200]);
        app.systemLibrary.saveFile.mockRejectedValueOnce(new Error('Injected save failure'));
        await pressExport('Save');
        expect(await screen.findByText('IMG-20210301.jpg')).toBeOnTheScreen();
        const [bytes] = await pressExport('Try again');
        expect(await readLevel(bytes)).toBe(40);
    });
});

test('a selection is shared as one file for each photo', async () => {
    await importAndSelect([40, 200]);
    const files = await pressExport('Share', 2);
    expect(await Promise.all(files.map((bytes) => readLevel(bytes)))).toEqual([40, 200]);
});

describe('frames of a selection', () => {
    async function exportStripLevels() {
        const [bytes] = await exportFrames();
        const levels = await Promise.all([1 / 6, 3 / 6, 5 / 6].map((y) => readLevel(bytes, { x: 0.5, y })));
        return levels.map((level) => Math.round(level / 20) * 20);
    }

    test('a single-photo layout frames each photo separately', async () => {
        await importAndSelect([40, 200]);
        await chooseMenuItem('More', 'Frame');
        await pressControl('1:1', 'radio');
        expect((await exportFrames(2)).map((bytes) => inspectPhoto(bytes))).toMatchObject(
            Array(2).fill({ width: 16, height: 16 }),
        );
    });

    test('a collage starts in the order of selection, and any two photos swap', async () => {
        await importAndSelect([40, 120, 200], [2, 3, 1]);
        await chooseMenuItem('More', 'Frame');
        await layOutViews();
        expect(await exportStripLevels()).toEqual([120, 200, 40]);
        await pressControl('Swap photo 1', 'checkbox');
        await pressControl('Swap photo 3', 'checkbox');
        expect(await exportStripLevels()).toEqual([40, 200, 120]);
    });
});

describe("a frame's own line", () => {
    const findLine = () => screen.findByLabelText('Your own line');

    async function reopenFrame() {
        await pressControl('Back');
        await pressControl('Frame');
    }

    beforeEach(async () => {
        await importAndOpen();
        await pressControl('Frame');
        await fireEventAsync.changeText(await findLine(), 'Ann Lee');
    });

    test('is not filled in on the next frame', async () => {
        await exportFrames();
        await reopenFrame();
        expect(await findLine()).toHaveDisplayValue('');
    });

    test('is filled in as a signature, until it is cleared', async () => {
        await pressControl('Keep as my signature', 'checkbox');
        await reopenFrame();
        expect(await findLine()).toHaveDisplayValue('Ann Lee');
        await fireEventAsync.changeText(await findLine(), '');
        await reopenFrame();
        expect(await findLine()).toHaveDisplayValue('');
    });
});
