import * as Sharing from 'expo-sharing';
import Share from 'react-native-share';

export const shareSheet = {
    /**
     * Opens one share sheet for `files`, and resolves when it closes, whether or not anything was shared.
     * Each `uri` must be in the cache directory, the only private one that react-native-share exposes on Android.
     */
    async shareFiles(files) {
        // expo-sharing takes a single file.
        if (files.length === 1) {
            await Sharing.shareAsync(files[0].uri, { mimeType: files[0].mimeType });
        } else {
            await Share.open({ urls: files.map((file) => file.uri), failOnCancel: false });
        }
    },
};
