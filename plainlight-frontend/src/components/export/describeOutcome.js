import { getUserMessage } from '../../utilities/UserError';

const FAILURE_MESSAGES = {
    save: 'Couldn’t save the photo. Please try again.',
    share: 'Couldn’t share the photo. Please try again.',
};

export function describeFailure(destination, error) {
    return getUserMessage(error, FAILURE_MESSAGES[destination]);
}

/** Returns the notice for a finished batch, or null if there is nothing to say. `destination` is 'save' or 'share'. */
export function describeOutcome(destination, jobCount, { results, errors }) {
    if (errors.length > 0) {
        return describeFailure(destination, errors[0]);
    }
    return destination === 'save' && results.length > 0 ? 'Saved to your photo library' : null;
}
