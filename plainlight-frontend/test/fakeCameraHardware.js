// Replaces VisionCamera's native objects, so that its own JavaScript runs in tests. The rejections and crashes mirror
// its Swift and Kotlin sources and the documented behavior of AVFoundation and CameraX.
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { FAKE_CAMERA_DEVICES } from './fakeCameraDevices';

const IS_ANDROID = Platform.OS === 'android';
const DEVICES = FAKE_CAMERA_DEVICES[Platform.OS];
const METERING_TIMEOUT_MS = 10_000;
const AUTO_VALUES = { shutterS: 1 / 100, iso: 100, focus: 0.8, kelvin: 5000 };
const MANUAL_LIMITS = { minExposureDuration: 1 / 50_000, maxExposureDuration: 0.5, minISO: 55, maxISO: 3000 };
const events = new EventEmitter();

const waitForNativeThread = () => new Promise((resolve) => setTimeout(resolve));

/** Returns by how many stops the exposure exceeds what the scene needs. */
function getExposureOffsetEv() {
    const { exposure, sceneEv } = hardware;
    const neededProduct = AUTO_VALUES.shutterS * AUTO_VALUES.iso * 2 ** -sceneEv;
    return exposure ? Math.log2((exposure.shutterS * exposure.iso) / neededProduct) : 0;
}

/** The state of the fake camera, and the local module camera-traits. */
export const hardware = {
    reset: () =>
        Object.assign(hardware, {
            isRunning: false,
            sessionCount: 0,
            zoom: 1,
            exposureBias: 0,
            metering: null,
            /** The manual values, each null on Auto. */
            exposure: null,
            focus: null,
            whiteBalanceGains: null,
            /** By how many stops the scene is brighter than at first. */
            sceneEv: 0,
            /** False if metering finds focus and exposure already right. */
            needsAdjusting: true,
            /** Runs before each exposure. A test replaces it to delay or fail a capture. */
            beforeExposure: async () => {},
            photos: [],
            /** The native exceptions that would have ended the process. */
            crashes: [],
        }),
    getTraitsAsync: async (cameraId) => DEVICES.find(({ id }) => id === cameraId).traits,
    ...(!IS_ANDROID && {
        readMeterAsync: async () => ({ exposureOffsetEv: getExposureOffsetEv(), kelvin: AUTO_VALUES.kelvin }),
        async applyPhotoPresetAsync() {
            hardware.isChangingPreset = true;
            await waitForNativeThread();
            Object.assign(hardware, { isChangingPreset: false, hasPhotoPreset: hardware.isRunning });
        },
    }),
    /** Returns the path of a capture. A test that reads the file replaces this function. */
    writePhoto: (name) => `/cache/${name}`,
    emitError: (error) => events.emit('sessionError', error),
    startInterruption(reason) {
        setRunning(false);
        events.emit('interruptionStarted', IS_ANDROID ? 'unknown' : reason);
    },
    endInterruption() {
        setRunning(true);
        events.emit('interruptionEnded');
    },
};

function crashUnless(condition, reason) {
    if (!condition) {
        hardware.crashes.push(reason);
    }
}

function assertInRange(name, value, min, max) {
    if (!(value >= min && value <= max)) {
        throw new Error(`${name} ${value} is outside ${min}..${max}`);
    }
}

function createSubscriber(eventName) {
    return (listener) => {
        events.on(eventName, listener);
        return { remove: () => events.off(eventName, listener) };
    };
}

function createManualMethods(device) {
    return {
        ...MANUAL_LIMITS,
        async setExposureLocked(shutterS, iso) {
            assertInRange('duration', shutterS, MANUAL_LIMITS.minExposureDuration, MANUAL_LIMITS.maxExposureDuration);
            assertInRange('iso', iso, MANUAL_LIMITS.minISO, MANUAL_LIMITS.maxISO);
            crashUnless(device.supportsExposureLocking, `Custom exposure on ${device.id}`);
            hardware.exposure = { shutterS, iso };
        },
        async setFocusLocked(focus) {
            assertInRange('lensPosition', focus, 0, 1);
            crashUnless(device.supportsFocusLocking, `Custom lens position on ${device.id}`);
            hardware.focus = focus;
        },
        // As on a real device, an extreme temperature gives gains that the device does not accept.
        convertWhiteBalanceTemperatureAndTintValues: ({ temperature }) => ({
            redGain: temperature / 2600,
            greenGain: 1,
            blueGain: 11_000 / temperature,
        }),
        async setWhiteBalanceLocked(gains) {
            Object.entries(gains).forEach(([name, gain]) => assertInRange(name, gain, 1, device.maxWhiteBalanceGain));
            crashUnless(device.supportsWhiteBalanceLocking, `Custom white balance on ${device.id}`);
            hardware.whiteBalanceGains = gains;
        },
    };
}

