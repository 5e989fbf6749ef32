import * as fc from 'fast-check';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { findQuantile } from './histogram.js';

test('the bin of a quantile is the value at that rank among the sorted values', () => {
    const valueLists = fc.array(fc.nat(15), { minLength: 1 });
    const property = fc.property(valueLists, fc.constantFrom(0.05, 0.5, 0.95, 1), (values, quantile) => {
        const counts = range(16).map((binIndex) => values.filter((value) => value === binIndex).length);
        const expected = sortBy(values)[Math.ceil(quantile * values.length) - 1];
        expect(findQuantile(counts, quantile).binIndex).toBe(expected);
    });
    fc.assert(property);
});

test('binFraction locates the quantile inside its bin', () => {
    expect(findQuantile([3, 0, 4, 1], 0.5)).toEqual({ binIndex: 2, binFraction: 0.25 });
});
