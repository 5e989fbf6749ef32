import { DEFAULT_EDIT } from '../../edits/edit';
import { describeEntry } from './exportContent';

function describeDetails(exif, source = 'import') {
    const photo = { width: 4000, height: 3000, capturedAt: '2027-01-08T12:00:00', source, exif };
    return describeEntry({ photo, edit: DEFAULT_EDIT }).details;
}

test('the exposure text leaves no gap for a missing value', () => {
    expect(describeDetails({ focalMm: 50, shutterS: 1 / 250, iso: 100 }).exposure).toBe('50 mm   1/250 s   ISO 100');
});

test('an APS-C camera is captioned with the focal length of its lens', () => {
    expect(describeDetails({ focalMm: 23, focal35Mm: 35 }).exposure).toBe('23 mm');
});

test('a phone is captioned with its 35 mm equivalent focal length', () => {
    expect(describeDetails({ focalMm: 4.2, focal35Mm: 26 }).exposure).toBe('26 mm');
});

test('the time of an import is not printed as its date', () => {
    expect(describeDetails({}).date).toBeNull();
});

test('a shot without EXIF is dated by its capture time', () => {
    expect(describeDetails({}, 'camera').date).toBe('8 January 2027');
});
