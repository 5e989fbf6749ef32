export const restoreSession = () => async () => {};
export default function sessionReducer(state = {}) {
    return state;
}
