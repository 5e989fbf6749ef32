import clamp from 'lodash/clamp';
import { useEffect, useImperativeHandle, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { captureSimulatedPhoto } from './captureSimulatedPhoto';
import { getExposureFilter, meterScene, renderDraftFrame, renderFrame } from './simulatedSensor';
import { simulator } from './simulator';

const PREVIEW_SIZE = { width: 780, height: 1040 };
const REFINE_DELAY_MS = 150;
const MAX_PAN = 1;
const FRONT_CAMERA_PAN = 0.9;
const FLASH_GAIN_EV = 0.5;
const COMMON_CAPABILITIES = { exposureRange: { min: -4, max: 4 }, canMeter: true, canSwitchPosition: true };
const CAPABILITIES = {
    back: { ...COMMON_CAPABILITIES, lensFactors: [0.5, 1, 2], zoomRange: { min: 0.5, max: 8 }, hasFlash: true },
    front: { ...COMMON_CAPABILITIES, zoomRange: { min: 1, max: 3 } },
};

/** A camera pointed at a drawn scene. Dragging sideways turns it, and the mouse wheel rolls it. */
export default function SimulatedPreview({
    ref,
    isActive,
    position,
    flash,
    zoom,
    ev,
    onCapabilities,
    onRunningChange,
    onError,
}) {
    const canvasRef = useRef(null);
    const state = useSyncExternalStore(simulator.subscribe, simulator.getState);
    const { pan, rollDeg, capabilities, failsToStart, failsToCapture } = state;
    const [metering, setMetering] = useState({});
    const framing = useMemo(
        () => ({ pan: position === 'front' ? pan + FRONT_CAMERA_PAN : pan, zoom, rollDeg }),
        [pan, position, zoom, rollDeg],
    );
    const meteredEv = useMemo(() => metering.lockedEv ?? meterScene(framing, metering.spot), [framing, metering]);
    const exposureEv = meteredEv + ev;

    useImperativeHandle(ref, () => ({
        async capturePhoto({ location }) {
            if (failsToCapture) {
                throw new Error('Capture failed because failsToCapture is set');
            }
            const flashEv = flash === 'on' ? FLASH_GAIN_EV : 0;
            return captureSimulatedPhoto({ framing, exposureEv: exposureEv + flashEv, evBias: ev, location });
        },
        async startMetering({ x, y }, { shouldLock }) {
            const spot = { x: x / canvasRef.current.clientWidth, y: y / canvasRef.current.clientHeight };
            setMetering(shouldLock ? { lockedEv: meterScene(framing, spot) } : { spot });
        },
        resetMetering: () => setMetering({}),
    }));

    useEffect(() => {
        onCapabilities({ ...CAPABILITIES[position], ...capabilities });
    }, [position, capabilities, onCapabilities]);

    useEffect(() => {
        onRunningChange(isActive);
    }, [isActive, onRunningChange]);

    useEffect(() => {
        if (failsToStart) {
            onError(new Error('The session did not start because failsToStart is set'));
        }
    }, [failsToStart, onError]);

    useEffect(() => {
        const context = canvasRef.current.getContext('2d', { willReadFrequently: true });
        context.drawImage(renderDraftFrame(PREVIEW_SIZE, framing), 0, 0);
        const timeoutId = setTimeout(
            () => context.drawImage(renderFrame(PREVIEW_SIZE, framing), 0, 0),
            REFINE_DELAY_MS,
        );
        return () => clearTimeout(timeoutId);
    }, [framing]);

    function panScene({ buttons, movementX, movementY, currentTarget }) {
        if (buttons === 1 && Math.abs(movementX) > Math.abs(movementY)) {
            const nextPan = simulator.getState().pan - movementX / currentTarget.clientWidth / zoom;
            simulator.setState({ pan: clamp(nextPan, -MAX_PAN, MAX_PAN) });
        }
    }

    return (
        <canvas
            ref={canvasRef}
            {...PREVIEW_SIZE}
            style={{ width: '100%', height: '100%', objectFit: 'cover', filter: getExposureFilter(exposureEv) }}
            onPointerMove={panScene}
            onWheel={({ deltaY }) => simulator.setState({ rollDeg: rollDeg + Math.sign(deltaY) / 2 })}
        />
    );
}
