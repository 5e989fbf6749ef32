import { yieldToEventLoop } from '../../utilities/abort';
import { listPrivateContents } from '../metadata/listPrivateContents';

/**
 * Returns what the original files of `photoIds` hold that a rendered export leaves out: any of 'location',
 * 'serialNumbers', 'motionVideo' and 'croppedParts'.
 */
export async function listOriginalContents({ library, files }, photoIds, { signal, onProgress } = {}) {
    const contents = new Set();
    for (const [index, photoId] of photoIds.entries()) {
        const photo = await library.waitForOriginal(photoId);
        const { cropRect } = await library.loadEditStack(photo);
        listPrivateContents(await files.readBytes(photo.fileUri)).forEach((content) => contents.add(content));
        if (cropRect.w < 1 || cropRect.h < 1) {
            contents.add('croppedParts');
        }
        onProgress?.((index + 1) / photoIds.length);
        await yieldToEventLoop(signal);
    }
    return [...contents];
}
