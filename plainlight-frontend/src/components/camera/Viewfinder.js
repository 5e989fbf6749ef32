import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { getExposureLimits, resolveZoom } from '../../camera/cameraControls';
import { hasManualExposure, hasManualFocus, listManualNames } from '../../camera/manualControls';
import { sharedStyles } from '../../styles/theme';
import AspectFrame from './AspectFrame';
import CompositionGrid from './CompositionGrid';
import ExposureScale from './ExposureScale';
import FocusReticle from './FocusReticle';
import LensChips from './LensChips';
import LevelIndicator from './LevelIndicator';
import ShutterBlink from './ShutterBlink';
import { useMetering } from './useMetering';
import ViewfinderGestures from './ViewfinderGestures';
import ViewfinderStatus from './ViewfinderStatus';

/** The live preview with its overlays, and the gestures for zoom, exposure and metering. */
export default function Viewfinder({
    cameraRef,
    session,
    capabilities,
    controls,
    shutter,
    lacksFix,
    isActive,
    onChangeOption,
    onTouch,
}) {
    const { Preview, previewIndex, previewCallbacks, isRunning, interruption } = session;
    const { previewControls } = shutter;
    const isLive = isActive && isRunning;
    const metersExposure = !hasManualExposure(previewControls.manual);
    const metersFocus = !hasManualFocus(previewControls.manual);
    const metering = useMetering(cameraRef, {
        sessionKey: `${previewIndex} ${previewControls.position} ${isLive} ${listManualNames(previewControls.manual)}`,
        isShotPending: shutter.isCapturing || shutter.secondsLeft > 0,
    });

    function addExposure(deltaEv) {
        const { min, max } = getExposureLimits(capabilities.exposureRange);
        onChangeOption('ev', (ev) => clamp(ev + deltaEv, min, max));
    }

    function multiplyZoom(scale) {
        onChangeOption('zoom', (zoom) => resolveZoom(zoom * scale, capabilities));
    }

    const renderContent = (size) => (
        <>
            <ViewfinderGestures
                size={size}
                canMeter={isLive && capabilities.canMeter && (metersExposure || metersFocus)}
                onTouch={onTouch}
                onTap={metering.meterAtPoint}
                onLongPress={metering.lockAtPoint}
                onExposureDrag={addExposure}
                onPinch={multiplyZoom}
            >
                <Preview
                    key={previewIndex}
                    ref={cameraRef}
                    isActive={isActive}
                    controls={previewControls}
                    {...previewCallbacks}
                />
            </ViewfinderGestures>
            <View style={[StyleSheet.absoluteFill, sharedStyles.centered, styles.overlays]}>
                {shutter.exposureCount > 0 && <ShutterBlink key={shutter.exposureCount} />}
                <CompositionGrid grid={controls.grid} />
                {isLive && <LevelIndicator />}
                <ExposureScale
                    ev={controls.ev}
                    exposureRange={capabilities.exposureRange}
                    onChange={(ev) => onChangeOption('ev', ev)}
                />
                {metering.target && <FocusReticle point={metering.target.point} isLocked={metering.isLocked} />}
                {isActive && (
                    <ViewfinderStatus
                        isStarting={!isRunning}
                        interruption={interruption}
                        isLocked={metering.isLocked}
                        lacksFix={lacksFix && isRunning}
                        shutter={shutter}
                    />
                )}
            </View>
            <LensChips
                zoom={controls.zoom}
                capabilities={capabilities}
                onChange={(zoom) => onChangeOption('zoom', zoom)}
            />
        </>
    );

    return <AspectFrame aspect={previewControls.aspect}>{renderContent}</AspectFrame>;
}

const styles = StyleSheet.create({
    overlays: { pointerEvents: 'none' },
});
