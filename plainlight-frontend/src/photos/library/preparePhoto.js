import pick from 'lodash/pick';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { hashContent } from '../storage/hashContent';
import { createRevisionPath, getCroppedOriginalPath, writeAtomically } from '../storage/photoFiles';
import { classifyAspect, getAspectCropRect, needsRatioCrop } from './aspectRatio';
import { renderCroppedShot } from './renderCroppedShot';

/** Tells whether `photo` is a DNG that the app has yet to try to develop: a new one, or one from release 1.0. */
export function needsDevelopment(photo) {
    return photo.format === 'raw' && photo.isDeveloped === undefined;
}

function getListedState({ state }) {
    return state === 'importing' ? 'active' : state;
}

/** A shot that would lose its HDR stays whole, and its ratio becomes the initial crop. */
async function cropOriginal(context, photo) {
    const { files, records } = context;
    const cropRect = getAspectCropRect(photo, photo.aspect);
    const croppedShot = await renderCroppedShot(context, photo, cropRect);
    if (!croppedShot) {
        await records.updatePhotos([photo.id], () => ({ initialCropRect: cropRect }));
        return;
    }
    const { bytes, width, height } = croppedShot;
    await records.updatePhotos([photo.id], async () => {
        const fileUri = getCroppedOriginalPath(photo.id);
        await writeAtomically(files, fileUri, (path) => files.writeBytes(path, bytes));
        return { fileUri, width, height };
    });
}

/** Developing a DNG takes seconds, so the Library shows it meanwhile by its embedded preview. */
async function storePreviewThumbnail({ decoder, files, records }, photoId, bytes) {
    const thumbnailBytes = await decoder.createPreviewThumbnail(bytes);
    if (!thumbnailBytes) {
        return;
    }
    await records.updatePhotos([photoId], async (photo) => {
        const thumbnailPath = createRevisionPath(photoId, 'thumbnail', 'jpg');
        await files.writeBytes(thumbnailPath, thumbnailBytes);
        return { thumbnailPath, state: getListedState(photo) };
    });
}

/**
 * The working copy that release 1.0 made of a DNG stays, for the edits that were made on it. A restored photo lacks
 * that file, and still has to say whether those edits are of its preview.
 */
function getSystemCopyChanges(photo, { isDeveloped }) {
    const { workingCopyPath: path, isRawPreview } = photo;
    return isDeveloped && (path || isRawPreview) && needsDevelopment(photo)
        ? { systemCopy: { path, isRawPreview } }
        : {};
}

async function storeWorkingCopy(context, photoId) {
    const { decoder, files, records, workingCopyVerifier } = context;
    const { fileUri, contentHash, state, thumbnailPath } = await records.getPhoto(photoId);
    const bytes = await files.readBytes(fileUri);
    const details = pick(inspectPhoto(bytes), ['format', 'width', 'height', 'isHdr']);
    if (details.format === 'raw' && !thumbnailPath) {
        await storePreviewThumbnail(context, photoId, bytes);
    }
    // An import can be repeated from a better copy. A photo that is already in the library opens as well as it can.
    const { bytes: copyBytes, ...copyDetails } = await decoder.createWorkingCopy({
        bytes,
        acceptsDamagedRaw: state !== 'importing',
    });
    await records.updatePhotos([photoId], async (photo) => {
        const workingCopyPath = createRevisionPath(photoId, 'working', 'image');
        await files.writeBytes(workingCopyPath, copyBytes);
        workingCopyVerifier.markIntact(workingCopyPath, copyBytes.length);
        return {
            ...details,
            ...copyDetails,
            ...getSystemCopyChanges(photo, copyDetails),
            workingCopyPath,
            workingCopyHash: await hashContent(copyBytes),
            isThumbnailStale: true,
            aspect: photo.aspect ?? classifyAspect(details),
            contentHash: contentHash ?? (await hashContent(bytes)),
            state: getListedState(photo),
        };
    });
}

/** Release 1.0 stored no hash, so its working copies are decoded once, and given one if they are usable. */
async function backfillWorkingCopyHash({ decoder, files, records, workingCopyVerifier }, photo) {
    const source = await decoder.openWorkingSource(photo).catch(() => null);
    if (!source) {
        return false;
    }
    source.dispose();
    const workingCopyHash = await hashContent(await files.readBytes(photo.workingCopyPath));
    await records.updatePhotos([photo.id], () => ({ workingCopyHash, workingCopyByteCount: undefined }));
    workingCopyVerifier.markIntact(photo.workingCopyPath, photo.workingCopyByteCount);
    return true;
}

/** A codec can decode a damaged file without an error, so the working copy is checked by its hash. */
export async function isPrepared(context, photo) {
    const { workingCopyPath, workingCopyHash, workingCopyByteCount } = photo;
    if (!workingCopyPath || needsDevelopment(photo)) {
        return false;
    }
    if (workingCopyHash) {
        return context.workingCopyVerifier.isIntact(workingCopyPath, workingCopyHash);
    }
    return (
        (await context.files.getSize(workingCopyPath)) === workingCopyByteCount &&
        backfillWorkingCopyHash(context, photo)
    );
}

/** Does the work that must precede opening `photo`. It can be repeated after an interruption at any point. */
export async function preparePhoto(context, photo) {
    if (needsRatioCrop(photo)) {
        await cropOriginal(context, photo);
    }
    await storeWorkingCopy(context, photo.id);
}
