import { createSlice } from '@reduxjs/toolkit';

/** `copiedEdit` is `{edit, groups, photoSize}`, where `groups` are the keys of the parts to paste. */
const { actions, reducer, selectors } = createSlice({
    name: 'clipboard',
    initialState: { copiedEdit: null },
    reducers: { editCopied: (state, action) => ({ copiedEdit: action.payload }) },
    selectors: { selectCopiedEdit: (state) => state.copiedEdit },
});

export const { editCopied } = actions;
export const { selectCopiedEdit } = selectors;
export default reducer;
