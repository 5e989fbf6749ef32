import BottomBar from '../components/BottomBar';
import HeaderBand from '../components/HeaderBand';
import ScreenContainer from '../components/ScreenContainer';

export default function FrameScreen() {
    return (
        <ScreenContainer>
            <HeaderBand title="Frame" />
            <BottomBar />
        </ScreenContainer>
    );
}
