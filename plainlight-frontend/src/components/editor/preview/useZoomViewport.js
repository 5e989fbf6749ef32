import debounce from 'lodash/debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { getZoomViewport } from '../../zoom/getZoomViewport';

const IDLE_DELAY_MS = 120;
const MIN_ZOOMED_SCALE = 1.02;

/**
 * Tracks ResumableZoom through the worklet `handleZoomUpdate`. Any movement sets `detailOpacity` to 0, and `viewport`
 * is measured again once the movement stops. `viewport` is null at fit.
 */
export function useZoomViewport(outputSize) {
    const [{ viewport, hasZoomed }, setState] = useState({ viewport: null, hasZoomed: false });
    const detailOpacity = useSharedValue(0);
    const lastStateKey = useSharedValue('');

    const measureViewport = useStableCallback((zoomState) => {
        if (zoomState.scale >= MIN_ZOOMED_SCALE) {
            setState({ viewport: getZoomViewport(zoomState, outputSize, PixelRatio.get()), hasZoomed: true });
        } else if (viewport) {
            setState({ viewport: null, hasZoomed });
        }
    });
    const measureWhenIdle = useMemo(() => debounce(measureViewport, IDLE_DELAY_MS), [measureViewport]);
    useEffect(() => measureWhenIdle.cancel, [measureWhenIdle]);

    const handleZoomUpdate = useCallback(
        (zoomState) => {
            'worklet';
            // ResumableZoom also reports its unchanged state after each of its renders.
            const stateKey = JSON.stringify(zoomState);
            if (stateKey !== lastStateKey.get()) {
                lastStateKey.set(stateKey);
                detailOpacity.set(0);
                scheduleOnRN(measureWhenIdle, zoomState);
            }
        },
        [detailOpacity, lastStateKey, measureWhenIdle],
    );

    return { viewport, hasZoomed, detailOpacity, handleZoomUpdate };
}
