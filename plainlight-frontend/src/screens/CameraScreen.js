import { useRef } from 'react';
import { View } from 'react-native';
import { resolveFormat } from '../camera/cameraControls';
import ActionButton from '../components/ActionButton';
import CameraBottomBar from '../components/camera/CameraBottomBar';
import CameraDeniedPanel from '../components/camera/CameraDeniedPanel';
import CameraTopBar from '../components/camera/CameraTopBar';
import { useCameraAccess } from '../components/camera/useCameraAccess';
import { useCameraOptions } from '../components/camera/useCameraOptions';
import { useCameraSession } from '../components/camera/useCameraSession';
import { useCameraShortcut } from '../components/camera/useCameraShortcut';
import { useIsScreenActive } from '../components/camera/useIsScreenActive';
import { useShutter } from '../components/camera/useShutter';
import Viewfinder from '../components/camera/Viewfinder';
import MessagePanel from '../components/MessagePanel';
import ScreenContainer from '../components/ScreenContainer';
import { sharedStyles } from '../styles/theme';

export default function CameraScreen() {
    useCameraShortcut();
    const cameraRef = useRef(null);
    const isScreenActive = useIsScreenActive();
    const { permission, requestPermission } = useCameraAccess(isScreenActive);
    const [selectedOptions, setOption] = useCameraOptions();
    const { aspect, format, flash, position, timerSeconds } = selectedOptions;
    const session = useCameraSession({ position, format, isScreenActive });
    const { capabilities } = session;
    const isGranted = Boolean(permission?.granted);
    const canShoot = isGranted && isScreenActive && session.isRunning;
    const shutter = useShutter({ cameraRef, aspect, timerSeconds, isEnabled: canShoot });
    const options = {
        ...selectedOptions,
        format: resolveFormat(format, capabilities.formats),
        flash: capabilities.hasFlash ? flash : 'off',
    };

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
                    options={options}
                    capabilities={capabilities}
                    isScreenActive={isScreenActive}
                    onChangeOption={setOption}
                />
                <Viewfinder
                    key={position}
                    cameraRef={cameraRef}
                    session={session}
                    options={options}
                    shutter={shutter}
                    // Stopping the camera would abort a shot that was taken just before leaving.
                    isActive={isScreenActive || shutter.isCapturing}
                />
            </>
        );
    }

    return (
        <ScreenContainer dark>
            <View style={sharedStyles.fill}>{permission && renderContent()}</View>
            <CameraBottomBar
                shutter={shutter}
                position={position}
                canSwitchPosition={capabilities.canSwitchPosition}
                onChangePosition={(value) => setOption('position', value)}
            />
        </ScreenContainer>
    );
}
