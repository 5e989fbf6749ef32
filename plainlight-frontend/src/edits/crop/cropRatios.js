import { getFrameSize } from '../geometry';
import { getCropAspect, isSameAspect } from './cropGeometry';

export const FREE_RATIO_ID = 'free';
const FIXED_RATIOS = [
    [1, 1],
    [4, 3],
    [3, 2],
    [4, 5],
    [16, 9],
];

/**
 * Returns `{id, label, aspect, matchesCrop}` for each ratio on offer; Free has no `aspect`. A ratio is oriented like
 * the crop if it matches the crop, and otherwise upright in an upright frame.
 */
export function listCropRatios(geometry, photoSize) {
    const frame = getFrameSize(photoSize, geometry.rotationDeg);
    const cropAspect = getCropAspect(geometry, photoSize);

    function orientRatio([width, height]) {
        const matchesAsListed = isSameAspect(cropAspect, width / height);
        const matchesCrop = matchesAsListed || isSameAspect(cropAspect, height / width);
        const isSwapped = matchesCrop ? !matchesAsListed : frame.height > frame.width && width > height;
        const sides = isSwapped ? [height, width] : [width, height];
        return { id: `${width}:${height}`, label: sides.join(':'), aspect: sides[0] / sides[1], matchesCrop };
    }

    return [
        { ...orientRatio([frame.width, frame.height]), id: 'original', label: 'Original' },
        { id: FREE_RATIO_ID, label: 'Free', matchesCrop: true },
        ...FIXED_RATIOS.map(orientRatio),
    ];
}

/** Returns `chosenId` while the crop has that ratio. After an undo or a paste, returns the ratio that it has. */
export function getActiveRatioId(geometry, photoSize, chosenId) {
    const matchingIds = listCropRatios(geometry, photoSize)
        .filter(({ matchesCrop }) => matchesCrop)
        .map(({ id }) => id);
    if (matchingIds.includes(chosenId)) {
        return chosenId;
    }
    return matchingIds.find((id) => id !== FREE_RATIO_ID) ?? FREE_RATIO_ID;
}
