import BottomBar from '../components/BottomBar';
import HeaderBand from '../components/HeaderBand';
import ScreenContainer from '../components/ScreenContainer';

export default function CameraScreen() {
    return (
        <ScreenContainer>
            <HeaderBand title="Camera" />
            <BottomBar />
        </ScreenContainer>
    );
}
