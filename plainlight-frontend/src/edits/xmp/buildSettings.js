import get from 'lodash/get';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { PARAMS_BY_PATH } from 'plainlight-params';
import { convertToLightroom } from './lightroomValues';
import { PATHS_BY_GRAY_MIXER_SETTING, PATHS_BY_SETTING } from './settingNames';

/** The HSL luminance that matches 1 of Lightroom's gray mixer. */
export const GRAY_MIXER_FACTOR = 1.7;

function pickSettings(params, pathsBySetting) {
    const values = mapValues(pathsBySetting, (path) => get(params, path));
    return pickBy(values, (value) => value !== undefined);
}

function formatValue(value) {
    return Array.isArray(value) ? value.map((point) => point.map(Math.round).join(', ')) : String(value);
}

function buildGrayscaleSettings(params) {
    const luminances = params.lightroomStyle?.hsl ? {} : pickSettings(params, PATHS_BY_GRAY_MIXER_SETTING);
    return { ConvertToGrayscale: 'True', ...mapValues(luminances, (value) => Math.round(value / GRAY_MIXER_FACTOR)) };
}

/** Returns the Camera Raw settings of the partial Params `params`, in the form that `readCameraRawSettings` returns. */
export function buildSettings(params) {
    const settings = {
        // Lightroom reads grading without this setting as split toning, whose blending is 100.
        ...(params.grading && { ColorGradeBlending: PARAMS_BY_PATH['grading.blending'].defaultValue }),
        ...pickSettings(convertToLightroom(params), PATHS_BY_SETTING),
        ...(params.saturation === PARAMS_BY_PATH.saturation.min && buildGrayscaleSettings(params)),
    };
    return mapValues(settings, formatValue);
}
