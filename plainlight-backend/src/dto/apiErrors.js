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

/** Answers every failure with `{code, ...details}`. */
export function handleError(error, request, reply) {
    if (error instanceof ApiError) {
        request.log[error.statusCode >= 500 ? 'warn' : 'info']({ code: error.code }, error.message);
        return reply.code(error.statusCode).send({ code: error.code, ...error.details });
    }
    // Fastify's parsing and validation errors can quote the body, so they are not logged.
    if (error.statusCode >= 400 && error.statusCode < 500) {
        return reply.code(error.statusCode).send({ code: 'invalid-request', message: error.message });
    }
    request.log.error(error.stack);
    return reply.code(500).send({ code: 'internal-error' });
}

export function handleUnknownRoute(request, reply) {
    return reply.code(404).send({ code: 'not-found' });
}
