export const EVERYDAY_PRESETS = {
    Clean: {
        vibrance: 20,
        texture: 10,
        curves: {
            rgb: [
                [0, 0],
                [48, 45],
                [160, 172],
                [255, 255],
            ],
        },
        hsl: { orange: { s: -6, l: 8 }, yellow: { s: -14 }, green: { h: 10 }, blue: { s: 8, l: -10 } },
    },
    Amber: {
        curves: {
            rgb: [
                [0, 3],
                [56, 56],
                [160, 172],
                [255, 250],
            ],
        },
        hsl: {
            red: { h: -8, s: -14 },
            orange: { h: -14, s: -24 },
            yellow: { h: -30 },
            green: { h: -44, s: -8 },
            blue: { h: -8, s: -10 },
        },
        grading: { shadows: { hue: 22, sat: 6 }, mids: { hue: 34, sat: 22 }, highs: { hue: 40, sat: 30 } },
    },
    Frost: {
        curves: {
            rgb: [
                [0, 2],
                [56, 56],
                [160, 178],
                [255, 255],
            ],
        },
        hsl: {
            red: { h: 10, s: 8 },
            orange: { h: -8, s: 22 },
            yellow: { s: -54 },
            green: { h: 56, s: -48 },
            aqua: { l: 16 },
            blue: { h: -16, s: -16, l: 16 },
        },
        grading: { shadows: { hue: 208, sat: 3 }, mids: { hue: 206, sat: 11 }, highs: { hue: 206, sat: 17 } },
    },
    Punch: {
        vibrance: 36,
        clarity: 18,
        dehaze: 8,
        curves: {
            rgb: [
                [0, 0],
                [56, 47],
                [128, 132],
                [196, 210],
                [255, 255],
            ],
        },
        hsl: {
            red: { s: -14, l: 12 },
            orange: { s: -24, l: 14 },
            green: { s: 10 },
            aqua: { s: 14 },
            blue: { s: 12, l: -24 },
        },
    },
    Linen: {
        clarity: -10,
        curves: {
            rgb: [
                [0, 12],
                [56, 76],
                [140, 170],
                [255, 250],
            ],
        },
        hsl: {
            orange: { s: -6 },
            yellow: { h: -16, s: -40 },
            green: { h: 10, s: -50, l: 20 },
            aqua: { s: -30 },
            blue: { h: -14, s: -30, l: 16 },
        },
        grading: { highs: { hue: 38, sat: 10 } },
    },
    Petal: {
        texture: -20,
        clarity: -8,
        curves: {
            rgb: [
                [0, 7],
                [56, 63],
                [150, 166],
                [255, 252],
            ],
        },
        hsl: {
            red: { h: 8 },
            orange: { s: -12, l: 10 },
            yellow: { h: -14, s: -26 },
            green: { h: 30, s: -30, l: 16 },
            blue: { h: 8, l: 16 },
            magenta: { s: 16, l: 14 },
        },
        grading: { mids: { hue: 4, sat: 6 }, highs: { hue: 2, sat: 13 } },
    },
    Fern: {
        vignette: -22,
        vignetteFeather: 70,
        curves: {
            rgb: [
                [0, 8],
                [56, 50],
                [150, 140],
                [255, 240],
            ],
        },
        hsl: {
            red: { s: 10, l: 14 },
            orange: { h: -12, s: 14, l: 22 },
            yellow: { h: 44, s: -44, l: -14 },
            green: { h: 70, s: -22, l: -34 },
            aqua: { s: -30, l: -20 },
            blue: { h: -24, s: -56, l: -16 },
        },
        grading: { shadows: { hue: 170, sat: 3 }, mids: { hue: 170, sat: 4 } },
    },
    Dusk: {
        vibrance: 14,
        vignette: -14,
        curves: {
            rgb: [
                [0, 4],
                [60, 53],
                [170, 168],
                [255, 246],
            ],
        },
        hsl: {
            red: { h: 12, s: -8, l: 12 },
            orange: { h: 8, s: -18, l: 10 },
            yellow: { h: -50 },
            green: { s: -34, l: -24 },
            aqua: { h: 50 },
            blue: { h: 44, s: 14, l: -20 },
            purple: { s: 24 },
        },
        grading: { shadows: { hue: 232, sat: 3 }, mids: { hue: 350, sat: 7 }, highs: { hue: 18, sat: 30 } },
    },
};
