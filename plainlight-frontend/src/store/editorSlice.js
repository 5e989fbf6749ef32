export default function editorReducer(state = {}) {
    return state;
}
