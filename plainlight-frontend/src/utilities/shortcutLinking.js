export const shortcutLinking = undefined;