function createController(device) {
    async function setControl(name, value, min, max) {
        assertInRange(name, value, min, max);
        if (IS_ANDROID && !hardware.isRunning) {
            throw new Error('androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.');
        }
        hardware[name] = value;
    }

    const controller = {
        get zoom() {
            return hardware.zoom;
        },
        get exposureDuration() {
            return hardware.exposure?.shutterS ?? AUTO_VALUES.shutterS * 2 ** -hardware.sceneEv;
        },
        get iso() {
            return hardware.exposure?.iso ?? AUTO_VALUES.iso;
        },
        get lensPosition() {
            return hardware.focus ?? AUTO_VALUES.focus;
        },
        setZoom: (zoom) => setControl('zoom', zoom, device.minZoom, device.maxZoom),
        setExposureBias: (bias) =>
            setControl(
                'exposureBias',
                IS_ANDROID ? Math.trunc(bias) : bias,
                device.minExposureBias,
                device.maxExposureBias,
            ),
        async focusTo(point, options) {
            if (options.modes.includes('AF') && !device.supportsFocusMetering) {
                throw new Error('Metering Mode `AF` is not supported on this device!');
            }
            hardware.metering = { point, ...options };
            if (!IS_ANDROID && !hardware.needsAdjusting) {
                await new Promise((resolve) => setTimeout(resolve, METERING_TIMEOUT_MS));
                throw new Error('The metering operation has timeouted!');
            }
        },
        async resetFocus() {
            if (IS_ANDROID) {
                await waitForNativeThread();
            }
            Object.assign(hardware, { metering: null, exposure: null, focus: null, whiteBalanceGains: null });
        },
        dispose() {},
    };
    return IS_ANDROID ? controller : Object.assign(controller, createManualMethods(device));
}

function setRunning(isRunning) {
    if (isRunning !== hardware.isRunning) {
        Object.assign(hardware, { isRunning }, IS_ANDROID && { zoom: 1, exposureBias: 0 });
        events.emit(isRunning ? 'started' : 'stopped');
    }
}

const session = {
    async configure(connections) {
        crashUnless(!hardware.isChangingPreset, 'Reconfiguration during a change of preset');
        hardware.outputs = [];
        await waitForNativeThread();
        return connections.map(({ input, outputs, constraints }) => {
            Object.assign(hardware, {
                device: input,
                outputs: outputs.map(({ output }) => output),
                mirrorMode: outputs[0].mirrorMode,
                isUltraHdr: constraints.some(({ photoHDR }) => photoHDR),
                hasPhotoPreset: false,
            });
            return createController(input);
        });
    },
    start: async () => setRunning(true),
    async stop() {
        crashUnless(!hardware.isChangingPreset, 'stopRunning during a change of preset');
        setRunning(false);
    },
    addOnStartedListener: createSubscriber('started'),
    addOnStoppedListener: createSubscriber('stopped'),
    addOnErrorListener: createSubscriber('sessionError'),
    addOnInterruptionStartedListener: createSubscriber('interruptionStarted'),
    addOnInterruptionEndedListener: createSubscriber('interruptionEnded'),
};

function createPhotoOutput(options) {
    return {
        async capturePhotoToFile(settings, callbacks) {
            crashUnless(hardware.outputs.includes(this), 'Capture without an active connection');
            const { containerFormat } = options;
            const { supportsHeif, supportsRaw } = hardware.device.traits;
            const hasBayerRaw = supportsRaw && hardware.zoom === 1 && (IS_ANDROID || hardware.hasPhotoPreset);
            if (!{ jpeg: true, heic: supportsHeif, dng: hasBayerRaw }[containerFormat]) {
                throw new Error(`Cannot capture ${containerFormat} on ${hardware.device.id} at zoom ${hardware.zoom}`);
            }
            await hardware.beforeExposure(options);
            callbacks.onWillCapturePhoto?.();
            const { device, zoom, metering, exposure, isUltraHdr } = hardware;
            const state = { deviceId: device.id, zoom, metering, exposure, isUltraHdr };
            hardware.photos.push({ ...options, ...settings, ...state, orientation: this.outputOrientation });
            return { filePath: hardware.writePhoto(`photo-${hardware.photos.length}.${containerFormat}`) };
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
        async createCameraSession() {
            hardware.sessionCount++;
            return session;
        },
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
