import { load as loadTags } from 'exifreader';
import sharp from 'sharp';
import { createTestEngine } from '../../../test/createTestEngine';
import { createMemoryFiles } from '../../../test/storage/createMemoryFiles';
import { testTypefaces } from '../../../test/testTypefaces';
import { createEditStack } from '../../edits/editStack';
import { DEFAULT_FRAME } from '../../engine/frames/frameOptions';
import { createExporter } from './createExporter';
import { DEFAULT_EXPORT_OPTIONS } from './exportFiles';
import { RETENTION_MS } from './temporaryDirectories';

const PHOTO = {
    width: 24,
    height: 16,
    format: 'jpeg',
    fileUri: 'original.jpg',
    source: 'import',
    capturedAt: '2018-07-25T12:32:10.000Z',
    lat: 46.5,
    lon: 14.1,
    exif: { make: 'Canon', model: 'Canon EOS 7D', localTime: '2018-07-25T14:32:10', utcOffset: '+02:00' },
};
const JOB = { photoIds: ['readable'] };
const FAILING_JOB = { photoIds: ['unreadable'] };

let testEngine;
let originalBytes;
beforeAll(async () => {
    testEngine = await createTestEngine();
    const image = sharp({ create: { width: 24, height: 16, channels: 3, background: 'gray' } });
    originalBytes = Uint8Array.from(await image.jpeg().toBuffer());
});
afterEach(() => jest.restoreAllMocks());

/** `savedFiles` and `shares` record each file's `{name, bytes}` at the moment that it is handed over. */
function createTestExporter({ photo = PHOTO, maxLongEdge = Infinity, memoryShare = 0.1 } = {}) {
    const { contents: cacheContents, files: memoryFiles } = createMemoryFiles();
    const readFile = ({ uri, name }) => ({ name, bytes: cacheContents.get(uri) });
    const getPhoto = async (id) => ({ ...photo, id });
    const savedFiles = [];
    const shares = [];

    async function openSource({ id }) {
        if (id === 'unreadable') {
            throw new Error('Injected decode failure');
        }
        return testEngine.drawSource({ width: photo.width, height: photo.height }, () => 128);
    }

    const services = {
        ...testEngine,
        cacheFiles: {
            ...memoryFiles,
            copyFrom: (uri, path) => memoryFiles.writeBytes(path, originalBytes),
        },
        decoder: {
            openFullSource: openSource,
            openWorkingSource: openSource,
            readColorSpace: async () => 'srgb',
            getMaxLongEdge: () => maxLongEdge,
            getMemoryShare: () => memoryShare,
        },
        files: {
            getUri: (path) => path,
            getSize: async () => originalBytes.length,
            readBytes: async () => originalBytes,
        },
        library: {
            waitForOriginal: getPhoto,
            waitUntilReady: getPhoto,
            refreshMetadata: async (record) => record,
            loadEditStack: createEditStack,
        },
        shareSheet: { shareFiles: async (files) => shares.push(files.map(readFile)) },
        systemLibrary: {
            requestPermission: async () => true,
            saveFile: async (file) => savedFiles.push(readFile(file)),
        },
        typefaces: testTypefaces,
    };
    return { exporter: createExporter(services), services, cacheContents, savedFiles, shares };
}

function readTags({ bytes }) {
    return loadTags(Buffer.from(bytes));
}

function createAbortingControl(abortProgress) {
    const controller = new AbortController();
    return { signal: controller.signal, onProgress: (progress) => progress > abortProgress && controller.abort() };
}

describe('location', () => {
    test.each([
        ['JPEG', JOB, 'jpeg'],
        ['PNG', JOB, 'png'],
        ['framed photo', { ...JOB, frame: DEFAULT_FRAME }, 'jpeg'],
    ])('a shared %s keeps the camera and omits the location', async (name, job, format) => {
        const { exporter, shares } = createTestExporter();
        await exporter.shareJobs([job], { ...DEFAULT_EXPORT_OPTIONS, format });
        const tags = readTags(shares[0][0]);
        expect([tags.Model.description, tags.GPSLatitude]).toEqual(['Canon EOS 7D', undefined]);
    });

    test('a saved collage has neither the camera nor the location of its photos', async () => {
        const { exporter, savedFiles } = createTestExporter();
        const job = { photoIds: ['first', 'second'], frame: { ...DEFAULT_FRAME, layout: 'pair' } };
        await exporter.saveJobs([job], DEFAULT_EXPORT_OPTIONS);
        const tags = readTags(savedFiles[0]);
        expect([tags.Model, tags.GPSLatitude]).toEqual([undefined, undefined]);
    });
});

