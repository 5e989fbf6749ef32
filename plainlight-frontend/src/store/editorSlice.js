import { createSelector, createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { isEdited } from '../edits/edit';
import { getCurrentEdit, moveCursor, pushStep } from '../edits/editStack';
import { createCopiedEdit } from '../edits/pasteChanges';
import { needsRatioCrop } from '../photos/library/aspectRatio';
import { setPreviousEdit } from './clipboardSlice';
import { selectPhotoById } from './librarySlice';

/**
 * `stack` is the edit stack that the Editor last opened, and `savedStack` is that photo's stack as last saved.
 * `failedSavesById` holds both for each photo whose save failed after the Editor left it, since on a full disk the
 * photo has no draft either.
 */
const editorSlice = createSlice({
    name: 'editor',
    initialState: { stack: null, savedStack: null, failedSavesById: {} },
    reducers: {
        setStacks: (state, { payload }) => ({ ...state, ...payload }),
        openStacks(state, { payload: stacks }) {
            Object.assign(state, stacks);
            delete state.failedSavesById[stacks.stack.photoId];
        },
        recordFailedSave(state, { payload: stacks }) {
            state.failedSavesById[stacks.stack.photoId] = stacks;
        },
    },
});

const { recordFailedSave, setStacks } = editorSlice.actions;
export const { openStacks } = editorSlice.actions;

export const selectStacks = (state) => state.editor;
const selectSavedStack = (state) => state.editor.savedStack;
export const selectStack = (state) => state.editor.stack;
export const selectEdit = createSelector([selectStack], getCurrentEdit);
export const selectHasUnsavedChanges = createSelector(
    [selectEdit, selectSavedStack],
    (edit, savedStack) => !isEqual(edit, getCurrentEdit(savedStack)),
);

/** Resolves to the payload of `openStacks`, whose `stack` is the draft of `photo` if it has one. */
export function readStacks(photo) {
    return async (dispatch, getState, { library }) => {
        if (photo.format === 'raw' || (photo.isHdr && needsRatioCrop(photo))) {
            // Preparation decides the initial edit of a RAW photo, and of an HDR shot that may have to stay uncropped.
            await library.waitUntilReady(photo.id);
        }
        const [savedStack, draft] = await Promise.all([library.loadEditStack(photo), library.loadDraft(photo.id)]);
        const failedSave = getState().editor.failedSavesById[photo.id];
        // A batch edit since the failure supersedes it.
        if (failedSave && isEqual(getCurrentEdit(failedSave.savedStack), getCurrentEdit(savedStack))) {
            return failedSave;
        }
        return { stack: draft ?? savedStack, savedStack };
    };
}

/** Changes the store synchronously. The promise settles once the draft is on disk. */
function updateDraft(transformStack) {
    return async (dispatch, getState, { library }) => {
        const previousStack = selectStack(getState());
        const stack = transformStack(previousStack);
        if (stack !== previousStack) {
            dispatch(setStacks({ stack }));
            await library.saveDraft(stack);
        }
    };
}

export function commitStep(changes, { kind, note }) {
    return updateDraft((stack) => pushStep(stack, changes, { kind, note }));
}

export function moveToCursor(cursor) {
    return updateDraft((stack) => moveCursor(stack, cursor));
}

export function saveChanges() {
    return async (dispatch, getState, { library }) => {
        const { stack, savedStack } = selectStacks(getState());
        const isPhotoOpen = () => selectStack(getState()).photoId === stack.photoId;
        try {
            await library.saveEditStack(stack);
        } catch (error) {
            if (!isPhotoOpen()) {
                dispatch(recordFailedSave({ stack, savedStack }));
            }
            throw error;
        }
        await library.discardDraft(stack.photoId);
        if (isPhotoOpen()) {
            dispatch(setStacks({ savedStack: stack }));
        }
    };
}

/** Takes the stacks of a photo from before `saveChanges`. Its changes become unsaved again, so none is lost. */
export function revertSave({ stack, savedStack }) {
    return async (dispatch, getState, { library }) => {
        await library.saveDraft(stack);
        await library.saveEditStack({ ...savedStack, updatedAt: new Date().toISOString() });
    };
}

/** Offers the open photo's edit, if it has one, to the next photo as "Previous edit". */
export function rememberEdit() {
    return (dispatch, getState) => {
        const photo = selectPhotoById(getState(), selectStack(getState()).photoId);
        const edit = selectEdit(getState());
        if (isEdited(edit, photo)) {
            dispatch(setPreviousEdit(createCopiedEdit(photo, edit)));
        }
    };
}

export function discardChanges() {
    return (dispatch, getState, { library }) => library.discardDraft(selectStack(getState()).photoId);
}

export default editorSlice.reducer;
