import * as fc from 'fast-check';
import sharp from 'sharp';
import { createQuadrants } from '../../../test/photoFiles';
import { getCicpProfile } from './cicpProfile';
import {
    ADOBE_RGB,
    createParametricCurve,
    createProfile,
    DISPLAY_P3,
    isSameProfile,
    selectWorkingColorSpace,
    SRGB,
} from './colorProfiles';
import { encodeIccProfile } from './encodeIccProfile';
import { parseIccProfile } from './parseIccProfile';

async function readBuiltInProfile(name) {
    const file = await createQuadrants().withIccProfile(name).jpeg().toBuffer();
    return (await sharp(file).metadata()).icc;
}

describe('ICC profiles', () => {
    test.each([
        ['srgb', SRGB],
        ['p3', DISPLAY_P3],
    ])("recognizes another vendor's %s", async (name, expected) => {
        expect(isSameProfile(parseIccProfile(await readBuiltInProfile(name)), expected)).toBe(true);
    });

    test('returns null for a CMYK profile', async () => {
        expect(parseIccProfile(await readBuiltInProfile('cmyk'))).toBeNull();
    });

    test('round-trips any colorants and gamma', () => {
        const createTriple = (element) => fc.tuple(element, element, element);
        const colorants = createTriple(createTriple(fc.double({ min: -0.1, max: 1, noNaN: true })));
        fc.assert(
            fc.property(colorants, fc.double({ min: 1, max: 3, noNaN: true }), (values, gamma) => {
                const profile = createProfile(values, createParametricCurve([gamma]));
                expect(isSameProfile(parseIccProfile(encodeIccProfile(profile)), profile)).toBe(true);
            }),
        );
    });

    test('treats a profile truncated at any length as sRGB', () => {
        const bytes = encodeIccProfile(ADOBE_RGB);
        fc.assert(
            fc.property(fc.nat(bytes.length - 1), (length) => {
                expect(parseIccProfile(bytes.slice(0, length))).toBe(SRGB);
            }),
        );
    });
});

describe('CICP codes', () => {
    test('treats unspecified codes as sRGB', () => {
        expect(isSameProfile(getCicpProfile(2, 2), SRGB)).toBe(true);
    });

    test('recognizes Display P3', () => {
        expect(isSameProfile(getCicpProfile(12, 13), DISPLAY_P3)).toBe(true);
    });

    // ITU-R BT.2408 puts a gray card at 38% signal and 26 cd/m², against 203 cd/m² for diffuse white.
    test.each([
        ['PQ', 16],
        ['HLG', 18],
    ])('keeps a gray card at its reference level in %s', (_, transferCode) => {
        expect(getCicpProfile(9, transferCode).curves[0](0.38)).toBeCloseTo(0.15, 1);
    });
});

test.each([
    ['sRGB', 'srgb', SRGB],
    ['Adobe RGB', 'srgb', ADOBE_RGB],
    ['Display P3', 'display-p3', DISPLAY_P3],
    ['P3 with the PQ curve', 'display-p3', getCicpProfile(12, 16)],
])('%s is edited in %s', (_, expected, profile) => {
    expect(selectWorkingColorSpace(profile)).toBe(expected);
});
