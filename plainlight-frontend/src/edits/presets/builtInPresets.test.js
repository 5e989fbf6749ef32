import intersection from 'lodash/intersection';
import omit from 'lodash/omit';
import { listParamPaths, sanitizeParams } from 'plainlight-params';
import { createTestEngine } from '../../../test/createTestEngine';
import { convertToDegrees } from '../../utilities/angles';
import { listGroupPaths } from '../paramGroups';
import { BUILT_IN_PRESET_GROUPS } from './builtInPresets';

const CORRECTION_PATHS = [...listGroupPaths(['light']), 'temperature', 'tint'];
const SKIN_COLORS = [
    [238, 198, 174],
    [220, 180, 144],
    [198, 146, 122],
    [168, 122, 88],
    [128, 86, 62],
    [92, 60, 46],
    [62, 42, 36],
    [46, 30, 24],
];

const presets = Object.values(BUILT_IN_PRESET_GROUPS).flat();

/** Returns the CIELAB chroma and hue of an sRGB color. */
function measureColor(levels) {
    const [r, g, b] = levels.map((level) => ((level / 255 + 0.055) / 1.055) ** 2.4);
    const x = Math.cbrt(0.434 * r + 0.3762 * g + 0.1898 * b);
    const y = Math.cbrt(0.2126 * r + 0.7152 * g + 0.0722 * b);
    const z = Math.cbrt(0.0177 * r + 0.1095 * g + 0.8728 * b);
    const [redness, yellowness] = [500 * (x - y), 200 * (y - z)];
    return { chroma: Math.hypot(redness, yellowness), hueDeg: convertToDegrees(Math.atan2(yellowness, redness)) };
}

test.each(presets)('$name holds only valid params', ({ params }) => {
    expect(sanitizeParams(params)).toEqual(params);
});

test.each(presets)('$name leaves light and white balance alone', ({ params }) => {
    expect(intersection(listParamPaths(params), CORRECTION_PATHS)).toEqual([]);
});

test('preset ids are unique', () => {
    expect(new Set(presets.map(({ id }) => id)).size).toBe(presets.length);
});

describe('skin of every depth', () => {
    const { Everyday, Film } = BUILT_IN_PRESET_GROUPS;
    let testEngine;

    beforeAll(async () => {
        testEngine = await createTestEngine();
    });

    test.each([...Everyday, ...Film])('keeps its hue within 15° and 55% of its chroma under $name', ({ params }) => {
        const source = testEngine.drawSource({ width: SKIN_COLORS.length, height: 1 }, (x) => SKIN_COLORS[x]);
        const colorParams = omit(params, listGroupPaths(['effects']));
        const { getColor } = testEngine.renderEdit(source, { params: colorParams });
        SKIN_COLORS.forEach((color, x) => {
            const [before, after] = [color, getColor(x, 0)].map(measureColor);
            expect(Math.abs(after.hueDeg - before.hueDeg)).toBeLessThan(15);
            expect(after.chroma / before.chroma).toBeGreaterThan(0.55);
        });
    });
});
