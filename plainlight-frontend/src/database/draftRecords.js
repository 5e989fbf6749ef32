/** Returns the drafts of `photoIds` as `{photoId, text}`, where `text` is the edit stack's JSON. */
export function listDraftRecords(database, photoIds) {
    return database.getAllAsync(
        'SELECT photo_id AS photoId, stack AS text FROM drafts WHERE photo_id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(photoIds)],
    );
}

export function writeDraftRecord(database, stack) {
    const parameters = [stack.photoId, JSON.stringify(stack)];
    return database.runAsync('REPLACE INTO drafts (photo_id, stack) VALUES (?, ?)', parameters);
}

export function deleteDraftRecord(database, photoId) {
    return database.runAsync('DELETE FROM drafts WHERE photo_id = ?', [photoId]);
}
