export const loadLibrary = () => async () => {};
export default function libraryReducer(state = {}) {
    return state;
}
