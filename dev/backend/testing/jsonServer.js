const { once } = require('node:events');
const http = require('node:http');

/**
 * Starts an HTTP server on a free loopback port. `server.handler({path, headers, body}, response)` answers each
 * request; `reset()` restores `defaultHandler` and clears `requestCount` and `lastRequest`.
 */
async function startJsonServer(defaultHandler) {
    const httpServer = http.createServer(async (request, response) => {
        const body = JSON.parse(Buffer.concat(await request.toArray()));
        server.lastRequest = { path: request.url, headers: request.headers, body };
        server.requestCount += 1;
        server.handler(server.lastRequest, response);
    });
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    const server = {
        url: `http://127.0.0.1:${httpServer.address().port}`,
        reset: () => Object.assign(server, { handler: defaultHandler, requestCount: 0, lastRequest: null }),
        /** Leaves requests unanswered, and resolves to the response object of the first. */
        holdRequests: () =>
            new Promise((resolve) => {
                server.handler = (request, response) => resolve(response);
            }),
        close: () => httpServer.close().closeAllConnections(),
    };
    return server.reset();
}

module.exports = { startJsonServer };
