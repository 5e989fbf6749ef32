import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'plainlight.db';

export function openDatabase() {
    // On Android a second call would share the connection, which closes when either result is garbage-collected.
    return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}

/** The connection must be closed first. */
export function deleteDatabase() {
    return deleteDatabaseAsync(DATABASE_NAME);
}
