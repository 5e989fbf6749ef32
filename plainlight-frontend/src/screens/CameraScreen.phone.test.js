// phoneApp comes first, because it installs the native mocks that the other imports must receive.
import {
    chooseMenuItem,
    findSlider,
    loadEntry,
    LOAD_TIMEOUT_MS,
    mountApp,
    openNewestPhoto,
    pressControl,
    runAccessibilityAction,
} from '../../test/phone/phoneApp';
import { act, fireEvent, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import sortBy from 'lodash/sortBy';
import { ActionSheetIOS, Platform } from 'react-native';
import { hardware } from '../../test/fakeCameraHardware';
import {
    advanceTime,
    holdCalls,
    holdExposures,
    launchCamera,
    openLink,
    phone,
    setAppState,
    setCameraOption,
    stepSlider,
    takePhoto,
    waitForPhotoCount,
} from '../../test/phone/phoneCamera';
import { copyToCache, createJpegFile } from '../../test/phone/phoneLibrary';

const FALLBACK_FORMAT = Platform.select({
    ios: { label: 'HEIF', container: 'heic' },
    android: { label: 'JPEG', container: 'jpeg' },
});

let app;

const getShutter = () => screen.getByRole('button', { name: 'Take photo' });
const getSlider = (name) => screen.getByRole('adjustable', { name });
const tapViewfinder = () => runAccessibilityAction(screen.getByLabelText('Viewfinder'), 'activate');
const listPhotoValues = (key) => hardware.photos.map((photo) => photo[key]);

async function lockMetering() {
    await runAccessibilityAction(screen.getByLabelText('Viewfinder'), 'longpress');
    await screen.findByText('AE/AF LOCK');
}

async function pressShutter(pressCount = 1) {
    const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });
    for (let pressIndex = 0; pressIndex < pressCount; pressIndex++) {
        await fireEventAsync.press(shutter);
    }
}

async function openAccount() {
    await pressControl('Open Library');
    await pressControl('Account', 'tab');
}

/** Starts a new process without letting the old one finish its work. */
async function restartApp() {
    await screen.unmountAsync();
    await loadEntry({ ...app });
    await mountApp();
}

const enableFakeTimers = () => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

beforeAll(() => loadEntry(), LOAD_TIMEOUT_MS);

// Decoding finishes on its own timers, so React's act() warnings are expected.
const logError = jest.spyOn(console, 'error').mockImplementation();

beforeEach(async () => {
    app = await launchCamera();
});

afterEach(() => {
    jest.useRealTimers();
    const messages = logError.mock.calls.map(([message]) => String(message));
    logError.mockClear();
    expect(hardware.crashes).toEqual([]);
    expect(messages.filter((message) => !message.includes('not wrapped in act'))).toEqual([]);
});

