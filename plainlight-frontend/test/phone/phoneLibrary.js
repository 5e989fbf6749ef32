// Runs the app on storage of its own, which a test can damage, and on which it can launch the app again.
import { layOutViews, loadEntry, mountApp, pressControl } from './phoneApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId';
import sharp from 'sharp';
import { encodeFile } from '../photoFiles';
import { createMemoryDatabase } from '../storage/createMemoryDatabase';
import { createMemoryFiles } from '../storage/createMemoryFiles';

/** Returns `{name, bytes}`. No two calls give the same bytes. `date` is in EXIF's format. */
export async function createJpegFile({ name = 'photo.jpg', date, exif } = {}) {
    const image = sharp({ create: { width: 16, height: 12, channels: 3, background: '#304050' } }).withExif({
        IFD0: { Software: uniqueId(), ...exif?.IFD0 },
        IFD2: { ...(date && { DateTimeOriginal: date }), ...exif?.IFD2 },
    });
    return { name, bytes: await encodeFile(image.jpeg()) };
}

export function copyToCache({ name, bytes }) {
    const file = new File(Paths.cache, uniqueId('picked-'));
    file.write(bytes);
    return { uri: file.uri, name };
}

/** Waits until the grid shows exactly the tiles whose labels contain `texts`, in order. */
export async function expectTiles(...texts) {
    await waitFor(async () => {
        await layOutViews();
        const labels = screen.queryAllByTestId('photo-tile').map((tile) => tile.props.accessibilityLabel);
        expect(labels).toEqual(texts.map((text) => expect.stringContaining(text)));
    });
}

/** Installs the app on an empty phone, and leaves it on Camera. */
export async function installApp() {
    const { files: memoryFiles, contents } = createMemoryFiles();
    const files = {
        ...memoryFiles,
        copyFrom: async (uri, path) => memoryFiles.writeBytes(path, contents.get(uri) ?? (await new File(uri).bytes())),
    };
    const { openDatabase, deleteDatabase } = await createMemoryDatabase();
    let connection;
    const services = {
        files,
        cacheFiles: files,
        openDatabase: async () => (connection = await openDatabase()),
        deleteDatabase,
        photoPicker: { pickPhotos: jest.fn() },
        shareSheet: { shareFiles: jest.fn(async () => {}) },
        systemLibrary: { requestPermission: async () => true, saveFile: jest.fn(async () => {}) },
    };

    async function listRecords() {
        return (await connection.getAllAsync('SELECT record FROM photos')).map((row) => JSON.parse(row.record));
    }

    /** Waits for the thumbnails, the record files and the copies to the system library. */
    async function waitUntilIdle() {
        const sql = `SELECT id FROM photos WHERE record ->> 'isThumbnailStale' OR record ->> 'isSystemSavePending'
                     OR NOT is_file_current OR unfinished_job_count > 0`;
        await waitFor(async () => expect(await connection.getAllAsync(sql)).toEqual([]));
    }

    /** Starts a new process, after merging `recordChanges` into every record. */
    async function relaunchApp(recordChanges = {}) {
        await waitUntilIdle();
        await screen.unmountAsync();
        await connection.runAsync('UPDATE photos SET record = json_patch(record, ?)', [JSON.stringify(recordChanges)]);
        await loadEntry(services);
        await mountApp();
    }

    /** Picks `jpegFiles` in the open Library, without waiting for the import. */
    async function pickFiles(jpegFiles) {
        services.photoPicker.pickPhotos.mockResolvedValue(jpegFiles.map(copyToCache));
        fireEvent.press(await screen.findByRole('button', { name: 'Import photos' }));
    }

    /** Imports a new JPEG for each of `fileOptions` in the open Library. */
    async function importPhotos(...fileOptions) {
        const expectedCount = (await listRecords()).length + fileOptions.length;
        await pickFiles(await Promise.all(fileOptions.map(createJpegFile)));
        await waitFor(async () => expect(await listRecords()).toHaveLength(expectedCount));
        await waitUntilIdle();
        await screen.findByText(/^Imported \d/);
        await layOutViews();
    }

    async function takeShot() {
        await pressControl('Take photo');
        await waitFor(() => expect(services.systemLibrary.saveFile).toHaveBeenCalled());
    }

    await loadEntry(services);
    await mountApp();
    return { ...services, importPhotos, listRecords, pickFiles, relaunchApp, takeShot, waitUntilIdle };
}
