import { DEFAULT_GEOMETRY } from '../edit';
import { setCropAspect, turnGeometry } from './cropGeometry';
import { getActiveRatioId, listCropRatios } from './cropRatios';

const PHOTO_SIZE = { width: 4000, height: 3000 };

function listLabels(geometry) {
    return listCropRatios(geometry, PHOTO_SIZE).map(({ label }) => label);
}

test('a landscape frame offers the ratios as they are usually written', () => {
    expect(listLabels(DEFAULT_GEOMETRY)).toEqual(['Original', 'Free', '1:1', '4:3', '3:2', '4:5', '16:9']);
});

test('a portrait frame offers portrait ratios', () => {
    expect(listLabels(turnGeometry(DEFAULT_GEOMETRY)).slice(3)).toEqual(['3:4', '2:3', '4:5', '9:16']);
});

test('a swapped ratio is labeled as the crop has it', () => {
    expect(listLabels(setCropAspect(DEFAULT_GEOMETRY, PHOTO_SIZE, 9 / 16))).toContain('9:16');
});

test.each([
    ['nothing is chosen', 4 / 3, null, 'original'],
    ['the chosen ratio equals the original one', 4 / 3, '4:3', '4:3'],
    ['Free is chosen', 1, 'free', 'free'],
    ['the chosen ratio was undone', 1, '16:9', '1:1'],
    ['the crop has no listed ratio', 2.5, '16:9', 'free'],
])('the active ratio when %s', (_, aspect, chosenId, expectedId) => {
    expect(getActiveRatioId(setCropAspect(DEFAULT_GEOMETRY, PHOTO_SIZE, aspect), PHOTO_SIZE, chosenId)).toBe(
        expectedId,
    );
});
