/** The ratios that the camera offers, as long edge / short edge. */
export const ASPECT_RATIOS = { '1:1': 1, '4:3': 4 / 3, '16:9': 16 / 9 };

// Sensors that are sold as 4:3 miss it slightly, such as 4080×3072.
const RATIO_TOLERANCE = 0.01;

/** Returns '1:1', '4:3', '16:9' or 'other', for either orientation. */
export function classifyAspect({ width, height }) {
    const ratio = Math.max(width, height) / Math.min(width, height);
    const aspects = Object.keys(ASPECT_RATIOS);
    return aspects.find((aspect) => Math.abs(ratio / ASPECT_RATIOS[aspect] - 1) <= RATIO_TOLERANCE) ?? 'other';
}

/** Returns the largest centered cropRect of `aspect` in the image's orientation, with its edges on whole pixels. */
export function getAspectCropRect({ width, height }, aspect) {
    const ratio = width >= height ? ASPECT_RATIOS[aspect] : 1 / ASPECT_RATIOS[aspect];
    const cropWidth = Math.min(width, Math.round(height * ratio));
    const cropHeight = Math.min(height, Math.round(width / ratio));
    return {
        x: Math.floor((width - cropWidth) / 2) / width,
        y: Math.floor((height - cropHeight) / 2) / height,
        w: cropWidth / width,
        h: cropHeight / height,
    };
}

/** Tells whether `photo` is a shot whose file has yet to be cropped to the ratio it was framed in. */
export function needsRatioCrop(photo) {
    return photo.source === 'camera' && !photo.initialCropRect && classifyAspect(photo) !== photo.aspect;
}
