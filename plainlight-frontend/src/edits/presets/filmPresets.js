export const FILM_PRESETS = {
    Keepsake: {
        temperature: 10,
        highlights: -20,
        saturation: -8,
        grain: 18,
        curves: {
            rgb: [
                [0, 14],
                [64, 66],
                [176, 190],
                [255, 246],
            ],
        },
        hsl: { orange: { l: 6 }, green: { h: -18, s: -24 }, blue: { h: -14, s: -12 } },
        grading: { highs: { hue: 44, sat: 10 } },
    },
    Carousel: {
        contrast: 18,
        saturation: 16,
        vignette: -16,
        grain: 10,
        curves: {
            rgb: [
                [0, 0],
                [60, 46],
                [180, 184],
                [255, 252],
            ],
        },
        hsl: { red: { s: -10 }, orange: { s: -24, l: 8 }, green: { h: 18, s: 14 }, blue: { h: 10, s: 16, l: -26 } },
        grading: { shadows: { hue: 236, sat: 12 } },
    },
    Matinee: {
        contrast: 18,
        highlights: -28,
        vignette: -14,
        grain: 10,
        curves: {
            rgb: [
                [0, 8],
                [128, 128],
                [255, 246],
            ],
        },
        hsl: { yellow: { h: -40, s: -14 }, green: { h: 40, s: -46 }, blue: { h: -42 }, purple: { s: -40 } },
        grading: { shadows: { hue: 190, sat: 34 }, highs: { hue: 34, sat: 20 } },
    },
    Meadow: {
        exposure: 0.2,
        tint: -8,
        highlights: -26,
        shadows: 16,
        grain: 16,
        curves: {
            rgb: [
                [0, 10],
                [120, 128],
                [255, 250],
            ],
        },
        hsl: { yellow: { h: 18, s: -16 }, green: { h: 34 }, blue: { h: -22, l: 10 } },
        grading: { shadows: { hue: 162, sat: 20 } },
    },
    Shoebox: {
        temperature: 14,
        saturation: -26,
        clarity: -10,
        vignette: -18,
        grain: 30,
        curves: {
            rgb: [
                [0, 36],
                [70, 78],
                [180, 182],
                [255, 232],
            ],
        },
        hsl: { blue: { h: -20, s: -24 } },
        grading: { shadows: { hue: 346, sat: 16 }, highs: { hue: 50, sat: 24 } },
    },
    Dispatch: {
        contrast: 30,
        highlights: -24,
        saturation: -42,
        clarity: 24,
        grain: 22,
        curves: {
            rgb: [
                [0, 6],
                [128, 122],
                [255, 250],
            ],
        },
        hsl: { red: { s: 24 }, orange: { s: 20 } },
        grading: { shadows: { hue: 204, sat: 8 } },
    },
    Tungsten: {
        temperature: -20,
        contrast: 14,
        highlights: -20,
        vibrance: 14,
        clarity: -14,
        grain: 24,
        curves: {
            rgb: [
                [0, 16],
                [70, 64],
                [255, 252],
            ],
        },
        hsl: { red: { s: 14 }, orange: { s: 16 }, blue: { h: -24 } },
        grading: { shadows: { hue: 206, sat: 26 }, highs: { hue: 20, sat: 16 } },
    },
};
