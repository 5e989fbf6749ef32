import { createDrive, describeUserData, launchWithDrive } from '../../../test/storage/backupDrives';
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import range from 'lodash/range';
import { createFaultInjector } from '../../../test/storage/createFaultInjector';
import { createTestDevice, saveExposure, setExposure } from '../../../test/storage/createTestDevice';
import { createLutFiles } from '../storage/lutFiles';

const READ_OPERATION_PATTERN = /^(exists|get|hash|list|read)/;

// Each is `{drive, userData}` after a complete backup. The later library has a changed photo, and a new one.
let earlier;
let later;
// The later library, before its backup.
let changedDevice;

/** Derived files are still written, but rendering them for each of several hundred faults would take most of the time. */
function launchWithoutRendering(drive, options) {
    const renderFile = async () => ({ bytes: Uint8Array.of(1, 2) });
    return launchWithDrive(drive, {
        ...options,
        baseEngine: { renderEncoded: renderFile },
        decoderOverrides: { createWorkingCopy: renderFile, openWorkingSource: async () => ({ dispose: noop }) },
    });
}

async function restoreUserData(drive) {
    const phone = await launchWithoutRendering(drive);
    await phone.restore();
    return describeUserData(phone);
}

// Most faults leave the same files as another one did.
const readBackedUpData = memoize(restoreUserData, (drive) =>
    drive
        .listFiles()
        .map((path) => path + Buffer.from(drive.contents.get(path)).toString('hex'))
        .join(),
);

/** Runs `phone[actionName]()` on copies of `device` and `drive` under `fault`, and resolves to those copies. */
async function runWithFault(actionName, initial, fault) {
    const [device, drive] = [await initial.device.copyDevice(), createDrive(initial.drive.contents)];
    const faultInjector = createFaultInjector(fault);
    const phone = await launchWithoutRendering(drive, { device, faultInjector });
    const firstIndex = faultInjector.getOperationCount();
    const summary = await Promise.race([phone[actionName]().catch(noop), faultInjector.waitUntilStopped()]);
    const { operationNames } = faultInjector;
    return { device, drive, firstIndex, operationNames, reportedSuccess: summary?.problems.length === 0 };
}

/** Calls `checkOutcome` after a fault in each operation of the action in turn. */
async function injectEachFault(actionName, initial, mode, checkOutcome) {
    const { firstIndex, operationNames } = await runWithFault(actionName, initial);
    const isRead = (index) => READ_OPERATION_PATTERN.test(operationNames[index]);
    for (const faultIndex of range(firstIndex, operationNames.length)) {
        // Stops at consecutive reads leave the same storage.
        if (mode === 'stop' && isRead(faultIndex) && isRead(faultIndex - 1)) {
            continue;
        }
        await checkOutcome({ faultIndex, ...(await runWithFault(actionName, initial, { mode, faultIndex })) });
    }
}

function expectLaterData(userData, faultIndex) {
    expect({ faultIndex, ...userData }).toEqual({ faultIndex, ...later.userData });
}

beforeAll(async () => {
    jest.spyOn(console, 'warn').mockImplementation(noop);
    const drive = createDrive();
    const phone = await launchWithoutRendering(drive);
    const { library, userFiles } = phone;

    async function backUpAndDescribe() {
        await phone.backUp();
        return { drive: createDrive(drive.contents), userData: await describeUserData(phone) };
    }

    const photo = await saveExposure(library, await phone.importImage('olive'), 1);
    await userFiles.presets.updateValue(() => [{ id: 'warm', name: 'Warm', params: {} }]);
    earlier = await backUpAndDescribe();

    await saveExposure(library, photo, 2);
    await library.saveDraft(setExposure(await library.loadEditStack(await phone.importImage('navy')), -1));
    await userFiles.albums.updateValue(() => [{ id: 'trip', name: 'Trip' }]);
    await createLutFiles(phone).storeLut(Uint8Array.of(1, 2, 3, 4));
    changedDevice = await phone.device.copyDevice();
    later = await backUpAndDescribe();
});

describe.each(['stop', 'fail'])('when each storage operation in turn is made to %s', (mode) => {
    test('a backup leaves the earlier one usable, and the next completes it', () =>
        injectEachFault('backUp', { device: changedDevice, drive: earlier.drive }, mode, async (outcome) => {
            const { faultIndex, device, drive, reportedSuccess } = outcome;
            const { photos, presets } = await readBackedUpData(drive);
            expect([earlier.userData.photos[0], later.userData.photos[0]]).toContainEqual(photos[0]);
            expect(presets).toEqual(earlier.userData.presets);

            if (!reportedSuccess) {
                await (await launchWithoutRendering(drive, { device })).backUp();
            }
            expectLaterData(await readBackedUpData(drive), faultIndex);
        }));

    test('a restore that merges one photo and adds another is completed by the next', async () => {
        const usedDevice = await createTestDevice();
        await (await launchWithoutRendering(earlier.drive, { device: usedDevice })).restore();

        await injectEachFault('restore', { device: usedDevice, drive: later.drive }, mode, async (outcome) => {
            const phone = await launchWithoutRendering(outcome.drive, { device: outcome.device });
            if (!outcome.reportedSuccess) {
                await phone.restore();
            }
            expectLaterData(await describeUserData(phone), outcome.faultIndex);
        });
    });
});
