import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { hardware } from '../../../test/fakeCameraHardware';
import { AUTO_VALUES } from '../../camera/manualControls';
import VisionCameraPreview from './VisionCameraPreview';

jest.mock('react-native-nitro-modules', () => jest.requireActual('../../../test/fakeCameraHardware').nitroModules);
jest.mock('expo', () => ({
    requireNativeModule: () => jest.requireActual('../../../test/fakeCameraHardware').hardware,
}));

const DEFAULT_CONTROLS = { position: 'back', format: 'jpeg', flash: 'off', zoom: 1, ev: 0, manual: null };

async function renderPreview(initialControls) {
    const callbacks = {
        onCapabilities: jest.fn(),
        onRunningChange: jest.fn(),
        onInterruptionChange: jest.fn(),
        onManualStatus: jest.fn(),
        onError: jest.fn(),
    };
    const cameraRef = createRef();
    const createPreview = ({ isActive = true, ...changes }) => (
        <VisionCameraPreview
            {...callbacks}
            ref={cameraRef}
            isActive={isActive}
            controls={{ ...DEFAULT_CONTROLS, ...initialControls, ...changes }}
        />
    );
    const waitUntilRunning = () =>
        waitFor(() => expect(callbacks.onRunningChange).toHaveBeenLastCalledWith(true), { interval: 1 });
    await renderAsync(createPreview({}));
    await waitUntilRunning();
    return {
        ...callbacks,
        camera: cameraRef.current,
        capabilities: callbacks.onCapabilities.mock.lastCall[0],
        updateProps: (changes) => screen.rerenderAsync(createPreview(changes)),
        waitUntilRunning,
    };
}

async function captureWith(controls) {
    const { camera } = await renderPreview(controls);
    await camera.capturePhoto({ location: null });
    return hardware.photos[0];
}

// The fake camera reports its state from timers, outside act().
jest.spyOn(console, 'error').mockImplementation((message) => expect(message).toContain('not wrapped in act'));

beforeEach(() => {
    hardware.reset();
});

afterEach(() => {
    expect(hardware.crashes).toEqual([]);
});

describe('capabilities', () => {
    test('lens factors are relative to the main lens', async () => {
        const { capabilities } = await renderPreview();
        expect(capabilities.back).toMatchObject({ lensFactors: [0.5, 1, 3], zoomRange: { min: 0.5, max: 10 } });
    });

    test('the exposure range is in EV', async () => {
        const { capabilities } = await renderPreview();
        expect(capabilities.back.exposureRange.max).toBe(Platform.select({ ios: 8, android: 2 }));
    });

    test('formats are those that the device reports', async () => {
        const { capabilities } = await renderPreview();
        expect(capabilities.back.formats).toEqual(Platform.select({ ios: ['jpeg', 'heif'], android: ['jpeg'] }));
    });

    test('RAW is offered only for the lenses that capture it', async () => {
        const { capabilities } = await renderPreview();
        expect(capabilities).toMatchObject({
            back: { rawLensFactors: Platform.select({ ios: [1, 3], android: [1] }) },
            front: { rawLensFactors: [] },
        });
    });
});

describe('session', () => {
    test('starts the multi-lens device without an error', async () => {
        const { onRunningChange, onError } = await renderPreview();
        expect(hardware.device.id).toBe('multi-lens');
        expect(onRunningChange).toHaveBeenLastCalledWith(true);
        expect(onError).not.toHaveBeenCalled();
    });

    test('converts zoom to the unit of the system', async () => {
        await renderPreview({ zoom: 3 });
        expect(hardware.zoom).toBe(Platform.select({ ios: 6, android: 3 }));
    });

    test('converts EV to the unit of the system', async () => {
        const { updateProps } = await renderPreview();
        await updateProps({ ev: 2 / 3 });
        expect(hardware.exposureBias).toBe(Platform.select({ ios: 2 / 3, android: 7 }));
    });

    test('stops the camera and its orientation sensor while inactive', async () => {
        const { updateProps } = await renderPreview();
        await updateProps({ isActive: false });
        expect(hardware).toMatchObject({ isRunning: false, rotateDevice: null });
    });

    test('restores zoom and exposure after a restart', async () => {
        const { updateProps } = await renderPreview({ zoom: 2, ev: -1 });
        const { zoom, exposureBias } = hardware;
        await updateProps({ isActive: false });
        await updateProps({ isActive: true });
        expect(hardware).toMatchObject({ zoom, exposureBias });
    });

    test('reports a session error', async () => {
        const { onError } = await renderPreview();
        const error = new Error('Encountered a fatal Camera error!');
        hardware.emitError(error);
        expect(onError).toHaveBeenCalledWith(error);
    });
});

describe('metering', () => {
    const point = { x: 120, y: 300 };

    test('a tap meters continuously at the view point', async () => {
        const { camera } = await renderPreview();
        await camera.startMetering(point, { shouldLock: false });
        expect(hardware.metering).toMatchObject({ point, modes: ['AE', 'AF'], adaptiveness: 'continuous' });
    });

    test('a lock has no timeout', async () => {
        const { camera } = await renderPreview();
        await camera.startMetering(point, { shouldLock: true });
        expect(hardware.metering).toMatchObject({ adaptiveness: 'locked', autoResetAfter: null });
    });

    test('a slow reset does not cancel the lock that follows it', async () => {
        const { camera } = await renderPreview();
        camera.resetMetering();
        await camera.startMetering(point, { shouldLock: true });
        await new Promise((resolve) => setTimeout(resolve));
        expect(hardware.metering).toMatchObject({ adaptiveness: 'locked' });
    });

    test('a new session does not inherit the lock of an unmounted one', async () => {
        const { camera } = await renderPreview();
        await camera.startMetering(point, { shouldLock: true });
        await screen.unmountAsync();
        await renderPreview();
        await waitFor(() => expect(hardware.metering).toBeNull());
    });

    test('a fixed-focus camera meters only exposure', async () => {
        const { camera } = await renderPreview({ position: 'front' });
        await camera.startMetering(point, { shouldLock: true });
        expect(hardware.metering.modes).toEqual(['AE']);
    });
});

