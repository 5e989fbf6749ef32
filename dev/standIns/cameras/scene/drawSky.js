import { createRandom, fillBand, fillGlow, HORIZON_Y, SCENE_RADIUS } from './primitives';

export const SUN = { x: 205, y: -62 };

const CLOUD_BANK_COUNT = 46;
const PUFFS_PER_BANK = 22;

function drawCloudBank(context, getRandom, x, y) {
    const altitude = -y / 700;
    const halfWidth = getRandom(150, 280) * (0.7 + altitude / 2);
    const litColor = altitude < 0.55 ? '#FFD2A0' : '#FBA99B';
    for (let index = 0; index < PUFFS_PER_BANK; index += 1) {
        const offset = getRandom(-1, 1);
        const puff = {
            x: x + offset * halfWidth,
            y: y - offset * 26 * altitude + getRandom(-34, 34) * altitude * (1 - Math.abs(offset)),
            radiusX: getRandom(40, 130),
            radiusY: getRandom(6, 19) * (0.3 + altitude),
        };
        fillGlow(context, { ...puff, y: puff.y - puff.radiusY * 0.7 }, ['#6C67A366', '#6C67A340', '#6C67A300']);
        fillGlow(context, puff, [`${litColor}99`, `${litColor}55`, `${litColor}00`]);
    }
}

export function drawSky(context) {
    fillBand(context, -SCENE_RADIUS, -700, ['#0B1B45', '#10265A', '#17346F', '#24508F']);
    fillBand(context, -760, HORIZON_Y, ['#24508F', '#3F70AE', '#7F8FC2', '#DBA0A8', '#FBB784', '#FFD58E']);
    fillGlow(context, { ...SUN, radiusX: 820, radiusY: 480 }, ['#FFD98AE6', '#FFAE7566', '#FF9A7A1A', '#FF9A7A00']);

    const getRandom = createRandom(12);
    drawCloudBank(context, getRandom, 230, -430);
    drawCloudBank(context, getRandom, 330, -250);
    drawCloudBank(context, getRandom, -190, -520);
    for (let index = 0; index < CLOUD_BANK_COUNT; index += 1) {
        drawCloudBank(context, getRandom, getRandom(-SCENE_RADIUS, SCENE_RADIUS), getRandom(-1150, -180));
    }

    fillGlow(context, { ...SUN, radiusX: 150 }, ['#FFF6D2', '#FFE9AE80', '#FFDF9A26', '#FFDF9A00']);
    fillGlow(context, { ...SUN, radiusX: 36 }, ['#FFFFFA', '#FFFFFA', '#FFFFFA', '#FFFCE8', '#FFFCE800']);
}
