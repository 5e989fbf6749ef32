import { useRef } from 'react';
import { View } from 'react-native';
import ActionButton from '../components/ActionButton';
import CameraBottomBar from '../components/camera/CameraBottomBar';
import CameraDeniedPanel from '../components/camera/CameraDeniedPanel';
import CameraTopBar from '../components/camera/CameraTopBar';
import { useCameraAccess } from '../components/camera/useCameraAccess';
import { useCameraOptions } from '../components/camera/useCameraOptions';
import { useCameraSession } from '../components/camera/useCameraSession';
import { useCameraShortcut } from '../components/camera/useCameraShortcut';
import { useIsInFront } from '../components/camera/useIsInFront';
import { useShutter } from '../components/camera/useShutter';
import Viewfinder from '../components/camera/Viewfinder';
import MessagePanel from '../components/MessagePanel';
import ScreenContainer from '../components/ScreenContainer';
import { resolveFormat } from '../photos/capture/cameraControls';
import { sharedStyles } from '../styles/theme';

export default function CameraScreen() {
    useCameraShortcut();
    const cameraRef = useRef(null);
    const isInFront = useIsInFront();
    const { permission, requestPermission } = useCameraAccess(isInFront);
    const [selectedOptions, setOption] = useCameraOptions();
    const { aspect, format, flash, position, timerSeconds } = selectedOptions;
    const session = useCameraSession({ position, format, isInFront });
    const { capabilities } = session;
    const isGranted = Boolean(permission?.granted);
    const canShoot = isGranted && isInFront && session.isRunning;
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
                    isInFront={isInFront}
                    onChangeOption={setOption}
                />
                <Viewfinder
                    key={position}
                    cameraRef={cameraRef}
                    session={session}
                    options={options}
                    shutter={shutter}
                    // Stopping the camera would abort a shot that was taken just before leaving.
                    isActive={isInFront || shutter.isCapturing}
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
