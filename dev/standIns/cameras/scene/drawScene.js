import { drawMountains } from './drawMountains';
import { drawFarShore, drawNearShore } from './drawShores';
import { drawSky, SUN } from './drawSky';
import { createRandom, createVerticalGradient, fillGlow, HORIZON_Y, SCENE_RADIUS } from './primitives';

const CANOE = { x: 130, y: 372 };
const CANOE_SHAPES = [
    { color: '#F0A93B', path: 'M-27 -10 L-24 -36 Q-17 -44 -10 -36 L4 -27 L2 -22 L-9 -27 L-8 -10 Z' },
    { color: '#2A2030', path: 'M-23 -47 a6.5 6.5 0 1 0 13 0 l5 -1 l-6 -3 q-5 -9 -11 0 l-6 3 Z' },
    { color: '#C4262E', path: 'M-78 -23 Q0 -4 78 -23 Q78 -3 58 0 L-58 0 Q-78 -3 -78 -23 Z' },
    { color: '#FFC9A0', path: 'M-78 -23 Q0 -4 78 -23 Q0 0 -78 -23 Z' },
    { color: '#2A2030', path: 'M-5 -42 L-3 -43 L13 -12 L21 0 L13 0 L10 -11 Z' },
];

function drawLandscape(context) {
    context.save();
    context.beginPath();
    context.rect(-SCENE_RADIUS, -SCENE_RADIUS, 2 * SCENE_RADIUS, SCENE_RADIUS + HORIZON_Y);
    context.clip();
    drawSky(context);
    drawMountains(context);
    drawFarShore(context);
    fillGlow(context, { ...SUN, radiusX: 330 }, ['#FFDC9CA6', '#FFB87A38', '#FFB87A10', '#FFB87A00']);
    context.restore();
}

function drawRipples(context) {
    const getRandom = createRandom(4);
    function drawRipple(x, distance, length, color) {
        context.beginPath();
        context.ellipse(
            x,
            HORIZON_Y + distance,
            length * (0.4 + distance / 300),
            0.4 + distance / 330,
            0,
            0,
            2 * Math.PI,
        );
        context.fillStyle = color;
        context.fill();
    }
    for (let index = 0; index < 2600; index += 1) {
        const color = index % 2 === 0 ? '#FFD9C41C' : '#1B356024';
        drawRipple(getRandom(-2600, 2600), 1200 * getRandom(0.05, 1) ** 2, getRandom(20, 80), color);
    }
    for (let index = 0; index < 190; index += 1) {
        const distance = getRandom(20, 210) + getRandom(0, 210);
        const x = SUN.x + getRandom(-1, 1) * getRandom(0, 30 + distance * 0.3);
        drawRipple(x, distance, getRandom(4, 26), '#FFE6AE8C');
    }
}

function drawLake(context) {
    context.save();
    context.transform(1, 0, 0, -1, 0, 2 * HORIZON_Y);
    drawLandscape(context);
    context.restore();
    context.fillStyle = createVerticalGradient(context, HORIZON_Y, 700, ['#2A5A7A33', '#15587566', '#0A3F5CBF']);
    context.fillRect(-SCENE_RADIUS, HORIZON_Y, 2 * SCENE_RADIUS, SCENE_RADIUS);
    drawRipples(context);
    fillGlow(context, { x: SUN.x, y: HORIZON_Y, radiusX: 900, radiusY: 14 }, ['#FFE0BDB3', '#FFE0BD33', '#FFE0BD00']);
}

function drawCanoe(context, { scaleY, opacity }) {
    context.save();
    context.transform(1, 0, 0, scaleY, CANOE.x, CANOE.y);
    context.globalAlpha = opacity;
    for (const { color, path } of CANOE_SHAPES) {
        context.fillStyle = color;
        context.fill(new Path2D(path));
    }
    context.restore();
}

/** Draws a mountain lake at sunset, in scene units. */
export function drawScene(context) {
    drawLandscape(context);
    drawLake(context);
    drawCanoe(context, { scaleY: -0.8, opacity: 0.35 });
    drawCanoe(context, { scaleY: 1, opacity: 1 });
    drawNearShore(context);
}
