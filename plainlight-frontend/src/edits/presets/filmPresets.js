export const FILM_PRESETS = {
    Keepsake: {
        grain: 14,
        curves: {
            rgb: [
                [0, 13],
                [60, 62],
                [170, 188],
                [255, 246],
            ],
        },
        hsl: {
            orange: { h: -12, s: -10, l: 6 },
            yellow: { h: -20, s: -16 },
            green: { h: -26, s: -38, l: -8 },
            blue: { h: -30, s: -14 },
            purple: { s: -30 },
        },
        grading: { mids: { hue: 36, sat: 7 }, highs: { hue: 42, sat: 14 } },
    },
    Carousel: {
        saturation: 18,
        vignette: -18,
        grain: 8,
        curves: {
            rgb: [
                [0, 0],
                [60, 47],
                [176, 186],
                [255, 252],
            ],
        },
        hsl: {
            red: { h: 6, s: -10, l: 16 },
            orange: { s: -26, l: 16 },
            yellow: { s: 12 },
            green: { h: 30, s: 18, l: -14 },
            aqua: { h: 24 },
            blue: { h: 16, s: 22, l: -36 },
        },
    },
    Matinee: {
        vignette: -16,
        grain: 8,
        curves: {
            rgb: [
                [0, 7],
                [56, 50],
                [160, 168],
                [255, 244],
            ],
        },
        hsl: {
            red: { h: 6, s: 20, l: 10 },
            orange: { h: -14, s: 8, l: 8 },
            yellow: { h: -70, s: -20 },
            green: { h: 80, s: -52, l: -16 },
            aqua: { s: 24 },
            blue: { h: -86, s: 20, l: -16 },
            purple: { h: -60, s: -56 },
            magenta: { h: 40, s: -30 },
        },
        grading: { shadows: { hue: 194, sat: 6 }, mids: { hue: 194, sat: 8 }, highs: { hue: 34, sat: 10 } },
    },
    Meadow: {
        grain: 12,
        curves: {
            rgb: [
                [0, 9],
                [56, 64],
                [140, 162],
                [255, 250],
            ],
        },
        hsl: {
            red: { s: 6 },
            orange: { h: -16, s: 2 },
            yellow: { h: 44, s: -14, l: 10 },
            green: { h: 50, s: 4, l: 22 },
            aqua: { s: 14 },
            blue: { h: -44, l: 18 },
        },
        grading: { mids: { hue: 170, sat: 4 }, highs: { hue: 160, sat: 6 } },
    },
    Shoebox: {
        saturation: -14,
        clarity: -10,
        vignette: -20,
        grain: 22,
        curves: {
            rgb: [
                [0, 28],
                [64, 72],
                [176, 184],
                [255, 232],
            ],
        },
        hsl: {
            orange: { h: -16, s: -4 },
            yellow: { h: -24, s: -20 },
            green: { h: -50, s: -40 },
            blue: { h: -34, s: -30 },
        },
        grading: { shadows: { hue: 12, sat: 9 }, mids: { hue: 30, sat: 10 }, highs: { hue: 38, sat: 24 } },
    },
    Dispatch: {
        clarity: 24,
        grain: 18,
        curves: {
            rgb: [
                [0, 5],
                [60, 48],
                [128, 128],
                [196, 208],
                [255, 252],
            ],
        },
        hsl: {
            red: { s: -10, l: 12 },
            orange: { s: -22, l: 2 },
            yellow: { s: -60 },
            green: { s: -72, l: -16 },
            aqua: { s: -60 },
            blue: { h: -16, s: -62, l: -24 },
            purple: { s: -70 },
            magenta: { s: -56 },
        },
    },
    Tungsten: {
        clarity: -14,
        grain: 18,
        curves: {
            rgb: [
                [0, 10],
                [64, 58],
                [170, 176],
                [255, 252],
            ],
        },
        hsl: {
            red: { h: 24, s: 32, l: 10 },
            orange: { s: 24, l: 6 },
            yellow: { h: -34, s: -36 },
            green: { h: 90, s: -24 },
            aqua: { h: 24, s: 30 },
            blue: { h: -14, s: 34, l: -12 },
            purple: { h: -50 },
        },
        grading: { shadows: { hue: 202, sat: 6 }, mids: { hue: 208, sat: 18 }, highs: { hue: 204, sat: 14 } },
    },
};
