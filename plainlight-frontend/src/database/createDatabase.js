import PQueue from 'p-queue';
import { MIGRATIONS } from './migrations';

async function openMigratedConnection(openDatabase) {
    const connection = await openDatabase();
    await connection.execAsync('PRAGMA foreign_keys = ON');
    const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
    for (let version = storedVersion; version < MIGRATIONS.length; version++) {
        await connection.withTransactionAsync(() =>
            connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
        );
    }
    return connection;
}

/** Returns expo-sqlite's query methods on a connection that is opened and migrated on first use. */
export function createDatabase({ openDatabase }) {
    // On a phone each query is several calls on a thread pool, so overlapping writes could commit out of order.
    const queryQueue = new PQueue({ concurrency: 1 });
    let connectionPromise = null;

    function getConnection() {
        connectionPromise ??= openMigratedConnection(openDatabase).catch((error) => {
            connectionPromise = null;
            throw error;
        });
        return connectionPromise;
    }

    function createQueryMethod(methodName) {
        return (...query) => queryQueue.add(async () => (await getConnection())[methodName](...query));
    }

    return {
        runAsync: createQueryMethod('runAsync'),
        getAllAsync: createQueryMethod('getAllAsync'),
        getFirstAsync: createQueryMethod('getFirstAsync'),
    };
}
