import { useServices } from '../../hooks/useServices';
import ActionButton from '../ActionButton';
import MessagePanel from '../MessagePanel';

export default function CameraDeniedPanel({ canAskAgain, onRequestPermission }) {
    const { cameras } = useServices();
    return (
        <MessagePanel
            icon="camera-off-outline"
            title="Camera access is off"
            message="Plainlight needs the camera to show the viewfinder and take photos. You can still import and edit photos in your Library."
        >
            {canAskAgain && <ActionButton label="Allow camera" onPress={onRequestPermission} />}
            <ActionButton
                variant={canAskAgain ? 'secondary' : 'primary'}
                label="Open Settings"
                onPress={() => cameras.openSettings()}
            />
        </MessagePanel>
    );
}
