import { createDrive, describeUserData, launchWithDrive } from '../../../test/storage/backupDrives';
import { sanitizeMasks } from 'plainlight-params';
import { createTestEngine } from '../../../test/createTestEngine';
import { formatCube } from '../../../test/cubeFiles';
import { photographScene } from '../../../test/dngFiles';
import { createUltraHdrJpeg, drawJpeg } from '../../../test/hdrFiles';
import { encodeFile } from '../../../test/photoFiles';
import { createImageBytes, createTestDevice, listStoredPhotos } from '../../../test/storage/createTestDevice';
import { readReleasedLibrary, RELEASED_PHOTO_IDS, UPGRADE_TIME } from '../../../test/storage/releasedLibrary';
import { pushStep } from '../../edits/editStack';
import { packLut } from '../../engine/color/packedLut';
import { loadContent } from '../export/exportContent';
import { DEFAULT_EXPORT_OPTIONS } from '../export/exportFiles';
import { renderExport } from '../export/renderExport';
import { parseCubeLut } from '../presets/parseCubeLut';
import { createLutFiles } from '../storage/lutFiles';

const MASKS = sanitizeMasks([
    {
        params: { exposure: 1 },
        components: [
            { type: 'radial', center: { x: 0.3, y: 0.5 }, radiusX: 0.3, radiusY: 0.3 },
            { type: 'brush', strokes: [{ points: [{ x: 0.7, y: 0.3 }], radius: 0.2 }] },
        ],
    },
]);
const GEOMETRY = {
    cropRect: { x: 0.25, y: 0.25, w: 0.5, h: 0.5 },
    rotationDeg: 3,
    flipH: true,
    perspective: { vertical: -20, horizontal: 0, focal35Mm: 28 },
};

/** Each phone has an engine of its own, so that no cached LUT stands in for a lost file. */
async function launchPhone(drive, storage) {
    const device = await createTestDevice(storage);
    const { Skia, engine } = await createTestEngine({ readLut: createLutFiles(device).readLut });
    return { Skia, ...(await launchWithDrive(drive, { device, baseEngine: engine })) };
}

/** The library of release 1.0 already has undo steps, a draft, presets, settings, a favorite and a trashed photo. */
async function addLaterFeatures({ device, files, library, userFiles }) {
    async function importAndEdit(bytes, name, changes) {
        const { photo } = await library.importFile(device.addExternalFile(bytes, name));
        await library.saveEditStack(pushStep(await library.loadEditStack(photo), changes, { kind: 'manual' }));
        return photo.id;
    }
    const cubeText = formatCube(2, ([red, green, blue]) => [green, blue, red]);
    const lut = await createLutFiles({ files }).storeLut(await packLut(await parseCubeLut(Buffer.from(cubeText))));
    const gradientBytes = await encodeFile(drawJpeg({ width: 32, height: 24 }, (x, y) => [255 * x, 255 * y, 60]));
    const maskedId = await importAndEdit(gradientBytes, 'Café 1.JPG', {
        ...GEOMETRY,
        lut,
        masks: MASKS,
        params: { grain: 40 },
    });
    await importAndEdit(await createUltraHdrJpeg(), 'hdr.jpg', { hdrAmount: 50 });
    await importAndEdit(
        photographScene(() => 0.2),
        'sensor.dng',
        { params: { temperature: 30 } },
    );

    const { uri } = device.addExternalFile(await createImageBytes({ color: 'teal' }));
    await library.commitCapture(await library.storeCapture({ uri, aspect: '1:1', location: { lat: 48.2, lon: 16.4 } }));
    await userFiles.presets.updateValue((presets) => [
        ...presets,
        { id: 'film', name: 'Film', params: {}, lut, masks: MASKS },
    ]);
    await userFiles.albums.updateValue(() => [{ id: 'trip', name: 'Trip' }]);
    await userFiles.settings.updateValue((settings) => ({ ...settings, credit: { artist: 'Ana', copyright: '' } }));
    await library.addToAlbum([maskedId, RELEASED_PHOTO_IDS.trashed], 'trip');
    await library.waitUntilIdle();
}

async function exportAllPhotos(phone) {
    const { credit } = await phone.userFiles.settings.readValue();
    const options = { ...DEFAULT_EXPORT_OPTIONS, credit, keepHdr: true, keepLocation: true };
    const exportsById = {};
    for (const { id } of await listStoredPhotos(phone)) {
        const { bytes } = await renderExport(phone, await loadContent(phone, { photoIds: [id] }), options);
        exportsById[id] = Buffer.from(bytes).toString('base64');
    }
    return exportsById;
}

let firstPhone;
let secondPhone;
let summary;

beforeAll(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(UPGRADE_TIME);
    const drive = createDrive();
    firstPhone = await launchPhone(drive, readReleasedLibrary());
    await addLaterFeatures(firstPhone);
    await firstPhone.backUp();
    secondPhone = await launchPhone(drive);
    summary = await secondPhone.restore();
});

describe('a library that uses every feature, restored on a new phone,', () => {
    test('has every photo, and no problem', () => {
        expect(summary).toEqual({ countsByOutcome: { added: 13, updated: 0, unchanged: 0 }, problems: [] });
    });

    test('has everything that the user made, but not the location switch', async () => {
        const expected = await describeUserData(firstPhone);
        expect(expected.photos.filter(({ stack }) => stack?.lut && stack.masks.length > 0)).toHaveLength(1);
        expect(await describeUserData(secondPhone)).toEqual({
            ...expected,
            settings: { ...expected.settings, location: undefined },
        });
    });

    test('exports the same bytes', async () => {
        expect(await exportAllPhotos(secondPhone)).toEqual(await exportAllPhotos(firstPhone));
    });

    test('backs up only its trashed photo, whose days started again', async () => {
        expect(await secondPhone.backUp()).toMatchObject({ copiedCount: 1, absentCount: 0, problems: [] });
    });
});
