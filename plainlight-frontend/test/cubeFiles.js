import times from 'lodash/times';

/** Returns the text of a .cube file that maps each `[r, g, b]` in 0..1 to `mapColor` of it. */
export function formatCube(size, mapColor = (color) => color, keywordLines = []) {
    const rows = times(size ** 3, (index) => {
        const color = [1, size, size ** 2].map((stride) => (Math.floor(index / stride) % size) / (size - 1));
        return mapColor(color).join(' ');
    });
    return `${[`LUT_3D_SIZE ${size}`, ...keywordLines, ...rows].join('\n')}\n`;
}
