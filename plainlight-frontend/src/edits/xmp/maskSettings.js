// How Lightroom writes a mask's sliders and shapes. It calls a mask a correction, and a component a mask.
import round from 'lodash/round';
import { convertToRadians, wrapDegrees } from '../../utilities/angles';

export const MASK_PATHS_BY_SETTING = {
    LocalExposure2012: 'exposure',
    LocalContrast2012: 'contrast',
    LocalHighlights2012: 'highlights',
    LocalShadows2012: 'shadows',
    LocalWhites2012: 'whites',
    LocalBlacks2012: 'blacks',
    LocalTemperature: 'temperature',
    LocalTint: 'tint',
    LocalSaturation: 'saturation',
    LocalTexture: 'texture',
    LocalClarity2012: 'clarity',
    LocalDehaze: 'dehaze',
};

/** Holds a shared preset's masks as JSON, because the translation to Lightroom's values rounds them. */
export const OWN_MASKS_PROPERTY = 'ExactMasks';

const SKY_SUBTYPE = '2';
// A rotated ellipse is stated in its photo's proportions, which a preset does not record.
const ASSUMED_ASPECT_RATIO = 3 / 2;

/** A mask's settings run from −1 to 1. Returns the slider value that 1 stands for. */
export function getMaskSettingScale(path) {
    return path === 'exposure' ? 4 : 100;
}

/** Rotates a vector, in fractions of the photo, clockwise. */
function rotateVector({ x, y }, angleDeg) {
    const cosine = Math.cos(convertToRadians(angleDeg));
    const sine = Math.sin(convertToRadians(angleDeg));
    return { x: x * cosine - (y * sine) / ASSUMED_ASPECT_RATIO, y: x * sine * ASSUMED_ASPECT_RATIO + y * cosine };
}

const roundFraction = (value) => round(Number(value), 4);

const linear = {
    isMatch: ({ What }) => What === 'Mask/Gradient',
    readShape: ({ FullX, FullY, ZeroX, ZeroY }) => ({
        from: { x: roundFraction(FullX), y: roundFraction(FullY) },
        to: { x: roundFraction(ZeroX), y: roundFraction(ZeroY) },
    }),
    formatShape: ({ from, to }) => ({ What: 'Mask/Gradient', ZeroX: to.x, ZeroY: to.y, FullX: from.x, FullY: from.y }),
};

// Left, Top and Right, Bottom are opposite corners of the ellipse's box after its rotation.
const radial = {
    isMatch: ({ What }) => What === 'Mask/CircularGradient',
    readShape({ Left, Top, Right, Bottom, Angle = '0', Feather = '50' }) {
        const [left, top, right, bottom, angleDeg, feather] = [Left, Top, Right, Bottom, Angle, Feather].map(Number);
        const radii = rotateVector({ x: (right - left) / 2, y: (bottom - top) / 2 }, -angleDeg);
        return {
            center: { x: roundFraction((left + right) / 2), y: roundFraction((top + bottom) / 2) },
            radiusX: roundFraction(Math.abs(radii.x)),
            radiusY: roundFraction(Math.abs(radii.y)),
            angleDeg: round(wrapDegrees(angleDeg), 2),
            feather,
        };
    },
    formatShape({ center, radiusX, radiusY, angleDeg, feather, invert }) {
        const corner = rotateVector({ x: radiusX, y: radiusY }, angleDeg);
        return {
            What: 'Mask/CircularGradient',
            Top: center.y - corner.y,
            Left: center.x - corner.x,
            Bottom: center.y + corner.y,
            Right: center.x + corner.x,
            Angle: angleDeg,
            Midpoint: 50,
            Roundness: 0,
            Feather: Math.round(feather),
            Flipped: !invert,
            Version: 2,
        };
    },
};

const sky = {
    isMatch: ({ What, MaskSubType }) => What === 'Mask/Image' && MaskSubType === SKY_SUBTYPE,
    readShape: () => ({}),
    formatShape: () => ({
        What: 'Mask/Image',
        MaskVersion: 1,
        MaskSubType: SKY_SUBTYPE,
        ReferencePoint: '0.500000 0.500000',
    }),
};

/** The component types that both apps have. `readShape(settings)` and `formatShape(component)` are inverses. */
export const XMP_SHAPES = { linear, radial, sky };
