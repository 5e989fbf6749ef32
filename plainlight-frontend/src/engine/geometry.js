// The order is: upright original, `flipH`, `rotationDeg` clockwise about the center, then `cropRect` in fractions of
// the frame after the quarter turns. A matrix is the row-major affine transform [a, b, tx, c, d, ty].
import { convertToRadians } from '../utilities/angles';

/** The whole picture, as a `cropRect` or a region. */
export const FULL_RECT = { x: 0, y: 0, w: 1, h: 1 };

/** Splits `rotationDeg` into `quarterTurnCount` (0..3) and `fineDeg` (−45..45). A tie takes the turn nearer to 0°. */
export function splitRotation(rotationDeg) {
    const signedTurnCount = Math.sign(rotationDeg) * Math.ceil(Math.abs(rotationDeg) / 90 - 0.5);
    return { quarterTurnCount: ((signedTurnCount % 4) + 4) % 4, fineDeg: rotationDeg - signedTurnCount * 90 };
}

/** Returns the size of the frame that `cropRect` refers to. */
export function getFrameSize({ width, height }, rotationDeg) {
    return splitRotation(rotationDeg).quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
}

export function getLongEdge({ width, height }) {
    return Math.max(width, height);
}

function scaleSize({ width, height }, scale) {
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Scales `size` down so that its longer side is at most `longEdge`. */
export function limitSize(size, longEdge) {
    return scaleSize(size, Math.min(1, (longEdge ?? Infinity) / getLongEdge(size)));
}

/** Returns the largest whole size that has the aspect ratio of `size` and fits in `bounds`. */
export function fitSize(size, bounds) {
    return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}

// The crop snaps to whole pixels, so that an unrotated crop copies pixels without resampling them.
function getCropBounds(frameSize, cropRect) {
    const { width, height } = limitSize({ width: cropRect.w * frameSize.width, height: cropRect.h * frameSize.height });
    const x = Math.min(Math.round(cropRect.x * frameSize.width), frameSize.width - width);
    const y = Math.min(Math.round(cropRect.y * frameSize.height), frameSize.height - height);
    return { x, y, width, height };
}

/** Returns the pixel size of a source of `size` after `geometry`, reduced to `longEdge` if that is given. */
export function getOutputSize(size, { cropRect, rotationDeg }, longEdge) {
    return limitSize(getCropBounds(getFrameSize(size, rotationDeg), cropRect), longEdge);
}

export function createScaleMatrix(scaleX, scaleY) {
    return [scaleX, 0, 0, 0, scaleY, 0];
}

function createTranslationMatrix(x, y) {
    return [1, 0, x, 0, 1, y];
}

function createRotationMatrix(clockwiseDeg) {
    const radians = convertToRadians(clockwiseDeg);
    return [Math.cos(radians), -Math.sin(radians), 0, Math.sin(radians), Math.cos(radians), 0];
}

/** Returns the matrix that applies `matrices` from first to last. */
export function chainMatrices(...matrices) {
    return matrices.reduce((first, second) => [
        second[0] * first[0] + second[1] * first[3],
        second[0] * first[1] + second[1] * first[4],
        second[0] * first[2] + second[1] * first[5] + second[2],
        second[3] * first[0] + second[4] * first[3],
        second[3] * first[1] + second[4] * first[4],
        second[3] * first[2] + second[4] * first[5] + second[5],
    ]);
}

export function invertMatrix([a, b, tx, c, d, ty]) {
    const determinant = a * d - b * c;
    return [d, -b, b * ty - d * tx, -c, a, c * tx - a * ty].map((value) => value / determinant);
}

export function transformPoint([a, b, tx, c, d, ty], { x, y }) {
    return { x: a * x + b * y + tx, y: c * x + d * y + ty };
}

/** Returns the matrix from fractions of the output to fractions of the upright source of `size`. */
export function getOutputToSourceMatrix(size, { cropRect, rotationDeg, flipH }) {
    const frameSize = getFrameSize(size, rotationDeg);
    const crop = getCropBounds(frameSize, cropRect);
    return chainMatrices(
        createScaleMatrix(crop.width, crop.height),
        createTranslationMatrix(crop.x - frameSize.width / 2, crop.y - frameSize.height / 2),
        createRotationMatrix(-rotationDeg),
        createScaleMatrix((flipH ? -1 : 1) / size.width, 1 / size.height),
        createTranslationMatrix(0.5, 0.5),
    );
}
