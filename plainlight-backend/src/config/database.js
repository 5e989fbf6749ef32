import { fileURLToPath } from 'node:url';
import noop from 'lodash/noop.js';
import { runner as runMigrations } from 'node-pg-migrate';
import { Pool } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const DATABASE_TIMEOUT_MS = 5000;

/** Applies pending migrations and returns a connection pool. `onIdleError` receives errors of idle connections. */
export async function openDatabase(connectionString, onIdleError) {
    const connection = { connectionString, connectionTimeoutMillis: DATABASE_TIMEOUT_MS };
    await runMigrations({
        databaseUrl: connection,
        dir: MIGRATIONS_DIRECTORY,
        direction: 'up',
        migrationsTable: 'migrations',
        // Instances that start together wait for the one that holds the lock.
        advisoryLockMode: 'wait',
        log: noop,
    });
    return new Pool({ ...connection, query_timeout: DATABASE_TIMEOUT_MS }).on('error', onIdleError);
}
