import { pingDatabase } from '../repository/maintenance.js';

export async function registerStatusRoutes(server, { database }) {
    server.get('/health', { logLevel: 'warn' }, async () => {
        await pingDatabase(database);
        return { status: 'ok' };
    });

    server.get('/openapi.json', { schema: { hide: true } }, async () => server.swagger());
}
