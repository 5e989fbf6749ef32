import compact from 'lodash/compact';
import { getUserMessage } from '../../utilities/UserError';

// `destination` is 'save' or 'share' throughout.
const WORDING = {
    save: { progress: 'Saving', success: 'Saved', failure: "Couldn't save. Please try again." },
    share: { progress: 'Preparing to share', success: 'Prepared', failure: "Couldn't share. Please try again." },
};

export const REDUCED_SIZE_MESSAGE = 'Reduced to the largest size this phone can handle.';

export function getProgressTitle(destination) {
    return WORDING[destination].progress;
}

export function describeFailure(destination, error, fallbackMessage = WORDING[destination].failure) {
    if (destination === 'share' && error.code === 'storage-full') {
        return 'Not enough space to share. Free some storage and try again.';
    }
    return getUserMessage(error, fallbackMessage);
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

/** Returns the notice for a finished or cancelled batch, which is empty if there is nothing to say. */
export function describeOutcome(destination, jobCount, { results, errors }) {
    const fallbackMessage = results.length > 0 ? `${errors.length} couldn't be exported.` : undefined;
    return compact([
        describeCount(destination, results.length, jobCount),
        results.some((file) => file.isReduced) && REDUCED_SIZE_MESSAGE,
        errors.length > 0 && describeFailure(destination, errors[0], fallbackMessage),
    ]).join(' ');
}
