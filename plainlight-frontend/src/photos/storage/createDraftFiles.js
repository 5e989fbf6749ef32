// A draft is a snapshot of the stack and a journal of the steps since, one JSON entry a line. Rewriting the snapshot
// after every gesture would make each brush stroke cost as much as all the earlier ones.
import takeWhile from 'lodash/takeWhile';
import { applyStackChange, findStackChange } from '../../edits/editStack';
import { parseEditStack } from '../../edits/parseEditStack';
import { encodeText } from '../../utilities/bytes';
import { parseStoredJson } from '../../utilities/parseStoredJson';
import { readJsonFile, removeJsonFile, writeJsonFile } from './jsonFiles';
import { DRAFT_MARKERS_DIRECTORY, getDraftJournalPath, getDraftMarkerPath, getDraftPath } from './photoFiles';

/** The caller runs the operations one at a time. */
export function createDraftFiles(files) {
    // Null unless the last write succeeded, so nothing is appended after a partial line.
    let lastWrittenStack = null;

    async function readJournal(snapshot) {
        const path = getDraftJournalPath(snapshot.photoId);
        const lines = (await files.exists(path)) ? (await files.readText(path)).split('\n') : [];
        const entries = takeWhile(lines.map(parseStoredJson));
        // A crash can leave the journal of an earlier snapshot.
        return entries[0]?.previousUpdatedAt === snapshot.updatedAt ? entries : [];
    }

    /** `photo` is the record, by which a format 1 draft is migrated. */
    async function readDraft(photoId, photo) {
        const snapshot = await readJsonFile(files, getDraftPath(photoId), (text) => parseEditStack(text, photo));
        if (!snapshot) {
            return null;
        }
        const stack = (await readJournal(snapshot)).reduce(applyStackChange, snapshot);
        // The journal's steps have yet to pass the schema and the version check.
        return parseEditStack(JSON.stringify(stack)) ?? snapshot;
    }

    async function writeDraft(stack) {
        const previousStack = lastWrittenStack;
        const change = previousStack && findStackChange(previousStack, stack);
        const journalPath = getDraftJournalPath(stack.photoId);
        lastWrittenStack = null;
        if (change) {
            const entry = { ...change, previousUpdatedAt: previousStack.updatedAt };
            await files.appendBytes(journalPath, encodeText(`${JSON.stringify(entry)}\n`));
        } else {
            await files.writeText(getDraftMarkerPath(stack.photoId), '');
            await writeJsonFile(files, getDraftPath(stack.photoId), stack);
            await files.remove(journalPath);
        }
        lastWrittenStack = stack;
    }

    async function removeDraft(photoId) {
        lastWrittenStack = null;
        await removeJsonFile(files, getDraftPath(photoId));
        await files.remove(getDraftJournalPath(photoId));
        await files.remove(getDraftMarkerPath(photoId));
    }

    return { readDraft, writeDraft, removeDraft, listDraftIds: () => files.list(DRAFT_MARKERS_DIRECTORY) };
}
