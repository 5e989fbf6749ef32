import { getInitialFrame, splitIntoFrames } from './frameOptions';

test.each([
    [2, 'pair'],
    [3, 'strip'],
    [4, 'grid'],
])('a selection of %i photos starts as a %s', (selectedCount, expectedLayout) => {
    expect(getInitialFrame({ layout: 'square' }, selectedCount).layout).toBe(expectedLayout);
});

test.each([1, 5])('a selection of %i starts in the remembered single-photo layout', (selectedCount) => {
    expect(getInitialFrame({ layout: 'square' }, selectedCount).layout).toBe('square');
});

test('a remembered collage layout is not applied to a single photo', () => {
    expect(getInitialFrame({ layout: 'grid' }, 1).layout).toBe('fit');
});

test('the line of the last export is not filled in', () => {
    expect(getInitialFrame({ title: 'Lake Bled' }, 1).title).toBe('');
});

test.each([
    ['pair', ['pair', 'pair', 'fit']],
    ['strip', ['strip', 'pair']],
    ['grid', ['grid', 'fit']],
])('five photos in the %s layout make the frames %j', (layout, expectedLayouts) => {
    const frames = splitIntoFrames(['a', 'b', 'c', 'd', 'e'], { layout });
    expect(frames.map(({ frame }) => frame.layout)).toEqual(expectedLayouts);
});
