import { fileURLToPath } from 'node:url';
import noop from 'lodash/noop.js';
import { runner as runMigrations } from 'node-pg-migrate';
import { Pool } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const DATABASE_TIMEOUT_MS = 5000;
const MAIN_CONNECTION_COUNT = 8;

function getConnectionOptions(connectionString) {
    return { connectionString, connectionTimeoutMillis: DATABASE_TIMEOUT_MS };
}

/** Returns a pool of at most `connectionCount` connections. `onIdleError` receives errors of idle connections. */
export function createPool(connectionString, onIdleError, connectionCount) {
    const options = { ...getConnectionOptions(connectionString), query_timeout: DATABASE_TIMEOUT_MS };
    return new Pool({ ...options, max: connectionCount }).on('error', onIdleError);
}

/** Applies pending migrations and returns a connection pool. */
export async function openDatabase(connectionString, onIdleError) {
    await runMigrations({
        databaseUrl: getConnectionOptions(connectionString),
        dir: MIGRATIONS_DIRECTORY,
        direction: 'up',
        migrationsTable: 'migrations',
        // Instances that start together wait for the one that holds the lock.
        advisoryLockMode: 'wait',
        log: noop,
    });
    return createPool(connectionString, onIdleError, MAIN_CONNECTION_COUNT);
}
