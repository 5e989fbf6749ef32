import { createSelector, createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { getCurrentEdit, moveCursor, pushStep } from '../edits/editStack';

/** `stack` is the edit stack that the Editor last opened, and `savedStack` is that photo's stack as last saved. */
const editorSlice = createSlice({
    name: 'editor',
    initialState: { stack: null, savedStack: null },
    reducers: {
        setStacks: (state, { payload }) => ({ ...state, ...payload }),
    },
});

const { setStacks } = editorSlice.actions;

const selectSavedStack = (state) => state.editor.savedStack;
export const selectStack = (state) => state.editor.stack;
export const selectEdit = createSelector([selectStack], getCurrentEdit);
export const selectHasUnsavedChanges = createSelector(
    [selectEdit, selectSavedStack],
    (edit, savedStack) => !isEqual(edit, getCurrentEdit(savedStack)),
);

/** Loads the draft of `photo`, or its saved stack if it has no draft. */
export function loadStack(photo) {
    return async (dispatch, getState, { library }) => {
        if (photo.format === 'raw') {
            // Preparing a RAW photo decides its initial edit.
            await library.waitUntilReady(photo.id);
        }
        const [savedStack, draft] = await Promise.all([library.loadEditStack(photo), library.loadDraft(photo.id)]);
        dispatch(setStacks({ stack: draft ?? savedStack, savedStack }));
        return { isDraftRestored: selectHasUnsavedChanges(getState()) };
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
        dispatch(setStacks({ savedStack: stack }));
    };
}

export function discardChanges() {
    return (dispatch, getState, { library }) => library.discardDraft(selectStack(getState()).photoId);
}

export default editorSlice.reducer;
