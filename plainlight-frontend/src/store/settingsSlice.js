export const loadSettings = () => async () => {};
export default function settingsReducer(state = {}) {
    return state;
}
