import { createSelector, createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { isEdited } from '../edits/edit';
import { getCurrentEdit, moveCursor, pushStep } from '../edits/editStack';
import { createCopiedEdit } from '../edits/pasteChanges';
import { setPreviousEdit } from './clipboardSlice';
import { selectPhotoById } from './librarySlice';

/** `stack` is the edit stack that the Editor last opened, and `savedStack` is that photo's stack as last saved. */
const editorSlice = createSlice({
    name: 'editor',
    initialState: { stack: null, savedStack: null },
    reducers: {
        setStacks: (state, { payload }) => ({ ...state, ...payload }),
    },
});

export const { setStacks } = editorSlice.actions;

export const selectStacks = (state) => state.editor;
const selectSavedStack = (state) => state.editor.savedStack;
export const selectStack = (state) => state.editor.stack;
export const selectEdit = createSelector([selectStack], getCurrentEdit);
export const selectHasUnsavedChanges = createSelector(
    [selectEdit, selectSavedStack],
    (edit, savedStack) => !isEqual(edit, getCurrentEdit(savedStack)),
);

/** Resolves to the payload of `setStacks`, whose `stack` is the draft of `photo` if it has one. */
export function readStacks(photo) {
    return async (dispatch, getState, { library }) => {
        if (photo.format === 'raw') {
            // Preparing a RAW photo decides its initial edit.
            await library.waitUntilReady(photo.id);
        }
        const [savedStack, draft] = await Promise.all([library.loadEditStack(photo), library.loadDraft(photo.id)]);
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
        const stack = selectStack(getState());
        await library.saveEditStack(stack);
        await library.discardDraft(stack.photoId);
        if (selectStack(getState()).photoId === stack.photoId) {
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
