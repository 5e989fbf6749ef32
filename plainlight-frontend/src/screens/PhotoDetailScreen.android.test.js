// phoneApp comes first, because it installs the native mocks that the other imports must receive.
import { chooseMenuItem, layOutViews, loadEntry, LOAD_TIMEOUT_MS, pressControl } from '../../test/phone/phoneApp';
import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { expectTiles, installApp } from '../../test/phone/phoneLibrary';

let app;

async function openFirstPhoto() {
    await waitFor(async () => {
        await layOutViews();
        screen.getAllByTestId('photo-tile');
    });
    await pressControl(/^Photo from/);
    await screen.findByRole('button', { name: 'EXIF' });
    await layOutViews();
}

async function selectAllPhotos() {
    await pressControl('Select photos');
    await pressControl('Select all');
}

async function applyPresetToAll() {
    await selectAllPhotos();
    await chooseMenuItem('More', 'Apply a preset');
    await pressControl('Punch', 'radio');
    await pressControl(/^Apply to/);
    await screen.findByText(/^Edited \d/);
    await pressControl('Cancel selection');
    await app.waitUntilIdle();
}

beforeAll(() => loadEntry({}), LOAD_TIMEOUT_MS);

beforeEach(async () => {
    // Decoding and list layout finish on their own timers, so React's act() warnings are expected.
    jest.spyOn(console, 'error').mockImplementation();
    app = await installApp();
    await pressControl('Open Library');
});

describe('Photo detail', () => {
    test('writes EXIF values as photographers do, and a dash for a missing one', async () => {
        const IFD2 = { ExposureTime: '1/250', FNumber: '18/10', FocalLength: '26/1', OffsetTimeOriginal: '-09:00' };
        await app.importPhotos({ date: '2024:05:06 23:30:00', exif: { IFD2 } });
        await openFirstPhoto();
        await pressControl('EXIF');
        const expectedValues = {
            Shutter: '1/250 s',
            Aperture: 'f/1.8',
            'Focal length': '26 mm',
            Date: '6 May 2024, 23:30',
            Dimensions: '16 × 12',
            Coordinates: '—',
        };
        for (const [label, value] of Object.entries(expectedValues)) {
            expect(screen.getByTestId(`exif-${label}`)).toHaveTextContent(value, { exact: false });
        }
    });

    test('says that an undated photo has no date', async () => {
        await app.importPhotos({});
        await openFirstPhoto();
        expect(screen.getByRole('heading', { name: 'No date' })).toBeOnTheScreen();
    });

    test('shows the next photo after Delete, and the Library after the last one', async () => {
        await app.importPhotos({ date: '2024:05:06 10:00:00' }, { date: '2024:05:05 10:00:00' });
        await openFirstPhoto();
        await pressControl('Delete');
        await screen.findByRole('heading', { name: '5 May 2024' });
        await pressControl('Delete');
        expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
    });

    test('shows the next photo as Edited after one was deleted as Original', async () => {
        await app.importPhotos({}, {});
        await applyPresetToAll();
        await openFirstPhoto();
        await pressControl('Original', 'radio');
        await pressControl('Delete');
        await screen.findByLabelText('Photo 1 of 1');
        expect(screen.getByRole('radio', { name: 'Edited' })).toBeChecked();
    });

    test('says that unsaved work is waiting, until it is discarded', async () => {
        await app.importPhotos({});
        await openFirstPhoto();
        await pressControl('Edit');
        await pressControl('Punch', 'radio');
        await app.relaunchApp();
        await pressControl('Open Library');
        await openFirstPhoto();
        await screen.findByText(/^You have unsaved changes/);
        await pressControl('Edit');
        await screen.findByRole('radio', { name: 'Punch' });
        await pressControl('Close editor');
        await pressControl('Discard changes');
        await screen.findByRole('button', { name: 'EXIF' });
        expect(screen.queryByText(/^You have unsaved changes/)).toBeNull();
    });
});

