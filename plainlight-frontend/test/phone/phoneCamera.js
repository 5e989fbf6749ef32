// Drives the Camera screen of the mounted app, and the phone around it.
import { findSlider, pressControl, runAccessibilityAction } from './phoneApp';
import { act, waitFor } from '@testing-library/react-native';
import { DeviceMotion } from 'expo-sensors';
import maxBy from 'lodash/maxBy';
import { EventEmitter } from 'node:events';
import { AppState, Linking } from 'react-native';
import { hardware } from '../fakeCameraHardware';
import { installApp } from './phoneLibrary';

/** `events` carries the system's 'appState', 'url', 'motion' and 'fix' events to the app. */
const mockPhone = {
    events: new EventEmitter(),
    emit: (eventName, value) => act(async () => mockPhone.events.emit(eventName, value)),
    subscribe(eventName, listener) {
        mockPhone.events.on(eventName, listener);
        return { remove: () => mockPhone.events.off(eventName, listener) };
    },
};
export { mockPhone as phone };

AppState.addEventListener.mockImplementation((type, listener) => mockPhone.subscribe('appState', listener));
Linking.addEventListener.mockImplementation(mockPhone.subscribe);
DeviceMotion.addListener.mockImplementation((listener) => mockPhone.subscribe('motion', listener));

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: async () => Object.assign(mockPhone, { isKeptAwake: true }),
    deactivateKeepAwake: async () => Object.assign(mockPhone, { isKeptAwake: false }),
}));

jest.mock('expo-location', () => {
    const getPermission = async () => ({
        status: mockPhone.locationStatus,
        granted: mockPhone.locationStatus === 'granted',
    });
    return {
        Accuracy: {},
        getForegroundPermissionsAsync: getPermission,
        requestForegroundPermissionsAsync() {
            mockPhone.locationPromptCount++;
            return getPermission();
        },
        getLastKnownPositionAsync: async () => null,
        watchPositionAsync: async (options, listener) => mockPhone.subscribe('fix', listener),
    };
});

let app;

/** Installs the app on a phone in its initial state, and resolves with the result of `installApp`. */
export async function launchCamera() {
    Object.assign(mockPhone, { locationStatus: 'granted', locationPromptCount: 0, hasActionSheet: false });
    mockPhone.events.removeAllListeners();
    AppState.currentState = 'active';
    app = await installApp();
    return app;
}

export function setAppState(state) {
    AppState.currentState = state;
    return mockPhone.emit('appState', state);
}

export const openLink = (url) => mockPhone.emit('url', { url });

/** Advances Jest's fake timers a second at a time, because a countdown sets each timeout from a render. */
export async function advanceTime(seconds) {
    for (let second = 0; second < seconds; second++) {
        await act(() => jest.advanceTimersByTimeAsync(1000));
    }
}

export async function stepSlider(name, actionName, stepCount = 1) {
    const slider = await findSlider(name);
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
        await runAccessibilityAction(slider, actionName);
    }
}

/** Opens the top bar's menu `menuLabel` and selects `choiceLabel`. */
export async function setCameraOption(menuLabel, choiceLabel) {
    await pressControl(new RegExp(`^${menuLabel}:`));
    await pressControl(choiceLabel, 'radio');
}

/** Delays every call of the async method `methodName` of `object` until the returned function is called. */
export function holdCalls(object, methodName) {
    const runMethod = object[methodName];
    let releaseHold;
    const hold = new Promise((resolve) => {
        releaseHold = resolve;
    });
    object[methodName] = (...args) => hold.then(() => runMethod(...args));
    return () => act(async () => releaseHold());
}

export const holdExposures = () => holdCalls(hardware, 'beforeExposure');

/** Waits until `photoCount` shots have reached the system library, which is their last step. */
export function waitForPhotoCount(photoCount) {
    return waitFor(() => expect(app.systemLibrary.saveFile).toHaveBeenCalledTimes(photoCount));
}

/** Takes a photo and resolves with its record. */
export async function takePhoto() {
    const savedCount = app.systemLibrary.saveFile.mock.calls.length;
    await pressControl('Take photo');
    await waitForPhotoCount(savedCount + 1);
    return maxBy(await app.listRecords(), 'capturedAt');
}
