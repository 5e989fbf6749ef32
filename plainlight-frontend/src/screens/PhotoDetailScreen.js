import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChipGroup from '../components/ChipGroup';
import { useExport } from '../components/export/useExport';
import ActionBar from '../components/library/ActionBar';
import DetailHeader from '../components/library/detail/DetailHeader';
import ExifSheet from '../components/library/detail/ExifSheet';
import PhotoPager from '../components/library/detail/PhotoPager';
import { usePhotoSequence, useViewedPhotoParam } from '../components/library/detail/usePhotoSequence';
import { useLibraryActions } from '../components/library/useLibraryActions';
import MutedText from '../components/MutedText';
import ScreenContainer from '../components/ScreenContainer';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';

const VERSION_OPTIONS = [
    { value: 'original', label: 'Original' },
    { value: 'edited', label: 'Edited' },
];

export default function PhotoDetailScreen({ navigation, route }) {
    const { photoIds, photo, showPhoto } = usePhotoSequence(route.params.photoId, route.params.filter ?? 'all');
    const { setFavorite, trashPhotos } = useLibraryActions();
    const [version, setVersion] = useState('edited');
    const isUnedited = version === 'original';
    const { sharePhotos, savePhotos, openExportOptions, exportSheets } = useExport({ isUnedited });
    const [isExifOpen, setIsExifOpen] = useState(false);
    useViewedPhotoParam(photo?.id);
    // After a deletion, the same button deletes the next photo.
    useDoubleTapGuard(photoIds.length);

    useEffect(() => {
        if (!photo) {
            navigation.goBack();
        }
    }, [navigation, photo]);

    if (!photo) {
        return <ScreenContainer dark />;
    }

    function changePhoto(photoId) {
        setVersion('edited');
        showPhoto(photoId);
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
            {/* The pager tracks an index, so it restarts when a deletion shifts the photos. */}
            <PhotoPager
                key={photoIds.length}
                photoIds={photoIds}
                photo={photo}
                showsOriginal={isUnedited}
                onPhotoChange={changePhoto}
            />
            <View style={styles.footer}>
                {photo.isRawPreview && (
                    <MutedText variant="bodySmall" style={styles.note}>
                        This phone can only open the preview inside this RAW file.
                    </MutedText>
                )}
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
    note: { paddingHorizontal: 20, textAlign: 'center' },
});
