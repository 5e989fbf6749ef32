import { pingDatabase } from '../repository/maintenance.js';
import { ApiError } from '../service/ApiError.js';

export async function registerStatusRoutes(server, { database }) {
    server.get('/health', { logLevel: 'warn' }, async () => {
        await pingDatabase(database).catch((error) => {
            throw new ApiError('database-unavailable', error.message);
        });
        return { status: 'ok' };
    });

    server.get('/openapi.json', { schema: { hide: true } }, async () => server.swagger());
}