describe('capture', () => {
    test('resolves with a URI instead of a path', async () => {
        const { camera } = await renderPreview();
        expect(await camera.capturePhoto({ location: null })).toBe('file:///cache/photo-1.jpeg');
    });

    test('passes the flash mode and the location', async () => {
        const { camera } = await renderPreview({ flash: 'auto' });
        await camera.capturePhoto({ location: { lat: 46.5, lon: -7.25 } });
        expect(hardware.photos[0]).toMatchObject({ flashMode: 'auto', location: { latitude: 46.5, longitude: -7.25 } });
    });

    test('follows the orientation of the device', async () => {
        const { camera } = await renderPreview();
        await act(async () => hardware.rotateDevice('left'));
        await camera.capturePhoto({ location: null });
        expect(hardware.photos[0].orientation).toBe('left');
    });

    test('RAW comes unzoomed from a device that supports it', async () => {
        const { camera } = await renderPreview({ format: 'raw' });
        expect(await camera.capturePhoto({ location: null })).toBe('file:///cache/photo-1.dng');
        expect(hardware.device.id).toBe(Platform.select({ ios: 'wide-angle', android: 'multi-lens' }));
    });

    test('a JPEG is Ultra HDR where the device offers that', async () => {
        expect(await captureWith({})).toMatchObject({ isUltraHdr: Platform.OS === 'android' });
    });

    test("full resolution allows Android's slow sensor modes", async () => {
        const qualityPrioritization = Platform.select({ ios: 'balanced', android: 'quality' });
        expect(await captureWith({ isFullResolution: true })).toMatchObject({ qualityPrioritization });
    });

    test('RAW stays at 12 megapixels with full resolution on', async () => {
        const { targetResolution } = await captureWith({ format: 'raw', isFullResolution: true });
        expect(targetResolution).toEqual({ width: 3024, height: 4032 });
    });

    test('the front camera is mirrored like its preview', async () => {
        await renderPreview({ position: 'front' });
        expect(hardware.mirrorMode).toBe('on');
    });
});

if (Platform.OS === 'ios') {
    test('the session is not stopped while its preset changes for RAW', async () => {
        const { updateProps } = await renderPreview();
        let finishPresetChange;
        const presetChange = new Promise((resolve) => {
            finishPresetChange = resolve;
        });
        const applyPreset = jest.spyOn(hardware, 'applyPhotoPresetAsync').mockReturnValueOnce(presetChange);
        await updateProps({ format: 'raw' });
        await waitFor(() => expect(applyPreset).toHaveBeenCalled());
        await updateProps({ format: 'raw', isActive: false });
        expect(hardware.isRunning).toBe(true);
        await act(async () => finishPresetChange());
        expect(hardware.isRunning).toBe(false);
    });

    describe('manual controls', () => {
        const renderManual = (values, controls) =>
            renderPreview({ ...controls, manual: { ...AUTO_VALUES, ...values } });

        test('use the single lens for the zoom, and capture without merging frames', async () => {
            expect(await captureWith({ zoom: 6, manual: { ...AUTO_VALUES, shutterS: 0.25, iso: 400 } })).toMatchObject({
                deviceId: 'telephoto',
                zoom: 2,
                exposure: { shutterS: 0.25, iso: 400 },
                qualityPrioritization: 'speed',
            });
        });

        test('stay within the limits of the lens', async () => {
            const { onError } = await renderManual({ shutterS: 1, iso: 25, kelvin: 2500 });
            expect(hardware).toMatchObject({
                exposure: { shutterS: 0.5, iso: 55 },
                whiteBalanceGains: { redGain: 1, blueGain: 4 },
            });
            expect(onError).not.toHaveBeenCalled();
        });

        test('leave out focus on a fixed-focus lens', async () => {
            const { onManualStatus } = await renderManual({ focus: 0.2 }, { zoom: 0.5 });
            expect(Object.keys(onManualStatus.mock.lastCall[0].ranges)).toEqual(['shutterS', 'iso', 'kelvin']);
            expect(hardware.focus).toBeNull();
        });

        test('with only the shutter speed set, ISO follows the light', async () => {
            await renderManual({ shutterS: 1 / 100 });
            hardware.sceneEv = -1;
            await waitFor(() => expect(hardware.exposure.iso).toBeGreaterThan(185), { timeout: 10_000 });
            expect(hardware.exposure.iso).toBeLessThanOrEqual(200);
            expect(hardware.exposure.shutterS).toBe(1 / 100);
        });

        test('a tap meters only what is on Auto', async () => {
            const { camera } = await renderManual({ iso: 400 });
            await camera.startMetering({ x: 1, y: 1 }, { shouldLock: false });
            expect(hardware.metering.modes).toEqual(['AF']);
        });

        test('survive the end of a tap', async () => {
            const { camera } = await renderManual({ iso: 400, focus: 0.2 });
            camera.resetMetering();
            expect(hardware).toMatchObject({ exposure: { iso: 400 }, focus: 0.2 });
        });

        test('carry over to another lens', async () => {
            const { updateProps, waitUntilRunning } = await renderManual({ iso: 400 });
            await updateProps({ zoom: 3 });
            await waitUntilRunning();
            expect(hardware).toMatchObject({ device: { id: 'telephoto' }, exposure: { iso: 400 } });
        });
    });
}
