import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { requestUnlessGranted } from '../camera/permissions';

const IS_WRITE_ONLY = true;

export const systemLibrary = {
    /** Asks for add-only access. Android 13 and later grant it without a prompt. */
    async requestPermission() {
        const { granted } = await requestUnlessGranted(
            () => getPermissionsAsync(IS_WRITE_ONLY),
            () => requestPermissionsAsync(IS_WRITE_ONLY),
        );
        return granted;
    },

    /** Resolves once the system holds its own copy. Both systems take the name and the type from `uri`. */
    async saveFile({ uri }) {
        await Asset.create(uri);
    },
};
