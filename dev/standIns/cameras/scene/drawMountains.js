import {
    createRandom,
    createVerticalGradient,
    fillBand,
    fillPolygon,
    HORIZON_Y,
    roughenLine,
    SCENE_RADIUS,
} from './primitives';

// Each skyline alternates valleys and summits as [x, height], and is continued at random on both sides.
const RANGES = [
    {
        seed: 3,
        skyline: [
            [-560, 200],
            [-400, 340],
            [-290, 270],
            [-110, 440],
            [20, 250],
            [70, 268],
            [200, 150],
            [400, 310],
            [540, 200],
        ],
        litColors: ['#E9968A', '#B98599', '#E5AE9F'],
        shadowColor: '#343F7E99',
        snowHeight: 265,
    },
    {
        seed: 8,
        skyline: [
            [-620, 150],
            [-420, 215],
            [-240, 120],
            [-170, 135],
            [120, 40],
            [330, 130],
            [400, 115],
            [520, 190],
            [680, 110],
        ],
        litColors: ['#6B6398', '#756A9B', '#CF9E9F'],
        shadowColor: '#2A356B66',
    },
];

function extendSkyline(skyline, getRandom) {
    const maxHeight = Math.max(...skyline.map(([, height]) => height));
    const points = [...skyline];
    while (points[0][0] > -SCENE_RADIUS || points.at(-1)[0] < SCENE_RADIUS) {
        for (const [low, high] of [
            [0.65, 1],
            [0.35, 0.6],
        ]) {
            points.unshift([points[0][0] - getRandom(120, 240), maxHeight * getRandom(low, high)]);
            points.push([points.at(-1)[0] + getRandom(120, 240), maxHeight * getRandom(low, high)]);
        }
    }
    return points.map(([x, height]) => [x, HORIZON_Y - height]);
}

function drawSnow(context, getRandom, snowY) {
    const snowLine = [];
    for (let x = -SCENE_RADIUS; x < SCENE_RADIUS; x += getRandom(8, 24)) {
        snowLine.push([x, snowY + (snowLine.length % 2 === 0 ? getRandom(-75, -20) : getRandom(-25, 35))]);
    }
    const edge = roughenLine(snowLine, getRandom, { depth: 2, roughness: 0.2 });
    const gradient = createVerticalGradient(context, snowY - 170, snowY + 40, ['#FFEFDF', '#FFD3BF', '#F7BDB066']);
    fillPolygon(context, [[-SCENE_RADIUS, -600], ...edge, [SCENE_RADIUS, -600]], gradient);
}

function drawRange(context, { seed, skyline, litColors, shadowColor, snowHeight }) {
    const getRandom = createRandom(seed);
    const corners = extendSkyline(skyline, getRandom);
    const top = Math.min(...corners.map(([, y]) => y));
    const slopes = corners
        .slice(1)
        .map((corner, index) => roughenLine([corners[index], corner], getRandom, { depth: 5, roughness: 0.13 }));

    context.save();
    const outline = [[-SCENE_RADIUS, HORIZON_Y], ...slopes.flat(), [SCENE_RADIUS, HORIZON_Y]];
    fillPolygon(context, outline, createVerticalGradient(context, top, HORIZON_Y, litColors));
    context.clip();
    if (snowHeight) {
        drawSnow(context, getRandom, HORIZON_Y - snowHeight);
    }

    // The left face of each summit is in shadow, between a spur below the summit and a gully below the valley.
    const traceDownhill = ([x, y], drift) =>
        roughenLine(
            [
                [x, y],
                [x + drift, HORIZON_Y],
            ],
            getRandom,
            { depth: 6, roughness: 0.2 },
        );
    const shadow = createVerticalGradient(context, top, HORIZON_Y, [shadowColor, shadowColor, '#5A5C9600']);
    for (const slope of slopes.filter((_, index) => index % 2 === 0)) {
        const spur = traceDownhill(slope.at(-1), getRandom(0, 70));
        const gully = traceDownhill(slope[0], getRandom(-120, -40));
        fillPolygon(context, [...slope, ...spur, ...gully.reverse()], shadow);
    }
    fillBand(context, HORIZON_Y - 90, HORIZON_Y, ['#F6C0A800', '#F6C0A866']);
    context.restore();
}

export function drawMountains(context) {
    RANGES.forEach((range) => drawRange(context, range));
}
