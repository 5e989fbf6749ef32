import { FlashList } from '@shopify/flash-list';
import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { getListedPhoto } from '../../../photos/library/watchPhotoList';
import { sharedStyles } from '../../../styles/theme';
import { buildGridRows } from './gridRows';
import PhotoTile from './PhotoTile';
import SectionHeading from './SectionHeading';
import { useDragSelection } from './useDragSelection';
import { useGridScroll } from './useGridScroll';

const GRID_PADDING = 12;
const TILE_GAP = 6;
const MIN_COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 160;

const getRowType = (row) => row.type;

/**
 * A recycling grid of the `list` from `usePhotoList`, in `sections` of `{period?, offset, limit}`. Without
 * `onOpenPhoto(photo, index)`, a tap selects. `useGridScroll` describes `revealedIds` and `onRevealed`.
 */
export default function PhotoGrid({ list, sections, selection, newIds, getCaption, onOpenPhoto, ...revealProps }) {
    const listRef = useRef(null);
    const [{ width, height }, handleLayout] = useLayoutSize();
    const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(width / MAX_TILE_SIZE));
    const tileSize = (width - 2 * GRID_PADDING - (columnCount - 1) * TILE_GAP) / columnCount;
    const rows = useMemo(() => buildGridRows(sections, columnCount), [sections, columnCount]);
    const getColumnIndex = (x) => clamp(Math.floor((x - GRID_PADDING) / (tileSize + TILE_GAP)), 0, columnCount - 1);
    const scrollProps = useGridScroll(listRef, { list, rows, ...revealProps });
    const { gesture, isDragging } = useDragSelection(listRef, { list, rows, selection, height, getColumnIndex });

    const pressPhoto = useStableCallback((photo, index) => {
        if (isDragging()) {
            return;
        }
        if (selection.isSelecting || !onOpenPhoto) {
            selection.togglePhoto(photo);
        } else {
            onOpenPhoto(photo, index);
        }
    });
    // A screen reader's long press reaches only the tile, and not the gesture.
    const selectPhoto = useStableCallback((photo) => !isDragging() && selection.selectPhoto(photo));

    function renderTile(index, columnIndex) {
        const photo = getListedPhoto(list, index);
        return (
            <PhotoTile
                // Keyed by column, so that a recycled row reuses its tiles.
                key={columnIndex}
                photo={photo}
                index={index}
                size={tileSize}
                caption={photo && getCaption?.(photo)}
                isNew={newIds?.includes(photo?.id)}
                isSelected={selection.selectedIds?.has(photo?.id)}
                onPress={pressPhoto}
                onLongPress={selectPhoto}
            />
        );
    }

    function renderRow({ item: row }) {
        if (row.type === 'heading') {
            return <SectionHeading section={row} selection={selection} />;
        }
        return (
            <View style={styles.row}>
                {times(row.limit, (columnIndex) => renderTile(row.offset + columnIndex, columnIndex))}
            </View>
        );
    }

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} style={sharedStyles.fill} onLayout={handleLayout}>
                {width > 0 && (
                    <FlashList
                        {...scrollProps}
                        ref={listRef}
                        testID="photo-grid"
                        data={rows}
                        renderItem={renderRow}
                        getItemType={getRowType}
                        keyboardDismissMode="on-drag"
                        keyboardShouldPersistTaps="handled"
                        maintainVisibleContentPosition={{ disabled: true }}
                        contentContainerStyle={styles.content}
                    />
                )}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: TILE_GAP, paddingHorizontal: GRID_PADDING, paddingBottom: TILE_GAP },
    // Lets the last row scroll clear of the floating button.
    content: { paddingBottom: 88 },
});
