import debounce from 'lodash/debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { getPhotoRect } from '../../zoom/getZoomViewport';
import { useEditor } from '../useEditor';

const IDLE_DELAY_MS = 120;
const MIN_ZOOMED_SCALE = 1.02;

/**
 * Tracks ResumableZoom through the worklet `handleZoomUpdate`. The Editor's `photoRect` follows every frame, and
 * `zoomState` is set once the movement stops. It is null at fit.
 */
export function useZoomState() {
    const { photoRect } = useEditor();
    const [{ zoomState, hasZoomed }, setState] = useState({ zoomState: null, hasZoomed: false });
    const lastStateKey = useSharedValue('');

    const storeState = useStableCallback((nextZoomState) => {
        if (nextZoomState.scale >= MIN_ZOOMED_SCALE) {
            setState({ zoomState: nextZoomState, hasZoomed: true });
        } else if (zoomState) {
            setState({ zoomState: null, hasZoomed });
        }
    });
    const storeStateWhenIdle = useMemo(() => debounce(storeState, IDLE_DELAY_MS), [storeState]);
    useEffect(() => storeStateWhenIdle.cancel, [storeStateWhenIdle]);

    const handleZoomUpdate = useCallback(
        (nextZoomState) => {
            'worklet';
            // ResumableZoom also reports its unchanged state after each of its renders.
            const stateKey = JSON.stringify(nextZoomState);
            if (stateKey !== lastStateKey.get()) {
                lastStateKey.set(stateKey);
                photoRect.set(getPhotoRect(nextZoomState));
                scheduleOnRN(storeStateWhenIdle, nextZoomState);
            }
        },
        [lastStateKey, photoRect, storeStateWhenIdle],
    );

    return { zoomState, hasZoomed, handleZoomUpdate };
}
