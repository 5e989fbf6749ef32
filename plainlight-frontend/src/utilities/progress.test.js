import sortedUniq from 'lodash/sortedUniq';
import { estimateCodecProgress, mapProgress } from './progress';

const SIZE = { width: 12_000, height: 9000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('mapProgress reports a fraction within its range', () => {
    const onProgress = jest.fn();
    mapProgress(onProgress, 0.5, 1)(0.5);
    expect(onProgress).toHaveBeenCalledWith(0.75);
});

test('the estimate keeps rising below 1 while a codec runs longer than expected', () => {
    const fractions = [];
    estimateCodecProgress(new Promise(() => {}), SIZE, (fraction) => fractions.push(fraction));
    jest.advanceTimersByTime(10_000);
    expect(fractions).toHaveLength(40);
    expect(fractions).toEqual(sortedUniq(fractions.toSorted()));
    expect(fractions.at(-1)).toBeLessThan(1);
});

test('the estimate stops when the codec fails', async () => {
    const decoding = estimateCodecProgress(Promise.reject(new Error('Injected failure')), SIZE, () => {});
    await expect(decoding).rejects.toThrow('Injected failure');
    expect(jest.getTimerCount()).toBe(0);
});
