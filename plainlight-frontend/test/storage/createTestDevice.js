import once from 'lodash/once';
import { EventEmitter } from 'node:events';
import sharp from 'sharp';
import { createDatabase } from '../../src/database/createDatabase';
import { selectPhotos } from '../../src/database/photoRows';
import { pushStep } from '../../src/edits/editStack';
import { createJobQueue } from '../../src/engine/createJobQueue';
import { createDecoder } from '../../src/photos/decoding/createDecoder';
import { unpackBlock } from '../../src/photos/decoding/dng/unpackBlock';
import { createLibrary } from '../../src/photos/library/createLibrary';
import { createUserFiles } from '../../src/photos/storage/createUserFiles';
import { createTestEngine } from '../createTestEngine';
import { createFaultInjector } from './createFaultInjector';
import { createMemoryDatabase } from './createMemoryDatabase';
import { createMemoryFiles } from './createMemoryFiles';

jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (algorithm, bytes) => require('node:crypto').createHash(algorithm).update(bytes).digest(),
}));

const getTestEngine = once(createTestEngine);

export function createImageBytes({ color = '#6080a0', width = 16, height = 12, format = 'jpeg' } = {}) {
    const image = sharp({ create: { width, height, channels: 3, background: color } });
    return image
        .withExif({ IFD0: { Model: 'Test camera' } })
        .toFormat(format)
        .toBuffer();
}

export function setExposure(stack, exposure) {
    return pushStep(stack, { params: { exposure } }, { kind: 'manual' });
}

/** Saves an edit of `photo`, and resolves to its record once the thumbnail shows that edit. */
export async function saveExposure(library, photo, exposure) {
    await library.saveEditStack(setExposure(await library.loadEditStack(photo), exposure));
    await library.waitUntilIdle();
    return library.getPhoto(photo.id);
}

/** Resolves to the records of every state, oldest first. */
export function listStoredPhotos({ database }) {
    return selectPhotos(database, 'ORDER BY captured_at, id');
}

/** Returns storage that outlives launches, on which the real library, decoder and engine run. */
export async function createTestDevice({ contents, databaseBytes } = {}) {
    const { Skia, engine: sharedEngine } = await getTestEngine();
    const storage = createMemoryFiles(contents);
    const { files: cacheFiles } = createMemoryFiles();
    const { openDatabase, deleteDatabase, exportBytes } = await createMemoryDatabase(databaseBytes);
    const appEvents = new EventEmitter();
    const appLifecycle = {
        addLeaveListener(listener) {
            appEvents.on('leave', listener);
            return { remove: () => appEvents.off('leave', listener) };
        },
    };
    const leaveForeground = () => appEvents.emit('leave');
    const imageCodec = {
        memoryByteCount: 4e9,
        decodeImage: async ({ bytes }) => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)),
    };

    /** Returns the objects of a new process. `decoderOverrides` replaces methods of the decoder. */
    function createTestRuntime({
        faultInjector = createFaultInjector(),
        decoderOverrides,
        baseEngine = sharedEngine,
    } = {}) {
        const { externalFiles } = storage;
        const { getUri, ...fileOperations } = storage.files;
        const files = { getUri, ...faultInjector.wrapAdapter(fileOperations, storage.interruptedFiles) };
        const database = createDatabase({
            ...faultInjector.wrapAdapter({ deleteDatabase }),
            files,
            openDatabase: async () => faultInjector.wrapAdapter(await openDatabase()),
        });
        const engine = { ...baseEngine, enqueue: createJobQueue() };
        const decoder = {
            ...createDecoder({ Skia, engine, imageCodec, rawUnpacker: { unpackBlock }, files }),
            ...decoderOverrides,
        };
        const library = createLibrary({ appLifecycle, cacheFiles, database, decoder, engine, externalFiles, files });
        const userFiles = createUserFiles({ database, files });
        return { database, decoder, engine, externalFiles, files, library, userFiles };
    }

    /** Starts a new process and resolves to its runtime once the launch tasks are done. */
    async function launchApp(options) {
        const runtime = createTestRuntime(options);
        runtime.library.runLaunchTasks(() => ({ binDays: 30 }));
        await runtime.library.waitUntilIdle();
        return runtime;
    }

    /** Imports an image of `imageOptions` and resolves to its record once the thumbnail exists. */
    async function importImage(library, imageOptions) {
        const { photo } = await library.importFile(storage.addExternalFile(await createImageBytes(imageOptions)));
        await library.waitUntilIdle();
        return library.getPhoto(photo.id);
    }

    const copyDevice = () => createTestDevice({ contents: storage.contents, databaseBytes: exportBytes() });

    return {
        ...storage,
        cacheFiles,
        copyDevice,
        createTestRuntime,
        exportDatabase: exportBytes,
        launchApp,
        leaveForeground,
        importImage,
    };
}
