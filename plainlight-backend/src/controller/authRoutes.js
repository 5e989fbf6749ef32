import { CODE_REQUEST_SCHEMA, LOGIN_REQUEST_SCHEMA, SESSION_SCHEMA } from '../dto/authSchemas.js';

export async function registerAuthRoutes(server, { signInService, sessionService, quotaService }) {
    const onRequest = server.authenticateRequest;
    const response = { 200: SESSION_SCHEMA };

    async function serializeSession({ token, user }) {
        return { userId: user.id, token, isMember: user.isMember, ...(await quotaService.getQuota(user)) };
    }

    server.post('/code', { schema: { body: CODE_REQUEST_SCHEMA } }, async (request, reply) => {
        await signInService.sendCode(request.body.address, request.ip);
        return reply.code(204).send();
    });

    server.post('/login', { schema: { body: LOGIN_REQUEST_SCHEMA, response } }, async (request) => {
        const user = await signInService.redeemCode(request.body.address, request.body.code, request.ip);
        return serializeSession(await sessionService.createSession(user));
    });

    server.get('/session', { onRequest, schema: { response } }, (request) => serializeSession(request.session));

    server.delete('/session', { onRequest }, async (request, reply) => {
        await sessionService.revokeSession(request.session);
        return reply.code(204).send();
    });

    server.delete('/account', { onRequest }, async (request, reply) => {
        await sessionService.deleteAccount(request.session);
        return reply.code(204).send();
    });
}
