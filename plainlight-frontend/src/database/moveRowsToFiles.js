// Part of the migration to schema 3, so it keeps its own copy of the paths and the formats of that release.
import { parseStoredJson } from '../utilities/parseStoredJson';

async function copySettings(connection, files) {
    const rows = await connection.getAllAsync('SELECT key, value FROM settings');
    // A database that replaces a damaged one is migrated too, and its empty tables must not overwrite the files.
    if (rows.length > 0) {
        const settings = Object.fromEntries(rows.map(({ key, value }) => [key, parseStoredJson(value)]));
        await files.writeText('settings.json', JSON.stringify(settings));
    }
}

async function copyPresets(connection, files) {
    const rows = await connection.getAllAsync('SELECT id, name, params FROM presets');
    if (rows.length > 0) {
        const presets = rows.map((row) => ({ ...row, params: parseStoredJson(row.params) ?? {} }));
        await files.writeText('presets.json', JSON.stringify(presets));
    }
}

async function copyDrafts(connection, files) {
    for (const { id, stack } of await connection.getAllAsync('SELECT photo_id AS id, stack FROM drafts')) {
        await files.writeText(`drafts/${id}`, '');
        await files.writeText(`photos/${id}/draft.json`, stack);
    }
}

/** The other records can be rebuilt from their directories, so their files are written later, in the background. */
async function copyMarkedRecords(connection, files) {
    const rows = await connection.getAllAsync(
        `SELECT id, record FROM photos
         WHERE CASE WHEN json_valid(record) THEN record ->> 'favorite' OR record ->> 'state' != 'active' END`,
    );
    for (const { id, record } of rows) {
        await files.writeText(`photos/${id}/record.json`, record);
    }
}

/** Copies to files what only the database held. A table that is damaged does not keep the others from being copied. */
export async function moveRowsToFiles(connection, files) {
    const errors = [];
    for (const copyRows of [copySettings, copyPresets, copyDrafts, copyMarkedRecords]) {
        await copyRows(connection, files).catch((error) => errors.push(error));
    }
    if (errors.length > 0) {
        throw errors[0];
    }
}
