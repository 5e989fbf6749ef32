import { yieldToEventLoop } from '../utilities/abort';
import { createCaptureService } from './createCaptureService';

function createSubject() {
    const services = {
        externalFiles: { release: jest.fn(async () => {}) },
        library: {
            storeCapture: jest.fn(async (capture) => capture),
            commitCapture: jest.fn(async (photo) => photo),
            assertSpaceForPhoto: jest.fn(),
        },
    };
    return { ...services, captureService: createCaptureService(services) };
}

const captureFile = async () => 'file:///shot.jpg';
const waitForever = () => new Promise(() => {});
const failCapture = () => Promise.reject(new Error('Capture failed'));

test.each([
    ['does not free the shutter until the original is stored', 'storeCapture', 0],
    ['frees the shutter before the record is committed', 'commitCapture', 1],
])('%s', async (_, pendingStep, expectedCallCount) => {
    const { captureService, library } = createSubject();
    const onStored = jest.fn();
    library[pendingStep].mockImplementation(waitForever);
    captureService.takePhoto(captureFile, '4:3', { onStored });
    await yieldToEventLoop();
    expect(onStored).toHaveBeenCalledTimes(expectedCallCount);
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
