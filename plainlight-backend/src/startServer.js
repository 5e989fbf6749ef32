import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { openDatabase } from './config/database.js';
import { registerAuthRoutes } from './controller/authRoutes.js';
import { registerPlanRoutes } from './controller/planRoutes.js';
import { registerStatusRoutes } from './controller/statusRoutes.js';
import { handleError, handleUnknownRoute } from './dto/apiErrors.js';
import { deleteExpiredRows } from './repository/maintenance.js';
import { createPlanService } from './service/plan/planService.js';
import { createQuotaService } from './service/quotaService.js';
import { createSessionService } from './service/sessionService.js';
import { createSignInService } from './service/signInService.js';

const DEFAULT_BODY_LIMIT_BYTES = 4096;
const UPLOAD_TIMEOUT_MS = 30_000;
const CLEANUP_INTERVAL_MS = 10 * 60_000;

async function buildServer({ settings, mailSender, smsSender, visionModel }) {
    const server = Fastify({
        logger: { level: settings.LOG_LEVEL },
        bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
        requestTimeout: UPLOAD_TIMEOUT_MS,
        trustProxy: settings.TRUST_PROXY,
    });
    server.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
    server.setErrorHandler(handleError).setNotFoundHandler(handleUnknownRoute);
    await server.register(helmet);
    await server.register(cors, { origin: settings.CORS_ORIGIN ?? false, methods: ['GET', 'POST', 'DELETE'] });
    await server.register(swagger, {
        openapi: { info: { title: 'Plainlight', version: '1' } },
        transform: jsonSchemaTransform,
    });

    const logDatabaseError = (error) => server.log.error(`Database error: ${error.message}`);
    const database = await openDatabase(settings.DATABASE_URL, logDatabaseError);
    const cleanupTimer = setInterval(() => deleteExpiredRows(database).catch(logDatabaseError), CLEANUP_INTERVAL_MS);
    server.addHook('onClose', async () => {
        clearInterval(cleanupTimer);
        await database.end();
    });

    const signInService = createSignInService({ settings, database, mailSender, smsSender });
    const sessionService = await createSessionService({ settings, database });
    const quotaService = createQuotaService({ settings, database });
    const planService = createPlanService({ settings, quotaService, visionModel });

    server.decorateRequest('session', null);
    server.decorate('authenticateRequest', async (request) => {
        const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
        request.session = await sessionService.verifyToken(token);
    });
    await server.register(registerAuthRoutes, { prefix: '/auth', signInService, sessionService, quotaService });
    await server.register(registerPlanRoutes, { prefix: '/ai', planService });
    await server.register(registerStatusRoutes, { database });
    return server;
}

function stopServer(fastify) {
    // Otherwise the connection of a request in progress idles for 72 s after its response, and delays the exit.
    fastify.server.keepAliveTimeout = 1;
    return fastify.close();
}

/**
 * Listens, and on SIGINT or SIGTERM completes the requests in progress before exiting. `dependencies` holds
 * `settings`, `mailSender`, `smsSender` (null disables phone sign-in) and `visionModel`, as `client/` defines them.
 */
export async function startServer(dependencies) {
    const server = await buildServer(dependencies);
    for (const signalName of ['SIGINT', 'SIGTERM']) {
        process.once(signalName, () => stopServer(server));
    }
    await server.listen({ host: dependencies.settings.HOST, port: dependencies.settings.PORT });
}
