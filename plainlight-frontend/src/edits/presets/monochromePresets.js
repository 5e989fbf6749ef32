export const MONOCHROME_PRESETS = {
    Silver: {
        saturation: -100,
        texture: 10,
        curves: {
            rgb: [
                [0, 0],
                [52, 48],
                [168, 184],
                [255, 255],
            ],
        },
        hsl: { red: { l: 12 }, orange: { l: 14 }, yellow: { l: 10 }, blue: { l: -18 } },
    },
    Basalt: {
        saturation: -100,
        clarity: 26,
        vignette: -24,
        curves: {
            rgb: [
                [0, 0],
                [56, 38],
                [128, 124],
                [196, 216],
                [255, 255],
            ],
        },
        hsl: { red: { l: 36 }, orange: { l: 30 }, green: { l: -20 }, aqua: { l: -50 }, blue: { l: -76 } },
    },
    Chalk: {
        saturation: -100,
        clarity: -12,
        curves: {
            rgb: [
                [0, 8],
                [52, 76],
                [136, 182],
                [255, 254],
            ],
        },
        hsl: { yellow: { l: 24 }, green: { l: 40 }, blue: { l: 14 } },
    },
    Graphite: {
        saturation: -100,
        clarity: 16,
        grain: 34,
        grainSize: 36,
        grainRoughness: 66,
        curves: {
            rgb: [
                [0, 28],
                [64, 60],
                [180, 184],
                [255, 228],
            ],
        },
        hsl: { red: { l: 22 }, orange: { l: 18 }, blue: { l: -20 } },
    },
    Walnut: {
        saturation: -100,
        vignette: -26,
        grain: 14,
        curves: {
            rgb: [
                [0, 13],
                [60, 60],
                [160, 170],
                [255, 244],
            ],
        },
        grading: { shadows: { hue: 24, sat: 24 }, mids: { hue: 32, sat: 24 }, highs: { hue: 42, sat: 24 } },
    },
    Steel: {
        saturation: -100,
        clarity: 12,
        curves: {
            rgb: [
                [0, 2],
                [60, 50],
                [180, 194],
                [255, 252],
            ],
        },
        hsl: { red: { l: 20 }, orange: { l: 18 }, blue: { l: -30 } },
        grading: { shadows: { hue: 218, sat: 10 }, mids: { hue: 210, sat: 16 }, highs: { hue: 206, sat: 10 } },
    },
};
