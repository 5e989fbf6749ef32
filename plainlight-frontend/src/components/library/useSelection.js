import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';

/** Multi-select over `photos`. `selectedIds` is null outside selection mode. */
export function useSelection(photos) {
    const [selectedIds, setSelectedIds] = useState(null);
    const isSelecting = selectedIds !== null;
    const endSelection = useCallback(() => setSelectedIds(null), []);
    useBackButton(endSelection, useIsFocused() && isSelecting);
    useDoubleTapGuard(isSelecting);

    /** Selects all of `toggledPhotos`, or deselects them if they already are all selected. */
    const togglePhotos = useCallback((toggledPhotos) => {
        setSelectedIds((previousIds) => {
            const nextIds = new Set(previousIds);
            const areAllSelected = toggledPhotos.every(({ id }) => nextIds.has(id));
            toggledPhotos.forEach(({ id }) => (areAllSelected ? nextIds.delete(id) : nextIds.add(id)));
            return nextIds;
        });
    }, []);

    const selectedPhotos = useMemo(
        () => (selectedIds ? photos.filter(({ id }) => selectedIds.has(id)) : []),
        [photos, selectedIds],
    );

    return {
        isSelecting,
        selectedIds,
        selectedPhotos,
        areAllSelected: selectedPhotos.length === photos.length,
        startSelection: () => setSelectedIds(new Set()),
        endSelection,
        togglePhotos,
        toggleAll: () => togglePhotos(photos),
    };
}
