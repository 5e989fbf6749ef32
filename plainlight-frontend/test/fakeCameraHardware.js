// Replaces VisionCamera's native objects, so that its own JavaScript runs in tests. The rejections mirror those in
// its Swift and Kotlin sources and the documented ones of AVFoundation and CameraX.
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { FAKE_CAMERA_DEVICES } from './fakeCameraDevices';

const IS_ANDROID = Platform.OS === 'android';
const DEVICES = FAKE_CAMERA_DEVICES[Platform.OS];
const events = new EventEmitter();

/** The state of the fake camera. */
export const hardware = {
    reset: () => Object.assign(hardware, { isRunning: false, zoom: 1, exposureBias: 0, metering: null, photo: null }),
    getTraitsAsync: async (cameraId) => DEVICES.find(({ id }) => id === cameraId).traits,
    /** Returns the path of a capture. A test that reads the file replaces this function. */
    writePhoto: (name) => `/cache/${name}`,
    emitError: (error) => events.emit('sessionError', error),
};

function createSubscriber(eventName) {
    return (listener) => {
        events.on(eventName, listener);
        return { remove: () => events.off(eventName, listener) };
    };
}

async function setControl(name, value, min, max) {
    if (value < min || value > max) {
        throw new Error(`${name} ${value} is outside ${min}..${max}`);
    }
    if (IS_ANDROID && !hardware.isRunning) {
        throw new Error('androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.');
    }
    hardware[name] = value;
}

function createController({ minZoom, maxZoom, minExposureBias, maxExposureBias, supportsFocusMetering }) {
    return {
        setZoom: (zoom) => setControl('zoom', zoom, minZoom, maxZoom),
        setExposureBias: (bias) =>
            setControl('exposureBias', IS_ANDROID ? Math.trunc(bias) : bias, minExposureBias, maxExposureBias),
        async focusTo(point, options) {
            if (options.modes.includes('AF') && !supportsFocusMetering) {
                throw new Error('Metering Mode `AF` is not supported on this device!');
            }
            hardware.metering = { point, ...options };
        },
        async resetFocus() {
            await new Promise((resolve) => setTimeout(resolve));
            hardware.metering = null;
        },
        dispose() {},
    };
}

async function setRunning(isRunning) {
    if (isRunning !== hardware.isRunning) {
        Object.assign(hardware, { isRunning }, IS_ANDROID && { zoom: 1, exposureBias: 0 });
        events.emit(isRunning ? 'started' : 'stopped');
    }
}

const session = {
    async configure(connections) {
        return connections.map(({ input, outputs }) => {
            Object.assign(hardware, { device: input, mirrorMode: outputs[0].mirrorMode });
            return createController(input);
        });
    },
    start: () => setRunning(true),
    stop: () => setRunning(false),
    addOnStartedListener: createSubscriber('started'),
    addOnStoppedListener: createSubscriber('stopped'),
    addOnErrorListener: createSubscriber('sessionError'),
};

function createPhotoOutput({ containerFormat }) {
    return {
        async capturePhotoToFile(settings, callbacks) {
            const { supportsHeif, supportsRaw } = hardware.device.traits;
            const supportByFormat = { jpeg: true, heic: supportsHeif, dng: supportsRaw && hardware.zoom === 1 };
            if (!callbacks || !supportByFormat[containerFormat]) {
                throw new Error(`Cannot capture ${containerFormat} on ${hardware.device.id} at zoom ${hardware.zoom}`);
            }
            hardware.photo = { ...settings, containerFormat, orientation: this.outputOrientation };
            return { filePath: hardware.writePhoto(`photo.${containerFormat}`) };
        },
    };
}

const hybridObjects = {
    CameraFactory: {
        createDeviceFactory: async () => ({
            cameraDevices: DEVICES,
            getDefaultCamera: (position) => DEVICES.find((device) => device.position === position),
            addOnCameraDevicesChangedListener: createSubscriber('devicesChanged'),
        }),
        createCameraSession: async () => session,
        createPreviewOutput: () => ({}),
        createPhotoOutput,
        createOrientationManager: () => ({
            startOrientationUpdates(onChanged) {
                hardware.rotateDevice = (orientation) => {
                    this.currentOrientation = orientation;
                    onChanged(orientation);
                };
            },
            stopOrientationUpdates() {
                hardware.rotateDevice = null;
            },
        }),
    },
    LocationManagerFactory: { createLocation: (latitude, longitude) => ({ latitude, longitude }) },
};

function FakePreviewView({ hybridRef }) {
    hybridRef({ createMeteringPoint: (x, y) => ({ x, y }) });
    return null;
}

/** The mock of react-native-nitro-modules. */
export const nitroModules = {
    NitroModules: { createHybridObject: (name) => hybridObjects[name] },
    getHostComponent: () => FakePreviewView,
    callback: (listener) => listener,
};
