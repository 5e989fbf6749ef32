import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import sharp from 'sharp';
import { createFaultInjector } from '../../../test/storage/createFaultInjector';
import {
    createImageBytes,
    createTestDevice,
    listStoredPhotos,
    setExposure,
} from '../../../test/storage/createTestDevice';
import { getRecordPath } from '../storage/photoFiles';

// Each acts on a library that holds `activeIds`, two edited photos, and `trashedIds`, one photo.
const ACTIONS = {
    async capture({ device, library, acknowledgeAction }) {
        const { uri } = device.addExternalFile(await createImageBytes({ color: 'teal' }));
        const photo = await library.storeCapture({ uri, aspect: '1:1', location: { lat: 48.2, lon: 16.4 } });
        // The shutter is free from here on.
        acknowledgeAction();
        await library.commitCapture(photo);
    },
    async import({ device, library }) {
        await library.importFile(device.addExternalFile(await createImageBytes({ color: 'teal' })));
    },
    async save({ library, activeIds }) {
        const stack = await library.loadEditStack({ id: activeIds[0] });
        await library.saveEditStack(setExposure(stack, -2));
    },
    'batch edit': ({ library, activeIds }) => library.updateEditStacks(activeIds, (stack) => setExposure(stack, -2)),
    'adding to an album': ({ library, activeIds }) => library.addToAlbum(activeIds, 'trip'),
    delete: ({ library, activeIds }) => library.trashPhotos(activeIds),
    restore: ({ library, trashedIds }) => library.restorePhotos(trashedIds),
    purge: ({ library, trashedIds }) => library.purgePhotos(trashedIds),
};

async function createPopulatedDevice() {
    const device = await createTestDevice();
    const { library } = await device.launchApp();
    const photoIds = [];
    for (const color of ['olive', 'navy', 'maroon']) {
        photoIds.push((await device.importImage(library, { color })).id);
    }
    const [activeIds, trashedIds] = [photoIds.slice(0, 2), photoIds.slice(2)];
    await library.updateEditStacks(activeIds, (stack) => setExposure(stack, 1));
    await library.trashPhotos(trashedIds);
    await library.waitUntilIdle();
    return { device, activeIds, trashedIds };
}

/** sharp rejects a missing or truncated file. */
async function describeImage(bytes) {
    const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
    return `${info.width}×${info.height} of ${data.subarray(0, 3).toString('hex')}`;
}

/** Relaunches and returns everything that a user could observe, without ids and times. */
async function describeLibraryAfterRelaunch(device) {
    const { database, library } = await device.launchApp();
    const photos = [];
    for (const photo of await listStoredPhotos({ database })) {
        const { steps, params } = await library.loadEditStack(photo);
        photos.push({
            record: [photo.state, photo.source, photo.aspect, photo.width, photo.lat, photo.isEdited, photo.albumIds],
            isRecordFileCurrent: isEqual(JSON.parse(await device.files.readText(getRecordPath(photo.id))), photo),
            edit: [steps.length, params.exposure],
            original: await describeImage(device.contents.get(photo.fileUri)),
            workingCopy: await describeImage(device.contents.get(photo.workingCopyPath)),
            thumbnail: await describeImage(device.contents.get(photo.thumbnailPath)),
        });
    }
    const paths = [...device.contents.keys()];
    return {
        photos: sortBy(photos, 'original'),
        directoryCount: (await device.files.list('photos')).length,
        fullSizeFileCount: paths.filter((path) => /original|partial/.test(path)).length,
    };
}

let template;
let oldState;

/** Launches on a copy of `initialDevice` and runs `runAction` and all the work that follows it, under `fault`. */
async function runWithFault(runAction, fault, initialDevice = template.device) {
    const device = await initialDevice.copyDevice();
    const faultInjector = createFaultInjector(fault);
    let wasAcknowledged = false;
    let launchOperationCount;

    function acknowledgeAction() {
        wasAcknowledged = true;
    }

    async function runSession() {
        const { library } = await device.launchApp({ faultInjector });
        launchOperationCount = faultInjector.getOperationCount();
        try {
            await runAction({ ...template, device, library, acknowledgeAction });
            acknowledgeAction();
        } finally {
            await library.waitUntilIdle();
        }
    }

    await Promise.race([Promise.allSettled([runSession()]), faultInjector.waitUntilStopped()]);
    const state = await describeLibraryAfterRelaunch(device);
    return { state, wasAcknowledged, launchOperationCount, operationCount: faultInjector.getOperationCount() };
}

beforeAll(async () => {
    jest.spyOn(console, 'warn').mockImplementation(noop);
    template = await createPopulatedDevice();
    oldState = await describeLibraryAfterRelaunch(template.device);
});

describe.each(['stop', 'fail'])('when each storage operation in turn is made to %s', (mode) => {
    test.each(Object.entries(ACTIONS))('%s leaves the old state or the new one', async (name, runAction) => {
        const { state: newState, launchOperationCount, operationCount } = await runWithFault(runAction);
        expect(newState).not.toEqual(oldState);

        for (let faultIndex = launchOperationCount; faultIndex < operationCount; faultIndex++) {
            const { state, wasAcknowledged } = await runWithFault(runAction, { mode, faultIndex });
            const allowedStates = wasAcknowledged ? [newState] : [oldState, newState];
            expect(allowedStates.map((allowedState) => ({ faultIndex, ...allowedState }))).toContainEqual({
                faultIndex,
                ...state,
            });
        }
    });

    test('the recovery of a lost record completes at the next launch', async () => {
        const damagedDevice = await template.device.copyDevice();
        const { database } = damagedDevice.createTestRuntime();
        await database.runAsync('DELETE FROM photos WHERE id = ?', [template.activeIds[0]]);
        const { operationCount } = await runWithFault(noop, undefined, damagedDevice);

        for (let faultIndex = 0; faultIndex < operationCount; faultIndex++) {
            const { state } = await runWithFault(noop, { mode, faultIndex }, damagedDevice);
            expect({ faultIndex, ...state }).toEqual({ faultIndex, ...oldState });
        }
    });
});
