// A drawn picture stands in for a photo, because the checks must know where its sky, face and ground are.
import mean from 'lodash/mean.js';
import range from 'lodash/range.js';
import sharp from 'sharp';

// Off center, so that a mask placed without looking at the picture misses it.
const FACE = { x: 0.74, y: 0.58 };

/** Rectangles in fractions of the picture, as `[left, top, right, bottom]`. */
const REGIONS = {
    picture: [0, 0, 1, 1],
    sky: [0.3, 0.04, 0.95, 0.28],
    face: [FACE.x - 0.03, FACE.y - 0.05, FACE.x + 0.03, FACE.y + 0.05],
    foreground: [0.05, 0.85, 0.5, 0.98],
    tree: [0.09, 0.42, 0.19, 0.54],
};

const SCENE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" viewBox="0 0 400 300">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#4f8fdc"/><stop offset="1" stop-color="#b4d2f0"/></linearGradient>
    <linearGradient id="field" x2="0" y2="1"><stop stop-color="#7c9048"/><stop offset="1" stop-color="#a39155"/></linearGradient>
    <filter id="soft" y="-1" height="3"><feGaussianBlur stdDeviation="4"/></filter>
    <filter id="rough">
        <feTurbulence type="fractalNoise" baseFrequency="0.25" numOctaves="3"/>
        <feColorMatrix values="1 0 0 0 0  1 0 0 0 0  1 0 0 0 0  0 0 0 0 1"/>
        <feComposite in2="SourceGraphic" operator="arithmetic" k1="1" k3="0.5"/>
    </filter>
    <rect width="400" height="150" fill="url(#sky)"/>
    <g fill="#f2f4f7" filter="url(#soft)"><ellipse cx="150" cy="45" rx="48" ry="11"/><ellipse cx="310" cy="68" rx="40" ry="9"/></g>
    <g filter="url(#rough)">
        <path d="M0 126Q70 98 150 122T290 116T400 122V160H0Z" fill="#4d6648"/>
        <rect y="146" width="400" height="154" fill="url(#field)"/>
        <rect x="52" y="165" width="9" height="48" fill="#2c2118"/>
        <ellipse cx="56" cy="142" rx="36" ry="40" fill="#1f3320"/>
    </g>
    <g transform="translate(${400 * FACE.x} ${300 * FACE.y})">
        <path d="M-52 126V70Q-50 40 0 38Q50 40 52 70V126Z" fill="#9c3b38"/>
        <ellipse cy="2" rx="29" ry="38" fill="#3b2a1e"/>
        <rect x="-8" y="20" width="16" height="24" rx="6" fill="#a87a60"/>
        <ellipse rx="20" ry="26" fill="#b98a6e"/>
        <g fill="#35261f"><ellipse cx="-8" cy="-5" rx="3" ry="2"/><ellipse cx="8" cy="-5" rx="3" ry="2"/></g>
        <path d="M0 -2L-2 6H2M-7 13Q0 18 7 13" fill="none" stroke="#83493f" stroke-width="1.5"/>
    </g>
</svg>`;

/** Returns the picture as a PNG file. */
export function drawScene() {
    return sharp(Buffer.from(SCENE_SVG)).png().toBuffer();
}

/** Returns the measures of one of `REGIONS` in an RGBA sample, in levels. */
export function measureRegion({ pixels, width, height }, regionName) {
    const [left, top, right, bottom] = REGIONS[regionName];
    const colors = range(Math.round(top * height), Math.round(bottom * height)).flatMap((y) =>
        range(Math.round(left * width), Math.round(right * width)).map((x) => pixels.subarray(4 * (y * width + x))),
    );
    const lumas = colors.map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue);
    const brightness = mean(lumas);
    // Scaled to a mid-gray brightness, so that a change of exposure does not count as a change of color.
    const measureColor = (getValue) => (mean(colors.map(getValue)) * 128) / Math.max(brightness, 1);
    return {
        brightness,
        contrast: Math.sqrt(mean(lumas.map((luma) => (luma - brightness) ** 2))),
        warmth: measureColor(([red, , blue]) => red - blue),
        greenness: measureColor(([red, green, blue]) => green - (red + blue) / 2),
        chroma: measureColor(([red, green, blue]) => Math.max(red, green, blue) - Math.min(red, green, blue)),
    };
}
