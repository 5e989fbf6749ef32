import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { getInitialEdit } from '../../../edits/edit';
import { getOutputSize } from '../../../edits/geometry';
import { useWorkingSource } from '../../../hooks/usePhotoSource';
import { useSavedEdit } from '../../../hooks/useSavedEdit';
import { getUserMessage } from '../../../utilities/UserError';
import MessagePanel from '../../MessagePanel';
import PhotoCanvas from '../../PhotoCanvas';
import ZoomDetail from '../../zoom/ZoomDetail';

export default function RenderedPhoto({ photo, placeholder, viewport, showsOriginal, zoomState }) {
    const { edit: savedEdit, error: editError } = useSavedEdit(photo);
    const edit = useMemo(() => (showsOriginal ? getInitialEdit(photo) : savedEdit), [photo, savedEdit, showsOriginal]);
    const { source, error: sourceError } = useWorkingSource(photo, edit);
    const error = sourceError ?? editError;

    if (error) {
        return (
            <View style={viewport}>
                <MessagePanel
                    icon="image-broken-variant"
                    title="Couldn't show this photo"
                    message={getUserMessage(error)}
                />
            </View>
        );
    }

    const isReady = Boolean(source && edit);
    const outputSize = isReady ? getOutputSize(source, edit) : viewport;
    const size = fitContainer(outputSize.width / outputSize.height, viewport);
    return (
        <View style={size}>
            {/* Stays beneath the canvas, which is transparent until its first frame. */}
            <View style={StyleSheet.absoluteFill}>{placeholder}</View>
            {isReady && <PhotoCanvas source={source} edit={edit} width={size.width} height={size.height} />}
            {isReady && zoomState && (
                <ZoomDetail
                    photo={photo}
                    edit={edit}
                    workingSource={source}
                    outputSize={getOutputSize(photo, edit)}
                    zoomState={{ ...zoomState, childSize: size }}
                    renderCanvas={(props) => <PhotoCanvas edit={edit} {...props} />}
                />
            )}
        </View>
    );
}
