import castArray from 'lodash/castArray';
import findKey from 'lodash/findKey';
import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import round from 'lodash/round';
import startCase from 'lodash/startCase';
import {
    findExceededMaskLimit,
    listParamChanges,
    sanitizeMaskComponent,
    sanitizeMaskName,
    sanitizeMasks,
    sanitizeParams,
} from 'plainlight-params';
import { parseStoredJson } from '../../utilities/parseStoredJson';
import { buildCorrection, canFormatMask } from './formatXmpMasks';
import { convertFromLightroom } from './lightroomValues';
import { getMaskSettingScale, MASK_PATHS_BY_SETTING, OWN_MASKS_PROPERTY, XMP_SHAPES } from './maskSettings';

// All but the first are from before Lightroom could combine shapes.
const MASK_LIST_SETTINGS = [
    'MaskGroupBasedCorrections',
    'GradientBasedCorrections',
    'CircularGradientBasedCorrections',
    'PaintBasedCorrections',
];

/** The names of the settings that `readXmpMasks` reads. */
export const MASK_SETTINGS = [...MASK_LIST_SETTINGS, OWN_MASKS_PROPERTY];

const ADJUSTMENT_SETTING = /^Local|Curve$/;
const QUALIFYING_SETTINGS = ['LocalToningHue', 'LocalCurveRefineSaturation'];
const UNMATCHED_SHAPE_NAMES = [
    [/Paint|Aggregate/, 'a brush'],
    [/Range/, 'a range'],
    [/Image/, 'a subject selection'],
];

const isTrue = (value) => /^true$/i.test(value);
const listStructures = (value) => castArray(value).filter(isPlainObject);

function listActiveShapes({ CorrectionMasks, CorrectionRangeMask }) {
    const shapes = listStructures(CorrectionMasks).filter(({ MaskActive = 'true' }) => isTrue(MaskActive));
    return Number(CorrectionRangeMask?.Type) > 0 ? [...shapes, { What: 'Mask/RangeMask' }] : shapes;
}

/** Returns undefined for a shape that has no match here, or is damaged. */
function readComponent(shape) {
    const type = findKey(XMP_SHAPES, ({ isMatch }) => isMatch(shape));
    // Before MaskInverted existed, a radial gradient acted outside its ellipse unless it was flipped.
    const isInverted =
        'MaskInverted' in shape ? isTrue(shape.MaskInverted) : type === 'radial' && !isTrue(shape.Flipped);
    // Lightroom intersects by subtracting the inverse.
    const combination =
        shape.MaskBlendMode === '1' ? { mode: isInverted ? 'intersect' : 'subtract' } : { invert: isInverted };
    return sanitizeMaskComponent({ type, ...combination, ...XMP_SHAPES[type]?.readShape(shape) });
}

function readMaskParams(correction) {
    const amount = Number(correction.CorrectionAmount ?? 1);
    const entries = Object.entries(MASK_PATHS_BY_SETTING)
        .map(([name, path]) => [path, round(Number(correction[name]) * amount * getMaskSettingScale(path), 2)])
        .filter(([, value]) => Number.isFinite(value) && value !== 0);
    return convertFromLightroom(Object.fromEntries(entries));
}

function listUnmatchedAdjustments(correction) {
    const isMatched = (name) => name in MASK_PATHS_BY_SETTING && Number.isFinite(Number(correction[name]));
    return Object.keys(correction)
        .filter((name) => ADJUSTMENT_SETTING.test(name) && Number(correction[name]) !== 0)
        .filter((name) => !isMatched(name) && !QUALIFYING_SETTINGS.includes(name))
        .map((name) => startCase(name.replace(/^Local/, '')));
}

function isShapeApproximated({ Angle = '0', Roundness = '0' }) {
    return Number(Angle) !== 0 || Number(Roundness) !== 0;
}

function describeShape({ What }) {
    return UNMATCHED_SHAPE_NAMES.find(([pattern]) => pattern.test(What))?.[1] ?? "a shape that can't be read";
}

// A mask with an unmatched shape is left out whole, because the rest of it would adjust the wrong part of the photo.
function addCorrection(result, correction, name) {
    const shapes = listActiveShapes(correction);
    const unmatchedShape = shapes.find((shape) => !readComponent(shape));
    if (unmatchedShape) {
        result.ignored.push(`The mask “${name}” (it uses ${describeShape(unmatchedShape)})`);
        return;
    }
    const hidden = !isTrue(correction.CorrectionActive ?? 'true');
    const mask = { name, hidden, params: readMaskParams(correction), components: shapes.map(readComponent) };
    if (findExceededMaskLimit([...result.masks, mask])) {
        result.ignored.push(`The mask “${name}” (over the limit for masks)`);
        return;
    }
    result.masks = sanitizeMasks([...result.masks, mask]);
    const limitedLabels = listParamChanges(mask.params, sanitizeParams(mask.params)).map(
        ({ definition }) => definition.label,
    );
    result.ignored.push(...listUnmatchedAdjustments(correction).map((label) => `${label} in the mask “${name}”`));
    result.approximated.push(...limitedLabels.map((label) => `${label} in the mask “${name}”`));
    if (shapes.some(isShapeApproximated)) {
        result.approximated.push(`The shape of the mask “${name}”`);
    }
}

/** Returns the `masks` of Camera Raw `settings`, with user-facing names for what was `ignored` and `approximated`. */
export function readXmpMasks(settings) {
    const result = { masks: [], ignored: [], approximated: [] };
    const corrections = MASK_LIST_SETTINGS.flatMap((name) => listStructures(settings[name]));
    const ownMasks = sanitizeMasks(parseStoredJson(settings[OWN_MASKS_PROPERTY] ?? '[]')).filter(canFormatMask);
    // The exact masks hold only while no other program has changed the corrections.
    if (isEqual(ownMasks.map(buildCorrection), corrections)) {
        return { ...result, masks: ownMasks };
    }
    corrections.forEach((correction, index) => {
        addCorrection(result, correction, sanitizeMaskName(correction.CorrectionName) || `Mask ${index + 1}`);
    });
    return result;
}
