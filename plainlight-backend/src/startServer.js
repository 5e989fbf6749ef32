import { buildServer } from './buildServer.js';

function stopServer(fastify) {
    // Otherwise the connection of a request in progress idles for 72 s after its response, and delays the exit.
    fastify.server.keepAliveTimeout = 1;
    return fastify.close();
}

/** Builds the server, listens, and on SIGINT or SIGTERM completes the requests in progress before exiting. */
export async function startServer(dependencies) {
    const server = await buildServer(dependencies);
    for (const signalName of ['SIGINT', 'SIGTERM']) {
        process.once(signalName, () => stopServer(server));
    }
    await server.listen({ host: dependencies.settings.HOST, port: dependencies.settings.PORT });
}
