import { Canvas, createPicture, Group, Picture } from '@shopify/react-native-skia';
import once from 'lodash/once';
import { useCallback, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { runOnUIAsync } from 'react-native-worklets';
import { useServices } from '../hooks/useServices';

const getEmptyPicture = once(() => createPicture(() => {}));

function setSharedPicture(sharedPicture, picture) {
    'worklet';
    sharedPicture.set(picture);
}

/**
 * Plays the SkPicture last passed to `ref.current.showPicture`, and takes ownership of it. SkiaPictureView does not
 * fit: on a phone it skips the redraw for a picture that arrives while the previous one is being drawn.
 * `matrix` is an optional shared value that transforms the picture.
 * `colorSpace` is that of the picture's values. It may be 'display-p3' where the services have a `DisplayP3View`.
 */
export default function PictureCanvas({ ref, width, height, matrix, colorSpace = 'srgb' }) {
    const services = useServices();
    const sharedPicture = useSharedValue(getEmptyPicture());
    const ownedPictureRef = useRef(null);

    const showPicture = useCallback(
        async (picture) => {
            const previousPicture = ownedPictureRef.current;
            ownedPictureRef.current = picture;
            // Both threads read the previous picture from `sharedPicture` until the UI thread has replaced it.
            await runOnUIAsync(setSharedPicture, sharedPicture, picture ?? getEmptyPicture());
            previousPicture?.dispose();
        },
        [sharedPicture],
    );
    useImperativeHandle(ref, () => ({ showPicture }), [showPicture]);
    useEffect(() => () => showPicture(null), [showPicture]);

    // Canvas records its scene again whenever its children change identity.
    const scene = useMemo(
        () => (
            <Group matrix={matrix}>
                <Picture picture={sharedPicture} />
            </Group>
        ),
        [matrix, sharedPicture],
    );

    const style = { width, height, pointerEvents: 'none' };
    // On the default Display P3 canvas of iOS, Skia would color-convert the shader's lookup tables.
    const canvas = (
        <Canvas colorSpace="srgb" style={style}>
            {scene}
        </Canvas>
    );
    return colorSpace === 'display-p3' ? (
        <services.DisplayP3View style={style}>{canvas}</services.DisplayP3View>
    ) : (
        canvas
    );
}
