import { fileURLToPath } from 'node:url';
import noop from 'lodash/noop.js';
import { runner as runMigrations } from 'node-pg-migrate';
import { DatabaseError, Pool } from 'pg';
import { ApiError } from '../dto/apiErrors.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const DATABASE_TIMEOUT_MS = 5000;
const MAX_CONNECTION_COUNT = 10;
// The SQLSTATE classes of a server that refuses the connection, lacks resources or is shutting down, and the code of
// one that has become a read-only standby.
const OUTAGE_SQLSTATE_PATTERN = /^(08|28|3D|53|55|57|58|25006)/;

// An error that PostgreSQL did not send is a network error or a timeout.
function throwQueryError(error) {
    const isOutage = !(error instanceof DatabaseError) || OUTAGE_SQLSTATE_PATTERN.test(error.code);
    throw isOutage
        ? new ApiError('database-unavailable', `The database failed: ${error.message || error.code}`)
        : error;
}

function createQueryFunction(connection) {
    return (...query) => connection.query(...query).catch(throwQueryError);
}

/**
 * Applies pending migrations and returns `{query, runTransaction, end}` on a connection pool. During an outage, queries
 * reject with the ApiError 'database-unavailable'. `onIdleError` receives the errors of idle connections.
 */
export async function openDatabase(connectionString, onIdleError) {
    const connectionOptions = { connectionString, connectionTimeoutMillis: DATABASE_TIMEOUT_MS };
    await runMigrations({
        databaseUrl: connectionOptions,
        dir: MIGRATIONS_DIRECTORY,
        direction: 'up',
        migrationsTable: 'migrations',
        // Instances that start together wait for the one that holds the lock.
        advisoryLockMode: 'wait',
        log: noop,
    });
    const pool = new Pool({ ...connectionOptions, query_timeout: DATABASE_TIMEOUT_MS, max: MAX_CONNECTION_COUNT });
    pool.on('error', onIdleError);
    // A connection that breaks inside a transaction emits an error, and also rejects its queries.
    pool.on('connect', (client) => client.on('error', noop));

    /** Resolves to the result of `task({query})`, whose queries commit together. */
    async function runTransaction(task) {
        const client = await pool.connect().catch(throwQueryError);
        const query = createQueryFunction(client);
        try {
            await query('BEGIN');
            const result = await task({ query });
            await query('COMMIT');
            client.release();
            return result;
        } catch (error) {
            // Closing the connection rolls the transaction back.
            client.release(error);
            throw error;
        }
    }

    return { query: createQueryFunction(pool), runTransaction, end: () => pool.end() };
}