describe('credit', () => {
    const options = { ...DEFAULT_EXPORT_OPTIONS, credit: { artist: 'Ann Lee', copyright: '' } };

    test.each([
        ['camera', 'Ann Lee'],
        ['import', undefined],
    ])("a photo from the source '%s' is shared with the creator %s", async (source, expectedArtist) => {
        const { exporter, shares } = createTestExporter({ photo: { ...PHOTO, source } });
        await exporter.shareJobs([JOB], options);
        expect(readTags(shares[0][0]).Artist?.description).toBe(expectedArtist);
    });

    test('a collage keeps the copyright of its photos', async () => {
        const { exporter, shares } = createTestExporter({ photo: { ...PHOTO, exif: { copyright: '© Tom' } } });
        await exporter.shareJobs(
            [{ photoIds: ['first', 'second'], frame: { ...DEFAULT_FRAME, layout: 'pair' } }],
            options,
        );
        expect(readTags(shares[0][0]).Copyright.description).toBe('© Tom');
    });
});

describe('batches', () => {
    test('photos taken in the same second go to one share sheet under distinct names', async () => {
        const { exporter, shares } = createTestExporter();
        await exporter.shareJobs([JOB, JOB], DEFAULT_EXPORT_OPTIONS);
        expect(shares).toMatchObject([
            [{ name: 'Plainlight_20180725_143210_1.jpg' }, { name: 'Plainlight_20180725_143210_2.jpg' }],
        ]);
    });

    test.each([
        [0.1, 3],
        [0.4, 2],
        [0.6, 1],
    ])('photos that each take %d of the memory budget are decoded %i at a time', async (memoryShare, expectedCount) => {
        const { exporter, services } = createTestExporter({ memoryShare });
        const { openFullSource } = services.decoder;
        const sources = [];
        const openCounts = [];
        services.decoder.openFullSource = async (photo) => {
            sources.push(await openFullSource(photo));
            openCounts.push(sources.filter((source) => !source.isDisposed).length);
            return sources.at(-1);
        };
        await exporter.saveJobs(Array(5).fill(JOB), DEFAULT_EXPORT_OPTIONS);
        expect(Math.max(...openCounts)).toBe(expectedCount);
    });

    test('a failure names its job, and does not stop the remaining jobs', async () => {
        const { exporter, savedFiles } = createTestExporter();
        const { failures } = await exporter.saveJobs([JOB, FAILING_JOB, JOB], DEFAULT_EXPORT_OPTIONS);
        expect([savedFiles.length, failures.map(({ job }) => job)]).toEqual([2, [FAILING_JOB]]);
    });

    test('cancelling a save keeps the finished photos and reports no error', async () => {
        const { exporter, services } = createTestExporter();
        const controller = new AbortController();
        services.systemLibrary.saveFile = async () => controller.abort();
        const { results, failures } = await exporter.saveJobs([JOB, JOB, JOB], DEFAULT_EXPORT_OPTIONS, controller);
        expect([results.length, failures.length]).toEqual([1, 0]);
    });

    test('cancelling a share opens no share sheet and leaves no file', async () => {
        const { exporter, shares, cacheContents } = createTestExporter();
        await exporter.shareJobs([JOB, JOB], DEFAULT_EXPORT_OPTIONS, createAbortingControl(0.6));
        expect([shares.length, cacheContents.size]).toEqual([0, 0]);
    });
});

