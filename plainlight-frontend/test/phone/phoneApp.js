// Drives the app that index.js registers. Its storage lasts for the whole test file, as it does in one process.
import './mockNativeModules';
import { act, configure, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { File, Paths } from 'expo-file-system';
import { TextDecoder } from 'node:util';
import { ActionSheetIOS, DeviceEventEmitter, Platform } from 'react-native';
import { hardware } from '../fakeCameraHardware';
import { loadSkia } from '../loadSkia';
import { createQuadrants, encodeFile } from '../photoFiles';

// The first import compiles the whole app unless Jest's cache holds it.
export const LOAD_TIMEOUT_MS = 300_000;
// Shaders run on the CPU here, so every view is given a small size.
const VIEW_LAYOUT = { x: 0, y: 0, width: 64, height: 64 };
const PHOTO_SIZE = { width: 16, height: 12 };
// React Native's Jest mock ends every native animation within this time.
const NATIVE_ANIMATION_MS = 50;

// React's development build captures a stack for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 30_000 });

/** The app reads the Skia API when it is imported, so this comes first. */
export async function loadCanvasKit() {
    // CanvasKit needs a UTF-16 decoder while it loads, and Expo's TextDecoder has only UTF-8.
    const ExpoTextDecoder = global.TextDecoder;
    global.TextDecoder = TextDecoder;
    await loadSkia();
    global.TextDecoder = ExpoTextDecoder;
}

/** Runs index.js or, given `serviceOverrides`, registers a new app with those in place of the phone's services. */
export async function loadEntry(serviceOverrides = null) {
    await loadCanvasKit();
    const jpegBytes = await encodeFile(createQuadrants(PHOTO_SIZE).jpeg());
    // sharp cannot encode HEIC, and AVIF has the same container.
    const avifBytes = await encodeFile(createQuadrants(PHOTO_SIZE).avif());
    hardware.writePhoto = (name) => {
        const file = new File(Paths.cache, name);
        file.write(name.endsWith('.heic') ? avifBytes : jpegBytes);
        return new URL(file.uri).pathname;
    };
    if (serviceOverrides) {
        const App = require('../../App').default;
        const services = { ...require('../../src/device/phoneServices').createPhoneServices(), ...serviceOverrides };
        registerRootComponent(() => <App services={services} />);
    } else {
        require('../../index');
    }
}

function listBareStrings(node) {
    if (typeof node === 'string') {
        return [node];
    }
    return node.type === 'Text' ? [] : node.children.flatMap(listBareStrings);
}

// The native renderer rejects such a string, but the test renderer and a browser accept it.
function expectNoStringOutsideText() {
    expect(listBareStrings(screen.root)).toEqual([]);
}

/** Sends the layout events that the native renderer would. */
export async function layOutViews() {
    const views = screen.root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
    await act(async () => {
        views.forEach(({ props }) => props.onLayout({ nativeEvent: { layout: VIEW_LAYOUT }, persist() {} }));
    });
    expectNoStringOutsideText();
}

export async function mountApp() {
    hardware.reset();
    const [RootComponent] = registerRootComponent.mock.lastCall;
    await renderAsync(<RootComponent />);
    await screen.findByRole('button', { name: 'Take photo', disabled: false });
}

/** Presses the first enabled control with `name`, once there is one. */
export async function pressControl(name, role = 'button') {
    const [control] = await screen.findAllByRole(role, { name, disabled: false });
    await fireEventAsync.press(control);
    expectNoStringOutsideText();
}

/** Presses the button `buttonName`, and chooses `itemName` in the action sheet that it opens. */
export async function chooseMenuItem(buttonName, itemName) {
    if (Platform.OS === 'ios') {
        const showActionSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
        await pressControl(buttonName);
        const [{ options }, selectIndex] = showActionSheet.mock.lastCall;
        await act(async () => selectIndex(options.indexOf(itemName)));
        return;
    }
    // Android's sheet ignores presses until it has slid in, and reports the choice as it starts to slide out.
    const waitForAnimation = () => act(() => new Promise((resolve) => setTimeout(resolve, NATIVE_ANIMATION_MS)));
    await pressControl(buttonName);
    await waitForAnimation();
    await pressControl(itemName);
    await waitForAnimation();
}

export async function runAccessibilityAction(element, actionName) {
    await fireEventAsync(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export function findSlider(name) {
    return screen.findByRole('adjustable', { name });
}

export async function setSlider(name, value) {
    await runAccessibilityAction(await findSlider(name), 'Type a value');
    await fireEventAsync.changeText(screen.getByLabelText(name), String(value));
    await fireEventAsync(screen.getByLabelText(name), 'submitEditing');
}

/** Waits until the slider `name` shows `text`, such as "+20". */
export async function expectSliderText(name, text) {
    await waitFor(() => expect(screen.getByRole('adjustable', { name })).toHaveAccessibilityValue({ text }));
}

export async function pressBackButton() {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function takePhoto() {
    const { Asset } = require('expo-media-library');
    const savedCount = Asset.create.mock.calls.length;
    await pressControl('Take photo');
    await waitFor(() => expect(Asset.create).toHaveBeenCalledTimes(savedCount + 1));
}

export async function openNewestPhoto() {
    await pressControl('Open Library');
    await screen.findByRole('radio', { name: 'All' });
    await layOutViews();
    await pressControl(/^Photo from/);
    await layOutViews();
}

export async function openEditor() {
    await openNewestPhoto();
    await pressControl('Edit');
    await screen.findByRole('tab', { name: /^Light/ });
    await layOutViews();
}

export async function openTab(name) {
    await pressControl(new RegExp(`^${name}`), 'tab');
    await layOutViews();
}
