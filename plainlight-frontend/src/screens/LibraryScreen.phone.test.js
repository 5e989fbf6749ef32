// phoneApp comes first, because it installs the native mocks that the other imports must receive.
import { chooseMenuItem, loadEntry, LOAD_TIMEOUT_MS, pressBackButton, pressControl } from '../../test/phone/phoneApp';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { AppState, Platform } from 'react-native';
import { createJpegFile, expectTiles, installApp } from '../../test/phone/phoneLibrary';

const SHOOT = [
    { date: '2021:07:15 10:00:00', name: 'Café.jpg' },
    { date: '2021:07:15 09:00:00' },
    { date: '2021:07:02 08:00:00' },
];

let app;

async function selectPhotos(...times) {
    await pressControl('Select photos');
    for (const time of times) {
        await pressControl(new RegExp(time), 'checkbox');
    }
}

async function enterAlbumName(name, buttonName) {
    await fireEventAsync.changeText(await screen.findByLabelText('Album name'), name);
    await pressControl(buttonName);
}

beforeAll(() => loadEntry({}), LOAD_TIMEOUT_MS);

beforeEach(async () => {
    // Decoding and list layout finish on their own timers, so React's act() warnings are expected.
    jest.spyOn(console, 'error').mockImplementation();
    app = await installApp();
    await pressControl('Open Library');
});

describe('the grid', () => {
    test('lists photos newest first under date headings after a relaunch', async () => {
        await app.importPhotos({ date: '2019:03:02 10:00:00' }, {}, { date: '2021:07:15 10:00:00' });
        await app.relaunchApp();
        await pressControl('Open Library');
        await expectTiles('an unknown date', '15 Jul 2021', '2 Mar 2019');
        const headings = within(screen.getByTestId('photo-grid')).getAllByRole('heading');
        expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'July 2021', 'March 2019']);
    });

    test('renames Today when the app returns on the next day', async () => {
        await app.importPhotos({});
        jest.useFakeTimers({ now: addDays(new Date(), 1), advanceTimers: true });
        await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
        const heading = screen.queryByRole('heading', { name: 'Yesterday' });
        jest.useRealTimers();
        expect(heading).not.toBeNull();
    });

    test('has a thumbnail made again that fails to load', async () => {
        await app.importPhotos({});
        const [{ thumbnailPath }] = await app.listRecords();
        const [image] = screen.getByTestId('photo-tile').findAllByProps({ source: thumbnailPath });
        await act(image.props.onError);
        await waitFor(async () => expect((await app.listRecords())[0].thumbnailPath).not.toBe(thumbnailPath));
    });
});

describe('an import', () => {
    test('names each skipped file and why', async () => {
        const file = await createJpegFile();
        await app.pickFiles([{ name: 'empty.jpg', bytes: new Uint8Array() }, file, { ...file, name: 'copy.jpg' }]);
        await screen.findByText('1 imported, 2 skipped');
        expect(screen.getByLabelText('Import finished')).toHaveTextContent(
            /empty\.jpgThis file is empty\.copy\.jpgAlready in your library\./,
        );
    });

    test('does not mark a skipped duplicate as new', async () => {
        const [oldFile, newFile] = await Promise.all(SHOOT.map(createJpegFile));
        await app.pickFiles([oldFile]);
        await screen.findByText('Imported 1 photo');
        await app.pickFiles([oldFile, newFile]);
        await pressControl('Done');
        await pressControl('New', 'radio');
        await expectTiles('09:00');
    });

    test('that is canceled names the files that were left out', async () => {
        let finishCheck;
        jest.spyOn(app.files, 'getFreeByteCount').mockReturnValueOnce(
            new Promise((resolve) => (finishCheck = resolve)),
        );
        await app.pickFiles([await createJpegFile(), await createJpegFile({ name: 'second.jpg' })]);
        await pressControl('Cancel');
        finishCheck(1e12);
        expect(await screen.findByLabelText('Import canceled')).toHaveTextContent(/second\.jpgNot imported/);
    });
});

