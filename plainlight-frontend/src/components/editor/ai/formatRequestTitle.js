export function formatRequestTitle({ kind, prompt }) {
    return kind === 'imitate' ? 'Imitated photo' : `“${prompt}”`;
}
