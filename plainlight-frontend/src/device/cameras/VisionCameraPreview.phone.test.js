import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { hardware } from '../../../test/fakeCameraHardware';
import VisionCameraPreview from './VisionCameraPreview';

jest.mock('react-native-nitro-modules', () => jest.requireActual('../../../test/fakeCameraHardware').nitroModules);
jest.mock('../../../modules/camera-traits', () => ({
    getCameraTraits: jest.requireActual('../../../test/fakeCameraHardware').hardware.getTraitsAsync,
}));

const DEFAULT_PROPS = { isActive: true, position: 'back', format: 'jpeg', flash: 'off', zoom: 1, ev: 0 };

async function renderPreview(overrides) {
    const callbacks = { onCapabilities: jest.fn(), onRunningChange: jest.fn(), onError: jest.fn() };
    const props = { ...DEFAULT_PROPS, ...callbacks, ...overrides, ref: createRef() };
    const { rerenderAsync } = await renderAsync(<VisionCameraPreview {...props} />);
    return {
        ...callbacks,
        camera: props.ref.current,
        capabilities: callbacks.onCapabilities.mock.lastCall[0],
        updateProps: (changes) => rerenderAsync(<VisionCameraPreview {...props} {...changes} />),
    };
}

beforeEach(() => {
    hardware.reset();
});

describe('capabilities', () => {
    test('lens factors are relative to the main lens', async () => {
        const { capabilities } = await renderPreview();
        expect(capabilities).toMatchObject({ lensFactors: [0.5, 1, 3], zoomRange: { min: 0.5, max: 10 } });
    });

    test('the exposure range is in EV', async () => {
        const { capabilities } = await renderPreview();
        expect(capabilities.exposureRange.max).toBe(Platform.select({ ios: 8, android: 2 }));
    });

    test('formats are those that the device reports', async () => {
        const { capabilities } = await renderPreview();
        expect(capabilities.formats).toEqual(
            Platform.select({ ios: ['jpeg', 'heif', 'raw'], android: ['jpeg', 'raw'] }),
        );
    });

    test('a device without RAW does not offer it', async () => {
        const { capabilities } = await renderPreview({ position: 'front' });
        expect(capabilities.formats).not.toContain('raw');
    });

    test('RAW offers only the lenses that capture it, without digital zoom', async () => {
        const { capabilities } = await renderPreview({ format: 'raw' });
        expect(capabilities).toMatchObject({
            zoomRange: null,
            lensFactors: Platform.select({ ios: [1, 3], android: [1] }),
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
        expect(await camera.capturePhoto({ location: null })).toBe('file:///cache/photo.jpeg');
    });

    test('passes the flash mode and the location', async () => {
        const { camera } = await renderPreview({ flash: 'auto' });
        await camera.capturePhoto({ location: { lat: 46.5, lon: -7.25 } });
        expect(hardware.photo).toMatchObject({ flashMode: 'auto', location: { latitude: 46.5, longitude: -7.25 } });
    });

    test('follows the orientation of the device', async () => {
        const { camera } = await renderPreview();
        await act(async () => hardware.rotateDevice('left'));
        await camera.capturePhoto({ location: null });
        expect(hardware.photo.orientation).toBe('left');
    });

    test('RAW comes unzoomed from a device that supports it', async () => {
        const { camera } = await renderPreview({ format: 'raw' });
        expect(await camera.capturePhoto({ location: null })).toBe('file:///cache/photo.dng');
        expect(hardware.device.id).toBe(Platform.select({ ios: 'wide-angle', android: 'multi-lens' }));
    });

    test('the front camera is mirrored like its preview', async () => {
        await renderPreview({ position: 'front' });
        expect(hardware.mirrorMode).toBe('on');
    });
});
