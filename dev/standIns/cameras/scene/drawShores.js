import { createRandom, createVerticalGradient, fillPolygon, HORIZON_Y, roughenLine, SCENE_RADIUS } from './primitives';

function drawPine(context, getRandom, { x, y, height, tierCount }, fillStyle) {
    const traceSide = (direction) =>
        Array.from({ length: tierCount }, (_, index) => {
            const depth = (index + 1) / tierCount;
            const reach = direction * height * 0.19 * depth * getRandom(0.6, 1.15);
            const tipY = y - height + height * 0.9 * depth + (getRandom(-0.3, 0.3) * height) / tierCount;
            return [
                [x + reach, tipY],
                [x + reach * 0.25, tipY - (0.5 * height) / tierCount],
            ];
        }).flat();
    const trunk = [
        [x + height * 0.012, y - height * 0.12],
        [x + height * 0.014, y + height * 0.1],
        [x - height * 0.014, y + height * 0.1],
        [x - height * 0.012, y - height * 0.12],
    ];
    const needles = { depth: height > 200 ? 3 : 0, roughness: 0.26 };
    const [rightSide, leftSide] = [1, -1].map((direction) =>
        roughenLine([[x, y - height], ...traceSide(direction)], getRandom, needles),
    );
    fillPolygon(context, [...rightSide, ...trunk, ...leftSide.reverse()], fillStyle);
}

/** Draws two rows of forest across the lake, which are lowest where the sun's light reaches the water. */
export function drawFarShore(context) {
    const getRandom = createRandom(5);
    const rows = [
        { clearingX: 150, clearingRadius: 0, maxHeight: 52, colors: ['#47557F', '#77749A'] },
        { clearingX: 130, clearingRadius: 150, maxHeight: 115, colors: ['#17393F', '#2F4A5C'] },
    ];
    for (const { clearingX, clearingRadius, maxHeight, colors } of rows) {
        const gradient = createVerticalGradient(context, HORIZON_Y - maxHeight, HORIZON_Y, colors);
        for (let x = -SCENE_RADIUS; x < SCENE_RADIUS; x += getRandom(4, 11)) {
            const distance = Math.abs(x - clearingX) - clearingRadius;
            const height = Math.min(16 + distance * 0.2, maxHeight) * getRandom(0.55, 1);
            if (distance > 0) {
                drawPine(context, getRandom, { x, y: HORIZON_Y + height * 0.15, height, tierCount: 7 }, gradient);
            }
        }
    }
}

/** Draws the wooded bank at the left, which is dark enough to change the metering when the camera turns to it. */
export function drawNearShore(context) {
    const getRandom = createRandom(21);
    const foliage = createVerticalGradient(context, -400, 600, ['#1C3F38', '#12302C', '#0A1B1E']);
    drawPine(context, getRandom, { x: -300, y: 520, height: 380, tierCount: 17 }, foliage);
    drawPine(context, getRandom, { x: -410, y: 490, height: 680, tierCount: 24 }, foliage);
    for (let x = -540; x > -2200; x -= getRandom(70, 130)) {
        drawPine(context, getRandom, { x, y: 480, height: getRandom(650, 1080), tierCount: 24 }, foliage);
    }

    const waterline = [
        [-SCENE_RADIUS, 420],
        [-1400, 440],
        [-800, 430],
        [-430, 465],
        [-220, 520],
        [-20, 610],
        [260, 900],
        [700, 1250],
        [1100, SCENE_RADIUS],
    ];
    const bank = roughenLine(waterline, getRandom, { depth: 5, roughness: 0.07 });
    const ground = createVerticalGradient(context, 430, 1200, ['#0C2021', '#142E24']);
    fillPolygon(context, [...bank, [-SCENE_RADIUS, SCENE_RADIUS]], ground);
    for (const [x, y] of bank) {
        for (let bladeIndex = 0; bladeIndex < 3; bladeIndex += 1) {
            const tip = [x + getRandom(-14, 22), y - getRandom(8, 42)];
            fillPolygon(context, [[x - 2, y + 6], tip, [x + 2, y + 6]], ground);
        }
    }
}
