import * as fc from 'fast-check';
import {
    BASE_CAPABILITIES,
    getExposureLimits,
    resolveControls,
    resolveExposure,
    resolveFormat,
    resolveZoom,
} from './cameraControls';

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

describe('resolveControls', () => {
    const OPTIONS = { position: 'back', format: 'raw', flash: 'off', zoom: 1, ev: 0, manual: null };
    const REPORTED = {
        ...BASE_CAPABILITIES,
        formats: ['jpeg', 'heif'],
        lensFactors: [0.5, 1, 3],
        rawLensFactors: [1, 3],
        zoomRange: { min: 0.5, max: 10 },
        exposureRange: { min: -8, max: 8 },
        hasManualControls: true,
    };

    test('limits RAW to the lenses that capture it, without digital zoom', () => {
        expect(resolveControls({ ...OPTIONS, zoom: 2.6 }, REPORTED, [])).toMatchObject({
            controls: { format: 'raw', zoom: 3 },
            capabilities: { lensFactors: [1, 3], zoomRange: null },
        });
    });

    test.each([
        [1, 'raw'],
        [3, 'heif'],
    ])('after RAW failed at 3×, the format at %i× is %s', (zoom, expectedFormat) => {
        expect(resolveControls({ ...OPTIONS, zoom }, REPORTED, ['back 3']).controls.format).toBe(expectedFormat);
    });

    test('turns exposure compensation off while both shutter speed and ISO are set', () => {
        const manual = { shutterS: 0.01, iso: 100, focus: null, kelvin: null };
        expect(resolveControls({ ...OPTIONS, ev: 1, manual }, REPORTED, [])).toMatchObject({
            controls: { ev: 0 },
            capabilities: { exposureRange: null },
        });
    });
});
