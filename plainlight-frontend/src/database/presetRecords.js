import { sanitizeParams } from 'plainlight-params';
import { parseStoredJson } from '../utilities/parseStoredJson';

/** Returns the user's presets. A row with unparseable `params` reads as empty, so it cannot hide the others. */
export async function listPresetRecords(database) {
    const rows = await database.getAllAsync('SELECT id, name, params FROM presets');
    return rows.map(({ id, name, params }) => ({ id, name, params: sanitizeParams(parseStoredJson(params)) }));
}

export function writePresetRecord(database, { id, name, params }) {
    return database.runAsync(
        `INSERT INTO presets (id, name, params, created_at) VALUES (?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET name = excluded.name`,
        [id, name, JSON.stringify(params), new Date().toISOString()],
    );
}

export function deletePresetRecord(database, id) {
    return database.runAsync('DELETE FROM presets WHERE id = ?', [id]);
}
