import { buildGridRows } from './buildGridRows';

test('starts a new row for each section', () => {
    const rows = buildGridRows([{ title: 'Today', photos: [1, 2, 3, 4] }, { photos: [5] }], 3);
    expect(rows.map((row) => row.title ?? row.photos)).toEqual(['Today', [1, 2, 3], [4], [5]]);
});
