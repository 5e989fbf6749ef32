/** Takes two lists of levels, or two lists of colors. */
export function getMaxDifference(first, second) {
    const secondLevels = second.flat();
    return Math.max(...first.flat().map((level, index) => Math.abs(level - secondLevels[index])));
}

/** For the three levels of one color, this is its chroma. */
export function getSpread(levels) {
    return Math.max(...levels) - Math.min(...levels);
}

export function getRedLevels(rgbaPixels) {
    return Array.from(rgbaPixels).filter((_, index) => index % 4 === 0);
}

/** Returns how far a level falls below an earlier one. It is 0 for levels that never decrease. */
export function getMaxReversal(levels) {
    return Math.max(...levels.map((level, index) => Math.max(...levels.slice(0, index + 1)) - level));
}