describe('failures', () => {
    test('a denied permission rejects with its error code', async () => {
        const { exporter, services } = createTestExporter();
        services.systemLibrary.requestPermission = async () => false;
        await expect(exporter.saveOriginal({ id: 'readable' })).rejects.toMatchObject({ code: 'permission-denied' });
    });

    test('a photo too long for a JPEG is refused with the limit', async () => {
        const { exporter } = createTestExporter({ photo: { ...PHOTO, width: 70_000, height: 1 } });
        const { failures } = await exporter.saveJobs([JOB], DEFAULT_EXPORT_OPTIONS);
        expect(failures).toMatchObject([{ error: { name: 'UserError', message: expect.stringContaining('65500') } }]);
    });

    test('low storage is reported as such', async () => {
        const { exporter, services } = createTestExporter();
        services.cacheFiles.getFreeByteCount = async () => 100;
        const { failures } = await exporter.saveJobs([JOB], DEFAULT_EXPORT_OPTIONS);
        expect(failures.map(({ error }) => error.message)).toEqual(['Not enough space; photo not saved']);
    });
});

test.each([
    ['portrait', 1350],
    ['story', 1920],
])('a %s frame that is 1080 wide is %i high', async (layout, expectedHeight) => {
    const { exporter } = createTestExporter({ photo: { ...PHOTO, width: 4032, height: 3024 } });
    const plan = await exporter.planJob({ ...JOB, frame: { ...DEFAULT_FRAME, layout } }, { maxWidth: 1080 });
    expect(plan).toMatchObject({ width: 1080, height: expectedHeight });
});

describe('memory limit', () => {
    test('a photo over the limit is planned at the largest size that fits', async () => {
        const { exporter } = createTestExporter({ maxLongEdge: 12 });
        expect(await exporter.planJob(JOB, {})).toMatchObject({ width: 12, height: 8, isReduced: true });
    });

    test('a requested size within the limit is not reported as reduced', async () => {
        const { exporter } = createTestExporter({ maxLongEdge: 12 });
        expect(await exporter.planJob(JOB, { longEdge: 6 })).toMatchObject({ width: 6, height: 4, isReduced: false });
    });

    test('a frame whose padding exceeds the limit is exported at the limit', async () => {
        const { exporter, savedFiles } = createTestExporter({ maxLongEdge: 32 });
        await exporter.saveJobs([{ ...JOB, frame: { ...DEFAULT_FRAME, layout: 'story' } }], DEFAULT_EXPORT_OPTIONS);
        expect(await sharp(Buffer.from(savedFiles[0].bytes)).metadata()).toMatchObject({ width: 18, height: 32 });
    });
});

describe('temporary files', () => {
    test('a save leaves none, even if the system library rejects the file', async () => {
        const { exporter, services, cacheContents } = createTestExporter();
        services.systemLibrary.saveFile = jest.fn().mockRejectedValueOnce(new Error('Injected save failure'));
        const { results, failures } = await exporter.saveJobs([JOB, JOB], DEFAULT_EXPORT_OPTIONS);
        expect([results.length, failures.length, cacheContents.size]).toEqual([1, 1, 0]);
    });

    test('a shared file survives the next share and a clean-up, because its receiver may still read it', async () => {
        const { exporter, cacheContents } = createTestExporter();
        await exporter.shareJobs([JOB], DEFAULT_EXPORT_OPTIONS);
        await exporter.shareJobs([JOB], DEFAULT_EXPORT_OPTIONS);
        await exporter.removeExpiredFiles();
        expect([...cacheContents.keys()].filter((path) => path.endsWith('.jpg'))).toHaveLength(2);
    });

    test.each([
        ['after the retention period', RETENTION_MS + 1],
        ['after the clock is set far back', -2 * RETENTION_MS],
    ])('a shared file is removed %s', async (name, clockShiftMs) => {
        const { exporter, cacheContents } = createTestExporter();
        await exporter.shareText({ name: 'Amber.xmp', text: '<x/>', mimeType: 'application/xml' });
        jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + clockShiftMs);
        await exporter.removeExpiredFiles();
        expect(cacheContents.size).toBe(0);
    });
});

test('shareText replaces the characters that a file name cannot hold', async () => {
    const { exporter, shares } = createTestExporter();
    await exporter.shareText({ name: 'B/W #2 [^].xmp', text: '<x/>', mimeType: 'application/xml' });
    expect(shares[0][0].name).toBe('B_W _2 ___.xmp');
});

test('the original of a cropped photo is reported to hold the cropped parts', async () => {
    const { exporter } = createTestExporter({ photo: { ...PHOTO, initialCropRect: { x: 0, y: 0, w: 0.5, h: 1 } } });
    expect(await exporter.listOriginalContents(JOB.photoIds)).toEqual(['croppedParts']);
});
