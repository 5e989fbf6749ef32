/** Keeps a white overlay line visible against a bright sky. */
export const OVERLAY_SHADOW = '0 0 2px rgba(0, 0, 0, 0.7)';
