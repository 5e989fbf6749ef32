/** Opens the browser's file chooser. Resolves to `{uri, name}` for each file, and to none if the user cancels. */
export function chooseFiles({ accept, multiple = false }) {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple, hidden: true });
    document.body.append(input);
    return new Promise((resolve) => {
        function resolveFiles() {
            resolve([...input.files].map((file) => ({ uri: URL.createObjectURL(file), name: file.name })));
            input.remove();
        }
        input.addEventListener('change', resolveFiles);
        input.addEventListener('cancel', resolveFiles);
        input.click();
    });
}

// expo-image-picker's browser build rejects a whole batch if one file has an unknown MIME type, as DNG and HIF do.
export const photoPicker = {
    pickPhotos: ({ multiple } = {}) => chooseFiles({ accept: 'image/*,.heic,.heif,.hif,.dng', multiple }),
};
