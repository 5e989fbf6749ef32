import { getDocumentAsync } from 'expo-document-picker';

export const documentPicker = {
    /** Resolves to `{uri, name}` for each picked file. No type filter: neither system has a MIME type for .xmp. */
    async pickDocuments() {
        const { assets } = await getDocumentAsync({ multiple: true, base64: false });
        return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
    },
};
