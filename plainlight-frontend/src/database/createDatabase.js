import noop from 'lodash/noop';
import PQueue from 'p-queue';
import { MIGRATIONS } from './migrations';

// SQLite's messages for failures that say nothing about the file's content.
const TRANSIENT_ERROR_PATTERN = /locked|disk is full|I\/O error|out of memory|unable to open/;
// Holds the whole listing index of 100,000 photos, which a search scans.
const CACHE_KIBIBYTES = 32 * 1024;

/** Thrown by a query that reads back something the app cannot have written. */
export class DamagedDatabaseError extends Error {
    name = 'DamagedDatabaseError';
}

async function isDamaged(connection) {
    try {
        const { integrity_check: result } = await connection.getFirstAsync('PRAGMA integrity_check(1)');
        return result !== 'ok';
    } catch (error) {
        return !TRANSIENT_ERROR_PATTERN.test(error.message);
    }
}

async function assertIntegrity(connection) {
    if (await isDamaged(connection)) {
        throw new DamagedDatabaseError('PRAGMA integrity_check failed');
    }
}

async function migrateSchema(connection, files) {
    // Without secure_delete, the locations and prompts of deleted rows would stay in the file's free pages.
    await connection.execAsync(
        `PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cache_size = -${CACHE_KIBIBYTES};`,
    );
    const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
    for (let version = storedVersion; version < MIGRATIONS.length; version++) {
        const { writeFiles, sql } = MIGRATIONS[version];
        await writeFiles?.(connection, files);
        await connection.withTransactionAsync(() =>
            connection.execAsync(`${sql} PRAGMA user_version = ${version + 1};`),
        );
    }
}

/**
 * Returns expo-sqlite's query methods on a connection that is opened and migrated on first use. The database only
 * indexes files, so a query that finds it damaged deletes it, waits for a rebuild, and runs again.
 */
export function createDatabase({ files, openDatabase, deleteDatabase }) {
    // On a phone each query is several calls on a thread pool, so overlapping writes could commit out of order.
    const queryQueue = new PQueue({ concurrency: 1 });
    let session = null;
    let rebuildIndex = noop;

    async function getMigratedConnection() {
        session ??= { connection: await openDatabase(), isMigrated: false, isIndexed: false };
        if (!session.isMigrated) {
            await migrateSchema(session.connection, files);
            session.isMigrated = true;
        }
        return session.connection;
    }

    async function getIndexedConnection() {
        const connection = await getMigratedConnection();
        if (!session.isIndexed) {
            const { is_complete: isComplete } = await connection.getFirstAsync('SELECT is_complete FROM index_state');
            if (!isComplete) {
                await rebuildIndex(connection);
                await connection.runAsync('UPDATE index_state SET is_complete = 1');
            }
            session.isIndexed = true;
        }
        return connection;
    }

    async function runWithRecovery(runTask) {
        try {
            return await runTask();
        } catch (error) {
            if (!session || !(error.name === 'DamagedDatabaseError' || (await isDamaged(session.connection)))) {
                throw error;
            }
            console.warn('The database is damaged, and will be rebuilt', error);
            const { connection } = session;
            session = null;
            await connection.closeAsync();
            await deleteDatabase();
            return runTask();
        }
    }

    /** Resolves to `query(connection)`, while no other query runs. It is called again after a rebuild. */
    function runQuery(query) {
        return queryQueue.add(() => runWithRecovery(async () => query(await getIndexedConnection())));
    }

    function createQueryMethod(methodName) {
        return (...parameters) => runQuery((connection) => connection[methodName](...parameters));
    }

    return {
        runQuery,
        runAsync: createQueryMethod('runAsync'),
        getAllAsync: createQueryMethod('getAllAsync'),
        getFirstAsync: createQueryMethod('getFirstAsync'),
        /** Reads the whole file, to find damage that gives wrong rows instead of an error. */
        checkIntegrity: () => runQuery(assertIntegrity),
        /** A migration can write files, so their readers wait for this. It does not wait for a rebuild. */
        async waitUntilMigrated() {
            if (!session?.isMigrated) {
                await queryQueue.add(() => runWithRecovery(getMigratedConnection));
            }
        },
        /** `builder(connection)` fills a new database from the files, before any other query runs. */
        setIndexBuilder(builder) {
            rebuildIndex = builder;
        },
    };
}
