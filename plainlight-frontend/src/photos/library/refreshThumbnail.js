import { getCurrentEdit } from '../../edits/editStack';
import { getOutputSize } from '../../edits/geometry';
import { readEditStack } from '../storage/editStackFiles';
import { createRevisionPath, removeUnreferencedFiles } from '../storage/photoFiles';

// A square tile of about 128 points at 3× shows the short edge.
const THUMBNAIL_SHORT_EDGE = 384;
const THUMBNAIL_QUALITY = 80;

async function renderThumbnail({ decoder, engine, files }, photo) {
    const edit = getCurrentEdit(await readEditStack(files, photo));
    const { width, height } = getOutputSize(photo, edit);
    const longEdge = Math.round((THUMBNAIL_SHORT_EDGE * Math.max(width, height)) / Math.min(width, height));
    const source = await decoder.openWorkingSource(photo, { edit });
    try {
        return await engine.renderEncoded(source, edit, { longEdge, format: 'jpeg', quality: THUMBNAIL_QUALITY });
    } finally {
        source.dispose();
    }
}

/** Renders the thumbnail of `photo`'s current edit under a new path, so no image cache can show the old one. */
export async function refreshThumbnail(context, photo) {
    const { files, records } = context;
    const { bytes } = await renderThumbnail(context, photo);
    await records.updatePhotos([photo.id], async (currentPhoto) => {
        await removeUnreferencedFiles(files, currentPhoto);
        const thumbnailPath = createRevisionPath(photo.id, 'thumbnail', 'jpg');
        await files.writeBytes(thumbnailPath, bytes);
        const wasEditedMeanwhile = currentPhoto.editPaths[0] !== photo.editPaths[0];
        return { thumbnailPath, isThumbnailStale: wasEditedMeanwhile };
    });
}
