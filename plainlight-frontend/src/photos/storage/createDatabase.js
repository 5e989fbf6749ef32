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
    let connectionPromise = null;

    function getConnection() {
        connectionPromise ??= openMigratedConnection(openDatabase).catch((error) => {
            connectionPromise = null;
            throw error;
        });
        return connectionPromise;
    }

    return {
        runAsync: async (...query) => (await getConnection()).runAsync(...query),
        getAllAsync: async (...query) => (await getConnection()).getAllAsync(...query),
        getFirstAsync: async (...query) => (await getConnection()).getFirstAsync(...query),
    };
}
