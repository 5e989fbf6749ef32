// A draft is a snapshot of the stack and a journal of the steps since, one JSON entry a line. Rewriting the snapshot
// after every gesture would make each brush stroke cost as much as all the earlier ones.
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import noop from 'lodash/noop';
import takeWhile from 'lodash/takeWhile';
import { applyStackChange, findStackChange } from '../../edits/editStack';
import { inspectEditStack } from '../../edits/parseEditStack';
import { encodeText } from '../../utilities/bytes';
import { parseStoredJson } from '../../utilities/parseStoredJson';
import { readJsonFile, removeJsonFile, writeJsonFile } from './jsonFiles';
import {
    DRAFT_MARKERS_DIRECTORY,
    getDraftJournalPath,
    getDraftMarkerPath,
    getDraftPath,
    keepDamagedText,
} from './photoFiles';

/** Returns `{stack, isIntact}`: `snapshot` after the usable entries of the journal `text`. */
function replayJournal(snapshot, text) {
    const lines = text.split('\n');
    const entries = takeWhile(lines.map(parseStoredJson));
    // The last line is empty, or was truncated by a crash.
    const areLinesIntact = entries.length >= lines.length - 1;
    // A crash can leave the journal of an earlier snapshot.
    if (entries[0]?.previousUpdatedAt !== snapshot.updatedAt) {
        return { stack: snapshot, isIntact: areLinesIntact };
    }
    const replayedStack = attempt(() => entries.reduce(applyStackChange, snapshot));
    if (isError(replayedStack)) {
        return { stack: snapshot, isIntact: false };
    }
    // The journal's steps have yet to pass the schema and the version check.
    const { stack = snapshot, isIntact } = inspectEditStack(JSON.stringify(replayedStack));
    return { stack, isIntact: isIntact && areLinesIntact };
}

/** Resolves to `{stack, damagedTexts}`, where `stack` is null without a usable snapshot. */
async function inspectDraft(files, photoId, photo) {
    const damagedTexts = [];

    function parseSnapshot(text) {
        const { stack, isIntact } = inspectEditStack(text, photo);
        if (!isIntact) {
            damagedTexts.push(text);
        }
        return stack;
    }

    const snapshot = await readJsonFile(files, getDraftPath(photoId), parseSnapshot);
    const journalPath = getDraftJournalPath(photoId);
    if (!snapshot || !(await files.exists(journalPath))) {
        return { stack: snapshot ?? null, damagedTexts };
    }
    const journalText = await files.readText(journalPath);
    const { stack, isIntact } = replayJournal(snapshot, journalText);
    return { stack, damagedTexts: isIntact ? damagedTexts : [...damagedTexts, journalText] };
}

/** The caller runs the operations one at a time. `reportDamage(photoId)` is awaited before a draft is repaired. */
export function createDraftFiles(files, reportDamage = noop) {
    // Null unless the last write succeeded, so nothing is appended after a partial line.
    let lastWrittenStack = null;

    async function repairDraft(photoId, { stack, damagedTexts }) {
        await Promise.all(damagedTexts.map((text) => keepDamagedText(files, photoId, text)));
        await reportDamage(photoId);
        await (stack ? writeDraft(stack) : removeDraft(photoId));
    }

    /** `photo` is the record, by which a format 1 draft is migrated. A damaged draft is replaced by what is left of it. */
    async function readDraft(photoId, photo) {
        const draft = await inspectDraft(files, photoId, photo);
        if (draft.damagedTexts.length > 0) {
            // On a full disk the draft still opens, and the next read repeats the repair.
            await repairDraft(photoId, draft).catch(noop);
        }
        return draft.stack;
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
