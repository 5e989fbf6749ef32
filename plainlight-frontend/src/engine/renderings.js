// A stored edit keeps its look: its `renderingVersion` selects the constants that the one pipeline runs with. The
// constants of a released version never change.
export const RENDERINGS = {
    1: {
        highlightHeadroom: 0,
        highlightRecovery: { stops: 0.85, whiteProtection: 0.75, chromaGain: 0.6, overexposureFraction: 0 },
        isVignetteInSceneLight: false,
    },
    2: {
        highlightHeadroom: 0.6,
        highlightRecovery: { stops: 1.15, whiteProtection: 0.6, chromaGain: 0.15, overexposureFraction: 0.7 },
        isVignetteInSceneLight: true,
    },
};
