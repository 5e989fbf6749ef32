import { useState } from 'react';
import { isSameRendering, mergeEdit } from '../../edits/edit';
import { getPresetChanges } from '../../edits/presets/presetChanges';
import EditThumbnail from './EditThumbnail';
import PickerTile, { SQUARE_EDGE } from './PickerTile';

export default function PresetTile({ photo, source, edit, preset, selected, onPress, onLongPress }) {
    // Choosing another preset changes `edit` but not this thumbnail, so keep the previous object while it is equal.
    const latestEdit = mergeEdit(edit, getPresetChanges(edit, preset, photo));
    const [thumbnailEdit, setThumbnailEdit] = useState(latestEdit);
    if (!isSameRendering(thumbnailEdit, latestEdit)) {
        setThumbnailEdit(latestEdit);
    }

    return (
        <PickerTile
            testID="preset-tile"
            role="radio"
            aria-checked={selected}
            caption={preset.name}
            selected={selected}
            onPress={onPress}
            onLongPress={onLongPress}
        >
            {source && <EditThumbnail source={source} edit={thumbnailEdit} edge={SQUARE_EDGE} />}
        </PickerTile>
    );
}
