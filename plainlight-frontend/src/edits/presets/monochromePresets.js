export const MONOCHROME_PRESETS = {
    Silver: {
        saturation: -100,
        contrast: 16,
        highlights: -16,
        shadows: 14,
        whites: 12,
        texture: 10,
        hsl: { orange: { l: 12 } },
    },
    Basalt: {
        saturation: -100,
        contrast: 50,
        highlights: -20,
        whites: 20,
        blacks: -24,
        clarity: 26,
        vignette: -22,
        hsl: { red: { l: 16 }, orange: { l: 24 }, aqua: { l: -40 }, blue: { l: -60 } },
    },
    Chalk: {
        saturation: -100,
        exposure: 0.56,
        contrast: -10,
        highlights: -24,
        shadows: 36,
        clarity: -12,
        hsl: { yellow: { l: 24 }, green: { l: 34 } },
    },
    Graphite: {
        saturation: -100,
        clarity: 16,
        grain: 46,
        curves: {
            rgb: [
                [0, 32],
                [64, 56],
                [180, 184],
                [255, 228],
            ],
        },
    },
    Walnut: {
        saturation: -100,
        contrast: 10,
        vignette: -26,
        grain: 20,
        curves: {
            rgb: [
                [0, 14],
                [128, 132],
                [255, 244],
            ],
        },
        grading: { shadows: { hue: 24, sat: 30 }, mids: { hue: 34, sat: 26 }, highs: { hue: 44, sat: 24 } },
    },
    Steel: {
        saturation: -100,
        contrast: 26,
        highlights: -24,
        clarity: 12,
        grading: { shadows: { hue: 218, sat: 30 }, mids: { hue: 206, sat: 16 } },
    },
};
