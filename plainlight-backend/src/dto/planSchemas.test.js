import * as fc from 'fast-check';
import { z } from 'zod';
import { buildPlanRequest } from '../../../dev/backend/testing/planFixtures.js';
import { PLAN_REQUEST_SCHEMA } from './planSchemas.js';

// The low byte of U+0141 is "A".
const INVALID_CHARACTERS = [...'=-_ \n"\\\0é\u0141'];
let validRequest;

beforeAll(async () => {
    validRequest = await buildPlanRequest();
});

function isImageAccepted(image) {
    return PLAN_REQUEST_SCHEMA.safeParse({ ...validRequest, image }).success;
}

test.each(INVALID_CHARACTERS)('an image that contains %j is refused', (character) => {
    expect(isImageAccepted(`/9j/AA${character}AAAAA`)).toBe(false);
});

test('the base64 of any JPEG bytes is accepted', () => {
    const property = fc.property(fc.uint8Array(), (bytes) => {
        expect(isImageAccepted(`/9j/${Buffer.from(bytes).toString('base64')}`)).toBe(true);
    });
    fc.assert(property);
});

test('an image that z.base64() refuses is refused', () => {
    const character = fc.oneof(fc.constantFrom(...'Az9+/='), fc.constantFrom(...'Az9+/=', ...INVALID_CHARACTERS));
    const invalidImages = fc
        .string({ unit: character, maxLength: 8 })
        .map((text) => `/9j/${text}`)
        .filter((image) => !z.base64().safeParse(image).success);
    const property = fc.property(invalidImages, (image) => {
        expect(isImageAccepted(image)).toBe(false);
    });
    fc.assert(property, { numRuns: 2000 });
});

test.each([
    [1_500_000, true],
    [1_500_004, false],
])('an image of %i characters is accepted: %s', (length, isAccepted) => {
    expect(isImageAccepted('/9j/'.padEnd(length, 'A'))).toBe(isAccepted);
});
