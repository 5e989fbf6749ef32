import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveControls } from '../camera/cameraControls';
import ActionButton from '../components/ActionButton';
import CameraBottomBar from '../components/camera/CameraBottomBar';
import CameraDeniedPanel from '../components/camera/CameraDeniedPanel';
import CameraTopBar from '../components/camera/CameraTopBar';
import ManualControls from '../components/camera/ManualControls';
import { useCameraAccess } from '../components/camera/useCameraAccess';
import { useCameraOptions } from '../components/camera/useCameraOptions';
import { useCameraSession } from '../components/camera/useCameraSession';
import { useCameraShortcut } from '../components/camera/useCameraShortcut';
import { useLocationTagging } from '../components/camera/useLocationTagging';
import { useRawGuard } from '../components/camera/useRawGuard';
import { useIsScreenActive, useKeepScreenAwake } from '../components/camera/useScreenActivity';
import { useShutter } from '../components/camera/useShutter';
import Viewfinder from '../components/camera/Viewfinder';
import ZoomSlider from '../components/camera/ZoomSlider';
import MessagePanel from '../components/MessagePanel';
import ScreenContainer from '../components/ScreenContainer';
import { useSettings } from '../components/settings/useSettings';
import { sharedStyles } from '../styles/theme';

export default function CameraScreen() {
    useCameraShortcut();
    const cameraRef = useRef(null);
    const isScreenActive = useIsScreenActive();
    const { settings } = useSettings();
    const { permission, requestPermission } = useCameraAccess(isScreenActive);
    const isGranted = Boolean(permission?.granted);

    const [options, setOption] = useCameraOptions();
    const session = useCameraSession({ position: options.position, format: options.format, isScreenActive });
    const { capabilities, controls } = resolveControls(options, session.capabilities, settings.failedRawLensIds);

    const location = useLocationTagging(isGranted && isScreenActive);
    const rawGuard = useRawGuard({ formats: capabilities.formats, setOption });
    const canShoot = isGranted && isScreenActive && session.isRunning;
    const shutter = useShutter({
        cameraRef,
        controls,
        getLocation: location.getLocation,
        rawGuard,
        isEnabled: canShoot,
    });
    const reportTouch = useKeepScreenAwake(canShoot);

    const [openMenuName, setOpenMenuName] = useState(null);
    if (openMenuName && !isScreenActive) {
        setOpenMenuName(null);
    }

    function renderDials() {
        const zoomSlider = (
            <ZoomSlider
                zoom={controls.zoom}
                capabilities={capabilities}
                isRunning={session.isRunning}
                onChange={(zoom) => setOption('zoom', zoom)}
            />
        );
        if (!capabilities.hasManualControls) {
            return zoomSlider;
        }
        return (
            <ManualControls
                manual={controls.manual}
                status={session.manualStatus}
                onChange={(manual) => setOption('manual', manual)}
            >
                {zoomSlider}
            </ManualControls>
        );
    }

    function renderContent() {
        if (!isGranted) {
            return <CameraDeniedPanel canAskAgain={permission.canAskAgain} onRequestPermission={requestPermission} />;
        }
        if (!session.Preview) {
            return (
                <MessagePanel
                    icon="camera-off-outline"
                    title="The camera didn't start"
                    message="Another app may be using it. Close that app, then try again."
                >
                    <ActionButton label="Try again" onPress={session.restart} />
                </MessagePanel>
            );
        }
        return (
            <>
                <CameraTopBar
                    controls={controls}
                    capabilities={capabilities}
                    location={location}
                    openMenuName={openMenuName}
                    onOpenMenuChange={setOpenMenuName}
                    onChangeOption={setOption}
                />
                <Viewfinder
                    cameraRef={cameraRef}
                    session={session}
                    capabilities={capabilities}
                    controls={controls}
                    shutter={shutter}
                    lacksFix={location.status === 'no-fix'}
                    // Stopping the camera would abort a shot that was taken just before leaving.
                    isActive={isScreenActive || shutter.isCapturing}
                    onChangeOption={setOption}
                    onTouch={() => setOpenMenuName(null)}
                />
                <View style={[sharedStyles.column, styles.dials]}>{renderDials()}</View>
            </>
        );
    }

    return (
        <ScreenContainer dark>
            <View style={sharedStyles.fill} onTouchStart={reportTouch}>
                <View style={sharedStyles.fill}>{permission && renderContent()}</View>
                <CameraBottomBar
                    shutter={shutter}
                    position={controls.position}
                    canSwitchPosition={session.canSwitchPosition}
                    onChangePosition={(position) => setOption('position', position)}
                />
            </View>
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    dials: { paddingHorizontal: 8 },
});
