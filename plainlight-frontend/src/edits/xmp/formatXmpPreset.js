import { createLanguageAlternative, formatXmp, formatXmpDescription } from '../../utilities/xmp';
import { buildSettings } from './buildSettings';
import { formatXmpMasks } from './formatXmpMasks';
import { CAMERA_RAW_NAMESPACE, OWN_NAMESPACE, OWN_PARAMS_PROPERTY, OWN_SCALED_EXPOSURE_PROPERTY } from './settingNames';

function formatSetting([name, value]) {
    return Array.isArray(value) ? [`crs:${name}`, { 'rdf:Seq': { 'rdf:li': value } }] : [`@crs:${name}`, value];
}

/** Returns `preset` as the text of a Lightroom .xmp preset. */
export function formatXmpPreset({ id, name, params, masks = [], whiteBalance, hasScaledExposure }) {
    const properties = {
        '@crs:PresetType': 'Normal',
        '@crs:UUID': id.replaceAll('-', '').toUpperCase(),
        '@crs:Version': '15.0',
        '@crs:ProcessVersion': '11.0',
        '@crs:HasSettings': 'True',
        ...((whiteBalance || params.temperature !== undefined) && { '@crs:WhiteBalance': 'Custom' }),
        ...(whiteBalance && { '@crs:Temperature': whiteBalance.kelvin, '@crs:Tint': whiteBalance.tint }),
        ...(params.curves && { '@crs:ToneCurveName2012': 'Custom' }),
        'crs:Name': createLanguageAlternative(name),
        ...Object.fromEntries(Object.entries(buildSettings(params)).map(formatSetting)),
        [`${OWN_NAMESPACE.prefix}:${OWN_PARAMS_PROPERTY}`]: JSON.stringify(params),
        ...(hasScaledExposure && { [`${OWN_NAMESPACE.prefix}:${OWN_SCALED_EXPOSURE_PROPERTY}`]: 'True' }),
        ...formatXmpMasks(masks),
    };
    return formatXmp(formatXmpDescription([CAMERA_RAW_NAMESPACE, OWN_NAMESPACE], properties));
}
