import BottomBar from '../components/BottomBar';
import HeaderBand from '../components/HeaderBand';
import ScreenContainer from '../components/ScreenContainer';

export default function LibraryScreen() {
    return (
        <ScreenContainer>
            <HeaderBand title="Library" />
            <BottomBar />
        </ScreenContainer>
    );
}
