import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { sharedStyles } from '../../../styles/theme';
import { buildGridRows } from './buildGridRows';
import PhotoTile from './PhotoTile';
import SectionHeading from './SectionHeading';
import { useGridScroll } from './useGridScroll';

const GRID_PADDING = 12;
const TILE_GAP = 6;
const MIN_COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 160;

/**
 * A recycling grid of `sections`, each `{title?, photos}`. Without `onOpenPhoto`, a tap selects.
 * `useGridScroll` describes `newIds`, `scrollKey` and `viewedId`.
 */
export default function PhotoGrid({ sections, selection, newIds, scrollKey, viewedId, getCaption, onOpenPhoto }) {
    const [{ width }, handleLayout] = useLayoutSize();
    const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(width / MAX_TILE_SIZE));
    const tileSize = (width - 2 * GRID_PADDING - (columnCount - 1) * TILE_GAP) / columnCount;
    const rows = useMemo(() => buildGridRows(sections, columnCount), [sections, columnCount]);
    const { listRef, revealViewedPhoto } = useGridScroll(rows, { scrollKey, newIds, viewedId });
    const { isSelecting, selectedIds, togglePhotos } = selection;

    const togglePhoto = useStableCallback((photo) => togglePhotos([photo]));
    const pressPhoto = useStableCallback(isSelecting || !onOpenPhoto ? togglePhoto : onOpenPhoto);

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
                    onLoad={revealViewedPhoto}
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
