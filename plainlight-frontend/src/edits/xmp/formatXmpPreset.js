import get from 'lodash/get';
import round from 'lodash/round';
import { PARAMS_BY_PATH } from 'plainlight-params';
import { createLanguageAlternative, formatXmp, formatXmpDescription } from '../../utilities/xmp';
import { CAMERA_RAW_NAMESPACE, PATHS_BY_SETTING } from './settingNames';

// Lightroom writes exposure with two decimals and every other setting as an integer.
function formatSetting(name, path, value) {
    if (PARAMS_BY_PATH[path].type === 'curve') {
        return [`crs:${name}`, { 'rdf:Seq': { 'rdf:li': value.map((point) => point.map(Math.round).join(', ')) } }];
    }
    return [`@crs:${name}`, round(value, path === 'exposure' ? 2 : 0)];
}

/** Returns `preset` as the text of a Lightroom .xmp preset. */
export function formatXmpPreset({ id, name, params }) {
    const settings = Object.entries(PATHS_BY_SETTING)
        .filter(([, path]) => get(params, path) !== undefined)
        .map(([settingName, path]) => formatSetting(settingName, path, get(params, path)));
    const properties = {
        '@crs:PresetType': 'Normal',
        '@crs:UUID': id.replaceAll('-', '').toUpperCase(),
        '@crs:Version': '15.0',
        '@crs:ProcessVersion': '11.0',
        '@crs:HasSettings': 'True',
        ...(params.temperature !== undefined && { '@crs:WhiteBalance': 'Custom' }),
        ...(params.curves && { '@crs:ToneCurveName2012': 'Custom' }),
        'crs:Name': createLanguageAlternative(name),
        ...Object.fromEntries(settings),
    };
    return formatXmp(formatXmpDescription([CAMERA_RAW_NAMESPACE], properties));
}
