// A stored edit keeps its look: its `renderingVersion` selects the constants that the one pipeline runs with. The
// constants of a released version never change.
// - `highlightHeadroom`: how far above 1 the white of a rendered photo lies in scene light.
// - `highlightRecovery`: Highlights −100 darkens by `stops` where the base reaches `zoneEnd`, and also takes back
//   `overexposureFraction` of the stops above white.
// - `grain`: the noise has `cellCount` cells on the long edge and an octave of `clumpWeight`. Its amplitude follows the
//   slider to the power `exponent`.
// - `texture`: the size of its map, the gradient that counts as an edge there, the gain at +100, and how strongly
//   large differences are compressed.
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
        grain: { cellCount: 1600, amplitude: 0.36, exponent: 1, clumpWeight: 0 },
        texture: { mapLongEdge: 768, edgeGradient: 0.035, gain: 1.7, compression: 4 },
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
        grain: { cellCount: 800, amplitude: 0.27, exponent: 0.7, clumpWeight: 0.4 },
        texture: { mapLongEdge: 448, edgeGradient: 0.035, gain: 2.6, compression: 12 },
    },
};
