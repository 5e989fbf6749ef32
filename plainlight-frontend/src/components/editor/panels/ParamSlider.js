import get from 'lodash/get';
import { buildParams, PARAMS_BY_PATH } from 'plainlight-params';
import Slider from '../../slider/Slider';
import { useEditor } from '../useEditor';
import { TRACK_COLORS } from './trackColors';

/** The slider of the numeric param at `path`. */
export default function ParamSlider({ path, caption }) {
    const { edit, previewEdit, commitEdit } = useEditor();
    const buildChanges = (value) => ({ params: buildParams([[path, value]]) });
    return (
        <Slider
            {...PARAMS_BY_PATH[path]}
            caption={caption}
            value={get(edit.params, path)}
            trackColors={TRACK_COLORS[path]}
            onPreview={(value) => previewEdit(buildChanges(value))}
            onCommit={(value) => commitEdit(buildChanges(value))}
        />
    );
}
