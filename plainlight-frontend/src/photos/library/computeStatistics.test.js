import { computeStatistics } from './computeStatistics';

const NOW = new Date(2027, 0, 15);

function createShot({ date = NOW, ...fields } = {}) {
    return {
        source: 'camera',
        state: 'active',
        aspect: '4:3',
        format: 'jpeg',
        exif: {},
        capturedAt: date.toISOString(),
        ...fields,
    };
}

test('counts active and trashed shots, but no imports', () => {
    const photos = [
        createShot(),
        createShot({ state: 'trashed' }),
        createShot({ state: 'purging' }),
        createShot({ source: 'import' }),
    ];
    expect(computeStatistics(photos, NOW).shotCount).toBe(2);
});

test('charts every month since the first shot, empty ones included', () => {
    const { months } = computeStatistics(
        [createShot({ date: new Date(2026, 5, 30) }), createShot(), createShot()],
        NOW,
    );
    expect(months.map(({ count }) => count)).toEqual([1, 0, 0, 0, 0, 0, 0, 2]);
    expect(months[0]).toMatchObject({ label: 'Jun', year: 2026 });
});

test('ranks focal lengths by their 35 mm equivalent and leaves out shots without one', () => {
    const photos = [13, 24, 24, undefined].map((focal35Mm) => createShot({ exif: { focalMm: 4, focal35Mm } }));
    expect(computeStatistics(photos, NOW).focalLengths).toEqual([
        { label: '24 mm', count: 2 },
        { label: '13 mm', count: 1 },
    ]);
});

test('ranks physical focal lengths when no shot has a 35 mm equivalent', () => {
    const photos = [createShot({ exif: { focalMm: 4.7 } })];
    expect(computeStatistics(photos, NOW).focalLengths).toEqual([{ label: '4.7 mm', count: 1 }]);
});
