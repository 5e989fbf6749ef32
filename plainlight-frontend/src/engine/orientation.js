// A source keeps its pixels as the file stores them, and the engine applies the EXIF orientation while it samples.
// Letting Skia's codec rotate them takes three times the memory and several times the decode time.
import { chainMatrices, createScaleMatrix } from '../utilities/matrices';
import { limitSize } from '../utilities/sizes';

const UPRIGHT_TO_STORED_MATRICES = {
    1: [1, 0, 0, 0, 1, 0, 0, 0, 1],
    2: [-1, 0, 1, 0, 1, 0, 0, 0, 1],
    3: [-1, 0, 1, 0, -1, 1, 0, 0, 1],
    4: [1, 0, 0, 0, -1, 1, 0, 0, 1],
    5: [0, 1, 0, 1, 0, 0, 0, 0, 1],
    6: [0, 1, 0, -1, 0, 1, 0, 0, 1],
    7: [0, -1, 1, -1, 0, 1, 0, 0, 1],
    8: [0, -1, 1, 1, 0, 0, 0, 0, 1],
};

export const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Returns the matrix from fractions of the upright photo to fractions of its stored pixels. */
export function getUprightToStoredMatrix(orientation) {
    return UPRIGHT_TO_STORED_MATRICES[orientation];
}

/** Orientations 5 to 8 include a quarter turn. */
export function getUprightSize({ width, height }, orientation) {
    return orientation >= 5 ? { width: height, height: width } : { width, height };
}

/** Returns the `{width, height, matrix}` of a pass that draws a whole image upright, within `longEdge` if given. */
export function createUprightMapping(imageSize, orientation, longEdge) {
    const { width, height } = limitSize(getUprightSize(imageSize, orientation), longEdge);
    const matrix = chainMatrices(
        createScaleMatrix(1 / width, 1 / height),
        getUprightToStoredMatrix(orientation),
        createScaleMatrix(imageSize.width, imageSize.height),
    );
    return { width, height, matrix };
}
