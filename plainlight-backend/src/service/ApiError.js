const STATUS_CODES = {
    'invalid-address': 400,
    'sms-unavailable': 400,
    'invalid-code': 401,
    unauthorized: 401,
    'too-many-attempts': 429,
    'quota-exhausted': 429,
    'client-disconnected': 499,
    'delivery-failed': 502,
    'model-unavailable': 502,
    'unreadable-plan': 502,
    'database-unavailable': 503,
    timeout: 504,
};

/** An expected failure. The response holds `code` and `details`; `message` is only logged, and holds no user data. */
export class ApiError extends Error {
    constructor(code, message, details = {}) {
        super(message);
        this.name = 'ApiError';
        this.code = code;
        this.statusCode = STATUS_CODES[code];
        this.details = details;
    }
}
