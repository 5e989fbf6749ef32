import { UserError } from '../../utilities/UserError';
import { parseXmp, readXmpProperties } from '../../utilities/xmp';
import { CAMERA_RAW_NAMESPACE, OWN_NAMESPACE } from './settingNames';

function parsePresetText(text) {
    if (!text.startsWith('<')) {
        throw new UserError("This isn't an .xmp preset. Export it from Lightroom as .xmp.");
    }
    try {
        return parseXmp(text);
    } catch (cause) {
        throw new UserError('This file is damaged or cut off.', { cause });
    }
}

/** Returns the top-level Camera Raw settings of an XMP document, and this app's own, by name. Masks and profiles stay nested. */
export function readCameraRawSettings(text) {
    const xmp = parsePresetText(text);
    return { ...readXmpProperties(xmp, CAMERA_RAW_NAMESPACE), ...readXmpProperties(xmp, OWN_NAMESPACE) };
}