describe('the shutter', () => {
    test('takes 20 photos in order for 20 quick presses', async () => {
        const releaseExposures = holdExposures();
        await pressShutter(20);
        await releaseExposures();
        await waitForPhotoCount(20);
        const captureTimes = sortBy(await app.listRecords(), 'id').map((photo) => photo.capturedAt);
        expect(captureTimes).toEqual([...new Set(captureTimes)].sort());
    });

    test('shows how many shots are waiting', async () => {
        holdExposures();
        await pressShutter(5);
        expect(screen.getByText('4 shots waiting')).toBeOnTheScreen();
    });

    test('blinks at the exposure, not at the press', async () => {
        const releaseExposures = holdExposures();
        await pressShutter();
        expect(screen.queryByTestId('shutter-blink')).toBeNull();
        await releaseExposures();
        expect(await screen.findByTestId('shutter-blink')).toBeOnTheScreen();
    });

    test('takes each queued shot with the lens that was selected at its press', async () => {
        const releaseExposures = holdExposures();
        await pressShutter(2);
        await pressControl('3×', 'radio');
        await pressShutter();
        await releaseExposures();
        await waitForPhotoCount(3);
        expect(listPhotoValues('zoom')).toEqual(Platform.select({ ios: [2, 2, 6], android: [1, 1, 3] }));
    });

    test('takes each queued shot in the format that was selected at its press', async () => {
        const releaseExposures = holdExposures();
        await pressShutter();
        await setCameraOption('Format', 'RAW');
        await pressShutter();
        await releaseExposures();
        await waitForPhotoCount(2);
        expect(listPhotoValues('containerFormat')).toEqual(['jpeg', 'dng']);
    });

    test('finishes its shots after the Library is opened', async () => {
        const releaseExposures = holdExposures();
        await pressShutter(2);
        await pressControl('Open Library');
        await releaseExposures();
        await waitForPhotoCount(2);
    });

    test('says how many shots were not taken when the app went to the background', async () => {
        const releaseExposures = holdExposures();
        await pressShutter(3);
        await setAppState('background');
        await releaseExposures();
        expect(await screen.findByText('The camera closed with 2 shots not taken.')).toBeOnTheScreen();
    });

    test('saves nothing and is free again when storage is low', async () => {
        app.files.getFreeByteCount = async () => 0;
        await pressShutter();
        await screen.findByText('Not enough space; photo not saved');
        expect(getShutter()).not.toBeBusy();
        expect(await app.files.list('photos')).toEqual([]);
    });

    test('reports a failed capture, and takes the next shot', async () => {
        hardware.beforeExposure = jest.fn().mockRejectedValueOnce(new Error('Capture failed'));
        await pressShutter();
        await screen.findByText(/^Couldn't take the photo/);
        await takePhoto();
        expect(hardware.photos).toHaveLength(1);
    });
});

describe('the timer', () => {
    beforeEach(async () => {
        await setCameraOption('Timer', '10 s');
        enableFakeTimers();
    });

    test('takes a photo after its countdown', async () => {
        await pressShutter();
        expect(screen.getByRole('timer')).toBeOnTheScreen();
        expect(hardware.photos).toEqual([]);
        await advanceTime(10);
        await waitForPhotoCount(1);
    });

    test('keeps a tapped point metered until the exposure', async () => {
        await tapViewfinder();
        await pressShutter();
        await advanceTime(10);
        await waitForPhotoCount(1);
        expect(hardware.photos[0].metering).toMatchObject({ modes: ['AE', 'AF'] });
    });

    test.each([
        ['a second press', () => pressControl('Cancel timer')],
        ['Timer Off', () => setCameraOption('Timer', 'Off')],
    ])('is canceled by %s', async (_, cancelCountdown) => {
        await pressShutter();
        await cancelCountdown();
        await advanceTime(12);
        expect(hardware.photos).toEqual([]);
    });
});

describe('metering', () => {
    test('a tapped point expires', async () => {
        enableFakeTimers();
        await tapViewfinder();
        await advanceTime(7);
        expect(hardware.metering).toBeNull();
    });

    test('a tap releases the lock', async () => {
        await lockMetering();
        await tapViewfinder();
        expect(screen.queryByText('AE/AF LOCK')).toBeNull();
    });

    test('the lock ends when the camera stops', async () => {
        await lockMetering();
        await setAppState('background');
        await setAppState('active');
        expect(screen.queryByText('AE/AF LOCK')).toBeNull();
    });

    test('a point that needs no adjusting locks soon, and stays locked', async () => {
        enableFakeTimers();
        hardware.needsAdjusting = false;
        await runAccessibilityAction(screen.getByLabelText('Viewfinder'), 'longpress');
        await advanceTime(2);
        expect(screen.getByText('AE/AF LOCK')).toBeOnTheScreen();
        await advanceTime(10);
        expect(screen.getByText('AE/AF LOCK')).toBeOnTheScreen();
    });

    test('a tap closes an open menu', async () => {
        await pressControl(/^Flash/);
        await tapViewfinder();
        expect(screen.queryByRole('radio', { name: 'Auto' })).toBeNull();
    });
});

describe('exposure compensation', () => {
    test('moves in thirds of a stop', async () => {
        for (const text of ['+0.3 EV', '+0.7 EV', '+1.0 EV']) {
            await stepSlider('Exposure compensation', 'increment');
            expect(getSlider('Exposure compensation')).toHaveAccessibilityValue({ text });
        }
    });

    test("stops at +3 EV or at the device's limit", async () => {
        await stepSlider('Exposure compensation', 'increment', 10);
        const text = Platform.select({ ios: '+3.0 EV', android: '+2.0 EV' });
        expect(getSlider('Exposure compensation')).toHaveAccessibilityValue({ text });
    });
});

describe('the front camera', () => {
    test('shares one session with the back camera', async () => {
        await pressControl('Switch to front camera');
        await takePhoto();
        await pressControl('Switch to back camera');
        await takePhoto();
        expect(listPhotoValues('deviceId')).toEqual(['front', 'multi-lens']);
        expect(hardware.sessionCount).toBe(1);
    });

    test('has its own lenses and zoom', async () => {
        await pressControl('3×', 'radio');
        await pressControl('Switch to front camera');
        expect(within(screen.getByLabelText('Lens')).getByRole('radio')).toHaveTextContent('1×');
    });

    test('has the flash off and disabled', async () => {
        await setCameraOption('Flash', 'On');
        await pressControl('Switch to front camera');
        expect(screen.getByRole('button', { name: 'Flash: Off' })).toBeDisabled();
    });

    test('falls back from RAW, which it lacks', async () => {
        await setCameraOption('Format', 'RAW');
        await pressControl('Switch to front camera');
        expect(screen.getByRole('button', { name: `Format: ${FALLBACK_FORMAT.label}` })).toBeOnTheScreen();
    });
});

describe('RAW', () => {
    async function failRawShot() {
        hardware.beforeExposure = jest.fn().mockRejectedValueOnce(new Error('Failed to write the DNG'));
        await takePhoto();
    }

    async function findRawChoice() {
        await pressControl(/^Format:/);
        return screen.getByRole('radio', { name: 'RAW' });
    }

    beforeEach(() => setCameraOption('Format', 'RAW'));

    test('stays available after a good shot and a restart', async () => {
        await takePhoto();
        expect(listPhotoValues('containerFormat')).toEqual(['dng']);
        await restartApp();
        expect(await findRawChoice()).toBeEnabled();
    });

    test('a failed shot is taken again in the next format, with a notice', async () => {
        await failRawShot();
        expect(listPhotoValues('containerFormat')).toEqual([FALLBACK_FORMAT.container]);
        expect(screen.getByText(`switched to ${FALLBACK_FORMAT.label}`, { exact: false })).toBeOnTheScreen();
    });

    test('is not offered again for a lens on which it failed', async () => {
        await failRawShot();
        await restartApp();
        expect(await findRawChoice()).toBeDisabled();
    });

    test('is not offered again for a lens on which it crashed the app', async () => {
        holdExposures();
        await pressShutter();
        await restartApp();
        expect(screen.getByText(/^Plainlight closed during a RAW shot/)).toBeOnTheScreen();
        expect(await findRawChoice()).toBeDisabled();
    });

    test('stays available after a shot that an interruption failed', async () => {
        hardware.beforeExposure = async () => {
            hardware.startInterruption('video-device-in-use-by-another-client');
            await new Promise((resolve) => setTimeout(resolve, 100));
            throw new Error('Camera is closed.');
        };
        await pressShutter();
        await screen.findByText('The camera stopped before the photo was taken.');
        expect(await findRawChoice()).toBeEnabled();
    });

    test('can be tried again from the settings', async () => {
        await failRawShot();
        await openAccount();
        await pressControl('Try RAW again');
        await pressControl('Camera', 'tab');
        expect(await findRawChoice()).toBeEnabled();
    });
});

describe('location', () => {
    const COORDINATES = { latitude: 46.5, longitude: 7.25 };

    beforeEach(async () => {
        await pressControl('Location: Off');
        await waitFor(() => expect(phone.events.listenerCount('fix')).toBe(1));
    });

    test('tags a shot with the latest fix', async () => {
        await phone.emit('fix', { coords: COORDINATES, timestamp: Date.now() });
        expect(screen.getByRole('button', { name: 'Location: On' })).toBeOnTheScreen();
        expect(await takePhoto()).toMatchObject({ lat: 46.5, lon: 7.25 });
    });

    test('says that there is no fix, and does not wait for one', async () => {
        expect(screen.getByText('Location: no fix')).toBeOnTheScreen();
        expect(await takePhoto()).toMatchObject({ lat: null, lon: null });
    });

    test('drops a fix once it is two minutes old', async () => {
        enableFakeTimers();
        await phone.emit('fix', { coords: COORDINATES, timestamp: Date.now() - 115_000 });
        await advanceTime(6);
        expect(screen.getByRole('button', { name: 'Location: On, no fix' })).toBeOnTheScreen();
        expect(await takePhoto()).toMatchObject({ lat: null });
    });

    test('ignores a cached fix that is hours old', async () => {
        await phone.emit('fix', { coords: COORDINATES, timestamp: Date.now() - 7_200_000 });
        expect(await takePhoto()).toMatchObject({ lat: null });
    });

    test('stops tracking and tagging when it is switched off', async () => {
        await phone.emit('fix', { coords: COORDINATES, timestamp: Date.now() });
        await pressControl('Location: On');
        expect(phone.events.listenerCount('fix')).toBe(0);
        expect(await takePhoto()).toMatchObject({ lat: null });
    });

    test('turns off without a prompt once it is denied in the system settings', async () => {
        await setAppState('background');
        Object.assign(phone, { locationStatus: 'denied', locationPromptCount: 0 });
        await setAppState('active');
        expect(await screen.findByRole('button', { name: 'Location: Off' })).toBeOnTheScreen();
        expect(phone.locationPromptCount).toBe(0);
    });
});

describe('the level', () => {
    function reportRoll(rollDeg) {
        const roll = (rollDeg * Math.PI) / 180;
        return phone.emit('motion', { accelerationIncludingGravity: { x: Math.sin(roll), y: -Math.cos(roll), z: 0 } });
    }

    test.each([
        [94, 'Tilted: 4.0°', '#FFFFFF'],
        [90.8, 'Level: 0.8°', '#3DE07A'],
    ])('at a roll of %d° reads "%s" in %s', async (rollDeg, name, backgroundColor) => {
        await reportRoll(rollDeg);
        expect(screen.getByLabelText(name)).toBeOnTheScreen();
        expect(screen.getByTestId('level-line')).toHaveStyle({ backgroundColor });
    });

    test('is hidden while the phone lies flat', async () => {
        await phone.emit('motion', { accelerationIncludingGravity: { x: 0, y: 0, z: -9.81 } });
        expect(screen.queryByTestId('level-line')).toBeNull();
    });

    test('stops its sensor when another screen is in front', async () => {
        expect(phone.events.listenerCount('motion')).toBe(1);
        await pressControl('Open Library');
        expect(phone.events.listenerCount('motion')).toBe(0);
    });
});

describe('the display', () => {
    test('stays on only while Camera is in front', async () => {
        expect(phone.isKeptAwake).toBe(true);
        await pressControl('Open Library');
        expect(phone.isKeptAwake).toBe(false);
    });

    test('may sleep after five minutes without a touch, and stays on after the next', async () => {
        enableFakeTimers();
        await fireEventAsync(screen.getByLabelText('Viewfinder'), 'touchStart');
        await act(() => jest.advanceTimersByTimeAsync(301_000));
        expect(phone.isKeptAwake).toBe(false);
        await fireEventAsync(screen.getByLabelText('Viewfinder'), 'touchStart');
        expect(phone.isKeptAwake).toBe(true);
    });
});

describe('an unavailable camera', () => {
    test('explains an interruption, and resumes after it', async () => {
        await act(async () => hardware.startInterruption('video-device-in-use-by-another-client'));
        expect(screen.getByText(/^Another app .* using the camera/)).toBeOnTheScreen();
        expect(getShutter()).toBeDisabled();
        await act(async () => hardware.endInterruption());
        expect(screen.queryByText('Camera paused')).toBeNull();
        expect(getShutter()).toBeEnabled();
    });

    test('is replaced by expo-camera, with the controls that it lacks disabled', async () => {
        await act(async () => hardware.emitError(new Error('Encountered a fatal Camera error!')));
        expect(screen.getByLabelText('Viewfinder')).toHaveProp('accessibilityActions', []);
        expect(getSlider('Exposure compensation')).toBeDisabled();
    });

    test('can be tried again after both libraries failed', async () => {
        await act(async () => hardware.emitError(new Error('Encountered a fatal Camera error!')));
        await fireEventAsync(screen.root.findByType('CameraView'), 'mountError');
        expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
        expect(getShutter()).toBeDisabled();
        await pressControl('Try again');
        await waitFor(() => expect(getShutter()).toBeEnabled());
    });

    test('shows a panel while access is denied, and recovers on return from the settings', async () => {
        await setAppState('background');
        Camera.getCameraPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false });
        await setAppState('active');
        expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
        expect(getShutter()).toBeDisabled();
        await setAppState('background');
        await setAppState('active');
        await waitFor(() => expect(getShutter()).toBeEnabled());
    });
});

