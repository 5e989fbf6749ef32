import difference from 'lodash/difference';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { getLocalDate } from '../../utilities/localDate';

function changeMembers(ids, changedIds, isMember) {
    const nextIds = new Set(ids);
    changedIds.forEach((id) => (isMember ? nextIds.add(id) : nextIds.delete(id)));
    return nextIds;
}

const hasAllMembers = (ids, members) => members.every((id) => ids.has(id));

/**
 * Multi-select over the `list` from `usePhotoList`. `selectedIds` is a Set, or null outside selection mode, and
 * `photoIds` lists it in the order of selection. `lastDate` is the date of the photo that the user touched last.
 */
export function useSelection({ query, dates, count }) {
    const { library } = useServices();
    const showNotice = useNotice();
    const [selectedIds, setSelectedIds] = useState(null);
    const [lastDate, setLastDate] = useState(null);
    const photoIds = useMemo(() => [...(selectedIds ?? [])], [selectedIds]);
    const isSelecting = selectedIds !== null;

    const endSelection = useCallback(() => {
        setSelectedIds(null);
        setLastDate(null);
    }, []);
    useDoubleTapGuard(isSelecting);

    const listIds = useCallback((range) => library.listPhotoIds(query, range), [library, query]);

    /** Applies `transformIds(selectedIds, ids)` once `idsPromise` resolves, unless the selection has ended by then. */
    function updateSelection(idsPromise, transformIds) {
        idsPromise.then(
            (ids) => setSelectedIds((currentIds) => currentIds && transformIds(currentIds, ids)),
            () => showNotice("Couldn't select those photos. Please try again."),
        );
    }

    // An action must never reach a selected photo that has left the list, such as a former favorite.
    const deselectUnlistedPhotos = useEffectEvent(() => {
        if (query && photoIds.length > 0) {
            updateSelection(library.listPhotoIds({ ...query, photoIds }), (currentIds, listedIds) =>
                listedIds.length > 0 ? changeMembers(currentIds, difference(photoIds, listedIds), false) : null,
            );
        }
    });
    useEffect(() => deselectUnlistedPhotos(), [dates]);

    function setPhotoSelected(photo, isSelected) {
        setSelectedIds((currentIds) => changeMembers(currentIds, [photo.id], isSelected));
        setLastDate(getLocalDate(photo));
    }

    /** Selects the photos of `range`, or deselects them if they already are all selected. */
    function toggleRange(range) {
        updateSelection(listIds(range), (currentIds, ids) =>
            changeMembers(currentIds, ids, !hasAllMembers(currentIds, ids)),
        );
    }

    /** Returns `extendTo(index)`. Photos that the range leaves again return to how they were before it. */
    function startRange(photo, anchorIndex, isSelected) {
        setPhotoSelected(photo, isSelected);
        return function extendTo(index) {
            const range = { offset: Math.min(anchorIndex, index), limit: Math.abs(index - anchorIndex) + 1 };
            updateSelection(listIds(range), (currentIds, ids) =>
                changeMembers(selectedIds, index < anchorIndex ? [...ids].reverse() : ids, isSelected),
            );
        };
    }

    return {
        isSelecting,
        selectedIds,
        photoIds,
        lastDate,
        areAllSelected: photoIds.length === count,
        listIds,
        startSelection: () => setSelectedIds(new Set()),
        endSelection,
        selectPhoto: (photo) => setPhotoSelected(photo, true),
        togglePhoto: (photo) => setPhotoSelected(photo, !selectedIds?.has(photo.id)),
        toggleAll: () => toggleRange({}),
        toggleRange,
        startRange,
    };
}

/** Tells whether every photo of `range` is selected. A new `range` object makes it look the photos up again. */
export function useIsRangeSelected({ isSelecting, selectedIds, listIds }, range) {
    const loadIds = useCallback(async () => (isSelecting ? listIds(range) : null), [isSelecting, listIds, range]);
    const { value: ids } = useAsyncValue(loadIds);
    return Boolean(isSelecting && ids && hasAllMembers(selectedIds, ids));
}
