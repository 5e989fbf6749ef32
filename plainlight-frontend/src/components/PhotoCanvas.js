import noop from 'lodash/noop';
import { useCallback, useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';
import { PixelRatio } from 'react-native';
import { HDR_OVERLAY_PIPELINE } from '../engine/gainMaps';
import { useFrameThrottle } from '../hooks/useFrameThrottle';
import { useLutLoadingCallback } from '../hooks/useLutLoadingCallback';
import { useMapBuildingCallback } from '../hooks/useMapBuildingCallback';
import { useServices } from '../hooks/useServices';
import PictureCanvas from './PictureCanvas';

// Leaves the GPU to the first frame and the preset thumbnails.
const PREPARATION_DELAY_MS = 1000;

/**
 * Draws `edit` of `source`, filling `width` × `height` points. `region` (`{x, y, w, h}` in fractions of the output)
 * selects a part. `ref.current.draw(edit)` redraws without a React render, at most once a frame.
 * With `followsSliders`, it prepares the program and the maps of every slider before its first move.
 * `analysisSource` is a smaller source of the same photo, whose maps are used instead of analyzing `source`.
 * With `overlaidGainMap`, it shows where that gain map acts, and with `tintedMaskId` where that mask does.
 * `matrix`, a shared value, transforms the photo on a canvas of `canvasSize`.
 */
export default function PhotoCanvas({
    ref,
    source,
    analysisSource = source,
    edit,
    width,
    height,
    region,
    canvasSize = { width, height },
    matrix,
    followsSliders = false,
    showClipping = false,
    overlaidGainMap,
    tintedMaskId,
}) {
    const { engine, DisplayP3View } = useServices();
    const colorSpace = DisplayP3View && source ? source.colorSpace : 'srgb';
    const canvasRef = useRef(null);
    const { x = 0, y = 0, w = 1, h = 1 } = region ?? {};

    const previewOptions = useMemo(
        () => ({
            width,
            height,
            pixelRatio: PixelRatio.get(),
            region: { x, y, w, h },
            showClipping,
            tintedMaskId,
            analysisSource,
            colorSpace,
            followsSliders,
            ...(overlaidGainMap && { pipeline: HDR_OVERLAY_PIPELINE, gainMap: overlaidGainMap }),
        }),
        [
            width,
            height,
            x,
            y,
            w,
            h,
            showClipping,
            tintedMaskId,
            analysisSource,
            colorSpace,
            followsSliders,
            overlaidGainMap,
        ],
    );
    const showEdit = useCallback(
        (drawnEdit) => canvasRef.current.showPicture(engine.recordPreview(source, drawnEdit, previewOptions)),
        [engine, source, previewOptions],
    );

    const drawnSource = width > 0 && height > 0 ? source : null;
    const drawEdit = useLutLoadingCallback(useMapBuildingCallback(drawnSource, previewOptions, showEdit));
    const { schedule: scheduleDraw, cancel: cancelDraw } = useFrameThrottle(drawEdit);
    useImperativeHandle(ref, () => ({ draw: scheduleDraw }), [scheduleDraw]);

    useLayoutEffect(() => {
        drawEdit(edit);
        return cancelDraw;
    }, [drawEdit, edit, cancelDraw]);

    // Analyzes the photo after its first frame and before the first drag.
    useEffect(() => {
        if (!followsSliders || !analysisSource) {
            return undefined;
        }
        const controller = new AbortController();
        // A failure here repeats, and is reported, when a slider needs the map.
        const prepareSource = () => engine.prepareSource(analysisSource, { signal: controller.signal }).catch(noop);
        const timeoutId = setTimeout(prepareSource, PREPARATION_DELAY_MS);
        return () => {
            clearTimeout(timeoutId);
            controller.abort();
        };
    }, [engine, analysisSource, followsSliders]);

    return <PictureCanvas ref={canvasRef} {...canvasSize} matrix={matrix} colorSpace={colorSpace} />;
}
