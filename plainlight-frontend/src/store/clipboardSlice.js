import { createSlice } from '@reduxjs/toolkit';

/**
 * `copiedEdit` is what the user copied, and `previousEdit` is that of the last edited photo that the Editor left.
 * Each is null, or has the form that `createCopiedEdit` returns.
 */
const clipboardSlice = createSlice({
    name: 'clipboard',
    initialState: { copiedEdit: null, previousEdit: null },
    reducers: {
        setCopiedEdit: (state, { payload: copiedEdit }) => ({ ...state, copiedEdit }),
        setPreviousEdit: (state, { payload: previousEdit }) => ({ ...state, previousEdit }),
    },
});

export const { setCopiedEdit, setPreviousEdit } = clipboardSlice.actions;
export const selectCopiedEdit = (state) => state.clipboard.copiedEdit;
export const selectPreviousEdit = (state) => state.clipboard.previousEdit;
export default clipboardSlice.reducer;
