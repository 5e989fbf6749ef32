// Converts between an edit's masks and the plan masks of plainlight-params, which the model reads and writes.
import omit from 'lodash/omit';
import round from 'lodash/round';
import { PLAN_REGION_TYPES, sanitizeMaskName } from 'plainlight-params';
import { getOutputSize, getOutputToSourceMatrix, getSourceToOutputMatrix } from '../edits/geometry';
import { convertToDegrees, convertToRadians } from '../utilities/angles';
import { transformPoint } from '../utilities/matrices';

// More digits would only cost the model tokens.
const DECIMAL_COUNT = 3;

function describeRegion({ components: [component, ...otherComponents], invert }) {
    const isPlanRegion = otherComponents.length === 0 && PLAN_REGION_TYPES.includes(component.type);
    return isPlanRegion ? { ...omit(component, 'mode'), invert: component.invert !== invert } : undefined;
}

/**
 * Returns `{id, name, region, params}` for each visible mask of `edit`. A plan refers to a mask by `name`, so that is
 * made unique. `region` is undefined for a shape that a plan cannot express, such as a brush.
 */
export function describeMasks(edit) {
    const masks = edit.masks.filter(({ hidden }) => !hidden);
    return masks.map((mask) => {
        const { id, name, params } = mask;
        const isNameShared = masks.some((other) => other !== mask && other.name.toLowerCase() === name.toLowerCase());
        return {
            id,
            name: isNameShared ? sanitizeMaskName(`${id}. ${name}`) : name,
            region: describeRegion(mask),
            params,
        };
    });
}

function mapPoint(point, { matrix }) {
    const { x, y } = transformPoint(matrix, point);
    return { x: round(x, DECIMAL_COUNT), y: round(y, DECIMAL_COUNT) };
}

/** Maps both semi-axes in pixels. Only a perspective skews them, and then the ellipse is approximate. */
function mapEllipse({ center, radiusX, radiusY, angleDeg }, mapping) {
    const { matrix, fromSize, toSize } = mapping;
    const mappedCenter = transformPoint(matrix, center);

    function mapSemiAxis(length, axisDeg) {
        const radians = convertToRadians(axisDeg);
        const end = transformPoint(matrix, {
            x: center.x + Math.cos(radians) / fromSize.width,
            y: center.y + Math.sin(radians) / fromSize.height,
        });
        const [x, y] = [(end.x - mappedCenter.x) * toSize.width, (end.y - mappedCenter.y) * toSize.height];
        return { length: length * Math.hypot(x, y), angleDeg: convertToDegrees(Math.atan(y / x)) };
    }

    const axes = [
        mapSemiAxis(radiusX * fromSize.width, angleDeg),
        mapSemiAxis(radiusY * fromSize.height, angleDeg + 90),
    ];
    const [horizontalAxis, verticalAxis] = Math.abs(axes[0].angleDeg) <= 45 ? axes : axes.reverse();
    return {
        center: mapPoint(center, mapping),
        radiusX: round(horizontalAxis.length / toSize.width, DECIMAL_COUNT),
        radiusY: round(verticalAxis.length / toSize.height, DECIMAL_COUNT),
        // `|| 0` replaces -0.
        angleDeg: round(horizontalAxis.angleDeg, 1) || 0,
    };
}

function mapRegion(region, mapping) {
    switch (region?.type) {
        case 'area':
            return { ...region, points: region.points.map((point) => mapPoint(point, mapping)) };
        case 'linear':
            return { ...region, from: mapPoint(region.from, mapping), to: mapPoint(region.to, mapping) };
        case 'radial':
            return { ...region, ...mapEllipse(region, mapping) };
        default:
            return region;
    }
}

function mapMasks(planMasks, mapping) {
    return planMasks.map(({ name, region, params }) => ({ name, region: mapRegion(region, mapping), params }));
}

/** Moves plan masks from fractions of the upright photo to fractions of the upload, which has the geometry of `edit`. */
export function mapMasksToUpload(planMasks, photoSize, edit) {
    const matrix = getSourceToOutputMatrix(photoSize, edit);
    return mapMasks(planMasks, { matrix, fromSize: photoSize, toSize: getOutputSize(photoSize, edit) });
}

/** The inverse of `mapMasksToUpload`. */
export function mapMasksToPhoto(planMasks, photoSize, edit) {
    const matrix = getOutputToSourceMatrix(photoSize, edit);
    return mapMasks(planMasks, { matrix, fromSize: getOutputSize(photoSize, edit), toSize: photoSize });
}
