import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePhotoSequence } from '../../../hooks/usePhotoSequence';
import { selectPreviousEdit } from '../../../store/clipboardSlice';
import { palette, sharedStyles } from '../../../styles/theme';
import BarButton from '../../BarButton';
import { useEditor } from '../useEditor';
import { usePasteAction } from '../usePasteAction';
import FilmstripTile, { TILE_SIZE } from './FilmstripTile';

export const FILMSTRIP_HEIGHT = 60;
// The open photo has this many tiles in view before it.
const LEADING_TILE_COUNT = 2;

const getItemLayout = (photoIds, index) => ({ index, length: TILE_SIZE, offset: index * TILE_SIZE });

export default function Filmstrip() {
    const { photo, goToPhoto } = useEditor();
    const { photoIds } = usePhotoSequence();
    const previousEditAction = usePasteAction('Previous edit', selectPreviousEdit);
    const listRef = useRef(null);
    const scrollIndex = Math.max(0, photoIds.indexOf(photo.id) - LEADING_TILE_COUNT);
    const [initialScrollIndex] = useState(scrollIndex);

    useEffect(() => {
        listRef.current.scrollToOffset({ offset: scrollIndex * TILE_SIZE });
    }, [scrollIndex]);

    return (
        <View style={[sharedStyles.row, styles.filmstrip]}>
            <View role="radiogroup" aria-label="Filmstrip" style={sharedStyles.fill}>
                <FlatList
                    ref={listRef}
                    horizontal
                    data={photoIds}
                    keyExtractor={(photoId) => photoId}
                    renderItem={({ item: photoId }) => (
                        <FilmstripTile photoId={photoId} isSelected={photoId === photo.id} onPress={goToPhoto} />
                    )}
                    getItemLayout={getItemLayout}
                    initialScrollIndex={initialScrollIndex}
                    windowSize={3}
                    showsHorizontalScrollIndicator={false}
                />
            </View>
            <BarButton {...previousEditAction} icon="content-duplicate" color={palette.white} style={styles.action} />
        </View>
    );
}

const styles = StyleSheet.create({
    filmstrip: { height: FILMSTRIP_HEIGHT, paddingLeft: 8 },
    action: { paddingHorizontal: 10 },
});
