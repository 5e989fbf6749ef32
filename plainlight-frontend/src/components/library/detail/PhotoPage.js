import { Image } from 'expo-image';
import { useContext } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import { selectPhotoById } from '../../../store/librarySlice';
import { sharedStyles } from '../../../styles/theme';
import { PagerContext } from './PagerContext';
import RenderedPhoto from './RenderedPhoto';

/** One page of the pager. Its thumbnail shows until the page is current and the photo is rendered. */
export default function PhotoPage({ photoId }) {
    const { currentPhotoId, viewport, showsOriginal, zoomState } = useContext(PagerContext);
    const { files } = useServices();
    const photo = useSelector((state) => selectPhotoById(state, photoId));
    const placeholder = photo.thumbnailPath ? (
        <Image
            accessibilityLabel=""
            source={files.getUri(photo.thumbnailPath)}
            contentFit="contain"
            cachePolicy="memory"
            style={sharedStyles.fill}
        />
    ) : (
        <ActivityIndicator aria-label="Preparing photo" style={sharedStyles.fill} />
    );

    if (photoId !== currentPhotoId) {
        return <View style={viewport}>{placeholder}</View>;
    }
    return (
        <RenderedPhoto
            photo={photo}
            placeholder={placeholder}
            viewport={viewport}
            showsOriginal={showsOriginal}
            zoomState={zoomState}
        />
    );
}