describe('settings', () => {
    test('the golden ratio guide divides the frame at 0.382', async () => {
        await setCameraOption('Grid', 'Golden ratio');
        expect(screen.getAllByTestId('grid-column-line')[0]).toHaveStyle({ left: '38.2%' });
    });

    test('full sensor resolution asks the camera for more than 48 megapixels', async () => {
        await openAccount();
        await fireEventAsync(screen.getByLabelText('Full sensor resolution'), 'valueChange', true);
        await pressControl('Camera', 'tab');
        await takePhoto();
        const [{ width, height }] = listPhotoValues('targetResolution');
        expect(width * height).toBeGreaterThan(48e6);
    });

    test('saving to the system library turns off when access is refused', async () => {
        app.systemLibrary.requestPermission = async () => false;
        await pressShutter();
        await screen.findByText(/new photos stay in the app only/);
        await openAccount();
        const valueProp = Platform.select({ ios: 'value', android: 'on' });
        expect(screen.getByLabelText('Save shots to system library')).toHaveProp(valueProp, false);
    });
});

describe('the camera link', () => {
    /** Presses a button and waits for its progress sheet. `pressControl` would wait for the whole task. */
    async function startTask(name) {
        const [button] = await screen.findAllByRole('button', { name, disabled: false });
        fireEvent.press(button);
        await screen.findByRole('button', { name: 'Cancel' });
    }

    test.each(['plainlight://camera', 'plainlight:///camera'])('%s returns to Camera', async (url) => {
        await pressControl('Open Library');
        await openLink(url);
        await waitFor(() => expect(getShutter()).toBeEnabled());
    });

    test.each(['plainlight://cameras', 'plainlight://library'])('is not matched by %s', async (url) => {
        await pressControl('Open Library');
        await openLink(url);
        expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
    });

    test('closes an open menu', async () => {
        jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(
            () => (phone.hasActionSheet = true),
        );
        jest.spyOn(ActionSheetIOS, 'dismissActionSheet').mockImplementation(() => (phone.hasActionSheet = false));
        const isMenuOpen = () => phone.hasActionSheet || screen.queryByText('Cancel') !== null;
        await openAccount();
        await pressControl(/^Aspect ratio/);
        expect(isMenuOpen()).toBe(true);
        await openLink('plainlight://camera');
        expect(isMenuOpen()).toBe(false);
    });

    test('lets an import finish, and reports its failures', async () => {
        const pickedFiles = [await createJpegFile(), { name: 'notes.txt', bytes: Uint8Array.of(1, 2, 3) }];
        const releaseImport = holdCalls(app.files, 'copyFrom');
        await pressControl('Open Library');
        app.photoPicker.pickPhotos.mockResolvedValue(pickedFiles.map(copyToCache));
        await startTask('Import photos');
        await openLink('plainlight://camera');
        await releaseImport();
        await screen.findByText('1 file not imported');
        await pressControl('View');
        expect(await screen.findByText(/notes\.txt/)).toBeOnTheScreen();
    });

    test('lets a batch Save finish', async () => {
        await pressControl('Open Library');
        await app.importPhotos({ date: '2026:03:01 08:00:00' }, { date: '2026:03:01 09:00:00' });
        await pressControl('Select photos');
        await pressControl(/08:00/, 'checkbox');
        await pressControl(/09:00/, 'checkbox');
        const releaseSave = holdCalls(app.systemLibrary, 'requestPermission');
        await startTask('Save');
        await openLink('plainlight://camera');
        await releaseSave();
        await waitForPhotoCount(2);
    });

    test('cancels a batch Auto light, and says so', async () => {
        await pressControl('Open Library');
        await app.importPhotos({ date: '2026:03:01 08:00:00' });
        await pressControl('Select photos');
        await pressControl(/08:00/, 'checkbox');
        const releaseRead = holdCalls(app.files, 'readBytes');
        await chooseMenuItem('More', 'Auto light');
        await screen.findByText('Photo 1 of 1');
        await openLink('plainlight://camera');
        await releaseRead();
        expect(await screen.findByText('Auto light was canceled, so nothing was changed.')).toBeOnTheScreen();
    });

    test('leaves the Editor without losing its unsaved edit', async () => {
        async function openContrastSlider() {
            await openNewestPhoto();
            await pressControl('Edit');
            await pressControl(/^Light/, 'tab');
            return findSlider('Contrast');
        }
        await takePhoto();
        await runAccessibilityAction(await openContrastSlider(), 'increment');
        await openLink('plainlight://camera');
        expect(await openContrastSlider()).toHaveAccessibilityValue({ text: '+2' });
    });
});

