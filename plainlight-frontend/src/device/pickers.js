import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

export const photoPicker = {
    /** Returns the picked files as `{uri, name}`, and none if the user cancels. */
    async pickPhotos({ multiple = false } = {}) {
        const { assets } = await launchImageLibraryAsync({
            mediaTypes: ['images'],
            allowsMultipleSelection: multiple,
            // Any other value of these three options makes the picker re-encode the photo.
            quality: 1,
            allowsEditing: false,
            preferredAssetRepresentationMode: 'current',
        });
        return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? uri.split('/').pop() }));
    },
};

export const documentPicker = {
    /** Resolves to `{uri, name}` for each picked file. No type filter: neither system has a MIME type for .xmp. */
    async pickDocuments() {
        const { assets } = await getDocumentAsync({ multiple: true, base64: false });
        return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
    },
};