describe('the recycle bin', () => {
    const listPhotoDirectories = () => app.files.list('photos');

    async function relaunchAfterDaysInBin(dayCount) {
        await app.relaunchApp({ trashedAt: subDays(new Date(), dayCount) });
        await pressControl('Open Library');
    }

    beforeEach(async () => {
        await app.importPhotos({});
        await selectAllPhotos();
        await pressControl('Delete');
        await screen.findByText('No photos yet');
    });

    test('shows the days that a photo has left', async () => {
        await relaunchAfterDaysInBin(12);
        await pressControl('Recycle bin');
        await expectTiles('18 days left');
    });

    test('restores a photo to the Library', async () => {
        await pressControl('Recycle bin');
        await expectTiles('30 days left');
        await pressControl(/^Photo from/);
        await pressControl('Restore');
        await pressControl('Back');
        await screen.findByRole('heading', { name: 'Library' });
        await expectTiles('Photo from');
    });

    test('is emptied only after confirmation', async () => {
        await pressControl('Recycle bin');
        await pressControl('Empty bin');
        await screen.findByText('Empty the bin?');
        expect(await listPhotoDirectories()).toHaveLength(1);
        await pressControl('Delete 1 photo');
        await waitFor(async () => expect(await listPhotoDirectories()).toEqual([]));
    });

    test('says how many photos a shorter retention removes, then removes them', async () => {
        await relaunchAfterDaysInBin(12);
        await pressControl('Account', 'tab');
        await chooseMenuItem(/^Keep in recycle bin/, '7 days');
        await screen.findByText(/^This permanently deletes 1 photo/);
        await pressControl('Change and delete');
        await waitFor(async () => expect(await listPhotoDirectories()).toEqual([]));
    });
});

describe('recovery', () => {
    test('a quarantined file is shared only after a warning', async () => {
        await app.importPhotos({});
        await app.files.writeText('photos/orphan/original.jpg', 'not an image');
        await app.relaunchApp();
        await pressControl('Open Library');
        await pressControl('Review');
        await pressControl('Share original');
        await screen.findByText(/it may hold your location/);
        await pressControl('Share anyway');
        expect(app.shareSheet.shareFiles.mock.calls).toMatchObject([[[{ name: 'original.jpg' }]]]);
    });

    test('a launch completes an interrupted save to the system library', async () => {
        await pressControl('Open Camera');
        await app.takeShot();
        await app.relaunchApp({ isSystemSavePending: true });
        await waitFor(() => expect(app.systemLibrary.saveFile).toHaveBeenCalledTimes(2));
        expect(app.systemLibrary.saveFile.mock.lastCall[0].name).toMatch(/^Plainlight_.*\.jpg$/);
    });

    test('a damaged database is rebuilt, and the Library says so', async () => {
        jest.spyOn(console, 'warn').mockImplementation();
        await app.importPhotos({});
        await app.relaunchApp({ state: 'damaged' });
        await pressControl('Open Library');
        await screen.findByText(/index was damaged/);
        await expectTiles('Photo from');
    });

    test('a damaged edit is reported in the Editor', async () => {
        await app.importPhotos({});
        await applyPresetToAll();
        await app.files.writeText((await app.listRecords())[0].editPaths[0], '{');
        await openFirstPhoto();
        await pressControl('Edit');
        await screen.findByRole('button', { name: 'Close editor' });
        expect(await screen.findByText(/^An edit of this photo was damaged/)).toBeOnTheScreen();
    });

    test('a damaged edit is reported in Photo detail and in the Library', async () => {
        await app.importPhotos({});
        await applyPresetToAll();
        await app.files.writeText((await app.listRecords())[0].editPaths[0], '{');
        await openFirstPhoto();
        await screen.findByText(/^An edit of this photo was damaged/);
        await pressControl('Back');
        expect(await screen.findByText("1 edit couldn't be read")).toBeOnTheScreen();
    });
});
