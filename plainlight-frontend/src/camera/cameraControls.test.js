import * as fc from 'fast-check';
import { getExposureLimits, resolveExposure, resolveFormat, resolveZoom } from './cameraControls';

test.each([
    ['raw', ['jpeg', 'heif', 'raw'], 'raw'],
    ['raw', ['jpeg', 'heif'], 'heif'],
    ['raw', ['jpeg'], 'jpeg'],
    ['heif', ['jpeg', 'raw'], 'jpeg'],
    ['jpeg', ['jpeg', 'heif', 'raw'], 'jpeg'],
])('resolveFormat maps %s on a camera with %j to %s', (preferredFormat, supportedFormats, expected) => {
    expect(resolveFormat(preferredFormat, supportedFormats)).toBe(expected);
});

test('resolveZoom clamps to the zoom range', () => {
    expect(resolveZoom(12, { zoomRange: { min: 0.5, max: 8 }, lensFactors: [0.5, 1] })).toBe(8);
});

test('resolveZoom selects the nearest lens when there is no zoom range', () => {
    expect(resolveZoom(2.4, { zoomRange: null, lensFactors: [0.5, 1, 3] })).toBe(3);
});

test.each([
    [
        { min: -8, max: 8 },
        { min: -3, max: 3 },
    ],
    [
        { min: -1.5, max: 1.5 },
        { min: -4 / 3, max: 4 / 3 },
    ],
    [
        { min: -1.9999999, max: 1.9999999 },
        { min: -2, max: 2 },
    ],
    [null, { min: 0, max: 0 }],
])('getExposureLimits maps the range %j to %j', (exposureRange, expected) => {
    expect(getExposureLimits(exposureRange)).toEqual(expected);
});

test('resolveExposure returns the nearest third of a stop', () => {
    fc.assert(
        fc.property(fc.double({ min: -3, max: 3, noNaN: true }), (ev) => {
            const resolvedEv = resolveExposure(ev, { min: -8, max: 8 });
            expect(resolvedEv * 3).toBeCloseTo(Math.round(resolvedEv * 3));
            expect(Math.abs(resolvedEv - ev)).toBeLessThan(0.167);
        }),
    );
});
