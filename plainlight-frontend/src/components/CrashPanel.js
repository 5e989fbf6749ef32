import ActionButton from './ActionButton';
import MessagePanel from './MessagePanel';
import ScreenContainer from './ScreenContainer';

export default function CrashPanel({ resetErrorBoundary }) {
    return (
        <ScreenContainer>
            <MessagePanel
                icon="alert-circle-outline"
                title="Something went wrong"
                message="Your photos and saved edits are still on this phone."
            >
                <ActionButton label="Try again" onPress={() => resetErrorBoundary()} />
            </MessagePanel>
        </ScreenContainer>
    );
}
