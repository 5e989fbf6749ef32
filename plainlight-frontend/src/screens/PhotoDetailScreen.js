import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChipGroup from '../components/ChipGroup';
import { useExport } from '../components/export/useExport';
import ActionBar from '../components/library/ActionBar';
import DetailHeader from '../components/library/detail/DetailHeader';
import DetailNotes from '../components/library/detail/DetailNotes';
import ExifSheet from '../components/library/detail/ExifSheet';
import PhotoPager from '../components/library/detail/PhotoPager';
import { useLibraryActions } from '../components/library/useLibraryActions';
import ScreenContainer from '../components/ScreenContainer';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { usePhotoSequence } from '../hooks/usePhotoSequence';

const VERSION_OPTIONS = [
    { value: 'original', label: 'Original' },
    { value: 'edited', label: 'Edited' },
];

export default function PhotoDetailScreen({ navigation }) {
    const { photoIds, photo, number, count, showPhoto } = usePhotoSequence();
    const { setFavorite, trashPhotos } = useLibraryActions();
    const [version, setVersion] = useState('edited');
    // Each photo opens as Edited, whether a swipe or a deletion leads to it.
    const [shownPhotoId, setShownPhotoId] = useState(photo?.id);
    if (photo?.id !== shownPhotoId) {
        setShownPhotoId(photo?.id);
        setVersion('edited');
    }
    const isUnedited = version === 'original';
    const { sharePhotos, savePhotos, openExportOptions, exportSheets } = useExport({ isUnedited });
    const [isExifOpen, setIsExifOpen] = useState(false);
    // After a deletion, the same button deletes the next photo.
    useDoubleTapGuard(count);

    useEffect(() => {
        if (!photo) {
            navigation.goBack();
        }
    }, [navigation, photo]);

    if (!photo) {
        return <ScreenContainer dark />;
    }

    function openEditor() {
        setVersion('edited');
        navigation.navigate('Editor', { photoId: photo.id });
    }

    const actions = [
        { icon: 'tune-variant', label: 'Edit', onPress: openEditor },
        {
            icon: 'image-frame',
            label: 'Frame',
            onPress: () => navigation.navigate('Frame', { photoIds: [photo.id], isUnedited }),
        },
        { icon: 'information-outline', label: 'EXIF', onPress: () => setIsExifOpen(true) },
        { icon: 'share-variant', label: 'Share', onPress: () => sharePhotos([photo.id]) },
        { icon: 'download', label: 'Save', onPress: () => savePhotos([photo.id]) },
        { icon: 'delete-outline', label: 'Delete', onPress: () => trashPhotos([photo.id]) },
    ];

    return (
        <ScreenContainer dark edges={['top', 'left', 'right']}>
            <DetailHeader
                photo={photo}
                onBack={() => navigation.goBack()}
                onToggleFavorite={() => setFavorite([photo.id], !photo.favorite)}
                onOpenExportOptions={() => openExportOptions([photo.id])}
            />
            {/* The pager tracks an index, so it restarts when the photos shift, as after a deletion. */}
            <PhotoPager
                key={`${photoIds[0]} ${photoIds.length}`}
                photoIds={photoIds}
                photo={photo}
                label={`Photo ${number} of ${count}`}
                showsOriginal={isUnedited}
                onPhotoChange={showPhoto}
            />
            <View style={styles.footer}>
                <DetailNotes photo={photo} />
                {photo.isEdited && (
                    <ChipGroup label="Version" options={VERSION_OPTIONS} value={version} onChange={setVersion} />
                )}
            </View>
            <ActionBar actions={actions} />
            {isExifOpen && <ExifSheet photo={photo} onDismiss={() => setIsExifOpen(false)} />}
            {exportSheets}
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    footer: { minHeight: 56, alignItems: 'center', justifyContent: 'center' },
});