describe('with the photos of two days', () => {
    beforeEach(() => app.importPhotos(...SHOOT));

    test('Undo brings back a deleted selection', async () => {
        await selectPhotos();
        await pressControl('Select all');
        await pressControl('Delete');
        await screen.findByText('No photos yet');
        await pressControl('Undo');
        await expectTiles('10:00', '09:00', '08:00');
    });

    test('a heading selects its month', async () => {
        await app.importPhotos({ date: '2019:03:02 10:00:00' });
        await selectPhotos();
        await pressControl('Select July 2021');
        expect(await screen.findByText('3 selected')).toBeOnTheScreen();
    });

    test("a selected photo's whole date can be selected", async () => {
        await selectPhotos('09:00');
        await pressControl('Select all of 15 Jul 2021');
        await screen.findByText('2 selected');
        expect(screen.getByRole('checkbox', { name: /10:00/ })).toBeChecked();
    });

    test('the Favorites filter shows only the photos marked in a selection', async () => {
        await selectPhotos('09:00');
        await chooseMenuItem('More', 'Add to favorites');
        await pressControl('Cancel selection');
        await pressControl('Favorites', 'radio');
        await expectTiles('09:00, favorite');
    });

    test('a selection can be saved after a preset', async () => {
        await selectPhotos('10:00', '08:00');
        await chooseMenuItem('More', 'Apply a preset');
        await pressControl('Punch', 'radio');
        await pressControl('Apply to 2 photos');
        await screen.findByText('Edited 2 photos');
        await pressControl('Save');
        await waitFor(() => expect(app.systemLibrary.saveFile).toHaveBeenCalledTimes(2));
    });

    test('Auto light edits the selected photos, which stay selected', async () => {
        await selectPhotos('10:00', '08:00');
        await chooseMenuItem('More', 'Auto light');
        await screen.findByText('Edited 2 photos');
        await waitFor(() =>
            expect(screen.getAllByRole('checkbox', { name: /edited$/, checked: true })).toHaveLength(2),
        );
    });

    test('a search narrows the grid, and the photos that Photo detail moves through', async () => {
        await pressControl('Search');
        await fireEventAsync.changeText(screen.getByLabelText('Search photos'), 'CAFE');
        await expectTiles('10:00');
        await pressControl(/10:00/);
        expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
    });

    test('a search without matches says what can be searched for, and Back ends it', async () => {
        await pressControl('Search');
        await fireEventAsync.changeText(screen.getByLabelText('Search photos'), 'zebra');
        await screen.findByText('No matches');
        await (Platform.OS === 'android' ? pressBackButton() : pressControl('Back to Library'));
        await expectTiles('10:00', '09:00', '08:00');
    });

    describe('an album made from a selection', () => {
        beforeEach(async () => {
            await selectPhotos('10:00', '08:00');
            await pressControl('Album');
            await pressControl('New album');
            await enterAlbumName('Trip', 'Create');
            await screen.findByText('Added 2 photos to Trip');
            await pressControl('Cancel selection');
            await pressControl('Albums');
            await pressControl('Trip, 2 photos');
            await expectTiles('10:00', '08:00');
        });

        test('loses a removed photo, which is then no longer selected', async () => {
            await selectPhotos('08:00');
            await pressControl('Album');
            await pressControl('Trip, 2 photos', 'checkbox');
            await expectTiles('10:00');
            expect(await screen.findByRole('button', { name: 'Select photos' })).toBeOnTheScreen();
        });

        test('receives the photos that are imported in it', async () => {
            await app.importPhotos({ date: '2019:03:02 07:00:00' });
            await expectTiles('10:00', '08:00', '07:00');
        });

        test('can be renamed, but not to nothing', async () => {
            await chooseMenuItem('Album options', 'Rename album');
            await enterAlbumName(' ', 'Rename');
            await screen.findByText('Give the album a name.');
            await enterAlbumName('Alps', 'Rename');
            expect(await screen.findByRole('heading', { name: 'Alps' })).toBeOnTheScreen();
        });

        test('is deleted without its photos, and Undo brings it back', async () => {
            await chooseMenuItem('Album options', 'Delete album');
            await expectTiles('10:00', '09:00', '08:00');
            await pressControl('Undo');
            await pressControl('Albums');
            expect(await screen.findByRole('button', { name: 'Trip, 2 photos' })).toBeOnTheScreen();
        });
    });
});

test('Statistics counts shots but not imports', async () => {
    await app.importPhotos({});
    await pressControl('Statistics', 'tab');
    await screen.findByText('Take your first photo');
    await pressControl('Open Camera');
    await app.takeShot();
    await pressControl('Open Library');
    await pressControl('Statistics', 'tab');
    expect(await screen.findByLabelText('JPEG: 1 shot')).toBeOnTheScreen();
});

test('a default chosen in the settings reaches Camera after a relaunch', async () => {
    await pressControl('Account', 'tab');
    await chooseMenuItem('Aspect ratio: 4:3', '16:9');
    await app.relaunchApp();
    expect(screen.getByRole('button', { name: 'Aspect ratio: 16:9' })).toBeOnTheScreen();
});
