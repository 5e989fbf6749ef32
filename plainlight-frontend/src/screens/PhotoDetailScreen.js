import BottomBar from '../components/BottomBar';
import HeaderBand from '../components/HeaderBand';
import ScreenContainer from '../components/ScreenContainer';

export default function PhotoDetailScreen() {
    return (
        <ScreenContainer>
            <HeaderBand title="PhotoDetail" />
            <BottomBar />
        </ScreenContainer>
    );
}
