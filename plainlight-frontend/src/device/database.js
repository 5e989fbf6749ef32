import { openDatabaseAsync } from 'expo-sqlite';

export function openDatabase() {
    // On Android a second call would share the connection, which closes when either result is garbage-collected.
    return openDatabaseAsync('plainlight.db', { useNewConnection: true });
}
