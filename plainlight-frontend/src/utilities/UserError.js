const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

/** An error whose `message` is written for the user. `code` lets callers branch without matching text. */
export class UserError extends Error {
    constructor(message, { code, cause } = {}) {
        super(message, { cause });
        this.name = 'UserError';
        this.code = code;
    }
}

/** Returns the text to show for `error`. The message of any other error class is technical, so it is replaced. */
export function getUserMessage(error, fallbackMessage = GENERIC_MESSAGE) {
    return error?.name === 'UserError' ? error.message : fallbackMessage;
}
