// SVG scenes for the analyses that look for lines.
import * as fc from 'fast-check';
import sharp from 'sharp';

export const DRAWING_SIZE = { width: 480, height: 320 };

/** Returns an engine whose every render is `shapes`, turned clockwise by `tiltDeg`. CPU Skia is too slow at this size. */
export async function createDrawingEngine(shapes, tiltDeg) {
    const { width, height } = DRAWING_SIZE;
    const svg = `<svg width="${width}" height="${height}">
        <rect width="100%" height="100%" fill="#acd"/>
        <g transform="rotate(${tiltDeg} ${width / 2} ${height / 2})">${shapes}</g>
    </svg>`;
    const pixels = await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
    return { renderPixels: () => ({ pixels, width, height }) };
}

/** Draws a tower whose sides, at the top, are `taper` of the way to the center of the picture. */
export function drawTower(left, taper = 0) {
    const getTopX = (x) => x + taper * (DRAWING_SIZE.width / 2 - x);
    const right = left + 30;
    return `<path d="M${left} 360H${right}L${getTopX(right)} -40H${getTopX(left)}Z" fill="#543"/>`;
}

export function drawPebbles(count) {
    const pebbleArbitrary = fc.tuple(
        fc.nat(DRAWING_SIZE.width),
        fc.nat(DRAWING_SIZE.height),
        fc.integer({ min: 3, max: 16 }),
        fc.nat(255),
    );
    return fc
        .sample(pebbleArbitrary, { numRuns: count, unbiased: true })
        .map(([x, y, radius, level]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="rgb(90,${level},60)"/>`)
        .join('');
}
