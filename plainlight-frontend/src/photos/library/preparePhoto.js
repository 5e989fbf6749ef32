import pick from 'lodash/pick';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { hasContentHash, hashContent } from '../storage/hashContent';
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
            workingCopyHash: await hashContent(workingCopy.bytes),
            isThumbnailStale: true,
            isRawPreview: workingCopy.isRawPreview,
            aspect: photo.aspect ?? classifyAspect(details),
            contentHash: contentHash ?? (await hashContent(bytes)),
            state: photo.state === 'importing' ? 'active' : photo.state,
        };
    });
}

/** Release 1.0 stored no hash, so its working copies are decoded once, and given one if they are usable. */
async function adoptWorkingCopy({ decoder, files, records }, photo) {
    const source = await decoder.openWorkingSource(photo).catch(() => null);
    if (!source) {
        return false;
    }
    source.dispose();
    const workingCopyHash = await hashContent(await files.readBytes(photo.workingCopyPath));
    await records.updatePhotos([photo.id], () => ({ workingCopyHash, workingCopyByteCount: undefined }));
    return true;
}

/** A codec can decode a damaged file without an error, so the working copy is checked by its hash. */
export async function isPrepared(context, photo) {
    const { workingCopyPath, workingCopyHash, workingCopyByteCount } = photo;
    if (!workingCopyPath) {
        return false;
    }
    if (workingCopyHash) {
        return hasContentHash(context.files, workingCopyPath, workingCopyHash);
    }
    return (await context.files.getSize(workingCopyPath)) === workingCopyByteCount && adoptWorkingCopy(context, photo);
}

/** Does the work that must precede opening `photo`. It can be repeated after an interruption at any point. */
export async function preparePhoto(context, photo) {
    if (needsRatioCrop(photo)) {
        await cropOriginal(context, photo);
    }
    await storeWorkingCopy(context, photo.id);
}
