import get from 'lodash/get';
import { buildParams, PARAMS_BY_PATH } from 'plainlight-params';
import { useMemo } from 'react';
import { getInitialParams } from '../../../edits/edit';
import { findTemperature, formatKelvin, getAsShotKelvin } from '../../../edits/kelvinScale';
import Slider from '../../slider/Slider';
import { useEditor } from '../useEditor';
import { TRACK_COLORS } from './trackColors';

function createKelvinProps(asShotKelvin) {
    return {
        formatValue: (temperature) => {
            'worklet';
            return formatKelvin(asShotKelvin, temperature);
        },
        convertTypedNumber: (kelvin) => findTemperature(asShotKelvin, kelvin),
        showsThousands: true,
    };
}

/** The slider of the numeric param at `path`. */
export default function ParamSlider({ path, caption }) {
    const { photo, edit, previewEdit, commitEdit } = useEditor();
    const asShotKelvin = path === 'temperature' ? getAsShotKelvin(photo, edit) : null;
    const kelvinProps = useMemo(() => asShotKelvin && createKelvinProps(asShotKelvin), [asShotKelvin]);
    const buildChanges = (value) => ({ params: buildParams([[path, value]]) });
    return (
        <Slider
            {...PARAMS_BY_PATH[path]}
            {...kelvinProps}
            defaultValue={get(getInitialParams(photo, edit.renderingVersion), path)}
            fillOrigin={PARAMS_BY_PATH[path].defaultValue}
            caption={caption}
            value={get(edit.params, path)}
            trackColors={TRACK_COLORS[path]}
            onPreview={(value) => previewEdit(buildChanges(value))}
            onCommit={(value) => commitEdit(buildChanges(value))}
        />
    );
}
