import { PLAN_BODY_LIMIT_BYTES, PLAN_REQUEST_SCHEMA, PLAN_RESPONSE_SCHEMA } from '../dto/planSchemas.js';

export async function registerPlanRoutes(server, { planService }) {
    const options = {
        onRequest: server.authenticateRequest,
        bodyLimit: PLAN_BODY_LIMIT_BYTES,
        schema: { body: PLAN_REQUEST_SCHEMA, response: { 200: PLAN_RESPONSE_SCHEMA } },
    };

    server.post('/plan', options, (request, reply) => {
        // Fastify's `request.signal` follows the request stream, which closes as soon as the body is read.
        const disconnection = new AbortController();
        reply.raw.once('close', () => {
            if (!reply.raw.writableEnded) {
                disconnection.abort();
            }
        });
        return planService.createPlan(request.session.user, request.body, disconnection.signal);
    });
}
