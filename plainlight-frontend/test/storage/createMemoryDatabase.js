import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import initializeSqlJs from 'sql.js';

/** In-memory SQLite. Each call of the returned `openDatabase` adapter reopens the same data, as a new launch does. */
export async function createMemoryDatabase(initialBytes) {
    const { Database } = await initializeSqlJs();
    let database = new Database(initialBytes?.slice());

    async function getAllAsync(sql, parameters) {
        const [{ columns, values } = { values: [] }] = database.exec(sql, parameters);
        return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    }

    async function withTransactionAsync(runStatements) {
        database.run('BEGIN');
        try {
            await runStatements();
            database.run('COMMIT');
        } catch (error) {
            database.run('ROLLBACK');
            throw error;
        }
    }

    async function openDatabase() {
        // sql.js cannot export a database whose schema is damaged, and nothing can have changed such a one.
        const bytes = attempt(() => database.export());
        if (!isError(bytes)) {
            database.close();
        }
        database = new Database(isError(bytes) ? initialBytes.slice() : bytes);
        return {
            execAsync: getAllAsync,
            runAsync: getAllAsync,
            getAllAsync,
            getFirstAsync: async (sql, parameters) => (await getAllAsync(sql, parameters))[0] ?? null,
            withTransactionAsync,
            closeAsync: async () => {},
        };
    }

    async function deleteDatabase() {
        database.close();
        database = new Database();
    }

    return { openDatabase, deleteDatabase, exportBytes: () => database.export() };
}
