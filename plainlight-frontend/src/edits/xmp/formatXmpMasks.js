import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import { convertToLightroom } from './lightroomValues';
import { getMaskSettingScale, MASK_PATHS_BY_SETTING, OWN_MASKS_PROPERTY, XMP_SHAPES } from './maskSettings';
import { OWN_NAMESPACE } from './settingNames';

export function canFormatMask({ components }) {
    return components.every(({ type }) => type in XMP_SHAPES);
}

function formatValues(settings) {
    return mapValues(settings, (value) => String(typeof value === 'number' ? round(value, 6) : value));
}

// Lightroom only adds and subtracts. It intersects by subtracting the inverse, and inverts a mask by De Morgan's laws.
function getCombination({ mode, invert }, index, mask) {
    if (index === 0) {
        return { isAdded: true, isInverted: invert !== mask.invert };
    }
    return { isAdded: (mode === 'add') !== mask.invert, isInverted: invert !== (mode === 'intersect') };
}

function buildShape(component, index, mask) {
    const { isAdded, isInverted } = getCombination(component, index, mask);
    return formatValues({
        ...XMP_SHAPES[component.type].formatShape({ ...component, invert: isInverted }),
        MaskActive: true,
        MaskBlendMode: isAdded ? 0 : 1,
        MaskInverted: isInverted,
        MaskValue: isAdded ? 1 : 0,
    });
}

/** Returns the Camera Raw settings of `mask`, in the form that `readCameraRawSettings` returns. */
export function buildCorrection(mask) {
    const values = convertToLightroom(mask.params);
    const settings = formatValues({
        What: 'Correction',
        CorrectionAmount: 1,
        CorrectionActive: !mask.hidden,
        CorrectionName: mask.name,
        ...mapValues(MASK_PATHS_BY_SETTING, (path) => (values[path] ?? 0) / getMaskSettingScale(path)),
    });
    return {
        ...settings,
        CorrectionMasks: mask.components.map((component, index) => buildShape(component, index, mask)),
    };
}

const formatAttributes = (settings) => mapKeys(settings, (value, name) => `@crs:${name}`);
const formatSequence = (items) => ({ 'rdf:Seq': { 'rdf:li': items } });

function formatCorrection({ CorrectionMasks, ...settings }) {
    const shapes = formatSequence(CorrectionMasks.map(formatAttributes));
    return { 'rdf:Description': { ...formatAttributes(settings), 'crs:CorrectionMasks': shapes } };
}

/** Returns the XMP properties for those of `masks` that Lightroom has a match for. */
export function formatXmpMasks(masks) {
    const matchedMasks = masks.filter(canFormatMask);
    if (matchedMasks.length === 0) {
        return {};
    }
    return {
        'crs:MaskGroupBasedCorrections': formatSequence(matchedMasks.map(buildCorrection).map(formatCorrection)),
        [`${OWN_NAMESPACE.prefix}:${OWN_MASKS_PROPERTY}`]: JSON.stringify(matchedMasks),
    };
}
