import { createSlice } from '@reduxjs/toolkit';

/** `copiedEdit` is `{edit, groups, photoSize}`, where `groups` are the keys of the parts to paste. */
const clipboardSlice = createSlice({
    name: 'clipboard',
    initialState: { copiedEdit: null },
    reducers: { setCopiedEdit: (state, action) => ({ copiedEdit: action.payload }) },
});

export const { setCopiedEdit } = clipboardSlice.actions;
export const selectCopiedEdit = (state) => state.clipboard.copiedEdit;
export default clipboardSlice.reducer;
