// A stored edit keeps its look: its `renderingVersion` selects the constants that the one pipeline runs with. The
// constants of a released version never change.
// - `highlightHeadroom`: how far above 1 the white of a rendered photo lies in scene light.
// - `highlightRecovery`: Highlights −100 darkens by `stops` where the base reaches `zoneEnd`, and also takes back
//   `overexposureFraction` of the stops above white.
export const RENDERINGS = {
    1: {
        highlightHeadroom: 0,
        highlightRecovery: {
            stops: 0.85,
            zoneEnd: 0.95,
            whiteProtection: 0.75,
            chromaGain: 0.6,
            overexposureFraction: 0,
        },
        isVignetteInSceneLight: false,
    },
    2: {
        highlightHeadroom: 0.95,
        highlightRecovery: {
            stops: 1.35,
            zoneEnd: 1.1,
            whiteProtection: 0.5,
            chromaGain: 0.08,
            overexposureFraction: 0.7,
        },
        isVignetteInSceneLight: true,
    },
};
