import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import once from 'lodash/once';
import { useCallback, useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useFrameThrottle } from '../utilities/useFrameThrottle';
import { useServices } from '../utilities/useServices';

const PREPARATION_DELAY_MS = 400;

const getEmptyPicture = once(() => createPicture(() => {}));

// The UI thread plays the picture, so only that thread knows when the previous one is free.
function replacePicture(sharedPicture, picture, shouldDisposePrevious) {
    'worklet';
    const previousPicture = sharedPicture.get();
    sharedPicture.set(picture);
    if (shouldDisposePrevious) {
        previousPicture.dispose();
    }
}

/**
 * Draws `edit` of `source`, filling `width` × `height` points. `region` (`{x, y, w, h}` in fractions of the output)
 * selects a part. `ref.current.draw(edit)` redraws without a React render, at most once a frame.
 */
export default function PhotoCanvas({ ref, source, edit, width, height, region, showClipping = false }) {
    const { engine } = useServices();
    const sharedPicture = useSharedValue(getEmptyPicture());
    const hasPictureRef = useRef(false);
    const { x = 0, y = 0, w = 1, h = 1 } = region ?? {};

    const showPicture = useCallback(
        (picture) => {
            scheduleOnUI(replacePicture, sharedPicture, picture ?? getEmptyPicture(), hasPictureRef.current);
            hasPictureRef.current = picture !== null;
        },
        [sharedPicture],
    );

    const drawEdit = useCallback(
        (drawnEdit) => {
            if (source && !source.isDisposed && width > 0 && height > 0) {
                const options = { width, height, pixelRatio: PixelRatio.get(), region: { x, y, w, h }, showClipping };
                showPicture(engine.recordPreview(source, drawnEdit, options));
            }
        },
        [engine, source, width, height, x, y, w, h, showClipping, showPicture],
    );

    const { schedule: scheduleDraw, cancel: cancelDraw } = useFrameThrottle(drawEdit);
    useImperativeHandle(ref, () => ({ draw: scheduleDraw }), [scheduleDraw]);

    useLayoutEffect(() => {
        drawEdit(edit);
        return cancelDraw;
    }, [drawEdit, edit, cancelDraw]);

    // Only a canvas with a ref follows sliders. It analyses the photo after its first frame and before the first drag.
    useEffect(() => {
        if (!ref || !source) {
            return undefined;
        }
        const timeout = setTimeout(() => engine.prepareSource(source), PREPARATION_DELAY_MS);
        return () => clearTimeout(timeout);
    }, [engine, source, ref]);

    useEffect(() => () => showPicture(null), [showPicture]);

    // Canvas records its scene again whenever its children change identity.
    const scene = useMemo(() => <Picture picture={sharedPicture} />, [sharedPicture]);

    // On the default Display P3 canvas of iOS, Skia would colour-convert the shader's lookup tables.
    return (
        <Canvas colorSpace="srgb" style={{ width, height, pointerEvents: 'none' }}>
            {scene}
        </Canvas>
    );
}
