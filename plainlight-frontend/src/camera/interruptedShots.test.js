import noop from 'lodash/noop';
import { createImageBytes, createTestDevice } from '../../test/storage/createTestDevice';
import { yieldToEventLoop } from '../utilities/abort';

let device;
let photoId;

beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(noop);
    device = await createTestDevice();
    const { library } = await device.launchApp();
    const { uri } = device.addExternalFile(await createImageBytes());
    ({ id: photoId } = await library.storeCapture({ uri, aspect: '16:9' }));
});

/** Starts a process that never finishes cropping the shot, and resolves once it has begun to. */
function launchUntilCropping() {
    return new Promise((resolve) => {
        const openFullSource = () => new Promise(() => resolve());
        device.launchApp({ decoderOverrides: { openFullSource } });
    });
}

async function relaunchAndGetPhoto() {
    const { library } = await device.launchApp();
    return library.getPhoto(photoId);
}

test('a shot is finished however often the user closes the app during its crop', async () => {
    for (let launchIndex = 0; launchIndex < 6; launchIndex++) {
        await launchUntilCropping();
        device.leaveForeground();
        await yieldToEventLoop();
    }
    expect(await relaunchAndGetPhoto()).toMatchObject({ state: 'active', width: 16, height: 9 });
});

test.each([
    [4, 'active'],
    [5, 'quarantined'],
])('after %i crashes during its crop, a shot is %s', async (crashCount, expectedState) => {
    for (let launchIndex = 0; launchIndex < crashCount; launchIndex++) {
        await launchUntilCropping();
    }
    expect(await relaunchAndGetPhoto()).toMatchObject({ state: expectedState });
});
