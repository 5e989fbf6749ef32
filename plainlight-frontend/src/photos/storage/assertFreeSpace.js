import { UserError } from '../../utilities/UserError';

export async function assertFreeSpace(files, byteCount) {
    if ((await files.getFreeByteCount()) < byteCount) {
        throw new UserError('Not enough space; photo not saved', { code: 'storage-full' });
    }
}
