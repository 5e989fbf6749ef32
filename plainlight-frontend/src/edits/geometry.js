// The one model of an edit's geometry, for the engine and the crop tool. The order is: upright original, `perspective`,
// `flipH`, `rotationDeg` clockwise about the center, then `cropRect` in fractions of the frame. The frame is the
// original's outline after the quarter turns.
import {
    chainMatrices,
    createRotationMatrix,
    createScaleMatrix,
    createTranslationMatrix,
    invertMatrix,
} from '../utilities/matrices';
import { getLongEdge, limitSize, scaleSize } from '../utilities/sizes';

/** The whole picture, as a `cropRect` or a region. */
export const FULL_RECT = { x: 0, y: 0, w: 1, h: 1 };

/**
 * `vertical` and `horizontal` are −100..100, and negative values enlarge the top and the left. `focal35Mm` is the lens
 * that the correction assumes.
 */
export const NO_PERSPECTIVE = { vertical: 0, horizontal: 0, focal35Mm: 28 };
export const MAX_PERSPECTIVE = 100;

/** A perspective value times this is the reciprocal of the vanishing point's distance from the center, in long edges. */
export const CONVERGENCE_PER_UNIT = 0.009;

const FULL_FRAME_DIAGONAL_MM = 43.27;

/** Splits `rotationDeg` into `quarterTurnCount` (0..3) and `fineDeg` (−45..45). A tie takes the turn nearer to 0°. */
export function splitRotation(rotationDeg) {
    const signedTurnCount = Math.sign(rotationDeg) * Math.ceil(Math.abs(rotationDeg) / 90 - 0.5);
    return { quarterTurnCount: ((signedTurnCount % 4) + 4) % 4, fineDeg: rotationDeg - signedTurnCount * 90 };
}

/** Returns the `{flipH, rotationDeg}` of the flip and the quarter turns alone. */
export function getOrientation({ flipH, rotationDeg }) {
    return { flipH, rotationDeg: 90 * splitRotation(rotationDeg).quarterTurnCount };
}

/** Returns the size of the frame that `cropRect` refers to. */
export function getFrameSize({ width, height }, rotationDeg) {
    return splitRotation(rotationDeg).quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
}

/**
 * Returns `{matrix, centerScale}`. The matrix acts on pixels from the photo's center, and shows what the camera would
 * have seen had it been turned. It reduces the result by `centerScale`, so that both center lines still fit the frame.
 */
function getPerspectiveTransform(photoSize, { vertical, horizontal, focal35Mm }) {
    const { width, height } = photoSize;
    const focalLength = (focal35Mm / FULL_FRAME_DIAGONAL_MM) * Math.hypot(width, height);

    function measureAxis(value, length) {
        const slope = (-value * CONVERGENCE_PER_UNIT) / getLongEdge(photoSize);
        // 1 / cos of the camera's angle. Without it a corrected building looks squat.
        const stretch = Math.hypot(1, slope * focalLength);
        const growth = stretch / (1 - ((slope * length) / 2) ** 2);
        return { slope, stretch, growth, shift: growth * slope * (length / 2) ** 2 };
    }

    const [x, y] = [measureAxis(horizontal, width), measureAxis(vertical, height)];
    const fitScale = 1 / Math.max(x.growth, y.growth);
    return {
        matrix: chainMatrices(
            [x.stretch, 0, 0, 0, y.stretch, 0, x.slope, y.slope, 1],
            createTranslationMatrix(x.shift, y.shift),
            createScaleMatrix(fitScale, fitScale),
        ),
        centerScale: fitScale * Math.sqrt(x.stretch * y.stretch),
    };
}

/** Returns the matrix from fractions of the upright photo to pixels from the center of the frame. */
export function getSourceToFrameMatrix(photoSize, { perspective, flipH, rotationDeg }) {
    return chainMatrices(
        createTranslationMatrix(-0.5, -0.5),
        createScaleMatrix(photoSize.width, photoSize.height),
        getPerspectiveTransform(photoSize, perspective).matrix,
        createScaleMatrix(flipH ? -1 : 1, 1),
        createRotationMatrix(rotationDeg),
    );
}

/** Returns the matrix by which perspective and tilt move the oriented photo, in pixels from the frame's center. */
export function getCorrectionMatrix(photoSize, geometry) {
    const orientedMatrix = getSourceToFrameMatrix(photoSize, {
        ...getOrientation(geometry),
        perspective: NO_PERSPECTIVE,
    });
    return chainMatrices(invertMatrix(orientedMatrix), getSourceToFrameMatrix(photoSize, geometry));
}

/**
 * Returns the crop in output pixels, and the `frameSize` in them, at which the photo's center keeps its resolution.
 * The crop snaps to whole pixels, so that an unrotated crop copies pixels without resampling them.
 */
function getCropBounds(photoSize, { cropRect, rotationDeg, perspective }) {
    const { centerScale } = getPerspectiveTransform(photoSize, perspective);
    const frameSize = scaleSize(getFrameSize(photoSize, rotationDeg), 1 / centerScale);
    const { width, height } = limitSize({ width: cropRect.w * frameSize.width, height: cropRect.h * frameSize.height });
    const x = Math.min(Math.round(cropRect.x * frameSize.width), frameSize.width - width);
    const y = Math.min(Math.round(cropRect.y * frameSize.height), frameSize.height - height);
    return { x, y, width, height, frameSize };
}

/** Returns the pixel size of a photo after `geometry`, reduced to `longEdge` if that is given. */
export function getOutputSize(photoSize, geometry, longEdge) {
    return limitSize(getCropBounds(photoSize, geometry), longEdge);
}

/** Returns the matrix from fractions of the upright photo to fractions of the output. */
export function getSourceToOutputMatrix(photoSize, geometry) {
    const { width, height } = getFrameSize(photoSize, geometry.rotationDeg);
    const { frameSize, ...crop } = getCropBounds(photoSize, geometry);
    return chainMatrices(
        getSourceToFrameMatrix(photoSize, geometry),
        createScaleMatrix(frameSize.width / width, frameSize.height / height),
        createTranslationMatrix(frameSize.width / 2 - crop.x, frameSize.height / 2 - crop.y),
        createScaleMatrix(1 / crop.width, 1 / crop.height),
    );
}

/** Returns the matrix from fractions of the output to fractions of the upright photo. */
export function getOutputToSourceMatrix(photoSize, geometry) {
    return invertMatrix(getSourceToOutputMatrix(photoSize, geometry));
}
