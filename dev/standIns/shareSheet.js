import { downloadFile } from './downloadFile';

export const shareSheet = {
    async shareFiles(files) {
        for (const file of files) {
            await downloadFile(file);
        }
    },
};
