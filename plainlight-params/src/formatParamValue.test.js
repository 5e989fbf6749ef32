import { formatParamValue, PARAMS_BY_PATH } from '../index.js';

test.each([
    ['exposure', 0.45, '+0.45'],
    ['exposure', -0.001, '0'],
    ['highlights', -48, '−48'],
    ['sharpen', 40, '40'],
    ['grading.mids.hue', 210, '210°'],
])('formats %s %d as %s', (path, value, expected) => {
    expect(formatParamValue(PARAMS_BY_PATH[path], value)).toBe(expected);
});
