import { createSlice } from '@reduxjs/toolkit';

/** `copiedEdit` is null, or has the form that `createCopiedEdit` returns. */
const clipboardSlice = createSlice({
    name: 'clipboard',
    initialState: { copiedEdit: null },
    reducers: { setCopiedEdit: (state, action) => ({ copiedEdit: action.payload }) },
});

export const { setCopiedEdit } = clipboardSlice.actions;
export const selectCopiedEdit = (state) => state.clipboard.copiedEdit;
export default clipboardSlice.reducer;
