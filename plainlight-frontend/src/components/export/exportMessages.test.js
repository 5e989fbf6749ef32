import { UserError } from '../../utilities/UserError';
import { describeOutcome, formatFailureNotice } from './exportMessages';

const FILE = { isReduced: false };
const TECHNICAL_ERROR = new Error('EIO');
const STORAGE_ERROR = new UserError('Not enough space; photo not saved', { code: 'storage-full' });

test.each([
    ['share', 1, [FILE], [], ''],
    ['share', 1, [], [STORAGE_ERROR], 'Not enough space to share. Free some storage and try again.'],
    ['share', 1, [{ isReduced: true }], [], 'Reduced to the largest size this phone can handle.'],
    ['save', 2, [FILE, FILE], [], 'Saved 2 photos to your photo library.'],
    ['save', 3, [FILE], [], 'Saved 1 of 3 photos.'],
    ['save', 2, [FILE], [TECHNICAL_ERROR], "Saved 1 of 2 photos. 1 couldn't be exported."],
    ['save', 1, [], [STORAGE_ERROR], 'Not enough space; photo not saved'],
    ['save', 1, [], [TECHNICAL_ERROR], "Couldn't save. Please try again."],
])('%s of %i with results %j and errors %p reads "%s"', (destination, jobCount, results, errors, expectedMessage) => {
    const failures = errors.map((error) => ({ error }));
    expect(describeOutcome(destination, jobCount, { results, failures })).toBe(expectedMessage);
});

test('the failure notice names each photo', () => {
    expect(formatFailureNotice('Summary.', [{ name: 'a.jpg' }, null])).toBe('Summary.\na.jpg\nA deleted photo');
});

test('the failure notice counts the photos after the fifth', () => {
    const photos = [...'abcdefg'].map((name) => ({ name }));
    expect(formatFailureNotice('Summary.', photos)).toBe('Summary.\na\nb\nc\nd\ne\nand 2 more');
});
