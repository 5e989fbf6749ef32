import { useContext } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { usePhoto } from '../../../hooks/usePhoto';
import { sharedStyles } from '../../../styles/theme';
import PhotoThumbnail from '../PhotoThumbnail';
import { PagerContext } from './PagerContext';
import RenderedPhoto from './RenderedPhoto';

/** One page of the pager. Its thumbnail shows until the page is current and the photo is rendered. */
export default function PhotoPage({ photoId }) {
    const { currentPhotoId, viewport, showsOriginal, zoomState } = useContext(PagerContext);
    const photo = usePhoto(photoId);
    const placeholder = photo?.thumbnailPath ? (
        <PhotoThumbnail photo={photo} contentFit="contain" style={sharedStyles.fill} />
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
