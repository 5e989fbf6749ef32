import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

export const DATABASE_NAME = 'plainlight.db';
const DAMAGED_DATABASE_NAME = 'plainlight-damaged.db';

export function openDatabase() {
    // On Android a second call would share the connection, which closes when either result is garbage-collected.
    return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}

/** Renames the closed database, replacing any that was quarantined before. */
export async function quarantineDatabase() {
    // expo-sqlite gives its directory as a path, not a URI.
    const getFile = (name) => new File(`file://${defaultDatabaseDirectory}`, name);
    await getFile(DATABASE_NAME).move(getFile(DAMAGED_DATABASE_NAME), { overwrite: true });
}
