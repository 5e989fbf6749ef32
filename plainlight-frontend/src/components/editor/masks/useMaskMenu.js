import reject from 'lodash/reject';
import { MASK_LIMITS, sanitizeMaskName } from 'plainlight-params';
import { useState } from 'react';
import { appendMask } from '../../../edits/masks/maskChanges';
import { useMenu } from '../../../hooks/useMenu';
import { UserError } from '../../../utilities/UserError';
import NameSheet from '../../NameSheet';
import { useEditor } from '../useEditor';

/** Returns `openMenu()` for the selected mask, and the `sheet` that the caller renders for it. */
export function useMaskMenu({ mask, selectMask, commitMask, commitMasks }) {
    const { edit } = useEditor();
    const showMenu = useMenu();
    const [isRenaming, setIsRenaming] = useState(false);

    function duplicateMask() {
        const masks = appendMask(edit.masks, mask);
        if (commitMasks(masks, `${mask.name}: Duplicate`)) {
            selectMask(masks.at(-1).id);
        }
    }

    function renameMask(text) {
        const name = sanitizeMaskName(text);
        if (!name) {
            throw new UserError('Give the mask a name.');
        }
        commitMask({ name, hidden: mask.hidden }, 'Rename');
        setIsRenaming(false);
    }

    function openMenu() {
        const visibilityLabel = mask.hidden ? 'Show' : 'Hide';
        showMenu(mask.name, [
            {
                icon: mask.hidden ? 'eye-outline' : 'eye-off-outline',
                label: visibilityLabel,
                onPress: () => commitMask({ hidden: !mask.hidden }, visibilityLabel),
            },
            { icon: 'pencil-outline', label: 'Rename', onPress: () => setIsRenaming(true) },
            { icon: 'content-duplicate', label: 'Duplicate', onPress: duplicateMask },
            {
                icon: 'delete-outline',
                label: 'Delete',
                onPress: () => commitMasks(reject(edit.masks, { id: mask.id }), `${mask.name}: Delete`),
            },
        ]);
    }

    const sheet = isRenaming && (
        <NameSheet
            title="Rename mask"
            label="Mask name"
            submitLabel="Rename"
            defaultName={mask.name}
            maxLength={MASK_LIMITS.nameLength}
            onSubmit={renameMask}
            onDismiss={() => setIsRenaming(false)}
        />
    );
    return { openMenu, sheet };
}
