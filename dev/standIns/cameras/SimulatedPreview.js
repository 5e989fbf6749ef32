import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import { useEffect, useImperativeHandle, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { captureSimulatedPhoto } from './captureSimulatedPhoto';
import {
    getSensorFilter,
    getSensorValues,
    getWhiteBalanceColor,
    MANUAL_RANGES,
    meterScene,
    renderDraftFrame,
    renderFrame,
} from './simulatedSensor';
import { simulator } from './simulator';

const PREVIEW_SIZE = { width: 780, height: 1040 };
const REFINE_DELAY_MS = 150;
const MAX_PAN = 1;
const FRONT_CAMERA_PAN = 0.9;
const COMMON_CAPABILITIES = { exposureRange: { min: -4, max: 4 }, canMeter: true, hasManualControls: true };
const CAPABILITIES = {
    back: { ...COMMON_CAPABILITIES, lensFactors: [0.5, 1, 2], zoomRange: { min: 0.5, max: 8 }, hasFlash: true },
    front: { ...COMMON_CAPABILITIES, zoomRange: { min: 1, max: 3 } },
};
const CANVAS_STYLE = { width: '100%', height: '100%', objectFit: 'cover' };
const TINT_STYLE = { position: 'absolute', inset: 0, mixBlendMode: 'multiply', pointerEvents: 'none' };

/** A camera pointed at a drawn scene. Dragging sideways turns it, and the mouse wheel rolls it. */
export default function SimulatedPreview({
    ref,
    isActive,
    controls,
    onCapabilities,
    onRunningChange,
    onInterruptionChange,
    onManualStatus,
    onError,
}) {
    const { position, zoom, ev, manual } = controls;
    const canvasRef = useRef(null);
    const state = useSyncExternalStore(simulator.subscribe, simulator.getState);
    const { pan, rollDeg, capabilities, failsToStart, interruption } = state;
    const [metering, setMetering] = useState({});
    const framing = useMemo(
        () => ({ pan: position === 'front' ? pan + FRONT_CAMERA_PAN : pan, zoom, rollDeg }),
        [pan, position, zoom, rollDeg],
    );
    const meteredEv = useMemo(() => metering.lockedEv ?? meterScene(framing, metering.spot), [framing, metering]);
    const sensorValues = useMemo(() => getSensorValues(meteredEv + ev, manual), [meteredEv, ev, manual]);

    useImperativeHandle(ref, () => ({
        capturePhoto({ location, onExposure }) {
            onExposure();
            return captureSimulatedPhoto({ framing, sensorValues, controls, location, hasUltraHdr: state.hasUltraHdr });
        },
        async startMetering({ x, y }, { shouldLock }) {
            const spot = { x: x / canvasRef.current.clientWidth, y: y / canvasRef.current.clientHeight };
            setMetering(shouldLock ? { lockedEv: meterScene(framing, spot) } : { spot });
        },
        resetMetering: () => setMetering({}),
    }));

    useEffect(() => {
        onCapabilities(mapValues(CAPABILITIES, (defaults) => ({ ...defaults, ...capabilities })));
    }, [capabilities, onCapabilities]);

    useEffect(() => {
        onRunningChange(isActive && !interruption);
        onInterruptionChange(interruption);
    }, [isActive, interruption, onRunningChange, onInterruptionChange]);

    useEffect(() => {
        if (manual) {
            onManualStatus({ values: sensorValues, ranges: MANUAL_RANGES });
        }
    }, [manual, sensorValues, onManualStatus]);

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
        <>
            <canvas
                ref={canvasRef}
                {...PREVIEW_SIZE}
                style={{
                    ...CANVAS_STYLE,
                    filter: getSensorFilter(sensorValues, { frameWidth: PREVIEW_SIZE.width / 2 }),
                }}
                onPointerMove={panScene}
                onWheel={({ deltaY }) => simulator.setState({ rollDeg: rollDeg + Math.sign(deltaY) / 2 })}
            />
            {manual && <div style={{ ...TINT_STYLE, background: getWhiteBalanceColor(sensorValues) }} />}
        </>
    );
}
