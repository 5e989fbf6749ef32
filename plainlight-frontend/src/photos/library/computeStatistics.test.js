import { computeStatistics } from './computeStatistics';

const NOW = new Date(2027, 0, 15);

const createGroup = (fields) => ({ month: '2027-01', aspect: '4:3', format: 'jpeg', count: 1, ...fields });

test('charts every month since the first shot, empty ones included', () => {
    const { months } = computeStatistics([createGroup({ month: '2026-06' }), createGroup({ count: 2 })], NOW);
    expect(months.map(({ count }) => count)).toEqual([1, 0, 0, 0, 0, 0, 0, 2]);
    expect(months[0]).toMatchObject({ label: 'Jun', year: 2026 });
});

test('ranks focal lengths by their 35 mm equivalent, and counts the shots without one as unknown', () => {
    const groups = [13, 24, 24, null].map((focal35Mm) => createGroup({ focalMm: 4, focal35Mm }));
    expect(computeStatistics(groups, NOW).focalLengths).toEqual([
        { label: '24 mm', count: 2 },
        { label: '13 mm', count: 1 },
        { label: 'Unknown', count: 1 },
    ]);
});

test('sums the focal lengths past the five most used', () => {
    const groups = [1, 2, 3, 4, 5, 6, 7].map((count) => createGroup({ count, focal35Mm: count * 10 }));
    expect(computeStatistics(groups, NOW).focalLengths.slice(4)).toEqual([
        { label: '30 mm', count: 3 },
        { label: 'Other', count: 3 },
    ]);
});

test('ranks physical focal lengths when no shot has a 35 mm equivalent', () => {
    const { focalLengths } = computeStatistics([createGroup({ focalMm: 4.7 })], NOW);
    expect(focalLengths).toEqual([{ label: '4.7 mm', count: 1 }]);
});

test('has no focal length chart when no shot has one', () => {
    expect(computeStatistics([createGroup()], NOW).focalLengths).toEqual([]);
});
