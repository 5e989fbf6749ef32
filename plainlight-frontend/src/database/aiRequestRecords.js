import { createId } from '../utilities/createId';

const RECENT_REQUEST_COUNT = 5;

/** Records a pending AiRequest and returns its id. */
export async function insertAiRequest(database, { photoId, kind, prompt = null }) {
    const id = createId();
    await database.runAsync(
        "INSERT INTO ai_requests (id, photo_id, kind, prompt, status, created_at) VALUES (?, ?, ?, ?, 'pending', ?)",
        [id, photoId, kind, prompt, new Date().toISOString()],
    );
    return id;
}

export async function markAiRequestDone(database, id, { plan, rationale }) {
    await database.runAsync("UPDATE ai_requests SET status = 'done', plan = ?, rationale = ? WHERE id = ?", [
        JSON.stringify(plan),
        rationale,
        id,
    ]);
}

export async function markAiRequestFailed(database, id) {
    await database.runAsync("UPDATE ai_requests SET status = 'failed' WHERE id = ?", [id]);
}

/** Returns the photo's latest successful AiRequests, newest first. */
export async function listDoneAiRequests(database, photoId) {
    const rows = await database.getAllAsync(
        `SELECT id, kind, prompt, plan, rationale FROM ai_requests
         WHERE photo_id = ? AND status = 'done' ORDER BY created_at DESC LIMIT ?`,
        [photoId, RECENT_REQUEST_COUNT],
    );
    return rows.map((row) => ({ ...row, plan: JSON.parse(row.plan) }));
}
