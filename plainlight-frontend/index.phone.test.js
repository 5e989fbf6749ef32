// phoneApp comes first, because it installs the native mocks that the other imports must receive.
import {
    layOutViews,
    loadEntry,
    LOAD_TIMEOUT_MS,
    mountApp,
    openEditor,
    openNewestPhoto,
    pressBackButton,
    pressControl,
    takePhoto,
} from './test/phone/phoneApp';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { DeviceMotion } from 'expo-sensors';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { createQuadrants, encodeFile } from './test/photoFiles';

async function changeExposure() {
    await pressControl(/^Light/, 'tab');
    const slider = await screen.findByRole('adjustable', { name: 'Exposure' });
    await fireEventAsync(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
}

beforeAll(async () => {
    await loadEntry();
    await mountApp();
    await takePhoto();
    await screen.unmountAsync();
}, LOAD_TIMEOUT_MS);

beforeEach(mountApp);

// Decoding and list layout finish on their own timers, so React's act() warnings are expected.
const logError = jest.spyOn(console, 'error').mockImplementation();
afterEach(() => {
    const messages = logError.mock.calls.map(([message]) => String(message));
    logError.mockClear();
    expect(messages.filter((message) => !message.includes('not wrapped in act'))).toEqual([]);
});

test('starts on Camera, with the lenses that the phone reports', () => {
    expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('turns the level line against a clockwise roll', async () => {
    const [reportMotion] = DeviceMotion.addListener.mock.lastCall;
    await act(async () => reportMotion({ accelerationIncludingGravity: { x: 1.703, y: -9.658, z: 0 } }));
    expect(screen.getByTestId('level-line')).toHaveStyle({ transform: [{ rotate: '-10deg' }] });
});

test('copies a shot to the system library from a file URI', () => {
    expect(Asset.create).toHaveBeenLastCalledWith(expect.stringMatching(/^file:\/\/\/.+\/Plainlight_\w+\.jpg$/));
});

test('lists a shot in the Library', async () => {
    await pressControl('Open Library');
    await layOutViews();
    expect(await screen.findAllByRole('button', { name: /^Photo from/ })).not.toHaveLength(0);
});

test('imports a picked file', async () => {
    const file = new File(Paths.cache, 'picked.png');
    file.write(await encodeFile(createQuadrants({ width: 12, height: 16 }).png()));
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: file.uri, fileName: file.name }] });
    await pressControl('Open Library');
    await pressControl('Import photos');
    expect(await screen.findByText('Imported 1 photo')).toBeOnTheScreen();
});

test('does not request library access again once it is granted', async () => {
    await takePhoto();
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('keeps one database connection when the root component mounts again', () => {
    expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('renders every Editor tab', async () => {
    await openEditor();
    const tabs = screen.getAllByRole('tab');
    expect(tabs).toHaveLength(11);
    for (const tab of tabs) {
        await fireEventAsync.press(tab);
        await layOutViews();
        expect(tab).toBeSelected();
    }
});

test('saves an edit', async () => {
    await openEditor();
    await changeExposure();
    await pressControl('Save');
    expect(await screen.findByRole('radio', { name: 'Edited' })).toBeChecked();
});

test('shares a framed photo', async () => {
    await openNewestPhoto();
    await pressControl('Frame');
    await layOutViews();
    await pressControl('Export');
    await pressControl('Share');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.+\.jpg$/), { mimeType: 'image/jpeg' });
});

test.each([
    ['Statistics', 'tab'],
    ['Account', 'tab'],
    ['Recycle bin', 'button'],
])('renders %s', async (name, role) => {
    await pressControl('Open Library');
    await pressControl(name, role);
    await layOutViews();
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

describe('screen readers', () => {
    test('a switch has its name in the prop that the native view reads', async () => {
        await pressControl('Open Library');
        await pressControl('Account', 'tab');
        expect(screen.getByLabelText('Record location')).toHaveProp('accessibilityLabel');
    });

    test('a sheet hides the screen under it', async () => {
        await openNewestPhoto();
        await pressControl('EXIF');
        expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
    });

    test('the escape gesture closes a sheet', async () => {
        await openNewestPhoto();
        await pressControl('EXIF');
        await fireEventAsync(screen.getByRole('button', { name: 'Close' }), 'accessibilityEscape');
        expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    });
});

describe('the keyboard', () => {
    test('closes when a sheet opens, which it would otherwise cover', async () => {
        await openNewestPhoto();
        const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
        await pressControl('EXIF');
        expect(dismissKeyboard).toHaveBeenCalledTimes(1);
    });

    test('types into an uncontrolled field in a sheet, because a Portal delays props', async () => {
        await openEditor();
        await changeExposure();
        await pressControl(/^Presets/, 'tab');
        await pressControl('Mine', 'radio');
        await pressControl(/^New preset/);
        expect(screen.getByLabelText('Preset name')).not.toHaveProp('value');
    });
});

if (Platform.OS === 'ios') {
    test('VoiceOver announces the error of the sign-in form', async () => {
        await pressControl('Open Library');
        await pressControl('Account', 'tab');
        await pressControl('Sign in');
        await pressControl('Send code');
        const { children: message } = (await screen.findByRole('alert')).props;
        expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(message, { queue: true });
    });
}

if (Platform.OS === 'android') {
    describe('the back button', () => {
        test('closes a camera menu', async () => {
            await pressControl(/^Flash/);
            await pressBackButton();
            expect(screen.queryByRole('radio', { name: 'Auto' })).toBeNull();
        });

        test('closes a sheet and keeps its screen', async () => {
            await openNewestPhoto();
            await pressControl('EXIF');
            await pressBackButton();
            expect(screen.getByRole('button', { name: 'EXIF' })).toBeOnTheScreen();
        });

        test('ends a selection and keeps the Library', async () => {
            await pressControl('Open Library');
            await pressControl(/^Select/);
            await pressBackButton();
            expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
        });

        test('asks before it discards an edit', async () => {
            await openEditor();
            await changeExposure();
            await pressBackButton();
            expect(screen.getByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
        });
    });
}
