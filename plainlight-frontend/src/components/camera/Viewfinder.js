import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import { getExposureLimits, resolveExposure, resolveZoom } from '../../camera/cameraControls';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { palette, sharedStyles } from '../../styles/theme';
import AspectFrame from './AspectFrame';
import CompositionGrid from './CompositionGrid';
import ExposureScale from './ExposureScale';
import FocusReticle from './FocusReticle';
import LensChips from './LensChips';
import LevelIndicator from './LevelIndicator';
import OverlayLabel from './OverlayLabel';
import ShutterBlink from './ShutterBlink';
import { useMetering } from './useMetering';
import ViewfinderGestures from './ViewfinderGestures';
import ZoomSlider from './ZoomSlider';

/** The live preview with its overlays. It owns the controls that gestures drive: zoom, exposure and metering. */
export default function Viewfinder({ cameraRef, session, options, shutter, isActive }) {
    const { Preview, previewKey, previewCallbacks, capabilities, isRunning } = session;
    const [requestedZoom, setRequestedZoom] = useState(1);
    const [requestedEv, setRequestedEv] = useState(0);
    const zoom = resolveZoom(requestedZoom, capabilities);
    const ev = resolveExposure(requestedEv, capabilities.exposureRange);
    const isLive = isActive && isRunning;

    // Without a zoom range, each lens is a separate device, and selecting it reconfigures the camera.
    const fixedLens = capabilities.zoomRange ? null : zoom;
    const metering = useMetering(cameraRef, `${previewKey} ${options.format} ${fixedLens} ${isLive}`);
    useAnnouncement(metering.isLocked ? 'Focus and exposure locked' : null);

    function addExposure(deltaEv) {
        const { min, max } = getExposureLimits(capabilities.exposureRange);
        setRequestedEv((current) => clamp(current + deltaEv, min, max));
    }

    function multiplyZoom(scale) {
        setRequestedZoom((current) => resolveZoom(current * scale, capabilities));
    }

    const renderContent = (size) => (
        <>
            <ViewfinderGestures
                size={size}
                canMeter={isLive && capabilities.canMeter}
                onTap={metering.meterAtPoint}
                onLongPress={metering.lockAtPoint}
                onExposureDrag={addExposure}
                onPinch={multiplyZoom}
            >
                <Preview
                    key={previewKey}
                    ref={cameraRef}
                    isActive={isActive}
                    position={options.position}
                    format={options.format}
                    flash={options.flash}
                    zoom={zoom}
                    ev={ev}
                    {...previewCallbacks}
                />
            </ViewfinderGestures>
            <View style={[StyleSheet.absoluteFill, sharedStyles.centered, styles.overlays]}>
                {shutter.shotCount > 0 && <ShutterBlink key={shutter.shotCount} />}
                <CompositionGrid grid={options.grid} />
                {isLive && <LevelIndicator />}
                {isActive && !isRunning && <ActivityIndicator aria-label="Starting the camera" />}
                <ExposureScale ev={ev} exposureRange={capabilities.exposureRange} onChange={setRequestedEv} />
                {metering.target && <FocusReticle point={metering.target.point} isLocked={metering.isLocked} />}
                {metering.isLocked && (
                    <OverlayLabel
                        role="alert"
                        aria-live="polite"
                        text="AE/AF LOCK"
                        color={palette.ink}
                        style={styles.lockBadge}
                    />
                )}
                {shutter.secondsLeft > 0 && (
                    <Text role="timer" aria-live="assertive" variant="displayLarge" style={styles.countdown}>
                        {shutter.secondsLeft}
                    </Text>
                )}
            </View>
            <LensChips zoom={zoom} capabilities={capabilities} onChange={setRequestedZoom} />
        </>
    );

    return (
        <>
            <AspectFrame aspect={options.aspect}>{renderContent}</AspectFrame>
            <ZoomSlider zoom={zoom} capabilities={capabilities} isRunning={isRunning} onChange={setRequestedZoom} />
        </>
    );
}

const styles = StyleSheet.create({
    overlays: { pointerEvents: 'none' },
    lockBadge: {
        position: 'absolute',
        top: 14,
        borderRadius: 8,
        paddingHorizontal: 12,
        paddingVertical: 5,
        backgroundColor: palette.mint,
    },
    countdown: {
        position: 'absolute',
        top: '14%',
        minWidth: 96,
        padding: 16,
        borderRadius: 48,
        overflow: 'hidden',
        textAlign: 'center',
        backgroundColor: palette.scrim,
    },
});
