import { downloadFile } from './downloadFile';

export const systemLibrary = {
    requestPermission: async () => true,
    saveFile: downloadFile,
};
