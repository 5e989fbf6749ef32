// An AiRequest belongs to one account and one photo. It is answered once it has a plan. An imitation then stays
// 'pending' until the app has fitted that plan to `referenceImage`, a base64 JPEG.
import { createId } from '../utilities/createId';

const KEPT_ANSWER_COUNT = 5;

/**
 * Records a pending AiRequest and returns its id. A repeat of an unanswered request takes over its id, by which the
 * backend knows a retry.
 */
export async function startAiRequest(database, { userId, photoId, kind, prompt = null }) {
    const unansweredRow = await database.getFirstAsync(
        'SELECT id FROM ai_requests WHERE user_id = ? AND photo_id = ? AND kind = ? AND prompt IS ? AND plan IS NULL',
        [userId, photoId, kind, prompt],
    );
    const id = unansweredRow?.id ?? createId();
    await database.runAsync(
        `INSERT OR REPLACE INTO ai_requests (id, user_id, photo_id, kind, prompt, status, created_at)
         VALUES (?, ?, ?, ?, ?, 'pending', ?)`,
        [id, userId, photoId, kind, prompt, new Date().toISOString()],
    );
    return id;
}

/** Stores the answer of a started request, and deletes the photo's answers that are no longer among the latest. */
export async function saveAiAnswer(database, aiRequest) {
    const { id, userId, photoId, status, plan, masks, rationale, referenceImage = null } = aiRequest;
    await database.runAsync(
        'UPDATE ai_requests SET status = ?, plan = ?, masks = ?, rationale = ?, reference_image = ? WHERE id = ?',
        [status, JSON.stringify(plan), JSON.stringify(masks), rationale, referenceImage, id],
    );
    await database.runAsync(
        `DELETE FROM ai_requests WHERE id IN (
            SELECT id FROM ai_requests WHERE user_id = ? AND photo_id = ? AND plan IS NOT NULL
            ORDER BY created_at DESC, rowid DESC LIMIT -1 OFFSET ?
         )`,
        [userId, photoId, KEPT_ANSWER_COUNT],
    );
}

export async function markAiRequestFailed(database, id) {
    await database.runAsync("UPDATE ai_requests SET status = 'failed' WHERE id = ? AND plan IS NULL", [id]);
}

/** Returns an account's answered AiRequests for a photo, newest first. */
export async function listAnsweredAiRequests(database, { userId, photoId }) {
    const rows = await database.getAllAsync(
        `SELECT id, kind, prompt, status, plan, masks, rationale, reference_image AS referenceImage, created_at AS createdAt
         FROM ai_requests WHERE user_id = ? AND photo_id = ? AND plan IS NOT NULL
         ORDER BY created_at DESC, rowid DESC LIMIT ?`,
        [userId, photoId, KEPT_ANSWER_COUNT],
    );
    return rows.map((row) => ({ ...row, userId, photoId, plan: JSON.parse(row.plan), masks: JSON.parse(row.masks) }));
}

/** Deletes an account's AiRequests for one photo, or without `photoId` for all. */
export async function deleteAiRequests(database, { userId, photoId = null }) {
    await database.runAsync('DELETE FROM ai_requests WHERE user_id = ? AND photo_id = coalesce(?, photo_id)', [
        userId,
        photoId,
    ]);
}

/** Schema 1 recorded no account. Its requests go to `userId`, or are deleted if that is null. */
export async function assignUnownedAiRequests(database, userId) {
    await database.runAsync('UPDATE ai_requests SET user_id = ? WHERE user_id IS NULL', [userId]);
    await database.runAsync('DELETE FROM ai_requests WHERE user_id IS NULL');
}
