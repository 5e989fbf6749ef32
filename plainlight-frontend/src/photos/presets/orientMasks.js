import { getUprightToStoredMatrix } from '../../engine/orientation';
import { invertMatrix, transformPoint } from '../../utilities/matrices';

const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];
const TRANSPOSED_ORIENTATIONS = [5, 6, 7, 8];

function orientComponent(component, orientation) {
    const matrix = invertMatrix(getUprightToStoredMatrix(orientation));
    const { type, from, to, center, radiusX, radiusY, angleDeg } = component;
    if (type === 'linear') {
        return { ...component, from: transformPoint(matrix, from), to: transformPoint(matrix, to) };
    }
    if (type === 'radial') {
        return {
            ...component,
            center: transformPoint(matrix, center),
            ...(TRANSPOSED_ORIENTATIONS.includes(orientation) && { radiusX: radiusY, radiusY: radiusX }),
            ...(MIRRORED_ORIENTATIONS.includes(orientation) && { angleDeg: 0 - angleDeg }),
        };
    }
    return component;
}

/** Lightroom places a photo's gradients on its stored pixels. This moves them to the upright photo. */
export function orientMasks(masks, orientation) {
    return masks.map((mask) => ({
        ...mask,
        components: mask.components.map((component) => orientComponent(component, orientation)),
    }));
}
