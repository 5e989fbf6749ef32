import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { sharedStyles } from '../../../styles/theme';
import { useLayoutSize } from '../../../utilities/useLayoutSize';
import { useStableCallback } from '../../../utilities/useStableCallback';
import { buildGridRows } from './buildGridRows';
import PhotoTile from './PhotoTile';
import SectionHeading from './SectionHeading';

const GRID_PADDING = 12;
const TILE_GAP = 6;
const MIN_COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 160;

/**
 * A recycling grid of `sections`, each `{title?, photos}`. When `scrollKey` or the set `newIds` changes, it scrolls
 * to the first new photo, or else to the top. Without `onOpenPhoto`, a tap selects.
 */
export default function PhotoGrid({ sections, selection, newIds, scrollKey, getCaption, onOpenPhoto }) {
    const listRef = useRef(null);
    const [{ width }, handleLayout] = useLayoutSize();
    const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(width / MAX_TILE_SIZE));
    const tileSize = (width - 2 * GRID_PADDING - (columnCount - 1) * TILE_GAP) / columnCount;
    const rows = useMemo(() => buildGridRows(sections, columnCount), [sections, columnCount]);
    const { isSelecting, selectedIds, togglePhotos } = selection;

    const togglePhoto = useStableCallback((photo) => togglePhotos([photo]));
    const pressPhoto = useStableCallback(isSelecting || !onOpenPhoto ? togglePhoto : onOpenPhoto);

    const scrollToStart = useStableCallback(() => {
        const rowIndex = rows.findIndex((row) => row.type === 'tiles' && row.photos.some(({ id }) => newIds?.has(id)));
        if (rowIndex > 1) {
            listRef.current?.scrollToIndex({ index: rowIndex - 1, animated: false });
        } else {
            listRef.current?.scrollToOffset({ offset: 0, animated: false });
        }
    });
    useEffect(scrollToStart, [scrollToStart, scrollKey, newIds]);

    function renderRow({ item: { type, title, photos } }) {
        if (type === 'heading') {
            const isSelected = isSelecting ? photos.every(({ id }) => selectedIds.has(id)) : undefined;
            return <SectionHeading title={title} isSelected={isSelected} onToggle={() => togglePhotos(photos)} />;
        }
        return (
            <View style={styles.row}>
                {/* Keyed by column, so that a recycled row reuses its tiles. */}
                {photos.map((photo, columnIndex) => (
                    <PhotoTile
                        key={columnIndex}
                        photo={photo}
                        size={tileSize}
                        caption={getCaption?.(photo)}
                        isNew={newIds?.has(photo.id)}
                        isSelected={selectedIds?.has(photo.id)}
                        onPress={pressPhoto}
                        onLongPress={togglePhoto}
                    />
                ))}
            </View>
        );
    }

    return (
        <View style={sharedStyles.fill} onLayout={handleLayout}>
            {width > 0 && (
                <FlashList
                    ref={listRef}
                    testID="photo-grid"
                    data={rows}
                    renderItem={renderRow}
                    getItemType={(row) => row.type}
                    maintainVisibleContentPosition={{ disabled: true }}
                    contentContainerStyle={styles.content}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: TILE_GAP, paddingHorizontal: GRID_PADDING, paddingBottom: TILE_GAP },
    // Lets the last row scroll clear of the floating button.
    content: { paddingBottom: 88 },
});
