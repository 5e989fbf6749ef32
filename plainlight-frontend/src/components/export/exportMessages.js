import compact from 'lodash/compact';
import { getUserMessage } from '../../utilities/UserError';
import { describePhoto } from '../library/photoText';

// `destination` is 'save' or 'share' throughout.
const WORDING = {
    save: { progress: 'Saving', success: 'Saved', failure: "Couldn't save. Please try again." },
    share: { progress: 'Preparing to share', success: 'Prepared', failure: "Couldn't share. Please try again." },
};

export const REDUCED_SIZE_MESSAGE = 'Reduced to the largest size this phone can handle.';
const HDR_LOST_MESSAGE = "HDR that couldn't be read was left out.";
const MAX_NOTICE_NAME_COUNT = 5;

export function getProgressTitle(destination) {
    return WORDING[destination].progress;
}

export function describeFailure(destination, error) {
    if (destination === 'share' && error.code === 'storage-full') {
        return 'Not enough space to share. Free some storage and try again.';
    }
    return getUserMessage(error, WORDING[destination].failure);
}

function describeCount(destination, fileCount, jobCount) {
    if (fileCount === 0) {
        return null;
    }
    if (fileCount < jobCount) {
        return `${WORDING[destination].success} ${fileCount} of ${jobCount} photos.`;
    }
    if (destination === 'share') {
        return null;
    }
    return fileCount === 1 ? 'Saved to your photo library.' : `Saved ${fileCount} photos to your photo library.`;
}

/**
 * Returns the summary of a finished or canceled export, which is empty if there is nothing to say. The failures of a
 * batch are only counted, because ExportFailuresSheet or `formatFailureNotice` names them.
 */
export function describeOutcome(destination, jobCount, { results, failures }) {
    return compact([
        describeCount(destination, results.length, jobCount),
        results.some((file) => file.isReduced) && REDUCED_SIZE_MESSAGE,
        results.some((file) => file.isHdrLost) && HDR_LOST_MESSAGE,
        failures.length > 0 &&
            (jobCount === 1
                ? describeFailure(destination, failures[0].error)
                : `${failures.length} couldn't be exported.`),
    ]).join(' ');
}

export function getPhotoName(photo) {
    return photo ? (photo.name ?? describePhoto(photo)) : 'A deleted photo';
}

/** Names the photos that failed, one to a line, for a batch whose screen has closed and cannot show its sheet. */
export function formatFailureNotice(summary, failedPhotos) {
    const names = failedPhotos.slice(0, MAX_NOTICE_NAME_COUNT).map(getPhotoName);
    const omittedCount = failedPhotos.length - names.length;
    return compact([summary, ...names, omittedCount > 0 && `and ${omittedCount} more`]).join('\n');
}
