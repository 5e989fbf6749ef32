import pick from 'lodash/pick';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { hashContent } from '../storage/hashContent';
import { createRevisionPath, getCroppedOriginalPath, writeAtomically } from '../storage/photoFiles';
import { classifyAspect, getAspectCropRect, needsRatioCrop } from './aspectRatio';
import { renderCroppedShot } from './renderCroppedShot';

async function cropOriginal(context, photo) {
    const { files, records } = context;
    const cropRect = getAspectCropRect(photo, photo.aspect);
    const { bytes, width, height } = await renderCroppedShot(context, photo, cropRect);
    await records.updatePhotos([photo.id], async () => {
        const fileUri = getCroppedOriginalPath(photo.id);
        await writeAtomically(files, fileUri, (path) => files.writeBytes(path, bytes));
        return { fileUri, width, height };
    });
}

async function storeWorkingCopy({ decoder, files, records }, photoId) {
    const { fileUri, contentHash } = await records.getPhoto(photoId);
    const bytes = await files.readBytes(fileUri);
    const details = pick(inspectPhoto(bytes), ['format', 'width', 'height', 'isHdr']);
    const workingCopy = await decoder.createWorkingCopy({ bytes });
    await records.updatePhotos([photoId], async (photo) => {
        const workingCopyPath = createRevisionPath(photoId, 'working', 'image');
        await files.writeBytes(workingCopyPath, workingCopy.bytes);
        return {
            ...details,
            workingCopyPath,
            workingCopyByteCount: workingCopy.bytes.length,
            isThumbnailStale: true,
            isRawPreview: workingCopy.isRawPreview,
            aspect: photo.aspect ?? classifyAspect(details),
            contentHash: contentHash ?? (await hashContent(bytes)),
            state: photo.state === 'importing' ? 'active' : photo.state,
        };
    });
}

/** Does the work that must precede opening `photo`. It can be repeated after an interruption at any point. */
export async function preparePhoto(context, photo) {
    if (needsRatioCrop(photo)) {
        await cropOriginal(context, photo);
    }
    await storeWorkingCopy(context, photo.id);
}
