import { Image } from 'expo-image';
import { useServices } from '../../hooks/useServices';

/** Draws nothing until `photo` has a thumbnail, and requests a new one if it fails to load. */
export default function PhotoThumbnail({ photo, ...imageProps }) {
    const { files, library } = useServices();
    if (!photo?.thumbnailPath) {
        return null;
    }
    return (
        <Image
            accessibilityLabel=""
            source={files.getUri(photo.thumbnailPath)}
            recyclingKey={photo.id}
            cachePolicy="memory"
            onError={() => library.remakeThumbnail(photo)}
            {...imageProps}
        />
    );
}
