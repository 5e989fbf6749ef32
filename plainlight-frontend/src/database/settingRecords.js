import { parseStoredJson } from '../utilities/parseStoredJson';

/** Returns only the settings that the user has changed. */
export async function readSettings(database) {
    const rows = await database.getAllAsync('SELECT key, value FROM settings');
    const entries = rows.map(({ key, value }) => [key, parseStoredJson(value)]);
    return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

export async function writeSettings(database, settings) {
    for (const [key, value] of Object.entries(settings)) {
        await database.runAsync('REPLACE INTO settings (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
    }
}
