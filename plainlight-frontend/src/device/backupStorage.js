import { Directory } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import { Platform } from 'react-native';
import { pickedDirectoryFiles } from '../../modules/backup-storage';

// The `error.code` of a canceled picker, on Android and on iOS.
const PICKER_CANCELED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const KEEP_AWAKE_TAG = 'backup';

/** Android keeps the permission across launches. iOS keeps the security scope only until the process ends. */
async function pickDirectory(initialUri) {
    try {
        // Expo cannot serialize an Android Uri, and would throw if the activity were destroyed behind the picker.
        const { uri } = await Directory.pickDirectoryAsync(Platform.OS === 'ios' ? initialUri : undefined);
        return { uri, name: await pickedDirectoryFiles.getName(uri) };
    } catch (error) {
        if (PICKER_CANCELED_CODES.includes(error.code)) {
            return null;
        }
        throw error;
    }
}

export const backupStorage = {
    ...pickedDirectoryFiles,
    /** Each resolves to `{uri, name}`, or to null if the user cancels. */
    pickDestination: pickDirectory,
    pickSource: pickDirectory,
    /** Keeps the screen on during `transferFiles()`, because the system suspends the app once the phone locks. */
    async runTransfer(transferFiles) {
        // Both calls reject on Android while the app has no activity, which must not fail the transfer.
        await activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(noop);
        return transferFiles().finally(() => deactivateKeepAwake(KEEP_AWAKE_TAG).catch(noop));
    },
};
