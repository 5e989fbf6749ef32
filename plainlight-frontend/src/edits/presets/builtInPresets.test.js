import { sanitizeParams } from 'plainlight-params';
import { BUILT_IN_PRESET_GROUPS } from './builtInPresets';

const presets = Object.values(BUILT_IN_PRESET_GROUPS).flat();

test.each(presets)('$name holds only valid params', ({ params }) => {
    expect(sanitizeParams(params)).toEqual(params);
});

test('preset ids are unique', () => {
    expect(new Set(presets.map(({ id }) => id)).size).toBe(presets.length);
});
