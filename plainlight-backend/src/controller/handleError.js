import { ApiError } from '../service/ApiError.js';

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
