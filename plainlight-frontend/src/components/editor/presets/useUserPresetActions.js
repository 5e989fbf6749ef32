import compact from 'lodash/compact';
import isEmpty from 'lodash/isEmpty';
import reject from 'lodash/reject';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { getInitialParams, pickPresetParams } from '../../../edits/edit';
import { listChangedGroups } from '../../../edits/paramGroups';
import { canFormatMask } from '../../../edits/xmp/formatXmpMasks';
import { formatXmpPreset } from '../../../edits/xmp/formatXmpPreset';
import { useMenu } from '../../../hooks/useMenu';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { deletePreset, importPreset, savePreset } from '../../../store/presetsSlice';
import { formatCount } from '../../../utilities/formatCount';
import { getUserMessage } from '../../../utilities/UserError';
import { useEditor } from '../useEditor';
import PresetFormSheet from './PresetFormSheet';
import PresetImportSheet from './PresetImportSheet';

function canSharePreset({ params, masks = [], whiteBalance }) {
    return !isEmpty(params) || masks.some(canFormatMask) || Boolean(whiteBalance);
}

function getShareLabel({ masks, lut }) {
    const omittedMaskCount = reject(masks, canFormatMask).length;
    const omissions = compact([omittedMaskCount > 0 && formatCount(omittedMaskCount, 'mask'), lut && 'the LUT']);
    return omissions.length > 0 ? `Share as .xmp, without ${omissions.join(' and ')}` : 'Share as .xmp';
}

/** Returns the actions on the user's own presets, and the `sheet` that the caller renders for them. */
export function useUserPresetActions() {
    const { documentPicker, exporter } = useServices();
    const { photo } = useEditor();
    const dispatch = useDispatch();
    const showNotice = useNotice();
    const showMenu = useMenu();
    const [sheet, setSheet] = useState(null);
    const [isImporting, setIsImporting] = useState(false);

    const closeSheet = () => setSheet(null);
    const showFailure = (error) => showNotice(getUserMessage(error));

    // The new preset's tile may be outside the visible part of the row.
    async function createPreset(edit, { name, groups }) {
        const masks = groups.includes('masks') ? edit.masks : undefined;
        const lut = groups.includes('lut') ? edit.lut : undefined;
        const params = pickPresetParams(edit, photo, groups);
        const preset = await dispatch(savePreset({ name, params, masks, lut }));
        showNotice(`Added ${preset.name} to your presets`);
    }

    function openSaveSheet(edit) {
        const changedGroups = compact([
            ...listChangedGroups(edit.params, getInitialParams(photo, edit.renderingVersion)),
            edit.masks.length > 0 && 'masks',
            edit.lut && 'lut',
        ]);
        if (changedGroups.length === 0) {
            showNotice('Adjust the photo first, then save the look as a preset.');
            return;
        }
        setSheet(
            <PresetFormSheet
                title="New preset"
                defaultValues={{ name: '', groups: changedGroups }}
                onSubmit={(values) => createPreset(edit, values)}
                onDismiss={closeSheet}
            />,
        );
    }

    function openRenameSheet(preset) {
        setSheet(
            <PresetFormSheet
                title="Rename preset"
                defaultValues={{ name: preset.name }}
                onSubmit={({ name }) => dispatch(savePreset({ ...preset, name }))}
                onDismiss={closeSheet}
            />,
        );
    }

    async function importPickedFiles() {
        const pickedFiles = await documentPicker.pickDocuments();
        const results = [];
        setIsImporting(true);
        for (const pickedFile of pickedFiles) {
            results.push(await dispatch(importPreset(pickedFile)));
        }
        setIsImporting(false);
        if (results.length > 0) {
            setSheet(<PresetImportSheet results={results} onDismiss={closeSheet} />);
        }
    }

    function sharePreset(preset) {
        return exporter.shareText({
            name: `${preset.name}.xmp`,
            text: formatXmpPreset(preset),
            mimeType: 'application/rdf+xml',
        });
    }

    async function deleteWithUndo(preset) {
        await dispatch(deletePreset(preset.id));
        showNotice(`Deleted ${preset.name}`, {
            label: 'Undo',
            onPress: () => dispatch(savePreset(preset)).catch(showFailure),
        });
    }

    function openPresetMenu(preset) {
        const items = [
            { icon: 'pencil-outline', label: 'Rename', onPress: () => openRenameSheet(preset) },
            canSharePreset(preset) && {
                icon: 'share-variant',
                label: getShareLabel(preset),
                onPress: () => sharePreset(preset).catch(showFailure),
            },
            { icon: 'delete-outline', label: 'Delete', onPress: () => deleteWithUndo(preset).catch(showFailure) },
        ];
        showMenu(preset.name, compact(items));
    }

    const openImportPicker = useSingleFlight(() => importPickedFiles().catch(showFailure));

    return { openSaveSheet, openImportPicker, openPresetMenu, isImporting, sheet };
}
