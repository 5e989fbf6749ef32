export default function presetsReducer(state = {}) {
    return state;
}
