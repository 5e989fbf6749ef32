import BottomBar from '../components/BottomBar';
import HeaderBand from '../components/HeaderBand';
import ScreenContainer from '../components/ScreenContainer';

export default function RecycleBinScreen() {
    return (
        <ScreenContainer>
            <HeaderBand title="RecycleBin" />
            <BottomBar />
        </ScreenContainer>
    );
}
