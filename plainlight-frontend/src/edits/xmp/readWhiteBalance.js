// For a RAW photo, Lightroom states the light itself. For any other it states offsets, which are ordinary params.
const LIGHTS_BY_MODE = new Map([
    ['Daylight', { kelvin: 5500, tint: 10 }],
    ['Cloudy', { kelvin: 6500, tint: 10 }],
    ['Shade', { kelvin: 7500, tint: 10 }],
    ['Tungsten', { kelvin: 2850, tint: 0 }],
    ['Fluorescent', { kelvin: 3800, tint: 21 }],
    ['Flash', { kelvin: 5500, tint: 0 }],
]);
const MIN_KELVIN = 2000;

export const WHITE_BALANCE_SETTINGS = ['WhiteBalance', 'Temperature', 'Tint'];

/** Returns the `{kelvin, tint}` that Camera Raw `settings` choose, or undefined if they leave that to the photo. */
export function readWhiteBalance({ WhiteBalance: mode = 'Custom', Temperature, Tint = '0' }) {
    const whiteBalance = { kelvin: Number(Temperature), tint: Number(Tint) };
    const isStated = whiteBalance.kelvin >= MIN_KELVIN && Object.values(whiteBalance).every(Number.isFinite);
    const isChosen = mode === 'Custom' || LIGHTS_BY_MODE.has(mode);
    return isStated && isChosen ? whiteBalance : LIGHTS_BY_MODE.get(mode);
}