if (Platform.OS === 'android') {
    test('there is no Manual chip, because the camera reports no manual controls', () => {
        expect(screen.queryByRole('button', { name: 'Manual' })).toBeNull();
    });
}

if (Platform.OS === 'ios') {
    test('a HEIF framed at 1:1 says that the system library gets the whole frame', async () => {
        await setCameraOption('Format', 'HEIF');
        await setCameraOption('Aspect ratio', '1:1');
        await takePhoto();
        expect(screen.getByText(/^Your photo library gets this shot uncropped/)).toBeOnTheScreen();
    });

    describe('the manual controls', () => {
        beforeEach(async () => {
            await pressControl('Manual');
            await screen.findByRole('tab', { name: 'Shutter speed: Auto, 1/100 s' });
        });

        test('open on Auto, with the values that the camera has chosen', () => {
            expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual([
                'Shutter speed: Auto, 1/100 s',
                'ISO: Auto, 100',
                'Focus: Auto, 80',
                'White balance: Auto, 5000 K',
            ]);
        });

        test('a shot has the shutter speed that was set, and the ISO that compensates for it', async () => {
            await stepSlider('Shutter speed', 'decrement', 3);
            await takePhoto();
            expect(hardware.photos[0].exposure).toEqual({ shutterS: 1 / 200, iso: 200 });
        });

        test("a dial's Auto leaves the other dials set", async () => {
            await stepSlider('Shutter speed', 'decrement');
            await pressControl(/^Focus/, 'tab');
            await stepSlider('Focus', 'decrement');
            await pressControl('Auto Focus', 'switch');
            expect(hardware).toMatchObject({ exposure: { shutterS: 1 / 125 }, focus: null });
        });

        test('All Auto returns everything to Auto and closes them', async () => {
            await stepSlider('Shutter speed', 'decrement');
            await pressControl('All Auto');
            await takePhoto();
            expect(hardware.photos[0]).toMatchObject({ deviceId: 'multi-lens', exposure: null });
            expect(getSlider('Zoom')).toBeOnTheScreen();
        });
    });
}
