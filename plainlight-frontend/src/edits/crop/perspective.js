// The rules of the Perspective tool. `perspective` is stored along the original's axes, and shown along the screen's.
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { convertToDegrees } from '../../utilities/angles';
import {
    chainMatrices,
    createRotationMatrix,
    createScaleMatrix,
    invertMatrix,
    transformPoint,
} from '../../utilities/matrices';
import { getLongEdge } from '../../utilities/sizes';
import {
    CONVERGENCE_PER_UNIT,
    getCorrectionMatrix,
    getOrientation,
    MAX_PERSPECTIVE,
    NO_PERSPECTIVE,
} from '../geometry';
import { transformPhoto } from './cropGeometry';

// Past this focal length, the stretch that a turned camera implies would make the sliders hard to control.
const MAX_FOCAL_35_MM = 50;

function getPhotoToScreenMatrix(geometry) {
    const { flipH, rotationDeg } = getOrientation(geometry);
    return chainMatrices(createScaleMatrix(flipH ? -1 : 1, 1), createRotationMatrix(rotationDeg));
}

function transformValues(matrix, { vertical, horizontal }) {
    const { x, y } = transformPoint(matrix, { x: horizontal, y: vertical });
    return { vertical: round(y, 1) || 0, horizontal: round(x, 1) || 0 };
}

/** Returns the sliders' `{vertical, horizontal}`. */
export function getPerspectiveValues(geometry) {
    return transformValues(getPhotoToScreenMatrix(geometry), geometry.perspective);
}

function createPerspective(geometry, photo, sliderValues) {
    const values = transformValues(invertMatrix(getPhotoToScreenMatrix(geometry)), sliderValues);
    if (values.vertical === 0 && values.horizontal === 0) {
        return NO_PERSPECTIVE;
    }
    return { ...values, focal35Mm: Math.min(photo.exif?.focal35Mm ?? NO_PERSPECTIVE.focal35Mm, MAX_FOCAL_35_MM) };
}

/** Sets the sliders that `sliderValues` names. */
export function setPerspective(geometry, photo, sliderValues) {
    const perspective = createPerspective(geometry, photo, { ...getPerspectiveValues(geometry), ...sliderValues });
    return transformPhoto(geometry, photo, { perspective });
}

/**
 * Makes the lines through a vanishing point vertical. In the flipped and turned photo, `lean` is dx/dy of the one
 * through the center, and `convergence` is the reciprocal of the point's y, in long edges from the center.
 */
export function makeVerticalsUpright(geometry, photo, { lean, convergence }) {
    // The camera turns toward the vanishing point, so a leaning photo takes part of the correction horizontally.
    const vertical = clamp(convergence / (1 + lean ** 2) / CONVERGENCE_PER_UNIT, -MAX_PERSPECTIVE, MAX_PERSPECTIVE);
    const perspective = createPerspective(geometry, photo, { vertical, horizontal: vertical * lean });
    const correction = getCorrectionMatrix(photo, { ...getOrientation(geometry), perspective });
    // Any two points on the line through the center give the tilt that remains after the correction.
    const [start, end] = [0, getLongEdge(photo) / 10].map((y) => transformPoint(correction, { x: lean * y, y }));
    const tiltDeg = round(convertToDegrees(Math.atan2(end.x - start.x, end.y - start.y)), 2);
    return transformPhoto(geometry, photo, { tiltDeg, perspective });
}
