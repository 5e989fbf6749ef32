import { yieldToEventLoop } from '../utilities/abort';
import { createCaptureService } from './createCaptureService';

const LOCATION = { lat: 46.5, lon: -7.25 };

function createSubject({ permissionStatus = 'granted', fix = LOCATION } = {}) {
    const unsubscribe = jest.fn();
    const services = {
        externalFiles: { release: jest.fn(async () => {}) },
        library: {
            storeCapture: jest.fn(async (capture) => capture),
            commitCapture: jest.fn(async (photo) => photo),
            assertSpaceForPhoto: jest.fn(),
        },
        locationProvider: {
            getPermission: async () => ({ status: permissionStatus, granted: permissionStatus === 'granted' }),
            requestPermission: jest.fn(async () => ({ status: 'granted', granted: true })),
            async subscribe(onLocation) {
                if (fix) {
                    onLocation(fix);
                }
                return unsubscribe;
            },
        },
    };
    return { ...services, unsubscribe, captureService: createCaptureService(services) };
}

const captureFile = async () => 'file:///shot.jpg';
const waitForever = () => new Promise(() => {});
const failCapture = () => Promise.reject(new Error('Capture failed'));

test('stores overlapping shots in call order when the first is slower', async () => {
    const { captureService, library } = createSubject();
    await Promise.all([
        captureService.takePhoto(() => new Promise((resolve) => setTimeout(resolve, 20, 'first')), '4:3'),
        captureService.takePhoto(async () => 'second', '4:3'),
    ]);
    expect(library.storeCapture.mock.calls.map(([{ uri }]) => uri)).toEqual(['first', 'second']);
});

test('does not free the shutter until the original is stored', async () => {
    const { captureService, library } = createSubject();
    const onShutterReady = jest.fn();
    library.storeCapture.mockImplementation(waitForever);
    captureService.takePhoto(captureFile, '4:3', { onShutterReady });
    await yieldToEventLoop();
    expect(onShutterReady).not.toHaveBeenCalled();
});

test('frees the shutter before the record is committed', async () => {
    const { captureService, library } = createSubject();
    const onShutterReady = jest.fn();
    library.commitCapture.mockImplementation(waitForever);
    captureService.takePhoto(captureFile, '4:3', { onShutterReady });
    await yieldToEventLoop();
    expect(onShutterReady).toHaveBeenCalledTimes(1);
});

test('frees the shutter after a failed shot', async () => {
    const { captureService } = createSubject();
    const onShutterReady = jest.fn();
    await expect(captureService.takePhoto(failCapture, '4:3', { onShutterReady })).rejects.toThrow('Capture failed');
    expect(onShutterReady).toHaveBeenCalledTimes(1);
});

test('takes the next shot while the previous record is being committed', async () => {
    const { captureService, library } = createSubject();
    library.commitCapture.mockImplementationOnce(waitForever);
    captureService.takePhoto(captureFile, '4:3');
    await expect(captureService.takePhoto(captureFile, '1:1')).resolves.toMatchObject({ aspect: '1:1' });
});

test('takes the next shot after a failed one', async () => {
    const { captureService } = createSubject();
    await expect(captureService.takePhoto(failCapture, '4:3')).rejects.toThrow('Capture failed');
    await expect(captureService.takePhoto(captureFile, '1:1')).resolves.toMatchObject({ aspect: '1:1' });
});

test('reports low storage when that is why the camera failed', async () => {
    const { captureService, library } = createSubject();
    library.assertSpaceForPhoto.mockRejectedValue(new Error('Not enough space; photo not saved'));
    await expect(captureService.takePhoto(failCapture, '4:3')).rejects.toThrow('Not enough space');
});

test('releases the temporary file when the library refuses it', async () => {
    const { captureService, externalFiles, library } = createSubject();
    library.storeCapture.mockRejectedValue(new Error('Write failed'));
    await expect(captureService.takePhoto(captureFile, '4:3')).rejects.toThrow('Write failed');
    expect(externalFiles.release).toHaveBeenCalledWith('file:///shot.jpg');
});

test('tags a shot with the latest fix', async () => {
    const { captureService } = createSubject();
    await captureService.trackLocation(new AbortController().signal);
    expect(await captureService.takePhoto(captureFile, '4:3')).toMatchObject({ location: LOCATION });
});

test('does not wait for a first fix', async () => {
    const { captureService } = createSubject({ fix: null });
    await captureService.trackLocation(new AbortController().signal);
    expect(await captureService.takePhoto(captureFile, '4:3')).toMatchObject({ location: null });
});

test('discards the fix and unsubscribes when tracking is aborted', async () => {
    const { captureService, unsubscribe } = createSubject();
    const controller = new AbortController();
    await captureService.trackLocation(controller.signal);
    controller.abort();
    expect(unsubscribe).toHaveBeenCalledTimes(1);
    expect(await captureService.takePhoto(captureFile, '4:3')).toMatchObject({ location: null });
});

test('rejects without a second prompt after location was denied', async () => {
    const { captureService, locationProvider } = createSubject({ permissionStatus: 'denied' });
    await expect(captureService.trackLocation(new AbortController().signal)).rejects.toThrow('Location is off');
    expect(locationProvider.requestPermission).not.toHaveBeenCalled();
});
